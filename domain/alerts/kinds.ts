import { mapValues } from 'es-toolkit';
import type { Tone } from '@/constants/theme';
import type { AlertKind, Channel } from '@/types/alert';
import { ASSIGNED, VISIT_AHEAD, VISIT_LIVE, type JobState } from '../lifecycle/state';

/** Only a household is told of `installer`, their `number` and their `estimate`. */
type Fact = 'title' | 'installer' | 'number' | 'estimate';

type KindRule = {
  /** For a finer kind, the broad one that it is stored and opened as. */
  type?: AlertKind;
  /** What a tap opens. A request, unless given. */
  target?: 'review' | 'notice' | 'conversation' | 'check' | 'inbox';
  tone: Tone;
  /** Outside these states of its job, an alert that has not gone out yet stays in the inbox. */
  trueWhile?: readonly JobState[];
  /** The same, once its request is no longer open. */
  whileOpen?: true;
  /** What it says beside the trade, the locality and its time. The title, unless given. */
  facts?: readonly Fact[];
  /** Its claim on the SMS budget: the first, or the second when its request is urgent. The last, unless given. */
  priority?: 'visit' | 'as_request';
  /** How it may go out. Every way, unless given. */
  channels?: readonly Channel[];
  /** Its e-mail waits this long for it to be read in the app. It is texted only to someone who gets no e-mail. */
  waitsMinutes?: number;
  /** How many of its kind one person gets in a day by SMS, and by e-mail. */
  perDay?: number;
  /** A later one about the same application takes its row, and is not delivered again. */
  folds?: true;
  /** Only the news that a visit is off crosses a block, or someone would wait or come for nothing. */
  crossesBlock?: true;
  reachesSuspended?: true;
};

const USUAL = { facts: ['title'], channels: ['email', 'sms', 'push'], perDay: 3 } satisfies Partial<KindRule>;

const WHO = ['title', 'installer'] as const;
const WHOM_TO_CALL = [...WHO, 'number'] as const;

// New requests have limits of their own, in `PACE`.
const LEAD = { trueWhile: ['open'], folds: true, priority: 'as_request', perDay: Infinity } as const;
const OFFER = { tone: 'info', facts: [...WHOM_TO_CALL, 'estimate'], priority: 'as_request' } as const;
const VISIT = { facts: WHOM_TO_CALL, priority: 'visit', perDay: 12 } as const;
const VISIT_OFF = { ...VISIT, tone: 'danger', facts: WHO, crossesBlock: true } as const;
const NOT_TEXTED = { channels: ['email', 'push'] } as const;

const ROWS: Record<AlertKind, KindRule> = {
  new_request: { ...LEAD, tone: 'info' },
  invited_again: { ...LEAD, type: 'new_request', tone: 'chosen' },
  installer_found: { tone: 'success', whileOpen: true, folds: true, priority: 'as_request' },
  installers_to_call: {
    tone: 'late',
    whileOpen: true,
    folds: true,
    facts: WHOM_TO_CALL,
    priority: 'as_request',
  },
  request_declined: { tone: 'warning', whileOpen: true, priority: 'as_request' },
  request_unanswered: { tone: 'late', whileOpen: true, priority: 'as_request' },
  check_due: { target: 'check', tone: 'warning', facts: WHO },
  visit_confirmed: { ...VISIT, tone: 'success', trueWhile: VISIT_LIVE },
  new_application: { ...OFFER, trueWhile: ['open', 'applied'], perDay: 10 },
  application_changed: { ...OFFER, trueWhile: ['applied'] },
  application_withdrawn: { tone: 'neutral', whileOpen: true, facts: WHO, channels: ['push'] },
  // It is not stored under its request, so it could not lose a title along with it.
  new_message: {
    target: 'conversation',
    tone: 'info',
    facts: ['installer'],
    priority: 'as_request',
    waitsMinutes: 5,
    perDay: 10,
  },
  request_amended: { ...NOT_TEXTED, tone: 'info', trueWhile: ['applied', ...VISIT_LIVE] },
  address_corrected: { ...VISIT, tone: 'warning', trueWhile: VISIT_LIVE, perDay: 6 },
  new_time_needed: { tone: 'warning', trueWhile: ['applied', ...VISIT_LIVE] },
  application_accepted: { ...VISIT, tone: 'success', trueWhile: VISIT_LIVE },
  accepted_without_time: { ...VISIT, type: 'application_accepted', tone: 'success', trueWhile: VISIT_LIVE },
  application_rejected: { tone: 'neutral' },
  time_proposed: { ...VISIT, tone: 'warning', trueWhile: VISIT_LIVE, perDay: 6 },
  time_confirmed: { ...VISIT, tone: 'success', trueWhile: VISIT_AHEAD },
  time_declined: { ...VISIT, tone: 'neutral', trueWhile: VISIT_LIVE, perDay: 6 },
  visit_reminder: { ...VISIT, tone: 'chosen', trueWhile: ['scheduled'] },
  on_my_way: { ...VISIT, tone: 'success', trueWhile: VISIT_AHEAD, perDay: 6 },
  work_done: { tone: 'success', trueWhile: ['done'], facts: WHO },
  completion_reminder: { tone: 'chosen', trueWhile: ['overdue', 'out_of_touch'], facts: WHO },
  no_show_reported: { ...VISIT, tone: 'danger' },
  installer_cannot_come: VISIT_OFF,
  visit_cancelled: { ...VISIT_OFF, type: 'request_cancelled' },
  installer_left: { type: 'request_cancelled', tone: 'neutral' },
  request_cancelled: { tone: 'danger' },
  request_expired: { tone: 'late' },
  request_completed: { ...NOT_TEXTED, tone: 'success' },
  completed_early: { ...VISIT, type: 'request_completed', tone: 'warning' },
  closing_soon: { tone: 'late', trueWhile: ASSIGNED, perDay: 1 },
  request_closed: { ...NOT_TEXTED, tone: 'neutral', perDay: 1 },
  // A review can outlive its author, so nothing of their request stays with its alert.
  review_received: { target: 'review', tone: 'warning', facts: [] },
  review_answered: { ...NOT_TEXTED, tone: 'info' },
  moderation_notice: { target: 'notice', tone: 'neutral', reachesSuspended: true, perDay: 10 },
  unknown: { target: 'inbox', tone: 'neutral' },
};

/** How each kind of alert behaves. `notify` and delivery apply it; its words are in `locales/`. */
export const ALERT_KINDS = mapValues(
  ROWS,
  (row): KindRule & Required<Pick<KindRule, keyof typeof USUAL>> => ({ ...USUAL, ...row }),
);

/** The first of these that this version knows. */
export function knownKind(...kinds: string[]): AlertKind {
  return kinds.find((kind): kind is AlertKind => Object.hasOwn(ALERT_KINDS, kind)) ?? 'unknown';
}
