import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '@/components/conversations/Composer';
import { MessageList } from '@/components/conversations/MessageList';
import { TermsBar } from '@/components/conversations/TermsBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/frame/Screen';
import { obstacleToWriting } from '@/domain/conversations/access';
import { keyOfConversation } from '@/domain/conversations/ids';
import { otherSide } from '@/domain/lifecycle/changes';
import { requestAsKnown } from '@/domain/lifecycle/impliedStatus';
import { isShared } from '@/domain/lifecycle/state';
import { numberToCall } from '@/domain/lifecycle/view';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useConversationApplication, useCounterpart } from '@/hooks/conversations/useConversationJob';
import { useConversation, useMessages } from '@/hooks/conversations/useConversations';
import { useReading } from '@/hooks/conversations/useReading';
import { useBlockedIds } from '@/hooks/moderation/useBlocks';
import { useRequest } from '@/hooks/requests/useRequest';
import { useNow } from '@/hooks/ui/useNow';
import { dial } from '@/lib/device/dialler';
import type { ScreenProps } from '@/types/navigation';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { conversationId } = route.params;
  return <OpenConversation key={conversationId} id={conversationId} />;
}

function OpenConversation({ id }: { id: string }): ReactElement {
  const key = keyOfConversation(id);
  const { t } = useTranslation();
  const { role } = useAccount();
  const now = useNow();
  const { name } = useCounterpart(key);
  const request = useRequest(key.requestId).data;
  const application = useConversationApplication(key);
  const conversation = useConversation(id);
  const messages = useMessages(id);
  useReading(conversation, messages.data?.[0]);

  const job =
    request && application !== undefined
      ? { request: requestAsKnown(request, application), application }
      : undefined;
  const otherId = role === 'household' ? key.installerId : (conversation ?? request)?.householdId;
  const isBlocked = useBlockedIds().has(otherId ?? '');
  const obstacle =
    request === null || isBlocked
      ? 'conversation_closed'
      : job && obstacleToWriting(role, job, conversation, now);
  const phone = role === 'household' && application ? numberToCall(application, now) : null;
  const call = phone && (
    <Button
      iconOnly
      variant="link"
      small={false}
      icon="phone"
      label={t('call.named', { name })}
      onPress={() => dial(phone)}
    />
  );
  const isPrivate = role === 'household' && !obstacle && !isShared(application ?? null, now);

  return (
    <Screen title={name} action={call}>
      {job && <TermsBar job={job} />}
      <MessageList
        conversationId={id}
        messages={messages}
        job={job}
        other={otherId ? { id: otherId, name } : undefined}
        readUntil={conversation?.[otherSide(role)].readUntil}
        seesTheirPhotos={role === 'household' || obstacle !== 'conversation_closed'}
        note={isPrivate ? t('conversations.private') : undefined}
      />
      <Composer conversationId={id} phrases={application?.visit ? 'visit' : 'before'} obstacle={obstacle} />
    </Screen>
  );
}
