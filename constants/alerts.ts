export const DEFAULT_ALERTS = { push: true, email: true, sms: true, quietHours: false };
export const INBOX_DAYS = 90;

/** In Romanian time. */
export const QUIET_HOURS = { from: '22:00', until: '07:00' };

/** The bell counts this far, and then adds a plus. */
export const MAX_BELL_COUNT = 9;

/** For each account. One more replaces the device that has gone unused the longest. */
export const MAX_DEVICES = 10;

/** The wait after each failed attempt. Even the first outlasts an attempt, so two never overlap. */
export const RETRY_MINUTES = [2, 10, 30, 120];

/** An older alert is no longer news, and stays in the inbox only. */
export const DELIVERY_HOURS = 24;
