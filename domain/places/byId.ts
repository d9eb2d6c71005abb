import { memoize } from 'es-toolkit';
import type { Place } from '@/types/place';
import { placeAt, rowStartsById } from './rows';

// The functions' build replaces `@/domain/places/byId` with `functions/src/platform/placeById.ts`.

export const placeById = memoize((id: number): Place | undefined => {
  const start = rowStartsById().get(id);
  return start === undefined ? undefined : placeAt(start);
});
