import { RADII_KM } from '@/constants/limits';
import type { FoundInstaller, InstallerRow, Search } from '@/types/search';
import { localityOf } from '../places/areas';
import { answerAmong, type SearchByLot } from './ranking';
import { leastKm, MARGIN_KM, squareKm, type Box } from './boxes';
import { searchListings, type ReadListings } from './listings';
import { TILE_CAPACITY } from './split';
import { leavesOf, NO_TREE, type Tree } from './tree';

export type DirectoryReader = {
  /** With `reload`, never a copy that was held before. */
  tree(reload: boolean): Promise<Tree>;
  /** The rows of those tiles that exist. */
  tiles(ids: string[]): Promise<Map<string, InstallerRow[]>>;
  /** Spares some searches many tiles. The answers are the same without it. */
  listings?: ReadListings;
};

const BATCHES = { quick: { first: 4, growth: 3 }, patient: { first: 1, growth: 1.5 } };
const MAX_RESTARTS = 5;

/** Top rated must see the whole circle; past this many tiles, asking by rank moves far fewer bytes. */
const TOP_RATED_TILES = 13;
const TOP_RATED_PAGES = 4;

/** How many pages of listings are worth trying before the tiles that are still unread. */
function listingPages({ order, area, count }: Search, unread: number, found: number | null): number {
  if (order === 'topRated') return unread > TOP_RATED_TILES ? TOP_RATED_PAGES : 0;
  // A village never fills a page, so only reading the whole circle would prove that it has nobody else.
  const isSmallLocality = localityOf(area) !== null && found !== null && found < Math.min(count, unread);
  return isSmallLocality ? 1 : 0;
}

/** An installer has about two of the seven trades. */
const SHARE_OF_A_TRADE = 0.3;

/** How far the answer would reach in a half-full, evenly filled tile. A wrong guess costs only a round trip. */
function likelyKm({ count, categories }: Search, ownTile: Box): number {
  const rows = (TILE_CAPACITY / 2) * Math.min(categories.length * SHARE_OF_A_TRADE || 1, 1);
  return Math.sqrt((squareKm(ownTile) * count) / (rows * Math.PI));
}

/** Null when a tile is missing, which means that it has split since the tree was read. */
async function searchTree(
  tree: Tree,
  reader: DirectoryReader,
  search: SearchByLot,
): Promise<FoundInstaller[] | null> {
  const { origin, radiusKm, order, count } = search;
  let unread = leavesOf(tree)
    .map(({ id, box }) => ({ id, box, km: leastKm(origin, box) }))
    .sort((a, b) => a.km - b.km);
  let best: FoundInstaller[] | null = null;

  const { first, growth } = search.isPatient ? BATCHES.patient : BATCHES.quick;
  for (let size = order === 'nearest' ? first : Infinity; ; size *= growth) {
    const reachKm: number = (order === 'nearest' ? best?.[count - 1]?.distanceKm : undefined) ?? radiusKm;
    unread = unread.filter(({ km }) => km <= reachKm + MARGIN_KM);
    const [nearest] = unread;
    if (!nearest) return best ?? [];

    const pages = listingPages(search, unread.length, best && best.length);
    const listed = reader.listings && (await searchListings(reader.listings, search, pages));
    if (listed) return listed;

    const batchKm = best || order !== 'nearest' ? reachKm : nearest.km + likelyKm(search, nearest.box);
    const likely = unread.filter(({ km }) => km <= batchKm + MARGIN_KM).length;
    const ids = unread.splice(0, Math.min(Math.floor(size), likely)).map(({ id }) => id);
    const tiles = await reader.tiles(ids);
    if (tiles.size < ids.length) return null;
    best = answerAmong([best ?? [], ...tiles.values()].flat(), search);
  }
}

/** The exact first `count` installers, from as few reads as prove that no other comes before them. */
export async function searchDirectory(
  reader: DirectoryReader,
  search: SearchByLot,
): Promise<FoundInstaller[]> {
  for (let restarts = 0; restarts <= MAX_RESTARTS; restarts += 1) {
    const tree = await reader.tree(restarts > 0);
    if (restarts > 0 && tree === NO_TREE) return [];
    const found = tree === NO_TREE ? null : await searchTree(tree, reader, search);
    if (found) return found;
  }
  throw new Error('The directory names a tile that does not exist.');
}

/** For a search that found nobody: the nearest one that any radius would find. */
export function widestSearch(search: Search): Search {
  return { ...search, order: 'nearest', count: 1, radiusKm: Math.max(...RADII_KM) };
}
