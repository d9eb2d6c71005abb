import { addDays } from 'date-fns/addDays';
import { INBOX_DAYS } from '@/constants/alerts';
import type { Alert } from '@/types/alert';
import { table } from '../platform/collections';
import { idOf } from '../platform/ids';
import type { Work } from '../platform/work';

type News = Pick<Alert, 'userId' | 'type' | 'targetId' | 'about'> & {
  /** Tells apart alerts of one type about one target, such as each application to a request. */
  cause?: string;
};

/** Writes the inbox row with the action that causes it. Delivery follows from that row. */
export function notify(work: Work, { userId, type, targetId, about, cause = '' }: News): void {
  const id = idOf('notification', userId, type, targetId, cause);
  work.set(table('notifications').doc(id), {
    id,
    userId,
    type,
    targetId,
    about: about && { category: about.category, city: about.city },
    read: false,
    createdAt: work.now,
    expireAt: addDays(work.now, INBOX_DAYS),
  });
}
