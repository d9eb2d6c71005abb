import type { InactiveRange, WeeklySlot } from '@/types/installer';
import { instantAt, shiftDay, type WallClock } from './time';

export function isInactiveOn({ inactiveFrom, inactiveUntil }: InactiveRange, day: string): boolean {
  return inactiveFrom !== null && inactiveUntil !== null && inactiveFrom <= day && day <= inactiveUntil;
}

export function isWorkingAt(schedule: WeeklySlot[], { weekday, time }: WallClock): boolean {
  return schedule.some((slot) => {
    const runsPastMidnight = slot.end < slot.start;
    if (slot.weekday === weekday) return slot.start <= time && (runsPastMidnight || time < slot.end);
    return runsPastMidnight && (slot.weekday % 7) + 1 === weekday && time < slot.end;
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
