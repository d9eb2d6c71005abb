import { range } from 'es-toolkit';
import { isWorkingAt, nextOpening, USUAL_HOURS } from '@/domain/profiles/availability';
import { isHoliday } from '@/domain/profiles/holidays';
import { instantAt, shiftDay, wallClock } from '@/utils/romanianTime';

const WORKING_WEEK = range(1, 6).map((weekday) => ({ weekday, ...USUAL_HOURS }));
const clockAt = (day: string, time: string) => wallClock(instantAt(day, time));
const EASTER_MONDAY = clockAt('2027-05-03', '10:00');

/** By Meeus's rule for the Julian calendar, which is 13 days behind until 2100. */
function orthodoxEaster(year: number) {
  const moon = (19 * (year % 19) + 15) % 30;
  const toSunday = (2 * (year % 4) + 4 * (year % 7) - moon + 34) % 7;
  return shiftDay(`${year}-03-22`, moon + toSunday + 13);
}

test.each(range(2027, 2048))('%d has its legal holidays and no others', (year) => {
  const fixed = '01-01 01-02 01-06 01-07 01-24 05-01 06-01 08-15 11-30 12-01 12-25 12-26'.split(' ');
  const movable = [-2, 0, 1, 49, 50].map((days) => shiftDay(orthodoxEaster(year), days));
  const days = range(365).map((index) => shiftDay(`${year}-01-01`, index));
  expect(new Set(days.filter(isHoliday))).toEqual(
    new Set([...fixed.map((day) => `${year}-${day}`), ...movable]),
  );
});

test('on Easter Monday a Monday-to-Friday installer is closed until Tuesday, unless they work as usual', () => {
  expect(isWorkingAt(WORKING_WEEK, EASTER_MONDAY)).toBe(false);
  expect(isWorkingAt(WORKING_WEEK, EASTER_MONDAY, true)).toBe(true);
  const maundyThursday = clockAt('2027-04-29', '19:00');
  expect(nextOpening(WORKING_WEEK, maundyThursday)).toEqual(instantAt('2027-05-04', '08:00'));
  expect(nextOpening(WORKING_WEEK, maundyThursday, true)).toEqual(instantAt('2027-04-30', '08:00'));
});

test("a holiday has Sunday's hours, into the night after it", () => {
  const nightOf = (weekday: number) => [{ weekday, start: '22:00', end: '06:00' }];
  expect(isWorkingAt([{ weekday: 7, ...USUAL_HOURS }], EASTER_MONDAY)).toBe(true);
  expect([7, 1].map((weekday) => isWorkingAt(nightOf(weekday), clockAt('2027-05-04', '02:00')))).toEqual([
    true,
    false,
  ]);
});
