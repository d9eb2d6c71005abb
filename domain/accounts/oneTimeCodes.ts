import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { CODE, RESEND_AFTER_SECONDS, WRONG_CODE_DELAY } from '@/constants/signIn';
import type { RefusalReason } from '@/locales';

type SentCode = {
  hash: string;
  sentAt: Date;
  /** By all callers. */
  wrongGuesses: number;
  /** The attempt that spent it. */
  spentBy: string | null;
};

/** One caller's failures in a row, of which `wrongGuesses` were at the code with `codeHash`. */
type Guesser = {
  caller: string;
  failures: number;
  waitUntil: Date | null;
  codeHash: string;
  wrongGuesses: number;
};

/** One identifier's last hour of codes, oldest first. Only the newest can work. */
export type CodeHistory = { sent: SentCode[]; guessers: Guesser[] };

type Guess = { hash: string; attempt: string; caller: string };

/** Bounds the document. Whoever drops out is still held by each code's ceiling. */
const MAX_GUESSERS = 300;
export type CodeRefusal = { reason: RefusalReason; values?: { count: number; context?: 'usable' } };

/** The history to store, which a refusal can change too. */
type CodeOutcome = { history: CodeHistory; refused?: CodeRefusal };

export const NO_CODES: CodeHistory = { sent: [], guessers: [] };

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

/** When the hour's allowance has room again. */
function nextSendingAt(sent: SentCode[]): Date {
  return addHours(sent.at(-CODE.perHour)?.sentAt ?? 0, 1);
}

export function addCode(history: CodeHistory, hash: string, now: Date): CodeOutcome {
  const sent = history.sent.filter(({ sentAt }) => addHours(sentAt, 1) > now);
  if (nextSendingAt(sent) > now) {
    const newest = sent.at(-1);
    const isUsable = newest?.spentBy === null && newest.wrongGuesses < CODE.guessesInAll;
    const wait = minutesUntil(nextSendingAt(sent), now);
    return {
      history,
      refused: { reason: 'too_many_codes', values: isUsable ? { ...wait, context: 'usable' } : wait },
    };
  }
  return { history: { ...history, sent: [...sent, { hash, sentAt: now, wrongGuesses: 0, spentBy: null }] } };
}

/** A code that could not be sent uses up nothing, and the one before it works again. */
export function withdrawCode(history: CodeHistory, hash: string): CodeHistory {
  return { ...history, sent: history.sent.filter((code) => code.hash !== hash || code.spentBy !== null) };
}

/** A spent code no longer answers the attempt that spent it. */
export function withoutRetries(history: CodeHistory): CodeHistory {
  return { ...history, sent: history.sent.map((code) => ({ ...code, spentBy: code.spentBy && 'nobody' })) };
}

function guesserOf({ guessers }: CodeHistory, caller: string, codeHash: string): Guesser {
  const known = guessers.find((guesser) => guesser.caller === caller);
  if (known?.codeHash === codeHash) return known;
  return { caller, failures: 0, waitUntil: null, ...known, codeHash, wrongGuesses: 0 };
}

function afterFailure(guesser: Guesser, now: Date): Guesser {
  const failures = guesser.failures + 1;
  const doublings = failures - WRONG_CODE_DELAY.afterFailures;
  const waitUntil =
    doublings < 0 ? null : addMinutes(now, Math.min(2 ** doublings, WRONG_CODE_DELAY.maxMinutes));
  return { ...guesser, failures, waitUntil, wrongGuesses: guesser.wrongGuesses + 1 };
}

/** A right guess spends the code. Guesses and waits are each caller's own, so a stranger's never keep the owner out. */
export function guessCode(history: CodeHistory, { hash, attempt, caller }: Guess, now: Date): CodeOutcome {
  const { sent } = history;
  const refuse = (reason: RefusalReason, values?: CodeRefusal['values']): CodeOutcome => ({
    history,
    refused: { reason, values },
  });
  const newest = sent.at(-1);
  if (!newest) return refuse('code_expired');
  const guesser = guesserOf(history, caller, newest.hash);
  const others = history.guessers.filter((other) => other.caller !== caller);

  if (guesser.waitUntil && guesser.waitUntil > now)
    return refuse('code_delayed', minutesUntil(guesser.waitUntil, now));
  // The hour's last code lasts until another can be sent.
  if (addMinutes(newest.sentAt, CODE.minutes) <= now && nextSendingAt(sent) <= now)
    return refuse('code_expired');
  if (newest.spentBy)
    return newest.spentBy === attempt && newest.hash === hash ? { history } : refuse('code_expired');
  if (guesser.wrongGuesses >= CODE.guesses || newest.wrongGuesses >= CODE.guessesInAll)
    return refuse('code_exhausted');
  if (newest.hash === hash)
    return { history: { sent: changeNewest(history, { spentBy: attempt }), guessers: others } };
  if (sent.some((code) => code.hash === hash)) return refuse('code_replaced');

  const failed = afterFailure(guesser, now);
  return {
    history: {
      sent: changeNewest(history, { wrongGuesses: newest.wrongGuesses + 1 }),
      guessers: [...others, failed].slice(-MAX_GUESSERS),
    },
    refused: { reason: failed.wrongGuesses < CODE.guesses ? 'code_wrong' : 'code_exhausted' },
  };
}
