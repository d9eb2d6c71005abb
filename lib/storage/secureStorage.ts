import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { ListableStorage } from '@/types/storage';
import { oneAtATime } from '@/utils/oneAtATime';

// SecureStore can fail on values over 2 KB, so a value is kept in parts. The list of parts lives in
// AsyncStorage: switching it makes a write atomic, and it goes with the app, while iOS keeps its
// keychain across a reinstall.
const INDEX_PREFIX = 'secure-parts:';
const PART = /[\s\S]{1,500}/gu;
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const inTurn = oneAtATime();

async function partNames(key: string): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(INDEX_PREFIX + key)) ?? '[]') as string[];
}

async function deleteParts(names: string[]): Promise<void> {
  await Promise.all(names.map((name) => SecureStore.deleteItemAsync(name, OPTIONS)));
}

/** Android throws at every read of a value that its keystore can no longer decrypt. Such a value is gone. */
function readPart(name: string): Promise<string | null> {
  return SecureStore.getItemAsync(name, OPTIONS).catch((error: { code?: unknown }) => {
    if (error.code === 'ERR_DECRYPT') return null;
    throw error;
  });
}

async function read(key: string): Promise<string | null> {
  const parts = await Promise.all((await partNames(key)).map(readPart));
  return parts.length === 0 || parts.includes(null) ? null : parts.join('');
}

async function write(key: string, value: string): Promise<void> {
  const previous = await partNames(key);
  const allowedKey = key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);
  const side = previous[0]?.endsWith('a') ? 'b' : 'a';
  const names = await Promise.all(
    (value.match(PART) ?? ['']).map(async (part, index) => {
      const name = `${allowedKey}.${index}${side}`;
      await SecureStore.setItemAsync(name, part, OPTIONS);
      return name;
    }),
  );
  await AsyncStorage.setItem(INDEX_PREFIX + key, JSON.stringify(names));
  await deleteParts(previous);
}

async function remove(key: string): Promise<void> {
  await deleteParts(await partNames(key));
  await AsyncStorage.removeItem(INDEX_PREFIX + key);
}

export const secureStorage: ListableStorage = {
  getItem: (key) => inTurn(() => read(key)),
  setItem: (key, value) => inTurn(() => write(key, value)),
  removeItem: (key) => inTurn(() => remove(key)),
  getAllKeys: async () =>
    (await inTurn(() => AsyncStorage.getAllKeys()))
      .filter((key) => key.startsWith(INDEX_PREFIX))
      .map((key) => key.slice(INDEX_PREFIX.length)),
};
