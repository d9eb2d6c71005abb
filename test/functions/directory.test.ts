import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { deleteApp, getApps } from 'firebase/app';
import { Random } from '@/dev/random';
import { CLUJ, sampleProfile, sampleUser } from '@/dev/sampleDocuments';
import { listingOf, searchListings } from '@/domain/directory/listings';
import { encodeRow } from '@/domain/directory/rows';
import { searchDirectory, type DirectoryReader } from '@/domain/directory/search';
import { TILE_CAPACITY } from '@/domain/directory/split';
import { leavesOf, parseTree, tileIdOf } from '@/domain/directory/tree';
import { NO_FILTERS } from '@/domain/find/search';
import { directoryReader, listings, treeRef } from '@/functions/src/directory/reader';
import { rebuildDirectory } from '@/functions/src/directory/rebuild';
import { splitTile } from '@/functions/src/directory/splitTile';
import { storeProfile } from '@/functions/src/directory/storeProfile';
import { table } from '@/functions/src/platform/collections';
import { firestore } from '@/functions/src/platform/firebase';
import { Work } from '@/functions/src/platform/work';
import { createDirectoryReader } from '@/lib/directory/reader';
import type { InstallerProfile } from '@/types/installer';
import type { Point } from '@/types/place';
import type { Filters } from '@/types/search';
import { findAmong } from '../benchmarks/search/bruteForce';
import { installersOf } from '../benchmarks/search/population';
import { searchOf } from '../benchmarks/search/questions';
import { idsOf } from '../domain/support/memoryDirectory';
import { addInstaller, addUser, clearData, kmNorth } from '../support/data';
import { memoryStorage } from '../support/memoryStorage';
import { phoneFirestoreLite } from '../support/phoneFirestore';

const B = { placeId: 683506, county: 'RO-B', city: 'București', lat: 44.4268, lng: 26.1025 };

const question = (origin: Point, filters: Partial<Filters> = {}) => ({
  origin,
  filters: { ...NO_FILTERS, radiusKm: 10, ...filters },
  count: 20,
});
const found = async (
  origin: Point,
  filters: Partial<Filters> = {},
  reader: DirectoryReader = directoryReader,
) => idsOf(await searchDirectory(reader, searchOf(question(origin, filters))));

/** Null deletes the profile. */
const save = (id: string, fields: Partial<InstallerProfile> | null) =>
  Work.run(async (work) => {
    const before = await work.read(table('installers').doc(id));
    await storeProfile(
      work,
      before,
      fields ? sampleProfile(sampleUser({ id }), { ...before, ...fields }) : undefined,
    );
  });

async function buildFrom(profiles: InstallerProfile[]) {
  const batch = firestore.batch();
  profiles.forEach((profile) => batch.set(table('installers').doc(profile.userId), profile));
  await batch.commit();
  await rebuildDirectory();
}

const inALine = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    sampleProfile(sampleUser({ id: `i${index}` }), kmNorth(index / 10)),
  );

async function expectDirectoryToEqualProfiles() {
  const profiles = (await table('installers').where('hidden', '==', false).get()).docs.map((row) =>
    row.data(),
  );
  const tree = parseTree((await treeRef.get()).data());
  const expected = Object.fromEntries(leavesOf(tree).map(({ id }) => [id, {}]));
  profiles.forEach((profile) => (expected[tileIdOf(tree, profile)][profile.userId] = encodeRow(profile)));
  const tiles = (await table('tiles').get()).docs.map((tile) => [tile.id, tile.data().rows]);
  expect(Object.fromEntries(tiles)).toEqual(expected);
  expect((await listings.get()).docs.map((row) => row.data())).toEqual(profiles.map(listingOf));
}

/** Fills the only tile past its capacity, and gives the event that its trigger would get. */
async function overfill() {
  await buildFrom(inALine(TILE_CAPACITY));
  await save('one-more', {});
  const [after] = (await table('tiles').get()).docs;
  return { data: { after }, params: { tileId: after.id } };
}

/** Runs these steps once a rebuild has written its tiles, just before it switches to them. */
function beforeTheSwitch(steps: () => Promise<unknown>) {
  const run = jest.spyOn(Work, 'run').mockImplementationOnce(async (switchTree) => {
    run.mockRestore();
    await steps();
    return Work.run(switchTree);
  });
}

beforeEach(clearData);

test('fault: an installer in the corner of the box, 11.1 km away, is not within 10 km', async () => {
  const { id } = await addInstaller({ ...B, lat: 44.4968, lng: 26.2025 });
  expect([await found(B), await found(B, { radiusKm: 25 })]).toEqual([[], [id]]);
});

test('fault: a profile that moves from Cluj-Napoca to Bucharest is found there only', async () => {
  await buildFrom(inALine(200));
  await save('i199', B);
  expect(await found(B)).toEqual(['i199']);
  expect((await found(kmNorth(20))).slice(0, 2)).toEqual(['i198', 'i197']);
  await expectDirectoryToEqualProfiles();
});

test('the directory follows first saves made at once, ratings, hiding and deletion', async () => {
  expect(await found(CLUJ)).toEqual([]);
  await Promise.all(['a', 'b', 'c', 'd'].map((id) => save(id, {})));
  await Promise.all([
    save('a', { hidden: true }),
    save('b', null),
    save('d', { ratingAvg: 5, ratingCount: 3 }),
  ]);
  expect(await found(CLUJ)).toEqual(['d', 'c']);
  await save('a', { hidden: false });
  await expectDirectoryToEqualProfiles();
});

test('a split delivered twice, while others save, loses and doubles nobody', async () => {
  const event = await overfill();
  await Promise.all([splitTile.run(event), save('i0', kmNorth(30)), save('new', {})]);
  await splitTile.run(event);
  expect((await table('tiles').get()).size).toBe(2);
  await expectDirectoryToEqualProfiles();
});

test('a split that arrives after a rebuild leaves the new tree alone', async () => {
  const event = await overfill();
  await rebuildDirectory();
  const tree = (await treeRef.get()).data();
  // As if the rebuild had yet to delete the old tile.
  await event.data.after.ref.set(event.data.after.data());
  await splitTile.run(event);
  expect((await treeRef.get()).data()).toEqual(tree);
  expect((await event.data.after.ref.get()).exists).toBe(true);
});

test('a rebuild repairs damage and loses no profile saved meanwhile', async () => {
  await buildFrom(inALine(200));
  await table('installers').doc('i5').delete();
  await listings.doc('i6').delete();
  beforeTheSwitch(() =>
    Promise.all([save('new', {}), save('i0', kmNorth(30)), save('i1', null), save('i2', { hidden: true })]),
  );
  await rebuildDirectory();
  expect((await found(CLUJ)).slice(0, 4)).toEqual(['new', 'i3', 'i4', 'i6']);
  await expectDirectoryToEqualProfiles();
});

test('of two rebuilds at once, the slower gives way', async () => {
  await buildFrom(inALine(3));
  beforeTheSwitch(rebuildDirectory);
  await expect(rebuildDirectory()).rejects.toThrow('Another rebuild');
  await expectDirectoryToEqualProfiles();
});

test('the rebuild script acts only on a project that is named', async () => {
  const script = (...options: string[]) =>
    promisify(execFile)('node', ['--import', 'tsx', 'scripts/rebuildDirectory.ts', ...options], {
      env: { ...process.env, GCLOUD_PROJECT: 'demo-another' },
    });
  await table('installers').doc('i0').set(inALine(1)[0]);
  await expect(script()).rejects.toThrow('--project <id>');
  await script('--project', process.env.GCLOUD_PROJECT);
  expect(await found(CLUJ)).toEqual(['i0']);
});

describe('a phone, through the rules', () => {
  afterEach(() => Promise.all(getApps().map(deleteApp)));

  test('keeps the tree across restarts, and reloads it once a tile has split', async () => {
    const event = await overfill();
    const [phone, storage] = [phoneFirestoreLite(await addUser()), memoryStorage()];
    const restarted = () => createDirectoryReader(phone, storage);
    const before = await found(CLUJ, {}, restarted());

    await splitTile.run(event);
    expect(leavesOf(await restarted().tree(false))).toHaveLength(1);
    expect(await found(CLUJ, {}, restarted())).toEqual(before);
    expect(leavesOf(await restarted().tree(false))).toHaveLength(2);
  });

  test('pages through listings to the same answer as brute force', async () => {
    const profiles = installersOf(new Random(3), 400, 0.4);
    await buildFrom(profiles);
    const read = jest.fn(
      createDirectoryReader(phoneFirestoreLite(await addUser()), memoryStorage()).listings,
    );
    const asked = question(B, { order: 'topRated', radiusKm: 100, emergencies: true });
    expect(idsOf(await searchListings(read, searchOf(asked), 9))).toEqual(findAmong(profiles, asked));
    expect(read.mock.calls.length).toBeGreaterThan(1);
  });
});
