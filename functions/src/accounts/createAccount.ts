import { identifiersOf } from '@/domain/accounts/identifiers';
import { nameWordsOf } from '@/domain/moderation/nameWords';
import type { User } from '@/types/user';
import { table } from '../platform/collections';
import { Work } from '../platform/work';
import { ensureAuthUser } from './authUser';
import { identifierRef } from './identifiers';

export function storeName(work: Work, user: Pick<User, 'id' | 'displayName'>): void {
  work.set(table('accountNames').doc(user.id), { userId: user.id, words: nameWordsOf(user) });
}

/** Writes a user together with the identifiers that lead to them, which must be nobody else's. */
export function storeAccount(work: Work, user: User): void {
  work.set(table('users').doc(user.id), user);
  storeName(work, user);
  for (const identifier of identifiersOf(user)) work.set(identifierRef(identifier), { userId: user.id });
}

/** A whole account, which signs in with a code sent to its `email` or `provedPhone`. */
export async function createAccount(user: User): Promise<void> {
  await Work.run(async (work) => storeAccount(work, user));
  await ensureAuthUser(user);
}
