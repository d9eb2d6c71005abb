import { randomUUID } from 'node:crypto';
import {
  CLUJ,
  daysFromNow,
  sampleApplication,
  sampleContact,
  sampleProfile,
  sampleRequest,
  sampleUser,
} from '@/dev/sampleDocuments';
import { plannedVisit } from '@/domain/lifecycle/timers';
import { EARTH_RADIUS_KM, RADIANS } from '@/domain/places/distance';
import { storeProfile } from '@/functions/src/directory/storeProfile';
import { applicantRef, contactRef, table } from '@/functions/src/platform/collections';
import { auth } from '@/functions/src/platform/auth';
import { Work } from '@/functions/src/platform/work';
import type { Application } from '@/types/application';
import type { InstallerProfile } from '@/types/installer';
import type { RequestInput, ServiceRequest } from '@/types/request';
import type { User } from '@/types/user';
import type { Visit } from '@/types/visit';

export type Installer = User & { profile: InstallerProfile };

export { clearData } from '@/dev/stack/clearData';

/** The point that many kilometres north of the centre of Cluj-Napoca, where all test data lies. */
export function kmNorth(km: number) {
  return { lat: CLUJ.lat + km / EARTH_RADIUS_KM / RADIANS, lng: CLUJ.lng };
}

/** An account that speaks English, as the specification does. A household, unless `role` says otherwise. */
export async function addUser(fields: Partial<User> = {}) {
  const user = sampleUser({ language: 'en', ...fields });
  await auth.createUser({ uid: user.id });
  await Promise.all([
    auth.setCustomUserClaims(user.id, { role: user.role }),
    table('users').doc(user.id).set(user),
  ]);
  return user;
}

export async function addInstaller(
  fields: Partial<InstallerProfile> = {},
  account: Partial<User> = {},
): Promise<Installer> {
  const user = await addUser({
    role: 'installer',
    displayName: fields.displayName ?? 'Ioan Mureșan',
    phone: '+40744000222',
    ...account,
  });
  const profile = sampleProfile(user, fields);
  await Work.run((work) => storeProfile(work, undefined, profile));
  return { ...user, profile };
}

/** Stored directly, so it can be in any state or back-dated. `requestInput` is for posting one. */
export async function addRequest(household: User, fields: Partial<ServiceRequest> = {}) {
  const request = sampleRequest(household, fields);
  await Promise.all([
    table('requests').doc(request.id).set(request),
    contactRef(request.id).set(sampleContact(household, request)),
  ]);
  return request;
}

/** The visit that a request of this status would have, at the start of its window. */
export function sampleVisit(
  { status, windowStart, windowEnd }: ServiceRequest,
  at: Date | null = windowStart,
): Visit {
  const visit = plannedVisit(at, windowEnd, new Date());
  if (status !== 'completed' && status !== 'cancelled') return visit;
  return { ...visit, stage: status, closesAt: null, timer: null, sharedUntil: null };
}

/** An accepted one comes with its visit, and opens the address as that says. */
export async function addApplication(
  installer: Installer,
  request: ServiceRequest,
  fields: Partial<Application> = {},
) {
  const visit = fields.status === 'accepted' ? sampleVisit(request, fields.proposedAt) : null;
  const application = sampleApplication(installer.profile, request, { visit, ...fields });
  const sharedUntil = application.visit?.sharedUntil;
  if (sharedUntil) await contactRef(request.id).update({ sharedWith: installer.id, sharedUntil });
  await applicantRef(request.id, installer.id).set({ installerId: installer.id });
  await table('applications').doc(application.id).set(application);
  return application;
}

export function requestInput(fields: Partial<RequestInput> = {}): RequestInput {
  return {
    ...CLUJ,
    id: randomUUID(),
    category: 'thermal',
    title: 'Boiler will not start',
    description: 'It has shown error E10 since last night.',
    photoKeys: [],
    address: 'Str. Teilor nr. 14',
    windowStart: daysFromNow(1, '09:00').toISOString(),
    windowEnd: daysFromNow(1, '12:00').toISOString(),
    ...fields,
  };
}

export async function inboxOf({ id }: { id: string }) {
  return (await table('notifications').where('userId', '==', id).get()).docs.map((row) => row.data());
}
