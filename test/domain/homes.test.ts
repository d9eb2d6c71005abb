import { addMonths, lightFormat, parseISO } from 'date-fns';
import fc from 'fast-check';
import { APPLIANCE_KINDS, CHECK_NAMES } from '@/constants/homes';
import { CLUJ } from '@/dev/sampleDocuments';
import { warrantyFor } from '@/domain/homes/book';
import {
  applianceServed,
  checkAskedFor,
  checksOf,
  checksToRemindOf,
  remindOnOf,
  withCheck,
} from '@/domain/homes/checks';
import { isSameDoor, nameInAlerts } from '@/domain/homes/door';
import { answered, callsToAskAbout, withCall } from '@/domain/requests/recentCalls';
import { shiftDay, shiftMonths } from '@/utils/romanianTime';

const boiler = { id: 'b', kind: 'gasBoiler', make: '', model: '', year: null, photoKey: null, checks: {} };
const home = {
  ...CLUJ,
  id: 'h',
  city: 'Cluj-Napoca',
  address: 'Str. Teilor nr. 14, ap. 52',
  appliances: [boiler],
};
const dated = (record) => withCheck(home, 'b', 'boilerCheck', record);
const anyDay = fc.integer({ min: 0, max: 4000 }).map((days) => shiftDay('2020-01-01', days));

test.each([
  [{ doneOn: '2025-02-09' }, '2027-02-09'],
  [{ doneOn: '2024-02-29' }, '2026-02-28'],
  [{ doneOn: '2025-02-09', certifiedUntil: '2026-12-31' }, '2026-12-31'],
  [{}, null],
])('a boiler checked as %j is due on %s', (record, dueOn) => {
  expect(checksOf(dated(record))[0].dueOn).toBe(dueOn);
});

test('each check has the interval of its rule', () => {
  const done = { doneOn: '2024-02-29' };
  const checks = Object.fromEntries(CHECK_NAMES.map((check) => [check, done]));
  const appliances = APPLIANCE_KINDS.map((kind) => ({ ...boiler, kind, checks }));
  expect(checksOf({ ...home, appliances }).map(({ check, dueOn }) => `${check} ${dueOn}`)).toEqual([
    'boilerCheck 2026-02-28',
    'boilerService 2025-02-28',
    'gasCheck 2026-02-28',
    'gasRevision 2034-02-28',
    'cleaning 2025-02-28',
  ]);
});

test('months are added as date-fns adds them', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: -130, max: 130 }), (day, months) => {
      expect(shiftMonths(day, months)).toBe(lightFormat(addMonths(parseISO(day), months), 'yyyy-MM-dd'));
    }),
  );
});

test('whenever a date is entered, its reminders come 45 and 7 days ahead, or one at once for those that are past', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: -5, max: 60 }), (dueOn, enteredAhead) => {
      let stored = dated({ certifiedUntil: dueOn });
      const sent = [];
      for (let ahead = enteredAhead; ahead > -10; ahead -= 1) {
        const today = shiftDay(dueOn, -ahead);
        // The schedule may run twice in a day.
        for (let run = 0; run < 2; run += 1) {
          const isSent = checksToRemindOf(stored, today).length > 0;
          expect(isSent).toBe((remindOnOf(stored, today) ?? '9') <= today);
          if (!isSent) continue;
          sent.push(ahead);
          stored = withCheck(stored, 'b', 'boilerCheck', { remindedOn: today });
        }
      }
      expect(sent).toEqual(
        enteredAhead < 0 ? [] : enteredAhead <= 7 ? [enteredAhead] : [Math.min(45, enteredAhead), 7],
      );
    }),
  );
});

test.each([
  [{ service: 'gasCheck' }, 'gasCheck'],
  [{ service: 'gasCheck', check: 'gasRevision' }, 'gasRevision'],
  [{ check: 'boilerService' }, 'boilerService'],
  [{ service: 'boiler', check: 'boilerCheck' }, null],
  [{ category: 'electrical', check: 'boilerService' }, null],
  [{}, null],
])('a request for %j moves the date of %s', (fields, check) => {
  expect(checkAskedFor({ category: 'thermal', ...fields })).toBe(check);
});

test('a check that names none of two boilers moves neither', () => {
  const two = { ...home, appliances: [boiler, { ...boiler, id: 'c' }] };
  expect(applianceServed(two, { id: 'r', check: 'boilerCheck' })).toBeUndefined();
  expect(applianceServed(two, { id: 'r', check: 'boilerCheck', appliance: two.appliances[1] }).id).toBe('c');
});

test.each([
  ['str teilor nr. 14, et. 4, ap. 52', true],
  ['Str. Teilor nr. 14, ap. 53', false],
  ['Str. Teilor nr. 14', false],
])('"%s" is the same door: %s', (address, isSame) => {
  expect(isSameDoor(home, { ...home, address })).toBe(isSame);
});

test.each([
  ['Casa mamei', 'Casa mamei'],
  ['Teilor', 'Cluj-Napoca'],
  ['La 14', 'Cluj-Napoca'],
  ['Chiriaș 0744 123 456', 'Cluj-Napoca'],
])('an alert calls the home "%s" "%s"', (label, name) => {
  expect(nameInAlerts({ ...home, label })).toBe(name);
});

test('a warranty counts to its last day, for its own home, trade and appliance', () => {
  const entry = {
    homeId: 'h',
    category: 'thermal',
    applianceId: 'b',
    installerName: 'Ioan',
    warrantyUntil: '2027-05-01',
  };
  const covers = (need, day = '2027-05-01') => Boolean(warrantyFor([entry], { ...entry, ...need }, day));
  expect([covers({}), covers({ applianceId: null })]).toEqual([true, true]);
  expect([
    covers({}, '2027-05-02'),
    covers({ homeId: 'g' }),
    covers({ category: 'water' }),
    covers({ applianceId: 'c' }),
  ]).not.toContain(true);
});

test('calls are asked about once, after the ringing round has stopped', () => {
  const after = (minutes: number) => new Date(Date.UTC(2027, 0, 8, 10, minutes));
  const ring = (calls, installerId, minutes) =>
    withCall(calls, { installerId, name: '', at: after(minutes) });
  const asked = (calls, minutes) =>
    callsToAskAbout(calls, after(minutes)).map(({ installerId }) => installerId);
  const calls = ring(ring(ring([], 'a', 0), 'a', 1), 'b', 4);
  expect([asked(calls, 8), asked(calls, 9), asked(calls, 3000)]).toEqual([[], ['b', 'a'], []]);
  expect(asked(ring(answered(calls), 'a', 60), 70)).toEqual([]);
  expect(asked(ring(answered(calls), 'a', 20_000), 20_010)).toEqual(['a']);
});
