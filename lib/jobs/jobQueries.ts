import { documentId, orderBy, where, type QueryConstraint } from 'firebase/firestore';
import { jobsBox } from '@/domain/jobs/reach';
import type { JobFilters, WorkArea } from '@/types/job';

export const JOBS_PAGE_SIZE = 30;

const OPEN = where('status', '==', 'open');

/** The open requests in the box around a work area, newest first. */
export function nearbyJobs(area: WorkArea, { category, radiusKm }: JobFilters): QueryConstraint[] {
  const { min, max } = jobsBox(area, radiusKm ?? area.radiusKm);
  return [
    OPEN,
    where('onlyTarget', '==', false),
    where('category', 'in', category ? [category] : area.categories),
    where('lat', '>=', min.lat),
    where('lat', '<=', max.lat),
    where('lng', '>=', min.lng),
    where('lng', '<=', max.lng),
    ...['createdAt', 'lat', 'lng', documentId()].map((field) => orderBy(field, 'desc')),
  ];
}

/** Those that ask for this installer, wherever they are. */
export function jobsAskingFor({ userId }: WorkArea): QueryConstraint[] {
  return [OPEN, where('targetInstallerId', '==', userId), orderBy('createdAt', 'desc')];
}
