import { randomUUID } from 'node:crypto';
import type { InferType } from 'yup';
import { DEFAULT_ALERTS } from '@/constants/alerts';
import { FORMAT_VERSION } from '@/constants/app';
import { requestCodeSchema, verifyCodeSchema } from '@/domain/accounts/schema';
import { identifierKind } from '@/domain/accounts/identifiers';
import type { User } from '@/types/user';
import { inheritedSuspension } from './keptSuspensions';
import { publicCall } from '../platform/calls';
import { auth } from '../platform/firebase';
import type { Work } from '../platform/work';
import { ensureAuthUser } from './authUser';
import { callerOf } from './caller';
import { redeemCode, sendCode } from './codes';
import { storeAccount } from './createAccount';
import { ownerOf } from './identifiers';
import { identifierHash } from '../platform/keyedHash';
import { spendCallerQuota } from './quotas';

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
    suspension: await inheritedSuspension(work, identifierHash(identifier)),
    formatVersion: FORMAT_VERSION,
    createdAt: work.now,
  };
  storeAccount(work, user);
  return user;
}

export const requestCode = publicCall(
  { name: 'requestCode', schema: requestCodeSchema },
  async ({ identifier, language }, { rawRequest }) => {
    await spendCallerQuota(callerOf(rawRequest), 'codes');
    await sendCode(identifier, language);
  },
);

export const verifyCode = publicCall(
  { name: 'verifyCode', schema: verifyCodeSchema },
  async (input, { rawRequest }) => {
    await spendCallerQuota(callerOf(rawRequest), 'guesses');
    const user = await redeemCode(
      input,
      async (work) => (await ownerOf(work, input.identifier)) ?? register(work, input),
    );
    if (!user) return { needsSignUp: true };
    await ensureAuthUser(user);
    // With no claims of its own: one inside the token would outlive any change to the stored claim.
    return { token: await auth.createCustomToken(user.id) };
  },
);
