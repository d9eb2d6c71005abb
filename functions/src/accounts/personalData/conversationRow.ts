import { mediaKeeper } from '@gateway/media-keeper';
import { subMonths } from 'date-fns/subMonths';
import { PRIVATE_DATA_MONTHS } from '@/constants/requests';
import { ROLES } from '@/constants/signIn';
import type { Conversation } from '@/types/conversation';
import type { Role } from '@/types/user';
import { messagesOf, table } from '../../platform/collections';
import type { Work } from '../../platform/work';
import type { Link, PersonalData } from './row';

/** Either side's messages may name the other, so it goes whole. */
async function erase(work: Work, conversation: Conversation): Promise<void> {
  const { id } = conversation;
  for (const { id: messageId, by, photoKeys } of await work.list(messagesOf(id))) {
    const ref = messagesOf(id).doc(messageId);
    work.delete(ref);
    if (photoKeys.length > 0)
      await mediaKeeper.changePhotos(work, {
        ownerId: conversation[`${by}Id`],
        usedBy: ref.path,
        before: photoKeys,
        after: [],
      });
  }
  for (const role of ROLES) {
    const { alertId } = conversation[role];
    if (alertId) work.delete(table('notifications').doc(alertId));
  }
  work.delete(table('maskedMessages').doc(id));
  work.delete(table('conversations').doc(id));
}

function linkOf(role: Role): Link<Conversation> {
  return {
    field: `${role}Id`,
    role,
    exported: {
      as: 'conversations',
      view: async ({ id, requestId, installerId }, work) => {
        const messages = await work.list(messagesOf(id).orderBy('createdAt'));
        const typed = role === 'household' ? await work.read(table('maskedMessages').doc(id)) : undefined;
        return {
          requestId,
          installerId,
          messages: messages.map((one) => ({ ...one, text: typed?.texts[one.id]?.original ?? one.text })),
        };
      },
      photos: async ({ id }, work) =>
        (await work.list(messagesOf(id).where('by', '==', role))).flatMap(({ photoKeys }) => photoKeys),
    },
    erased: erase,
  };
}

export const CONVERSATION_DATA: PersonalData<Conversation> = {
  links: ROLES.map(linkOf),
  kept: {
    due: (now) => table('conversations').where('lastMessageAt', '<=', subMonths(now, PRIVATE_DATA_MONTHS)),
    erase,
  },
};
