import { USUAL_PRICE } from '@/constants/services';
import { paymentSchema } from '@/domain/applications/schema';
import type { Job } from '@/domain/lifecycle/state';
import { usualPriceOf } from '@/domain/services/usualPrice';
import { ownJob } from '../lifecycle/readJob';
import { sendEvent } from '../lifecycle/sendEvent';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';

/** The household's word on what it paid, which may be corrected. The service's usual price follows in the same commit. */
export async function storePayment(work: Work, job: Job, lei: number): Promise<void> {
  await sendEvent(work, job, { type: 'pay', by: 'household', lei });
  const {
    request: { service },
    application,
  } = job;
  if (!service || !application) return;

  const latest = await work.list(
    table('applications')
      .where('paid.service', '==', service)
      .orderBy('paid.at', 'desc')
      .limit(USUAL_PRICE.latest),
  );
  const others = latest.flatMap(({ id, installerId, paid }) =>
    paid && id !== application.id ? { ...paid, installerId } : [],
  );
  const usual = usualPriceOf(
    [{ lei, installerId: application.installerId }, ...others].slice(0, USUAL_PRICE.latest),
  );
  const ref = table('usualPrices').doc(service);
  if (usual) work.set(ref, usual);
  else work.delete(ref);
}

export const recordPayment = transactionCall(
  { name: 'recordPayment', who: 'household', perHour: 30, schema: paymentSchema },
  async (work, caller, { requestId, lei }) => storePayment(work, await ownJob(work, caller, requestId), lei),
);
