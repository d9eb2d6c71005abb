import type { Place, Point } from '@/types/place';
import { CAPITAL_ID } from './areas';
import { knownPlace, sizeOf } from './bundle';
import { BUCHAREST } from './counties';
import { exactKm } from './distance';
import { allPlaces, placesWhere } from './rows';
import { townKey } from './towns';

const TOWNS_OFFERED = 3;

/** A city's edge is far from its centre: a place 32 times as large reaches twice as far. */
const SIZE_POWER = 0.2;

/** Further than any place reaches, so that the rest need not be measured. */
const NEAR_DEGREES = 0.5;

const TOWN_REACH_KM = 12;

function byLikelihood(point: Point): Place[] {
  const near = placesWhere(
    (lat, lng) => Math.abs(lat - point.lat) < NEAR_DEGREES && Math.abs(lng - point.lng) < NEAR_DEGREES,
  );
  return (near.length > 0 ? near : allPlaces())
    .map((place) => ({ place, remoteness: exactKm(point, place) / sizeOf(place) ** SIZE_POWER }))
    .sort((a, b) => a.remoteness - b.remoteness)
    .map(({ place }) => place);
}

/** Where a position may be: up to three places in different towns, the likeliest first. */
export function placesAround(point: Point): Place[] {
  const towns = new Map<string, Place>();
  for (const place of byLikelihood(point)) {
    // The capital's sectors are wedges, which their centres do not tell apart.
    const offered = place.county === BUCHAREST && CAPITAL_ID ? knownPlace(CAPITAL_ID) : place;
    if (!towns.has(townKey(offered))) towns.set(townKey(offered), offered);
    if (towns.size === TOWNS_OFFERED) break;
  }
  return [...towns.values()];
}

/** The locality of a pin: the one chosen before it, unless the pin cannot be there. */
export function placeOfPin(pin: Point, chosen: Place): Place {
  const mayBeThere =
    exactKm(pin, chosen) <= TOWN_REACH_KM || placesAround(pin).map(townKey).includes(townKey(chosen));
  return mayBeThere ? chosen : likeliestPlace(pin);
}

export function likeliestPlace(point: Point): Place {
  const [place] = placesAround(point);
  if (!place) throw new Error('No places are bundled.');
  return place;
}
