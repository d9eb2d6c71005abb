import { decodeRow } from '@/domain/directory/rows';
import type { DirectoryReader } from '@/domain/directory/search';
import { parseTree } from '@/domain/directory/tree';
import type { Tile } from '@/types/search';
import { table } from '../platform/collections';
import { firestore } from '../platform/firebase';

export const treeRef = table('directory').doc('tree');

/** Reads outside any transaction, so that posting a request never holds up a profile's save. */
export const directoryReader: DirectoryReader = {
  tree: async () => parseTree((await treeRef.get()).data()),
  tiles: async (ids) => {
    const tiles = (await firestore.getAll(...ids.map((id) => table('tiles').doc(id)))).filter(
      (tile) => tile.exists,
    );
    return new Map(
      tiles.map((tile) => [
        tile.id,
        Object.entries((tile.data() as Tile).rows).map(([userId, text]) => decodeRow(userId, text)),
      ]),
    );
  },
};
