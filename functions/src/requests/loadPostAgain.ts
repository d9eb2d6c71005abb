import type * as PostAgain from './postAgain';

/** A plain new request needs none of it, so it must not wait for it to load. */
// eslint-disable-next-line @typescript-eslint/no-require-imports
export const loadPostAgain = (): typeof PostAgain => require('./postAgain');
