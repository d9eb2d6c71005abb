import { identity } from 'es-toolkit';
import { CONTACT_KINDS } from '@/domain/input/masking';

/** Node compiles each apart for text with and without diacritics. */
export function compileMasks(): void {
  for (const mask of CONTACT_KINDS.flatMap(({ sign, pattern }) => [sign, pattern()]))
    for (const text of ['a', 'ă']) text.replace(mask, identity);
}
