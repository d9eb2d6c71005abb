import { FORMAT_VERSION } from '@/constants/app';
import { MAX_LIST_SIZE, TOP_RATED_MIN_REVIEWS } from '@/constants/limits';
import type { InstallerProfile, Rating } from '@/types/installer';
import type { FoundInstaller, InstallerRow, RankedRow, Search } from '@/types/search';
import { localityOf } from '../places/areas';
import { answerAmong } from './ranking';
import { boxAround, type Box } from './boxes';
import { encodeRow } from './rows';

/** The listings in a box that have one of the tags, the highest rank first. */
export type ListingsPage = { box: Box; tags: string[]; size: number; after?: InstallerRow };
export type ReadListings = (page: ListingsPage) => Promise<InstallerRow[]>;

const ANY = '*';

/** A page asks for more than is needed, as the box's corners are dropped and a tie must be read to its end. */
const SURPLUS = 1.65;

// An area and a category in one value, so that a single index serves every combination of filters.
function tagsOf(areas: (string | number)[], categories: string[]): string[] {
  return areas.flatMap((area) => categories.map((category) => `${area} ${category}`));
}

/** Rating, then review count, as one number; 0 for those whom Top rated leaves out. */
export function rankOf({ ratingAvg, ratingCount }: Rating): number {
  return ratingCount < TOP_RATED_MIN_REVIEWS ? 0 : Math.round(ratingAvg * 10) * 1e6 + ratingCount;
}

export function listingOf(profile: InstallerProfile): RankedRow {
  const { lat, lng, county, placeId, categories } = profile;
  const tags = tagsOf([ANY, county, placeId], [ANY, ...categories]);
  return { formatVersion: FORMAT_VERSION, tags, rank: rankOf(profile), lat, lng, row: encodeRow(profile) };
}

/** The exact answer, or null if that many pages do not prove it. */
export async function searchListings(
  read: ReadListings,
  search: Search,
  maxPages: number,
): Promise<FoundInstaller[] | null> {
  const { origin, radiusKm, order, count, categories, area } = search;
  const box = boxAround(origin, radiusKm);
  const tags = tagsOf([localityOf(area) ?? area.county ?? ANY], categories.length > 0 ? categories : [ANY]);
  const rows: InstallerRow[] = [];

  for (let pages = 0; pages < maxPages; pages += 1) {
    const size = Math.min(rows.length || Math.ceil(count * SURPLUS), MAX_LIST_SIZE);
    const page = await read({ box, tags, size, after: rows.at(-1) });
    rows.push(...page);
    const best = answerAmong(rows, search);
    const [lastRead, lastKept] = [page[size - 1], best[count - 1]];
    if (!lastRead) return best;
    if (order === 'topRated' && rankOf(lastRead) < (lastKept ? rankOf(lastKept) : 1)) return best;
  }
  return null;
}
