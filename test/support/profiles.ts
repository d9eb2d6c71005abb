import { sampleReview } from '@/dev/sampleDocuments';
import { decodeRow } from '@/domain/directory/rows';
import { shiftDay, wallClock } from '@/utils/romanianTime';
import { storeProfile } from '@/functions/src/directory/storeProfile';
import { table } from '@/functions/src/platform/collections';
import { Work } from '@/functions/src/platform/work';
import { storeReview } from '@/functions/src/reviews/storeReview';
import type { InstallerProfile } from '@/types/installer';
import type { Review } from '@/types/review';
import type { User } from '@/types/user';
import { addApplication, addRequest, type Installer } from './data';

/** A Romanian calendar day, some days from today. */
export function dayFromToday(days: number) {
  return shiftDay(wallClock(new Date()).day, days);
}

export async function profileOf({ id }: { id: string }) {
  return (await table('installers').doc(id).get()).data();
}

export async function directoryRowsOf({ id }: { id: string }) {
  const tiles = (await table('tiles').get()).docs.map((tile) => tile.data());
  return tiles.flatMap(({ rows }) => (rows[id] ? decodeRow(id, rows[id]) : []));
}

/** Null deletes the profile. */
export function changeProfile({ id }: { id: string }, change: Partial<InstallerProfile> | null) {
  return Work.run(async (work) => {
    const before = (await work.read(table('installers').doc(id)))!;
    await storeProfile(work, before, change ? { ...before, ...change } : undefined);
  });
}

export async function addCompletedJob(household: User, installer: Installer) {
  const request = await addRequest(household, {
    status: 'completed',
    acceptedInstallerId: installer.id,
    applicationCount: 1,
    closedAt: new Date(),
  });
  const { id } = await addApplication(installer, request, { status: 'accepted' });
  await table('requests').doc(request.id).update({ acceptedApplicationId: id });
  return request.id;
}

export async function addReview({ id }: { id: string }, fields: Partial<Review> = {}) {
  const review = sampleReview(id, fields);
  await Work.run((work) => storeReview(work, { after: review }));
  return review;
}

/** As the heart stores it, before the server has copied the installer in. */
export async function addFavourite(household: { id: string }, installer: { id: string }) {
  const ref = table('favourites').doc(`${household.id}_${installer.id}`);
  await ref.set({ householdId: household.id, installerId: installer.id, list: null, createdAt: new Date() });
  return ref;
}
