import { Random } from '@/dev/random';
import { searchDirectory } from '@/domain/directory/search';
import { FURTHER_PAGE_SIZE, furtherFilters, NO_FILTERS } from '@/domain/find/search';
import { matchingSearch } from '@/domain/requests/matching';
import { searchPlaces } from '@/domain/places';
import { DIRECTORY_FRESH_MS, cachedReader } from '@/lib/directory/cachedReader';
import type { Search } from '@/types/search';
import { installersOf, NOW } from '../benchmarks/search/population';
import {
  findQuestion,
  matchingQuestion,
  narrowed,
  searchOf,
  type FindQuestion,
} from '../benchmarks/search/questions';
import { spreadOf } from '../benchmarks/search/statistics';
import { memoryDirectory } from './support/memoryDirectory';

const directory = memoryDirectory(installersOf(new Random(11), 10_000, 0));
const anySearch = searchOf(findQuestion(new Random(1), 'nearest'));

async function costOf(search: Search, reader = directory.reader) {
  Object.assign(directory.cost, { reads: 0, roundTrips: 0 });
  await searchDirectory(reader, search);
  return { ...directory.cost };
}

async function usualCost(ask: (random: Random) => ReturnType<typeof costOf>) {
  const random = new Random(12);
  const costs = [];
  while (costs.length < 200) costs.push(await ask(random));
  return {
    reads: spreadOf(costs.map(({ reads }) => reads)),
    roundTrips: spreadOf(costs.map(({ roundTrips }) => roundTrips)),
  };
}

afterEach(() => jest.restoreAllMocks());

describe('among 10,000 installers', () => {
  test('Find reads 4 documents at the median, and 8 in two round trips at p95', async () => {
    const { reads, roundTrips } = await usualCost((random) =>
      costOf(searchOf(findQuestion(random, 'nearest'))),
    );
    expect(reads.median).toBeLessThanOrEqual(4);
    expect(reads.p95).toBeLessThanOrEqual(8);
    expect(roundTrips.p95).toBeLessThanOrEqual(2);
  });

  test('Find stays within those reads when it also counts who comes from further away', async () => {
    const { reads } = await usualCost(async (random) => {
      const [reader, first] = [cachedReader(directory.reader), findQuestion(random, 'nearest')];
      await costOf(searchOf(first), reader);
      const hasRunOut = (await searchDirectory(reader, searchOf(first))).length < first.count;
      const filters = hasRunOut && furtherFilters(first.filters);
      if (filters) await searchDirectory(reader, searchOf({ ...first, filters, count: FURTHER_PAGE_SIZE }));
      return { ...directory.cost };
    });
    expect(reads.median).toBeLessThanOrEqual(4);
    expect(reads.p95).toBeLessThanOrEqual(8);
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
