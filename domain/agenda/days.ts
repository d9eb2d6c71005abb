import { range, sortBy } from 'es-toolkit';
import type { AgendaEntry, Span } from '@/types/agenda';
import type { Booking } from '@/types/application';
import { instantAt, shiftDay, wallClock } from '@/utils/romanianTime';
import { openProposal } from '../lifecycle/state';
import { isVisitAhead, nextStep } from '../lifecycle/view';
import { spansOverlap } from './workload';

// How the agenda is laid out: a page for each day, and two for the visits that a day would lose.

export const LOOSE_PAGES = ['unscheduled', 'overdue'] as const;

type LoosePage = (typeof LOOSE_PAGES)[number];
export type Page = { day: string } | { loose: LoosePage };

/** `visits` are those still to be done. */
export type Plans = { visits: Booking[]; entries: AgendaEntry[] };
export type PlanRow = Booking | AgendaEntry;

export type AgendaStep = 'answer' | 'propose' | 'assign' | 'on_my_way' | 'done';

export function isVisit(row: PlanRow): row is Booking {
  return 'visit' in row;
}

export function isTimeOff(row: PlanRow): boolean {
  return !isVisit(row) && row.kind === 'time_off';
}

/** Monday to Sunday. */
export function weekOf(day: string): string[] {
  const { weekday } = wallClock(instantAt(day, '12:00'));
  return range(1, 8).map((other) => shiftDay(day, other - weekday));
}

/** Both days included. */
export function wholeDays(first: string, last: string): Span {
  return { start: instantAt(first, '00:00'), end: instantAt(shiftDay(last, 1), '00:00') };
}

/** The first and last day that it touches. */
export function daysOf({ start, end }: Span): [first: string, last: string] {
  return [wallClock(start).day, wallClock(new Date(end.getTime() - 1)).day];
}

export function isWholeDays({ start, end }: Span): boolean {
  return [start, end].every((moment) => wallClock(moment).time === '00:00');
}

function startOf(row: PlanRow): number {
  return (isVisit(row) ? (row.visit.at ?? row.request.windowEnd) : row.start).getTime();
}

export function rowsOn(page: Page, { visits, entries }: Plans, now: Date): PlanRow[] {
  if ('day' in page) {
    const day = wholeDays(page.day, page.day);
    const isToday = page.day === wallClock(now).day;
    // A night's visit that is still under way belongs to the new day too.
    const ofDay = visits.filter((booking) => {
      const { at } = booking.visit;
      return at && at < day.end && (day.start <= at || (isToday && isVisitAhead(booking, now)));
    });
    return sortBy([...ofDay, ...entries.filter((entry) => spansOverlap(entry, day))], [startOf]);
  }
  const inOrder = sortBy(visits, [startOf]);
  return page.loose === 'overdue'
    ? inOrder.filter((booking) => !isVisitAhead(booking, now)).reverse()
    : inOrder.filter((booking) => isVisitAhead(booking, now) && !booking.visit.at);
}

/** Today, or if that is empty, the first page that needs the installer. */
export function openingPage(plans: Plans, now: Date): Page {
  const today = { day: wallClock(now).day };
  const starts = [
    ...plans.visits.map(({ visit }) => visit.at),
    ...plans.entries.filter((entry) => !isTimeOff(entry)).map(({ start }) => start),
  ];
  const times = starts.flatMap((at) => (at && at > now ? at.getTime() : []));
  const next = times.length > 0 ? { day: wallClock(new Date(Math.min(...times))).day } : today;
  const pages: Page[] = [today, { loose: 'unscheduled' }, next, { loose: 'overdue' }];
  return pages.find((page) => rowsOn(page, plans, now).length > 0) ?? today;
}

/** What the installer does next about a planned visit, and whether its time has come. */
export function agendaStep(
  booking: Booking,
  hasTeam: boolean,
  now: Date,
): { step: AgendaStep; isDue: boolean } {
  const proposal = openProposal(booking.visit, now);
  if (proposal?.by === 'household') return { step: 'answer', isDue: true };
  const next = nextStep(booking, 'installer', now);
  if (next === 'propose' || next === 'done') return { step: next, isDue: !proposal };
  if (hasTeam && !booking.visit.technician) return { step: 'assign', isDue: true };
  const isToday = booking.visit.at && wallClock(booking.visit.at).day === wallClock(now).day;
  return { step: next || isToday ? 'on_my_way' : 'propose', isDue: next !== null };
}
