import { maskContacts } from '@/domain/input/masking';
import { placeById } from '@/domain/places/bundle';

/** A mask runs only on a text that holds its sign. */
const EVERY_SIGN = 'maps @ 1 unu str.';

/** Reads the localities, and compiles the masks, which Node does apart for text with and without diacritics. */
export function warmUp(): void {
  placeById(0);
  [EVERY_SIGN, `${EVERY_SIGN} ă`].forEach(maskContacts);
}
