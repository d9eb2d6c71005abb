import type { Hours, InactiveRange, WeeklySlot } from '@/types/installer';
import { instantAt, shiftDay, type WallClock } from '@/utils/romanianTime';
import { followsHoliday, isHoliday } from './holidays';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const ALL_DAY: Hours = { start: '00:00', end: '24:00' };
export const USUAL_HOURS: Hours = { start: '08:00', end: '18:00' };
export const ACTIVE: InactiveRange = { inactiveFrom: null, inactiveUntil: null };

const SUNDAY = 7;

/** One weekday can be a holiday in several weeks running, around the New Year. */
const DAYS_TO_NEXT_SLOT = 28;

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

/** The weekday whose hours apply: on a legal holiday Sunday, unless the installer works as usual. */
export function scheduleDay({ day, weekday }: Omit<WallClock, 'time'>, worksOnHolidays = false): number {
  return !worksOnHolidays && isHoliday(day) ? SUNDAY : weekday;
}

export function isWorkingAt(schedule: WeeklySlot[], clock: WallClock, worksOnHolidays = false): boolean {
  const { day, weekday, time } = clock;
  const today = scheduleDay(clock, worksOnHolidays);
  const yesterday = (): number => (!worksOnHolidays && followsHoliday(day) ? SUNDAY : weekday - 1 || SUNDAY);
  return schedule.some(
    (slot) =>
      (slot.weekday === today && slot.start <= time && (runsPastMidnight(slot) || time < slot.end)) ||
      (runsPastMidnight(slot) && time < slot.end && slot.weekday === yesterday()),
  );
}

/** When the next slot starts; null for an empty schedule. */
export function nextOpening(schedule: WeeklySlot[], clock: WallClock, worksOnHolidays = false): Date | null {
  for (let ahead = 0; schedule.length > 0 && ahead <= DAYS_TO_NEXT_SLOT; ahead += 1) {
    const day = shiftDay(clock.day, ahead);
    const applies = scheduleDay({ day, weekday: (clock.weekday + ahead) % 7 || SUNDAY }, worksOnHolidays);
    const slot = schedule.find(
      ({ weekday, start }) => weekday === applies && (ahead > 0 || start > clock.time),
    );
    if (slot) return instantAt(day, slot.start);
  }
  return null;
}
