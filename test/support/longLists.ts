import { chunk } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import {
  daysFromNow,
  sampleApplication,
  sampleContact,
  sampleProfile,
  sampleRequest,
  sampleReview,
  sampleUser,
} from '@/dev/sampleDocuments';
import { installerCopyOf } from '@/domain/favourites/lists';
import { contactRef } from '@/functions/src/platform/collections';
import { firestore } from '@/functions/src/platform/firebase';
import { applicationIdOf } from '@/functions/src/platform/ids';
import type { InstallerProfile } from '@/types/installer';
import type { ServiceRequest } from '@/types/request';
import type { User } from '@/types/user';
import { sampleAlert } from './alerts';
import { addInstaller, addRequest, addUser, kmNorth, sampleVisit, type Installer } from './data';

export type Entry = [path: string, document: object];

export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

export const entry = (collection: string, document: { id: string }): Entry => [
  `${collection}/${document.id}`,
  document,
];

export const profileEntry = (profile: InstallerProfile): Entry => [`installers/${profile.userId}`, profile];

export const requestEntries = (household: User, request: ServiceRequest): Entry[] => [
  entry('requests', request),
  [`requests/${request.id}/private/contact`, sampleContact(household, request)],
];

export async function storeAll(entries: Entry[]) {
  for (const some of chunk(entries, 500)) {
    const batch = firestore.batch();
    some.forEach(([path, document]) => batch.set(firestore.doc(path), document));
    await batch.commit();
  }
}

/** One assigned job for each of these days from today, at 09:00. */
export function addVisits(
  { household, installer }: { household: User; installer: Installer },
  days: number[],
) {
  const jobs = days.map((day, index) => {
    const id = randomUUID();
    const request = sampleRequest(household, {
      id,
      title: `Visit ${index}`,
      status: 'assigned',
      windowStart: daysFromNow(day, '09:00'),
      windowEnd: daysFromNow(day, '12:00'),
      acceptedInstallerId: installer.id,
      acceptedApplicationId: applicationIdOf(id, installer.id),
    });
    const visit = sampleVisit(request);
    const shared = {
      sharedWith: installer.id,
      sharedUntil: visit.sharedUntil,
      address: `Str. Morii nr. ${index}`,
    };
    return [
      entry('requests', request),
      [contactRef(id).path, sampleContact(household, request, shared)],
      entry('applications', sampleApplication(installer.profile, request, { status: 'accepted', visit })),
    ];
  });
  return storeAll(jobs.flat());
}

/** A household and an installer who have done that many jobs together, each with its review and alerts. */
export async function addHistory(jobs: number) {
  const [household, installer] = await Promise.all([
    addUser({ moderator: true }),
    addInstaller({ starCounts: [0, 0, 0, 0, jobs] }),
  ]);
  const job = () => {
    const request = sampleRequest(household, { status: 'completed', acceptedInstallerId: installer.id });
    const done = { status: 'accepted', visit: sampleVisit(request) } as const;
    return [
      ...requestEntries(household, request),
      entry('applications', sampleApplication(installer.profile, request, done)),
      entry('reviews', sampleReview(installer.id, { requestId: request.id, householdId: household.id })),
      ...[household, installer].map((user) => entry('notifications', sampleAlert(user))),
    ];
  };
  await storeAll(times(jobs, job).flat());
  return { household, installer };
}

/** That many rows behind every list of both roles. The new profiles are not filed in the directory. */
export async function addLongLists(rows: number) {
  const { household, installer } = await addHistory(rows);
  const open = await addRequest(household, { applicationCount: rows });
  const row = (index: number): Entry[] => {
    const profile = sampleProfile(sampleUser({ displayName: `Vasile ${index}` }), kmNorth(1 + index / 50));
    const favourite = { householdId: household.id, installerId: profile.userId, list: null };
    const reported = {
      id: randomUUID(),
      target: { kind: 'profile', id: profile.userId },
      partyIds: [profile.userId],
      content: { authorName: profile.displayName, title: '', text: '', stars: null, photoKeys: [] },
      reasons: ['spam'],
      reportCount: 1,
      openedAt: new Date(),
    };
    return [
      profileEntry(profile),
      entry('applications', sampleApplication(profile, open)),
      entry('requests', sampleRequest(sampleUser())),
      entry('cases', reported),
      [
        `favourites/${household.id}_${profile.userId}`,
        { ...favourite, createdAt: new Date(), installer: installerCopyOf(profile) },
      ],
    ];
  };
  await storeAll(times(rows, row).flat());
  return { household, installer };
}
