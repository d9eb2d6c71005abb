import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { compact, pick } from 'es-toolkit';
import { useEffect, useMemo, useRef } from 'react';
import { NO_JOB_FILTERS } from '@/domain/jobs/reach';
import { seeksAnother } from '@/domain/lifecycle/state';
import { JOBS_PAGE_SIZE, jobsQuery } from '@/lib/jobs/jobQueries';
import { jobsSource } from '@/lib/jobs/jobsSource';
import { listedJobs } from '@/lib/jobs/listedJobs';
import { blockedBy } from '@/lib/moderation/blocks';
import { callServer } from '@/lib/server/callServer';
import { table } from '@/lib/server/collections';
import { useIsOnline } from '@/lib/server/connection';
import { inPages } from '@/lib/server/listSources';
import type { CallResult } from '@/types/calls';
import type { JobFilters, ListedJob, WorkArea } from '@/types/job';
import type { Loadable, Paged } from '@/types/loadable';
import type { ServiceRequest } from '@/types/request';
import { usePendingApplications } from '../applications/useOwnApplications';
import { useBlocks } from '../moderation/useBlocks';
import { useList } from '../storage/useList';
import { useRecords } from '../storage/useRecords';
import { useNow } from '../ui/useNow';

/** For this long, someone back from a job far down the list keeps their place. */
const KEEP_PLACE_MS = 5 * millisecondsInMinute;

function useJobPages(area: WorkArea, filters: JobFilters, enabled: boolean): Paged<ServiceRequest> {
  const key = ['jobs', pick(area, ['lat', 'lng', 'radiusKm', 'categories']), filters];
  const pages = inPages('requests', () => jobsQuery(table('requests'), area, filters), JOBS_PAGE_SIZE);
  return useList({ key, source: jobsSource(pages, area.userId, filters), keep: 'saved', enabled });
}

/** The open requests in an installer's work area, live. */
export function useJobs(area: WorkArea, filters: JobFilters): Paged<ListedJob> {
  const blocks = useBlocks();
  const blocked = useMemo(() => blockedBy(blocks.data), [blocks.data]);
  const isOnline = useIsOnline();
  const now = useNow();
  const filtered = useJobPages(area, filters, true);
  const saved = useJobPages(area, NO_JOB_FILTERS, false).data;
  const pending = usePendingApplications().data;
  // Offline, a filter narrows the saved list.
  const read = isOnline ? filtered.data : (saved ?? filtered.data);

  // Only the first page is live, and jobs close fast.
  const readFurtherAt = useRef(Infinity);
  const { refetch } = filtered;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || Date.now() - readFurtherAt.current < KEEP_PLACE_MS) return;
    readFurtherAt.current = Infinity;
    refetch();
  }, [isFocused, refetch]);
  const fetchNextPage = (): unknown => {
    readFurtherAt.current = Math.min(readFurtherAt.current, Date.now());
    return filtered.fetchNextPage();
  };

  const applications = useRecords('applications');
  const own = useMemo(() => compact(Object.values(applications)), [applications]);
  const jobs = useMemo(
    () =>
      read &&
      listedJobs(read, area, filters, now)
        .filter((job) => !blocked.has(job.householdId ?? ''))
        .filter((job) => !seeksAnother(job, own))
        .map((job) => ({
          ...job,
          hasApplied: pending?.some(({ requestId }) => requestId === job.id) ?? false,
        })),
    [read, pending, own, area, filters, now, blocked],
  );
  // A phone that has just signed in does not know yet whom to leave out.
  const areBlocksAwaited = isOnline && !blocks.data && !blocks.error;
  return { ...filtered, data: areBlocksAwaited ? undefined : jobs, fetchNextPage };
}

/** For a request that this installer may not read. */
export function useJobStatus(requestId: string): Loadable<CallResult<'readJobStatus'>> {
  return useQuery({
    queryKey: ['jobStatus', requestId],
    queryFn: () => callServer('readJobStatus', { requestId }),
  });
}
