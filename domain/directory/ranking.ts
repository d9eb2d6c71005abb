import type { FoundInstaller, InstallerRow, Order, Search } from '@/types/search';
import { isInArea } from '../places/areas';
import { distanceKm } from '../places/distance';

/** With `lotOf`, equal distances go by each installer's lot instead of their rating. */
export type SearchByLot = Search & { lotOf?(userId: string): string };

type Comparison = (a: FoundInstaller, b: FoundInstaller) => number;

const byDistance: Comparison = (a, b) => a.distanceKm - b.distanceKm;
const byRating: Comparison = (a, b) => b.ratingAvg - a.ratingAvg || b.ratingCount - a.ratingCount;
const byId: Comparison = (a, b) => (a.userId < b.userId ? -1 : 1);

const ORDERS: Record<Order, Comparison> = {
  nearest: (a, b) => byDistance(a, b) || byRating(a, b) || byId(a, b),
  topRated: (a, b) => byRating(a, b) || byDistance(a, b) || byId(a, b),
};

function comparisonOf({ order, lotOf }: SearchByLot): Comparison {
  return lotOf ? (a, b) => byDistance(a, b) || (lotOf(a.userId) < lotOf(b.userId) ? -1 : 1) : ORDERS[order];
}

/** A search's answer among these rows. Of someone who moved between two reads, the later row counts. */
export function answerAmong(rows: InstallerRow[], search: SearchByLot): FoundInstaller[] {
  const { origin, radiusKm, count, categories, area, accepts } = search;
  return [...new Map(rows.map((row) => [row.userId, row])).values()]
    .filter((row) => categories.length === 0 || row.categories.some((own) => categories.includes(own)))
    .filter((row) => isInArea(row, area))
    .map((row) => ({ ...row, distanceKm: distanceKm(origin, row) }))
    .filter((installer) => installer.distanceKm <= radiusKm && accepts(installer))
    .sort(comparisonOf(search))
    .slice(0, count);
}
