import type { Application } from '@/types/application';
import { isTimePassed } from '../lifecycle/state';

export const APPLICATION_ORDERS = ['time', 'estimate', 'rating', 'distance'] as const;
export type ApplicationOrder = (typeof APPLICATION_ORDERS)[number];

type Comparison = (a: Application, b: Application) => number;

const STATUS_RANK = { accepted: 0, pending: 1, timePassed: 2, rejected: 3, withdrawn: 3 };

/** The middle of a range, so that "1–5.000 lei" does not come first. An offer with no amount comes last. */
function likelyLei({ estimate }: Application): number {
  return estimate?.kind === 'amount' ? (estimate.minLei + estimate.maxLei) / 2 : Number.MAX_SAFE_INTEGER;
}

const COMPARISONS: Record<ApplicationOrder, Comparison> = {
  time: (a, b) => a.proposedAt.getTime() - b.proposedAt.getTime(),
  estimate: (a, b) => likelyLei(a) - likelyLei(b),
  rating: ({ installer: a }, { installer: b }) => b.ratingAvg - a.ratingAvg || b.ratingCount - a.ratingCount,
  distance: (a, b) => a.installer.distanceKm - b.installer.distanceKm,
};

/** The accepted one, then those that can be accepted, then the rest. A tie goes to the first sent. */
export function sortApplications(
  applications: Application[],
  order: ApplicationOrder,
  now: Date,
): Application[] {
  const rank = (offer: Application): number =>
    STATUS_RANK[isTimePassed(offer, now) ? 'timePassed' : offer.status];
  return [...applications].sort(
    (a, b) => rank(a) - rank(b) || COMPARISONS[order](a, b) || a.createdAt.getTime() - b.createdAt.getTime(),
  );
}
