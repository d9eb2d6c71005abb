import { compact } from 'es-toolkit';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import { CASE_GROUNDS, CONTENT_KINDS } from '@/constants/moderation';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useModerationTotals, useQueue } from '@/hooks/moderation/useModeration';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Case } from '@/types/moderation';
import { Select } from '../../ui/forms/Select';
import { Column, Row } from '../../ui/Layout';
import { List } from '../../ui/lists/List';
import { EntryCard, type EntryListProps } from './EntryCard';

export function Queue({ header, onOpen }: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const moderator = useAccount();
  const [filter, setFilter] = useState({ kind: '', reason: '' });
  const queue = useQueue(filter);
  const { refetch: countAgain } = useModerationTotals();
  const length = queue.data?.length;

  // The queue is live and the counts are not.
  useEffect(() => {
    if (length !== undefined) countAgain();
  }, [length, countAgain]);

  const renderCase = ({
    target,
    content,
    partyIds,
    reasons,
    reportCount,
    openedAt,
    isAuthorSuspended,
  }: Case): ReactElement => {
    const isOwn = partyIds.includes(moderator.id);
    const summary = compact([
      reportCount > 0 && t('moderation.queue.reports', { count: reportCount }),
      format.age(openedAt),
    ]).join(' · ');
    return (
      <EntryCard
        target={target}
        content={content}
        pills={
          <>
            {reasons.map((reason) => (
              <Pill
                key={reason}
                tone={reportCount > 0 ? 'danger' : 'warning'}
                label={t(`moderation.reasons.${reason}.name`)}
              />
            ))}
            {isAuthorSuspended && <Pill label={t('moderation.authorSuspended')} />}
          </>
        }
        footnote={isOwn ? t('moderation.queue.own') : summary}
        onOpen={isOwn ? undefined : onOpen}
      />
    );
  };
  return (
    <List
      source={queue}
      header={
        <>
          {header}
          <Row top>
            <Column grow>
              <Select
                label={t('moderation.queue.kind')}
                placeholder={t('moderation.queue.all')}
                options={[...CONTENT_KINDS, 'document' as const].map((value) => ({
                  value,
                  label: t(`moderation.kinds.${value}`),
                }))}
                value={filter.kind}
                onChange={(kind) => setFilter({ ...filter, kind })}
              />
            </Column>
            <Column grow>
              <Select
                label={t('moderation.reason')}
                placeholder={t('moderation.queue.all')}
                options={CASE_GROUNDS.map((value) => ({
                  value,
                  label: t(`moderation.reasons.${value}.name`),
                }))}
                value={filter.reason}
                onChange={(reason) => setFilter({ ...filter, reason })}
              />
            </Column>
          </Row>
        </>
      }
      keyOf={({ id }) => id}
      renderRow={renderCase}
      empty={
        filter.kind || filter.reason
          ? { icon: 'filter', title: t('moderation.queue.noneMatch') }
          : {
              icon: 'check-circle',
              title: t('moderation.queue.empty'),
              message: t('moderation.queue.emptyHint'),
            }
      }
    />
  );
}
