import type { TextStorage } from '@/types/storage';

/** A phone's storage, for the app's data code when it runs in plain Node. */
export function memoryStorage(): TextStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
