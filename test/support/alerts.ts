import { randomUUID } from 'node:crypto';
import { table } from '@/functions/src/platform/collections';
import type { Alert } from '@/types/alert';

export function sampleAlert(user: { id: string }, fields: Partial<Alert> = {}): Alert {
  return {
    id: randomUUID(),
    userId: user.id,
    type: 'request_cancelled',
    kind: fields.type ?? 'request_cancelled',
    targetId: randomUUID(),
    applicationId: null,
    about: { category: 'thermal', city: 'Cluj-Napoca', time: null },
    read: false,
    createdAt: new Date(),
    expireAt: new Date('2099-01-01'),
    ...fields,
  };
}

/** Stored directly, so it can be read already or back-dated. */
export async function addAlert(user: { id: string }, fields: Partial<Alert> = {}) {
  const alert = sampleAlert(user, fields);
  await table('notifications').doc(alert.id).set(alert);
  return alert;
}

export async function tokensOf({ id }: { id: string }) {
  return (await table('deviceTokens').where('userId', '==', id).get()).docs.map((row) => row.data().token);
}
