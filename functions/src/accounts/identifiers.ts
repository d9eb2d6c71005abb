import type { DocumentReference } from 'firebase-admin/firestore';
import type { User } from '@/types/user';
import { collectionOf, table } from '../platform/collections';
import type { Work } from '../platform/work';
import { identifierHash } from '../platform/keyedHash';

type Owner = { userId: string };

/** Firebase Auth's own look-up is no proof: another provider can register an address that it never checked. */
export function identifierRef(identifier: string): DocumentReference<Owner> {
  return collectionOf<Owner>('identifiers').doc(identifierHash(identifier));
}

export async function ownerOf(work: Work, identifier: string): Promise<User | undefined> {
  const owner = await work.read(identifierRef(identifier));
  return owner && work.read(table('users').doc(owner.userId));
}
