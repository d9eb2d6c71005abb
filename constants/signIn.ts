/** `guesses` are each caller's own, and `guessesInAll` those of all callers together. */
export const CODE = { digits: 6, minutes: 10, guesses: 5, guessesInAll: 50, perHour: 5 };

/** The part of the day's texted codes that only existing accounts get, and how many of those one caller may ask for. */
export const SMS_RESERVE = { share: 0.25, perCaller: 10 };

/** How long a new identifier waits when no present one vouches for it. */
export const CHANGE_WAIT_DAYS = 3;

/** After this many wrong codes in a row from one caller, each further one doubles the wait, from a minute up to the most. */
export const WRONG_CODE_DELAY = { afterFailures: 10, maxMinutes: 60 };

/** How long the app gives a code to arrive before it offers another. */
export const RESEND_AFTER_SECONDS = 30;

/** How long the phone remembers a sign-in that was left half done. */
export const SIGN_IN_KEPT_MINUTES = 30;

export const ROLES = ['household', 'installer'] as const;
