import { mediaKeeper } from '@gateway/media-keeper';
import { subHours } from 'date-fns/subHours';
import { Filter } from 'firebase-admin/firestore';
import { REQUEST_QUOTA } from '@/constants/requests';
import { requestSchema } from '@/domain/requests/schema';
import { requestStatusAt } from '@/domain/lifecycle/state';
import type { User } from '@/types/user';
import { shortName } from '@/domain/accounts/names';
import { transactionCall } from '../platform/calls';
import { contactRef, table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { alertInstallers, audienceOf } from './audience';
import { privateContent, publicContent } from './content';
import { revise } from './editRequest';
import { cancel } from './endRequest';
import { findOwnRequest, ownRequest } from './ownRequest';

/** Counted inside the transaction, so that requests posted at the same moment cannot pass together. */
async function quotaRefusal(work: Work, householdId: string): Promise<Error | null> {
  const dayAgo = subHours(work.now, 24);
  const counted = await work.list(
    table('requests')
      .where('householdId', '==', householdId)
      .where(Filter.or(Filter.where('status', '==', 'open'), Filter.where('createdAt', '>', dayAgo)))
      .orderBy('createdAt', 'desc'),
  );
  if (counted.filter(({ createdAt }) => createdAt > dayAgo).length >= REQUEST_QUOTA.perDay)
    return refusal('resource-exhausted', 'too_many_requests_today', { max: REQUEST_QUOTA.perDay });
  if (counted.filter((request) => requestStatusAt(request, work.now) === 'open').length >= REQUEST_QUOTA.open)
    return refusal('resource-exhausted', 'too_many_open_requests', { max: REQUEST_QUOTA.open });
  return null;
}

/** Resolves to the installer who had the job, if any: they are not asked again. */
async function cancelReplaced(work: Work, caller: User, replacesId: string): Promise<string[]> {
  const replaced = await ownRequest(work, caller, replacesId);
  if (replaced.status !== 'assigned' || !replaced.acceptedInstallerId) return [];
  await cancel(work, replaced, 'by_household');
  return [replaced.acceptedInstallerId];
}

export const postRequest = transactionCall(
  { name: 'postRequest', who: 'household', perHour: 60, schema: requestSchema },
  async (work, caller, input) => {
    const { id, photoKeys, replacesId } = input;
    const [stored, overQuota, audience] = await Promise.all([
      findOwnRequest(work, caller, id),
      quotaRefusal(work, caller.id),
      audienceOf(work, caller.id, input),
    ]);
    // The reply to an earlier try was lost, and the form may have been changed since.
    if (stored) return revise(work, caller, { stored, input, reasonIfTooLate: 'request_already_posted' });
    if (overQuota) throw overQuota;

    const ref = table('requests').doc(id);
    await mediaKeeper.changePhotos(work, {
      ownerId: caller.id,
      usedBy: ref.path,
      before: [],
      after: photoKeys,
    });
    const spared = replacesId ? await cancelReplaced(work, caller, replacesId) : [];
    const notified = alertInstallers(work, input, audience, spared);

    work.set(ref, {
      ...publicContent(input),
      id,
      householdId: caller.id,
      householdName: shortName(caller.displayName),
      status: 'open',
      cancelReason: null,
      acceptedApplicationId: null,
      acceptedInstallerId: null,
      installerCannotCome: false,
      notifiedCount: notified,
      applicationCount: 0,
      reviewId: null,
      createdAt: work.now,
      closedAt: null,
      erasedAt: null,
    });
    work.set(contactRef(id), {
      ...privateContent(input),
      phone: caller.phone,
      householdId: caller.id,
      sharedWith: null,
      sharedUntil: null,
    });
    return { notified };
  },
);
