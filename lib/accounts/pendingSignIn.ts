import { addMinutes } from 'date-fns/addMinutes';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { SIGN_IN_KEPT_MINUTES } from '@/constants/signIn';
import { secureStorage } from '../storage/secureStorage';

/** Where a code was sent, and the path of the link that led to signing in. */
type PendingSignIn = { identifier: string | null; path: string | null; keptUntil: number };

const NOTHING: PendingSignIn = { identifier: null, path: null, keptUntil: 0 };

/** Kept on the phone, which may end the app while its owner is fetching the code. */
export const usePendingSignIn = create<PendingSignIn>()(
  persist(() => NOTHING, {
    name: 'pendingSignIn',
    storage: createJSONStorage(() => secureStorage),
    merge: (read, current) => {
      const stored = read as PendingSignIn | undefined;
      if (!stored || stored.keptUntil < Date.now()) return current;
      // Whatever has happened since the start is newer.
      return {
        ...stored,
        identifier: current.identifier ?? stored.identifier,
        path: current.path ?? stored.path,
      };
    },
  }),
);

export function keepForSignIn(change: Partial<Pick<PendingSignIn, 'identifier' | 'path'>>): void {
  usePendingSignIn.setState({ ...change, keptUntil: addMinutes(Date.now(), SIGN_IN_KEPT_MINUTES).getTime() });
}

export function forgetSignIn(): void {
  usePendingSignIn.setState(NOTHING);
  usePendingSignIn.persist.clearStorage();
}
