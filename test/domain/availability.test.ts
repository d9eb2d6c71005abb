import fc from 'fast-check';
import {
  ALL_DAY,
  isInactiveOn,
  isWorkingAt,
  nextOpening,
  plannedInactivity,
  WEEKDAYS,
} from '@/domain/profiles/availability';
import { minutesOfDay, wallClock } from '@/utils/romanianTime';

const DAY = 24 * 60;
const WEEK = 7 * DAY;
const anyTime = fc.nat(DAY - 1).map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16));
const anyHours = fc.oneof(
  fc.constant(ALL_DAY),
  fc.record({ start: anyTime, end: anyTime }).filter(({ start, end }) => start !== end),
);
const anySchedule = fc.uniqueArray(
  fc.tuple(fc.constantFrom(...WEEKDAYS), anyHours).map(([weekday, hours]) => ({ weekday, ...hours })),
  { selector: (slot) => slot.weekday, minLength: 1 },
);
const anyMoment = fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true });
const minuteOfWeek = (weekday: number, time: string) => (weekday - 1) * DAY + minutesOfDay(time);
const dayAt = (instant: string) => wallClock(new Date(instant)).day;

test('time away includes both its days, and counts as planned until it has ended', () => {
  const range = { inactiveFrom: '2027-01-10', inactiveUntil: '2027-01-17' };
  const moments = ['2027-01-09T21:59Z', '2027-01-09T22:00Z', '2027-01-17T21:59Z', '2027-01-17T22:00Z'];
  expect(moments.map((moment) => isInactiveOn(range, dayAt(moment)))).toEqual([false, true, true, false]);
  expect(moments.map((moment) => plannedInactivity(range, dayAt(moment)))).toEqual([
    range,
    range,
    range,
    null,
  ]);
});

test("Sunday's night shift runs into Monday, and ends on the minute", () => {
  const schedule = [{ weekday: 7, start: '22:00', end: '06:00' }];
  const moments = ['2027-01-10T19:59Z', '2027-01-10T20:00Z', '2027-01-11T03:59Z', '2027-01-11T04:00Z'];
  expect(moments.map((moment) => isWorkingAt(schedule, wallClock(new Date(moment))))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('"working now" agrees with counting minutes round the week, holidays aside', () => {
  fc.assert(
    fc.property(anySchedule, anyMoment, (schedule, now) => {
      const clock = wallClock(now);
      const isInASlot = schedule.some(({ weekday, start, end }) => {
        const length = (minutesOfDay(end) - minutesOfDay(start) + DAY) % DAY || DAY;
        return (
          (minuteOfWeek(clock.weekday, clock.time) - minuteOfWeek(weekday, start) + WEEK) % WEEK < length
        );
      });
      expect(isWorkingAt(schedule, clock, true)).toBe(isInASlot);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['2027-01-11T05:00Z', '2027-01-11T06:00Z'],
  ['2027-01-11T17:00Z', '2027-01-13T06:00Z'],
  ['2027-03-24T17:00Z', '2027-03-29T05:00Z'],
])('after %s, Mondays and Wednesdays from 08:00 next open at %s', (now, opening) => {
  const schedule = [3, 1].map((weekday) => ({ weekday, start: '08:00', end: '18:00' }));
  expect(nextOpening(schedule, wallClock(new Date(now)))).toEqual(new Date(opening));
});
