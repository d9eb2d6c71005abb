import { limit, orderBy, query, where } from 'firebase/firestore';
import { useMemo } from 'react';
import { MAX_LIST_SIZE } from '@/constants/limits';
import { table } from '@/lib/server/collections';
import { watchList } from '@/lib/server/documents';
import type { Loadable } from '@/types/loadable';
import type { Block } from '@/types/moderation';
import { useAccount } from '../accounts/useAccount';
import { useLive } from '../storage/useLive';

export function useBlocks(): Loadable<Block[]> {
  const own = query(
    table('blocks'),
    where('blockerId', '==', useAccount().id),
    orderBy('createdAt', 'desc'),
    limit(MAX_LIST_SIZE),
  );
  return useLive({ queryKey: ['blocks'], watch: watchList(own), saved: true });
}

/** The people to leave out of this account's lists. */
export function useBlockedIds(): ReadonlySet<string> {
  const { data } = useBlocks();
  return useMemo(() => new Set(data?.map((block) => block.blockedId)), [data]);
}
