import { orderBy, where, type QueryConstraint } from 'firebase/firestore';
import { MESSAGES_PAGE_SIZE } from '@/constants/conversations';
import { inPages, whole } from '@/lib/server/listSources';
import type { ListSource } from '@/lib/storage/followList';
import type { Conversation, Message } from '@/types/conversation';
import type { Loadable, Paged } from '@/types/loadable';
import { useAccount } from '../accounts/useAccount';
import { useList } from '../storage/useList';

function useOwn(narrowing: () => QueryConstraint): ListSource<'conversations'> {
  const { id, role } = useAccount();
  return whole('conversations', () => [where(`${role}Id`, '==', id), narrowing()]);
}

/** One listener serves every unread mark. */
export function useUnreadMessages({
  requestId,
  installerId,
}: {
  requestId: string;
  installerId?: string;
}): number {
  const { role } = useAccount();
  const source = useOwn(() => where(`${role}.unread`, '>', 0));
  const { data = [] } = useList({ key: ['unreadConversations'], source, keep: 'saved' });
  return data
    .filter((one) => one.requestId === requestId && (!installerId || one.installerId === installerId))
    .reduce((sum, one) => sum + one[role].unread, 0);
}

/** This account's conversations about a request and its other postings. */
export function useSeriesConversations(seriesId: string): Loadable<Conversation[]> {
  const source = useOwn(() => where('seriesId', '==', seriesId));
  return useList({ key: ['seriesConversations', seriesId], source, keep: 'saved' });
}

/** Undefined until its first message. A query, because the rules deny reading a document that does not exist. */
export function useConversation(id: string): Conversation | undefined {
  const source = useOwn(() => where('id', '==', id));
  return useList({ key: ['conversation', id], source, keep: 'saved' }).data?.[0];
}

/** Newest first. */
export function useMessages(conversationId: string): Paged<Message> {
  const source = inPages(
    'messages',
    () => [orderBy('createdAt', 'desc')],
    MESSAGES_PAGE_SIZE,
    `conversations/${conversationId}`,
  );
  return useList({ key: ['messages', conversationId], source, keep: 'saved' });
}
