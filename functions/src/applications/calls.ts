import { string, type InferType } from 'yup';
import { applicationIdSchema, applicationSchema, applicationSchemaFor } from '@/domain/applications/schema';
import type { User } from '@/types/user';
import { ownJob, ownJobByApplication, readApplicant } from '../lifecycle/readJob';
import { refuseUnseenClash } from '../lifecycle/clashes';
import { sendEvent } from '../lifecycle/sendEvent';
import { asCaller, transactionCall } from '../platform/calls';
import { applicationIdOf } from '../platform/ids';
import { cleanInput } from '../platform/input';
import type { Work } from '../platform/work';
import { countLook } from '../requests/looks';

import { isUndefined, omitBy } from 'es-toolkit';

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
  const terms = {
    message,
    estimate,
    conditions: omitBy(input.conditions, isUndefined),
    proposedAt: new Date(input.proposedAt),
  };
  const applicant = await readApplicant(work, caller.id, job);
  // A retry succeeds even once its time has passed. Otherwise a bad time undoes the event.
  if (await sendEvent(work, job, { type, by: 'installer', id, terms, ...applicant })) {
    cleanInput(applicationSchemaFor(job.request), input, work.now);
    if (input.onlyIfFree) await refuseUnseenClash(work, caller.id, job, terms.proposedAt);
    if (type === 'apply') await countLook(work, caller.id, job.request);
  }
  return { applicationId: id };
}

const APPLYING = {
  name: 'applyToRequest',
  who: 'installer',
  perHour: 120,
  schema: applicationSchema,
} as const;
const apply = offerTerms.bind(null, 'apply');

export const applyToRequest = transactionCall(APPLYING, apply);

/** The same call, for an installer who is known by their link. */
export function applyAs({ id, role }: User, data: unknown): Promise<unknown> {
  return asCaller(APPLYING, { auth: { uid: id, token: { role } }, data }, apply);
}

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
