import fc from 'fast-check';
import { CATEGORIES } from '@/constants/categories';
import { Random } from '@/dev/random';
import { CLUJ, sampleProfile, sampleUser } from '@/dev/sampleDocuments';
import { boxAround, leastKm } from '@/domain/directory/boxes';
import { searchListings } from '@/domain/directory/listings';
import { decodeRow, encodeRow, rowOf } from '@/domain/directory/rows';
import { searchDirectory, type DirectoryReader } from '@/domain/directory/search';
import { TILE_CAPACITY } from '@/domain/directory/split';
import { NO_TREE, tileIdOf } from '@/domain/directory/tree';
import { NO_FILTERS } from '@/domain/find/search';
import { distanceKm, EARTH_RADIUS_KM, exactKm, RADIANS } from '@/domain/places/distance';
import { matchingSearch } from '@/domain/requests/matching';
import type { InstallerProfile } from '@/types/installer';
import type { Filters } from '@/types/search';
import { findAmong, matchAmong } from '../benchmarks/search/bruteForce';
import { findTrial, memoryRings } from '../benchmarks/search/memoryRings';
import { installersOf, NOW } from '../benchmarks/search/population';
import { findQuestion, followUp, matchingQuestion, narrowed, searchOf } from '../benchmarks/search/questions';
import { idsOf, memoryDirectory } from './support/memoryDirectory';

const installer = (id: string, fields: Partial<InstallerProfile> = {}) =>
  sampleProfile(sampleUser({ id }), fields);
const latAt = (kmNorth: number) => CLUJ.lat + kmNorth / EARTH_RADIUS_KM / RADIANS;
const fromCluj = (filters: Partial<Filters> = {}, count = 20) => ({
  origin: CLUJ,
  filters: { ...NO_FILTERS, radiusKm: 10, ...filters },
  count,
});
const between = (min: number, max: number) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((n) => n / 1e6);
const anyPoint = fc.record({ lat: between(43, 49), lng: between(20, 31) });

test('a row keeps all that a list needs to draw and call an installer', () => {
  const time = fc.constantFrom('00:00', '08:00', '22:30', '24:00');
  const fields = fc.record({
    displayName: fc.oneof(fc.string({ unit: 'binary', minLength: 2 }), fc.constant('Pop",null]')),
    categories: fc.subarray([...CATEGORIES], { minLength: 1 }),
    takesEmergencies: fc.boolean(),
    worksOnHolidays: fc.boolean(),
    photoKey: fc.option(fc.uuid()),
    inactiveFrom: fc.option(fc.constant('2027-01-10')),
    inactiveUntil: fc.option(fc.constant('2027-01-17')),
    schedule: fc.uniqueArray(fc.record({ weekday: fc.integer({ min: 1, max: 7 }), start: time, end: time }), {
      selector: ({ weekday }) => weekday,
    }),
  });
  fc.assert(
    fc.property(fields, anyPoint, (own, point) => {
      const profile = installer('a', { ...own, ...point, starCounts: [0, 0, 1, 2, 3] });
      const { name, schedule, ...rest } = decodeRow('a', encodeRow({ ...profile, revision: 7 }));
      expect({ ...profile, revision: 7 }).toMatchObject({ ...rest, displayName: name });
      expect(new Set(schedule)).toEqual(new Set(profile.schedule));
      expect(rowOf({ ...profile, schedule, revision: 7 })).toEqual({ name, schedule, ...rest });
    }),
  );
});

test('the box around a circle holds every point that rounds into it', () => {
  fc.assert(
    fc.property(anyPoint, anyPoint, (origin, point) => {
      expect(leastKm(point, boxAround(origin, distanceKm(origin, point)))).toBeCloseTo(0, 6);
    }),
  );
});

test('no point of a tile is nearer than its least distance', () => {
  const box = { min: { lat: 43, lng: 25 }, max: { lat: 49, lng: 26 } };
  const alongEdge = Array.from({ length: 6001 }, (_, step) =>
    exactKm(CLUJ, { lat: 43 + step / 1000, lng: 25 }),
  );
  expect(leastKm(CLUJ, box)).toBeLessThanOrEqual(Math.min(...alongEdge));
  expect(leastKm(CLUJ, box)).toBeCloseTo(Math.min(...alongEdge), 3);
});

describe.each([0, 0.4])('with a share of %d on city centres', (shareOnCentres) => {
  const profiles = installersOf(new Random(7), 5000, shareOnCentres);
  const { reader, tiles } = memoryDirectory(profiles);
  const forAnySeed = (check: (random: Random) => Promise<void>, numRuns = 100) =>
    fc.assert(
      fc.asyncProperty(fc.integer(), (seed) => check(new Random(seed))),
      { numRuns },
    );

  test('every tile fits, and each row is in the tile that a save would write to', async () => {
    const tree = await reader.tree(false);
    for (const [id, rows] of tiles) {
      expect(rows.length).toBeLessThanOrEqual(TILE_CAPACITY);
      expect(new Set(rows.map((row) => tileIdOf(tree, row)))).toEqual(new Set([id]));
    }
  });

  test('Find and Top rated equal brute force, from tiles and from listings', () =>
    forAnySeed(async (random) => {
      const first = findQuestion(random, random.pick(['nearest', 'topRated'] as const));
      const question = { ...random.pick([first, narrowed(random, first)]), count: random.pick([1, 20, 100]) };
      const expected = findAmong(profiles, question);
      expect(idsOf(await searchDirectory(reader, searchOf(question)))).toEqual(expected);
      expect(idsOf(await searchListings(reader.listings, searchOf(question), Infinity))).toEqual(expected);
    }));

  test('so does what Find asks by itself after an empty list', () =>
    forAnySeed(async (random) => {
      const question = findQuestion(random, random.pick(['nearest', 'topRated'] as const));
      expect(
        await followUp(async (asked) => idsOf(await searchDirectory(reader, searchOf(asked))), question, []),
      ).toEqual(await followUp((asked) => findAmong(profiles, asked), question, []));
    }, 20));

  test('so do the rings that the benchmark compares with', () => {
    const byRings = memoryRings(profiles);
    return forAnySeed(async (random) => {
      const question = findQuestion(random, random.pick(['nearest', 'topRated'] as const));
      const sizes = {
        firstKm: random.pick([0.5, 6]),
        slack: 1,
        maxGrowth: 3,
        fineness: random.between(1, 4),
      };
      expect((await byRings(findTrial(question), sizes)).listed).toEqual(findAmong(profiles, question));
    }, 20);
  });

  test('matching equals brute force', () =>
    forAnySeed(async (random) => {
      const request = matchingQuestion(random);
      const found = await searchDirectory(reader, matchingSearch(request, new Set(), NOW));
      expect(idsOf(found)).toEqual(matchAmong(profiles, request));
    }));
});

describe('a tile that begins less than 0.05 km past the limit is still read', () => {
  // Strips from south to north. The first batch takes at most four, and the fifth begins at 10.03 km.
  const splits = [1, 2, 3, 10.03].reduceRight((rest, km) => ['lat', latAt(km), 0, rest], 0);
  const tree = { root: 't', splits };
  const rows = [
    installer('nearer', { lat: latAt(9.96) }),
    installer('better', { lat: latAt(10.049), starCounts: [0, 0, 0, 0, 1] }),
    installer('outside', { lat: latAt(10.051), starCounts: [0, 0, 0, 0, 9] }),
  ].map((profile) => decodeRow(profile.userId, encodeRow(profile)));
  const reader: DirectoryReader = {
    tree: async () => tree,
    tiles: async (ids) => new Map(ids.map((id) => [id, rows.filter((row) => tileIdOf(tree, row) === id)])),
  };

  test('past the radius', async () => {
    expect(idsOf(await searchDirectory(reader, searchOf(fromCluj())))).toEqual(['better', 'nearer']);
  });

  test('past the last result', async () => {
    expect(idsOf(await searchDirectory(reader, searchOf(fromCluj({ radiusKm: 100 }, 1))))).toEqual([
      'better',
    ]);
  });
});

describe('700 installers on one city centre', () => {
  const profiles = Array.from({ length: 700 }, (_, index) =>
    installer(`i${index}`, { starCounts: [0, 0, 0, index % 3, 3] }),
  );
  const { reader, tiles } = memoryDirectory(profiles);

  test('are split into tiles, and still ranked by rating and id', async () => {
    expect(tiles.size).toBeGreaterThan(4);
    expect(idsOf(await searchDirectory(reader, searchOf(fromCluj())))).toEqual(
      findAmong(profiles, fromCluj()),
    );
  });

  test('a tie longer than the pages allowed is never passed off as the answer', async () => {
    expect(await searchListings(reader.listings, searchOf(fromCluj({ order: 'topRated' })), 2)).toBeNull();
  });

  test('a split between two reads restarts the search on the new tree', async () => {
    const after = memoryDirectory([...profiles, installer('best', { starCounts: [0, 0, 0, 0, 9] })], 'u');
    let reads = 0;
    const changing: DirectoryReader = {
      tree: (reload) => (reload ? after.reader : reader).tree(reload),
      tiles: (ids) => ((reads += 1) === 1 ? reader : after.reader).tiles(ids),
    };
    const found = await searchDirectory(changing, searchOf(fromCluj()));
    expect(idsOf(found)).toEqual(['best', ...findAmong(profiles, fromCluj({}, 19))]);
  });
});

test('no directory yet means nobody, and a lost tile is a failure rather than a short list', async () => {
  const tiles = async () => new Map();
  expect(await searchDirectory({ tree: async () => NO_TREE, tiles }, searchOf(fromCluj()))).toEqual([]);
  await expect(
    searchDirectory({ tree: async () => ({ root: 't', splits: 0 }), tiles }, searchOf(fromCluj())),
  ).rejects.toThrow('does not exist');
});
