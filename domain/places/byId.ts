import { memoize } from 'es-toolkit';
import type { Place } from '@/types/place';
import { placesWhere } from './rows';

// The functions' build replaces `@/domain/places/byId` with `functions/src/platform/placeById.ts`.

export const placeById = memoize(
  (sought: number): Place | undefined => placesWhere((id) => id === sought)[0],
);
