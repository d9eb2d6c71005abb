import { identity } from 'es-toolkit';
import { CONTACT_KINDS } from '@/domain/input/masking';
import { placeById } from '@/domain/places/bundle';

/** Reads the localities, and compiles the masks, which Node does apart for text with and without diacritics. */
export function warmUp(): void {
  placeById(0);
  for (const mask of CONTACT_KINDS.flatMap(({ sign, pattern }) => [sign, pattern()]))
    for (const text of ['a', 'ă']) text.replace(mask, identity);
}
