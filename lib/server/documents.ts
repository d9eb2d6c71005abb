import {
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  runTransaction,
  type DocumentReference,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase/firestore';
import { TIMEOUT_MS } from '@/constants/limits';
import { withinTime } from '@/utils/timeout';
import { firestore } from './firestore';

// Offline, Firestore answers from an empty cache, which would wipe a saved list. Everything here
// passes on only what the server has confirmed.

/** Starts a listener and returns the function that stops it. */
export type Watch<T> = (onData: (data: T) => void, onError: (error: Error) => void) => () => void;

const WITH_CONFIRMATIONS = { includeMetadataChanges: true };

export async function readDocument<T>(ref: DocumentReference<T>): Promise<T | null> {
  return (await withinTime(getDocFromServer(ref), TIMEOUT_MS)).data() ?? null;
}

export async function readSnapshots<T>(query: Query<T>): Promise<QueryDocumentSnapshot<T>[]> {
  return (await withinTime(getDocsFromServer(query), TIMEOUT_MS)).docs;
}

export function watchDocument<T>(ref: DocumentReference<T>): Watch<T | null> {
  return (onData, onError) =>
    onSnapshot(
      ref,
      WITH_CONFIRMATIONS,
      (snapshot) => {
        if (!snapshot.metadata.fromCache) onData(snapshot.data() ?? null);
      },
      onError,
    );
}

export function watchSnapshots<T>(query: Query<T>): Watch<QueryDocumentSnapshot<T>[]> {
  return (onData, onError) =>
    onSnapshot(
      query,
      WITH_CONFIRMATIONS,
      (snapshot) => {
        if (!snapshot.metadata.fromCache) onData(snapshot.docs);
      },
      onError,
    );
}

export function watchList<T>(query: Query<T>): Watch<T[]> {
  return (onData, onError) =>
    watchSnapshots(query)((found) => onData(found.map((row) => row.data())), onError);
}

/** A plain write would wait out a lost connection and land much later; a transaction fails instead. */
export async function writeNow(write: (transaction: Transaction) => unknown): Promise<void> {
  await withinTime(
    runTransaction(firestore, async (transaction) => write(transaction), { maxAttempts: 1 }),
    TIMEOUT_MS,
  );
}
