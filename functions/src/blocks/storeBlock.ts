import type { Block } from '@/types/moderation';
import type { User } from '@/types/user';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';
import { blockRef } from './lookUp';

// The one way to write or delete a block, so that `isShutOut` always follows.

export function storeBlock(work: Work, blocker: User, blocked: User, blockedName: string): void {
  work.set(blockRef(blocker.id, blocked.id), {
    blockerId: blocker.id,
    blockedId: blocked.id,
    blockedName,
    createdAt: work.now,
  });
  shutOut(work, blocker, blocked);
}

export function shutOut(work: Work, blocker: User, blocked: User): void {
  if (blocker.role === 'household' && blocked.role === 'installer')
    work.update(table('users').doc(blocked.id), { isShutOut: true });
}

export async function deleteBlock(
  work: Work,
  { blockerId, blockedId }: Pick<Block, 'blockerId' | 'blockedId'>,
): Promise<void> {
  work.delete(blockRef(blockerId, blockedId));
  const blocked = table('users').doc(blockedId);
  if (!(await work.read(blocked))?.isShutOut) return;
  const blocks = await work.list(table('blocks').where('blockedId', '==', blockedId));
  const blockers = await Promise.all(blocks.map((block) => work.read(table('users').doc(block.blockerId))));
  if (!blockers.some((other) => other?.role === 'household' && other.id !== blockerId))
    work.update(blocked, { isShutOut: false });
}
