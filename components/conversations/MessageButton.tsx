import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { conversationIdOf } from '@/domain/conversations/ids';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useConversation, useUnreadMessages } from '@/hooks/conversations/useConversations';
import type { ConversationKey } from '@/types/conversation';
import { Button } from '../ui/Button';
import { Pill } from '../ui/Pill';

type MessageButtonProps = ConversationKey &
  Pick<ComponentProps<typeof Button>, 'variant' | 'grow' | 'small' | 'iconOnly' | 'spokenLabel'> & {
    /** For an installer who has not applied. */
    asks?: boolean;
  };

/** The way into a conversation. It says how many messages wait there. */
export function MessageButton({ requestId, installerId, asks, ...button }: MessageButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadMessages({ requestId, installerId });
  return (
    <Button
      variant="tinted"
      icon="message-circle"
      label={
        count > 0
          ? t('conversations.unread', { count })
          : t(asks ? 'conversations.ask' : 'conversations.open')
      }
      onPress={() =>
        navigation.navigate('Conversation', { conversationId: conversationIdOf({ requestId, installerId }) })
      }
      {...button}
    />
  );
}

/** For an installer who asked a question, and can no longer apply. */
export function EarlierQuestionButton({ requestId }: { requestId: string }): ReactElement | null {
  const key = { requestId, installerId: useAccount().id };
  return useConversation(conversationIdOf(key)) ? <MessageButton {...key} /> : null;
}

export function UnreadPill(job: Parameters<typeof useUnreadMessages>[0]): ReactElement | null {
  const { t } = useTranslation();
  const count = useUnreadMessages(job);
  return count > 0 ? <Pill tone="info" label={t('conversations.unread', { count })} /> : null;
}
