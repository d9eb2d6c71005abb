import pointInPolygon from 'point-in-polygon-hao';
import type { Point } from '@/types/place';

export function isInRomania({ lat, lng }: Point): boolean {
  // Read on first use, like the localities.
  const border = require('@/assets/places/border.json') as number[][];
  // The library answers 0 for a point on the line itself.
  return pointInPolygon([lng, lat], [border]) !== false;
}
