import type { Area, Located } from '@/types/place';
import { BUCHAREST, countyByCode } from './counties';

export const ANYWHERE: Area = { county: null, placeId: null };

export const CAPITAL_ID = countyByCode(BUCHAREST)?.seatId;

/** The one locality that an area is confined to. București is not one: it includes its sectors. */
export function localityOf({ placeId }: Area): number | null {
  return placeId === CAPITAL_ID ? null : placeId;
}

export function isInArea({ county, placeId }: Located, area: Area): boolean {
  return (area.county ?? county) === county && (localityOf(area) ?? placeId) === placeId;
}
