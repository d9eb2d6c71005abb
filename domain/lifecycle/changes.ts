import { ROLES } from '@/constants/signIn';
import type { Application, RejectionCause } from '@/types/application';
import type { CancelReason } from '@/types/request';
import type { Role } from '@/types/user';
import type { Visit, VisitStage } from '@/types/visit';
import type { Actor, Change, Moment } from './events';
import { hasFailed, isBooking, isIn, isShared, VISIT_AHEAD, type Job, type VISIT_FAILED } from './state';
import { daysAfter, warningTimer } from './timers';

// What several rows of the table do alike.

/** For a row whose states all have an application. */
export function applicationIn({ application }: Job): Application {
  if (!application) throw new Error('This row needs an application.');
  return application;
}

/** For a row whose states all have a visit. */
export function visitIn({ application }: Job): Visit {
  if (!application?.visit) throw new Error('This row needs a visit.');
  return application.visit;
}

export function sideOf(actor: Actor): Role | null {
  return ROLES.find((role) => role === actor) ?? null;
}

export function otherSide(actor: Actor): Role {
  return actor === 'household' ? 'installer' : 'household';
}

/** Where the two disagree, the second counts. */
export function both(first: Change, second: Change): Change {
  return {
    ...first,
    ...second,
    request: { ...first.request, ...second.request },
    application: { ...first.application, ...second.application },
    visit: { ...first.visit, ...second.visit },
  };
}

export function rejected(rejectionReason: RejectionCause): Partial<Application> {
  return { status: 'rejected', rejectionReason };
}

const PARTED = { proposal: null, arrivesAt: null, sharedUntil: null };

/** A failed visit stays what it was, however its request closes. */
function closedVisit(job: Job, stage: VisitStage): Partial<Visit> {
  return { ...PARTED, closesAt: null, timer: null, ...(!hasFailed(applicationIn(job)) && { stage }) };
}

/** Nobody is coming. The request stays assigned until the household, or in the end the clock, closes it. */
export function failVisit(job: Job, stage: (typeof VISIT_FAILED)[number]): Change {
  const { closesAt, timer } = visitIn(job);
  const next = timer?.event === 'close' ? timer : closesAt && warningTimer(closesAt);
  return { visit: { ...PARTED, stage, doneAt: null, timer: next }, record: stage };
}

export function callOff(job: Job): Change {
  return { ...failVisit(job, 'called_off'), tell: { household: 'installer_cannot_come' } };
}

export function loseTouch(moment: Moment): Change {
  const { at, doneAt } = visitIn(moment);
  const mayStillWait = !doneAt && at !== null && moment.now < daysAfter(at, 1);
  return {
    visit: { ...PARTED, stage: 'out_of_touch' },
    tell: mayStillWait ? { household: 'installer_cannot_come' } : {},
  };
}

export function stopSharing({ application, now }: Moment): Change {
  return isShared(application, now) ? { visit: PARTED } : {};
}

function cancellationNews(moment: Moment): Change['tell'] {
  if (hasFailed(applicationIn(moment))) return {};
  return { installer: isIn(moment, VISIT_AHEAD, moment.now) ? 'visit_cancelled' : 'request_cancelled' };
}

export function cancel(moment: Moment, cancelReason: CancelReason): Change {
  const { application, now } = moment;
  const request = { status: 'cancelled', cancelReason, closedAt: now } as const;
  if (!isBooking(application)) return { request, record: 'cancelled' };
  return {
    request,
    application: rejected(application.rejectionReason ?? 'request_cancelled'),
    visit: closedVisit(moment, 'cancelled'),
    record: 'cancelled',
    tell: cancellationNews(moment),
  };
}

export function complete(moment: Moment, stage: 'completed' | 'lapsed'): Change {
  return {
    request: { status: 'completed', closedAt: moment.now },
    visit: closedVisit(moment, stage),
    record: 'closed',
  };
}
