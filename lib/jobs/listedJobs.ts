import { isInReach, passesJobFilters } from '@/domain/jobs/reach';
import { isOpen } from '@/domain/lifecycle/state';
import type { JobFilters, ListedJob, WorkArea } from '@/types/job';
import type { JobsPage } from './readJobs';

/** The pages' jobs, each once and newest first, without the box's corners or what has expired. */
export function listedJobs(pages: JobsPage[], area: WorkArea, filters: JobFilters, now: Date): ListedJob[] {
  const distinct = new Map(pages.flatMap(({ jobs }) => jobs).map((job) => [job.id, job]));
  // An older job that asks for this installer waits for its page, so that rows never move as more load.
  const [readBackTo] = pages.at(-1)?.next ?? [new Date(0)];
  return [...distinct.values()]
    .filter(
      (job) =>
        job.createdAt >= readBackTo &&
        isOpen(job, now) &&
        isInReach(area, job) &&
        passesJobFilters(area, filters, job),
    )
    .sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime());
}
