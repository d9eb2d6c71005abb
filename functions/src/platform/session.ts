import type { User } from '@/types/user';

export type Claims = Record<string, unknown>;

/** A token works for up to an hour after a deletion or a sign-out, so only the live document counts. The rules ask the same. */
export function isSessionOf({ role, sessions }: User, claims: Claims): boolean {
  if (role !== claims.role) return false;
  return !sessions || claims.epoch === sessions.epoch || claims.device === sessions.keptDevice;
}
