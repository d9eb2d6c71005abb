import type { PageReview } from '@/types/installer';
import type { Review } from '@/types/review';
import { wallClock } from '@/utils/romanianTime';

export const PAGE_REVIEW_COUNT = 10;

/** "Maria P." is "M. P." */
function dottedInitials(name: string): string {
  return name
    .split(' ')
    .map(([letter = '']) => `${letter.toUpperCase()}.`)
    .join(' ');
}

/** The newest visible ones, with nothing that leads to their authors. */
export function pageReviewsOf(reviews: Review[]): PageReview[] {
  return reviews
    .filter(({ hidden }) => !hidden)
    .sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime())
    .slice(0, PAGE_REVIEW_COUNT)
    .map(({ authorName, stars, text, createdAt, isRepeat = false, wasAgreed = false, reply }) => ({
      initials: authorName && dottedInitials(authorName),
      stars,
      text,
      month: wallClock(createdAt).day.slice(0, 'YYYY-MM'.length),
      isRepeat,
      wasAgreed,
      hasReply: reply !== null,
    }));
}
