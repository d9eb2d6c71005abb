import fc from 'fast-check';
import { isInactiveOn, isWorkingAt, nextOpening } from '@/domain/profiles/availability';
import { instantAt, isCalendarDay, wallClock } from '@/utils/romanianTime';
import { formatterFor } from '@/domain/wording/format';

const HOUR = 3_600_000;

test('Romanian time equals the time zone database for every hour of three years', () => {
  const database = new Intl.DateTimeFormat('sv', {
    timeZone: 'Europe/Bucharest',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const hours = Array.from({ length: 3 * 366 * 24 }, (_, hour) => new Date(Date.UTC(2027, 0) + hour * HOUR));
  expect(hours.filter((at) => `${wallClock(at).day} ${wallClock(at).time}` !== database.format(at))).toEqual(
    [],
  );
  expect(
    hours.filter(
      (at) => database.format(instantAt(wallClock(at).day, wallClock(at).time)) !== database.format(at),
    ),
  ).toEqual([]);
});

test('fault: 09:00–12:00 on the day the clocks go forward is 06:00–09:00Z, and is shown as entered', () => {
  const window = {
    windowStart: instantAt('2027-03-28', '09:00'),
    windowEnd: instantAt('2027-03-28', '12:00'),
  };
  expect(window).toEqual({
    windowStart: new Date('2027-03-28T06:00Z'),
    windowEnd: new Date('2027-03-28T09:00Z'),
  });
  expect(formatterFor('ro', new Date('2027-03-27T12:00Z')).window(window)).toBe('Mâine, 09:00–12:00');
});

test('a time in the skipped hour moves forward', () => {
  expect(wallClock(instantAt('2027-03-28', '03:30')).time).toBe('04:30');
});

test('fault: inactive until 17 January ends at Romanian midnight', () => {
  const range = { inactiveFrom: '2027-01-10', inactiveUntil: '2027-01-17' };
  expect(isInactiveOn(range, wallClock(new Date('2027-01-17T21:59Z')).day)).toBe(true);
  expect(isInactiveOn(range, wallClock(new Date('2027-01-17T22:00Z')).day)).toBe(false);
});

test("Sunday's slot past midnight runs into Monday", () => {
  const schedule = [{ weekday: 7, start: '22:00', end: '06:00' }];
  const worksAt = (day: string, time: string) => isWorkingAt(schedule, wallClock(instantAt(day, time)));
  expect([
    worksAt('2027-01-10', '05:00'),
    worksAt('2027-01-10', '22:00'),
    worksAt('2027-01-11', '05:59'),
    worksAt('2027-01-11', '06:00'),
  ]).toEqual([false, true, true, false]);
});

test('the next opening is a working moment, and within a week but for holidays', () => {
  const slot = fc.record({
    weekday: fc.integer({ min: 1, max: 7 }),
    start: fc.constantFrom('00:00', '08:00', '21:30'),
    end: fc.constantFrom('06:00', '17:00', '24:00'),
  });
  const moment = fc.date({ min: new Date('2027-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(fc.array(slot, { minLength: 1 }), moment, (schedule, now) => {
      const opening = nextOpening(schedule, wallClock(now))!;
      expect(isWorkingAt(schedule, wallClock(opening))).toBe(true);
      expect(+opening - +now).toBeGreaterThan(0);
      expect(+nextOpening(schedule, wallClock(now), true)! - +now).toBeLessThanOrEqual((7 * 24 + 1) * HOUR);
    }),
  );
});

test('only real days are calendar days', () => {
  expect(['2028-02-29', '2027-02-29', '2027-13-01', '7.1.2027', ''].filter(isCalendarDay)).toEqual([
    '2028-02-29',
  ]);
});
