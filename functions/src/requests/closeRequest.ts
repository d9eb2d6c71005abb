import { addDays } from 'date-fns/addDays';
import { CONTACT_SHARED_DAYS } from '@/constants/requests';
import { requestIdSchema } from '@/domain/requests/schema';
import { requestStatusAt } from '@/domain/lifecycle/state';
import { storeProfile } from '../directory/storeProfile';
import { transactionCall } from '../platform/calls';
import { contactRef, table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import { cancel } from './endRequest';
import { ownRequest } from './ownRequest';

export const cancelRequest = transactionCall(
  { name: 'cancelRequest', who: 'household', perHour: 60, schema: requestIdSchema },
  async (work, caller, { requestId }) => {
    const request = await ownRequest(work, caller, requestId);
    const status = requestStatusAt(request, work.now);
    if (status === 'completed' || status === 'expired')
      throw refusal('failed-precondition', `request_already_${status}`);
    if (status !== 'cancelled') await cancel(work, request, 'by_household');
  },
);

export const completeRequest = transactionCall(
  { name: 'completeRequest', who: 'household', perHour: 60, schema: requestIdSchema },
  async (work, caller, { requestId }) => {
    const request = await ownRequest(work, caller, requestId);
    const { acceptedApplicationId, acceptedInstallerId } = request;
    const status = requestStatusAt(request, work.now);
    if (status === 'completed') return;
    if (status === 'cancelled' || status === 'expired')
      throw refusal('failed-precondition', `request_already_${status}`);
    if (!acceptedApplicationId || !acceptedInstallerId)
      throw refusal('failed-precondition', 'request_without_installer');

    work.update(table('requests').doc(requestId), { status: 'completed', closedAt: work.now });
    // Calling off earns no completed job. The household may still review, or it would be a way to dodge that.
    if (request.installerCannotCome) return;

    work.update(contactRef(requestId), { sharedUntil: addDays(work.now, CONTACT_SHARED_DAYS) });
    work.update(table('applications').doc(acceptedApplicationId), { outcome: 'completed' });
    const profile = await work.read(table('installers').doc(acceptedInstallerId));
    if (profile) await storeProfile(work, profile, { ...profile, completedJobs: profile.completedJobs + 1 });
  },
);
