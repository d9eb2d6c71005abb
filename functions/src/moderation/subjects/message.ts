import { mediaKeeper } from '@gateway/media-keeper';
import { omit } from 'es-toolkit';
import { REPORTED_CONTEXT } from '@/constants/conversations';
import { installerName } from '@/domain/accounts/names';
import { conversationIdOf, keyOfConversation } from '@/domain/conversations/ids';
import { maskContacts } from '@/domain/input/masking';
import { otherSide } from '@/domain/lifecycle/changes';
import type { Message } from '@/types/conversation';
import { messagesOf, table } from '../../platform/collections';
import type { Work } from '../../platform/work';
import type { Subject } from './subject';

/** Its id is the conversation's, then the message's. A moderator sees only it and its neighbours, with the household's contacts masked. */
export async function messageSubject(work: Work, targetId: string): Promise<Subject | null> {
  const conversationId = conversationIdOf(keyOfConversation(targetId));
  const messageId = targetId.slice(conversationId.length + 1);
  if (!messageId) return null;
  const [messages, maskedRef] = [messagesOf(conversationId), table('maskedMessages').doc(conversationId)];
  const ref = messages.doc(messageId);
  const [conversation, message] = await Promise.all([
    work.read(table('conversations').doc(conversationId)),
    work.read(ref),
  ]);
  if (!conversation || !message) return null;

  const { by, createdAt, photoKeys, isRemoved } = message;
  const [authorId, counterpartId] = [conversation[`${by}Id`], conversation[`${otherSide(by)}Id`]];
  const [before, after, request, profile] = await Promise.all([
    work.list(
      messages.where('createdAt', '<', createdAt).orderBy('createdAt', 'desc').limit(REPORTED_CONTEXT),
    ),
    work.list(messages.where('createdAt', '>', createdAt).orderBy('createdAt').limit(REPORTED_CONTEXT)),
    work.read(table('requests').doc(conversation.requestId)),
    work.read(table('installers').doc(conversation.installerId)),
  ]);
  const shown = (one: Message): Pick<Message, 'by' | 'text'> => ({
    by: one.by,
    text: one.by === 'household' ? maskContacts(one.text) : one.text,
  });
  const remove = async (): Promise<void> => {
    const masked = await work.read(maskedRef);
    if (masked) work.set(maskedRef, { ...masked, texts: omit(masked.texts, [messageId]) });
    await mediaKeeper.changePhotos(work, {
      ownerId: authorId,
      usedBy: ref.path,
      before: photoKeys,
      after: [],
    });
    work.update(ref, { text: '', photoKeys: [], isRemoved: true });
  };
  return {
    authorId,
    counterpartId,
    content: {
      authorName: (by === 'household' ? request?.householdName : profile && installerName(profile)) ?? null,
      title: '',
      text: shown(message).text,
      stars: null,
      photoKeys,
      around: { before: before.reverse().map(shown), after: after.map(shown) },
    },
    state: isRemoved ? 'removed' : 'visible',
    isVisibleTo: ({ id }) => id === counterpartId && !isRemoved,
    measures: isRemoved ? {} : { remove },
  };
}
