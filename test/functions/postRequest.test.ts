import { subHours } from 'date-fns';
import { daysFromNow } from '@/dev/sampleDocuments';
import { checkInput } from '@/domain/input/fields';
import { MASK } from '@/domain/input/masking';
import { problem } from '@/domain/input/problems';
import { requestSchema } from '@/domain/requests/schema';
import { formatterFor } from '@/domain/wording/format';
import { blockRef } from '@/functions/src/blocks/lookUp';
import { contactRef, table } from '@/functions/src/platform/collections';
import { publicContent } from '@/functions/src/requests/content';
import { alertTypesOf, storedRequest as stored } from '../support/applications';
import { call, refusalOf } from '../support/calls';
import {
  addInstaller,
  addRequest,
  addUser,
  clearData,
  inboxOf,
  kmNorth,
  requestInput,
} from '../support/data';

const AWAY = { inactiveFrom: '2020-01-01', inactiveUntil: '2099-01-01' };

let household;

beforeEach(async () => {
  await clearData();
  household = await addUser();
});

const post = (input = requestInput()) => call(household, 'postRequest', input);
const times = (count: number, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const block = (blocker, blocked) =>
  blockRef(blocker.id, blocked.id).set({
    blockerId: blocker.id,
    blockedId: blocked.id,
    blockedName: '',
    createdAt: new Date(),
  });

async function toldAbout({ id }) {
  const alerts = await table('notifications')
    .where('targetId', '==', id)
    .where('type', '==', 'new_request')
    .get();
  return alerts.docs.map((alert) => alert.data().userId).sort();
}

const idsOf = (...users) => users.map(({ id }) => id).sort();

test('what installers can read holds no address, exact point, phone or e-mail', async () => {
  const input = requestInput({
    lat: 46.77123,
    lng: 23.62345,
    title: 'Eroare E10, 0722 123 456',
    description: 'Scrieți la maria@gmail.com până pe 07.01.2027, buget 1.200 lei.',
  });
  expect(await post({ ...input, status: 'completed', notifiedCount: 99 })).toEqual({ notified: 0 });

  const request = await stored(input);
  expect(request).toMatchObject({
    status: 'open',
    notifiedCount: 0,
    householdName: 'Maria P.',
    lat: 46.77,
    lng: 23.62,
    city: 'Cluj-Napoca',
    county: 'RO-CJ',
    title: `Eroare E10, ${MASK}`,
    description: `Scrieți la ${MASK} până pe 07.01.2027, buget 1.200 lei.`,
  });
  expect(JSON.stringify(request)).not.toMatch(/Teilor|\+40|Popescu/);
  expect((await contactRef(input.id).get()).data()).toEqual({
    original: { title: input.title, description: input.description, householdName: 'Maria P.' },
    address: input.address,
    phone: household.phone,
    openerName: null,
    lat: input.lat,
    lng: input.lng,
    householdId: household.id,
    sharedWith: null,
    sharedUntil: null,
  });
});

test('bad input is refused field by field', async () => {
  const input = requestInput({
    title: 'Apă',
    description: 'x'.repeat(1001),
    category: 'roofing',
    photoKeys: [...'abcdefg'],
    lat: 47.5,
    lng: 19.04,
    windowEnd: daysFromNow(1, '08:00').toISOString(),
  });
  const { details } = await post(input).catch((error) => error);
  expect(Object.keys(details.fields).sort()).toEqual([
    'category',
    'description',
    'photoKeys',
    'placeId',
    'title',
    'windowEnd',
  ]);
  expect(await stored(input)).toBeUndefined();
});

test('the 20 nearest are told, and the installer asked for once besides, wherever they are', async () => {
  const near = [];
  for (let km = 1; km <= 22; km += 1) near.push(await addInstaller(kmNorth(km)));
  const far = await addInstaller({ ...kmNorth(35), categories: ['electrical'] });

  const askingFar = requestInput({ targetInstallerId: far.id });
  expect(await post(askingFar)).toEqual({ notified: 21 });
  expect(await toldAbout(askingFar)).toEqual(idsOf(far, ...near.slice(0, 20)));

  const askingNear = requestInput({ targetInstallerId: near[0].id });
  expect(await post(askingNear)).toEqual({ notified: 21 });
  expect(await toldAbout(askingNear)).toEqual(idsOf(...near.slice(0, 21)));
});

test('nobody away, hidden or blocked either way is told, even when asked for', async () => {
  const untold = [];
  for (const fields of [{}, {}, AWAY, { hidden: true }]) untold.push(await addInstaller(fields));
  await Promise.all([block(household, untold[0]), block(untold[1], household)]);
  const told = await addInstaller();

  for (const { id } of [...untold, household]) {
    const input = requestInput({ targetInstallerId: id });
    await post(input);
    expect(await toldAbout(input)).toEqual([told.id]);
  }
});

test('fault: a retried Submit gives one request and one alert for each installer', async () => {
  const installer = await addInstaller();
  const input = requestInput();
  expect(await times(2, () => post(input))).toEqual([{ notified: 1 }, { notified: 1 }]);
  const [alert] = await inboxOf(installer);
  await table('notifications').doc(alert.id).update({ read: true });

  expect(await post({ ...input, title: 'Changed between tries' })).toEqual({ notified: 1 });

  expect((await table('requests').get()).docs.map((row) => row.data().title)).toEqual([
    'Changed between tries',
  ]);
  expect(await inboxOf(installer)).toEqual([
    { ...alert, about: { ...alert.about, title: 'Changed between tries' }, read: true },
  ]);
});

test('fault: a window on the day the clocks change is stored as sent and reads as entered', async () => {
  const now = new Date('2027-03-20T10:00Z');
  const window = { windowStart: new Date('2027-03-28T06:00Z'), windowEnd: new Date('2027-03-28T09:00Z') };
  const input = requestInput({
    windowStart: '2027-03-28T07:00:00+01:00',
    windowEnd: '2027-03-28T09:00:00.000Z',
  });
  const request = await addRequest(household, publicContent(checkInput(requestSchema, input, now)));

  expect(await stored(request)).toMatchObject(window);
  expect(formatterFor('en', now).window(await stored(request))).toBe('Sunday, 28 Mar, 09:00–12:00');
});

test('after the first application a repeat succeeds, and a change is refused', async () => {
  const input = requestInput({ description: 'Sunați-mă vă rog la 0722 123 456 după ora 18.' });
  await post(input);
  await call(await addInstaller(), 'applyToRequest', {
    requestId: input.id,
    message: '',
    proposedAt: input.windowStart,
  });
  const before = await stored(input);
  const moved = { ...input, address: 'Str. Plopilor nr. 1' };

  expect(await post(input)).toEqual({ notified: 0 });
  expect(await call(household, 'editRequest', input)).toEqual({ notified: 0 });
  expect(await refusalOf(post(moved))).toBe('request_already_posted');
  expect(await refusalOf(call(household, 'editRequest', moved))).toBe('request_has_applications');
  expect(await stored(input)).toEqual(before);

  await call(household, 'cancelRequest', { requestId: input.id });
  expect(await refusalOf(call(household, 'editRequest', moved))).toBe('request_past_editing');
});

test('an edit tells those who match only now, and nobody twice', async () => {
  const both = await addInstaller({ categories: ['thermal', 'electrical'] });
  const electrician = await addInstaller({ categories: ['electrical'] });
  const input = requestInput();
  await post(input);
  const firstAlerts = await inboxOf(both);

  const edited = { ...input, category: 'electrical', address: 'Str. Plopilor nr. 1' };
  expect(await call(household, 'editRequest', edited)).toEqual({ notified: 2 });

  expect(await inboxOf(both)).toMatchObject([{ ...firstAlerts[0], about: { category: 'electrical' } }]);
  expect(await inboxOf(electrician)).toHaveLength(1);
  expect((await contactRef(input.id).get()).data().address).toBe(edited.address);
});

test('fault: an edit of place, then of trade, moves the alerts and keeps their count true; a third is refused', async () => {
  const iasi = { placeId: 675810, lat: 47.1667, lng: 27.6 };
  const [inIasi, plumber, electrician] = [
    await addInstaller(iasi),
    await addInstaller(),
    await addInstaller({ categories: ['electrical'] }),
  ];
  const input = requestInput();
  const edit = (fields = {}) => call(household, 'editRequest', { ...input, ...fields });
  await post({ ...input, ...iasi });
  expect(await inboxOf(inIasi)).toHaveLength(1);

  await edit();
  expect(await edit({ category: 'electrical' })).toEqual({ notified: 1 });

  expect(await Promise.all([inIasi, plumber, electrician].map(alertTypesOf))).toEqual([
    [],
    [],
    ['new_request'],
  ]);
  expect(await refusalOf(edit())).toBe('request_redirected_too_often');
  expect(await edit({ category: 'electrical', title: 'The breakers trip', ...kmNorth(0.8) })).toEqual({
    notified: 1,
  });
});

test('an edit of the text fills free places, and never makes more than 20', async () => {
  for (let count = 0; count < 19; count += 1) await addInstaller(kmNorth(5));
  const input = requestInput();
  await post(input);
  const newcomers = [await addInstaller(kmNorth(1)), await addInstaller(kmNorth(2))];

  expect(await call(household, 'editRequest', { ...input, title: 'Still no heating' })).toEqual({
    notified: 20,
  });
  expect(await Promise.all(newcomers.map(alertTypesOf))).toEqual([['new_request'], []]);
});

test.each([
  [
    'ends in 2099',
    { windowEnd: '2099-01-01T10:00:00Z' },
    { windowEnd: problem('requests.problems.tooLong', { days: 60 }) },
  ],
  [
    'began a year ago',
    { windowStart: daysFromNow(-365, '09:00') },
    { windowStart: problem('requests.problems.startedTooLongAgo', { hours: 24 }) },
  ],
])('fault: a window that %s is refused, naming the limit', async (_, window, fields) => {
  const { id } = await addRequest(household);
  await expect(post(requestInput(window))).rejects.toMatchObject({ details: { fields } });
  await expect(call(household, 'editRequest', requestInput({ id, ...window }))).rejects.toMatchObject({
    details: { fields },
  });
});

test('an edit may keep a start that is days old', async () => {
  const windowStart = daysFromNow(-3, '09:00');
  const { id } = await addRequest(household, { windowStart });
  expect(await refusalOf(call(household, 'editRequest', requestInput({ id, windowStart })))).toBe(
    'not refused',
  );
});

test("another household's request cannot be overwritten, edited, replaced or closed", async () => {
  const theirs = await addRequest(await addUser());
  const { id } = theirs;
  for (const [name, input] of [
    ['postRequest', requestInput({ id })],
    ['postRequest', requestInput({ replacesId: id })],
    ['editRequest', requestInput({ id })],
    ['cancelRequest', { requestId: id }],
    ['completeRequest', { requestId: id }],
  ])
    expect(await refusalOf(call(household, name, input))).toBe('request_of_another');
  expect(await stored(theirs)).toEqual(theirs);
});

test('of requests posted at once, only as many pass as leave 10 open', async () => {
  await times(8, () => addRequest(household));
  await addRequest(household, { windowEnd: subHours(new Date(), 1) });

  expect((await times(3, () => refusalOf(post()))).sort()).toEqual([
    'not refused',
    'not refused',
    'too_many_open_requests',
  ]);
});

test('of requests posted at once, only as many pass as make 20 in a day', async () => {
  await times(21, (index) =>
    addRequest(household, { status: 'cancelled', createdAt: subHours(new Date(), index < 2 ? 25 : 23) }),
  );
  const inputs = [requestInput(), requestInput()];

  const reasons = await Promise.all(inputs.map((input) => refusalOf(post(input))));

  expect([...reasons].sort()).toEqual(['not refused', 'too_many_requests_today']);
  expect(await post(inputs[reasons.indexOf('not refused')])).toEqual({ notified: 0 });
});
