import type { Hours, InactiveRange, WeeklySlot } from '@/types/installer';
import { instantAt, shiftDay, type WallClock } from '@/utils/romanianTime';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const ALL_DAY: Hours = { start: '00:00', end: '24:00' };
export const USUAL_HOURS: Hours = { start: '08:00', end: '18:00' };
export const ACTIVE: InactiveRange = { inactiveFrom: null, inactiveUntil: null };

export function isInactiveOn({ inactiveFrom, inactiveUntil }: InactiveRange, day: string): boolean {
  return inactiveFrom !== null && inactiveUntil !== null && inactiveFrom <= day && day <= inactiveUntil;
}

/** The range while it is under way or ahead; null once it has ended, cleared or not. */
export function plannedInactivity(
  { inactiveFrom, inactiveUntil }: InactiveRange,
  today: string,
): Record<keyof InactiveRange, string> | null {
  return inactiveFrom && inactiveUntil && today <= inactiveUntil ? { inactiveFrom, inactiveUntil } : null;
}

/** What "Go inactive" starts from. */
export function weekAwayFrom(day: string): InactiveRange {
  return { inactiveFrom: day, inactiveUntil: shiftDay(day, 6) };
}

export function isAllDay({ start, end }: Hours): boolean {
  return start === ALL_DAY.start && end === ALL_DAY.end;
}

export function runsPastMidnight({ start, end }: Hours): boolean {
  return end < start;
}

export function inWeekOrder(schedule: WeeklySlot[]): WeeklySlot[] {
  return [...schedule].sort((a, b) => a.weekday - b.weekday);
}

export function slotOn(schedule: WeeklySlot[], weekday: number): WeeklySlot | undefined {
  return schedule.find((slot) => slot.weekday === weekday);
}

export function isWorkingAt(schedule: WeeklySlot[], { weekday, time }: WallClock): boolean {
  return schedule.some((slot) => {
    if (slot.weekday === weekday) return slot.start <= time && (runsPastMidnight(slot) || time < slot.end);
    return runsPastMidnight(slot) && (slot.weekday % 7) + 1 === weekday && time < slot.end;
  });
}

/** When the next slot starts; null for an empty schedule. */
export function nextOpening(schedule: WeeklySlot[], clock: WallClock): Date | null {
  const starts = schedule.map(({ weekday, start }) => {
    const days = (weekday - clock.weekday + 7) % 7 || (start > clock.time ? 0 : 7);
    return instantAt(shiftDay(clock.day, days), start).getTime();
  });
  return starts.length > 0 ? new Date(Math.min(...starts)) : null;
}
