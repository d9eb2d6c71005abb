import { subMinutes } from 'date-fns/subMinutes';
import { randomInt, randomUUID } from 'node:crypto';
import { sampleUser } from '@/dev/sampleDocuments';
import { codesRef } from '@/functions/src/accounts/codes';
import { createAccount } from '@/functions/src/accounts/createAccount';
import { table } from '@/functions/src/platform/collections';
import type { Role, User } from '@/types/user';
import { call } from './calls';
import { lastCodeSentTo, messagesTo } from './mailbox';

export const newEmail = () => `${randomUUID()}@example.com`;
export const newMobile = () => `+4074${randomInt(1_000_000, 10_000_000)}`;

/** An account that can sign in with a code sent to its e-mail. */
export async function addAccount(fields: Partial<User> = {}) {
  const user = { ...sampleUser({ language: 'en', ...fields }), email: newEmail() };
  await createAccount(user);
  return user;
}

export async function wrongCodeFor(identifier: string) {
  const sent = JSON.stringify(await messagesTo(identifier));
  return [...'0123456789'].map((digit) => digit.repeat(6)).find((code) => !sent.includes(code))!;
}

/** Back-dates an identifier's codes and its wait, as if that many minutes had passed. */
export async function passMinutes(identifier: string, minutes: number) {
  const { sent, guessers } = (await codesRef(identifier).get()).data()!;
  await codesRef(identifier).update({
    sent: sent.map((code) => ({ ...code, sentAt: subMinutes(code.sentAt, minutes) })),
    guessers: guessers.map((one) => ({
      ...one,
      waitUntil: one.waitUntil && subMinutes(one.waitUntil, minutes),
    })),
  });
}

export async function proofOf(identifier: string) {
  await call(null, 'requestCode', { identifier, language: 'en' });
  return { identifier, code: (await lastCodeSentTo(identifier))! };
}

/** The uid and claims inside a custom token. */
export const payloadOf = ({ token }) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());

export async function signUpAs(role: Role, identifier: string, displayName = 'Alt Nume') {
  const signUp = { role, displayName, phone: '0722000111', acceptsTerms: true };
  const { uid } = payloadOf(await call(null, 'verifyCode', { ...(await proofOf(identifier)), signUp }));
  return (await table('users').doc(uid).get()).data()!;
}
