import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { partition } from 'es-toolkit';
import type { Category } from '@/types/category';

/** A tap on Call. The app cannot know whether anyone answered. */
export type RecentCall = {
  installerId: string;
  name: string;
  sought?: Category;
  /** The open request from whose screen it was made. */
  requestId?: string;
  at: Date;
  isAnswered?: true;
};

/** When the question about a call comes, how long it waits, and how long its answer stands. */
const ASKING = { afterMinutes: 5, forHours: 48, againAfterDays: 7 };

export function withCall(calls: RecentCall[], call: RecentCall): RecentCall[] {
  const recent = calls.filter(({ at }) => differenceInDays(call.at, at) < ASKING.againAfterDays);
  const [[same], others] = partition(recent, ({ installerId }) => installerId === call.installerId);
  return same?.isAnswered ? recent : [...others, call];
}

/** The latest first. None while the household is still ringing round. */
export function callsToAskAbout(calls: RecentCall[], now: Date): RecentCall[] {
  const waiting = calls.filter(
    ({ at, isAnswered }) => !isAnswered && differenceInHours(now, at) < ASKING.forHours,
  );
  return waiting.some(({ at }) => differenceInMinutes(now, at) < ASKING.afterMinutes)
    ? []
    : waiting.reverse();
}

export function answered(calls: RecentCall[]): RecentCall[] {
  return calls.map((call) => ({ ...call, isAnswered: true }));
}
