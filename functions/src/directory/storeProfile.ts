import { FieldValue } from 'firebase-admin/firestore';
import { FORMAT_VERSION } from '@/constants/app';
import { encodeRow } from '@/domain/directory/rows';
import { parseTree, storedTree, tileIdOf } from '@/domain/directory/tree';
import type { InstallerProfile } from '@/types/installer';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';
import { treeRef } from './reader';

type MaybeProfile = InstallerProfile | undefined;

async function moveRow(work: Work, before: MaybeProfile, after: MaybeProfile): Promise<void> {
  if ((before && encodeRow(before)) === (after && encodeRow(after))) return;

  const stored = await work.read(treeRef);
  const tree = parseTree(stored);
  if (!stored) {
    work.set(treeRef, storedTree(tree));
    work.set(table('tiles').doc(tree.root), { formatVersion: FORMAT_VERSION, rows: {} });
  }
  // The tile is never read, so its writers do not queue; and never set, which would revive a split one.
  const write = (profile: InstallerProfile, row: string | FieldValue): void =>
    work.update(table('tiles').doc(tileIdOf(tree, profile)), { [`rows.${profile.userId}`]: row });
  if (before && (!after || tileIdOf(tree, before) !== tileIdOf(tree, after)))
    write(before, FieldValue.delete());
  if (after) write(after, encodeRow(after));
}

/**
 * The one way to write or delete a profile, so that the directory always equals the profiles.
 * `before` must have been read in this work, which may store a profile only once.
 */
export async function storeProfile(work: Work, before: MaybeProfile, after: MaybeProfile): Promise<void> {
  if (after) work.set(table('installers').doc(after.userId), after);
  else if (before) work.delete(table('installers').doc(before.userId));
  const listed = (profile: MaybeProfile): MaybeProfile => (profile?.hidden ? undefined : profile);
  await moveRow(work, listed(before), listed(after));
}
