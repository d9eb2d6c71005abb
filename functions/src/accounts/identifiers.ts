import type { DocumentReference } from 'firebase-admin/firestore';
import type { User } from '@/types/user';
import { table, type Collections } from '../platform/collections';
import { identifierHash } from '../platform/keyedHash';
import type { Work } from '../platform/work';
import { keptSuspension } from './keptSuspensions';

/** Firebase Auth's own look-up is no proof: another provider can register an address that it never checked. */
export function identifierRef(identifier: string): DocumentReference<Collections['identifiers']> {
  return table('identifiers').doc(identifierHash(identifier));
}

export async function ownerOf(work: Work, identifier: string): Promise<User | undefined> {
  const owner = await work.read(identifierRef(identifier));
  return owner && work.read(table('users').doc(owner.userId));
}

/** Whether an existing account may not take it. */
export async function isTaken(work: Work, identifier: string): Promise<boolean> {
  return Boolean((await ownerOf(work, identifier)) ?? (await keptSuspension(work, identifier)));
}
