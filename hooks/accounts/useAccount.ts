import { createContext, use } from 'react';
import type { User } from '@/types/user';

// A context rather than the store itself, so that a screen never sees the account vanish before it unmounts.
export const AccountContext = createContext<User | null>(null);

/** The signed-in user, for screens that exist only once signed in. */
export function useAccount(): User {
  const account = use(AccountContext);
  if (!account) throw new Error('This screen needs a signed-in account.');
  return account;
}
