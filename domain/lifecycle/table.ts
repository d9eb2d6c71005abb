import { isEqual } from 'es-toolkit';
import { MAX_HISTORY } from '@/constants/lifecycle';
import { ROLES } from '@/constants/signIn';
import type { RefusalReason } from '@/locales';
import type { AlertKind } from '@/types/alert';
import type { Application } from '@/types/application';
import type { HistoryEntry, HistoryEvent } from '@/types/history';
import type { Role } from '@/types/user';
import { ADDITION_RULES } from './additionRules';
import { APPLICATION_RULES } from './applicationRules';
import { ASKING_RULES } from './askingRules';
import { sideOf } from './changes';
import { CLOCK_RULES } from './clockRules';
import type { Actor, Change, EventType, JobEvent, Moment, Rule, Rules } from './events';
import { REQUEST_RULES } from './requestRules';
import { STANDING_RULES } from './standingRules';
import { isCounted, stateOf, type Job } from './state';
import { VISIT_RULES } from './visitRules';

/** The life cycle of a job: every event, who may send it in which states, and what it does. */
export const LIFE_CYCLE: Rules = {
  ...REQUEST_RULES,
  ...ADDITION_RULES,
  ...APPLICATION_RULES,
  ...ASKING_RULES,
  ...VISIT_RULES,
  ...CLOCK_RULES,
  ...STANDING_RULES,
};

/** The job after an event. Whatever did not change is the same object as before. */
export type Outcome = { job: Job; alerts: { to: Role; kind: AlertKind; time: Date | null }[] };

const REPEATABLE: HistoryEvent[] = [
  'edited',
  'amended',
  'readdressed',
  'revised',
  'proposed',
  'declined',
  'agreed',
  'on_my_way',
  'done',
];

function appended(history: HistoryEntry[], entry: HistoryEntry): HistoryEntry[] {
  const dropped =
    history.length < MAX_HISTORY ? undefined : history.find(({ event }) => REPEATABLE.includes(event));
  return [...history.filter((kept) => kept !== dropped), entry];
}

function changed(moment: Moment, change: Change): Job {
  const request = { ...moment.request, ...change.request };
  // Only `apply` starts with no application, and it gives a whole one.
  const application =
    moment.application || change.application?.id
      ? ({ ...moment.application, ...change.application } as Application)
      : null;
  if (application?.visit) application.visit = { ...application.visit, ...change.visit };
  request.applicationCount += Number(isCounted(application)) - Number(isCounted(moment.application));
  if (change.record) {
    const holder = application ?? request;
    const entry = { event: change.record, by: sideOf(moment.by), at: moment.now, time: change.time ?? null };
    holder.history = appended(holder.history, entry);
  }
  return {
    request: isEqual(request, moment.request) ? moment.request : request,
    application: isEqual(application, moment.application) ? moment.application : application,
  };
}

function momentOf({ request, application }: Job, by: Actor, now: Date): Moment {
  return { request, application, state: stateOf({ request, application }, now), by, now };
}

function isOpenTo({ rows }: Rule<never>, actor: Actor): boolean {
  return rows.some(({ by }) => by.includes(actor));
}

/** The row that applies, or why none does. Null when the event simply has nothing to do. */
function rowFor<Event>(
  rule: Rule<Event>,
  moment: Moment,
): Rule<Event>['rows'][number] | RefusalReason | null {
  if (!isOpenTo(rule, moment.by)) return 'wrong_role';
  const row = rule.rows.find(({ by, from }) => by.includes(moment.by) && from.includes(moment.state));
  return row ? row.unless?.(moment) || row : (rule.otherwise?.(moment) ?? null);
}

export function decide(job: Job, event: JobEvent, now: Date): Outcome | { refused: RefusalReason } {
  const rule: Rule<JobEvent> = LIFE_CYCLE[event.type];
  const moment = momentOf(job, event.by, now);
  const row = isOpenTo(rule, event.by) && rule.isRepeat?.(moment, event) ? null : rowFor(rule, moment);
  const change = typeof row === 'string' ? row : (row?.effect(moment, event) ?? {});
  if (typeof change === 'string') return { refused: change };
  const { tell = {}, time = null } = change;
  return {
    job: changed(moment, change),
    alerts: ROLES.flatMap((to) => (tell[to] ? { to, kind: tell[to], time } : [])),
  };
}

/** Why the server would refuse this from one side, whatever its input. Screens offer what this lets through. */
export function obstacleTo(type: EventType, job: Job, side: Role, now: Date): RefusalReason | null {
  const row = rowFor<never>(LIFE_CYCLE[type], momentOf(job, side, now));
  return typeof row === 'string' ? row : null;
}
