import { conversationIdOf } from '@/domain/conversations/ids';
import { readingSchema } from '@/domain/conversations/schema';
import { transactionCall } from '../platform/calls';
import { messagesOf, table } from '../platform/collections';
import { refusal } from '../platform/refusal';

export const readConversation = transactionCall(
  { name: 'readConversation', who: 'member', perHour: 600, schema: readingSchema },
  async (work, { id: callerId, role }, { lastId, ...key }) => {
    const ref = table('conversations').doc(conversationIdOf(key));
    const [conversation, last] = await Promise.all([
      work.read(ref),
      work.read(messagesOf(ref.id).doc(lastId)),
    ]);
    if (conversation?.[`${role}Id`] !== callerId || !last) throw refusal('not-found', 'not_found');
    const side = conversation[role];
    if (side.readUntil && side.readUntil >= last.createdAt) return;

    const [later, alert] = await Promise.all([
      last.createdAt < conversation.lastMessageAt
        ? work.list(messagesOf(ref.id).where('createdAt', '>', last.createdAt))
        : [],
      side.alertId ? work.read(table('notifications').doc(side.alertId)) : undefined,
    ]);
    const unread = later.filter(({ by }) => by !== role).length;
    work.set(ref, { ...conversation, [role]: { ...side, unread, readUntil: last.createdAt } });
    if (alert && unread === 0) work.update(table('notifications').doc(alert.id), { read: true });
  },
);
