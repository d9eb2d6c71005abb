import { max } from 'date-fns/max';
import { CLOSING_DAYS } from '@/constants/visits';
import type { Alert } from '@/types/alert';
import type { Application } from '@/types/application';
import type { HistoryEntry } from '@/types/history';
import type { InactiveRange } from '@/types/installer';
import type { Point } from '@/types/place';
import type { ServiceRequest } from '@/types/request';
import type { Visit } from '@/types/visit';
import { requestCopyOf } from '../applications/copies';
import { CLOSED } from '../lifecycle/state';
import { closingAfter, closingOn, daysAfter, plannedVisit } from '../lifecycle/timers';
import { ACTIVE } from '../profiles/availability';

// How a document of format 1 becomes one of format 2. Only the server's and the phone's migrations use it.

export type Format1Request = Omit<
  ServiceRequest,
  | 'seriesId'
  | 'replacedById'
  | 'redirectCount'
  | 'history'
  | 'formatVersion'
  | 'urgent'
  | 'lookedCount'
  | 'onlyTarget'
> & {
  installerCannotCome: boolean;
};

export type Format1Application = Omit<
  Application,
  'seriesId' | 'timeTaken' | 'visit' | 'history' | 'installer' | 'request'
> & {
  outcome: 'completed' | 'cannot_come' | null;
  installerPhone?: string | null;
  installer: Omit<Application['installer'], 'phone' | keyof InactiveRange>;
  request: Omit<Application['request'], 'householdName' | keyof Point>;
};

export type Format1Alert = Omit<Alert, 'kind' | 'applicationId' | 'about'> & {
  about: Pick<ServiceRequest, 'category' | 'city'> | null;
};

export function upgradeRequest({ installerCannotCome: _, ...request }: Format1Request): ServiceRequest {
  const { id, createdAt, closedAt, status } = request;
  const history: HistoryEntry[] = [{ event: 'posted', by: 'household', at: createdAt, time: null }];
  const ending = CLOSED.find((closed) => closed === status);
  if (ending && closedAt) history.push({ event: ending, by: null, at: closedAt, time: null });
  return {
    ...request,
    seriesId: id,
    replacedById: null,
    redirectCount: 0,
    urgent: false,
    onlyTarget: false,
    lookedCount: request.applicationCount,
    history,
    formatVersion: 2,
  };
}

/** However old, a job that is still assigned gets its warning before it closes. */
function openVisit({ proposedAt, request }: Format1Application, now: Date): Visit {
  const visit = plannedVisit(proposedAt, request.windowEnd, now);
  // It may have been accepted after its time, and be meant for any day that the window has left.
  const due = closingAfter(proposedAt < now && now < request.windowEnd ? request.windowEnd : proposedAt, now);
  const closing = closingOn(max([due, daysAfter(now, CLOSING_DAYS.warning)]));
  // Once the window had passed, the household was asked how the visit went.
  const keepsTimer = request.windowEnd > now && visit.timer && visit.timer.at < due;
  return { ...visit, ...closing, ...(keepsTimer && { timer: visit.timer }) };
}

function visitOf(old: Format1Application, request: ServiceRequest | undefined, now: Date): Visit | null {
  const { id, status, outcome } = old;
  if (status !== 'accepted' && outcome === null && request?.acceptedApplicationId !== id) return null;
  const visit = openVisit(old, now);
  const isOpen = request ? request.status === 'assigned' : status === 'accepted' && outcome !== 'completed';
  const ended = { ...visit, sharedUntil: null, closesAt: null, timer: null };
  if (outcome === 'cannot_come') {
    const closing = isOpen && visit.closesAt && closingOn(visit.closesAt);
    return { ...ended, ...closing, stage: 'called_off', sharedUntil: null };
  }
  if (isOpen) return visit;
  return { ...ended, stage: outcome === 'completed' ? 'completed' : 'cancelled' };
}

/** A phone may hold an application without its request. */
export function upgradeApplication(
  old: Format1Application,
  request: ServiceRequest | undefined,
  now: Date,
): Application {
  const { outcome: _, installerPhone = null, ...kept } = old;
  return {
    ...kept,
    seriesId: old.requestId,
    timeTaken: false,
    visit: visitOf(old, request, now),
    installer: { ...old.installer, ...ACTIVE, phone: installerPhone },
    request: request ? requestCopyOf(request) : { ...old.request, householdName: '', lat: 0, lng: 0 },
    // When it was accepted was never stored.
    history: [{ event: 'applied', by: 'installer', at: old.createdAt, time: old.proposedAt }],
  };
}

export function upgradeAlert(old: Format1Alert): Alert {
  return { ...old, kind: old.type, applicationId: null, about: old.about && { ...old.about, time: null } };
}
