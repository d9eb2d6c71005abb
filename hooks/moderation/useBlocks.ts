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

/** On a phone that has just signed in, a list of strangers waits for the blocks, or it would show the blocked. */
export function useAreBlocksAwaited(): boolean {
  const { data, error } = useBlocks();
  return useIsOnline() && !data && !error;
}

/** The people to leave out of this account's lists. */
export function useBlockedIds(): ReadonlySet<string> {
  const { data } = useBlocks();
  return useMemo(() => new Set(data?.map((block) => block.blockedId)), [data]);
}
