import { object } from 'yup';
import { idField } from '@/domain/input/fields';
import { applicationAt, requestStatusAt } from '@/domain/lifecycle/state';
import type { Application } from '@/types/application';
import type { InstallerProfile } from '@/types/installer';
import type { ServiceRequest } from '@/types/request';
import type { User } from '@/types/user';
import { isBlockedBetween } from '../blocks/lookUp';
import { table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';

type OpenRequest = ServiceRequest & { householdId: string };

export const applicationIdSchema = object({ applicationId: idField() });

/** Someone else's application gets the same answer as a missing one. */
export async function readApplicationOf(work: Work, caller: User, id: string): Promise<Application> {
  const application = await work.read(table('applications').doc(id));
  if (!application || application[`${caller.role}Id`] !== caller.id) throw refusal('not-found', 'not_found');
  return application;
}

export function refuseUnlessPending(application: Application, now: Date): void {
  const { status } = applicationAt(application, now);
  if (status !== 'pending') throw refusal('failed-precondition', `application_${status}`);
}

export async function readOpenRequest(work: Work, id: string): Promise<OpenRequest> {
  const request = await work.read(table('requests').doc(id));
  if (!request?.householdId) throw refusal('not-found', 'not_found');
  const status = requestStatusAt(request, work.now);
  if (status !== 'open') throw refusal('failed-precondition', `job_${status}`);
  return { ...request, householdId: request.householdId };
}

/** The two sides of an offer, provided that this installer may still address this household. */
export async function readOfferSides(
  work: Work,
  installerId: string,
  requestId: string,
): Promise<{ profile: InstallerProfile; request: OpenRequest }> {
  const [profile, request] = await Promise.all([
    work.read(table('installers').doc(installerId)),
    readOpenRequest(work, requestId),
  ]);
  if (!profile) throw refusal('failed-precondition', 'applicant_has_no_profile');
  if (profile.hidden) throw refusal('permission-denied', 'applicant_hidden');
  if (await isBlockedBetween(work, installerId, request.householdId))
    throw refusal('permission-denied', 'job_unavailable');
  return { profile, request };
}
