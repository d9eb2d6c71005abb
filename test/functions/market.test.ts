import { range, sumBy } from 'es-toolkit';
import { Query, Transaction } from 'firebase-admin/firestore';
import { Random } from '@/dev/random';
import { CLUJ, daysFromNow } from '@/dev/sampleDocuments';
import { Country } from '@/dev/seed/country';
import { addPastJobs } from '@/dev/seed/figures';
import { knownPlace, searchPlaces } from '@/domain/places';
import { eraseClosedRequests } from '@/functions/src/accounts/personalData/sweeps';
import { rebuildDirectory } from '@/functions/src/directory/rebuild';
import { supplyRef } from '@/functions/src/figures/recount';
import { table } from '@/functions/src/platform/collections';
import { firestore } from '@/functions/src/platform/firebase';
import type { Market } from '@/types/market';
import type { User } from '@/types/user';
import { wrongFigures } from '../model/recount';
import { ageJob, storedRequest } from '../support/applications';
import { call } from '../support/calls';
import { addInstaller, addRequest, addUser, clearData, kmNorth } from '../support/data';
import { apply, finishJob, hire, post } from '../support/figures';

let maria: User;
let moderator: User;

const read = async <Part extends keyof Market>(part: Part, afterId?: string) =>
  (await call(moderator, 'readMarket', { part, afterId }))[part];

async function totals() {
  const weeks = await read('weeks');
  return ['posted', 'answered', 'completed'].map((name) => sumBy(weeks, (week) => week[name]));
}

/** The path of each document that is read meanwhile, whether or not it exists. */
async function pathsReadBy(work: () => Promise<unknown>): Promise<string[]> {
  const spies = [
    jest.spyOn(firestore, 'getAll'),
    jest.spyOn(Query.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'getAll'),
  ];
  await work();
  const answers = await Promise.all(spies.flatMap(({ mock }) => mock.results.map(({ value }) => value)));
  spies.forEach((spy) => spy.mockRestore());
  return answers.flatMap((answer) => answer.docs ?? answer).map(({ ref }) => ref.path);
}

beforeEach(async () => {
  await clearData();
  [maria, moderator] = await Promise.all([addUser(), addUser({ moderator: true })]);
});

test('requests with no application come with installers to phone, and with nothing of their household', async () => {
  const near = await addInstaller({ displayName: 'Near', ...kmNorth(3), radiusKm: 10 });
  await addInstaller({ displayName: 'Far', ...kmNorth(40), radiusKm: 10, categories: ['thermal', 'water'] });
  await addInstaller({ displayName: 'Hidden', hidden: true });
  await call(maria, 'blockPerson', { userId: (await addInstaller({ displayName: 'Blocked' })).id });
  const exact = { lat: 46.77123, lng: 23.62361 };
  const told = await post(maria, { ...exact, title: 'No heat, ring 0722 123 456' });
  const untold = await post(maria, { category: 'water', windowEnd: daysFromNow(1, '11:00').toISOString() });
  await apply(near, await post(maria));
  await ageJob(await post(maria), 72);

  const { rows } = await read('unanswered');
  expect(rows).toMatchObject([
    { id: untold.id, notifiedCount: 0, installers: [{ name: 'Far', isInReach: false, radiusKm: 10 }] },
    {
      id: told.id,
      notifiedCount: 1,
      installers: [{ name: 'Near', phone: near.phone, isInReach: true }, { name: 'Far' }],
    },
  ]);
  expect((await read('unreached')).rows).toEqual([rows[0]]);
  for (const secret of [maria.id, maria.phone, 'Maria', 'Teilor', '123 456', '46.77', '23.62'])
    expect(JSON.stringify(rows.map(({ postedAt: _, ...row }) => row))).not.toContain(secret);
});

test('a request for one installer names only them until they decline, and an agreed job is not counted', async () => {
  const [asked] = [await addInstaller(kmNorth(9)), await addInstaller()];
  const alone = { targetInstallerId: asked.id, onlyTarget: true };
  const { id: requestId } = await post(maria, alone);
  expect((await read('unanswered')).rows).toMatchObject([
    { soleInstaller: 'asked', installers: [{ userId: asked.id }] },
  ]);
  await call(asked, 'answerRequest', { requestId, answer: 'decline' });
  expect((await read('unanswered')).rows).toMatchObject([{ soleInstaller: 'declined', installers: [] }]);

  const agreed = await post(maria, { ...alone, agreed: 'call' });
  for (let run = 0; run < 2; run += 1)
    await call(asked, 'answerRequest', { requestId: agreed.id, answer: 'confirm', at: agreed.windowStart });
  expect(await totals()).toEqual([1, 0, 0]);
  expect(await wrongFigures()).toEqual([]);
});

test('an installer who has withdrawn is not one to phone', async () => {
  const [gone, other] = [await addInstaller(), await addInstaller()];
  await call(gone, 'withdrawApplication', await apply(gone, await post(maria)));
  expect((await read('unanswered')).rows).toMatchObject([{ installers: [{ userId: other.id }] }]);
});

test('lists come a page at a time, and new installers newest first, with only a public number', async () => {
  const requests = await Promise.all(range(12).map(() => addRequest(maria)));
  const first = await read('unanswered');
  const second = await read('unanswered', first.nextAfterId);
  expect([first.rows.length, second.nextAfterId]).toEqual([10, null]);
  expect([...first.rows, ...second.rows].map(({ id }) => id).sort()).toEqual(
    requests.map(({ id }) => id).sort(),
  );

  await addInstaller({ phone: '+40744999888' }, { createdAt: daysFromNow(-3, '10:00') });
  const fresh = await addUser({ role: 'installer', phone: '+40744000222' });
  const { rows } = await read('newcomers');
  expect(rows).toMatchObject([{ id: fresh.id, profile: null }, { profile: { phone: '+40744999888' } }]);
  expect(JSON.stringify(rows)).not.toContain(fresh.phone);
});

test('a request moves with its trade and county, and stays answered once two first applications are withdrawn', async () => {
  const installers = [await addInstaller(), await addInstaller()];
  const job = await post(maria);
  await ageJob(job, 0.3);
  const sent = await Promise.all(installers.map((installer) => apply(installer, job)));
  for (const [index, installer] of installers.entries())
    await call(installer, 'withdrawApplication', sent[index]);
  const [{ id: placeId, lat, lng }] = searchPlaces('Sibiu');
  await call(maria, 'editRequest', { ...job, category: 'water', placeId, lat, lng });

  expect(await read('balance')).toEqual([
    { county: 'RO-SB', category: 'water', installers: 0, posted: 1, answered: 1 },
    { county: 'RO-CJ', category: 'thermal', installers: 2, posted: 0, answered: 0 },
  ]);
  expect((await read('weeks')).filter(({ posted }) => posted)).toMatchObject([
    { answered: 1, waitMinutes: 20 },
  ]);
  expect(await wrongFigures()).toEqual([]);
});

test('a no-show is no completed job, and neither erasure nor deletion changes what happened', async () => {
  const ioan = await addInstaller();
  await post(maria);
  const finished = await finishJob(maria, ioan);
  const { requestId } = await hire(maria, ioan);
  await ageJob({ id: requestId }, 72);
  await call(maria, 'changeVisit', { requestId, action: 'no_show' });
  await call(maria, 'completeRequest', { requestId });
  expect(await totals()).toEqual([3, 2, 1]);

  const longAgo = daysFromNow(-400, '10:00');
  await table('requests').doc(finished.id).update({ closedAt: longAgo });
  await table('applications').doc(finished.applicationId).update({ 'visit.sharedUntil': longAgo });
  await eraseClosedRequests.run({});
  expect((await storedRequest(finished)).erasedAt).not.toBeNull();
  for (const user of [maria, ioan]) await call(user, 'deleteAccount');
  expect(await totals()).toEqual([3, 2, 1]);
  expect(await wrongFigures()).toEqual([]);
});

test('the count from the raw documents finds a wrong supply, and a rebuild repairs it', async () => {
  await addInstaller();
  await supplyRef.set({ counts: { 'listed RO-AB water': 2 } });
  expect((await wrongFigures()).sort()).toEqual([
    'RO-AB water installers: 2, not 0',
    'RO-CJ thermal installers: 0, not 1',
  ]);
  await rebuildDirectory();
  expect(await wrongFigures()).toEqual([]);
});

test('the market’s reads do not grow with it', async () => {
  const random = new Random(7);
  async function grow(count: number) {
    const writer = firestore.bulkWriter({ throttling: false });
    const country = new Country(random, writer);
    const cluj = knownPlace(CLUJ.placeId);
    const households = range(count).map(() => country.addPerson('household'));
    const profiles = households.map(() => country.addInstaller(country.addPerson('installer'), cluj, []));
    households.forEach((household) => country.addRequest(household, cluj));
    await writer.close();
    await rebuildDirectory();
    await addPastJobs(random, households, profiles);
  }
  async function readsOfEachPart() {
    const reads = {};
    for (const part of ['unanswered', 'unreached', 'newcomers', 'weeks', 'balance'] as const) {
      const paths = await pathsReadBy(() => read(part));
      const searched = paths.filter((path) => /^(tiles|directory)\//.test(path)).length;
      // The search for each request's installers reads the few tiles around it.
      expect(searched).toBeLessThanOrEqual(10 * 6);
      reads[part] = paths.length - searched;
    }
    return reads;
  }

  await grow(15);
  const small = await readsOfEachPart();
  expect(small).toMatchObject({ unanswered: 12, unreached: 12, newcomers: 22, balance: 123 });
  await grow(285);
  const large = await readsOfEachPart();
  expect({ ...large, weeks: 0 }).toEqual({ ...small, weeks: 0 });
  // Four for each day of the eight weeks so far.
  for (const { weeks } of [small, large]) expect(range(50, 57).map((days) => 4 * days + 2)).toContain(weeks);
});
