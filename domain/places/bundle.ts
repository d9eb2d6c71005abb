import type { Located, Place, PlaceRow, Point } from '@/types/place';
import { once } from '@/utils/once';

export type SearchablePlace = Place & { keys: string };

/** Every bundled locality, in alphabetical order. */
export const allPlaces = once((): SearchablePlace[] => {
  // Read on first use, not before the first screen.
  const rows = require('@/assets/places/localities.json') as PlaceRow[];
  return rows.map(([id, name, county, commune, lat, lng, population, keys, isUrban]) => ({
    id,
    name,
    county,
    commune,
    lat,
    lng,
    population,
    keys,
    isUrban: isUrban === 1,
  }));
});

const placesById = once(() => new Map(allPlaces().map((place) => [place.id, place])));

export function placeById(id: number): Place | undefined {
  return placesById().get(id);
}

/** For an id that has passed `locationFields`, or was chosen from the bundle. */
export function knownPlace(id: number): Place {
  const place = placeById(id);
  if (!place) throw new Error(`Unknown place ${id}.`);
  return place;
}

export function placesInCounty(county: string): SearchablePlace[] {
  return allPlaces().filter((place) => place.county === county);
}

/** Places without a known population count as the smallest that the source lists. */
export function sizeOf({ population }: Place): number {
  return Math.max(population, 500);
}

/** The stored form of a point in a locality. */
export function locate({ placeId, lat, lng }: Point & { placeId: number }): Located {
  const { county, name } = knownPlace(placeId);
  return { placeId, lat, lng, county, city: name };
}
