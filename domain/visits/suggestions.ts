import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Application } from '@/types/application';
import type { TimeWindow } from '@/types/request';
import { wallClock } from '@/utils/romanianTime';

type Visit = Pick<Application, 'proposedAt'>;

const HALF_HOUR_MS = millisecondsInHour / 2;
const MAX_SUGGESTIONS = 6;
const SUGGESTED_SPAN_MS = 3 * millisecondsInDay;
/** A household that gives less time than this means its night hours too. */
const LONG_WINDOW_MS = 12 * millisecondsInHour;
/** A usual visit, with the drive to the next. */
const VISIT_MS = 2 * millisecondsInHour;

function isDaytime(moment: Date): boolean {
  const { time } = wallClock(moment);
  return '08:00' <= time && time < '20:00';
}

/** A few times spread over what is left of the window, soonest first. None once it has ended. */
export function suggestedTimes({ windowStart, windowEnd }: TimeWindow, now: Date): Date[] {
  if (windowEnd < now) return [];
  const afterTravel = (Math.ceil(now.getTime() / HALF_HOUR_MS) + 1) * HALF_HOUR_MS;
  const first = Math.max(windowStart.getTime(), afterTravel);
  const span = Math.min(windowEnd.getTime() - first, SUGGESTED_SPAN_MS);
  if (span <= 0) return [windowEnd];

  const times = Array.from(
    { length: Math.ceil(span / HALF_HOUR_MS) },
    (_, index) => new Date(first + index * HALF_HOUR_MS),
  ).filter((time) => span <= LONG_WINDOW_MS || isDaytime(time));
  const step = times.length <= MAX_SUGGESTIONS ? 1 : 2 * Math.ceil(times.length / MAX_SUGGESTIONS / 2);
  return times.filter((_, index) => index % step === 0);
}

/** The accepted job, if any, that is too close to this time. */
export function clashWith<T extends Visit>(agenda: T[], time: Date): T | undefined {
  return agenda.find(({ proposedAt }) => Math.abs(proposedAt.getTime() - time.getTime()) < VISIT_MS);
}

/** The soonest suggestion that is free, or the soonest when none is. */
export function bestTime(window: TimeWindow, agenda: Visit[], now: Date): Date {
  const times = suggestedTimes(window, now);
  return times.find((time) => !clashWith(agenda, time)) ?? times[0] ?? window.windowEnd;
}
