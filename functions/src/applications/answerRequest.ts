import type { InferType } from 'yup';
import { answerSchema } from '@/domain/applications/schema';
import type { JobEvent } from '@/domain/lifecycle/events';
import type { User } from '@/types/user';
import { refuseUnseenClash } from '../lifecycle/clashes';
import { ownJob, readApplicant } from '../lifecycle/readJob';
import { sendEvent } from '../lifecycle/sendEvent';
import { asCaller, transactionCall } from '../platform/calls';
import { applicationIdOf } from '../platform/ids';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';

const ANSWERING = { name: 'answerRequest', who: 'installer', perHour: 120, schema: answerSchema } as const;

async function answer(work: Work, caller: User, input: InferType<typeof answerSchema>): Promise<void> {
  const { requestId, at = '' } = input;
  const job = await ownJob(work, caller, requestId);
  if (job.request.targetInstallerId !== caller.id) throw refusal('not-found', 'not_found');
  const applicant = await readApplicant(work, caller.id, job);
  // Not even a no crosses a block. The household hears of the silence instead.
  if (applicant.isBlocked) throw refusal('failed-precondition', 'job_unavailable');
  const event: JobEvent =
    input.answer === 'decline'
      ? { type: 'turn_down', by: 'installer' }
      : {
          type: 'take',
          by: 'installer',
          id: applicationIdOf(requestId, caller.id),
          at: new Date(at),
          ...applicant,
        };
  const isNew = await sendEvent(work, job, event);
  if (isNew && input.onlyIfFree && event.type === 'take')
    await refuseUnseenClash(work, caller.id, job, event.at);
}

export const answerRequest = transactionCall(ANSWERING, answer);

/** The same call, for an installer who is known by their link. */
export function answerAs({ id, role }: User, data: unknown): Promise<unknown> {
  return asCaller(ANSWERING, { auth: { uid: id, token: { role } }, data }, answer);
}
