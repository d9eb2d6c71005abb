import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { changeEach } from '../platform/changeEach';
import { table } from '../platform/collections';
import { forEachFound } from '../platform/forEachFound';
import { RUNTIME } from '../platform/runtime';
import { scheduled } from '../platform/schedule';
import { deliveries, deliverTo } from './deliver';

export const deliverAlert = onDocumentCreated(
  { ...RUNTIME, document: 'notifications/{id}', retry: true },
  async ({ params: { id } }) => {
    const alert = (await table('notifications').doc(id).get()).data();
    if (alert) await deliverTo(alert.userId, new Date(), [id]);
  },
);

export const retryAlerts = scheduled('retryAlerts', 'every 1 minutes', (now) => {
  const served = new Set<string>();
  return forEachFound(deliveries.where('dueAt', '<=', now), async (found) => {
    const { userId } = found.data();
    if (served.has(userId)) return;
    served.add(userId);
    // The time is read afresh, as an attempt booked from the start of a long run could be due at once.
    await deliverTo(userId, new Date());
  });
});

/** When quiet hours are turned off, all that waits is looked at again. What waited for another reason goes on waiting. */
export const releaseHeldAlerts = onDocumentUpdated(
  { ...RUNTIME, document: 'users/{id}', retry: true },
  async ({ data, params: { id } }) => {
    if (!data?.before.get('alerts.quietHours') || data.after.get('alerts.quietHours')) return;
    const now = new Date();
    await changeEach(
      deliveries.where('userId', '==', id).where('dueAt', '>', now),
      (work, { dueAt }, ref) => dueAt && work.update(ref, { dueAt: now }),
    );
    await deliverTo(id, now);
  },
);
