import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { subHours } from 'date-fns/subHours';
import {
  HOURS_TO_CONFIRM,
  INSTALLERS_TO_CALL,
  SILENCE_HOURS,
  URGENT_WINDOW,
  WINDOW_LIMITS,
} from '@/constants/requests';
import type { RequestContent, TimeWindow } from '@/types/request';
import { instantAt, shiftDay, wallClock } from '@/utils/romanianTime';

export const WINDOW_PRESETS = ['urgent', 'tomorrowMorning', 'tomorrowEvening', 'withinAWeek'] as const;
export type WindowPreset = (typeof WINDOW_PRESETS)[number];

const QUARTER_HOUR_MS = 15 * millisecondsInMinute;

export function startedTooLongAgo(windowStart: Date, now: Date): boolean {
  return windowStart < subHours(now, WINDOW_LIMITS.maxHoursSinceStart);
}

export function endsTooSoon(windowEnd: Date, now: Date): boolean {
  return windowEnd.getTime() - now.getTime() < WINDOW_LIMITS.minHoursToEnd * millisecondsInHour;
}

export function morningOf(day: string): TimeWindow {
  return { windowStart: instantAt(day, '09:00'), windowEnd: instantAt(day, '12:00') };
}

/** An urgent request that would end in the night lasts until noon, so that someone can offer the morning. */
function urgentEnd(start: Date): Date {
  const { hours, night } = URGENT_WINDOW;
  const end = addHours(start, hours);
  const { day, time } = wallClock(end);
  if (time >= night.from) return instantAt(shiftDay(day, 1), night.until);
  return time < night.until ? instantAt(day, night.until) : end;
}

export function presetWindow(preset: WindowPreset, now: Date): TimeWindow {
  const today = wallClock(now).day;
  const inDays = (days: number, time: string): Date => instantAt(shiftDay(today, days), time);
  const thisQuarter = now.getTime() - (now.getTime() % QUARTER_HOUR_MS);
  switch (preset) {
    case 'urgent':
      return { windowStart: new Date(thisQuarter), windowEnd: urgentEnd(new Date(thisQuarter)) };
    case 'tomorrowMorning':
      return morningOf(shiftDay(today, 1));
    case 'tomorrowEvening':
      return { windowStart: inDays(1, '16:00'), windowEnd: inDays(1, '20:00') };
    case 'withinAWeek':
      return { windowStart: new Date(thisQuarter), windowEnd: inDays(7, '20:00') };
  }
}

/** For finding someone else: what is left of the window, and at least until tomorrow evening once it has begun. */
export function windowToTryAgain({ windowStart, windowEnd }: TimeWindow, now: Date): TimeWindow {
  const hasBegun = windowStart <= now || endsTooSoon(windowEnd, now);
  const start = hasBegun ? presetWindow('urgent', now).windowStart : windowStart;
  const end = hasBegun ? max([windowEnd, presetWindow('tomorrowEvening', now).windowEnd]) : windowEnd;
  const { day, time } = wallClock(start);
  return {
    windowStart: start,
    windowEnd: min([end, instantAt(shiftDay(day, WINDOW_LIMITS.maxDaysLong), time)]),
  };
}

export function agreedWindow(at: Date, now: Date): TimeWindow {
  return { windowStart: at, windowEnd: addHours(max([at, now]), HOURS_TO_CONFIRM) };
}

/** Sooner than a day if the request is urgent, or if by then less than half of its time would be left. */
export function silenceEndsAt({ urgent, windowEnd }: RequestContent, now: Date): Date {
  const waited = urgent ? addMinutes(now, INSTALLERS_TO_CALL.afterMinutes) : addHours(now, SILENCE_HOURS);
  return min([waited, new Date((now.getTime() + windowEnd.getTime()) / 2)]);
}

/** As in a calendar, the end moves along with the start. */
export function withStart({ windowStart, windowEnd }: TimeWindow, start: Date): TimeWindow {
  const length = Math.max(windowEnd.getTime() - windowStart.getTime(), millisecondsInHour);
  return { windowStart: start, windowEnd: new Date(start.getTime() + length) };
}
