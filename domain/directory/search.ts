import type { Point } from '@/types/place';
import type { FoundInstaller, InstallerRow } from '@/types/search';
import { distanceKm, exactKm, RADIANS } from '../distance';
import { ORDERS, type Order } from '../ranking';
import { FIRST_TREE, leavesOf, type Box, type Tree } from './tree';

export type DirectoryReader = {
  /** With `reload`, never a copy that was held before. */
  tree(reload: boolean): Promise<Tree>;
  /** The rows of those tiles that exist. */
  tiles(ids: string[]): Promise<Map<string, InstallerRow[]>>;
};

export type Search = {
  origin: Point;
  radiusKm: number;
  order: Order;
  count: number;
  accepts(installer: FoundInstaller): boolean;
};

const FIRST_BATCH = 4;
const BATCH_GROWTH = 3;
const MAX_RESTARTS = 5;

// A row up to 0.05 km further rounds to the same distance, and may be filed a hair outside its tile.
const MARGIN_KM = 0.051;

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function leastKm(origin: Point, { min, max }: Box): number {
  const lng = clamp(origin.lng, min.lng, max.lng);
  // The nearest point of another meridian lies a little toward the pole.
  const lat = Math.atan(Math.tan(origin.lat * RADIANS) / Math.cos((lng - origin.lng) * RADIANS)) / RADIANS;
  return exactKm(origin, { lat: clamp(lat, min.lat, max.lat), lng });
}

/** Null when a tile is missing, which means that it has split since the tree was read. */
async function searchTree(
  tree: Tree,
  reader: DirectoryReader,
  search: Search,
): Promise<FoundInstaller[] | null> {
  const { origin, radiusKm, order, count, accepts } = search;
  let unread = leavesOf(tree)
    .map(({ id, box }) => ({ id, km: leastKm(origin, box) }))
    .sort((a, b) => a.km - b.km);
  let best: FoundInstaller[] = [];

  for (let size = order === 'nearest' ? FIRST_BATCH : Infinity; ; size *= BATCH_GROWTH) {
    const reachKm = (order === 'nearest' ? best[count - 1]?.distanceKm : undefined) ?? radiusKm;
    unread = unread.filter(({ km }) => km <= reachKm + MARGIN_KM);
    const ids = unread.splice(0, size).map(({ id }) => id);
    if (ids.length === 0) return best;

    const tiles = await reader.tiles(ids);
    if (tiles.size < ids.length) return null;
    const found = [...tiles.values()]
      .flat()
      .map((row) => ({ ...row, distanceKm: distanceKm(origin, row) }))
      .filter((installer) => installer.distanceKm <= radiusKm && accepts(installer));
    // Someone who moved between two reads is in both tiles.
    const distinct = new Map([...best, ...found].map((installer) => [installer.userId, installer]));
    best = [...distinct.values()].sort(ORDERS[order]).slice(0, count);
  }
}

/** The exact first `count` installers, from as few tiles as prove that no other comes before them. */
export async function searchDirectory(reader: DirectoryReader, search: Search): Promise<FoundInstaller[]> {
  for (let restarts = 0; restarts <= MAX_RESTARTS; restarts += 1) {
    const tree = await reader.tree(restarts > 0);
    const found = await searchTree(tree, reader, search);
    if (found) return found;
    // Before the first profile is saved there is neither a tree nor a tile.
    if (restarts > 0 && tree === FIRST_TREE) return [];
  }
  throw new Error('The directory names a tile that does not exist.');
}
