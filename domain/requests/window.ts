import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { WINDOW_LIMITS } from '@/constants/requests';
import type { TimeWindow } from '@/types/request';
import { instantAt, shiftDay, wallClock } from '@/utils/romanianTime';

export const WINDOW_PRESETS = ['urgent', 'tomorrowMorning', 'tomorrowEvening', 'withinAWeek'] as const;
export type WindowPreset = (typeof WINDOW_PRESETS)[number];

const URGENT_MS = 6 * millisecondsInHour;
const QUARTER_HOUR_MS = 15 * millisecondsInMinute;

export function startsTooLate(windowStart: Date, now: Date): boolean {
  const { day, time } = wallClock(now);
  const start = wallClock(windowStart);
  return `${start.day} ${start.time}` > `${shiftDay(day, WINDOW_LIMITS.maxDaysToStart)} ${time}`;
}

export function endsTooSoon(windowEnd: Date, now: Date): boolean {
  return windowEnd.getTime() - now.getTime() < WINDOW_LIMITS.minHoursToEnd * millisecondsInHour;
}

export function morningOf(day: string): TimeWindow {
  return { windowStart: instantAt(day, '09:00'), windowEnd: instantAt(day, '12:00') };
}

export function presetWindow(preset: WindowPreset, now: Date): TimeWindow {
  const today = wallClock(now).day;
  const inDays = (days: number, time: string): Date => instantAt(shiftDay(today, days), time);
  const thisQuarter = now.getTime() - (now.getTime() % QUARTER_HOUR_MS);
  switch (preset) {
    case 'urgent':
      return { windowStart: new Date(thisQuarter), windowEnd: new Date(thisQuarter + URGENT_MS) };
    case 'tomorrowMorning':
      return morningOf(shiftDay(today, 1));
    case 'tomorrowEvening':
      return { windowStart: inDays(1, '16:00'), windowEnd: inDays(1, '20:00') };
    case 'withinAWeek':
      return { windowStart: new Date(thisQuarter), windowEnd: inDays(7, '20:00') };
  }
}

/** As in a calendar, the end moves along with the start. */
export function withStart({ windowStart, windowEnd }: TimeWindow, start: Date): TimeWindow {
  const length = Math.max(windowEnd.getTime() - windowStart.getTime(), millisecondsInHour);
  return { windowStart: start, windowEnd: new Date(start.getTime() + length) };
}
