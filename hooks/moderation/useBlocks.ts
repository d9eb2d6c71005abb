import { orderBy, where } from 'firebase/firestore';
import { useMemo } from 'react';
import { whole } from '@/lib/server/listSources';
import { builtLater } from '@/lib/storage/followList';
import type { Loadable } from '@/types/loadable';
import type { Block } from '@/types/moderation';
import { useAccount } from '../accounts/useAccount';
import { useList } from '../storage/useList';

export function useBlocks(): Loadable<Block[]> {
  const { id } = useAccount();
  const source = builtLater('blocks', () =>
    whole('blocks', [where('blockerId', '==', id), orderBy('createdAt', 'desc')]),
  );
  return useList({ key: ['blocks'], source, keep: 'pinned' });
}

/** The people to leave out of this account's lists. */
export function useBlockedIds(): ReadonlySet<string> {
  const { data } = useBlocks();
  return useMemo(() => new Set(data?.map((block) => block.blockedId)), [data]);
}
