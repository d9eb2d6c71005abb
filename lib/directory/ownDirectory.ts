import { accountStorage } from '../accountStorage';
import { firestore } from '../firebase';
import { onAccountLeft } from '../session';
import { holding, type HoldingReader } from './holding';
import { createDirectoryReader } from './reader';

const readers = new Map<string, HoldingReader>();

onAccountLeft(() => readers.clear());

/** One reader for all of an account's screens, so that they share the tiles. */
export function directoryOf(uid: string): HoldingReader {
  const reader = readers.get(uid) ?? holding(createDirectoryReader(firestore, accountStorage(uid)));
  readers.set(uid, reader);
  return reader;
}
