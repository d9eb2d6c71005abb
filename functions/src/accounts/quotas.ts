import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { CODE, SMS_RESERVE } from '@/constants/signIn';
import { table, type Collections } from '../platform/collections';
import { keyedHash } from '../platform/keyedHash';
import { refusal } from '../platform/refusal';
import { settings } from '../platform/settings';

type Quota = { name: string; periodMs: number; cap: number };
type Refund = () => Promise<unknown>;

function counterOf({ name, periodMs }: Quota): {
  ref: DocumentReference<Collections['signInQuotas']>;
  expireAt: Date;
} {
  const period = Math.floor(Date.now() / periodMs);
  return {
    ref: table('signInQuotas').doc(keyedHash('quota', name, String(period))),
    expireAt: new Date((period + 1) * periodMs),
  };
}

async function hasRoom(quota: Quota): Promise<boolean> {
  return ((await counterOf(quota).ref.get()).data()?.count ?? 0) < quota.cap;
}

// Counting before looking lets no more than the cap through, with no transaction for callers to queue on.
async function spend(quota: Quota): Promise<Refund | null> {
  const { ref, expireAt } = counterOf(quota);
  await ref.set({ count: FieldValue.increment(1), expireAt }, { merge: true });
  if (((await ref.get()).data()?.count ?? 0) > quota.cap) return null;
  return () => ref.update({ count: FieldValue.increment(-1) });
}

/** A caller may send every guess that their codes allow, and a sign-up after each. */
export async function spendCallerQuota(caller: string, on: 'codes' | 'guesses'): Promise<void> {
  const cap = settings().CODES_PER_CALLER_HOUR * (on === 'codes' ? 1 : CODE.guesses + 1);
  if (!(await spend({ name: `${on} ${caller}`, periodMs: millisecondsInHour, cap })))
    throw refusal('resource-exhausted', 'too_many_calls');
}

function daily(name: string, cap: number): Quota {
  return { name, cap, periodMs: millisecondsInDay };
}

/**
 * The day's last texts are for existing accounts. With no refund, nothing was spent and nothing may be sent.
 * A number with no account is refused exactly when one with an account would be.
 */
export async function spendSmsQuota(
  caller: string,
  hasAccount: () => Promise<boolean>,
): Promise<{ refund: Refund | null; isReserve: boolean }> {
  const cap = settings().SMS_CODES_PER_DAY;
  const forAnyone = Math.max(1, Math.floor(cap * (1 - SMS_RESERVE.share)));
  const refund = await spend(daily('sms', forAnyone));
  if (refund) return { refund, isReserve: false };

  const [own, shared] = [
    daily(`sms reserve ${caller}`, SMS_RESERVE.perCaller),
    daily('sms reserve', cap - forAnyone),
  ];
  const paused = refusal('resource-exhausted', 'sms_paused');
  const refundOwn = await spend(own);
  if (!refundOwn || !(await hasRoom(shared))) throw paused;
  if (!(await hasAccount())) return { refund: null, isReserve: true };
  const refundShared = await spend(shared);
  if (!refundShared) throw paused;
  return { refund: () => Promise.all([refundOwn(), refundShared()]), isReserve: true };
}
