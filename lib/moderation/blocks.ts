import type { QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import {
  collection,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import { MAX_LIST_SIZE } from '@/constants/limits';
import type { Block } from '@/types/moderation';
import { dateConverter } from '@/utils/storedDates';
import { firestoreLite } from '../server/firestoreLite';
import { untilAnswered } from '../server/untilAnswered';
import { LIST_KEY, type IdList } from '../storage/followList';
import { keepFound, recordsIn, type Found } from '../storage/records';

export const BLOCKS_LIST = { key: ['blocks'], keep: 'pinned' } as const;

async function fetchBlocks(userId: string, after?: QueryDocumentSnapshot<Block>): Promise<Found<'blocks'>[]> {
  const page = query(
    collection(firestoreLite, 'blocks').withConverter<Block>(dateConverter<Block>()),
    where('blockerId', '==', userId),
    orderBy('createdAt', 'desc'),
    ...(after ? [startAfter(after)] : []),
    limit(MAX_LIST_SIZE),
  );
  const { docs } = await untilAnswered(() => getDocs(page));
  const rest = docs.length < MAX_LIST_SIZE ? [] : await fetchBlocks(userId, docs.at(-1));
  return [...docs.map((found) => ({ id: found.id, document: found.data() })), ...rest];
}

/** Whom the account has blocked. A new phone fetches that, unless the listener is open already and answers first. */
export async function blockedIds(queryClient: QueryClient, userId: string): Promise<Set<string>> {
  const listKey = [LIST_KEY, ...BLOCKS_LIST.key];
  const listed = (): string[] | undefined => queryClient.getQueryData<IdList>(listKey)?.ids;
  const keep = (found: Found<'blocks'>[]): void => {
    if (listed()) return;
    keepFound(queryClient, 'blocks', found);
    const ids = found.map(({ id }) => id);
    queryClient.setQueryData<IdList>(listKey, {
      kind: 'blocks',
      keep: BLOCKS_LIST.keep,
      ids,
      hasMore: false,
    });
  };

  if (!listed()) {
    let stopWatching = noop;
    await new Promise<void>((resolve, reject) => {
      stopWatching = queryClient.getQueryCache().subscribe(() => listed() && resolve());
      queryClient
        .fetchQuery({ queryKey: ['firstBlocks'], queryFn: () => fetchBlocks(userId) })
        .then(keep, reject);
    }).finally(stopWatching);
  }
  return new Set(listed()?.flatMap((id) => recordsIn(queryClient).blocks?.[id]?.blockedId ?? []));
}
