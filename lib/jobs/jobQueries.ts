import { and, documentId, or, orderBy, query, where, type Query } from 'firebase/firestore';
import { jobsBox } from '@/domain/jobs/reach';
import type { JobFilters, WorkArea } from '@/types/job';

export const JOBS_PAGE_SIZE = 30;

/** The open requests in the box around a work area, and those that ask for this installer anywhere. Newest first. */
export function jobsQuery<T>(
  requests: Query<T>,
  area: WorkArea,
  { category, radiusKm }: JobFilters,
): Query<T> {
  const { min, max } = jobsBox(area, radiusKm ?? area.radiusKm);
  const isNearby = and(
    where('onlyTarget', '==', false),
    where('category', 'in', category ? [category] : area.categories),
    where('lat', '>=', min.lat),
    where('lat', '<=', max.lat),
    where('lng', '>=', min.lng),
    where('lng', '<=', max.lng),
  );
  return query(
    requests,
    and(where('status', '==', 'open'), or(isNearby, where('targetInstallerId', '==', area.userId))),
    ...['createdAt', 'lat', 'lng', documentId()].map((field) => orderBy(field, 'desc')),
  );
}
