import type { Review } from '@/types/review';
import { notify } from '../alerts/notify';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';

/** Tells the installer of a review, when they can first read it. */
export async function announceReview(
  work: Work,
  { id, requestId, householdId, installerId }: Review,
): Promise<void> {
  const [installer, request] = await Promise.all([
    work.read(table('users').doc(installerId)),
    requestId ? work.read(table('requests').doc(requestId)) : undefined,
  ]);
  if (installer)
    await notify(work, {
      userId: installerId,
      fromId: householdId,
      kind: 'review_received',
      targetId: id,
      request,
    });
}
