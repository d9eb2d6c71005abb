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
import { decoderOf } from '@/domain/storage/decode';
import type { Block } from '@/types/moderation';
import { dateConverter } from '@/utils/storedDates';
import { firestoreLite } from '../server/firestoreLite';
import { untilAnswered } from '../server/untilAnswered';
import { keepList, LIST_KEY, type IdList } from '../storage/followList';
import { recordsIn, type Found } from '../storage/records';

export const BLOCKS_LIST = { key: ['blocks'], keep: 'pinned' } as const;

export function blockedBy(blocks: Block[] = []): Set<string> {
  return new Set(blocks.map((block) => block.blockedId));
}

async function fetchBlocks(userId: string, after?: QueryDocumentSnapshot<Block>): Promise<Found<'blocks'>[]> {
  const page = query(
    collection(firestoreLite, 'blocks').withConverter<Block>(dateConverter(decoderOf('blocks'))),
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
    const list = { keep: BLOCKS_LIST.keep, ids: found.map(({ id }) => id), hasMore: false };
    if (!listed()) keepList(queryClient, listKey, { kind: 'blocks', ...list }, found);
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
  return blockedBy(listed()?.flatMap((id) => recordsIn(queryClient).blocks?.[id] ?? []));
}
