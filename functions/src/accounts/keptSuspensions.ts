import { uniq } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import { identifiersOf } from '@/domain/accounts/identifiers';
import { keptUntil } from '@/domain/moderation/schema';
import type { User } from '@/types/user';
import { table, type Collections } from '../platform/collections';
import { identifierHash, mailboxHash } from '../platform/keyedHash';
import type { Work } from '../platform/work';

const keptSuspensions = table('keptSuspensions');

/** For an account that is being deleted: its suspension, if it has one, waits for its next sign-up. */
export function keepSuspension(work: Work, user: User, identifierHashes: string[]): void {
  const { suspension } = user;
  if (!suspension) return;
  const expireAt = keptUntil(work.now);
  for (const hash of uniq([...identifierHashes, ...identifiersOf(user).map(mailboxHash)]))
    work.set(keptSuspensions.doc(hash), { suspension, expireAt });
}

/** Format 1 kept it only under the identifier as typed. */
function refsOf(identifier: string): DocumentReference<Collections['keptSuspensions']>[] {
  return uniq([identifierHash(identifier), mailboxHash(identifier)]).map((hash) => keptSuspensions.doc(hash));
}

export async function keptSuspension(work: Work, identifier: string): Promise<User['suspension']> {
  const found = await Promise.all(refsOf(identifier).map((ref) => work.read(ref)));
  // Firestore deletes an expired document up to a day late.
  return found.find((kept) => kept && kept.expireAt > work.now)?.suspension ?? null;
}

/**
 * The suspension that the account taking this identifier must carry. It moves onto that account,
 * so that a moderator who lifts it there ends it.
 */
export function inheritedSuspension(work: Work, identifier: string): Promise<User['suspension']> {
  refsOf(identifier).forEach((ref) => work.delete(ref));
  return keptSuspension(work, identifier);
}
