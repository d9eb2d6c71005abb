import type { HISTORY_EVENTS } from '@/constants/lifecycle';
import type { Role } from './user';

export type HistoryEvent = (typeof HISTORY_EVENTS)[number];

export type HistoryEntry = {
  event: HistoryEvent;
  /** Null when neither side did it, or when a block did, which is never announced. */
  by: Role | null;
  at: Date;
  /** The time that was offered, agreed or promised. */
  time: Date | null;
};
