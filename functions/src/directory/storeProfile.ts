import { encodeRow } from '@/domain/directory/rows';
import { recountProfile } from '../figures/recount';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';
import { ifListed, moveRow, type MaybeProfile } from './moveRow';

function listedRowOf(profile: MaybeProfile): string | undefined {
  const listed = ifListed(profile);
  return listed && encodeRow(listed);
}

/**
 * The one way to write or delete a profile, so that the directory and the supply always equal the profiles.
 * `before` must have been read in this work, which may store a profile only once.
 */
export async function storeProfile(work: Work, before: MaybeProfile, changed: MaybeProfile): Promise<void> {
  const hasNewRow = listedRowOf(before) !== listedRowOf(changed);
  const after =
    changed && before && hasNewRow ? { ...changed, revision: (before.revision ?? 0) + 1 } : changed;
  if (after) work.set(table('installers').doc(after.userId), after);
  else if (before) work.delete(table('installers').doc(before.userId));
  recountProfile(work, before, after);
  if (hasNewRow) await moveRow(work, ifListed(before), ifListed(after));
}
