import { FORMAT_VERSION } from '@/constants/app';
import type { Point } from '@/types/place';
import type { Tile } from '@/types/search';
import { RADIANS } from '../places/distance';
import { decodeRow } from './rows';
import { routingPoint, type Axis, type Branch } from './tree';

export const TILE_CAPACITY = 128;

type FiledRow = Point & { userId: string; text: string };
type Partition = { splits: Branch; tiles: Map<string, Tile> };

function sortedAlong(rows: FiledRow[], axis: Axis): number[] {
  return rows.map((row) => row[axis]).sort((a, b) => a - b);
}

/** The number with the fewest decimals above `low` and not above `high`, which keeps the tree small. */
function shortestBetween(low: number, high: number): number {
  for (let digits = 0; digits < 14; digits += 1) {
    const candidate = Number(((low + high) / 2).toFixed(digits));
    if (low < candidate && candidate <= high) return candidate;
  }
  return high;
}

function medianOfLongerSide(rows: FiledRow[]): [Axis, number] {
  const [lats, lngs] = [sortedAlong(rows, 'lat'), sortedAlong(rows, 'lng')];
  const extent = (values: number[]): number => (values.at(-1) ?? 0) - (values[0] ?? 0);
  const isTall = extent(lats) >= extent(lngs) * Math.cos((lats[0] ?? 0) * RADIANS);
  const middle = rows.length >> 1;
  const [below = 0, above = 0] = (isTall ? lats : lngs).slice(middle - 1, middle + 1);
  return [isTall ? 'lat' : 'lng', shortestBetween(below, above)];
}

/** Halves a tile until every part fits. */
export function partition(tileId: string, rows: Tile['rows']): Partition {
  const tiles: Partition['tiles'] = new Map();
  const divide = (id: string, filed: FiledRow[]): Branch => {
    if (filed.length <= TILE_CAPACITY) {
      const own = Object.fromEntries(filed.map(({ userId, text }) => [userId, text]));
      tiles.set(id, { formatVersion: FORMAT_VERSION, rows: own });
      return 0;
    }
    const [axis, at] = medianOfLongerSide(filed);
    const low = filed.filter((row) => row[axis] < at);
    const high = filed.filter((row) => row[axis] >= at);
    return [axis, at, divide(`${id}0`, low), divide(`${id}1`, high)];
  };
  const filed = Object.entries(rows).map(([userId, text]) => ({
    userId,
    text,
    ...routingPoint(decodeRow(userId, text)),
  }));
  return { splits: divide(tileId, filed), tiles };
}
