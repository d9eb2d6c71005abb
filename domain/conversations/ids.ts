import type { ConversationKey } from '@/types/conversation';

export function conversationIdOf({ requestId, installerId }: ConversationKey): string {
  return `${requestId}_${installerId}`;
}

export function keyOfConversation(id: string): ConversationKey {
  const [requestId = '', installerId = ''] = id.split('_');
  return { requestId, installerId };
}
