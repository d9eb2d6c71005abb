import { groupBy, sortBy } from 'es-toolkit';
import type { Point } from '@/types/place';
import { EARTH_RADIUS_KM, RADIANS } from '../places/distance';

const KM_A_DEGREE = EARTH_RADIUS_KM * RADIANS;

/** Jobs that share a rounded point are laid out over a square this wide, which is all that the point says. */
const SHARED_SQUARE_KM = 1;

const LEAST_FRAME_KM = 0.55;

/** Room for a pin at the edge, and for the zoom buttons. */
const FRAME_MARGIN = 1.32;

/** Gives each job a point of its own. */
export function spreadShared<T extends Point & { id: string }>(jobs: T[]): T[] {
  return Object.values(groupBy(jobs, ({ lat, lng }) => `${lat} ${lng}`)).flatMap((shared) => {
    const columns = Math.ceil(Math.sqrt(shared.length));
    const rows = Math.ceil(shared.length / columns);
    const step = SHARED_SQUARE_KM / columns / KM_A_DEGREE;
    return sortBy(shared, ['id']).map((job, index) => ({
      ...job,
      lat: job.lat + (Math.floor(index / columns) - (rows - 1) / 2) * step,
      lng: job.lng + (((index % columns) - (columns - 1) / 2) * step) / Math.cos(job.lat * RADIANS),
    }));
  });
}

/** The centre and half the side of the smallest square view that shows every point. */
export function frameAround(points: Point[]): Point & { radiusKm: number } {
  const spanOf = (axis: keyof Point): [middle: number, halfKm: number] => {
    const values = points.map((point) => point[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return [(least + most) / 2, ((most - least) / 2) * KM_A_DEGREE];
  };
  const [[lat, north], [lng, east]] = [spanOf('lat'), spanOf('lng')];
  const halfKm = Math.max(north, east * Math.cos(lat * RADIANS));
  return { lat, lng, radiusKm: Math.max(halfKm * FRAME_MARGIN, LEAST_FRAME_KM) };
}
