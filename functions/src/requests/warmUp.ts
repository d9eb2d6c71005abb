import { maskContacts } from '@/domain/input/masking';
import { placeById } from '@/domain/places/bundle';

/** Reads the localities, and compiles the masks, which Node does apart for text with and without diacritics. */
export function warmUp(): void {
  placeById(0);
  ['Centrala', 'Centrală'].forEach(maskContacts);
}
