import type { Located, Place, PlaceRow, Point } from '@/types/place';
import { once } from '@/utils/once';
import { exactKm } from './distance';
import { keyMatcher, looseKeyMatcher } from './placeKeys';
import { readingsOf } from './placeQuery';

type SearchablePlace = Place & { keys: string };

const MAX_RESULTS = 30;

/** Every locality, in alphabetical order. */
export const allPlaces = once((): SearchablePlace[] => {
  // Read on first use, not before the first screen.
  const rows = require('@/assets/places/localities.json') as PlaceRow[];
  return rows.map(([id, name, county, commune, lat, lng, population, keys]) => ({
    id,
    name,
    county,
    commune,
    lat,
    lng,
    population,
    keys,
  }));
});

const placesById = once(() => new Map(allPlaces().map((place) => [place.id, place])));

export function placeById(id: number): Place | undefined {
  return placesById().get(id);
}

export function placesInCounty(county: string): Place[] {
  return allPlaces().filter((place) => place.county === county);
}

export function nearestPlace(point: Point): Place {
  return allPlaces()
    .map((place) => ({ place, km: exactKm(point, place) }))
    .reduce((nearest, candidate) => (candidate.km < nearest.km ? candidate : nearest)).place;
}

/** The stored form of a point in a locality. The id must have passed `placeIdField`. */
export function locate({ placeId, lat, lng }: Point & { placeId: number }): Located {
  const place = placeById(placeId);
  if (!place) throw new Error(`Unknown place ${placeId}.`);
  return { placeId, lat, lng, county: place.county, city: place.name };
}

function rank(weigh: (keys: string) => number, county: string | undefined): Place[] {
  const found: { place: Place; score: number }[] = [];
  allPlaces().forEach((place) => {
    const weight = county && place.county !== county ? 0 : weigh(place.keys);
    // Places without a known population count as the smallest that the source lists.
    if (weight > 0) found.push({ place, score: weight * Math.max(place.population, 500) });
  });
  return found
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_RESULTS)
    .map(({ place }) => place);
}

/** Localities for a name as people type it, the closest match and largest place first. */
export function searchPlaces(text: string, county?: string): Place[] {
  const readings = readingsOf(text, county);
  for (const matcher of [keyMatcher, looseKeyMatcher]) {
    for (const reading of readings) {
      const found = rank(matcher(reading.text), reading.county);
      if (found.length > 0) return found;
    }
  }
  return [];
}
