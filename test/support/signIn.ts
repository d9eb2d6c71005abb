import { randomInt, randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import { sampleUser } from '@/dev/sampleDocuments';
import { codesRef } from '@/functions/src/accounts/codes';
import { createAccount } from '@/functions/src/accounts/createAccount';
import type { User } from '@/types/user';
import { messagesTo } from './mailbox';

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
  const { sent, waitUntil } = (await codesRef(identifier).get()).data()!;
  await codesRef(identifier).update({
    sent: sent.map((code) => ({ ...code, sentAt: subMinutes(code.sentAt, minutes) })),
    waitUntil: waitUntil && subMinutes(waitUntil, minutes),
  });
}
