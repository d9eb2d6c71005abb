import { addDays } from 'date-fns/addDays';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { HttpsError } from 'firebase-functions/https';
import { randomInt, randomUUID } from 'node:crypto';
import { CODE } from '@/constants/signIn';
import {
  addCode,
  guessCode,
  NO_CODES,
  wasJustSent,
  withdrawCode,
  withoutRetries,
  type CodeHistory,
  type CodeRefusal,
} from '@/domain/accounts/oneTimeCodes';
import { translatorFor } from '@/locales';
import type { CallResult } from '@/types/calls';
import type { Language, Proof } from '@/types/user';
import { signInCodeEmail } from '../email/templates/signInCode';
import { table, type Collections } from '../platform/collections';
import { identifierHash, keyedHash } from '../platform/keyedHash';
import { refusal } from '../platform/refusal';
import { Work } from '../platform/work';
import { channelTo } from './channel';
import { spendCallerQuota } from './quotas';

export function codesRef(identifier: string): DocumentReference<Collections['signInCodes']> {
  return table('signInCodes').doc(identifierHash(identifier));
}

async function readHistory(work: Work, identifier: string): Promise<CodeHistory> {
  return { ...NO_CODES, ...(await work.read(codesRef(identifier))) };
}

function storeHistory(work: Work, identifier: string, history: CodeHistory): void {
  work.set(codesRef(identifier), { ...history, expireAt: addDays(work.now, 1) });
}

function errorOf({ reason, values }: CodeRefusal): HttpsError {
  // Only the refusals that ask for a wait carry values.
  return refusal(values ? 'resource-exhausted' : 'invalid-argument', reason, values);
}

/** A known identifier and an unknown one get the same reply. */
export async function sendCode(
  identifier: string,
  language: Language,
  caller: string,
  { unlessJustSent = false } = {},
): Promise<CallResult<'requestCode'>> {
  await spendCallerQuota(caller, 'codes');
  const send = channelTo(identifier, caller);
  const code = String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, '0');
  const hash = keyedHash('code', identifier, code);

  const isNeeded = await Work.run(async (work) => {
    const before = await readHistory(work, identifier);
    if (unlessJustSent && wasJustSent(before, work.now)) return false;
    const { history, refused } = addCode(before, hash, work.now);
    if (refused) throw errorOf(refused);
    storeHistory(work, identifier, history);
    return true;
  });
  if (!isNeeded) return { isForAccountsOnly: false };

  const sms = translatorFor(language)('account.message.sms', { code, minutes: CODE.minutes });
  const outcome = await send({ email: signInCodeEmail(code, language), sms }).catch(
    async (error: unknown) => {
      await Work.run(async (work) =>
        storeHistory(work, identifier, withdrawCode(await readHistory(work, identifier), hash)),
      );
      throw error;
    },
  );
  // It may still arrive, so it stays good.
  if (outcome === 'unanswered') throw refusal('unavailable', 'code_not_sent', { context: outcome });
  return { isForAccountsOnly: outcome === 'if_known' };
}

/** A device that has just signed in could otherwise repeat its attempt for a new token. */
export async function endRetries(work: Work, identifier: string): Promise<void> {
  storeHistory(work, identifier, withoutRetries(await readHistory(work, identifier)));
}

/**
 * Runs `whenProved` in the transaction that spends a right code. If it throws or resolves to null,
 * the code stays usable.
 */
export async function redeemCode<T>(
  { identifier, code, attemptId = randomUUID() }: Proof & { attemptId?: string },
  caller: string,
  whenProved: (work: Work) => Promise<T>,
): Promise<T> {
  await spendCallerQuota(caller, 'guesses');
  const guess = {
    hash: keyedHash('code', identifier, code),
    attempt: keyedHash('attempt', attemptId),
    caller: keyedHash('guesser', identifier, caller),
  };
  const outcome = await Work.run(async (work): Promise<{ refused: CodeRefusal } | { result: T }> => {
    const before = await readHistory(work, identifier);
    const { history, refused } = guessCode(before, guess, work.now);
    if (history !== before) storeHistory(work, identifier, history);
    // Thrown here, a refusal would undo the count of wrong guesses.
    if (refused) return { refused };
    const result = await whenProved(work);
    if (result === null) storeHistory(work, identifier, { ...history, sent: before.sent });
    return { result };
  });
  if ('refused' in outcome) throw errorOf(outcome.refused);
  return outcome.result;
}
