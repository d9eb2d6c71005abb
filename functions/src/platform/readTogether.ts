import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { firestore } from './firebase';

export type Read = <T>(ref: DocumentReference<T>) => Promise<DocumentSnapshot<T>>;

type Batch = { refs: DocumentReference[]; found: Promise<DocumentSnapshot[]> };

/** Documents that are asked for together travel in one request. */
export function readTogether(source: { getAll(...refs: Batch['refs']): Batch['found'] }): Read {
  let unsent: Batch | undefined;
  const gather = (): Batch => {
    const refs: Batch['refs'] = [];
    const found = Promise.resolve().then(() => {
      unsent = undefined;
      return source.getAll(...refs);
    });
    return { refs, found };
  };
  return async <T>(ref: DocumentReference<T>) => {
    const { refs, found } = (unsent ??= gather());
    const index = refs.push(ref as DocumentReference) - 1;
    return (await found)[index] as DocumentSnapshot<T>;
  };
}

/** Outside any transaction. */
export const readUnlocked = readTogether(firestore);
