import { isInReach, passesJobFilters } from '@/domain/jobs/reach';
import { isOpen } from '@/domain/lifecycle/state';
import type { JobFilters, WorkArea } from '@/types/job';
import type { ServiceRequest } from '@/types/request';

/** What was read, without the box's corners or what has expired. */
export function listedJobs(
  read: ServiceRequest[],
  area: WorkArea,
  filters: JobFilters,
  now: Date,
): ServiceRequest[] {
  return read.filter(
    (job) => isOpen(job, now) && isInReach(area, job) && passesJobFilters(area, filters, job),
  );
}
