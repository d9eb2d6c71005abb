import { daysFromNow } from '@/dev/sampleDocuments';
import type { RequestInput } from '@/types/request';
import type { User } from '@/types/user';
import { call } from './calls';
import { requestInput } from './data';

// Figures count only what goes through the real calls.

export async function post(household: User, fields: Partial<RequestInput> = {}) {
  const input = requestInput(fields);
  await call(household, 'postRequest', input);
  return input;
}

export function apply(installer: User, { id }: { id: string }) {
  return call(installer, 'applyToRequest', {
    requestId: id,
    message: 'I can come.',
    proposedAt: daysFromNow(1, '10:00'),
  });
}

export async function hire(household: User, installer: User) {
  const job = await post(household);
  const application = await apply(installer, job);
  await call(household, 'acceptApplication', application);
  return { ...application, id: job.id, requestId: job.id };
}

export async function finishJob(household: User, installer: User) {
  const job = await hire(household, installer);
  await call(household, 'completeRequest', { requestId: job.id });
  return job;
}
