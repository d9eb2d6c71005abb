import { addMinutes } from 'date-fns';
import { countBy, mapValues, range, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { DEFAULT_ALERTS } from '@/constants/alerts';
import { LANGUAGES } from '@/constants/app';
import { CATEGORIES } from '@/constants/categories';
import { sampleProfile, sampleUser } from '@/dev/sampleDocuments';
import { factsOf } from '@/domain/alerts/facts';
import { ALERT_KINDS } from '@/domain/alerts/kinds';
import { ended, planDelivery } from '@/domain/alerts/plan';
import { smsAlert } from '@/domain/alerts/sms';
import { alertPath } from '@/domain/alerts/target';
import { quietUntil } from '@/domain/alerts/timing';
import { allPlaces } from '@/domain/places';
import { presetWindow } from '@/domain/requests/window';
import { EMPTY_DIARY } from '@/domain/visits/diary';
import { suggestedTimes } from '@/domain/visits/suggestions';
import { instantAt, wallClock } from '@/utils/romanianTime';

const QUIET = { ...DEFAULT_ALERTS, quietHours: true };

/** The ASCII characters that take one place in the GSM 03.38 alphabet. */
const ONE_SMS_PART = /^[A-Za-z0-9 !"#$%&'()*+,\-./:;<=>?@_]{1,160}$/;

const NOW = instantAt('2027-09-01', '10:00');
const LINK = 'https://europe-central2-vine-mesterul.cloudfunctions.net/a/0123456789abcdef';
const LEAD = {
  windowStart: instantAt('2027-09-02', '09:00'),
  windowEnd: instantAt('2027-09-22', '12:00'),
  distanceKm: 8,
  isAskedFor: false,
  textAfterMinutes: 0,
};
const REQUEST = { category: 'thermal', city: 'Dragomirești', title: 'Centrala nu pornește', urgent: false };
const INSTALLERS = ['Termo Bârlad Instalații și Service SRL', 'Ion Munteanu', 'Vasile Pop'].map(
  (name, id) => ({ id, name, phone: `+4074400022${id}` }),
);

const smsOf = (kind, happening, language = 'ro', link = LINK) =>
  smsAlert([{ kind, about: factsOf(kind, { request: REQUEST, ...happening }) }], link, language, NOW);

test.each([
  [
    'new_request',
    { lead: LEAD },
    'Vine Mesterul. Lucrare: Centrala nu porneste, Dragomiresti, cca 8 km, maine 09:00',
  ],
  [
    'new_request',
    { request: { ...REQUEST, urgent: true }, lead: { ...LEAD, windowStart: NOW, isAskedFor: true } },
    'URGENT, V-a ales pe dvs.: Centrala nu porneste, Dragomiresti, cca 8 km, acum',
  ],
  [
    'new_application',
    {
      installers: INSTALLERS.slice(1, 2),
      time: LEAD.windowStart,
      estimate: { kind: 'amount', minLei: 900, maxLei: 1200 },
    },
    'Vine Mesterul. Oferta noua: Ion Munteanu 0744000221, maine 09:00, 900-1.200 lei',
  ],
  [
    'installers_to_call',
    { installers: INSTALLERS },
    'Sunati: Termo Barlad Inst 0744000220, Ion Munteanu 0744000221, Vasile Pop 0744000222',
  ],
])('an SMS of %s says what happened', (kind, happening, text) => {
  expect(smsOf(kind, happening)).toBe(`${text} ${LINK}`);
});

test('any SMS is one part that ends in its link, also under the longest project id, and cuts no number', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'aȘț €[]~\n🔧é“中.1'), maxLength: 80, size: 'max' });
  const request = fc.record({
    category: fc.constantFrom(...CATEGORIES),
    city: fc.constantFrom(...allPlaces().map(({ name }) => name)),
    title: typed,
    urgent: fc.boolean(),
  });
  const link = LINK.replace('vine-mesterul', 'p'.repeat(30));
  fc.assert(
    fc.property(request, typed, fc.constantFrom(...LANGUAGES), (request, name, language) => {
      for (const [kind, { type = kind, facts }] of Object.entries(ALERT_KINDS)) {
        const installers = INSTALLERS.slice(0, kind === 'installers_to_call' ? 3 : 1).map((one) => ({
          ...one,
          name,
        }));
        const lead = type === 'new_request' && { ...LEAD, isAskedFor: true };
        const text = smsOf(
          kind,
          { request, installers, lead, time: installers.length > 1 ? null : LEAD.windowEnd },
          language,
          link,
        );
        expect(text).toMatch(ONE_SMS_PART);
        expect(text.endsWith(` ${link}`)).toBe(true);
        expect(text.match(/074400022\d/g) ?? []).toHaveLength(
          facts.includes('number') ? installers.length : 0,
        );
      }
    }),
    { numRuns: 40 },
  );
});

test.each([
  ['Vezi https://rau.example/x acum', 'Vezi acum'],
  ['Detalii pe www.rau.example', 'Detalii pe'],
  ['Intrați pe rau.ro/premiu', 'Intrați pe rau. ro/premiu'],
  ['Presiune 1.5 bar, eroare F.28', 'Presiune 1.5 bar, eroare F.28'],
])('an alert carries the title "%s" as "%s"', (title, carried) => {
  expect(factsOf('new_request', { request: { ...REQUEST, title } }).title).toBe(carried);
});

/** Plays alerts to one person, with every message arriving, until nothing waits. */
function messagesFor(arrivals: { minute: number; kind: string; urgent?: boolean; from?: string }[]) {
  const routes = ['email', 'sms'].map((name) => ({ name, channel: name }));
  let waiting = arrivals.map(({ minute, kind, urgent, from = null }, id) => {
    const createdAt = addMinutes(NOW, minute);
    const alert = { id, kind, type: kind, targetId: id, createdAt, about: { urgent } };
    return { alert, from, applicationCount: 0, progress: {}, due: createdAt.getTime() };
  });
  let sent = [];
  const messages = [];
  while (waiting.length > 0) {
    const at = Math.min(...waiting.map(({ due }) => due));
    const plan = planDelivery(
      waiting.filter(({ due }) => due === at),
      routes,
      { preferences: DEFAULT_ALERTS, sent },
      new Date(at),
    );
    messages.push(...plan.messages.map(({ route, alerts }) => ({ channel: route.channel, alerts, at })));
    const later = plan.owed.map((owed) => {
      const progress = mapValues(owed.progress, (one, name) =>
        one.isSending ? ended(one, 'sent', name, new Date(at)) : one,
      );
      return {
        ...owed,
        progress,
        due: Math.min(...Object.values(progress).map(({ dueAt }) => dueAt ?? Infinity)),
      };
    });
    waiting = [...waiting, ...later].filter(({ due }) => due > at && due < Infinity);
    sent = plan.sent;
  }
  return messages;
}

test('however jobs arrive in a day, nobody is sent more than the caps allow, or one job twice', () => {
  const job = fc.record({
    minute: fc.nat(300),
    kind: fc.constant('new_request'),
    urgent: fc.boolean(),
    from: fc.constantFrom(...'abcdefghijkl'),
  });
  fc.assert(
    fc.property(fc.array(job, { minLength: 1, maxLength: 60, size: 'max' }), (jobs) => {
      const messages = messagesFor(jobs);
      const [emails, texts] = ['email', 'sms'].map((name) =>
        messages.filter(({ channel }) => channel === name),
      );
      const ordinary = (some) => some.filter(({ alerts }) => !alerts[0].about.urgent);
      const idsIn = (some) => some.flatMap(({ alerts }) => alerts.map(({ id }) => id));
      const leastHoursAcross = (count, some) =>
        Math.min(...some.slice(count).map(({ at }, index) => (at - some[index].at) / 3_600_000));

      expect(texts.length).toBeGreaterThan(0);
      expect(texts.length).toBeLessThanOrEqual(10);
      expect(ordinary(texts).length).toBeLessThanOrEqual(4);
      expect(leastHoursAcross(6, emails)).toBeGreaterThanOrEqual(1);
      for (const some of [emails, texts]) {
        expect(leastHoursAcross(1, ordinary(some))).toBeGreaterThanOrEqual(2);
        expect(idsIn(some)).toEqual(uniq(idsIn(some)));
      }
      expect(
        Math.max(...Object.values(countBy(uniq(idsIn(messages)), (id) => jobs[id].from))),
      ).toBeLessThanOrEqual(3);
    }),
  );
});

test('110 old jobs that are warned of and then closed make one text and two e-mails', () => {
  const flood = range(110).flatMap(() => [
    { minute: 0, kind: 'closing_soon' },
    { minute: 48 * 60, kind: 'request_closed' },
  ]);
  expect(messagesFor(flood).map(({ channel }) => channel)).toEqual(['email', 'sms', 'email']);
});

test.each([
  ['09:00', '2027-09-01 15:00'],
  ['16:45', '2027-09-01 22:45'],
  ['17:00', '2027-09-02 12:00'],
  ['19:30', '2027-09-02 12:00'],
  ['02:00', '2027-09-01 12:00'],
])('an urgent request posted at %s is open until %s', (posted, end) => {
  const { day, time } = wallClock(presetWindow('urgent', instantAt('2027-09-01', posted)).windowEnd);
  expect(`${day} ${time}`).toBe(end);
});

test('one posted in the evening can be offered tonight or at 08:00', () => {
  const now = instantAt('2027-09-01', '19:30');
  const firstTimes = (diary) =>
    suggestedTimes({ ...presetWindow('urgent', now), urgent: true }, { ...EMPTY_DIARY, ...diary }, now)
      .slice(0, 3)
      .map((time) => wallClock(time).time);
  const { schedule } = sampleProfile(sampleUser());
  expect(firstTimes({})).toEqual(['20:00', '21:00', '08:00']);
  expect(firstTimes({ schedule, takesEmergencies: true })).toEqual(['20:00', '21:00', '08:00']);
  expect(firstTimes({ schedule })[0]).toBe('08:00');
});

test.each(['https:\u0301//rau.\u0301example/x', 'httpś://10.1.2.3/x', 'ẃww.rau.example'])(
  'accents do not carry the link in "%s" into an SMS',
  (link) => {
    const request = { category: 'thermal', city: 'Cluj', urgent: false, title: `Vezi ${link}` } as const;
    const alert = { kind: 'request_cancelled', about: factsOf('request_cancelled', { request }) } as const;
    expect(smsAlert([alert], 'LINK', 'en', new Date())).not.toMatch(/:\/\/|\w\.[a-z]/);
  },
);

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
