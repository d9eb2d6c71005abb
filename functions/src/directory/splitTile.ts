import { onDocumentWritten } from 'firebase-functions/firestore';
import { partition, TILE_CAPACITY } from '@/domain/directory/split';
import { parseTree, storedTree, withSplit } from '@/domain/directory/tree';
import type { Tile } from '@/types/search';
import { table } from '../platform/collections';
import { RUNTIME } from '../platform/runtime';
import { Work } from '../platform/work';
import { treeRef } from './reader';

function isOverfull(tile: Tile | undefined): tile is Tile {
  return Object.keys(tile?.rows ?? {}).length > TILE_CAPACITY;
}

function splitIfOverfull(tileId: string): Promise<void> {
  return Work.run(async (work) => {
    const ref = table('tiles').doc(tileId);
    const [tree, tile] = await Promise.all([work.read(treeRef), work.read(ref)]);
    // A tile left over from before a rebuild is no part of this tree.
    if (!tree || !tileId.startsWith(tree.root) || !isOverfull(tile)) return;
    const { splits, tiles } = partition(tileId, tile.rows);
    tiles.forEach((part, id) => work.set(table('tiles').doc(id), part));
    work.delete(ref);
    work.set(treeRef, storedTree(withSplit(parseTree(tree), tileId, splits)));
  });
}

export const splitTile = onDocumentWritten(
  { ...RUNTIME, document: 'tiles/{tileId}', maxInstances: 1, concurrency: 1 },
  async ({ data, params }) => {
    if (isOverfull(data?.after.data() as Tile | undefined)) await splitIfOverfull(params.tileId);
  },
);
