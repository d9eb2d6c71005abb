import { skipToken, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import type { Query } from 'firebase/firestore';
import { PAGE_SIZE } from '@/constants/limits';
import { watchPages, type Pages } from '@/lib/server/watchPages';
import type { Paged } from '@/types/loadable';
import { useLive } from './useLive';

type LivePagesOptions<T> = {
  queryKey: QueryKey;
  /** Filtered and ordered, with no limit. Null while there is nothing to listen to. */
  rows: Query<T> | null;
  pageSize?: number;
  saved?: boolean;
};

/** A live list that grows a page at a time. */
export function useLivePages<T>({
  queryKey,
  rows,
  pageSize = PAGE_SIZE,
  saved,
}: LivePagesOptions<T>): Paged<T> {
  const queryClient = useQueryClient();
  // Screens share a list's rows, so they share its length, or the shorter would cut the longer.
  const lengthKey = ['wantedLength', ...queryKey];
  const { data: wanted = pageSize } = useQuery<number>({
    queryKey: lengthKey,
    queryFn: skipToken,
    gcTime: 0,
  });
  const { data, error, refetch } = useLive<Pages<T>>({
    queryKey,
    watch: rows && watchPages(rows, wanted),
    variant: wanted,
    saved,
  });
  return {
    data: data?.rows,
    error,
    refetch,
    hasNextPage: data?.hasMore ?? false,
    isFetchingNextPage: !error && data !== undefined && data.hasMore && data.rows.length < wanted,
    fetchNextPage: () => queryClient.setQueryData(lengthKey, (data?.rows.length ?? 0) + pageSize),
  };
}
