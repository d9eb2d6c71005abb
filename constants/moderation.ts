import { MAX_LIST_SIZE } from './limits';

export const CONTENT_KINDS = ['profile', 'review', 'reply', 'request', 'application', 'message'] as const;
export const TARGET_KINDS = [...CONTENT_KINDS, 'document', 'account'] as const;

export const REPORT_GROUNDS = ['abuse', 'fraud', 'personal_data', 'spam', 'other'] as const;

/** A case is also opened, with no report, by a held review and by an authorisation's document. */
export const CASE_GROUNDS = [...REPORT_GROUNDS, 'repeat', 'unchecked'] as const;

/** How many of one household's reviews of an installer, and of their jobs together, count by themselves. */
export const REPEAT_LIMIT = { count: 2, months: 12 };
export const MODERATION_ACTIONS = [
  'approve',
  'refuse',
  'hide',
  'remove',
  'restore',
  'dismiss',
  'suspend',
  'lift',
] as const;

export const REPORT_DETAILS_LENGTH = { min: 0, max: 500 };
export const DECISION_REASON_LENGTH = { min: 5, max: 500 };

/** One list query returns them all. */
export const MAX_BLOCKS = MAX_LIST_SIZE;

/** Counting this many documents costs one read. */
export const MAX_COUNTED = 1000;

/** How long reported content, decisions and a deleted account's suspension are kept. */
export const MODERATION_MONTHS = 12;
