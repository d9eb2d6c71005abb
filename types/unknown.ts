/** A stored value, or what an app makes of one that a later server wrote. */
export type OrUnknown<Known> = Known | 'unknown';
