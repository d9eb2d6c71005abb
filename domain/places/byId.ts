import type { Place } from '@/types/place';
import { once } from '@/utils/once';
import { allPlaces } from './rows';

// The functions' build replaces `@/domain/places/byId` with `functions/src/platform/placeById.ts`.

const placesById = once(() => new Map(allPlaces().map((place) => [place.id, place])));

export function placeById(id: number): Place | undefined {
  return placesById().get(id);
}
