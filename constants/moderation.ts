import { MAX_LIST_SIZE } from './limits';

export const CONTENT_KINDS = ['profile', 'review', 'reply', 'request', 'application'] as const;
export const REPORT_GROUNDS = ['abuse', 'fraud', 'personal_data', 'spam', 'other'] as const;
export const MODERATION_ACTIONS = ['hide', 'remove', 'restore', 'dismiss', 'suspend', 'lift'] as const;

export const REPORT_DETAILS_LENGTH = { min: 0, max: 500 };
export const DECISION_REASON_LENGTH = { min: 5, max: 500 };

/** One list query returns them all. */
export const MAX_BLOCKS = MAX_LIST_SIZE;

/** Counting this many documents costs one read. */
export const MAX_COUNTED = 1000;

/** How long reported content, decisions and a deleted account's suspension are kept. */
export const MODERATION_MONTHS = 12;
