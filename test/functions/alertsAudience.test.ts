import { subMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import { sampleProfile } from '@/dev/sampleDocuments';
import { ALL_DAY, WEEKDAYS } from '@/domain/profiles/availability';
import { clearEndedInactivity, suggestInstallers } from '@/functions/src';
import { refreshCopies } from '@/functions/src/copies/copiedFacts';
import { alertKindsOf, storedRequest } from '../support/applications';
import { call } from '../support/calls';
import {
  addInstaller,
  addRequest,
  addUser,
  clearData,
  inboxOf,
  kmNorth,
  requestInput,
} from '../support/data';
import { addModerator, decide } from '../support/moderation';
import { changeProfile, dayFromToday } from '../support/profiles';
import { collectionsHolding } from '../support/storedText';

let household;

beforeEach(async () => {
  await clearData();
  household = await addUser();
});

const save = (user, fields = {}) => call(user, 'saveProfile', sampleProfile(user, fields));
const apply = (installer, { id, windowStart }) =>
  call(installer, 'applyToRequest', { requestId: id, message: '', proposedAt: windowStart });

async function post(fields = {}) {
  const input = requestInput(fields);
  await call(household, 'postRequest', input);
  return input;
}

describe('a newcomer', () => {
  test('takes a free place once their profile reaches the request, and the household learns of it once', async () => {
    const request = await post();
    const [first, second] = [await addUser({ role: 'installer' }), await addUser({ role: 'installer' })];
    await save(first, { ...kmNorth(15), radiusKm: 10 });
    expect(await alertKindsOf(first)).toEqual([]);

    for (const radiusKm of [20, 30]) await save(first, { ...kmNorth(15), radiusKm });
    await save(second);
    expect(await Promise.all([first, second, household].map(alertKindsOf))).toEqual([
      ['new_request'],
      ['new_request'],
      ['installer_found'],
    ]);
    expect((await storedRequest(request)).notifiedCount).toBe(2);
  });

  test('takes it on coming back from a pause, early or when it ends', async () => {
    const away = { inactiveFrom: dayFromToday(-3), inactiveUntil: dayFromToday(2) };
    const [early, onTime] = [await addInstaller(away), await addInstaller(away)];
    await post();
    await save(early);
    await changeProfile(onTime, { inactiveUntil: dayFromToday(-1) });
    await clearEndedInactivity.run({});
    expect(await Promise.all([early, onTime].map(alertKindsOf))).toEqual([['new_request'], ['new_request']]);
  });

  test('takes none across a block or in a closed request, and of two only one takes the twentieth', async () => {
    for (let count = 0; count < 19; count += 1) await addInstaller();
    const [blocked, ...rivals] = await Promise.all(range(3).map(() => addUser({ role: 'installer' })));
    await call(household, 'blockPerson', { userId: blocked.id });
    await addRequest(household, { status: 'cancelled' });
    const request = await post();

    await save(blocked);
    await Promise.all(rivals.map((rival) => save(rival)));
    expect(await alertKindsOf(blocked)).toEqual([]);
    expect((await Promise.all(rivals.map(alertKindsOf))).flat()).toEqual(['new_request']);
    expect((await storedRequest(request)).notifiedCount).toBe(20);
  });
});

test('installers on one spot draw lots for each request, whatever their ratings', async () => {
  const installers = [];
  for (const index of range(25))
    installers.push(await addInstaller({ starCounts: [0, 0, 0, 0, index] }, { id: `lot-${index}` }));
  for (const index of range(6)) await post({ id: `00000000-0000-4000-8000-00000000000${index}` });
  const rows = (await Promise.all(installers.map(inboxOf))).map(({ length }) => length);
  expect(Math.min(...rows)).toBeGreaterThanOrEqual(2);
});

test('the household sees how many have looked, each of them once', async () => {
  const [curious, keen, electrician] = [
    await addInstaller(),
    await addInstaller(),
    await addInstaller({ categories: ['electrical'] }),
  ];
  const request = await post();
  for (const installer of [curious, curious, keen, electrician])
    await call(installer, 'lookAtRequest', { requestId: request.id });
  await apply(keen, request);
  expect(await storedRequest(request)).toMatchObject({ notifiedCount: 2, lookedCount: 2 });
});

describe('an urgent request', () => {
  test('stays urgent through an edit that does not say otherwise', async () => {
    const installer = await addInstaller();
    const { urgent: _, ...request } = await post({ urgent: true });
    await call(household, 'editRequest', { ...request, title: 'Still no heating' });
    expect(await inboxOf(installer)).toMatchObject([{ about: { urgent: true, title: 'Still no heating' } }]);
    await call(household, 'editRequest', { ...request, urgent: false });
    expect((await storedRequest(request)).urgent).toBe(false);
  });

  test('with no application after 20 minutes brings its household three installers to call, once', async () => {
    const [working, onCall] = [
      { schedule: WEEKDAYS.map((weekday) => ({ weekday, ...ALL_DAY })) },
      { schedule: [], takesEmergencies: true },
    ];
    const installers = [];
    for (const [km, fields] of [{ schedule: [] }, working, working, onCall, working, onCall].entries())
      installers.push(await addInstaller({ ...kmNorth(km + 1), ...fields }));
    await call(household, 'blockPerson', { userId: installers[1].id });
    const aged = (minutes: number, fields = {}) =>
      addRequest(household, { urgent: true, createdAt: subMinutes(new Date(), minutes), ...fields });
    const [waiting] = await Promise.all([
      aged(21),
      aged(15),
      aged(21, { urgent: false }),
      aged(21, { applicationCount: 1 }),
    ]);

    await suggestInstallers.run({});
    const inbox = await inboxOf(household);
    await suggestInstallers.run({});
    expect(inbox).toMatchObject([
      {
        kind: 'installers_to_call',
        targetId: waiting.id,
        about: { installers: installers.slice(2, 5).map(({ id, phone }) => ({ id, phone })) },
      },
    ]);
    expect(await inboxOf(household)).toEqual(inbox);
  });
});

describe('an alert gives up', () => {
  let installer, request;
  beforeEach(async () => {
    installer = await addInstaller({ displayName: 'Zenobie Rus', phone: '+40744987654' });
    request = await post({ title: 'Peculiar boiler' });
    await apply(installer, request);
    for (const trace of ['Peculiar', 'Zenobie', '744987654'])
      expect(await collectionsHolding(trace)).toContain('notifications');
  });

  test.each([
    [
      'the title of a removed request',
      ['Peculiar'],
      async () => decide(await addModerator(), 'remove', { kind: 'request', id: request.id }),
    ],
    ['the title of a deleted household’s request', ['Peculiar'], () => call(household, 'deleteAccount')],
    [
      'a deleted installer’s name and number',
      ['Zenobie', '744987654'],
      () => call(installer, 'deleteAccount'),
    ],
    [
      'a hidden installer’s number',
      ['744987654'],
      () => changeProfile(installer, { hidden: true }).then(() => refreshCopies('installers', installer.id)),
    ],
  ])('%s', async (_, traces, act) => {
    await act();
    expect(await collectionsHolding(...traces)).not.toContain('notifications');
  });
});
