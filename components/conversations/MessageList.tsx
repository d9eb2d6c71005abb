import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { timelineOf, type Line } from '@/domain/conversations/timeline';
import type { Job } from '@/domain/lifecycle/state';
import { historyOf } from '@/domain/lifecycle/view';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useOutgoing, type Outgoing } from '@/hooks/conversations/useWriting';
import { useFormat } from '@/hooks/ui/useFormat';
import { useHistoryWords } from '@/hooks/visits/useHistoryWords';
import { useIsOnline } from '@/lib/server/connection';
import { describeError } from '@/lib/server/errors';
import type { Message } from '@/types/conversation';
import type { HistoryEntry } from '@/types/history';
import type { Paged } from '@/types/loadable';
import type { Person } from '@/types/moderation';
import { wallClock } from '@/utils/romanianTime';
import { ReportButton } from '../moderation/ReportButton';
import { Button } from '../ui/Button';
import { IconLine } from '../ui/IconLine';
import { Column, Row } from '../ui/Layout';
import { LoadState, RefreshFailure } from '../ui/lists/LoadState';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Bubble } from './Bubble';

type MessageListProps = {
  conversationId: string;
  messages: Paged<Message>;
  job: Job | undefined;
  other: Person | undefined;
  /** How far the other side has read. */
  readUntil: Date | null | undefined;
  seesTheirPhotos: boolean;
  /** Under the newest message. */
  note: string | undefined;
};

/** Inverted, so that it opens on the newest message and earlier pages never move what is in view. */
export function MessageList(props: MessageListProps): ReactElement {
  const { conversationId, messages, job, other, readUntil, seesTheirPhotos, note } = props;
  const { t } = useTranslation();
  const { role } = useAccount();
  const format = useFormat();
  const outgoing = useOutgoing(conversationId, messages.data);
  const hasMore = useIsOnline() && messages.hasNextPage;
  const history = job ? historyOf(job).filter(({ event }) => event !== 'posted' && event !== 'reviewed') : [];
  const lines = timelineOf(messages.data ?? [], history, messages.hasNextPage);

  const draw = (line: Line): ReactElement => {
    if ('day' in line)
      return (
        <Text variant="metaBold" color="muted" centred>
          {format.day(line.day)}
        </Text>
      );
    if ('entry' in line) return <EventLine entry={line.entry} />;
    const { id, by, text, photoKeys, isRemoved, createdAt } = line.message;
    const isOwn = by === role;
    const isRead = readUntil && readUntil >= createdAt;
    const hasLostPhotos = !isOwn && !seesTheirPhotos && photoKeys.length > 0;
    return (
      <Bubble
        isOwn={isOwn}
        text={isRemoved ? t('conversations.removed') : text}
        photoKeys={hasLostPhotos ? [] : photoKeys}
        facts={[
          hasLostPhotos && t('conversations.photosGone'),
          wallClock(createdAt).time,
          isOwn && t(isRead ? 'conversations.stages.read' : 'conversations.stages.sent'),
        ]}
        beside={
          !isOwn &&
          !isRemoved && (
            <ReportButton target={{ kind: 'message', id: `${conversationId}_${id}` }} author={other} />
          )
        }
      />
    );
  };

  const newest = (
    <Column gap="sm">
      {[...outgoing].reverse().map((message) => (
        <OutgoingBubble key={message.id} message={message} />
      ))}
      {note !== undefined && <IconLine icon="lock" text={note} />}
      <RefreshFailure source={messages} />
    </Column>
  );
  const empty = {
    icon: 'message-circle',
    title: t('conversations.none'),
    message: t(`conversations.begin.${role}`),
  } as const;
  const oldest = hasMore ? (
    <Button
      variant="quiet"
      label={t('conversations.earlierMessages')}
      busy={messages.isFetchingNextPage}
      onPress={messages.fetchNextPage}
    />
  ) : (
    <Column>
      {!messages.data?.length && outgoing.length === 0 && <LoadState source={messages} empty={empty} />}
    </Column>
  );
  return (
    <FlatList
      inverted
      testID="messages"
      data={lines}
      renderItem={({ item }) => draw(item)}
      ListHeaderComponent={newest}
      ListFooterComponent={oldest}
      ListFooterComponentStyle={styles.oldest}
      onEndReached={hasMore && !messages.error ? () => messages.fetchNextPage() : undefined}
      onEndReachedThreshold={0.1}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

function EventLine({ entry }: { entry: HistoryEntry }): ReactElement {
  const format = useFormat();
  const words = useHistoryWords()(entry);
  return (
    <Text variant="meta" centred>
      {entry.time ? `${words}: ${format.moment(entry.time)}` : words}
    </Text>
  );
}

function OutgoingBubble({ message }: { message: Outgoing }): ReactElement {
  const { text, photos, stage, error, retry, edit } = message;
  const { t } = useTranslation();
  return (
    <>
      <Bubble
        isOwn
        text={text}
        photoKeys={photos.map(({ key }) => key)}
        facts={[t(`conversations.stages.${stage}`)]}
      />
      {stage === 'failed' && (
        <Notice
          announced
          tone="danger"
          message={error ? describeError(error) : t('conversations.interrupted')}
        >
          <Row wrap>
            <Button
              grow
              small
              variant="outline"
              icon="refresh-cw"
              label={t('common.retry')}
              onPress={retry}
            />
            <Button
              grow
              small
              variant="outline"
              icon="edit-2"
              label={t('conversations.edit')}
              onPress={edit}
            />
          </Row>
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  oldest: { flexGrow: 1, justifyContent: 'center' },
  content: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.md },
});
