import { string, type InferType } from 'yup';
import { applicationIdSchema, applicationSchema, applicationSchemaFor } from '@/domain/applications/schema';
import type { User } from '@/types/user';
import { ownJob, ownJobByApplication, readApplicant } from '../lifecycle/readJob';
import { refuseUnseenClash, sendEvent } from '../lifecycle/sendEvent';
import { transactionCall } from '../platform/calls';
import { applicationIdOf } from '../platform/ids';
import { cleanInput } from '../platform/input';
import type { Work } from '../platform/work';

async function offerTerms(
  type: 'apply' | 'revise',
  work: Work,
  caller: User,
  input: InferType<typeof applicationSchema>,
): Promise<{ applicationId: string }> {
  const { requestId, message, estimate } = input;
  const id = applicationIdOf(requestId, caller.id);
  const job = await (type === 'apply'
    ? ownJob(work, caller, requestId)
    : ownJobByApplication(work, caller, id));
  const terms = { message, estimate, proposedAt: new Date(input.proposedAt) };
  const applicant = await readApplicant(work, caller.id, job);
  // A retry succeeds even once its time has passed. Otherwise a bad time undoes the event.
  if (await sendEvent(work, job, { type, by: 'installer', id, terms, ...applicant })) {
    cleanInput(applicationSchemaFor(job.request), input, work.now);
    if (input.onlyIfFree) await refuseUnseenClash(work, caller.id, job, terms.proposedAt);
  }
  return { applicationId: id };
}

export const applyToRequest = transactionCall(
  { name: 'applyToRequest', who: 'installer', perHour: 120, schema: applicationSchema },
  (work, caller, input) => offerTerms('apply', work, caller, input),
);

export const editApplication = transactionCall(
  { name: 'editApplication', who: 'installer', perHour: 120, schema: applicationSchema },
  (work, caller, input) => offerTerms('revise', work, caller, input),
);

export const withdrawApplication = transactionCall(
  { name: 'withdrawApplication', who: 'installer', perHour: 120, schema: applicationIdSchema },
  async (work, caller, { applicationId }) => {
    await sendEvent(work, await ownJobByApplication(work, caller, applicationId), {
      type: 'withdraw',
      by: 'installer',
    });
  },
);

export const acceptApplication = transactionCall(
  {
    name: 'acceptApplication',
    who: 'household',
    perHour: 120,
    schema: applicationIdSchema.shape({ termsSeen: string() }),
  },
  async (work, caller, { applicationId, termsSeen }) => {
    const job = await ownJobByApplication(work, caller, applicationId);
    const applicant = await readApplicant(work, job.application.installerId, job);
    await sendEvent(work, job, { type: 'accept', by: 'household', termsSeen, ...applicant });
  },
);
