import { randomUUID } from 'node:crypto';
import type { InferType } from 'yup';
import { DEFAULT_ALERTS } from '@/constants/alerts';
import { FORMAT_VERSION } from '@/constants/app';
import { identifierKind } from '@/domain/accounts/identifiers';
import { requestCodeSchema, verifyCodeSchema } from '@/domain/accounts/schema';
import type { User } from '@/types/user';
import { publicCall } from '../platform/calls';
import { auth } from '../platform/auth';
import type { Work } from '../platform/work';
import { ensureAuthUser } from './authUser';
import { callerOf } from './caller';
import { redeemCode, sendCode } from './codes';
import { storeAccount } from './createAccount';
import { ownerOf } from './identifiers';
import { inheritRecord } from './keptRecords';
import { inheritedSuspension } from './keptSuspensions';
import { sessionClaims } from './sessions';

async function register(
  work: Work,
  { identifier, signUp, language }: InferType<typeof verifyCodeSchema>,
): Promise<User | null> {
  if (!signUp) return null;
  const user: User = {
    id: randomUUID(),
    role: signUp.role,
    displayName: signUp.displayName,
    phone: signUp.phone,
    provedPhone: null,
    email: null,
    [identifierKind(identifier)]: identifier,
    language,
    alerts: DEFAULT_ALERTS,
    moderator: false,
    suspension: await inheritedSuspension(work, identifier),
    formatVersion: FORMAT_VERSION,
    createdAt: work.now,
  };
  storeAccount(work, user);
  await inheritRecord(work, user, identifier);
  return user;
}

export const requestCode = publicCall(
  { name: 'requestCode', schema: requestCodeSchema },
  ({ identifier, language }, { rawRequest }) => sendCode(identifier, language, callerOf(rawRequest)),
);

export const verifyCode = publicCall(
  { name: 'verifyCode', schema: verifyCodeSchema },
  async (input, { rawRequest }) => {
    const user = await redeemCode(
      input,
      callerOf(rawRequest),
      async (work) => (await ownerOf(work, input.identifier)) ?? register(work, input),
    );
    if (!user) return { needsSignUp: true };
    await ensureAuthUser(user);
    // The role stays out of it: a claim inside the token would outlive any change to the stored one.
    return { token: await auth.createCustomToken(user.id, user.sessions && sessionClaims(user)) };
  },
);
