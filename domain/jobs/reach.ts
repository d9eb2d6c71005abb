import type { JobFilters, WorkArea } from '@/types/job';
import type { Point } from '@/types/place';
import type { ServiceRequest } from '@/types/request';
import { boxAround, type Box } from '../directory/boxes';
import { distanceKm } from '../places/distance';

type Posted = Pick<
  ServiceRequest,
  'lat' | 'lng' | 'category' | 'targetInstallerId' | 'onlyTarget' | 'declinedAt'
>;

export const NO_JOB_FILTERS: JobFilters = { category: null, radiusKm: null };

/** Matching measures to the exact point, and the rounded one that installers see can lie this much further. */
const ROUNDED_POINT_KM = 0.7;

function isWithin(radiusKm: number, base: Point, request: Point): boolean {
  return distanceKm(base, request) <= radiusKm + ROUNDED_POINT_KM;
}

/** Whether this installer sees the request in Jobs and may apply to it. */
export function isInReach(area: WorkArea, request: Posted): boolean {
  if (request.targetInstallerId === area.userId) return !request.declinedAt;
  return (
    !request.onlyTarget &&
    area.categories.some((own) => own === request.category) &&
    isWithin(area.radiusKm, area, request)
  );
}

export function passesJobFilters(base: Point, { category, radiusKm }: JobFilters, request: Posted): boolean {
  return (
    (category === null || category === request.category) &&
    (radiusKm === null || isWithin(radiusKm, base, request))
  );
}

/** The smallest box that holds every request within the radius. */
export function jobsBox(base: Point, radiusKm: number): Box {
  return boxAround(base, radiusKm + ROUNDED_POINT_KM);
}
