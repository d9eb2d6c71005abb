import { useIsFocused } from '@react-navigation/native';
import {
  hashKey,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { TIMEOUT_MS } from '@/constants/limits';
import { NO_JOB_FILTERS } from '@/domain/jobs/reach';
import { useIsOnline } from '@/lib/server/connection';
import { firestore } from '@/lib/server/firebase';
import { listedJobs } from '@/lib/jobs/listedJobs';
import { readJobsPage, type JobsCursor, type JobsPage } from '@/lib/jobs/readJobs';
import { SAVED } from '@/lib/storage/savedLists';
import type { ListedJob, JobFilters, WorkArea } from '@/types/job';
import type { Paged } from '@/types/loadable';
import { withinTime } from '@/utils/timeout';
import { useBlockedIds } from '../moderation/useBlocks';
import { useUnread } from '../alerts/useInbox';
import { useNow } from '../ui/useNow';

type Pages = InfiniteData<JobsPage, JobsCursor | null>;

const EVERY_LIST = { queryKey: ['jobs'] };
/** For this long, someone back from a job far down the list keeps their place, and pays for no new reads. */
const KEEP_PLACE_MS = 5 * millisecondsInMinute;

function keyOf({ lat, lng, radiusKm, categories }: WorkArea, filters: JobFilters): QueryKey {
  return [...EVERY_LIST.queryKey, { lat, lng, radiusKm, categories }, filters];
}

/** The open requests in an installer's work area, refreshed when the screen comes back into view. */
export function useJobs(area: WorkArea, filters: JobFilters): Paged<ListedJob> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const blocked = useBlockedIds();
  const now = useNow();
  const queryKey = keyOf(area, filters);
  const { data, dataUpdatedAt, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } =
    useInfiniteQuery<JobsPage, Error, Pages, QueryKey, JobsCursor | null>({
      ...SAVED,
      queryKey,
      queryFn: ({ pageParam }) => withinTime(readJobsPage(firestore, area, filters, pageParam), TIMEOUT_MS),
      initialPageParam: null,
      getNextPageParam: ({ next }) => next,
      refetchOnMount: false,
      refetchOnReconnect: false,
      // Offline, a filter narrows the saved list.
      placeholderData: isOnline ? undefined : queryClient.getQueryData<Pages>(keyOf(area, NO_JOB_FILTERS)),
    });

  const startOver = async (): Promise<void> => {
    if (!isOnline) return;
    queryClient.setQueryData<Pages>(
      queryKey,
      (held) => held && { pages: held.pages.slice(0, 1), pageParams: [null] },
    );
    await refetch();
  };
  const refresh = useEffectEvent(() => {
    const keepsPlace = (data?.pages.length ?? 0) > 1 && Date.now() - dataUpdatedAt < KEEP_PLACE_MS;
    if (!keepsPlace) void startOver();
  });
  const listInView = useIsFocused() && isOnline ? hashKey(queryKey) : null;
  useEffect(() => {
    if (listInView) refresh();
  }, [listInView]);

  // The list is not live, but the inbox is, and tells of a job that is newer than any listed.
  const alert = useUnread().find(({ type }) => type === 'new_request');
  const isMissed =
    alert &&
    data?.pages[0]?.jobs.every(({ id, createdAt }) => id !== alert.targetId && createdAt < alert.createdAt);
  const missedId = isMissed ? alert.id : null;
  const catchUp = useEffectEvent(() => listInView && refresh());
  useEffect(() => {
    if (missedId) catchUp();
  }, [missedId]);

  const jobs = useMemo(
    () =>
      data && listedJobs(data.pages, area, filters, now).filter((job) => !blocked.has(job.householdId ?? '')),
    [data, area, filters, now, blocked],
  );
  return { data: jobs, error, refetch: startOver, hasNextPage, isFetchingNextPage, fetchNextPage };
}

/** Shows a new or withdrawn application in every list without reading its pages again. */
export function markJobApplied(queryClient: QueryClient, requestId: string, hasApplied: boolean): void {
  const mark = (job: ListedJob): ListedJob =>
    job.id === requestId && job.hasApplied !== hasApplied
      ? { ...job, hasApplied, applicationCount: job.applicationCount + (hasApplied ? 1 : -1) }
      : job;
  for (const { queryKey, state } of queryClient.getQueryCache().findAll(EVERY_LIST)) {
    queryClient.setQueryData<Pages>(
      queryKey,
      (held) =>
        held && { ...held, pages: held.pages.map((page) => ({ ...page, jobs: page.jobs.map(mark) })) },
      // The other rows are no fresher for it.
      { updatedAt: state.dataUpdatedAt },
    );
  }
}
