import { object } from 'yup';
import { MAX_BLOCKS } from '@/constants/moderation';
import { idField } from '@/domain/input/fields';
import type { User } from '@/types/user';
import { deleteBlock, storeBlock } from '../blocks/storeBlock';
import { sendToEach } from '../lifecycle/sendEvent';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { publicName } from './publicName';

const ACCESS = { schema: object({ userId: idField() }), who: 'member', perHour: 240 } as const;

export async function separate(work: Work, blocker: User, blockedId: string): Promise<void> {
  const isInstaller = blocker.role === 'installer';
  const [installerId, householdId] = isInstaller ? [blocker.id, blockedId] : [blockedId, blocker.id];
  const applications = await work.list(
    table('applications')
      .where('installerId', '==', installerId)
      .where('householdId', '==', householdId)
      .where('status', 'in', ['pending', 'accepted']),
  );
  await sendToEach(work, applications, { type: 'separate', by: 'block', blocker: blocker.role });
}

export const blockPerson = transactionCall(
  { name: 'blockPerson', ...ACCESS },
  async (work, blocker, { userId }) => {
    if (userId === blocker.id) throw refusal('failed-precondition', 'block_self');
    const [blocked, blocks] = await Promise.all([
      work.read(table('users').doc(userId)),
      work.list(table('blocks').where('blockerId', '==', blocker.id).limit(MAX_BLOCKS)),
    ]);
    if (blocks.some(({ blockedId }) => blockedId === userId)) return;
    if (!blocked) throw refusal('not-found', 'not_found');
    if (blocks.length >= MAX_BLOCKS)
      throw refusal('resource-exhausted', 'too_many_blocks', { max: MAX_BLOCKS });

    storeBlock(work, blocker, blocked, await publicName(work, blocked));
    await separate(work, blocker, userId);
  },
);

/** A visit that the block called off stays off. */
export const unblockPerson = transactionCall(
  { name: 'unblockPerson', ...ACCESS },
  (work, blocker, { userId }) => deleteBlock(work, { blockerId: blocker.id, blockedId: userId }),
);
