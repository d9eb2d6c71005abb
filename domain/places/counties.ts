import bundled from '@/assets/places/counties.json';
import type { County } from '@/types/place';

/** In alphabetical order. */
export const COUNTIES: County[] = bundled;

/** A city and a county at once. */
export const BUCHAREST = 'RO-B';

export function countyByCode(code: string): County | undefined {
  return COUNTIES.find((county) => county.code === code);
}
