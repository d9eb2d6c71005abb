import type { Point } from '@/types/place';
import { EARTH_RADIUS_KM, exactKm, RADIANS } from '../places/distance';

export type Box = { min: Point; max: Point };

/** A row up to 0.05 km further rounds to the same distance, and may be filed a hair outside its tile. */
export const MARGIN_KM = 0.051;

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function leastKm(origin: Point, { min, max }: Box): number {
  const lng = clamp(origin.lng, min.lng, max.lng);
  // The nearest point of another meridian lies a little toward the pole.
  const lat = Math.atan(Math.tan(origin.lat * RADIANS) / Math.cos((lng - origin.lng) * RADIANS)) / RADIANS;
  return exactKm(origin, { lat: clamp(lat, min.lat, max.lat), lng });
}

export function squareKm({ min, max }: Box): number {
  return exactKm(min, { ...min, lat: max.lat }) * exactKm(min, { ...min, lng: max.lng });
}

/** Holds every point whose rounded distance is within the radius. */
export function boxAround({ lat, lng }: Point, radiusKm: number): Box {
  const angle = (radiusKm + MARGIN_KM) / EARTH_RADIUS_KM;
  const north = angle / RADIANS;
  const east = Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS)) / RADIANS;
  return { min: { lat: lat - north, lng: lng - east }, max: { lat: lat + north, lng: lng + east } };
}
