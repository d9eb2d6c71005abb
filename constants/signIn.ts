export const CODE = { digits: 6, minutes: 10, guesses: 5, perHour: 5 };

/** After this many wrong codes in a row, each further one doubles the wait, from a minute up to the most. */
export const WRONG_CODE_DELAY = { afterFailures: 10, maxMinutes: 60 };

/** How long the app gives a code to arrive before it offers another. */
export const RESEND_AFTER_SECONDS = 30;

/** How long the phone remembers a sign-in that was left half done. */
export const SIGN_IN_KEPT_MINUTES = 30;

export const ROLES = ['household', 'installer'] as const;
