import { min } from 'date-fns/min';
import { CONTACT_SHARED_DAYS, MAX_REDIRECTS } from '@/constants/requests';
import type { RefusalReason } from '@/locales';
import type { RequestContent } from '@/types/request';
import { isRedirect } from '../requests/matching';
import { silenceEndsAt } from '../requests/window';
import { both, cancel, complete } from './changes';
import type { Change, Moment, Rules } from './events';
import { ASSIGNED, CLOSED, isShared, VISIT_FAILED, VISIT_LIVE } from './state';
import { daysAfter } from './timers';

const HOUSEHOLD = ['household'] as const;

function whyNot({ state }: Moment, whileUnderWay: RefusalReason): RefusalReason {
  const closed = CLOSED.find((one) => one === state);
  return closed ? `request_already_${closed}` : whileUnderWay;
}

function isReplaced({ request }: Moment): RefusalReason | false {
  return request.replacedById !== null && 'request_already_replaced';
}

function cannotBeReviewed(moment: Moment): RefusalReason | false {
  if (moment.request.reviewId) return 'already_reviewed';
  return !moment.application?.installer.name && 'reviewed_installer_gone';
}

function replacedBy(replacedById: string): Change {
  return { request: { replacedById }, record: 'replaced' };
}

function reviewedIn(reviewId: string): Change {
  return { request: { reviewId }, record: 'reviewed' };
}

/** The wait for an answer starts afresh when someone else is asked. */
function waitAfterEdit({ request, now }: Moment, content: RequestContent): Change['request'] {
  const isSameTarget = request.targetInstallerId === content.targetInstallerId;
  const declinedAt = (isSameTarget && request.declinedAt) || null;
  if (!content.onlyTarget || declinedAt) return { declinedAt, nudgeAt: null };
  const endsAt = silenceEndsAt(content, now);
  if (!isSameTarget || !request.onlyTarget) return { declinedAt, nudgeAt: endsAt };
  return request.nudgeAt ? { nudgeAt: min([request.nudgeAt, endsAt]) } : {};
}

export const REQUEST_RULES = {
  edit: {
    rows: [
      {
        by: HOUSEHOLD,
        from: ['open'],
        // Installers answer what they read.
        unless: ({ request }) => request.applicationCount > 0 && 'request_has_applications',
        effect: (moment, { content, notifiedCount }) => {
          const { request } = moment;
          const redirectCount = request.redirectCount + Number(isRedirect(request, content));
          // Or one request, moved from town to town, would get round the daily quota.
          if (redirectCount > MAX_REDIRECTS) return 'request_redirected_too_often';
          return {
            request: { ...content, ...waitAfterEdit(moment, content), notifiedCount, redirectCount },
            record: 'edited',
          };
        },
      },
    ],
    otherwise: () => 'request_past_editing',
  },

  cancel: {
    rows: [
      {
        by: HOUSEHOLD,
        from: ['open', ...ASSIGNED],
        to: ['cancelled'],
        effect: (moment) => cancel(moment, 'by_household'),
      },
    ],
    isRepeat: ({ state }) => state === 'cancelled',
    otherwise: (moment) => whyNot(moment, 'not_found'),
  },

  complete: {
    rows: [
      {
        by: HOUSEHOLD,
        from: [...VISIT_LIVE, 'out_of_touch'],
        to: ['completed'],
        effect: (moment) => {
          const { application, state, now } = moment;
          const sharedUntil = isShared(application, now) ? daysAfter(now, CONTACT_SHARED_DAYS) : null;
          const isEarly = state === 'scheduled' || state === 'unscheduled';
          return both(complete(moment, 'completed'), {
            visit: { sharedUntil },
            record: 'completed',
            tell: { installer: isEarly ? 'completed_early' : 'request_completed' },
          });
        },
      },
      // It earns no completed job, but can be reviewed, or calling off would be a way to dodge that.
      {
        by: HOUSEHOLD,
        from: VISIT_FAILED,
        to: ['completed'],
        effect: (moment, { cameAfterAll }) =>
          both(
            complete(moment, 'lapsed'),
            cameAfterAll && moment.state === 'no_show'
              ? {
                  visit: { stage: 'completed' },
                  record: 'completed',
                  tell: { installer: 'request_completed' },
                }
              : {},
          ),
      },
    ],
    isRepeat: ({ state }) => state === 'completed',
    otherwise: (moment) => whyNot(moment, 'request_without_installer'),
  },

  replace: {
    rows: [
      {
        by: HOUSEHOLD,
        from: ['called_off'],
        to: ['cancelled'],
        effect: (moment, { byId }) => both(cancel(moment, 'replaced'), replacedBy(byId)),
      },
      // Only a completed request can be reviewed.
      {
        by: HOUSEHOLD,
        from: ['no_show'],
        to: ['completed'],
        effect: (moment, { byId }) => both(complete(moment, 'lapsed'), replacedBy(byId)),
      },
      { by: HOUSEHOLD, from: CLOSED, unless: isReplaced, effect: (_, { byId }) => replacedBy(byId) },
    ],
    otherwise: () => 'request_still_under_way',
  },

  review: {
    rows: [
      {
        by: HOUSEHOLD,
        from: ['completed'],
        unless: cannotBeReviewed,
        effect: (_, { reviewId }) => reviewedIn(reviewId),
      },
      {
        by: HOUSEHOLD,
        from: ['no_show'],
        to: ['completed'],
        unless: cannotBeReviewed,
        effect: (moment, { reviewId }) => both(complete(moment, 'lapsed'), reviewedIn(reviewId)),
      },
    ],
    otherwise: () => 'review_before_completion',
  },

  // Every reader has counted it as expired since its window ended. This stores that, and tells the household.
  expire: {
    rows: [
      {
        by: ['clock'],
        from: ['expired'],
        effect: ({ request }) => ({
          request: { status: 'expired', closedAt: request.windowEnd },
          record: 'expired',
          tell: request.replacedById ? {} : { household: 'request_expired' },
        }),
      },
    ],
    isRepeat: ({ request }) => request.status === 'expired',
  },
} satisfies Partial<Rules>;
