import { addHours } from 'date-fns/addHours';
import { mapValues, omit } from 'es-toolkit';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import {
  daysFromNow,
  sampleApplication,
  sampleProfile,
  sampleRequest,
  sampleUser,
} from '@/dev/sampleDocuments';
import { clearData } from '@/dev/stack/clearData';
import { fieldOverrides } from '@/firestore.indexes.json';
import { PERSONAL_DATA } from '@/functions/src/accounts/personalData/record';
import { migrate } from '@/functions/src/migrations/migrate';
import { applicantRef, contactRef, table } from '@/functions/src/platform/collections';
import { firestore } from '@/functions/src/platform/firebase';
import { applicationIdOf } from '@/functions/src/platform/ids';
import { wrongFigures } from '../model/recount';
import { sampleAlert } from '../support/alerts';
import {
  ageJob,
  alertKindsOf,
  contactReader,
  runSchedules,
  storedApplication,
  storedRequest,
} from '../support/applications';
import { call, refusalOf } from '../support/calls';
import { format1Documents, restoreFormat1 } from '../support/format1';
import { collectionsHolding } from '../support/storedText';

const ASSIGNED = { id: '83dc6b32-31cf-4035-8a97-a38a822fca2f' };
const BOOKING = { id: applicationIdOf(ASSIGNED.id, 'installer') };
const SIDES = [{ id: 'household' }, { id: 'installer' }];

/** The fixture, with its assigned job on another day and any other changes. */
function restoreWith(days: number, changes: Record<string, object> = {}) {
  const documents = format1Documents();
  const window = { windowStart: daysFromNow(days, '09:00'), windowEnd: daysFromNow(days, '12:00') };
  const booking = documents[`applications/${BOOKING.id}`];
  Object.assign(booking, { proposedAt: window.windowStart, request: { ...booking.request, ...window } });
  Object.assign(documents[`requests/${ASSIGNED.id}`], window);
  for (const [path, fields] of Object.entries(changes)) Object.assign(documents[path], fields);
  return restoreFormat1(documents);
}

async function everyJob() {
  const names = ['users', 'requests', 'private', 'applications', 'notifications'];
  const found = await Promise.all(names.map((name) => firestore.collectionGroup(name).get()));
  return Object.fromEntries(found.flatMap(({ docs }) => docs.map((one) => [one.ref.path, one.data()])));
}

beforeEach(clearData);

test('the command brings every document to today’s shape, loses nothing, and is safe to run twice', async () => {
  await restoreWith(3);
  const before = await everyJob();
  expect(
    await refusalOf(
      call({ id: 'household', role: 'household' }, 'cancelRequest', { requestId: ASSIGNED.id }),
    ),
  ).toBe('server_failed');

  const { stdout } = await promisify(execFile)('npm', [
    'run',
    '-s',
    'admin:migrate',
    '--',
    '--project',
    process.env.GCLOUD_PROJECT,
  ]);

  const after = await everyJob();
  expect(stdout).toContain('is now in format 2');
  expect(after).toMatchObject(
    mapValues(before, (fields) =>
      omit(fields, [
        'formatVersion',
        'installerCannotCome',
        'outcome',
        'installerPhone',
        'installer',
        'sharedUntil',
      ]),
    ),
  );
  const request = sampleRequest(sampleUser());
  const shapes = {
    requests: request,
    applications: sampleApplication(sampleProfile(sampleUser()), request),
    notifications: sampleAlert(request),
  };
  for (const [name, shape] of Object.entries(shapes))
    for (const found of (await table(name).get()).docs)
      expect(Object.keys(omit(found.data(), ['answeredAt'])).sort()).toEqual(Object.keys(shape).sort());
  expect((await storedApplication(BOOKING)).visit).toMatchObject({
    at: daysFromNow(3, '09:00'),
    timer: { event: 'remind' },
  });
  expect((await contactRef(ASSIGNED.id).get()).data().sharedUntil).toEqual(
    addHours(daysFromNow(3, '09:00'), 14 * 24),
  );

  expect(await migrate()).toEqual([]);
  // As after a run that was cut short just before its end.
  await table('users').doc('rival').update({ formatVersion: 1 });
  expect(await migrate()).toEqual([2]);
  expect(await everyJob()).toEqual(after);
});

test('the jobs of format 1 are counted, and once however often it runs', async () => {
  const documents = format1Documents();
  // Brought into the weeks that the market shows.
  const shift = Date.now() - 86_400_000 - documents[`requests/${ASSIGNED.id}`].createdAt;
  for (const stored of Object.values(documents))
    if (stored.createdAt) stored.createdAt = new Date(+stored.createdAt + shift);
  await restoreFormat1(documents);

  for (let run = 0; run < 2; run += 1) {
    await table('users').doc('rival').update({ formatVersion: 1 });
    expect(await migrate()).toEqual([2]);
    expect(await wrongFigures()).toEqual([]);
    const { answers, visits } = (await table('trackSamples').doc('installer').get()).data();
    // All are one household's.
    expect([answers.length, visits.length]).toEqual([2, 2]);
    expect((await table('installers').doc('installer').get()).data().completedJobs).toBe(
      documents['installers/installer'].completedJobs,
    );
  }
});

test('a job assigned months ago is warned before it closes', async () => {
  await restoreWith(-90);
  await migrate();
  await runSchedules();
  await runSchedules();
  expect((await storedRequest(ASSIGNED)).status).toBe('assigned');
  for (const side of SIDES) expect(await alertKindsOf(side)).toContain('closing_soon');

  await ageJob(ASSIGNED, 49);
  await runSchedules();
  expect([(await storedRequest(ASSIGNED)).status, await contactReader(ASSIGNED)]).toEqual([
    'completed',
    null,
  ]);
});

const UNSHARED = { [`requests/${ASSIGNED.id}/private/contact`]: { sharedWith: null } };

test.each([
  ['given up', { ...UNSHARED, [`applications/${BOOKING.id}`]: { outcome: 'cannot_come' } }],
  ['left without its address by a block', UNSHARED],
  ['kept by a hidden installer', { 'installers/installer': { hidden: true } }],
])('a visit ahead that was %s comes out as called off', async (_, changes) => {
  await restoreWith(3, changes);
  await migrate();
  expect((await storedApplication(BOOKING)).visit).toMatchObject({
    stage: 'called_off',
    timer: { event: 'warn' },
  });
  expect(await contactReader(ASSIGNED)).toBeNull();
});

test('exactly the collections that the personal-data record lets expire have a TTL policy', () => {
  const expiring = Object.keys(PERSONAL_DATA).filter((name) => PERSONAL_DATA[name].kept === 'until expireAt');
  expect(
    fieldOverrides
      .filter(({ ttl }) => ttl)
      .map(({ collectionGroup }) => collectionGroup)
      .sort(),
  ).toEqual(expiring.sort());
});

test('what format 1 left public is masked, and its blocks, applicants, cases and names hold as today’s do', async () => {
  const description = 'Come to Str. Plopilor nr. 9, ap. 52.';
  await restoreWith(3, { [`requests/${ASSIGNED.id}`]: { description } });
  await migrate();

  expect(await collectionsHolding('Plopilor')).toEqual(['private']);
  expect((await table('users').doc('rival').get()).data().isShutOut).toBe(true);
  expect((await applicantRef(ASSIGNED.id, 'installer').get()).exists).toBe(true);
  expect((await table('cases').get()).docs[0].data()).toMatchObject({ authorId: 'household' });
  expect((await table('reviews').get()).docs.map((row) => row.data())).toMatchObject(
    Array(3).fill({ isRepeat: true, hidden: false }),
  );
  expect(await call({ id: 'moderator', role: 'household' }, 'findAccounts', { text: 'Maria' })).toMatchObject(
    [{ id: 'household' }],
  );
});
