/** For each household. The day is any 24 hours. */
export const REQUEST_QUOTA = { open: 10, perDay: 20 };

export const WINDOW_LIMITS = {
  minHoursToEnd: 1,
  maxDaysToStart: 60,
  maxDaysLong: 60,
  maxHoursSinceStart: 24,
};

/** How often one request may change its trade, place or chosen installer. Each time, others are alerted. */
export const MAX_REDIRECTS = 2;

/** How long after completion the accepted installer keeps the address and phone number. */
export const CONTACT_SHARED_DAYS = 30;

/** How long after a request closes its address, phone number and photos are kept. */
export const PRIVATE_DATA_MONTHS = 12;

/** In the order that lists group them. */
export const REQUEST_STATUSES = ['open', 'assigned', 'completed', 'expired', 'cancelled'] as const;

/** An urgent request lasts so many hours. If they end in the night, it lasts until the noon after. */
export const URGENT_WINDOW = { hours: 6, night: { from: '23:00', until: '12:00' } };

/** When an urgent request has no application, how many installers its household is sent to call. */
export const INSTALLERS_TO_CALL = { afterMinutes: 20, count: 3 };

/** How long a household waits for the one installer whom it asked, before it is offered others. */
export const SILENCE_HOURS = 24;

export const AGREEMENTS = ['call', 'link'] as const;
/** How long after an agreed visit's time, or after its posting if that is later, the installer can confirm it. */
export const HOURS_TO_CONFIRM = 48;

/** How often a household can add a note or photos to one request. */
export const MAX_NOTES = 5;
