import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { FieldValue } from 'firebase-admin/firestore';
import { CODE } from '@/constants/signIn';
import type { RefusalReason } from '@/locales';
import { table } from '../platform/collections';
import { keyedHash } from '../platform/keyedHash';
import { refusal } from '../platform/refusal';
import { settings } from '../platform/settings';

type Quota = { name: string; periodMs: number; cap: number; reason: RefusalReason };
type Refund = () => Promise<unknown>;

// Counting before looking lets no more than the cap through, with no transaction for callers to queue on.
async function spend({ name, periodMs, cap, reason }: Quota): Promise<Refund> {
  const period = Math.floor(Date.now() / periodMs);
  const ref = table('signInQuotas').doc(keyedHash('quota', name, String(period)));
  await ref.set(
    { count: FieldValue.increment(1), expireAt: new Date((period + 1) * periodMs) },
    { merge: true },
  );
  if (((await ref.get()).data()?.count ?? 0) > cap) throw refusal('resource-exhausted', reason);
  return () => ref.update({ count: FieldValue.increment(-1) });
}

/** A caller may send every guess that their codes allow, and a sign-up after each. */
export function spendCallerQuota(caller: string, on: 'codes' | 'guesses'): Promise<Refund> {
  const cap = settings().CODES_PER_CALLER_HOUR * (on === 'codes' ? 1 : CODE.guesses + 1);
  return spend({ name: `${on} ${caller}`, periodMs: millisecondsInHour, cap, reason: 'too_many_calls' });
}

export function spendSmsQuota(): Promise<Refund> {
  const cap = settings().SMS_CODES_PER_DAY;
  return spend({ name: 'sms', periodMs: millisecondsInDay, cap, reason: 'sms_paused' });
}
