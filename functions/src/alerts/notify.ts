import { addDays } from 'date-fns/addDays';
import type { DocumentReference } from 'firebase-admin/firestore';
import { INBOX_DAYS } from '@/constants/alerts';
import { factsOf, type Happening } from '@/domain/alerts/facts';
import { ALERT_KINDS } from '@/domain/alerts/kinds';
import type { Alert, AlertFacts } from '@/types/alert';
import { isBlockedBetween } from '../blocks/lookUp';
import { recountAlert } from '../figures/recount';
import { table } from '../platform/collections';
import { idOf } from '../platform/ids';
import type { Work } from '../platform/work';

type News = Pick<Alert, 'userId' | 'kind' | 'targetId'> &
  Partial<Happening> & {
    /** The other person whom it is about. A block between the two may stop it. */
    fromId?: string | null;
    applicationId?: string | null;
  };

/** Where this news is stored, or would be. */
export function alertRef(
  { userId, kind, targetId, applicationId }: News,
  now: Date,
): DocumentReference<Alert> {
  const { type = kind, folds } = ALERT_KINDS[kind];
  const moment = folds ? [] : [now.toISOString()];
  return table('notifications').doc(
    idOf('notification', userId, type, targetId, applicationId ?? '', ...moment),
  );
}

/** Writes the inbox row with the action that causes it. Delivery follows from that row. */
export async function notify(work: Work, news: News): Promise<void> {
  const { userId, kind, targetId, fromId, applicationId = null, request } = news;
  const { type = kind, crossesBlock } = ALERT_KINDS[kind];
  if (fromId && !crossesBlock && (await isBlockedBetween(work, userId, fromId))) return;
  const ref = alertRef(news, work.now);
  const alert: Alert = {
    id: ref.id,
    userId,
    type,
    kind,
    targetId,
    applicationId,
    about: request ? factsOf(kind, { ...news, request }) : null,
    read: false,
    createdAt: work.now,
    expireAt: addDays(work.now, INBOX_DAYS),
  };
  work.set(ref, alert);
  recountAlert(work, null, alert);
}

/** For news that turns out not to concern its reader. */
export function takeBackAlert(work: Work, alert: Alert): void {
  work.delete(table('notifications').doc(alert.id));
  recountAlert(work, alert, null);
}

/** For news that has grown weightier: it is unread again, and each channel that has not carried it is asked again. */
export async function alertAfresh(work: Work, alert: Alert, about: AlertFacts): Promise<void> {
  const { id } = alert;
  const delivery = await work.read(table('deliveries').doc(id));
  work.update(table('notifications').doc(id), { about, read: false, createdAt: work.now });
  recountAlert(work, alert, { ...alert, createdAt: work.now });
  if (!delivery?.progress) return;
  const tried = Object.entries(delivery.progress).filter(([, { attempts }]) => attempts > 0);
  work.update(table('deliveries').doc(id), { progress: Object.fromEntries(tried), dueAt: work.now });
}

/** For a request that has lost its text. */
export async function eraseTitleFromAlerts(work: Work, requestId: string): Promise<void> {
  for (const { id, about } of await work.list(table('notifications').where('targetId', '==', requestId)))
    if (about?.title) work.update(table('notifications').doc(id), { about: { ...about, title: '' } });
}
