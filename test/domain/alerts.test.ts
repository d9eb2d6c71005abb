import fc from 'fast-check';
import { DEFAULT_ALERTS } from '@/constants/alerts';
import { LANGUAGES } from '@/constants/app';
import { CATEGORIES } from '@/constants/categories';
import { ALERT_KINDS } from '@/domain/alerts/kinds';
import { alertPath } from '@/domain/alerts/target';
import { quietUntil } from '@/domain/alerts/timing';
import { smsAlert } from '@/domain/alerts/wording';
import { allPlaces } from '@/domain/places';

const QUIET = { ...DEFAULT_ALERTS, quietHours: true };

/** The ASCII characters that take one place in the GSM 03.38 alphabet. */
const ONE_SMS_PART = /^[A-Za-z0-9 !"#$%&'()*+,\-./:;<=>?@_]{1,160}$/;

test.each(LANGUAGES)('an SMS in %s fits one part for every type, category and locality', (language) => {
  const cities = allPlaces().map(({ name }) => name);
  const longest = cities.reduce((a, b) => (b.length > a.length ? b : a));
  const alerts = [
    ...cities.map((city) => ({ kind: 'new_request', about: { category: 'water', city } }) as const),
    ...Object.keys(ALERT_KINDS).flatMap((kind) => [
      { kind, about: null },
      ...CATEGORIES.map((category) => ({
        kind,
        about: { category, city: longest, time: new Date('2027-09-22T09:00Z') },
      })),
    ]),
  ];
  expect(
    alerts
      .map((alert) => smsAlert(alert, language, new Date('2027-09-01')))
      .filter((text) => !ONE_SMS_PART.test(text)),
  ).toEqual([]);
});

test.each([
  ['new_request', 'installer', 'jobs/42'],
  ['new_application', 'household', 'requests/42'],
  ['request_cancelled', 'installer', 'jobs/42'],
  ['request_cancelled', 'household', 'requests/42'],
  ['review_received', 'installer', 'profile/reviews'],
  ['from_a_later_server', 'household', 'inbox'],
  ['moderation_notice', 'household', 'notices/42'],
] as const)('%s leads the %s to %s', (type, role, path) => {
  expect(alertPath({ id: '1', type, targetId: '42' }, role)).toBe(path);
});

test.each([
  ['2027-01-07T19:59Z', null],
  ['2027-01-07T20:00Z', '2027-01-08T05:00Z'],
  ['2027-01-08T04:59Z', '2027-01-08T05:00Z'],
  ['2027-01-08T05:00Z', null],
  ['2027-03-27T21:00Z', '2027-03-28T04:00Z'],
  ['2027-10-30T19:00Z', '2027-10-31T05:00Z'],
])('at %s quiet hours last until %s', (now, end) => {
  expect(quietUntil(QUIET, new Date(now))).toEqual(end && new Date(end));
});

test('quiet hours end within ten hours, at a time that is not quiet, and bind only those who chose them', () => {
  const moments = fc.date({ min: new Date('2027-01-01'), max: new Date('2037-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(moments, (now) => {
      const end = quietUntil(QUIET, now);
      fc.pre(end !== null);
      expect(end.getTime()).toBeGreaterThan(now.getTime());
      expect(end.getTime() - now.getTime()).toBeLessThanOrEqual(10 * 3_600_000);
      expect(quietUntil(QUIET, end)).toBeNull();
      expect(quietUntil(DEFAULT_ALERTS, now)).toBeNull();
    }),
  );
});
