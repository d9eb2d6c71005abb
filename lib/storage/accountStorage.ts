import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ListableStorage } from '@/types/storage';
import { signedInUid } from '../accounts/session';
import { secureStorage } from './secureStorage';

const PREFIX = 'account.';

/** One account's corner of the phone. Addresses and households' numbers belong in the secure one. */
export function accountStorage(uid: string, { secure = false } = {}): ListableStorage {
  const storage = secure ? secureStorage : AsyncStorage;
  const keyOf = (name: string): string => `${PREFIX}${uid}.${name}`;
  return {
    getAllKeys: async () =>
      (await storage.getAllKeys()).flatMap((key) =>
        key.startsWith(keyOf('')) ? key.slice(keyOf('').length) : [],
      ),
    getItem: (name) => storage.getItem(keyOf(name)),
    // A save that was still on its way at sign-out must not put the data back.
    setItem: async (name, value) => (signedInUid() === uid ? storage.setItem(keyOf(name), value) : undefined),
    removeItem: (name) => storage.removeItem(keyOf(name)),
  };
}

export async function wipeSignedOutAccounts(): Promise<void> {
  for (const storage of [secureStorage, AsyncStorage]) {
    const keys = (await storage.getAllKeys()).filter(
      (key) => key.startsWith(PREFIX) && !key.startsWith(`${PREFIX}${signedInUid()}.`),
    );
    await Promise.all(keys.map((key) => storage.removeItem(key)));
  }
}
