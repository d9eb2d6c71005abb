import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { retry } from 'es-toolkit';
import { useEffect, useSyncExternalStore } from 'react';
import { keyOfConversation } from '@/domain/conversations/ids';
import { bestEffort } from '@/lib/alerts/bestEffort';
import { tray } from '@/lib/alerts/tray';
import { callServer } from '@/lib/server/callServer';
import { useIsOnline } from '@/lib/server/connection';
import type { Conversation, Message } from '@/types/conversation';
import { useAccount } from '../accounts/useAccount';

/** Tells the server what has been read, only while the conversation is really in front of its reader. */
export function useReading(conversation: Conversation | undefined, newest: Message | undefined): void {
  const { role } = useAccount();
  const isAppInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const [isFocused, isOnline] = [useIsFocused(), useIsOnline()];
  const { unread = 0, alertId = null } = conversation?.[role] ?? {};
  const conversationId = conversation?.id;
  const lastId = isAppInFront && isFocused && isOnline && unread > 0 ? newest?.id : undefined;

  useEffect(() => {
    if (!conversationId || !lastId) return;
    const tell = (): Promise<void> =>
      callServer('readConversation', { ...keyOfConversation(conversationId), lastId });
    void bestEffort(retry(tell, { retries: 4, delay: 5000 }));
    if (alertId) void bestEffort(tray.dismiss(alertId));
  }, [conversationId, lastId, alertId]);
}
