import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

/** A moment as a clock in Romania shows it: `YYYY-MM-DD`, `HH:mm`, and the weekday with Monday as 1. */
export type WallClock = { day: string; time: string; weekday: number };

function lastSundayAtOneUtc(year: number, month: number): number {
  const lastDay = new Date(Date.UTC(year, month + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * millisecondsInDay;
}

// The EU's rule, written out because time zones through Intl are unreliable on Hermes.
function offsetMs(instant: number): number {
  const year = new Date(instant).getUTCFullYear();
  const isSummer = instant >= lastSundayAtOneUtc(year, 2) && instant < lastSundayAtOneUtc(year, 9);
  return (isSummer ? 3 : 2) * millisecondsInHour;
}

export function wallClock(instant: Date): WallClock {
  const shifted = new Date(instant.getTime() + offsetMs(instant.getTime()));
  const iso = shifted.toISOString();
  return { day: iso.slice(0, 10), time: iso.slice(11, 16), weekday: shifted.getUTCDay() || 7 };
}

export function minutesOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** When Romanian clocks show this. The hour skipped in spring moves forward; autumn's repeated one is the second. */
export function instantAt(day: string, time: string): Date {
  const shown = Date.parse(day) + minutesOfDay(time) * millisecondsInMinute;
  const inWinter = shown - 2 * millisecondsInHour;
  return new Date(shown - offsetMs(shown - offsetMs(inWinter)));
}

export function shiftDay(day: string, days: number): string {
  return new Date(Date.parse(day) + days * millisecondsInDay).toISOString().slice(0, 10);
}

/** A day that the later month lacks becomes its last: a year after 29 February is 28 February. */
export function shiftMonths(day: string, months: number): string {
  const date = new Date(day);
  const on = (monthsLater: number, dayOfMonth: number): number =>
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthsLater, dayOfMonth);
  return new Date(Math.min(on(months, date.getUTCDate()), on(months + 1, 0))).toISOString().slice(0, 10);
}

/** By Romanian clocks, so that a change of the hour in between does not count. */
export function isMoreDaysAfter(later: Date, days: number, earlier: Date): boolean {
  const [end, start] = [wallClock(later), wallClock(earlier)];
  return `${end.day} ${end.time}` > `${shiftDay(start.day, days)} ${start.time}`;
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

export function isCalendarDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && shiftDay(text, 0) === text;
}
