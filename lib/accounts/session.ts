import { create } from 'zustand';
import { persist, type StorageValue } from 'zustand/middleware';
import { FORMAT_VERSION } from '@/constants/app';
import type { User } from '@/types/user';
import { fromJson, toJson } from '@/utils/storedDates';
import { secureStorage } from '../storage/secureStorage';

type Session = { account: User | null; isRestored: boolean };

/** The account is kept on the phone, so that the app opens without waiting for the network. */
export const useSession = create<Session>()(
  persist((): Session => ({ account: null, isRestored: false }), {
    name: 'session',
    version: FORMAT_VERSION,
    // No format has changed it yet.
    migrate: (stored) => stored as Pick<Session, 'account'>,
    partialize: ({ account }) => ({ account }),
    storage: {
      getItem: async (key) =>
        fromJson<StorageValue<Pick<Session, 'account'>> | null>((await secureStorage.getItem(key)) ?? 'null'),
      setItem: (key, value) => secureStorage.setItem(key, toJson(value)),
      removeItem: (key) => secureStorage.removeItem(key),
    },
    onRehydrateStorage: () => (): void => {
      useSession.setState({ isRestored: true });
    },
  }),
);

export function signedInUid(): string | undefined {
  return useSession.getState().account?.id;
}

/** For whatever keeps an account's data outside `accountStorage`: files, image caches, memory. */
export function onAccountLeft(forget: () => unknown): void {
  useSession.subscribe((session, before) => {
    if (before.account && before.account.id !== session.account?.id) void forget();
  });
}
