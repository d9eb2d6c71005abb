import { backdateJob } from '@/dev/backdate';
import type { Job } from '@/domain/lifecycle/state';
import { expireRequests, remindOfVisits, remindToComplete } from '@/functions/src/lifecycle/clock';
import { jobOfRequest } from '@/functions/src/lifecycle/readJob';
import { contactRef, table } from '@/functions/src/platform/collections';
import { Work } from '@/functions/src/platform/work';
import type { ServiceRequest } from '@/types/request';
import type { User } from '@/types/user';
import { call } from './calls';
import { addApplication, addRequest, inboxOf, type Installer } from './data';

type Stored = { id: string };

export const storedApplication = async ({ id }: Stored) =>
  (await table('applications').doc(id).get()).data()!;
export const storedRequest = async ({ id }: Stored) => (await table('requests').doc(id).get()).data()!;
export const contactReader = async ({ id }: Stored) => (await contactRef(id).get()).data()!.sharedWith;
export const alertTypesOf = async (user: Stored) => (await inboxOf(user)).map(({ type }) => type).sort();

export const alertKindsOf = async (user: Stored) => (await inboxOf(user)).map(({ kind }) => kind).sort();

/** Moves every time in a job back, as if that many hours had passed. `hoursFor` may look at the job first. */
export function ageJob({ id }: Stored, hoursFor: number | ((job: Job) => number)) {
  return Work.run(async (work) => {
    const request = await work.read(table('requests').doc(id));
    const hours =
      typeof hoursFor === 'number' ? hoursFor : request && hoursFor(await jobOfRequest(work, request));
    if (hours) await backdateJob(work, request, hours);
  });
}

export async function runSchedules() {
  for (const schedule of [expireRequests, remindOfVisits, remindToComplete]) await schedule.run({});
}

/** Lets each of a visit's timers come due in turn. */
export async function closeByItself(request: Stored) {
  for (const days of [90, 0, 3]) {
    await ageJob(request, ({ application }) => (application?.visit?.timer ? 24 * days : 0));
    await runSchedules();
  }
}

/** A request for which the household has accepted this installer, through the real call. */
export async function addAcceptedJob(
  household: User,
  installer: Installer,
  fields: Partial<ServiceRequest> = {},
) {
  const request = await addRequest(household, { applicationCount: 1, ...fields });
  const application = await addApplication(installer, request);
  await call(household, 'acceptApplication', { applicationId: application.id });
  return { request, application };
}
