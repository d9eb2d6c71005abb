import { memoize } from 'es-toolkit';
import type { Place, PlaceRow } from '@/types/place';
import { once } from '@/utils/once';
import { placeOfRow, placeRows } from './rows';

// The functions' build replaces `@/domain/places/byId` with `functions/src/platform/placeById.ts`.

const rowsById = once(() => {
  const rows = new Map<number, PlaceRow>();
  for (const row of placeRows()) rows.set(row[0], row);
  return rows;
});

export const placeById = memoize((id: number): Place | undefined => {
  const row = rowsById().get(id);
  return row && placeOfRow(row);
});
