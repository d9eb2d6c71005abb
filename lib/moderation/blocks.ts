import type { QueryClient } from '@tanstack/react-query';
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
import { keepFound, type Found } from '../storage/records';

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

/** Resolves once the phone knows whom its account has blocked. A new phone does not wait for the listener. */
export async function learnBlocks(queryClient: QueryClient, userId: string): Promise<void> {
  const listKey = [LIST_KEY, ...BLOCKS_LIST.key];
  if (queryClient.getQueryData(listKey)) return;
  const found = await queryClient.fetchQuery({
    queryKey: ['firstBlocks'],
    queryFn: () => fetchBlocks(userId),
  });
  if (queryClient.getQueryData(listKey)) return;
  keepFound(queryClient, 'blocks', found);
  const ids = found.map(({ id }) => id);
  queryClient.setQueryData<IdList>(listKey, { kind: 'blocks', keep: BLOCKS_LIST.keep, ids, hasMore: false });
}
