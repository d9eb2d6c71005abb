import type { Place, PlaceRow } from '@/types/place';
import { once } from '@/utils/once';

export type SearchablePlace = Place & { keys: string };

export function placeOfRow(row: PlaceRow): SearchablePlace {
  const [id, name, county, commune, lat, lng, population, keys, isUrban] = row;
  return { id, name, county, commune, lat, lng, population, keys, isUrban: isUrban === 1 };
}

/** Read on first use, not before the first screen. */
export const placeRows = once(() => require('@/assets/places/localities.json') as PlaceRow[]);

/** Every bundled locality, in alphabetical order. */
export const allPlaces = once(() => placeRows().map(placeOfRow));
