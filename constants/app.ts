export const APP_NAME = 'Vine Meșterul';
export const APP_ID = 'ro.vinemesterul.app';
export const APP_SCHEME = 'vinemesterul';
export const FUNCTIONS_REGION = 'europe-central2';
export const TIME_ZONE = 'Europe/Bucharest';
export const LANGUAGES = ['ro', 'en'] as const;

/** The shape of stored data, on the server and the phone. Raise it only together with a migration. */
export const FORMAT_VERSION = 2;

/** Older apps cannot work with this server, and ask to be updated. */
export const OLDEST_APP_VERSION = '2.0.0';
