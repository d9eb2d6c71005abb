import { chunk } from 'es-toolkit';
import pointInPolygon from 'point-in-polygon-hao';
import type { Point } from '@/types/place';
import { once } from '@/utils/once';

/** Bundled flat and read on first use, like the localities. */
const border = once(() => chunk(require('@/assets/places/border.json') as number[], 2));

export function isInRomania({ lat, lng }: Point): boolean {
  // The library answers 0 for a point on the line itself.
  return pointInPolygon([lng, lat], [border()]) !== false;
}
