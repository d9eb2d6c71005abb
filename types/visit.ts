import type { VISIT_ACTIONS, VISIT_STAGES } from '@/constants/visits';
import type { Technician } from './agenda';
import type { OrUnknown } from './unknown';
import type { Role } from './user';

export type VisitStage = (typeof VISIT_STAGES)[number];
export type VisitAction = (typeof VISIT_ACTIONS)[number];
export type TimedEvent = 'remind' | 'ask' | 'warn' | 'close';
export type Proposal = { at: Date; by: Role };

/** What follows acceptance. It lives on the accepted application, which both sides read. */
export type Visit = {
  /**
   * `done` is the installer's word, and `completed` a job that counts for them. `out_of_touch` is a past visit
   * whose sides a block or a moderator has parted. `lapsed` closed with no word from either side.
   */
  stage: OrUnknown<VisitStage>;
  /** The agreed time; null while none is agreed. */
  at: Date | null;
  proposal: Proposal | null;
  /** Whom a company sends. It follows the company's agenda for as long as the visit is live. */
  technician?: Technician | null;
  /** From the installer's last "On my way". */
  arrivesAt: Date | null;
  doneAt: Date | null;
  /** When the request closes by itself; null once it is closed. */
  closesAt: Date | null;
  /** Until when the installer may read the address, phone number and photos. */
  sharedUntil: Date | null;
  /** What the clock does next. */
  timer: { event: TimedEvent; at: Date } | null;
};

export type VisitChange = {
  requestId: string;
  action: VisitAction;
  at?: string;
  minutes?: number;
  onlyIfFree?: boolean;
};

export type CalendarEntry = { id: string; title: string; location: string; start: Date; end: Date };

export type VisitCalls = {
  changeVisit(input: VisitChange): void;
};
