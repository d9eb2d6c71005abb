import type { RefusalReason } from '@/locales';
import type { Application, Terms } from '@/types/application';
import type { InstallerProfile } from '@/types/installer';
import type { ServiceRequest } from '@/types/request';
import { wallClock } from '@/utils/romanianTime';
import { applicantCopyOf, requestCopyOf } from '../applications/copies';
import { termsOf } from '../applications/schema';
import { isInReach } from '../jobs/reach';
import { isInactiveOn } from '../profiles/availability';
import { applicationIn, rejected, visitIn } from './changes';
import type { Applicant, Change, Moment, Rules } from './events';
import { applicationAt, openProposal, requestStatusAt, seeksAnother, VISIT_LIVE, type Job } from './state';
import { plannedVisit } from './timers';

const INSTALLER = ['installer'] as const;

function requestNotOpen({ request, now }: Moment): RefusalReason | null {
  const status = requestStatusAt(request, now);
  return status === 'open' ? null : `job_${status}`;
}

function notPending({ application, now }: Moment): RefusalReason {
  const status = application && applicationAt(application, now).status;
  return status === 'accepted' || status === 'withdrawn' ? `application_${status}` : 'application_rejected';
}

function hasTerms({ application }: Job, terms: Terms): boolean {
  return (
    application !== null && application.status !== 'withdrawn' && termsOf(application) === termsOf(terms)
  );
}

/** The profile of an installer who may address this household, or why they may not. */
function admitted({ profile, isBlocked }: Applicant): InstallerProfile | RefusalReason {
  if (!profile) return 'applicant_has_no_profile';
  if (profile.hidden) return 'applicant_hidden';
  return isBlocked ? 'job_unavailable' : profile;
}

/** The profile of an installer who may apply to this request while it is open, or why they may not. */
export function admittedToApply(
  request: ServiceRequest,
  applicant: Applicant,
  now: Date,
): InstallerProfile | RefusalReason {
  const profile = admitted(applicant);
  if (typeof profile === 'string') return profile;
  const isAskedFor = request.targetInstallerId === profile.userId;
  if (seeksAnother(request, applicant.earlier ?? [])) return 'job_seeks_another';
  if (isInactiveOn(profile, wallClock(now).day)) return 'applicant_inactive';
  if (isInReach(profile, request)) return profile;
  if (isAskedFor) return 'job_declined';
  return request.onlyTarget ? 'job_unavailable' : 'job_out_of_reach';
}

/** Why accepting this application would not agree its time. */
export function timeProblemOf(
  { proposedAt, timeTaken, installer }: Application,
  now: Date,
): 'passed' | 'taken' | 'paused' | null {
  if (proposedAt < now) return 'passed';
  if (isInactiveOn(installer, wallClock(proposedAt).day)) return 'paused';
  return timeTaken ? 'taken' : null;
}

export function isDeclined({ request }: Moment): RefusalReason | false {
  return request.onlyTarget && Boolean(request.declinedAt) && 'job_declined';
}

export function whyNotApply(moment: Moment): RefusalReason {
  return (moment.application ? null : requestNotOpen(moment)) ?? 'already_applied';
}

export function newApplication(
  { request, now }: Moment,
  id: string,
  profile: InstallerProfile,
  terms: Terms,
): Application {
  return {
    ...terms,
    id,
    requestId: request.id,
    seriesId: request.seriesId,
    installerId: profile.userId,
    householdId: request.householdId,
    status: 'pending',
    rejectionReason: null,
    timeTaken: false,
    visit: null,
    installer: applicantCopyOf(profile, request),
    request: requestCopyOf(request),
    history: [],
    createdAt: now,
  };
}

export function accepted({ request, now }: Moment, chosen: Application, time: Date | null): Change {
  return {
    request: {
      status: 'assigned',
      acceptedApplicationId: chosen.id,
      acceptedInstallerId: chosen.installerId,
    },
    application: { ...chosen, status: 'accepted', visit: plannedVisit(time, request.windowEnd, now) },
    record: 'accepted',
    time,
  };
}

/** What an installer's no means for a request that asked nobody else. */
export function afterNo({ request, now }: Moment): Change['request'] {
  return request.onlyTarget ? { declinedAt: now, nudgeAt: null } : {};
}

const PASSED_OVER: Partial<Record<ServiceRequest['status'], Change>> = {
  assigned: { application: rejected('other_chosen'), tell: { installer: 'application_rejected' } },
  cancelled: { application: rejected('request_cancelled'), tell: { installer: 'request_cancelled' } },
  expired: { application: rejected('request_expired') },
};

export const APPLICATION_RULES = {
  apply: {
    rows: [
      {
        by: INSTALLER,
        from: ['open'],
        to: ['applied'],
        unless: isDeclined,
        effect: (moment, { id, terms, ...applicant }) => {
          const profile = admittedToApply(moment.request, applicant, moment.now);
          if (typeof profile === 'string') return profile;
          return {
            application: newApplication(moment, id, profile, terms),
            record: 'applied',
            time: terms.proposedAt,
            tell: { household: 'new_application' },
          };
        },
      },
    ],
    isRepeat: (moment, { terms }) => hasTerms(moment, terms),
    otherwise: whyNotApply,
  },

  revise: {
    rows: [
      {
        by: INSTALLER,
        from: ['applied'],
        effect: (_, { terms, ...applicant }) => {
          const profile = admitted(applicant);
          if (typeof profile === 'string') return profile;
          // Offering a taken time again is the installer's own choice.
          const application = { ...terms, timeTaken: false };
          return {
            application,
            record: 'revised',
            time: terms.proposedAt,
            tell: { household: 'application_changed' },
          };
        },
      },
    ],
    isRepeat: (moment, { terms }) => hasTerms(moment, terms) && !moment.application?.timeTaken,
    otherwise: notPending,
  },

  withdraw: {
    rows: [
      {
        by: INSTALLER,
        from: ['applied'],
        to: ['withdrawn'],
        effect: (moment) => ({
          request: afterNo(moment),
          application: { status: 'withdrawn' },
          record: 'withdrawn',
          tell: { household: 'application_withdrawn' },
        }),
      },
    ],
    isRepeat: ({ state }) => state === 'withdrawn',
    otherwise: notPending,
  },

  accept: {
    rows: [
      {
        by: ['household'],
        from: ['applied'],
        to: ['scheduled', 'unscheduled'],
        effect: (moment, { termsSeen, ...applicant }) => {
          const { request, now } = moment;
          const profile = admitted(applicant);
          if (typeof profile === 'string') return 'installer_unavailable';
          // The stored copy follows the profile by a few seconds.
          const chosen = { ...applicationIn(moment), installer: applicantCopyOf(profile, request) };
          if (termsSeen && termsSeen !== termsOf(chosen)) return 'application_changed';
          const time = timeProblemOf(chosen, now) ? null : chosen.proposedAt;
          return {
            ...accepted(moment, chosen, time),
            tell: { installer: time ? 'application_accepted' : 'accepted_without_time' },
          };
        },
      },
    ],
    isRepeat: ({ application }) => application?.status === 'accepted',
    otherwise: (moment) => requestNotOpen(moment) ?? notPending(moment),
  },

  // For each application that was still pending when its request stopped being open.
  pass_over: {
    rows: [
      {
        by: ['other_job'],
        from: ['rejected'],
        effect: ({ request }) => ({ ...PASSED_OVER[request.status], record: 'rejected' }),
      },
    ],
    isRepeat: ({ request, application }) => request.status === 'open' || application?.status !== 'pending',
  },

  // The installer can no longer keep a time that they have offered.
  lose_time: {
    rows: [
      {
        by: ['other_job', 'pause'],
        from: ['applied'],
        effect: (moment) => ({
          application: moment.by === 'other_job' ? { timeTaken: true } : {},
          time: applicationIn(moment).proposedAt,
          tell: { installer: 'new_time_needed' },
        }),
      },
      {
        by: ['other_job', 'pause'],
        from: VISIT_LIVE,
        effect: (moment) => {
          const proposal = openProposal(visitIn(moment), moment.now);
          if (proposal?.by !== 'installer') return {};
          const tell = { installer: 'new_time_needed', household: 'time_declined' } as const;
          return { visit: { proposal: null }, record: 'declined', time: proposal.at, tell };
        },
      },
    ],
    isRepeat: ({ state, application }) => state === 'applied' && application?.timeTaken === true,
  },

  regain_time: {
    rows: [{ by: ['other_job'], from: ['applied'], effect: () => ({ application: { timeTaken: false } }) }],
  },
} satisfies Partial<Rules>;
