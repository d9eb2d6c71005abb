import { placeById } from '@/domain/places/byId';
import type { Located, Place, Point } from '@/types/place';
import { allPlaces, type SearchablePlace } from './rows';

export { allPlaces, placeById, type SearchablePlace };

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
