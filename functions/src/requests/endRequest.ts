import type { Application } from '@/types/application';
import type { CancelReason, ServiceRequest } from '@/types/request';
import { notify } from '../alerts/notify';
import { blockedEitherWay } from '../blocks/lookUp';
import { contactRef, table } from '../platform/collections';
import type { Work } from '../platform/work';

export function liveApplications(work: Work, requestId: string): Promise<Application[]> {
  return work.list(
    table('applications').where('requestId', '==', requestId).where('status', 'in', ['pending', 'accepted']),
  );
}

/** Takes the exact address and phone number away from the accepted installer. */
export function stopSharingContact(work: Work, requestId: string): void {
  work.update(contactRef(requestId), { sharedWith: null, sharedUntil: null });
}

/** Cancels a request that is open or assigned, and tells those who were counting on it. */
export async function cancel(work: Work, request: ServiceRequest, cancelReason: CancelReason): Promise<void> {
  const { id, householdId } = request;
  const [applications, blocked] = await Promise.all([
    liveApplications(work, id),
    householdId ? blockedEitherWay(work, householdId) : null,
  ]);
  const tell = (userId: string): void =>
    notify(work, { userId, type: 'request_cancelled', targetId: id, about: request });

  work.update(table('requests').doc(id), { status: 'cancelled', cancelReason, closedAt: work.now });
  stopSharingContact(work, id);
  for (const application of applications) {
    work.update(table('applications').doc(application.id), {
      status: 'rejected',
      rejectionReason: 'request_cancelled',
    });
    // Even across a block, or they would come to the house.
    const isComing = application.status === 'accepted' && application.outcome === null;
    if (cancelReason !== 'installer_deleted' && (isComing || !blocked?.has(application.installerId)))
      tell(application.installerId);
  }
  if (cancelReason === 'installer_deleted' && householdId) tell(householdId);
}
