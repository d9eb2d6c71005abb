import type { Application } from '@/types/application';
import { timeProblemOf } from '../lifecycle/applicationRules';
import { isPending } from '../lifecycle/state';

export const APPLICATION_ORDERS = ['time', 'estimate', 'rating', 'distance'] as const;
export type ApplicationOrder = (typeof APPLICATION_ORDERS)[number];

type Comparison = (a: Application, b: Application) => number;

/** The middle of a range, so that "1–5.000 lei" does not come first. One with no amount comes last. */
function likelyLei({ estimate }: Application): number {
  return estimate?.kind === 'amount' ? (estimate.minLei + estimate.maxLei) / 2 : Number.MAX_SAFE_INTEGER;
}

const COMPARISONS: Record<ApplicationOrder, Comparison> = {
  time: (a, b) => a.proposedAt.getTime() - b.proposedAt.getTime(),
  estimate: (a, b) => likelyLei(a) - likelyLei(b),
  rating: ({ installer: a }, { installer: b }) => b.ratingAvg - a.ratingAvg || b.ratingCount - a.ratingCount,
  distance: (a, b) => a.installer.distanceKm - b.installer.distanceKm,
};

/** Those whose time stands, then those that need a new one, then the rest. A tie goes to the first sent. */
export function sortApplications(
  applications: Application[],
  order: ApplicationOrder,
  now: Date,
): Application[] {
  const rank = (one: Application): number =>
    isPending(one, now) ? Number(timeProblemOf(one, now) !== null) : 2;
  return [...applications].sort(
    (a, b) => rank(a) - rank(b) || COMPARISONS[order](a, b) || a.createdAt.getTime() - b.createdAt.getTime(),
  );
}
