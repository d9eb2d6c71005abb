import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '../../ui/lists/List';
import { Pill } from '@/components/ui/Pill';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useFormat } from '@/hooks/ui/useFormat';
import { useModerationTotals, useQueue } from '@/hooks/moderation/useModeration';
import type { Case } from '@/types/moderation';
import { EntryCard, type EntryListProps } from './EntryCard';

export function Queue({ header, onOpen }: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const moderator = useAccount();
  const queue = useQueue();
  const { refetch: countAgain } = useModerationTotals();
  const length = queue.data?.length;

  // The queue is live and the counts are not.
  useEffect(() => {
    if (length !== undefined) countAgain();
  }, [length, countAgain]);

  const renderCase = ({ target, content, partyIds, reasons, reportCount, openedAt }: Case): ReactElement => {
    const isOwn = partyIds.includes(moderator.id);
    const summary = `${t('moderation.queue.reports', { count: reportCount })} · ${format.age(openedAt)}`;
    return (
      <EntryCard
        target={target}
        content={content}
        pills={reasons.map((reason) => (
          <Pill key={reason} tone="danger" label={t(`moderation.reasons.${reason}.name`)} />
        ))}
        footnote={isOwn ? t('moderation.queue.own') : summary}
        onOpen={isOwn ? undefined : onOpen}
      />
    );
  };
  return (
    <List
      source={queue}
      header={header}
      keyOf={({ id }) => id}
      renderRow={renderCase}
      empty={{
        icon: 'check-circle',
        title: t('moderation.queue.empty'),
        message: t('moderation.queue.emptyHint'),
      }}
    />
  );
}
