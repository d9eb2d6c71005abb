import { orderBy, where } from 'firebase/firestore';
import { useMemo } from 'react';
import { useIsOnline } from '@/lib/server/connection';
import { whole } from '@/lib/server/listSources';
import type { Loadable } from '@/types/loadable';
import type { Block } from '@/types/moderation';
import { useAccount } from '../accounts/useAccount';
import { useList, type ListOptions } from '../storage/useList';

export function blocksOf(userId: string): ListOptions<'blocks'> {
  const source = whole('blocks', () => [where('blockerId', '==', userId), orderBy('createdAt', 'desc')]);
  return { key: ['blocks'], source, keep: 'pinned' };
}

export function useBlocks(): Loadable<Block[]> {
  return useList(blocksOf(useAccount().id));
}

/** The people to leave out of this account's lists. On a phone that has just signed in, a list of strangers waits for them. */
export function useBlocked(): {
  blocked: ReadonlySet<string>;
  isAwaited: boolean;
  failure: unknown;
  retry(): unknown;
} {
  const { data, error, refetch } = useBlocks();
  return {
    blocked: useMemo(() => new Set(data?.map((block) => block.blockedId)), [data]),
    isAwaited: useIsOnline() && !data && !error,
    failure: data ? null : error,
    retry: refetch,
  };
}

export function useBlockedIds(): ReadonlySet<string> {
  return useBlocked().blocked;
}
