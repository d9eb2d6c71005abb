import type { Application } from '@/types/application';
import type { RequestStatus, ServiceRequest } from '@/types/request';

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
export function isEditable(request: ServiceRequest, now: Date): boolean {
  return requestStatusAt(request, now) === 'open' && request.applicationCount === 0;
}
