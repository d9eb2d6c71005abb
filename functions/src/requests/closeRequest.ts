import { boolean } from 'yup';
import { requestIdSchema } from '@/domain/requests/schema';
import { ownJob } from '../lifecycle/readJob';
import { sendEvent } from '../lifecycle/sendEvent';
import { transactionCall } from '../platform/calls';

const ACCESS = { who: 'household', perHour: 60, schema: requestIdSchema } as const;

export const cancelRequest = transactionCall(
  { name: 'cancelRequest', ...ACCESS },
  async (work, caller, { requestId }) => {
    await sendEvent(work, await ownJob(work, caller, requestId), { type: 'cancel', by: 'household' });
  },
);

export const completeRequest = transactionCall(
  { name: 'completeRequest', ...ACCESS, schema: requestIdSchema.shape({ cameAfterAll: boolean() }) },
  async (work, caller, { requestId, cameAfterAll }) => {
    await sendEvent(work, await ownJob(work, caller, requestId), {
      type: 'complete',
      by: 'household',
      cameAfterAll,
    });
  },
);
