import { VAT_RATE } from '@/constants/prices';
import type { Application } from '@/types/application';
import { timeProblemOf } from '../lifecycle/applicationRules';
import { isPending } from '../lifecycle/state';
import { isPriced } from './estimates';

export const APPLICATION_ORDERS = ['time', 'estimate', 'rating', 'distance'] as const;
export type ApplicationOrder = (typeof APPLICATION_ORDERS)[number];

type Comparison = (a: Application, b: Application) => number;

/** Totals come first. Each other kind is compared only with its own. */
const PRICE_RANKS = {
  free: 0,
  amount: 0,
  up_to: 0,
  from: 1,
  each: 2,
  hourly: 3,
  after_inspection: 4,
  unknown: 5,
};

function priceRank({ estimate }: Application): number {
  return PRICE_RANKS[estimate?.kind ?? 'unknown'];
}

/** With VAT and the call-out. A range counts as its middle, so that "1–5.000 lei" does not come first. */
function likelyLei({ estimate, conditions }: Application): number {
  const callOut = conditions?.callOutLei ?? 0;
  if (!isPriced(estimate)) return callOut;
  return ((estimate.minLei + estimate.maxLei) / 2) * (estimate.plusVat ? 1 + VAT_RATE : 1) + callOut;
}

const COMPARISONS: Record<ApplicationOrder, Comparison> = {
  time: (a, b) => a.proposedAt.getTime() - b.proposedAt.getTime(),
  estimate: (a, b) => priceRank(a) - priceRank(b) || likelyLei(a) - likelyLei(b),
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
