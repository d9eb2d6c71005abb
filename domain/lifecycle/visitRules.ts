import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isEqual } from 'es-toolkit';
import { ROLES } from '@/constants/signIn';
import { CLOSING_DAYS, VISIT_HOURS } from '@/constants/visits';
import type { RefusalReason } from '@/locales';
import type { AlertKind } from '@/types/alert';
import type { HistoryEvent } from '@/types/history';
import type { Proposal } from '@/types/visit';
import { applicationIn, callOff, failVisit, otherSide, visitIn } from './changes';
import type { Change, Moment, Rules } from './events';
import { bookedTime, isBooking, isIn, openProposal, VISIT_AHEAD, VISIT_BEHIND, VISIT_LIVE } from './state';
import { closingOn, daysAfter, plannedVisit } from './timers';

const INSTALLER = ['installer'] as const;
const STILL_PLANNED = [...VISIT_AHEAD, 'overdue'] as const;

/** A second "On my way" that moves the arrival by less than this is a retry. */
const SAME_ARRIVAL_MINUTES = 2;

function tellOther({ by }: Moment, kind: AlertKind): Change['tell'] {
  return { [otherSide(by)]: kind };
}

function isSameTime(one: Date | null | undefined, other: Date): boolean {
  return one?.getTime() === other.getTime();
}

function proposalIn({ application, now }: Moment): Proposal | null {
  return isBooking(application) ? openProposal(application.visit, now) : null;
}

function agree(moment: Moment, at: Date): Change {
  const visit = plannedVisit(at, moment.request.windowEnd, moment.now);
  return { visit, record: 'agreed', time: at, tell: tellOther(moment, 'time_confirmed') };
}

function isLastBy({ application, by }: Moment, event: HistoryEvent): boolean {
  const last = application?.history.at(-1);
  return last?.event === event && last.by === by;
}

function obstacleToNoShow(moment: Moment): RefusalReason | false {
  const { at, arrivesAt } = visitIn(moment);
  const { state, now } = moment;
  // Calling off after the time would otherwise be a way to dodge it.
  const calledOff = applicationIn(moment).history.find(({ event }) => event === 'called_off');
  if (state === 'called_off') return !(at && calledOff && calledOff.at > at) && 'visit_not_ahead';
  const isOnlyLate = at && arrivesAt && now < arrivesAt && now < addHours(at, VISIT_HOURS);
  return isOnlyLate ? 'visit_not_due' : false;
}

export const VISIT_RULES = {
  propose: {
    rows: [
      {
        by: ROLES,
        from: VISIT_LIVE,
        effect: (moment, { at }) => {
          if (isSameTime(bookedTime(moment.application), at)) return 'time_already_agreed';
          const proposal: Proposal = { at, by: moment.by === 'household' ? 'household' : 'installer' };
          return {
            visit: { proposal },
            record: 'proposed',
            time: at,
            tell: tellOther(moment, 'time_proposed'),
          };
        },
      },
    ],
    isRepeat: (moment, { at }) =>
      proposalIn(moment)?.by === moment.by && isSameTime(proposalIn(moment)?.at, at),
    otherwise: () => 'visit_not_ahead',
  },

  confirm: {
    rows: [
      {
        by: ROLES,
        from: VISIT_LIVE,
        to: ['scheduled'],
        unless: (moment) => (proposalIn(moment)?.by ?? moment.by) === moment.by && 'no_proposal',
        effect: (moment, { at }) =>
          isSameTime(proposalIn(moment)?.at, at) ? agree(moment, at) : 'proposal_changed',
      },
    ],
    isRepeat: ({ application }, { at }) => isSameTime(bookedTime(application), at),
    otherwise: () => 'visit_not_ahead',
  },

  // Whoever proposed a time takes it back in the same way.
  decline: {
    rows: [
      {
        by: ROLES,
        from: VISIT_LIVE,
        unless: (moment) => !proposalIn(moment) && 'no_proposal',
        effect: (moment, { at }) => {
          const time = proposalIn(moment)?.at;
          if (at && !isSameTime(time, at)) return 'proposal_changed';
          return {
            visit: { proposal: null },
            record: 'declined',
            time,
            tell: tellOther(moment, 'time_declined'),
          };
        },
      },
    ],
    isRepeat: (moment) => isLastBy(moment, 'declined'),
    otherwise: () => 'visit_not_ahead',
  },

  on_my_way: {
    rows: [
      {
        by: INSTALLER,
        from: STILL_PLANNED,
        effect: ({ now }, { minutes }) => {
          const arrivesAt = addMinutes(now, minutes);
          return {
            visit: { arrivesAt },
            record: 'on_my_way',
            time: arrivesAt,
            tell: { household: 'on_my_way' },
          };
        },
      },
    ],
    isRepeat: ({ application, now }, { minutes }) => {
      const promised = application?.visit?.arrivesAt;
      return promised
        ? Math.abs(differenceInMinutes(addMinutes(now, minutes), promised)) < SAME_ARRIVAL_MINUTES
        : false;
    },
    otherwise: () => 'visit_not_ahead',
  },

  send_technician: {
    rows: [{ by: INSTALLER, from: VISIT_LIVE, effect: (_, { technician }) => ({ visit: { technician } }) }],
    isRepeat: ({ application }, { technician }) =>
      isBooking(application) && isEqual(application.visit.technician ?? null, technician),
    otherwise: () => 'visit_not_ahead',
  },

  done: {
    rows: [
      {
        by: INSTALLER,
        from: STILL_PLANNED,
        to: ['done'],
        effect: ({ now }) => ({
          visit: {
            stage: 'done',
            doneAt: now,
            proposal: null,
            arrivesAt: null,
            ...closingOn(daysAfter(now, CLOSING_DAYS.afterDone)),
          },
          record: 'done',
          tell: { household: 'work_done' },
        }),
      },
    ],
    isRepeat: ({ application }) => Boolean(application?.visit?.doneAt),
    otherwise: () => 'visit_not_ahead',
  },

  // Also the household's answer to a "Done" that is not true.
  no_show: {
    rows: [
      {
        by: ['household'],
        from: ['due', ...VISIT_BEHIND, 'out_of_touch', 'called_off'],
        unless: obstacleToNoShow,
        to: ['no_show'],
        effect: (moment) => ({ ...failVisit(moment, 'no_show'), tell: { installer: 'no_show_reported' } }),
      },
    ],
    isRepeat: ({ application }) => application?.visit?.stage === 'no_show',
    otherwise: (moment) => (isIn(moment, VISIT_AHEAD, moment.now) ? 'visit_not_due' : 'visit_not_ahead'),
  },

  cannot_come: {
    rows: [{ by: INSTALLER, from: STILL_PLANNED, to: ['called_off'], effect: callOff }],
    isRepeat: ({ application }) => application?.visit?.stage === 'called_off',
    otherwise: () => 'visit_not_ahead',
  },
} satisfies Partial<Rules>;
