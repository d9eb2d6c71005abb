export const MESSAGE_LENGTH = { min: 0, max: 2000 };

/** From an installer who has not applied, until the household answers. */
export const MAX_UNANSWERED_QUESTIONS = 3;

/** One transaction erases a conversation. */
export const MAX_MESSAGES = 5000;

/** Of one conversation. Contacts in later messages stay masked. */
export const MAX_MASKED_MESSAGES = 25;

/** A message this long after the alert of an unread one is news again. */
export const ALERT_AGAIN_MINUTES = 60;

export const MESSAGES_PAGE_SIZE = 30;
export const DAYS_OPEN_AFTER_COMPLETION = 30;

/** How many messages on each side of a reported one a moderator sees. */
export const REPORTED_CONTEXT = 2;
