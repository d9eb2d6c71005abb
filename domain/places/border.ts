import pointInPolygon from 'point-in-polygon-hao';
import border from '@/assets/places/border.json';
import type { Point } from '@/types/place';

export function isInRomania({ lat, lng }: Point): boolean {
  // The library answers 0 for a point on the line itself.
  return pointInPolygon([lng, lat], [border]) !== false;
}
