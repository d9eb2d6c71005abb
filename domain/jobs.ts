import type { JobFilters, WorkArea } from '@/types/job';
import type { Point } from '@/types/place';
import type { ServiceRequest } from '@/types/request';
import type { Box } from './directory/tree';
import { distanceKm, EARTH_RADIUS_KM, RADIANS } from './distance';

type Posted = Pick<ServiceRequest, 'lat' | 'lng' | 'category' | 'targetInstallerId'>;

export const NO_JOB_FILTERS: JobFilters = { category: null, radiusKm: null };

/** Matching measures to the exact point, and the rounded one that installers see can lie this much further. */
const ROUNDED_POINT_KM = 0.7;
/** A distance is rounded to 0.1 km before it is tested. */
const ROUNDED_DISTANCE_KM = 0.05;

function outerKm(radiusKm: number): number {
  return radiusKm + ROUNDED_POINT_KM + ROUNDED_DISTANCE_KM;
}

function isWithin(radiusKm: number, base: Point, request: Point): boolean {
  return distanceKm(base, request) < outerKm(radiusKm);
}

/** Whether this installer sees the request in Jobs and may apply to it. */
export function isInReach(area: WorkArea, request: Posted): boolean {
  return (
    request.targetInstallerId === area.userId ||
    (area.categories.includes(request.category) && isWithin(area.radiusKm, area, request))
  );
}

export function passesJobFilters(base: Point, { category, radiusKm }: JobFilters, request: Posted): boolean {
  return (
    (category === null || category === request.category) &&
    (radiusKm === null || isWithin(radiusKm, base, request))
  );
}

/** The smallest box that holds every request within the radius. */
export function jobsBox({ lat, lng }: Point, radiusKm: number): Box {
  const angle = outerKm(radiusKm) / EARTH_RADIUS_KM;
  const north = angle / RADIANS;
  const east = Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS)) / RADIANS;
  return { min: { lat: lat - north, lng: lng - east }, max: { lat: lat + north, lng: lng + east } };
}
