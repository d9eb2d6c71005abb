import type { Place, PlaceRow } from '@/types/place';
import { once } from '@/utils/once';

export type SearchablePlace = Place & { keys: string };

export function placeOfRow(row: PlaceRow): SearchablePlace {
  const [id, name, county, commune, lat, lng, population, keys, isUrban] = row;
  return { id, name, county, commune, lat, lng, population, keys, isUrban: isUrban === 1 };
}

const ROW_LENGTH: PlaceRow['length'] = 9;

/** In alphabetical order. The bundle holds the fields of all its rows in one array, and is read on first use. */
export function placesWhere(isWanted: (id: number, lat: number, lng: number) => boolean): SearchablePlace[] {
  const fields = require('@/assets/places/localities.json') as PlaceRow[number][];
  const places: SearchablePlace[] = [];
  for (let at = 0; at < fields.length; at += ROW_LENGTH) {
    if (isWanted(fields[at] as number, fields[at + 4] as number, fields[at + 5] as number))
      places.push(placeOfRow(fields.slice(at, at + ROW_LENGTH) as PlaceRow));
  }
  return places;
}

export const allPlaces = once(() => placesWhere(() => true));
