import { uniqBy } from 'es-toolkit';
import { isInReach, passesJobFilters } from '@/domain/jobs/reach';
import { isOpen } from '@/domain/lifecycle/state';
import type { JobFilters, WorkArea } from '@/types/job';
import type { ServiceRequest } from '@/types/request';

type ReadJobs = { nearby: ServiceRequest[]; hasMore: boolean; asking: ServiceRequest[] };

/** Each job once and newest first, without the box's corners or what has expired. */
export function listedJobs(
  { nearby, hasMore, asking }: ReadJobs,
  area: WorkArea,
  filters: JobFilters,
  now: Date,
): ServiceRequest[] {
  // An older job that asks for this installer waits for its page, so that rows never move as more load.
  const readBackTo = (hasMore && nearby.at(-1)?.createdAt) || new Date(0);
  return uniqBy([...nearby, ...asking], ({ id }) => id)
    .filter(
      (job) =>
        job.createdAt >= readBackTo &&
        isOpen(job, now) &&
        isInReach(area, job) &&
        passesJobFilters(area, filters, job),
    )
    .sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime());
}
