import { encodeRow } from '@/domain/directory/rows';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';
import { ifListed, moveRow, type MaybeProfile } from './moveRow';

/**
 * The one way to write or delete a profile, so that the directory always equals the profiles.
 * `before` must have been read in this work, which may store a profile only once.
 */
export async function storeProfile(work: Work, before: MaybeProfile, after: MaybeProfile): Promise<void> {
  if (after) work.set(table('installers').doc(after.userId), after);
  else if (before) work.delete(table('installers').doc(before.userId));
  const [from, to] = [ifListed(before), ifListed(after)];
  if ((from && encodeRow(from)) !== (to && encodeRow(to))) await moveRow(work, from, to);
}
