import { randomBytes } from 'node:crypto';
import { FORMAT_VERSION } from '@/constants/app';
import { encodeRow } from '@/domain/directory/rows';
import { partition } from '@/domain/directory/split';
import { storedTree } from '@/domain/directory/tree';
import { table } from '../platform/collections';
import { treeRef } from './reader';

/** Builds the directory afresh from the profiles, and resolves to how many it lists. */
export async function rebuildDirectory(): Promise<number> {
  const oldTiles = await table('tiles').listDocuments();
  const { docs } = await table('installers').where('hidden', '==', false).get();
  // Under a new root no old tile id exists, so a phone that holds the old tree reloads it.
  const root = `${randomBytes(3).toString('hex')}t`;
  const { splits, tiles } = partition(
    root,
    Object.fromEntries(docs.map((profile) => [profile.id, encodeRow(profile.data())])),
  );
  await Promise.all(
    [...tiles].map(([id, rows]) => table('tiles').doc(id).set({ formatVersion: FORMAT_VERSION, rows })),
  );
  await treeRef.set(storedTree({ root, splits }));
  await Promise.all(oldTiles.map((tile) => tile.delete()));
  return docs.length;
}
