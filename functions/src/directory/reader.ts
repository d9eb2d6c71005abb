import { decodeTile } from '@/domain/directory/rows';
import type { DirectoryReader } from '@/domain/directory/search';
import { NO_TREE, parseTree } from '@/domain/directory/tree';
import type { Tile } from '@/types/search';
import { table } from '../platform/collections';
import { firestore } from '../platform/firebase';
import { readUnlocked } from '../platform/readTogether';

export const treeRef = table('directory').doc('tree');
export const listings = table('listings');

// A tile's id is never used twice, so an outdated tree always shows itself by a missing tile.
let heldTree = NO_TREE;

/** Reads outside any transaction, so that posting a request never holds up a profile's save. */
export const directoryReader: DirectoryReader = {
  tree: async (reload) => {
    if (reload || heldTree === NO_TREE) heldTree = parseTree((await readUnlocked(treeRef)).data());
    return heldTree;
  },
  tiles: async (ids) => {
    const tiles = await firestore.getAll(...ids.map((id) => table('tiles').doc(id)));
    return new Map(
      tiles.filter((tile) => tile.exists).map((tile) => [tile.id, decodeTile(tile.data() as Tile)]),
    );
  },
};
