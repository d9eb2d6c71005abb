import { Random } from '@/dev/random';
import { searchDirectory } from '@/domain/directory/search';
import { NO_FILTERS } from '@/domain/find/search';
import { matchingSearch } from '@/domain/requests/matching';
import { searchPlaces } from '@/domain/places';
import { DIRECTORY_FRESH_MS, cachedReader } from '@/lib/directory/cachedReader';
import type { Search } from '@/types/search';
import { findTrial, memoryRings } from '../benchmarks/search/memoryRings';
import { installersOf, NOW } from '../benchmarks/search/population';
import {
  defaultQuestion,
  findQuestion,
  followUp,
  matchingQuestion,
  narrowed,
  searchOf,
  type FindQuestion,
} from '../benchmarks/search/questions';
import { spreadOf } from '../benchmarks/search/statistics';
import { TUNED_RINGS } from '../benchmarks/search/tuneRings';
import { idsOf, memoryDirectory } from './support/memoryDirectory';

const profiles = installersOf(new Random(11), 10_000, 0);
const directory = memoryDirectory(profiles);
const anySearch = searchOf(findQuestion(new Random(1), 'nearest'));

async function costOf(search: Search, reader = directory.reader) {
  Object.assign(directory.cost, { reads: 0, roundTrips: 0, rows: 0 });
  await searchDirectory(reader, search);
  return { ...directory.cost };
}

/** With all that the screen fetches by itself, which nobody waits for. */
async function screenCostOf(question: FindQuestion) {
  const reader = cachedReader(directory.reader);
  const find = async (asked: FindQuestion) => idsOf(await searchDirectory(reader, searchOf(asked)));
  const { roundTrips } = await costOf(searchOf(question), reader);
  await followUp(find, question, await find(question));
  return { ...directory.cost, roundTrips };
}

async function usualCost(ask: (random: Random) => ReturnType<typeof costOf>, questions = 200) {
  const random = new Random(12);
  const costs = [];
  while (costs.length < questions) costs.push(await ask(random));
  return {
    reads: spreadOf(costs.map(({ reads }) => reads)),
    roundTrips: spreadOf(costs.map(({ roundTrips }) => roundTrips)),
    rows: spreadOf(costs.map(({ rows }) => rows)),
  };
}

afterEach(() => jest.restoreAllMocks());

describe('among 10,000 installers', () => {
  test('Find is billed 4 reads at the median and 12 at p95, and lists within two round trips', async () => {
    const { reads, roundTrips } = await usualCost((random) => screenCostOf(findQuestion(random, 'nearest')));
    expect(reads.median).toBeLessThanOrEqual(4);
    expect(reads.p95).toBeLessThanOrEqual(12);
    expect(roundTrips.p95).toBeLessThanOrEqual(2);
  });

  test('the default search mostly takes one round trip, 300 rows and a tenth of the reads of rings', async () => {
    const byRings = memoryRings(profiles);
    const rings = await usualCost(
      async (random) => (await byRings(findTrial(defaultQuestion(random)), TUNED_RINGS.defaultSearch)).cost,
      60,
    );
    const { reads, roundTrips, rows } = await usualCost(
      (random) => screenCostOf(defaultQuestion(random)),
      60,
    );
    expect(reads.median * 10).toBeLessThanOrEqual(rings.reads.median);
    expect(reads.mean * 10).toBeLessThanOrEqual(rings.reads.mean);
    expect(roundTrips.mean).toBeLessThanOrEqual(1.1);
    expect(rows.median).toBeLessThanOrEqual(300);
  });

  test('a name that nobody has, within the usual 10 km, reads at most 12 at p95', async () => {
    const filters = { ...NO_FILTERS, radiusKm: 10, name: 'xyzw' };
    const { reads } = await usualCost((random) =>
      costOf(searchOf({ ...findQuestion(random, 'nearest'), filters })),
    );
    expect(reads.median).toBeLessThanOrEqual(4);
    expect(reads.p95).toBeLessThanOrEqual(12);
  });

  test.each([
    ['matching', 20, (random: Random) => matchingSearch(matchingQuestion(random), new Set(), NOW)],
    ['Top rated', 35, (random: Random) => searchOf(findQuestion(random, 'topRated'))],
  ])('%s reads at most %d at p95', async (_, most, draw) => {
    expect((await usualCost((random) => costOf(draw(random)))).reads.p95).toBeLessThanOrEqual(most);
  });

  test.each([
    ['the next page', (_: Random, first: FindQuestion) => ({ ...first, count: 40 })],
    ['a narrower filter', narrowed],
  ])('%s reads nothing at the median', async (_, change) => {
    const { reads } = await usualCost(async (random) => {
      const [reader, first] = [cachedReader(directory.reader), findQuestion(random, 'nearest')];
      await costOf(searchOf(first), reader);
      return costOf(searchOf(change(random, first)), reader);
    });
    expect(reads.median).toBe(0);
  });

  test('a search confined to a village does not read its 100 km circle', async () => {
    const [village] = searchPlaces('Snagov');
    const area = { county: village.county, placeId: village.id };
    const search = searchOf({ origin: village, filters: { ...NO_FILTERS, area, radiusKm: 100 }, count: 20 });
    expect((await costOf(search, { ...directory.reader, listings: undefined })).reads).toBeGreaterThan(25);
    expect((await costOf(search)).reads).toBeLessThanOrEqual(12);
  });
});

describe('the tiles that a phone holds', () => {
  test('serve again until they are stale or refreshed', async () => {
    const now = jest.spyOn(Date, 'now').mockReturnValue(0);
    const reader = cachedReader(directory.reader);
    const first = await costOf(anySearch, reader);
    now.mockReturnValue(DIRECTORY_FRESH_MS - 1);
    expect((await costOf(anySearch, reader)).reads).toBe(0);
    now.mockReturnValue(DIRECTORY_FRESH_MS);
    expect(await costOf(anySearch, reader)).toEqual(first);
    reader.forget();
    expect(await costOf(anySearch, reader)).toEqual(first);
  });

  test('are shared while still on their way', async () => {
    const reader = cachedReader(directory.reader);
    const [, together] = await Promise.all([costOf(anySearch, reader), costOf(anySearch, reader)]);
    expect(together).toEqual(await costOf(anySearch));
  });

  test('never include a failure', async () => {
    const reader = cachedReader(directory.reader);
    jest.spyOn(directory.reader, 'tiles').mockRejectedValueOnce(new Error('No signal.'));
    await expect(searchDirectory(reader, anySearch)).rejects.toThrow('No signal.');
    expect(await searchDirectory(reader, anySearch)).toEqual(
      await searchDirectory(directory.reader, anySearch),
    );
  });
});
