import { identity } from 'es-toolkit';
import { CONTACT_KINDS } from '@/domain/input/masking';
import { parsePhone } from '@/domain/input/phones';
import { placeById } from '@/domain/places/bundle';
import type * as PostAgain from './postAgain';

/** Loaded on first use, as a plain new request needs none of it. */
// eslint-disable-next-line @typescript-eslint/no-require-imports
export const postAgain = (): typeof PostAgain => require('./postAgain');

/** Loads all that a post may need, and compiles the masks, which Node does apart for text with and without diacritics. */
export function warmUp(): void {
  postAgain();
  parsePhone('0722123456');
  placeById(0);
  for (const mask of CONTACT_KINDS.flatMap(({ sign, pattern }) => [sign, pattern()]))
    for (const text of ['a', 'ă']) text.replace(mask, identity);
}
