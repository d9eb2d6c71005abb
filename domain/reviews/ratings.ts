import type { Rating } from '@/types/installer';

export const STARS = [1, 2, 3, 4, 5] as const;

/** From the number of reviews with one star, two stars and so on. Halves round up. */
export function ratingFrom(starCounts: number[]): Rating {
  const ratingCount = starCounts.reduce((sum, count) => sum + count, 0);
  const stars = starCounts.reduce((sum, count, index) => sum + count * (index + 1), 0);
  return { ratingCount, ratingAvg: ratingCount === 0 ? 0 : Math.round((stars * 10) / ratingCount) / 10 };
}
