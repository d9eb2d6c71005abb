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

/** Who is texted of a request when: so many at once, and as many more after each wait. */
export const TEXT_WAVES = { ordinary: { size: 5, minutes: 10 }, urgent: { size: 10, minutes: 5 } };

/** With this many applications, a request needs no more texts. */
export const ENOUGH_APPLICATIONS = 3;

/** What one person is sent at most. A day is any 24 hours. */
export const PACE = {
  /** After an ordinary job, further ones wait this long and go as one summary. */
  summaryHours: 2,
  jobTextsPerDay: { ordinary: 4, withUrgent: 10 },
  jobsOfOneHouseholdPerDay: 3,
  emailsPerHour: 6,
};

/** How much of the day's SMS budget may be spent before each priority stops. */
export const BUDGET_SHARES = { visit: 1, urgent: 0.8, other: 0.5 };

/** News of a visit this near waits for nothing. */
export const IMMINENT_VISIT_HOURS = 12;

/** A message whose fate is unknown has probably arrived. A repeated push only replaces itself. */
export const MAX_UNANSWERED = { sms: 1, email: 2, push: Infinity };
