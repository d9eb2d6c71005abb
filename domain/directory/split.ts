import { maxBy, range } from 'es-toolkit';
import { FORMAT_VERSION } from '@/constants/app';
import type { Point } from '@/types/place';
import type { Tile } from '@/types/search';
import { RADIANS } from '../places/distance';
import { decodeRow } from './rows';
import { routingPoint, type Axis, type Branch } from './tree';

export const TILE_CAPACITY = 192;

/** Each side of a cut gets at least this share of the rows. */
const LEAST_SHARE = 0.25;

type FiledRow = Point & { userId: string; text: string };
type Cut = { axis: Axis; below: number; above: number; room: number };
type Partition = { splits: Branch; tiles: Map<string, Tile> };

/** The number with the fewest decimals above `low` and not above `high`, which keeps the tree small. */
function shortestBetween(low: number, high: number): number {
  for (let digits = 0; digits < 14; digits += 1) {
    const candidate = Number(((low + high) / 2).toFixed(digits));
    if (low < candidate && candidate <= high) return candidate;
  }
  return high;
}

/** A cut's room is the width of the strip that holds the rows nearest to it. */
function cutsAlong(rows: FiledRow[], axis: Axis): Cut[] {
  const sorted = rows.map((row) => row[axis]).sort((a, b) => a - b);
  const at = (index: number): number => sorted[index] ?? 0;
  const scale = axis === 'lng' ? Math.cos((rows[0]?.lat ?? 0) * RADIANS) : 1;
  const [least, near] = [Math.ceil(rows.length * LEAST_SHARE), Math.round(Math.sqrt(rows.length))];
  return range(least, rows.length - least + 1).map((index) => ({
    axis,
    below: at(index - 1),
    above: at(index),
    room: (at(index + near - 1) - at(index - near)) * scale,
  }));
}

/** Between towns rather than through one, as a search near a cut must read both sides. */
function emptiestCut(rows: FiledRow[]): [Axis, number] {
  const cuts = [...cutsAlong(rows, 'lat'), ...cutsAlong(rows, 'lng')];
  const { axis, below, above } = maxBy(cuts, ({ room }) => room) as Cut;
  return [axis, shortestBetween(below, above)];
}

/** Cuts a tile in two until every part fits. */
export function partition(tileId: string, rows: Tile['rows']): Partition {
  const tiles: Partition['tiles'] = new Map();
  const divide = (id: string, filed: FiledRow[]): Branch => {
    if (filed.length <= TILE_CAPACITY) {
      const own = Object.fromEntries(filed.map(({ userId, text }) => [userId, text]));
      tiles.set(id, { formatVersion: FORMAT_VERSION, rows: own });
      return 0;
    }
    const [axis, at] = emptiestCut(filed);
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
