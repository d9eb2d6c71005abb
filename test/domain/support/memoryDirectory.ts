import { listingOf } from '@/domain/directory/listings';
import { decodeRow, decodeTile, encodeRow } from '@/domain/directory/rows';
import type { DirectoryReader } from '@/domain/directory/search';
import { partition } from '@/domain/directory/split';
import type { InstallerProfile } from '@/types/installer';
import { once } from '@/utils/once';
import { billedReads, type BilledQuery } from '../../benchmarks/search/billing';

export const idsOf = (found: { userId: string }[] | null) => found?.map(({ userId }) => userId);

/** The directory of these profiles, which counts what it would cost to read. */
export function memoryDirectory(profiles: InstallerProfile[], root = 't') {
  const listed = profiles.filter(({ hidden }) => !hidden);
  const { splits, tiles } = partition(
    root,
    Object.fromEntries(listed.map((profile) => [profile.userId, encodeRow(profile)])),
  );
  const decoded = new Map([...tiles].map(([id, tile]) => [id, decodeTile(tile)]));
  const listings = once(() =>
    listed.map((profile) => ({ ...listingOf(profile), id: profile.userId })).sort((a, b) => b.rank - a.rank),
  );
  const cost = { reads: 0, roundTrips: 0, rows: 0 };
  const charge = (query: BilledQuery, rows: number) => {
    cost.reads += billedReads(query);
    cost.roundTrips += 1;
    cost.rows += rows;
  };

  const reader: Required<DirectoryReader> = {
    tree: async () => ({ root, splits }),
    tiles: async (ids) => {
      const found = new Map(ids.filter((id) => decoded.has(id)).map((id) => [id, decoded.get(id)!]));
      charge(
        { collection: 'tiles', documents: found.size, rangeFields: 1 },
        [...found.values()].flat().length,
      );
      return found;
    },
    listings: async ({ box: { min, max }, tags, size, after }) => {
      const matching = listings().filter(
        ({ lat, lng, tags: own }) =>
          lat >= min.lat &&
          lat <= max.lat &&
          lng >= min.lng &&
          lng <= max.lng &&
          tags.some((tag) => own.includes(tag)),
      );
      const page = matching.slice(matching.findIndex(({ id }) => id === after?.userId) + 1).slice(0, size);
      charge({ collection: 'listings', documents: page.length, rangeFields: 3 }, page.length);
      return page.map(({ id, row }) => decodeRow(id, row));
    },
  };
  return { reader, cost, tiles: decoded };
}
