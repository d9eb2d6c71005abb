import { Filter, type DocumentReference } from 'firebase-admin/firestore';
import type { Block } from '@/types/moderation';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';

export function blockRef(blockerId: string, blockedId: string): DocumentReference<Block> {
  return table('blocks').doc(`${blockerId}_${blockedId}`);
}

export async function isBlockedBetween(work: Work, one: string, other: string): Promise<boolean> {
  return (await Promise.all([work.read(blockRef(one, other)), work.read(blockRef(other, one))])).some(
    Boolean,
  );
}

/** Everyone whom this user has blocked or been blocked by. */
export async function blockedEitherWay(work: Work, userId: string): Promise<Set<string>> {
  const either = Filter.or(Filter.where('blockerId', '==', userId), Filter.where('blockedId', '==', userId));
  const blocks = await work.list(table('blocks').where(either));
  return new Set(blocks.map(({ blockerId, blockedId }) => (blockerId === userId ? blockedId : blockerId)));
}
