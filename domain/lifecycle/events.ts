import type { RefusalReason } from '@/locales';
import type { Technician } from '@/types/agenda';
import type { AlertKind } from '@/types/alert';
import type { Application, Terms } from '@/types/application';
import type { HistoryEvent } from '@/types/history';
import type { InstallerProfile } from '@/types/installer';
import type { Point } from '@/types/place';
import type { RequestContent, ServiceRequest } from '@/types/request';
import type { Role } from '@/types/user';
import type { TimedEvent, Visit, VisitAction } from '@/types/visit';
import type { Job, JobState } from './state';

export const ACTORS = [
  'household',
  'installer',
  'clock',
  'moderator',
  'block',
  'pause',
  'deletion',
  'other_job',
] as const;

/** `other_job` stands for what became of another application: a rival's, or the same installer's. */
export type Actor = (typeof ACTORS)[number];

/** What bears on a job from outside it: its installer's profile, and a block between the two sides. */
export type Applicant = {
  profile: InstallerProfile | undefined;
  isBlocked: boolean;
  /** Their applications to the request's earlier postings. */
  earlier?: Application[];
};

type Payloads = {
  edit: { content: RequestContent; notifiedCount: number };
  widen: { notifiedCount: number };
  amend: { id: string; text: string; photoKeys: string[] };
  /** `point` is the rounded one. */
  readdress: { point: Point };
  pay: { lei: number };
  complete: { cameAfterAll?: boolean };
  replace: { byId: string };
  review: { reviewId: string };
  apply: Applicant & { id: string; terms: Terms };
  revise: Applicant & { terms: Terms };
  accept: Applicant & { termsSeen?: string };
  take: Applicant & { id: string; at: Date };
  propose: { at: Date };
  confirm: { at: Date };
  decline: { at?: Date };
  on_my_way: { minutes: number };
  send_technician: { technician: Technician | null };
  separate: { blocker: Role };
};

export type EventType =
  | keyof Payloads
  | VisitAction
  | TimedEvent
  | 'cancel'
  | 'expire'
  | 'turn_down'
  | 'nudge'
  | 'withdraw'
  | 'pass_over'
  | 'lose_time'
  | 'regain_time'
  | 'cannot_come'
  | 'remove_request'
  | 'remove_application'
  | 'household_leaves'
  | 'installer_leaves';

type EventOf<Type extends EventType> = { type: Type; by: Actor } & (Type extends keyof Payloads
  ? Payloads[Type]
  : unknown);

export type JobEvent = { [Type in EventType]: EventOf<Type> }[EventType];

/** What an event does. Each part is laid over what is stored. */
export type Change = {
  request?: Partial<ServiceRequest>;
  application?: Partial<Application>;
  visit?: Partial<Visit>;
  /** For the history. */
  record?: HistoryEvent;
  /** The time that the history and the alerts name. */
  time?: Date | null;
  tell?: Partial<Record<Role, AlertKind>>;
};

export type Moment = Job & { state: JobState; by: Actor; now: Date };

/** One row of the table. A row with no `to` leaves the job in its state. */
type Transition<Event> = {
  by: readonly Actor[];
  from: readonly JobState[];
  to?: readonly JobState[];
  /** What else stands in the way. Screens ask this too, so it knows nothing of the event's input. */
  unless?(moment: Moment): RefusalReason | false;
  effect(moment: Moment, event: Event): Change | RefusalReason;
};

export type Rule<Event> = {
  rows: Transition<Event>[];
  /** Whether it has happened already. A retry then succeeds, and changes nothing. */
  isRepeat?(moment: Moment, event: Event): boolean;
  /** Why it is refused when no row fits. An event without this then does nothing. */
  otherwise?(moment: Moment): RefusalReason;
};

export type Rules = { [Type in EventType]: Rule<EventOf<Type>> };
