import { isEqual } from 'es-toolkit';
import {
  accepted,
  admittedToApply,
  afterNo,
  isDeclined,
  newApplication,
  whyNotApply,
} from './applicationRules';
import type { Rules } from './events';
import { VISIT_AHEAD } from './state';

// A request that asks one installer alone.

const INSTALLER = ['installer'] as const;

export const ASKING_RULES = {
  turn_down: {
    rows: [
      {
        by: INSTALLER,
        from: ['open'],
        unless: (moment) => (moment.request.onlyTarget ? isDeclined(moment) : 'job_open_to_others'),
        effect: (moment) => ({
          request: afterNo(moment),
          record: 'turned_down',
          tell: { household: 'request_declined' },
        }),
      },
    ],
    isRepeat: ({ request }) => Boolean(request.declinedAt),
    otherwise: whyNotApply,
  },

  // Both sides have settled it already, so the installer's word is an application and its acceptance in one.
  take: {
    rows: [
      {
        by: INSTALLER,
        from: ['open'],
        to: [...VISIT_AHEAD, 'overdue'],
        unless: (moment) => (moment.request.agreed ? isDeclined(moment) : 'job_needs_application'),
        effect: (moment, { id, at, ...applicant }) => {
          const { request, now } = moment;
          const profile = admittedToApply(request, applicant, now);
          if (typeof profile === 'string') return profile;
          if (!isEqual(at, request.windowStart)) return 'job_time_changed';
          const application = newApplication(moment, id, profile, {
            message: '',
            estimate: null,
            proposedAt: at,
          });
          return { ...accepted(moment, application, at), tell: { household: 'visit_confirmed' } };
        },
      },
    ],
    isRepeat: ({ request, application }) => Boolean(request.agreed) && application?.status === 'accepted',
    otherwise: whyNotApply,
  },

  // Unlike an edit, it changes nothing that an applicant has answered.
  widen: {
    rows: [
      {
        by: ['household'],
        from: ['open'],
        unless: ({ request }) => !request.onlyTarget && 'job_open_to_others',
        effect: (_, { notifiedCount }) => ({
          request: { onlyTarget: false, agreed: null, nudgeAt: null, notifiedCount },
          record: 'edited',
        }),
      },
    ],
    otherwise: () => 'request_past_editing',
  },

  nudge: {
    rows: [
      {
        by: ['clock'],
        from: ['open'],
        effect: ({ request }) => ({
          request: { nudgeAt: null },
          tell: request.applicationCount === 0 ? { household: 'request_unanswered' } : {},
        }),
      },
    ],
    isRepeat: ({ request: { nudgeAt }, now }) => !nudgeAt || nudgeAt > now,
  },
} satisfies Partial<Rules>;
