import type { User } from '@/types/user';
import { auth } from '../platform/auth';

function unless(expectedCode: string): (error: { code?: string }) => void {
  return (error) => {
    if (error.code !== expectedCode) throw error;
  };
}

/** Auth is outside the transaction that makes an account, so every sign-in repeats this. */
export async function ensureAuthUser({ id, role }: User): Promise<void> {
  await auth.createUser({ uid: id }).catch(unless('auth/uid-already-exists'));
  await auth.setCustomUserClaims(id, { role });
}

export async function deleteAuthUser(userId: string): Promise<void> {
  await auth.deleteUser(userId).catch(unless('auth/user-not-found'));
}
