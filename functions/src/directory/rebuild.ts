import { chunk, countBy, identity } from 'es-toolkit';
import type { QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import { listingOf } from '@/domain/directory/listings';
import { encodeRow } from '@/domain/directory/rows';
import { partition } from '@/domain/directory/split';
import { storedTree, type Tree } from '@/domain/directory/tree';
import { marksOfProfile } from '@/domain/market/totals';
import type { Counts } from '@/types/figures';
import type { InstallerProfile } from '@/types/installer';
import { supplyRef } from '../figures/recount';
import { changeTotals } from '../figures/tally';
import { table } from '../platform/collections';
import { firestore } from '../platform/firebase';
import { Work } from '../platform/work';
import { ifListed, moveRow, newRoot } from './moveRow';
import { listings, treeRef } from './reader';

type Profiles = Map<string, QueryDocumentSnapshot<InstallerProfile>>;

/** This many full tiles stay under the 10 MiB that one commit may carry. */
const BATCH_SIZE = 100;

async function writeAll<T>(items: T[], write: (batch: WriteBatch, item: T) => unknown): Promise<void> {
  for (const some of chunk(items, BATCH_SIZE)) {
    const batch = firestore.batch();
    some.forEach((item) => write(batch, item));
    await batch.commit();
  }
}

async function writeTiles(listed: InstallerProfile[]): Promise<Tree> {
  const root = newRoot();
  const rows = Object.fromEntries(listed.map((profile) => [profile.userId, encodeRow(profile)]));
  const { splits, tiles } = partition(root, rows);
  await writeAll([...tiles], (batch, [id, tile]) => batch.set(table('tiles').doc(id), tile));
  return { root, splits };
}

async function writeListings(listed: InstallerProfile[]): Promise<void> {
  const ids = new Set(listed.map(({ userId }) => userId));
  const strays = (await listings.select().get()).docs.filter(({ id }) => !ids.has(id));
  await writeAll(strays, (batch, { ref }) => batch.delete(ref));
  await writeAll(listed, (batch, profile) => batch.set(listings.doc(profile.userId), listingOf(profile)));
}

/** The supply as it was stored and as it should have been, at one moment. Saves made since have counted themselves. */
type SupplyCheck = Record<'stored' | 'counted', Counts>;

async function switchTo(tree: Tree, replacedRoot: string | undefined, supply: SupplyCheck): Promise<void> {
  await Work.run(async (work) => {
    // Each of two rebuilds would delete the other's tiles.
    if (replacedRoot && (await work.read(treeRef))?.root !== replacedRoot)
      throw new Error('Another rebuild finished first. Run this one again once that has ended.');
    work.set(treeRef, storedTree(tree));
    changeTotals(work, { ref: supplyRef }, supply.stored, supply.counted);
  });
  const outdated = (await table('tiles').select().get()).docs.filter(({ id }) => !id.startsWith(tree.root));
  await writeAll(outdated, (batch, { ref }) => batch.delete(ref));
}

/** Saves made before the switch went to the old tiles; those made since go to the new ones by themselves. */
async function refileChangedSince(built: Profiles): Promise<void> {
  const changed = new Set(built.keys());
  for (const { id, updateTime } of (await table('installers').select().get()).docs) {
    if (built.get(id)?.updateTime.isEqual(updateTime)) changed.delete(id);
    else changed.add(id);
  }
  for (const id of changed) {
    await Work.run(async (work) => {
      const current = await work.read(table('installers').doc(id));
      await moveRow(work, ifListed(built.get(id)?.data()), ifListed(current));
    });
  }
}

/** Builds the directory afresh from the profiles while the service runs, and resolves to how many it listed. */
export async function rebuildDirectory(): Promise<number> {
  const replacedRoot = (await treeRef.get()).data()?.root;
  const [{ docs }, supply] = await firestore.runTransaction(
    (moment) => Promise.all([moment.get(table('installers')), moment.get(supplyRef)]),
    { readOnly: true },
  );
  const listed = docs.flatMap((profile) => ifListed(profile.data()) ?? []);
  const [tree] = await Promise.all([writeTiles(listed), writeListings(listed)]);
  const counted = countBy(listed.flatMap(marksOfProfile), identity);
  await switchTo(tree, replacedRoot, { stored: supply.data()?.counts ?? {}, counted });
  await refileChangedSince(new Map(docs.map((profile) => [profile.id, profile])));
  return listed.length;
}
