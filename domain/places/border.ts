import pointInPolygon from 'point-in-polygon-hao';
import type { Point } from '@/types/place';
import { chunks } from '@/utils/chunks';

export function isInRomania({ lat, lng }: Point): boolean {
  // Read on first use, like the localities.
  const border = require('@/assets/places/border.json') as number[];
  // The library answers 0 for a point on the line itself.
  return pointInPolygon([lng, lat], [chunks(border, 2)]) !== false;
}
