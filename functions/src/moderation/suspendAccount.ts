import { requestStatusAt } from '@/domain/lifecycle/state';
import type { User } from '@/types/user';
import { stepAside } from '../applications/callOffJob';
import { storeProfile } from '../directory/storeProfile';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';
import { cancel } from '../requests/endRequest';
import { requestsUnderWay } from '../requests/ownRequest';

async function cancelRequestsOf(work: Work, householdId: string): Promise<void> {
  const requests = await work.list(requestsUnderWay(householdId));
  const live = requests.filter((request) => requestStatusAt(request, work.now) !== 'expired');
  await Promise.all(live.map((request) => cancel(work, request, 'removed')));
}

async function endApplicationsOf(work: Work, installerId: string): Promise<void> {
  const applications = await work.list(
    table('applications')
      .where('installerId', '==', installerId)
      .where('status', 'in', ['pending', 'accepted'])
      .where('outcome', '==', null),
  );
  for (const application of applications) await stepAside(work, application);
}

async function storeSuspension(work: Work, userId: string, suspension: User['suspension']): Promise<void> {
  work.update(table('users').doc(userId), { suspension });
  const profile = await work.read(table('installers').doc(userId));
  if (profile)
    await storeProfile(work, profile, {
      ...profile,
      hidden: suspension !== null || profile.hiddenReason !== null,
    });
}

/** The account can no longer answer anyone, so nobody is left waiting for it. */
export async function suspend(work: Work, { id, role }: User, reason: string): Promise<void> {
  await storeSuspension(work, id, { reason, at: work.now });
  await (role === 'household' ? cancelRequestsOf(work, id) : endApplicationsOf(work, id));
}

/** The profile comes back, unless it was hidden for a reason of its own. What was ended stays ended. */
export function lift(work: Work, { id }: User): Promise<void> {
  return storeSuspension(work, id, null);
}
