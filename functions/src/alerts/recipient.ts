import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { ALERT_KINDS } from '@/domain/alerts/kinds';
import { isNews } from '@/domain/alerts/timing';
import { isIn } from '@/domain/lifecycle/state';
import type { Alert } from '@/types/alert';
import type { User } from '@/types/user';
import { isBlockedBetween } from '../blocks/lookUp';
import { table } from '../platform/collections';
import { Work } from '../platform/work';

/** An alert held back by quiet hours or a failure may outlive what it tells of. */
async function isStale(
  { kind, targetId, applicationId, userId, createdAt }: Alert,
  now: Date,
): Promise<boolean> {
  const { trueWhile } = ALERT_KINDS[kind];
  if (!trueWhile || differenceInMinutes(now, createdAt) < 1) return false;
  return Work.run(async (work) => {
    const request = await work.read(table('requests').doc(targetId));
    if (!request?.householdId) return true;
    const application = applicationId && (await work.read(table('applications').doc(applicationId)));
    if (!isIn({ request, application: application || null }, trueWhile, now)) return true;
    // A block ends a job's state, except for an installer who has only been told of it.
    return !application && isBlockedBetween(work, userId, request.householdId);
  });
}

/** Null once an alert is no longer worth sending. */
export async function recipientOf(alert: Alert, now: Date): Promise<User | null> {
  if (!isNews(alert, now)) return null;
  const user = (await table('users').doc(alert.userId).get()).data();
  if (!user || (user.suspension && !ALERT_KINDS[alert.kind].reachesSuspended)) return null;
  return (await isStale(alert, now)) ? null : user;
}
