import { useNavigation } from '@react-navigation/native';
import { orderBy, partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounterpart } from '@/hooks/conversations/useConversationJob';
import { useSeriesConversations } from '@/hooks/conversations/useConversations';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Conversation } from '@/types/conversation';
import type { ServiceRequest } from '@/types/request';
import { Avatar } from '../photos/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Ornament } from '../ui/Ornament';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { UnreadPill } from './MessageButton';

type OtherConversationsProps = {
  request: Pick<ServiceRequest, 'id' | 'seriesId'>;
  /** Those whose conversation about this request the screen leads to already. */
  shownInstallerIds: string[];
};

/** Questions from installers who have not applied, and what was said about earlier postings. */
export function OtherConversations({ request, shownInstallerIds }: OtherConversationsProps): ReactElement[] {
  const { t } = useTranslation();
  const all = orderBy(useSeriesConversations(request.seriesId).data ?? [], ['lastMessageAt'], ['desc']);
  const [own, earlier] = partition(all, ({ requestId }) => requestId === request.id);
  const groups = {
    questions: own.filter(({ installerId }) => !shownInstallerIds.includes(installerId)),
    earlier,
  };
  return (['questions', 'earlier'] as const)
    .filter((name) => groups[name].length > 0)
    .map((name) => (
      <Card key={name} gap="xs" title={t(`conversations.${name}`)}>
        {groups[name].map((conversation) => (
          <ConversationRow key={conversation.id} conversation={conversation} />
        ))}
      </Card>
    ));
}

function ConversationRow({ conversation }: { conversation: Conversation }): ReactElement {
  const { id: conversationId, requestId, installerId, lastMessageAt } = conversation;
  const navigation = useNavigation();
  const format = useFormat();
  const { name, photoKey } = useCounterpart(conversation);
  return (
    <Touchable onPress={() => navigation.navigate('Conversation', { conversationId })}>
      <Row gap="md">
        <Ornament>
          <Avatar name={name} photoKey={photoKey} size={40} />
        </Ornament>
        <Column grow gap="none">
          <Text variant="label" color="heading">
            {name}
          </Text>
          <Row wrap gap="xs">
            <UnreadPill requestId={requestId} installerId={installerId} />
            <Text variant="meta">{format.age(lastMessageAt)}</Text>
          </Row>
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Touchable>
  );
}
