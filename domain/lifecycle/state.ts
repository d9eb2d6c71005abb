import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { VISIT_HOURS } from '@/constants/visits';
import type { Application, Booking } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import type { OrUnknown } from '@/types/unknown';
import type { Proposal, Visit } from '@/types/visit';
import { expectedUntil } from './timers';

/** A request, as it stands between its household and one installer. With none in view, `application` is null. */
export type Job = { request: ServiceRequest; application: Application | null };

/** The household still expects someone. `due` begins at the visit's time, and lasts as long as a visit does. */
export const VISIT_AHEAD = ['unscheduled', 'scheduled', 'due'] as const;

/** The work may have been done, and the two sides are still in touch. */
export const VISIT_BEHIND = ['overdue', 'done'] as const;

export const VISIT_LIVE = [...VISIT_AHEAD, ...VISIT_BEHIND] as const;
export const VISIT_FAILED = ['called_off', 'no_show'] as const;
export const ASSIGNED = [...VISIT_LIVE, 'out_of_touch', ...VISIT_FAILED] as const;
export const CLOSED = ['completed', 'cancelled', 'expired'] as const;

/** `taken` is an assigned request, to an installer who never applied. */
export const JOB_STATES = [
  'open',
  'applied',
  'withdrawn',
  'rejected',
  'taken',
  ...ASSIGNED,
  ...CLOSED,
] as const;

export type JobState = OrUnknown<(typeof JOB_STATES)[number]>;

/** The statuses of a request that has yet to close. */
export const UNDER_WAY = ['open', 'assigned'] as const;

/** The schedule stores expiry only later, so every reader and every call works it out. */
export function requestStatusAt(
  request: Pick<ServiceRequest, 'status' | 'windowEnd'>,
  now: Date,
): ServiceRequest['status'] {
  return request.status === 'open' && request.windowEnd < now ? 'expired' : request.status;
}

export function isOpen(request: Pick<ServiceRequest, 'status' | 'windowEnd'>, now: Date): boolean {
  return requestStatusAt(request, now) === 'open';
}

/** Whether an installer in good standing may read it without having applied. */
export function isOpenTo(request: ServiceRequest, installerId: string, now: Date): boolean {
  return isOpen(request, now) && (!request.onlyTarget || request.targetInstallerId === installerId);
}

export function stopsBeingOpen(before: ServiceRequest, after: ServiceRequest): boolean {
  return before.status === 'open' && after.status !== 'open';
}

/** The application as it stands once its request's expiry is counted. */
export function applicationAt(application: Application, now: Date): Application {
  const hasLapsed = application.status === 'pending' && application.request.windowEnd < now;
  return hasLapsed ? { ...application, status: 'rejected', rejectionReason: 'request_expired' } : application;
}

export function isPending(application: Application, now: Date): boolean {
  return applicationAt(application, now).status === 'pending';
}

export function isBooking(application: Application | null | undefined): application is Booking {
  return Boolean(application?.visit);
}

/** Whether the household sees it, and the request counts it. */
export function isCounted(application: Application | null): boolean {
  if (!application) return false;
  const { status, rejectionReason } = application;
  return status !== 'withdrawn' && rejectionReason !== 'removed' && rejectionReason !== 'request_unavailable';
}

export function hasFailed({ visit }: Application): boolean {
  return VISIT_FAILED.some((stage) => stage === visit?.stage);
}

/** The time that the installer must keep free. */
export function bookedTime(application: Application | null): Date | null {
  return application?.visit?.stage === 'planned' ? application.visit.at : null;
}

export function isShared(application: Application | null, now: Date): boolean {
  const until = application?.visit?.sharedUntil;
  return until ? now < until : false;
}

/** A proposal lapses when its time comes. */
export function openProposal({ proposal }: Visit, now: Date): Proposal | null {
  return proposal && proposal.at > now ? proposal : null;
}

/** Where the clock has brought a visit that is still planned. */
export function plannedState(
  { visit, request }: Booking,
  now: Date,
): (typeof VISIT_AHEAD)[number] | 'overdue' {
  const time = visit.at ?? visit.arrivesAt;
  if (!time)
    return now < expectedUntil(request.windowEnd) || openProposal(visit, now) ? 'unscheduled' : 'overdue';
  if (now < time) return visit.at ? 'scheduled' : 'unscheduled';
  return now < addHours(max([time, visit.arrivesAt ?? time]), VISIT_HOURS) ? 'due' : 'overdue';
}

export function stateOf({ request, application }: Job, now: Date): JobState {
  const status = requestStatusAt(request, now);
  if (!application) return status === 'assigned' ? 'taken' : status;
  if (!isBooking(application)) {
    if (application.status === 'pending') return status === 'open' ? 'applied' : 'rejected';
    return application.status === 'accepted' ? 'unknown' : application.status;
  }
  if (status !== 'assigned') return CLOSED.find((closed) => closed === status) ?? 'unknown';
  const { stage } = application.visit;
  if (stage === 'planned') return plannedState(application, now);
  return ASSIGNED.find((state) => state === stage) ?? 'unknown';
}

export function isIn(job: Job, states: readonly JobState[], now: Date): boolean {
  return states.includes(stateOf(job, now));
}

/** Whether one installer's applications show that they let this request down before. Asking for them forgives it. */
export function seeksAnother({ seriesId, targetInstallerId }: ServiceRequest, own: Application[]): boolean {
  return own.some(
    (one) => one.seriesId === seriesId && one.installerId !== targetInstallerId && hasFailed(one),
  );
}
