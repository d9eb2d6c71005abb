import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import { subHours } from 'date-fns/subHours';
import { WINDOW_LIMITS } from '@/constants/requests';
import { CLOSING_DAYS, VISIT_HOURS, VISIT_REMINDERS } from '@/constants/visits';
import type { Visit } from '@/types/visit';
import { instantAt, shiftDay, wallClock } from '@/utils/romanianTime';

type Timer = NonNullable<Visit['timer']>;

type Closing = Pick<Visit, 'closesAt' | 'sharedUntil' | 'timer'>;

// In hours, as date-fns counts days in the zone of the machine.
export function daysAfter(moment: Date, days: number): Date {
  return addHours(moment, 24 * days);
}

/** With no time agreed here, a visit is expected until a day past the window: the two may have agreed one by phone. */
export function expectedUntil(windowEnd: Date): Date {
  return daysAfter(windowEnd, 1);
}

/** The latest window that can be posted ends this far ahead. One from format 1 can end later. */
export function closingAfter(time: Date, now: Date): Date {
  const latest = daysAfter(now, WINDOW_LIMITS.maxDaysToStart + WINDOW_LIMITS.maxDaysLong);
  return daysAfter(min([time, latest]), CLOSING_DAYS.afterVisit);
}

export function warningTimer(closesAt: Date): Timer {
  return { event: 'warn', at: daysAfter(closesAt, -CLOSING_DAYS.warning) };
}

/** The evening before, then shortly ahead. */
export function reminderTimes(at: Date): Date[] {
  const evening = instantAt(shiftDay(wallClock(at).day, -1), VISIT_REMINDERS.eveningBefore);
  return [evening, subHours(at, VISIT_REMINDERS.hoursAhead)];
}

/** The next reminder that is still ahead, or else the question of how the visit went. */
export function visitTimer(at: Date | null, windowEnd: Date, now: Date): Timer {
  const reminder = at && reminderTimes(at).find((time) => time > now);
  return reminder
    ? { event: 'remind', at: reminder }
    : { event: 'ask', at: at ? addHours(at, VISIT_HOURS) : expectedUntil(windowEnd) };
}

/** The address is shared for as long as the request can stay assigned, so it never outlasts a missed schedule. */
export function closingOn(closesAt: Date): Closing {
  return { closesAt, sharedUntil: closesAt, timer: warningTimer(closesAt) };
}

export function plannedVisit(at: Date | null, windowEnd: Date, now: Date): Visit {
  return {
    stage: 'planned',
    at,
    proposal: null,
    arrivesAt: null,
    doneAt: null,
    ...closingOn(closingAfter(at ?? windowEnd, now)),
    timer: visitTimer(at, windowEnd, now),
  };
}
