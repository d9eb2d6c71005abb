import { orderBy, where } from 'firebase/firestore';
import { useMemo } from 'react';
import { blockedBy, BLOCKS_LIST } from '@/lib/moderation/blocks';
import { whole } from '@/lib/server/listSources';
import type { Loadable } from '@/types/loadable';
import type { Block } from '@/types/moderation';
import { useAccount } from '../accounts/useAccount';
import { useList } from '../storage/useList';

export function useBlocks(): Loadable<Block[]> {
  const { id } = useAccount();
  const source = whole('blocks', () => [where('blockerId', '==', id), orderBy('createdAt', 'desc')]);
  return useList({ ...BLOCKS_LIST, source });
}

/** The people to leave out of this account's lists. */
export function useBlockedIds(): ReadonlySet<string> {
  const { data } = useBlocks();
  return useMemo(() => blockedBy(data), [data]);
}
