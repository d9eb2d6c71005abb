import { string } from 'yup';
import { termsOf } from '@/domain/applications/schema';
import type { InstallerProfile } from '@/types/installer';
import { notify } from '../alerts/notify';
import { blockedEitherWay } from '../blocks/lookUp';
import { transactionCall } from '../platform/calls';
import { contactRef, table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { liveApplications } from '../requests/endRequest';
import { applicationIdSchema, readApplicationOf, readOpenRequest, refuseUnlessPending } from './checks';

const schema = applicationIdSchema.shape({ termsSeen: string() });

async function profileInGoodStanding(work: Work, installerId: string): Promise<InstallerProfile | null> {
  const [user, profile] = await Promise.all([
    work.read(table('users').doc(installerId)),
    work.read(table('installers').doc(installerId)),
  ]);
  return user?.suspension === null && profile?.hidden === false ? profile : null;
}

export const acceptApplication = transactionCall(
  { name: 'acceptApplication', who: 'household', perHour: 120, schema },
  async (work, caller, { applicationId, termsSeen }) => {
    const chosen = await readApplicationOf(work, caller, applicationId);
    if (chosen.status === 'accepted') return;
    const { requestId, installerId } = chosen;
    const [request, applications, blocked, profile] = await Promise.all([
      readOpenRequest(work, requestId),
      liveApplications(work, requestId),
      blockedEitherWay(work, caller.id),
      profileInGoodStanding(work, installerId),
    ]);
    refuseUnlessPending(chosen, work.now);
    if (!profile || blocked.has(installerId)) throw refusal('failed-precondition', 'installer_unavailable');
    if (termsSeen && termsSeen !== termsOf(chosen))
      throw refusal('failed-precondition', 'application_changed');

    work.update(table('requests').doc(requestId), {
      status: 'assigned',
      acceptedApplicationId: applicationId,
      acceptedInstallerId: installerId,
    });
    work.update(contactRef(requestId), { sharedWith: installerId, sharedUntil: null });
    for (const { id, installerId: userId } of applications) {
      const status = id === applicationId ? 'accepted' : 'rejected';
      const details =
        status === 'accepted'
          ? { installerPhone: profile.phone }
          : ({ rejectionReason: 'other_chosen' } as const);
      work.update(table('applications').doc(id), { status, ...details });
      if (!blocked.has(userId))
        notify(work, { userId, type: `application_${status}`, targetId: requestId, about: request });
    }
  },
);
