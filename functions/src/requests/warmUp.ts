import { identity } from 'es-toolkit';
import { CONTACT_KINDS } from '@/domain/input/masking';
import { parsePhone } from '@/domain/input/phones';
import { placeById } from '@/domain/places/bundle';
import { loadPostAgain } from './loadPostAgain';

/** Loads all that a post may need, and compiles the masks, which Node does apart for text with and without diacritics. */
export function warmUp(): void {
  loadPostAgain();
  parsePhone('0722123456');
  placeById(0);
  for (const mask of CONTACT_KINDS.flatMap(({ sign, pattern }) => [sign, pattern()]))
    for (const text of ['a', 'ă']) text.replace(mask, identity);
}
