import { keptUntil } from '@/domain/moderation/schema';
import type { User } from '@/types/user';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';

const keptSuspensions = table('keptSuspensions');

/** For an account that is being deleted: its suspension, if it has one, waits for its next sign-up. */
export function keepSuspension(work: Work, { suspension }: User, identifierHashes: string[]): void {
  if (!suspension) return;
  const expireAt = keptUntil(work.now);
  for (const hash of identifierHashes) work.set(keptSuspensions.doc(hash), { suspension, expireAt });
}

export async function keptSuspension(work: Work, identifierHash: string): Promise<User['suspension']> {
  const kept = await work.read(keptSuspensions.doc(identifierHash));
  // Firestore deletes an expired document up to a day late.
  return kept && kept.expireAt > work.now ? kept.suspension : null;
}

/**
 * The suspension that the account taking this identifier must carry. It moves onto that account,
 * so that a moderator who lifts it there ends it.
 */
export function inheritedSuspension(work: Work, identifierHash: string): Promise<User['suspension']> {
  work.delete(keptSuspensions.doc(identifierHash));
  return keptSuspension(work, identifierHash);
}
