import type { Applicant } from '@/domain/lifecycle/events';
import type { Job } from '@/domain/lifecycle/state';
import type { Application } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import type { User } from '@/types/user';
import { isBlockedBetween } from '../blocks/lookUp';
import { table } from '../platform/collections';
import { applicationIdOf } from '../platform/ids';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';

/** The request as its household has it: with the accepted application, if there is one. */
export async function jobOfRequest(work: Work, request: ServiceRequest): Promise<Job> {
  const { acceptedApplicationId: id } = request;
  return { request, application: (id && (await work.read(table('applications').doc(id)))) || null };
}

export async function jobOfApplication(
  work: Work,
  application: Application,
): Promise<Job & { application: Application }> {
  const request = await work.read(table('requests').doc(application.requestId));
  if (!request) throw refusal('not-found', 'not_found');
  return { request, application };
}

/** Undefined when no request has this id. Another household's is refused. */
export async function findHouseholdJob(
  work: Work,
  householdId: string,
  requestId: string,
): Promise<Job | undefined> {
  const request = await work.read(table('requests').doc(requestId));
  if (request && request.householdId !== householdId)
    throw refusal('permission-denied', 'request_of_another');
  return request && jobOfRequest(work, request);
}

/** Undefined when there is no such request, or its household has left. */
export async function findInstallerJob(
  work: Work,
  installerId: string,
  requestId: string,
): Promise<Job | undefined> {
  const [request, application = null] = await Promise.all([
    work.read(table('requests').doc(requestId)),
    work.read(table('applications').doc(applicationIdOf(requestId, installerId))),
  ]);
  return request?.householdId ? { request, application } : undefined;
}

/** A request as it stands for the caller. */
export async function ownJob(work: Work, { id, role }: User, requestId: string): Promise<Job> {
  const job = await (role === 'household' ? findHouseholdJob : findInstallerJob)(work, id, requestId);
  if (!job) throw refusal('not-found', 'not_found');
  return job;
}

/** Someone else's application gets the same answer as a missing one. */
export async function ownJobByApplication(
  work: Work,
  caller: User,
  id: string,
): ReturnType<typeof jobOfApplication> {
  const application = await work.read(table('applications').doc(id));
  if (!application || application[`${caller.role}Id`] !== caller.id) throw refusal('not-found', 'not_found');
  return jobOfApplication(work, application);
}

export async function readApplicant(
  work: Work,
  installerId: string,
  { request, application }: Job,
): Promise<Applicant> {
  const { id, seriesId, householdId } = request;
  const own = table('applications').where('installerId', '==', installerId);
  const [profile, isBlocked, earlier] = await Promise.all([
    work.read(table('installers').doc(installerId)),
    householdId !== null && isBlockedBetween(work, installerId, householdId),
    application || seriesId === id ? [] : work.list(own.where('seriesId', '==', seriesId)),
  ]);
  return { profile, isBlocked, earlier };
}
