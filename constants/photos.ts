import { millisecondsInDay } from 'date-fns/constants';

export const PHOTO_LONG_EDGE = 1600;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

/** Six of these, as base64, come to less than 2.5 MB. */
export const TARGET_PHOTO_BYTES = 305_000;

/** Enough for one photo at 30 kbit/s, as on 2G. */
export const UPLOAD_TIMEOUT_MS = 120_000;

/** How long a media store must keep an upload that no request or profile shows yet. */
export const UNUSED_UPLOAD_LIFE_MS = millisecondsInDay;
