import type { Point } from '@/types/place';

export const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS = Math.PI / 180;

/** The haversine distance, unrounded. */
export function exactKm(from: Point, to: Point): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const chord = north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** Rounded to 0.1 km: the distance that is shown, ranked and tested against a radius. */
export function distanceKm(from: Point, to: Point): number {
  return Math.round(exactKm(from, to) * 10) / 10;
}

/** For a distance that is only good to a kilometre or so. */
export function wholeKm(km: number): number {
  return Math.max(1, Math.round(km));
}

/** A home as installers see it until one is accepted: within about a kilometre. */
export function approximatePoint({ lat, lng }: Point): Point {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 };
}
