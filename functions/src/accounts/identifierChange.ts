import { addDays } from 'date-fns/addDays';
import { randomBytes } from 'node:crypto';
import { boolean, object } from 'yup';
import { CHANGE_WAIT_DAYS } from '@/constants/signIn';
import {
  identifierField,
  identifierKind,
  identifiersOf,
  needsContactPhone,
  vouchingIdentifiers,
} from '@/domain/accounts/identifiers';
import { proofSchema } from '@/domain/accounts/schema';
import type { PendingChange, User } from '@/types/user';
import { storeProfile } from '../directory/storeProfile';
import { longCall, transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { forEachFound } from '../platform/forEachFound';
import { refusal } from '../platform/refusal';
import { scheduled } from '../platform/schedule';
import { Work } from '../platform/work';
import { callerOf } from './caller';
import { tellOutcome, warnOfChange } from './changeMessages';
import { redeemCode } from './codes';
import { storeAccount } from './createAccount';
import { identifierRef, isTaken } from './identifiers';
import { inheritRecord, keepRecord } from './keptRecords';
import { endLinks } from './sessions';
import { stopChangeUrl, stopHashOf } from './stopChange';

const MEMBERS = { who: 'member', perHour: 30 } as const;

async function currentUser(work: Work, { id }: User): Promise<User> {
  const user = await work.read(table('users').doc(id));
  if (!user) throw refusal('unauthenticated', 'signed_out');
  return user;
}

async function refuseIfTaken(work: Work, identifier: string): Promise<void> {
  if (await isTaken(work, identifier)) throw refusal('already-exists', 'identifier_taken');
}

function newStopToken(): string {
  return randomBytes(12).toString('hex');
}

function storePending(work: Work, { id }: User, pendingChange: PendingChange | null): void {
  work.update(table('users').doc(id), { pendingChange });
}

/** Moves sign-in, alerts, the contact number and, if wished, the public one. Their copies follow. */
async function applyChange(work: Work, user: User, { identifier, alsoPublic }: PendingChange): Promise<void> {
  const kind = identifierKind(identifier);
  const old = user[kind];
  const phone = needsContactPhone(identifier) ? null : identifier;
  if (old) {
    work.delete(identifierRef(old));
    await keepRecord(work, user, [old]);
  }
  storeAccount(work, { ...user, [kind]: identifier, phone: phone ?? user.phone, pendingChange: null });
  await inheritRecord(work, user, identifier);
  const profile = alsoPublic && (await work.read(table('installers').doc(user.id)));
  if (profile && phone) await storeProfile(work, profile, { ...profile, phone });
}

// Each code comes from `requestCode`.

export const addIdentifier = longCall(
  { name: 'addIdentifier', ...MEMBERS, schema: proofSchema },
  async (caller, proof, { rawRequest }) => {
    const { identifier } = proof;
    const kind = identifierKind(identifier);
    if (caller[kind] === identifier) return;
    const token = newStopToken();
    const before = await redeemCode(proof, callerOf(rawRequest), async (work) => {
      const user = await currentUser(work, caller);
      if (user[kind]) throw refusal('failed-precondition', 'identifier_already_set');
      await refuseIfTaken(work, identifier);
      storeAccount(work, {
        ...user,
        [kind]: identifier,
        added: { identifier, at: work.now, stopHash: stopHashOf(token) },
      });
      await inheritRecord(work, user, identifier);
      return user;
    });
    await warnOfChange(before, identifier, stopChangeUrl(token, before.language));
  },
);

/** It only starts a wait, or whoever borrows a signed-in phone could lock its owner out. */
export const changeIdentifier = longCall(
  {
    name: 'changeIdentifier',
    ...MEMBERS,
    schema: proofSchema.shape({ alsoPublic: boolean().default(false) }),
  },
  async (caller, { alsoPublic, ...proof }, { rawRequest }) => {
    const { identifier } = proof;
    if (caller.pendingChange?.identifier === identifier) return;
    const token = newStopToken();
    const user = await redeemCode(proof, callerOf(rawRequest), async (work) => {
      const current = await currentUser(work, caller);
      if (identifiersOf(current).includes(identifier))
        throw refusal('already-exists', 'identifier_unchanged');
      await refuseIfTaken(work, identifier);
      const dueAt = addDays(work.now, CHANGE_WAIT_DAYS);
      storePending(work, current, { identifier, alsoPublic, dueAt, stopHash: stopHashOf(token) });
      return current;
    });
    if (await warnOfChange(user, identifier, stopChangeUrl(token, user.language))) return;
    // A wait that nobody was told of would protect nobody.
    await Work.run(async (work) => storePending(work, user, null));
    throw refusal('unavailable', 'warning_not_sent');
  },
);

export const confirmIdentifierChange = longCall(
  {
    name: 'confirmIdentifierChange',
    ...MEMBERS,
    schema: proofSchema.shape({ changingTo: identifierField() }),
  },
  async (caller, { changingTo, ...proof }, { rawRequest }) => {
    await redeemCode(proof, callerOf(rawRequest), async (work) => {
      const user = await currentUser(work, caller);
      // Another device may have put a change of its own in place of the one that the owner saw.
      if (user.pendingChange?.identifier !== changingTo)
        throw refusal('failed-precondition', 'no_change_waiting');
      if (!vouchingIdentifiers(user, work.now).includes(proof.identifier))
        throw refusal('permission-denied', 'identifier_cannot_vouch');
      await refuseIfTaken(work, user.pendingChange.identifier);
      await applyChange(work, user, user.pendingChange);
    });
    await endLinks(caller.id);
  },
);

export const cancelIdentifierChange = transactionCall(
  { name: 'cancelIdentifierChange', ...MEMBERS, schema: object() },
  async (work, caller) => storePending(work, caller, null),
);

async function endWait(
  work: Work,
  userId: string,
): Promise<{ user: User; identifier: string; isDone: boolean } | null> {
  const user = await work.read(table('users').doc(userId));
  const change = user?.pendingChange;
  if (!change || change.dueAt > work.now) return null;
  // A suspended account keeps its identifier, which would otherwise be free to sign up afresh.
  const isDone = !user.suspension && !(await isTaken(work, change.identifier));
  if (isDone) await applyChange(work, user, change);
  else storePending(work, user, null);
  return { user, identifier: change.identifier, isDone };
}

export const finishIdentifierChanges = scheduled('finishIdentifierChanges', 'every 10 minutes', (now) =>
  forEachFound(table('users').where('pendingChange.dueAt', '<=', now), async ({ id }) => {
    const ended = await Work.run((work) => endWait(work, id));
    if (ended?.isDone) await endLinks(id);
    if (ended) await tellOutcome(ended.user, ended.identifier, ended.isDone ? 'done' : 'failed');
  }),
);
