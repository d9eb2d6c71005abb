import type { Application } from '@/types/application';
import type { RequestStatus, ServiceRequest } from '@/types/request';

export const UNDER_WAY: RequestStatus[] = ['open', 'assigned'];

/** The schedule stores expiry only later, so every reader and every call works it out. */
export function requestStatusAt(
  request: Pick<ServiceRequest, 'status' | 'windowEnd'>,
  now: Date,
): RequestStatus {
  return request.status === 'open' && request.windowEnd < now ? 'expired' : request.status;
}

/** The application as it stands once its request's expiry is counted. */
export function applicationAt(application: Application, now: Date): Application {
  const hasLapsed = application.status === 'pending' && application.request.windowEnd < now;
  return hasLapsed ? { ...application, status: 'rejected', rejectionReason: 'request_expired' } : application;
}

/** Installers answer what they read, so the first application fixes a request. */
export function obstacleToEditing(
  request: ServiceRequest,
  now: Date,
): 'request_past_editing' | 'request_has_applications' | null {
  if (requestStatusAt(request, now) !== 'open') return 'request_past_editing';
  return request.applicationCount > 0 ? 'request_has_applications' : null;
}

export function needsAnotherInstaller(request: ServiceRequest): boolean {
  return request.status === 'assigned' && request.installerCannotCome;
}

/** It can still be accepted, but the two sides must agree another time. */
export function isTimePassed({ status, proposedAt }: Application, now: Date): boolean {
  return status === 'pending' && proposedAt < now;
}
