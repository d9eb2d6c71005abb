import { accountStorage } from '../storage/accountStorage';
import { firestoreLite } from '../server/firestoreLite';
import { onAccountLeft } from '../accounts/session';
import { cachedReader, type CachedReader } from './cachedReader';
import { createDirectoryReader } from './reader';

const readers = new Map<string, CachedReader>();

onAccountLeft(() => readers.clear());

/** One reader for all of an account's screens, so that they share the tiles. */
export function directoryOf(uid: string): CachedReader {
  const reader = readers.get(uid) ?? cachedReader(createDirectoryReader(firestoreLite, accountStorage(uid)));
  readers.set(uid, reader);
  return reader;
}
