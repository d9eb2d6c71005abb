import bundled from '@/assets/holidays.json';
import { once } from '@/utils/once';
import { shiftDay } from '@/utils/romanianTime';

const HOLIDAYS = new Set(bundled);
const daysAfterHolidays = once(() => new Set(bundled.map((day) => shiftDay(day, 1))));

/** Whether a `YYYY-MM-DD` day is one of Romania's legal holidays. */
export function isHoliday(day: string): boolean {
  return HOLIDAYS.has(day);
}

/** A look-up, as a search asks it for every installer and date arithmetic is slow. */
export function followsHoliday(day: string): boolean {
  return daysAfterHolidays().has(day);
}
