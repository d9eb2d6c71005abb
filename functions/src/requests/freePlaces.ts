import { FORMAT_VERSION } from '@/constants/app';
import { MATCHED_INSTALLERS } from '@/constants/limits';
import { leadFor } from '@/domain/alerts/facts';
import { isInReach } from '@/domain/jobs/reach';
import { isOpen } from '@/domain/lifecycle/state';
import { covers, takesRequests } from '@/domain/requests/matching';
import type { InstallerProfile } from '@/types/installer';
import { alertRef, notify } from '../alerts/notify';
import { isBlockedBetween } from '../blocks/lookUp';
import { table } from '../platform/collections';
import { applicationIdOf } from '../platform/ids';
import type { Work } from '../platform/work';
import { alertsOf } from './audience';
import { openRequestsAround } from './readJobs';
import { installersBefore } from './series';

/** Bounds the transaction. Older requests are still in Jobs. */
const MAX_PLACES_AT_ONCE = 50;

/** Newest first. Read outside the transaction, so that a profile's save locks only the requests that it may join. */
async function requestsWithRoom(profile: InstallerProfile, now: Date): Promise<string[]> {
  const { docs } = await openRequestsAround(profile).get();
  return docs
    .map((found) => found.data())
    .filter(
      ({ notifiedCount, targetInstallerId }) =>
        notifiedCount < MATCHED_INSTALLERS + (targetInstallerId ? 1 : 0),
    )
    .filter(
      (request) =>
        request.formatVersion === FORMAT_VERSION && isOpen(request, now) && isInReach(profile, request),
    )
    .slice(0, MAX_PLACES_AT_ONCE)
    .map(({ id }) => id);
}

async function takePlace(work: Work, profile: InstallerProfile, targetId: string): Promise<void> {
  const { userId } = profile;
  const [request, ownAlert, ownApplication] = await Promise.all([
    work.read(table('requests').doc(targetId)),
    work.read(alertRef({ userId, kind: 'new_request', targetId }, work.now)),
    work.read(table('applications').doc(applicationIdOf(targetId, userId))),
  ]);
  if (!request?.householdId || ownAlert || ownApplication || !isOpen(request, work.now)) return;
  const isAskedFor = request.targetInstallerId === userId;
  // The rounded point: against the exact one, moving a pin until the alert came would locate the house.
  if (!isAskedFor && !covers(profile, request)) return;

  const [held, { failed }, isBlocked] = await Promise.all([
    alertsOf(work, targetId),
    installersBefore(work, request),
    isBlockedBetween(work, userId, request.householdId),
  ]);
  const place = held.filter((alert) => alert.userId !== request.targetInstallerId).length;
  if (isBlocked || failed.includes(userId) || (!isAskedFor && place >= MATCHED_INSTALLERS)) return;

  const lead = leadFor(profile, request, { place, since: request.createdAt, now: work.now });
  await notify(work, { userId, kind: 'new_request', targetId, request, lead });
  work.update(table('requests').doc(targetId), { notifiedCount: held.length + 1 });
  if (request.notifiedCount === 0 && request.applicationCount === 0)
    await notify(work, { userId: request.householdId, kind: 'installer_found', targetId, request });
}

/** Alerts an installer to the open requests that they match and that fewer than 20 have been told of. */
export async function takeFreePlaces(work: Work, profile: InstallerProfile): Promise<void> {
  if (!takesRequests(profile, work.now)) return;
  const requestIds = await requestsWithRoom(profile, work.now);
  await Promise.all(requestIds.map((id) => takePlace(work, profile, id)));
}
