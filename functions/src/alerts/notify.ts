import { addDays } from 'date-fns/addDays';
import { INBOX_DAYS } from '@/constants/alerts';
import { ALERT_KINDS } from '@/domain/alerts/kinds';
import type { Alert } from '@/types/alert';
import type { ServiceRequest } from '@/types/request';
import { isBlockedBetween } from '../blocks/lookUp';
import { table } from '../platform/collections';
import { idOf } from '../platform/ids';
import type { Work } from '../platform/work';

type News = Pick<Alert, 'userId' | 'kind' | 'targetId'> & {
  /** The other person whom it is about. A block between the two may stop it. */
  fromId?: string | null;
  applicationId?: string | null;
  request?: Pick<ServiceRequest, 'category' | 'city'>;
  time?: Date | null;
};

/** Writes the inbox row with the action that causes it. Delivery follows from that row. */
export async function notify(work: Work, news: News): Promise<void> {
  const { userId, kind, targetId, fromId, applicationId = null, request, time = null } = news;
  const { type = kind, folds, crossesBlock } = ALERT_KINDS[kind];
  if (fromId && !crossesBlock && (await isBlockedBetween(work, userId, fromId))) return;
  const id = idOf(
    'notification',
    userId,
    type,
    targetId,
    applicationId ?? '',
    ...(folds ? [] : [work.now.toISOString()]),
  );
  work.set(table('notifications').doc(id), {
    id,
    userId,
    type,
    kind,
    targetId,
    applicationId,
    about: request ? { category: request.category, city: request.city, time } : null,
    read: false,
    createdAt: work.now,
    expireAt: addDays(work.now, INBOX_DAYS),
  });
}
