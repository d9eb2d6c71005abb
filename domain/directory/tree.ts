import { FORMAT_VERSION } from '@/constants/app';
import type { Point } from '@/types/place';
import type { StoredTree } from '@/types/search';
import type { Box } from './boxes';

export type Axis = keyof Point;

/** A tile (0), or a split into what lies below `at` and the rest. */
export type Branch = 0 | [axis: Axis, at: number, low: Branch, high: Branch];

/** A tile's id is `root`, then a 0 or 1 for each split on the way to it. A rebuilt tree gets a new root. */
export type Tree = { root: string; splits: Branch };

type Leaf = { id: string; box: Box };

/** Before the first profile is saved there is neither a tree nor a tile. */
export const NO_TREE: Tree = { root: 't', splits: 0 };

const ROMANIA: Box = { min: { lat: 43, lng: 20 }, max: { lat: 49, lng: 31 } };

/** About 0.1 m. */
const MAX_OFFSET_DEGREES = 1e-6;

export function parseTree(stored: StoredTree | null | undefined): Tree {
  return stored ? { root: stored.root, splits: JSON.parse(stored.splits) as Branch } : NO_TREE;
}

export function storedTree({ root, splits }: Tree): StoredTree {
  return { formatVersion: FORMAT_VERSION, root, splits: JSON.stringify(splits) };
}

/** Where a row is filed: a hair from its position, so that installers on one city centre can be split. */
export function routingPoint({ userId, lat, lng }: Point & { userId: string }): Point {
  // FNV-1a.
  const hash = [...userId].reduce(
    (sum, character) => Math.imul(sum ^ character.charCodeAt(0), 0x01000193),
    0x811c9dc5,
  );
  const offset = ((hash >>> 0) / 2 ** 32) * MAX_OFFSET_DEGREES;
  return { lat: lat + offset, lng: lng + offset };
}

export function tileIdOf({ root, splits }: Tree, installer: Point & { userId: string }): string {
  const point = routingPoint(installer);
  let id = root;
  for (let branch = splits; branch !== 0;) {
    const [axis, at, low, high] = branch;
    id += point[axis] < at ? '0' : '1';
    branch = point[axis] < at ? low : high;
  }
  return id;
}

export function leavesOf({ root, splits }: Tree): Leaf[] {
  const leaves: Leaf[] = [];
  const descend = (branch: Branch, id: string, box: Box): void => {
    if (branch === 0) return void leaves.push({ id, box });
    const [axis, at, low, high] = branch;
    descend(low, `${id}0`, { ...box, max: { ...box.max, [axis]: at } });
    descend(high, `${id}1`, { ...box, min: { ...box.min, [axis]: at } });
  };
  descend(splits, root, ROMANIA);
  return leaves;
}

export function withSplit({ root, splits }: Tree, tileId: string, split: Branch): Tree {
  const graft = (branch: Branch, path: string): Branch => {
    if (branch === 0) return split;
    const [axis, at, low, high] = branch;
    return path.startsWith('0')
      ? [axis, at, graft(low, path.slice(1)), high]
      : [axis, at, low, graft(high, path.slice(1))];
  };
  return { root, splits: graft(splits, tileId.slice(root.length)) };
}
