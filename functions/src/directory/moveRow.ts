import { randomBytes } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { FORMAT_VERSION } from '@/constants/app';
import { listingOf } from '@/domain/directory/listings';
import { encodeRow } from '@/domain/directory/rows';
import { parseTree, storedTree, tileIdOf, type Tree } from '@/domain/directory/tree';
import type { InstallerProfile } from '@/types/installer';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';
import { listings, treeRef } from './reader';

export type MaybeProfile = InstallerProfile | undefined;

export function ifListed(profile: MaybeProfile): MaybeProfile {
  return profile?.hidden ? undefined : profile;
}

/** Under a new root no earlier tile id exists, so whoever holds an earlier tree reloads it. */
export function newRoot(): string {
  return `${randomBytes(4).toString('hex')}t`;
}

async function openTree(work: Work): Promise<Tree> {
  const stored = await work.read(treeRef);
  if (stored) return parseTree(stored);
  const tree: Tree = { root: newRoot(), splits: 0 };
  work.set(treeRef, storedTree(tree));
  work.set(table('tiles').doc(tree.root), { formatVersion: FORMAT_VERSION, rows: {} });
  return tree;
}

/** Takes one installer's row from where `before` was filed, and files `after`. */
export async function moveRow(work: Work, before: MaybeProfile, after: MaybeProfile): Promise<void> {
  const tree = await openTree(work);
  // The tile is never read, so its writers do not queue; and never set, which would revive a split one.
  const write = (profile: InstallerProfile, row: string | FieldValue): void =>
    work.update(table('tiles').doc(tileIdOf(tree, profile)), { [`rows.${profile.userId}`]: row });

  if (before && (!after || tileIdOf(tree, before) !== tileIdOf(tree, after)))
    write(before, FieldValue.delete());
  if (after) {
    write(after, encodeRow(after));
    work.set(listings.doc(after.userId), listingOf(after));
  } else if (before) work.delete(listings.doc(before.userId));
}
