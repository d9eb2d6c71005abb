/** Why an application was not chosen. */
export const LOSSES = ['other_chosen', 'request_cancelled', 'request_expired', 'withdrawn', 'other'] as const;

/** How many months of their figures an installer sees, this one included. */
export const FIGURES_MONTHS = 12;

/** A profile goes by so many of the latest answers and visits, and says nothing of fewer than `least`. */
export const TRACK_RECORD = { least: 5, latest: 50 };
