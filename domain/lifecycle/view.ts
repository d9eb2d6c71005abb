import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { sortBy } from 'es-toolkit';
import type { RefusalReason } from '@/locales';
import type { Application, Booking, RejectionCause } from '@/types/application';
import type { HistoryEntry } from '@/types/history';
import type { RequestStatus, ServiceRequest } from '@/types/request';
import type { Role } from '@/types/user';
import type { Visit } from '@/types/visit';
import { admittedToApply } from './applicationRules';
import type { Applicant, EventType } from './events';
import {
  applicationAt,
  CLOSED,
  hasFailed,
  isBooking,
  isPending,
  openProposal,
  plannedState,
  type Job,
} from './state';
import { obstacleTo } from './table';

// What one side sees of a job, and may do with it. Screens ask here, and compare no status themselves.

/** In the order that a visit's menu lists them. */
const VISIT_STEPS = [
  'replace',
  'on_my_way',
  'propose',
  'done',
  'complete',
  'no_show',
  'cannot_come',
  'cancel',
] as const;

export type VisitStep = (typeof VISIT_STEPS)[number];

/** From this long before a visit, setting off is the installer's next step. */
const SETTING_OFF_HOURS = 3;

export type VisitPhase = Exclude<Visit['stage'], 'planned'> | ReturnType<typeof plannedState> | 'on_the_way';

/** The specification's four statuses, with visits that did not happen set apart. */
export type ApplicationGroup = Application['status'] | 'called_off';

export function may(type: EventType, job: Job, side: Role, now: Date): boolean {
  return obstacleTo(type, job, side, now) === null;
}

export function obstacleToApplying(
  request: ServiceRequest,
  applicant: Applicant,
  now: Date,
): RefusalReason | null {
  const answer =
    obstacleTo('apply', { request, application: null }, 'installer', now) ??
    admittedToApply(request, applicant, now);
  return typeof answer === 'string' ? answer : null;
}

/** What has come of asking one installer alone, for as long as they have not applied. */
export function answerTo(request: ServiceRequest, now: Date): 'awaited' | 'declined' | 'silence' | null {
  if (!request.onlyTarget || !may('edit', { request, application: null }, 'household', now)) return null;
  if (request.declinedAt) return 'declined';
  return request.nudgeAt && now < request.nudgeAt ? 'awaited' : 'silence';
}

/** Where a visit stands, in the one word that both sides are shown. */
export function visitPhase(booking: Booking, now: Date): VisitPhase {
  const { stage, arrivesAt, doneAt } = booking.visit;
  if (stage === 'out_of_touch' && doneAt) return 'done';
  if (stage !== 'planned') return stage;
  return arrivesAt && now < addHours(arrivesAt, 1) ? 'on_the_way' : plannedState(booking, now);
}

export function nextStep(booking: Booking, side: Role, now: Date): VisitStep | null {
  const { at, arrivesAt } = booking.visit;
  const phase = visitPhase(booking, now);
  if (hasFailed(booking)) return 'replace';
  if (phase === 'unscheduled') return 'propose';
  if (side === 'household') {
    const isAwaited = phase === 'scheduled' || (arrivesAt !== null && arrivesAt > now);
    return isAwaited ? null : 'complete';
  }
  if (phase === 'scheduled') return at && now >= subHours(at, SETTING_OFF_HOURS) ? 'on_my_way' : null;
  return phase === 'due' && !arrivesAt ? 'on_my_way' : 'done';
}

/** The step that leads the screen, and the rest. While a proposed time awaits its answer, nothing else leads. */
export function visitSteps(job: Job, side: Role, now: Date): { lead: VisitStep | null; others: VisitStep[] } {
  const { application } = job;
  const allowed = VISIT_STEPS.filter((step) => may(step, job, side, now));
  const next =
    isBooking(application) && !openProposal(application.visit, now) && nextStep(application, side, now);
  const lead = allowed.find((step) => step === next) ?? null;
  return { lead, others: allowed.filter((step) => step !== lead) };
}

/** Whether the visit belongs in the installer's agenda. */
export function isPlanned({ visit }: Application): boolean {
  return visit?.stage === 'planned';
}

export function isVisitAhead(application: Application, now: Date): boolean {
  return isBooking(application) && isPlanned(application) && plannedState(application, now) !== 'overdue';
}

/** The installer's number, for as long as the household has a reason to call it. */
export function numberToCall(application: Application, now: Date): string | null {
  const stage = application.visit?.stage;
  const isInTouch = stage ? stage !== 'called_off' && stage !== 'out_of_touch' : isPending(application, now);
  return isInTouch ? application.installer.phone : null;
}

/** Whether the server still keeps this application's copy of its installer's rating up to date. */
export function hasCurrentRating(application: Application, now: Date): boolean {
  return isPending(application, now) || Boolean(application.visit?.closesAt);
}

export function applicationGroup(application: Application, now: Date): ApplicationGroup {
  if (hasFailed(application) || application.visit?.stage === 'cancelled') return 'called_off';
  return applicationAt(application, now).status;
}

/** Why an application that never became a visit is over, unless its installer ended it. */
export function endingOf(application: Application, now: Date): RejectionCause | 'unlisted' | null {
  const wasUnlisted = application.history.at(-1)?.event === 'unlisted';
  return wasUnlisted ? 'unlisted' : applicationAt(application, now).rejectionReason;
}

/** Oldest first. */
export function historyOf({ request, application }: Job): HistoryEntry[] {
  return sortBy([...request.history, ...(application?.history ?? [])], ['at']);
}

/** What an installer is told of a request that they may not read. */
export function endingShownFor(
  status: ServiceRequest['status'] | null,
): Exclude<RequestStatus, 'open'> | null {
  return (['assigned', ...CLOSED] as const).find((ended) => ended === status) ?? null;
}
