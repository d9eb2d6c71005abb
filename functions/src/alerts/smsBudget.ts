import { addDays } from 'date-fns/addDays';
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { BUDGET_SHARES } from '@/constants/alerts';
import type { Priority } from '@/domain/alerts/timing';
import { oneAtATime } from '@/utils/oneAtATime';
import { wallClock } from '@/utils/romanianTime';
import { sendBySmtp } from '../email/sendBySmtp';
import { lowBudgetEmail } from '../email/templates/lowBudget';
import { isUnanswered } from '../gateways/unanswered';
import { table, type Collections } from '../platform/collections';
import { logFailure } from '../platform/log';
import { settings } from '../platform/settings';
import { Work } from '../platform/work';

type BudgetRef = DocumentReference<Collections['smsBudgets']>;

// Every text of the day counts on one document. Run together, these transactions would only undo each other.
const inTurn = oneAtATime();

function spend(
  ref: BudgetRef,
  priority: Priority,
): Promise<{ isGranted: boolean; spent: number; mustTell: boolean }> {
  const fits = (count: number, claim: Priority): boolean =>
    count <= settings().SMS_ALERTS_PER_DAY * BUDGET_SHARES[claim];
  return Work.run(async (work) => {
    const before = (await work.read(ref)) ?? { spent: 0, isOperatorTold: false };
    const isGranted = fits(before.spent + 1, priority);
    const spent = before.spent + Number(isGranted);
    const mustTell = !before.isOperatorTold && !fits(spent + 1, 'other');
    if (isGranted || mustTell)
      work.set(ref, {
        spent,
        isOperatorTold: before.isOperatorTold || mustTell,
        expireAt: addDays(work.now, 2),
      });
    return { isGranted, spent, mustTell };
  });
}

async function tellOperator(ref: BudgetRef, spent: number): Promise<void> {
  const { SUPPORT_EMAIL, SMS_ALERTS_PER_DAY: budget } = settings();
  try {
    await sendBySmtp(SUPPORT_EMAIL, lowBudgetEmail({ spent, budget }));
  } catch (error) {
    logFailure('low budget e-mail', error);
    // The next text tries again.
    if (!isUnanswered(error)) await ref.update({ isOperatorTold: false });
  }
}

/** Sends a text if the day's budget has room for its priority. One that the gateway refuses costs nothing. */
export async function withinBudget(
  priority: Priority,
  now: Date,
  send: () => Promise<void>,
): Promise<'sent' | 'unaffordable'> {
  const ref = table('smsBudgets').doc(wallClock(now).day);
  const { isGranted, spent, mustTell } = await inTurn(() => spend(ref, priority));
  const [sending] = await Promise.allSettled([isGranted && send(), mustTell && tellOperator(ref, spent)]);
  if (sending.status === 'fulfilled') return isGranted ? 'sent' : 'unaffordable';
  if (!isUnanswered(sending.reason)) await inTurn(() => ref.update({ spent: FieldValue.increment(-1) }));
  throw sending.reason;
}
