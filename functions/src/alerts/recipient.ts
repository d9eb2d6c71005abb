import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isNews } from '@/domain/alerts/timing';
import { requestStatusAt } from '@/domain/lifecycle/state';
import type { Alert, AlertType } from '@/types/alert';
import type { RequestStatus } from '@/types/request';
import type { User } from '@/types/user';
import { isBlockedBetween } from '../blocks/lookUp';
import { table } from '../platform/collections';
import { Work } from '../platform/work';

const STATUS_NEEDED: Partial<Record<AlertType, RequestStatus>> = {
  new_request: 'open',
  application_accepted: 'assigned',
};

/** An alert held back by quiet hours or a failure may outlive the job that it offers or confirms. */
async function isDeadLead({ type, targetId, userId, createdAt }: Alert, now: Date): Promise<boolean> {
  const needed = STATUS_NEEDED[type];
  if (!needed || differenceInMinutes(now, createdAt) < 1) return false;
  return Work.run(async (work) => {
    const request = await work.read(table('requests').doc(targetId));
    if (!request?.householdId || requestStatusAt(request, now) !== needed) return true;
    return isBlockedBetween(work, userId, request.householdId);
  });
}

/** Null once an alert is no longer worth sending. */
export async function recipientOf(notification: Alert, now: Date): Promise<User | null> {
  if (!isNews(notification, now)) return null;
  const user = (await table('users').doc(notification.userId).get()).data();
  if (!user || (user.suspension && notification.type !== 'moderation_notice')) return null;
  return (await isDeadLead(notification, now)) ? null : user;
}
