import type { Tone } from '@/constants/theme';
import type { AlertKind } from '@/types/alert';
import { ASSIGNED, VISIT_AHEAD, VISIT_LIVE, type JobState } from '../lifecycle/state';

type KindRule = {
  /** For a finer kind, the broad one that it is stored and opened as. */
  type?: AlertKind;
  /** What a tap opens. A request, unless given. */
  target?: 'review' | 'notice' | 'inbox';
  tone: Tone;
  /** Outside these states of its job, an alert that has not gone out yet stays in the inbox. */
  trueWhile?: readonly JobState[];
  /** A later one about the same application takes its row, and is not delivered again. */
  folds?: true;
  /** Only the news that a visit is off crosses a block, or someone would wait or come for nothing. */
  crossesBlock?: true;
  reachesSuspended?: true;
};

/** How each kind of alert behaves. `notify` and delivery apply it; its words are in `locales/`. */
export const ALERT_KINDS: Record<AlertKind, KindRule> = {
  new_request: { tone: 'info', trueWhile: ['open'], folds: true },
  invited_again: { type: 'new_request', tone: 'chosen', trueWhile: ['open'], folds: true },
  new_application: { tone: 'info', trueWhile: ['open', 'applied'] },
  application_changed: { tone: 'info', trueWhile: ['applied'] },
  application_withdrawn: { tone: 'neutral' },
  new_time_needed: { tone: 'warning', trueWhile: ['applied', ...VISIT_LIVE] },
  application_accepted: { tone: 'success', trueWhile: VISIT_LIVE },
  accepted_without_time: { type: 'application_accepted', tone: 'success', trueWhile: VISIT_LIVE },
  application_rejected: { tone: 'neutral' },
  time_proposed: { tone: 'warning', trueWhile: VISIT_LIVE },
  time_confirmed: { tone: 'success', trueWhile: VISIT_AHEAD },
  time_declined: { tone: 'neutral', trueWhile: VISIT_LIVE },
  visit_reminder: { tone: 'chosen', trueWhile: ['scheduled'] },
  on_my_way: { tone: 'success', trueWhile: VISIT_AHEAD },
  work_done: { tone: 'success', trueWhile: ['done'] },
  completion_reminder: { tone: 'chosen', trueWhile: ['overdue', 'out_of_touch'] },
  no_show_reported: { tone: 'danger' },
  installer_cannot_come: { tone: 'danger', crossesBlock: true },
  visit_cancelled: { type: 'request_cancelled', tone: 'danger', crossesBlock: true },
  installer_left: { type: 'request_cancelled', tone: 'neutral' },
  request_cancelled: { tone: 'danger' },
  request_expired: { tone: 'late' },
  request_completed: { tone: 'success' },
  completed_early: { type: 'request_completed', tone: 'warning' },
  closing_soon: { tone: 'late', trueWhile: ASSIGNED },
  request_closed: { tone: 'neutral' },
  review_received: { target: 'review', tone: 'warning' },
  review_answered: { tone: 'info' },
  moderation_notice: { target: 'notice', tone: 'neutral', reachesSuspended: true },
  unknown: { target: 'inbox', tone: 'neutral' },
};

/** The first of these that this version knows. */
export function knownKind(...kinds: string[]): AlertKind {
  return kinds.find((kind): kind is AlertKind => Object.hasOwn(ALERT_KINDS, kind)) ?? 'unknown';
}
