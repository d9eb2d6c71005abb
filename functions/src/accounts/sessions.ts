import { randomUUID } from 'node:crypto';
import { boolean, object } from 'yup';
import { identifierKind, identifiersOf, recentlyAdded } from '@/domain/accounts/identifiers';
import type { User } from '@/types/user';
import { deviceRef, devicesOf } from '../alerts/devices';
import { longCall } from '../platform/calls';
import { table } from '../platform/collections';
import { auth } from '../platform/auth';
import { forEachFound } from '../platform/forEachFound';
import { refusal } from '../platform/refusal';
import { isSessionOf, type Claims } from '../platform/session';
import { Work } from '../platform/work';
import { endRetries } from './codes';
import { identifierRef } from './identifiers';
import { keepRecord } from './keptRecords';

/** Claims inside a custom token stay through every refresh, and so mark one sign-in for as long as it lasts. */
export function sessionClaims({ sessions }: User): Claims {
  return { epoch: sessions?.epoch ?? 0, device: randomUUID() };
}

/** Ends every session but that of `keptDevice`, and any change of identifier that one of them may have begun. */
export async function endSessions(work: Work, user: User, keptDevice: string | null): Promise<void> {
  const epoch = (user.sessions?.epoch ?? 0) + 1;
  work.update(table('users').doc(user.id), { sessions: { epoch, keptDevice }, pendingChange: null });
  for (const { token } of await work.list(devicesOf(user.id))) work.delete(deviceRef(token));
  await Promise.all(identifiersOf(user).map((identifier) => endRetries(work, identifier)));
}

export async function removeRecentlyAdded(work: Work, user: User): Promise<void> {
  const added = recentlyAdded(user, work.now);
  if (!added) return;
  work.delete(identifierRef(added));
  work.update(table('users').doc(user.id), { [identifierKind(added)]: null });
  await keepRecord(work, user, [added]);
}

/** The links in messages already sent would let their holder read jobs and apply. */
export async function endLinks(userId: string): Promise<void> {
  await forEachFound(table('alertLinks').where('userId', '==', userId), ({ ref }) => ref.delete());
}

// These have no rate, or whoever holds the lost phone could use it up.
const ACCESS = { who: 'account', perHour: Infinity } as const;

export const renewSession = longCall(
  { name: 'renewSession', ...ACCESS, schema: object() },
  async (caller) => ({
    token: await auth.createCustomToken(caller.id, sessionClaims(caller)),
  }),
);

export const signOutElsewhere = longCall(
  { name: 'signOutElsewhere', ...ACCESS, schema: object({ removeAdded: boolean() }) },
  async ({ id }, { removeAdded }, request) => {
    const claims: Claims = request.auth?.token ?? {};
    await Work.run(async (work) => {
      const user = await work.read(table('users').doc(id));
      if (!user || !isSessionOf(user, claims)) throw refusal('unauthenticated', 'signed_out');
      if (removeAdded) await removeRecentlyAdded(work, user);
      await endSessions(work, user, typeof claims.device === 'string' ? claims.device : null);
    });
    await endLinks(id);
  },
);
