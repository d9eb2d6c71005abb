import type { Place, PlaceRow } from '@/types/place';
import { once } from '@/utils/once';

export type SearchablePlace = Place & { keys: string };

export function placeOfRow(row: PlaceRow): SearchablePlace {
  const [id, name, county, commune, lat, lng, population, keys, isUrban] = row;
  return { id, name, county, commune, lat, lng, population, keys, isUrban: isUrban === 1 };
}

const ROW_LENGTH: PlaceRow['length'] = 9;

/** The fields of all the rows, in one array that is read on first use. */
const bundledFields = (): PlaceRow[number][] => require('@/assets/places/localities.json');

export function placeAt(rowStart: number): SearchablePlace {
  return placeOfRow(bundledFields().slice(rowStart, rowStart + ROW_LENGTH) as PlaceRow);
}

/** By name in the app, and by id on the server. */
export function placesWhere(isWanted: (lat: number, lng: number) => boolean): SearchablePlace[] {
  const fields = bundledFields();
  const places: SearchablePlace[] = [];
  for (let at = 0; at < fields.length; at += ROW_LENGTH)
    if (isWanted(fields[at + 4] as number, fields[at + 5] as number)) places.push(placeAt(at));
  return places;
}

export const allPlaces = once(() => placesWhere(() => true));

/** A search in the countryside meets a hundred localities, too many to scan the rows for each. */
export const rowStartsById = once(() => {
  const fields = bundledFields();
  const starts = new Map<number, number>();
  for (let at = 0; at < fields.length; at += ROW_LENGTH) starts.set(fields[at] as number, at);
  return starts;
});
