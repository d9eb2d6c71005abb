import { max } from 'date-fns/max';
import { CLOSING_DAYS } from '@/constants/visits';
import type { AlertKind } from '@/types/alert';
import type { TimedEvent } from '@/types/visit';
import { applicationIn, cancel, complete, visitIn } from './changes';
import type { Change, Moment, Rule, Rules } from './events';
import { ASSIGNED, hasFailed, isIn, openProposal, VISIT_AHEAD, VISIT_LIVE, type JobState } from './state';
import { daysAfter, visitTimer, warningTimer } from './timers';

/** A rule that runs only when the visit's timer asks for it. */
function timed(
  event: TimedEvent,
  rows: { from: readonly JobState[]; to?: JobState[]; effect(moment: Moment): Change }[],
): Rule<unknown> {
  return {
    rows: rows.map((row) => ({ ...row, by: ['clock'] })),
    isRepeat: ({ application, now }) => {
      const visit = application?.visit;
      if (visit?.timer?.event !== event || visit.timer.at > now) return true;
      // A request does not close over a question that awaits its answer.
      return event === 'close' && openProposal(visit, now) !== null;
    },
  };
}

function remind(moment: Moment): Change {
  const { at, arrivesAt } = visitIn(moment);
  const { request, state, now } = moment;
  const isNeeded = state === 'scheduled' && !(arrivesAt && arrivesAt > now);
  return {
    visit: { timer: visitTimer(at, request.windowEnd, now) },
    time: at,
    tell: isNeeded ? { household: 'visit_reminder', installer: 'visit_reminder' } : {},
  };
}

function ask(moment: Moment): Change {
  const { closesAt } = visitIn(moment);
  return {
    visit: { timer: closesAt && warningTimer(closesAt) },
    tell: isIn(moment, VISIT_AHEAD, moment.now) ? {} : { household: 'completion_reminder' },
  };
}

/** An installer whose visit has failed is out of the job, and hears no more of it. */
function tellSides(moment: Moment, kind: AlertKind): Change['tell'] {
  return { household: kind, ...(!hasFailed(applicationIn(moment)) && { installer: kind }) };
}

function warn(moment: Moment): Change {
  const { now } = moment;
  const closesAt = max([visitIn(moment).closesAt ?? now, daysAfter(now, CLOSING_DAYS.leastNotice)]);
  return {
    visit: { closesAt, timer: { event: 'close', at: closesAt } },
    time: closesAt,
    tell: tellSides(moment, 'closing_soon'),
  };
}

export const CLOCK_RULES = {
  remind: timed('remind', [{ from: [...VISIT_LIVE, 'out_of_touch'], effect: remind }]),
  ask: timed('ask', [{ from: [...VISIT_LIVE, 'out_of_touch'], effect: ask }]),
  warn: timed('warn', [{ from: ASSIGNED, effect: warn }]),
  close: timed('close', [
    {
      from: [...VISIT_LIVE, 'out_of_touch', 'no_show'],
      to: ['completed'],
      effect: (moment) => ({
        ...complete(moment, visitIn(moment).doneAt ? 'completed' : 'lapsed'),
        tell: tellSides(moment, 'request_closed'),
      }),
    },
    {
      from: ['called_off'],
      to: ['cancelled'],
      effect: (moment) => ({ ...cancel(moment, 'left_alone'), tell: tellSides(moment, 'request_closed') }),
    },
  ]),
} satisfies Partial<Rules>;
