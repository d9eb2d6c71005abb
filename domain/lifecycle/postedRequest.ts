import { FORMAT_VERSION } from '@/constants/app';
import type { RequestContent, ServiceRequest } from '@/types/request';
import { silenceEndsAt } from '../requests/window';

/** Where every job begins. */
export function postedRequest(
  fields: RequestContent &
    Pick<ServiceRequest, 'id' | 'seriesId' | 'householdId' | 'householdName' | 'notifiedCount' | 'notes'>,
  now: Date,
): ServiceRequest {
  return {
    ...fields,
    ...(fields.onlyTarget && { nudgeAt: silenceEndsAt(fields, now) }),
    status: 'open',
    cancelReason: null,
    acceptedApplicationId: null,
    acceptedInstallerId: null,
    replacedById: null,
    lookedCount: 0,
    applicationCount: 0,
    redirectCount: 0,
    reviewId: null,
    history: [{ event: 'posted', by: 'household', at: now, time: null }],
    formatVersion: FORMAT_VERSION,
    createdAt: now,
    closedAt: null,
    erasedAt: null,
  };
}
