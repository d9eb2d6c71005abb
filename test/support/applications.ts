import { contactRef, table } from '@/functions/src/platform/collections';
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
