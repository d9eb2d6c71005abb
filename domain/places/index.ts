import type { Located, Place, PlaceRow, Point } from '@/types/place';
import { chunks } from '@/utils/chunks';
import { once } from '@/utils/once';
import { exactKm } from './distance';
import { keyMatcher, looseKeyMatcher } from './keys';
import { readingsOf } from './query';

type SearchablePlace = Place & { keys: string };

/** Places with their keys joined, so that one look rules them all out. */
type Block = { places: SearchablePlace[]; keys: string };

const BLOCK_SIZE = 64;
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

export function placesInCounty(county: string): SearchablePlace[] {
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

const blocksByCounty = new Map<string | undefined, Block[]>();

function blocksOf(county: string | undefined): Block[] {
  const blocks =
    blocksByCounty.get(county) ??
    chunks(county ? placesInCounty(county) : allPlaces(), BLOCK_SIZE).map((places) => ({
      places,
      keys: places.map(({ keys }) => keys).join(''),
    }));
  blocksByCounty.set(county, blocks);
  return blocks;
}

function rank(weigh: (keys: string) => number, county: string | undefined): Place[] {
  let best: { place: Place; score: number }[] = [];
  let scoreToBeat = 0;
  for (const { places, keys } of blocksOf(county)) {
    if (weigh(keys) === 0) continue;
    places.forEach((place) => {
      // Places without a known population count as the smallest that the source lists.
      const score = weigh(place.keys) * Math.max(place.population, 500);
      if (score > scoreToBeat) best.push({ place, score });
    });
    best = best.sort((a, b) => b.score - a.score).slice(0, MAX_RESULTS);
    scoreToBeat = best[MAX_RESULTS - 1]?.score ?? 0;
  }
  return best.map(({ place }) => place);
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
