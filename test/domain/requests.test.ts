import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { LANGUAGES } from '@/constants/app';
import { SERVICE_NAMES } from '@/constants/services';
import {
  CLUJ,
  sampleApplication,
  sampleContact,
  sampleProfile,
  sampleRequest,
  sampleUser,
} from '@/dev/sampleDocuments';
import { sortApplications } from '@/domain/applications/order';
import { checkInput } from '@/domain/input/fields';
import { describeProblem, problemsOf } from '@/domain/input/problems';
import { placeById } from '@/domain/places';
import { composeAddress, splitAddress } from '@/domain/places/address';
import { blankDraft, draftToRepost, inputOf, presetTiming, resumedDraft } from '@/domain/requests/draft';
import { requestSchema } from '@/domain/requests/schema';
import { WINDOW_PRESETS } from '@/domain/requests/window';
import { withService } from '@/domain/services/words';
import { translatorFor } from '@/locales';

const NOW = new Date('2027-01-07T10:00Z');
const home = { address: splitAddress('nr. 14'), location: { ...CLUJ, source: 'pin' } };
const blank = blankDraft(randomUUID(), home, NOW);
const filled = { ...blank, ...withService(blank, 'boiler', 'ro') };

function problems(input: object, now = NOW) {
  try {
    checkInput(requestSchema, { ...inputOf(filled), ...input }, now);
    return {};
  } catch (error) {
    const found = Object.entries(problemsOf(error));
    return Object.fromEntries(
      found.map(([path, text]) => [path, describeProblem(text, translatorFor('en'))]),
    );
  }
}

test.each([
  ['2027-01-07T09:00Z', '2027-01-07T11:00Z', {}],
  ['2027-01-07T10:00Z', '2027-01-07T10:59Z', { windowEnd: 'The end must be at least an hour from now.' }],
  ['2027-01-08T10:00Z', '2027-01-08T12:00+02:00', { windowEnd: 'The end must be later than the start.' }],
  ['2027-03-08T10:00Z', '2027-03-09T10:00Z', {}],
  ['2027-03-08T10:01Z', '2027-03-09T10:00Z', { windowStart: 'The start can be at most 60 days from now.' }],
  ['2027-01-08T10:00', '2027-01-09T10:00Z', { windowStart: expect.any(String) }],
  ['2027-01-08T10:00Z', '2027-02-30T10:00Z', { windowEnd: expect.any(String) }],
  ['mâine', null, { windowStart: expect.any(String), windowEnd: expect.any(String) }],
])('the window from %s to %s', (windowStart, windowEnd, expected) => {
  expect(problems({ windowStart, windowEnd })).toEqual(expected);
});

test('any service with any preset can be posted, at any hour of any day, even a while later', () => {
  const instant = fc.date({ min: new Date('2027-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
  const choices = [SERVICE_NAMES, WINDOW_PRESETS, LANGUAGES].map((options) => fc.constantFrom(...options));
  fc.assert(
    fc.property(instant, ...choices, (now, service, preset, language) => {
      const draft = { ...blank, ...withService(blank, service, language), ...presetTiming(preset, now) };
      expect(problems(inputOf(draft), new Date(now.getTime() + 3_600_000))).toEqual({});
    }),
    { numRuns: 300 },
  );
});

test('a service replaces the words of another, but never those that were typed', () => {
  expect(withService({ ...filled, description: 'Eroare E10' }, 'power', 'en')).toEqual({
    service: 'power',
    answers: {},
    category: 'electrical',
    title: 'The power keeps cutting out',
    description: 'Eroare E10',
  });
});

test('the address may be left out only when a pin was placed', () => {
  const { lat, lng } = placeById(CLUJ.placeId);
  expect(problems({ address: ' ', lat, lng })).toEqual({
    address: expect.stringContaining('Write the street or house number'),
  });
  expect(problems({ address: '', lat: lat + 0.001, lng })).toEqual({});
  expect(problems({ address: '', lat: lat + 0.001, lng, source: 'device' })).toHaveProperty('address');
});

test.each([
  [
    { street: 'Str. Teilor', number: '14', block: 'M3', stair: 'B', floor: '4', flat: '52' },
    'Str. Teilor nr. 14, bl. M3, sc. B, et. 4, ap. 52',
  ],
  [
    { street: ' Bd. Unirii, ', number: 'Nr.3A', block: 'bloc 7', flat: 'ap52' },
    'Bd. Unirii nr. 3A, bl. 7, ap. 52',
  ],
  [{ number: '214' }, 'nr. 214'],
  [{ block: 'BLA', floor: 'parter' }, 'bl. BLA, et. parter'],
])('%j reads "%s"', (parts, address) => {
  expect(composeAddress({ ...splitAddress(''), ...parts })).toBe(address);
});

test('a stored address goes back into the fields that it came from', () => {
  const short = fc.stringMatching(/^([1-9]\d?[A-D]?)?$/);
  const street = fc.constantFrom('', 'Str. Teilor', 'Bd. 1 Decembrie 1918', 'Lângă biserică, casa albastră');
  fc.assert(
    fc.property(
      fc.record({ street, number: short, block: short, stair: short, floor: short, flat: short }),
      (parts) => {
        expect(splitAddress(composeAddress(parts))).toEqual(parts);
      },
    ),
  );
});

test('an old draft moves its preset to today, and keeps a window chosen by hand', () => {
  const later = new Date('2027-02-01T10:00Z');
  expect(resumedDraft(filled, later)).toMatchObject({
    id: filled.id,
    windowStart: new Date('2027-02-02T07:00Z'),
  });
  expect(resumedDraft({ ...filled, preset: null }, later).windowStart).toEqual(filled.windowStart);
});

test('last night’s draft keeps the morning that it asked for', () => {
  for (const time of ['00:30', '09:10'])
    expect(resumedDraft(filled, new Date(`2027-01-08T${time}+02:00`))).toEqual({ ...filled, preset: null });
  expect(resumedDraft(filled, new Date('2027-01-20T02:00+02:00')).windowStart).toEqual(
    new Date('2027-01-20T09:00+02:00'),
  );
  expect(resumedDraft(filled, NOW)).toEqual(filled);
});

test('posting again keeps the photos and address, with a new id and a window still to come', () => {
  const household = sampleUser();
  const request = sampleRequest(household, { status: 'expired', windowEnd: NOW, photoKeys: ['a', 'b'] });
  const contact = sampleContact(household, request);
  expect(
    checkInput(requestSchema, inputOf(draftToRepost({ request, contact }, blank, NOW)), NOW),
  ).toMatchObject({
    id: blank.id,
    photoKeys: ['a', 'b'],
    address: contact.address,
    lat: contact.lat,
    windowEnd: '2027-01-08T10:00:00.000Z',
    replacesId: request.id,
  });
});

test('by estimate, a wide range counts by its middle, and what cannot be accepted comes last', () => {
  const [profile, request] = [sampleProfile(sampleUser()), sampleRequest(sampleUser())];
  const lei = (minLei: number, maxLei: number) => ({ kind: 'amount', minLei, maxLei });
  const offers = [
    { id: 'withdrawn', estimate: lei(10, 10), status: 'withdrawn' },
    { id: 'late', estimate: lei(20, 20), proposedAt: new Date(0) },
    { id: 'unpriced', estimate: { kind: 'after_inspection' } },
    { id: 'wide', estimate: lei(1, 5000) },
    { id: 'firm', estimate: lei(200, 200) },
  ].map((fields) => sampleApplication(profile, request, fields));
  expect(sortApplications(offers, 'estimate', new Date()).map(({ id }) => id)).toEqual([
    'firm',
    'wide',
    'unpriced',
    'late',
    'withdrawn',
  ]);
});

test.each([
  ['2027-01-09T23:59+02:00', '2027-01-10'],
  ['2027-01-10T00:00+02:00', '2027-01-10'],
  ['2027-01-10T05:59+02:00', '2027-01-10'],
  ['2027-01-10T06:00+02:00', '2027-01-11'],
])('a request begun at %s asks for the morning of %s', (begun, day) => {
  expect(blankDraft(randomUUID(), home, new Date(begun)).windowStart).toEqual(new Date(`${day}T09:00+02:00`));
});
