import { addDays } from 'date-fns/addDays';
import { FieldValue } from 'firebase-admin/firestore';
import { WINDOW_LIMITS } from '@/constants/requests';
import { obstacleToApplying } from '@/domain/lifecycle/view';
import { requestIdSchema } from '@/domain/requests/schema';
import type { ServiceRequest } from '@/types/request';
import { ownJob, readApplicant } from '../lifecycle/readJob';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { applicationIdOf } from '../platform/ids';
import type { Work } from '../platform/work';

/** Each installer counts once. The household learns how many have looked, and never who. */
export async function countLook(
  work: Work,
  installerId: string,
  { id, windowEnd }: ServiceRequest,
): Promise<void> {
  const ref = table('looks').doc(applicationIdOf(id, installerId));
  if (await work.read(ref)) return;
  // An edit may still lengthen the window.
  work.set(ref, { installerId, expireAt: addDays(windowEnd, WINDOW_LIMITS.maxDaysLong) });
  work.update(table('requests').doc(id), { lookedCount: FieldValue.increment(1) });
}

export const lookAtRequest = transactionCall(
  { name: 'lookAtRequest', who: 'installer', perHour: 600, schema: requestIdSchema },
  async (work, caller, { requestId }) => {
    const job = await ownJob(work, caller, requestId);
    const applicant = await readApplicant(work, caller.id, job);
    // Only the look of someone who could still apply tells the household anything.
    if (!job.application && !obstacleToApplying(job.request, applicant, work.now))
      await countLook(work, caller.id, job.request);
  },
);
