import type { FoundInstaller } from '@/types/search';

type Comparison = (a: FoundInstaller, b: FoundInstaller) => number;

const byDistance: Comparison = (a, b) => a.distanceKm - b.distanceKm;
const byRating: Comparison = (a, b) => b.ratingAvg - a.ratingAvg || b.ratingCount - a.ratingCount;
const byId: Comparison = (a, b) => (a.userId < b.userId ? -1 : 1);

export const ORDERS = {
  nearest: (a, b) => byDistance(a, b) || byRating(a, b) || byId(a, b),
  topRated: (a, b) => byRating(a, b) || byDistance(a, b) || byId(a, b),
} satisfies Record<string, Comparison>;

export type Order = keyof typeof ORDERS;
