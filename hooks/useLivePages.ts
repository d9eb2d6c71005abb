import type { QueryKey } from '@tanstack/react-query';
import type { Query } from 'firebase/firestore';
import { useState } from 'react';
import { PAGE_SIZE } from '@/constants/limits';
import { watchPages, type Pages } from '@/lib/watchPages';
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
  const [wanted, setWanted] = useState(pageSize);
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
    fetchNextPage: () => setWanted((data?.rows.length ?? 0) + pageSize),
  };
}
