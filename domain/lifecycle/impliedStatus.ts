import type { Application } from '@/types/application';
import type { RequestStatus, ServiceRequest } from '@/types/request';
import { UNDER_WAY } from './state';

function statusImpliedBy({ visit, rejectionReason }: Application): RequestStatus | null {
  if (rejectionReason === 'request_cancelled' || visit?.stage === 'cancelled') return 'cancelled';
  if (rejectionReason === 'request_expired') return 'expired';
  if (rejectionReason === 'removed') return null;
  if (visit) return visit.closesAt ? 'assigned' : 'completed';
  return rejectionReason === 'other_chosen' ? 'assigned' : null;
}

/** An installer's applications are kept current, but a request only while it is open or in view. */
export function requestAsKnown(
  request: ServiceRequest,
  application: Application | null | undefined,
): ServiceRequest {
  const status =
    application && UNDER_WAY.some((one) => one === request.status) && statusImpliedBy(application);
  return status ? { ...request, status } : request;
}
