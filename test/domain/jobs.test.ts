import fc from 'fast-check';
import { sampleApplication, sampleProfile, sampleRequest, sampleUser } from '@/dev/sampleDocuments';
import { applicationSchemaFor } from '@/domain/applications/schema';
import { checkInput } from '@/domain/input/fields';
import { isInReach, jobsBox } from '@/domain/jobs/reach';
import { plannedVisit } from '@/domain/lifecycle/timers';
import { approximatePoint, distanceKm, EARTH_RADIUS_KM, RADIANS } from '@/domain/places/distance';
import { clashAt, EMPTY_DIARY } from '@/domain/visits/diary';
import { suggestedTimes } from '@/domain/visits/suggestions';
import type { WorkArea } from '@/types/job';
import { instantAt, wallClock } from '@/utils/romanianTime';

const MINUTE = 60_000;
const between = (min: number, max: number) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((millionths) => millionths / 1e6);

/** A work area, and a home within a kilometre of its edge. */
const nearTheEdge = fc
  .tuple(between(44, 48), between(21, 29), fc.integer({ min: 5, max: 100 }), between(0, 360), between(-1, 1))
  .map(([lat, lng, radiusKm, bearing, beyondKm]) => {
    const area: WorkArea = { userId: 'me', lat, lng, radiusKm, categories: ['thermal'] };
    const degrees = (radiusKm + beyondKm) / EARTH_RADIUS_KM / RADIANS;
    const home = {
      lat: lat + degrees * Math.cos(bearing * RADIANS),
      lng: lng + (degrees * Math.sin(bearing * RADIANS)) / Math.cos(lat * RADIANS),
    };
    const request = { ...approximatePoint(home), category: 'thermal' as const, targetInstallerId: null };
    return { area, home, request };
  });

test('an installer whom matching alerts can always see the job, though its point is rounded', () => {
  fc.assert(
    fc.property(nearTheEdge, ({ area, home, request }) => {
      fc.pre(distanceKm(area, home) <= area.radiusKm);
      return isInReach(area, request);
    }),
    { numRuns: 3000 },
  );
});

test('the box holds every job in reach', () => {
  fc.assert(
    fc.property(nearTheEdge, ({ area, request }) => {
      fc.pre(isInReach(area, request));
      const { min, max } = jobsBox(area, area.radiusKm);
      return (
        min.lat <= request.lat && request.lat <= max.lat && min.lng <= request.lng && request.lng <= max.lng
      );
    }),
    { numRuns: 3000 },
  );
});

describe('suggested times', () => {
  const at = (time: string, day = '2027-01-08') => instantAt(day, time);
  const morning = { windowStart: at('09:00'), windowEnd: at('12:00') };
  const shown = (times: Date[]) => times.map((time) => wallClock(time).time).join(' ');

  test('start with the window, and leave time to get there', () => {
    expect(shown(suggestedTimes(morning, EMPTY_DIARY, at('06:00')))).toBe(
      '09:00 09:30 10:00 10:30 11:00 11:30',
    );
    expect(shown(suggestedTimes(morning, EMPTY_DIARY, at('10:10')))).toBe('11:00 11:30');
    expect(shown(suggestedTimes(morning, EMPTY_DIARY, at('11:50')))).toBe('12:00');
    expect(suggestedTimes(morning, EMPTY_DIARY, at('12:01'))).toEqual([]);
  });

  test('skip the night in a long window, but not in an urgent one', () => {
    const evening = at('22:00', '2027-01-07');
    const until = (windowEnd: Date) =>
      shown(suggestedTimes({ windowStart: evening, windowEnd }, EMPTY_DIARY, evening));
    expect(until(at('22:00'))).toBe('08:00 10:00 12:00 14:00 16:00 18:00');
    expect(until(at('00:30'))).toBe('22:30 23:00 23:30 00:00');
  });

  test('are all accepted by the server, and an open window always has one', () => {
    const minutes = (min: number, max: number) => fc.integer({ min, max }).map((count) => count * MINUTE);
    const left = fc.oneof(minutes(0, 1500), minutes(0, 90_000));
    fc.assert(
      fc.property(minutes(0, 525_600), left, minutes(1, 10_000), (intoYear, untilEnd, length) => {
        const now = new Date(Date.parse('2027-01-01') + intoYear);
        const windowEnd = new Date(now.getTime() + untilEnd);
        const window = { windowStart: new Date(windowEnd.getTime() - length), windowEnd };
        const times = suggestedTimes(window, EMPTY_DIARY, now);
        for (const time of times)
          checkInput(applicationSchemaFor(window), { requestId: 'r', proposedAt: time.toISOString() }, now);
        return times.length >= 1 && times.length <= 6;
      }),
      { numRuns: 300 },
    );
  });

  const now = at('06:00');
  const other = (time: string, fields = {}) =>
    sampleApplication(sampleProfile(sampleUser()), sampleRequest(sampleUser(), morning), {
      proposedAt: at(time),
      ...fields,
    });
  const booked = (time: string) =>
    other(time, { status: 'accepted', visit: plannedVisit(at(time), morning.windowEnd, now) });
  const week = { windowStart: morning.windowStart, windowEnd: at('20:00', '2027-01-15') };
  const wednesdays = [{ weekday: 3, start: '10:00', end: '16:00' }];

  test.each([
    ['visit', { applications: [booked('10:00')] }, at('12:00')],
    ['application', { applications: [other('10:00')] }, at('12:00')],
    ['hours', { schedule: wednesdays }, at('10:00', '2027-01-13')],
    ['pause', { inactiveFrom: '2027-01-08', inactiveUntil: '2027-01-12' }, at('08:00', '2027-01-13')],
  ])(
    'fault: are free of a clash of kind %s where the window allows, and otherwise come with its warning',
    (kind, fields, first) => {
      const diary = { ...EMPTY_DIARY, ...fields };
      const roomy = suggestedTimes(week, diary, now);
      expect([roomy[0], roomy.filter((time) => clashAt(diary, time, now))]).toEqual([first, []]);
      expect(clashAt(diary, suggestedTimes(morning, diary, now)[0], now)).toMatchObject({ kind });
    },
  );
});
