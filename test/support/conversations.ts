import { randomUUID } from 'node:crypto';
import { messagesOf, table } from '@/functions/src/platform/collections';
import { call } from './calls';

/** The conversation of one request and installer, through the real calls. */
export function conversationOf(request: { id: string }, installer: { id: string }) {
  const key = { requestId: request.id, installerId: installer.id };
  const id = `${request.id}_${installer.id}`;
  return {
    id,
    path: `/conversations/${id}`,
    say: async (sender, text: string, more = {}) => {
      const message = { ...key, id: randomUUID(), text, ...more };
      await call(sender, 'sendMessage', message);
      return message.id;
    },
    read: (reader, lastId: string) => call(reader, 'readConversation', { ...key, lastId }),
    texts: async () => (await messagesOf(id).orderBy('createdAt').get()).docs.map((one) => one.data().text),
    stored: async () => (await table('conversations').doc(id).get()).data(),
  };
}
