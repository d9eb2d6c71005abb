import {
  hashKey,
  skipToken,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from '@/lib/server/connection';
import { isDenied } from '@/lib/server/errors';
import { onceServerAllowed } from '@/lib/server/gate';
import { oneDocument } from '@/lib/server/listSources';
import {
  createFollower,
  LIST_KEY,
  type Follower,
  type IdList,
  type Keeping,
  type ListSource,
} from '@/lib/storage/followList';
import type { Kind, RecordOf } from '@/lib/storage/records';
import { showIfDenied } from '@/lib/ui/toast';
import type { Loadable, Paged } from '@/types/loadable';
import { useCatchingUp } from './useCatchingUp';
import { useRecords } from './useRecords';

export type ListOptions<Name extends Kind> = {
  /** Names the query. Screens that give the same key share one listener and its pages. */
  key: QueryKey;
  source: ListSource<Name>;
  keep?: Keeping;
  /** False while there is nothing to ask for. */
  enabled?: boolean;
};

const followersByClient = new WeakMap<QueryClient, Map<string, Follower>>();

function followerOf<Name extends Kind>(
  queryClient: QueryClient,
  { key, source, keep }: ListOptions<Name>,
): Follower {
  const followers = followersByClient.get(queryClient) ?? new Map<string, Follower>();
  const follower =
    followers.get(hashKey(key)) ?? createFollower(queryClient, [LIST_KEY, ...key], source, keep);
  followersByClient.set(queryClient, followers.set(hashKey(key), follower));
  return follower;
}

/** The one way to show documents: a live head and fetched history, drawn from the shared records. */
export function useList<Name extends Kind>(options: ListOptions<Name>): Paged<RecordOf<Name>> {
  const { key, source, enabled = true } = options;
  const follower = followerOf(useQueryClient(), options);
  const { isCurrent, isReadingMore, error } = useStore(follower.status);
  const { data: list } = useQuery<IdList>({ queryKey: [LIST_KEY, ...key], queryFn: skipToken });
  const records = useRecords(source.kind);
  const isFollowed = useIsOnline() && enabled;

  useEffect(() => (isFollowed ? onceServerAllowed(follower.follow) : undefined), [follower, isFollowed]);
  useEffect(() => showIfDenied(error), [error]);
  useCatchingUp(isFollowed && !isCurrent && !isDenied(error));

  const data = useMemo(
    () => list?.ids.flatMap((id) => records[id] ?? []) as RecordOf<Name>[] | undefined,
    [list, records],
  );
  return {
    data,
    error,
    refetch: follower.startOver,
    hasNextPage: isCurrent && list?.hasMore === true,
    isFetchingNextPage: isReadingMore,
    fetchNextPage: follower.readMore,
  };
}

/** One document, live. It shows at once if any list has brought it. Null when it is gone or may not be read. */
export function useRecord<Name extends Kind>(
  kind: Name,
  id: string | null,
  keep: Keeping = 'saved',
): Loadable<RecordOf<Name> | null> {
  const list = useList({ key: [kind, id], source: oneDocument(kind, id ?? ''), keep, enabled: id !== null });
  const record = useRecords(kind)[id ?? ''] as RecordOf<Name> | null | undefined;
  return { ...list, data: id === null ? null : record };
}
