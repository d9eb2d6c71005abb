import { chunk } from 'es-toolkit';
import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore/lite';
import { FORMAT_VERSION } from '@/constants/app';
import { TIMEOUT_MS } from '@/constants/limits';
import { rankOf, type ListingsPage } from '@/domain/directory/listings';
import { decodeRow, decodeTile } from '@/domain/directory/rows';
import type { DirectoryReader } from '@/domain/directory/search';
import { NO_TREE, parseTree, type Tree } from '@/domain/directory/tree';
import type { RankedRow, StoredTree, Tile } from '@/types/search';
import type { TextStorage } from '@/types/storage';
import { untilAnswered } from '../server/untilAnswered';

const TREE_KEY = `directoryTree.${FORMAT_VERSION}`;

/** As many values as `in` takes. */
const TILES_PER_QUERY = 30;

function listingsQuery(firestore: Firestore, { box: { min, max }, tags, size, after }: ListingsPage): Query {
  return query(
    collection(firestore, 'listings'),
    where('tags', 'array-contains-any', tags),
    orderBy('rank', 'desc'),
    ...(['lat', 'lng'] as const).flatMap((axis) => [
      where(axis, '>=', min[axis]),
      where(axis, '<=', max[axis]),
      orderBy(axis),
    ]),
    orderBy(documentId()),
    ...(after ? [startAfter(rankOf(after), after.lat, after.lng, after.userId)] : []),
    limit(size),
  );
}

/** The directory as a phone reads it. The tree is kept in `storage`, and fetched only once it proves outdated. */
export function createDirectoryReader(
  firestore: Firestore,
  storage: TextStorage,
  timeout = TIMEOUT_MS,
): Required<DirectoryReader> {
  const readEntries = async <T>(from: Query): Promise<[id: string, document: T][]> => {
    const { docs } = await untilAnswered(() => getDocs(from), { timeout, isLarge: true });
    return docs.map((found) => [found.id, found.data() as T]);
  };

  const keptTree = async (): Promise<Tree> =>
    parseTree(JSON.parse((await storage.getItem(TREE_KEY)) ?? 'null') as StoredTree | null);

  const fetchTree = async (): Promise<Tree> => {
    const found = await untilAnswered(() => getDoc(doc(firestore, 'directory/tree')), { timeout });
    const stored = (found.data() ?? null) as StoredTree | null;
    // A phone with no room left can still search.
    await storage.setItem(TREE_KEY, JSON.stringify(stored)).catch(() => undefined);
    return parseTree(stored);
  };

  return {
    tree: (reload) => (reload ? fetchTree() : keptTree().catch(() => NO_TREE)),
    tiles: async (ids) => {
      const queries = chunk(ids, TILES_PER_QUERY).map((some) =>
        query(collection(firestore, 'tiles'), where(documentId(), 'in', some), limit(some.length)),
      );
      const tiles = (await Promise.all(queries.map(readEntries<Tile>))).flat();
      return new Map(tiles.map(([id, tile]) => [id, decodeTile(tile)]));
    },
    listings: async (page) =>
      (await readEntries<RankedRow>(listingsQuery(firestore, page))).map(([id, { row }]) =>
        decodeRow(id, row),
      ),
  };
}
