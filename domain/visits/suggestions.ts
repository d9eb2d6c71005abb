import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { WINDOW_LIMITS } from '@/constants/requests';
import type { TimeWindow } from '@/types/request';
import { wallClock } from '@/utils/romanianTime';
import { spansOverlap, visitSpan } from '../agenda/workload';
import { clashFinder, type Diary } from './diary';

/** `awayFrom` is an agreed time that no longer suits. */
type Wanted = TimeWindow & { urgent?: boolean; awayFrom?: Date | null };

const HALF_HOUR_MS = millisecondsInHour / 2;
const MAX_SUGGESTIONS = 6;
const SUGGESTED_SPAN_MS = 3 * millisecondsInDay;

/** A household that gives less time than this means its night hours too. */
const LONG_WINDOW_MS = 12 * millisecondsInHour;

/** However long its window, an urgent request wants someone within this time, by night too. */
const AT_ONCE_MS = 2 * millisecondsInHour;

/** With no free time, the least troublesome are suggested, under a warning. */
const CLASH_WEIGHTS = { none: 0, hours: 1, application: 2, visit: 3, appointment: 3, time_off: 4, pause: 5 };

function isDaytime(moment: Date): boolean {
  const { time } = wallClock(moment);
  return '08:00' <= time && time < '20:00';
}

function halfHoursLeft({ windowStart, windowEnd, urgent }: Wanted, now: Date): Date[] {
  if (windowEnd < now) return [];
  const afterTravel = (Math.ceil(now.getTime() / HALF_HOUR_MS) + 1) * HALF_HOUR_MS;
  const first = Math.max(windowStart.getTime(), afterTravel);
  const span = Math.min(windowEnd.getTime() - first, WINDOW_LIMITS.maxDaysLong * millisecondsInDay);
  if (span <= 0) return [windowEnd];
  return range(first, first + span, HALF_HOUR_MS)
    .map((instant) => new Date(instant))
    .filter(
      (time) => span <= LONG_WINDOW_MS || isDaytime(time) || (urgent && time.getTime() < first + AT_ONCE_MS),
    );
}

/** A few times that the installer can keep, spread over the soonest days that have any. None once the window has ended. */
export function suggestedTimes(window: Wanted, diary: Diary, now: Date): Date[] {
  const bound = window.urgent && diary.takesEmergencies ? { ...diary, schedule: [] } : diary;
  const clashAt = clashFinder(bound, now);
  let best = { weight: Infinity, until: Infinity, times: [] as Date[] };
  for (const time of halfHoursLeft(window, now)) {
    if (best.weight === 0 && time.getTime() >= best.until) break;
    if (window.awayFrom && spansOverlap(visitSpan(window.awayFrom), visitSpan(time))) continue;
    const weight = CLASH_WEIGHTS[clashAt(time)?.kind ?? 'none'];
    if (weight < best.weight) best = { weight, until: time.getTime() + SUGGESTED_SPAN_MS, times: [] };
    if (weight === best.weight && time.getTime() < best.until) best.times.push(time);
  }
  const { times } = best;
  const step = times.length <= MAX_SUGGESTIONS ? 1 : 2 * Math.ceil(times.length / MAX_SUGGESTIONS / 2);
  return times.filter((_, index) => index % step === 0);
}
