import type { InstallerProfile } from '@/types/installer';
import type { User } from '@/types/user';
import { storeProfile } from '../directory/storeProfile';
import { liveApplicationsOf, liveJobsOfHousehold } from '../lifecycle/liveJobs';
import { sendEvent, sendToEach } from '../lifecycle/sendEvent';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';

/** A profile is hidden by a suspension, or for a reason of its own. Either takes its installer out of their jobs. */
export async function storeStanding(
  work: Work,
  profile: InstallerProfile,
  { isSuspended, hiddenReason }: { isSuspended: boolean; hiddenReason: string | null },
): Promise<void> {
  const hidden = isSuspended || hiddenReason !== null;
  await storeProfile(work, profile, { ...profile, hidden, hiddenReason });
  if (hidden)
    await sendToEach(work, await liveApplicationsOf(work, profile.userId), {
      type: 'installer_leaves',
      by: 'moderator',
    });
}

async function storeSuspension(work: Work, userId: string, suspension: User['suspension']): Promise<void> {
  work.update(table('users').doc(userId), { suspension });
  for (const { id } of await work.list(table('cases').where('authorId', '==', userId)))
    work.update(table('cases').doc(id), { isAuthorSuspended: suspension !== null });
  const profile = await work.read(table('installers').doc(userId));
  if (profile)
    await storeStanding(work, profile, {
      isSuspended: suspension !== null,
      hiddenReason: profile.hiddenReason,
    });
}

/** The account can no longer answer anyone, so nobody is left waiting for it. */
export async function suspend(work: Work, { id, role }: User, reason: string): Promise<void> {
  await storeSuspension(work, id, { reason, at: work.now });
  const jobs = role === 'household' ? await liveJobsOfHousehold(work, id) : [];
  await Promise.all(jobs.map((job) => sendEvent(work, job, { type: 'household_leaves', by: 'moderator' })));
}

/** The profile comes back, unless it was hidden for a reason of its own. What was ended stays ended. */
export function lift(work: Work, { id }: User): Promise<void> {
  return storeSuspension(work, id, null);
}
