import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { CODE, RESEND_AFTER_SECONDS, WRONG_CODE_DELAY } from '@/constants/signIn';
import type { RefusalReason } from '@/locales';

type SentCode = {
  hash: string;
  sentAt: Date;
  wrongGuesses: number;
  /** The attempt that spent it. */
  spentBy: string | null;
};

/** One identifier's last hour of codes, oldest first. Only the newest can work. */
export type CodeHistory = { sent: SentCode[]; failures: number; waitUntil: Date | null };

type Guess = { hash: string; attempt: string };
export type CodeRefusal = { reason: RefusalReason; values?: { count: number } };

/** The history to store, which a refusal can change too. */
type CodeOutcome = { history: CodeHistory; refused?: CodeRefusal };

export const NO_CODES: CodeHistory = { sent: [], failures: 0, waitUntil: null };

/** Whether a refusal means that the code in hand will never work. */
export function needsNewCode(reason: RefusalReason | undefined): boolean {
  return reason === 'code_expired' || reason === 'code_exhausted' || reason === 'code_replaced';
}

function minutesUntil(moment: Date, now: Date): { count: number } {
  return { count: differenceInMinutes(moment, now, { roundingMethod: 'ceil' }) };
}

function changeNewest({ sent }: CodeHistory, change: Partial<SentCode>): SentCode[] {
  return sent.map((code) => (code === sent.at(-1) ? { ...code, ...change } : code));
}

/** Whether an untried code is still on its way. */
export function wasJustSent({ sent }: CodeHistory, now: Date): boolean {
  const newest = sent.at(-1);
  return (
    newest?.spentBy === null &&
    newest.wrongGuesses === 0 &&
    now < addSeconds(newest.sentAt, RESEND_AFTER_SECONDS)
  );
}

export function addCode(history: CodeHistory, hash: string, now: Date): CodeOutcome {
  const sent = history.sent.filter(({ sentAt }) => addHours(sentAt, 1) > now);
  const blocking = sent.at(-CODE.perHour);
  if (blocking) {
    const values = minutesUntil(addHours(blocking.sentAt, 1), now);
    return { history, refused: { reason: 'too_many_codes', values } };
  }
  return { history: { ...history, sent: [...sent, { hash, sentAt: now, wrongGuesses: 0, spentBy: null }] } };
}

/** A code that could not be sent uses up nothing, and the one before it works again. */
export function withdrawCode(history: CodeHistory, hash: string): CodeHistory {
  return { ...history, sent: history.sent.filter((code) => code.hash !== hash || code.spentBy !== null) };
}

function countFailure(history: CodeHistory, wrongGuesses: number, now: Date): CodeOutcome {
  const failures = history.failures + 1;
  const doublings = failures - WRONG_CODE_DELAY.afterFailures;
  const waitUntil =
    doublings < 0 ? null : addMinutes(now, Math.min(2 ** doublings, WRONG_CODE_DELAY.maxMinutes));
  return {
    history: { sent: changeNewest(history, { wrongGuesses }), failures, waitUntil },
    refused: { reason: wrongGuesses < CODE.guesses ? 'code_wrong' : 'code_exhausted' },
  };
}

/** A right guess spends the code. */
export function guessCode(history: CodeHistory, { hash, attempt }: Guess, now: Date): CodeOutcome {
  const { sent, waitUntil } = history;
  const refuse = (reason: RefusalReason, values?: CodeRefusal['values']): CodeOutcome => ({
    history,
    refused: { reason, values },
  });
  const newest = sent.at(-1);
  if (waitUntil && waitUntil > now) return refuse('code_delayed', minutesUntil(waitUntil, now));
  if (!newest || addMinutes(newest.sentAt, CODE.minutes) <= now) return refuse('code_expired');
  if (newest.spentBy)
    return newest.spentBy === attempt && newest.hash === hash ? { history } : refuse('code_expired');
  if (newest.wrongGuesses >= CODE.guesses) return refuse('code_exhausted');
  if (newest.hash === hash)
    return { history: { ...NO_CODES, sent: changeNewest(history, { spentBy: attempt }) } };
  if (sent.some((code) => code.hash === hash)) return refuse('code_replaced');
  return countFailure(history, newest.wrongGuesses + 1, now);
}
