import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { LOOPBACK } from '@/dev/stack/stack';
import type { User } from '@/types/user';

const emulatorPort = () => Number(process.env.FIRESTORE_EMULATOR_HOST!.split(':')[1]);

const appOf = (id: string) => initializeApp({ projectId: process.env.GCLOUD_PROJECT }, id);

/** The client that the app searches with, signed in. */
export function phoneFirestoreLite({ id, role }: Pick<User, 'id' | 'role'>, port = emulatorPort()) {
  const phone = lite.getFirestore(appOf(id));
  lite.connectFirestoreEmulator(phone, LOOPBACK, port, { mockUserToken: { sub: id, role } });
  return phone;
}

/** The app's own Firestore client, signed in. It caches nothing, so every query is paid for in full. */
export function phoneFirestore({ id, role }: Pick<User, 'id' | 'role'>, port = emulatorPort()) {
  const phone = initializeFirestore(appOf(id), {
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
  connectFirestoreEmulator(phone, LOOPBACK, port, { mockUserToken: { sub: id, role } });
  return phone;
}
