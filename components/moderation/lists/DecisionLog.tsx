import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '../../ui/lists/List';
import { Pill } from '@/components/ui/Pill';
import { contentBy } from '@/domain/moderation/content';
import { useFormat } from '@/hooks/ui/useFormat';
import { useDecisionLog } from '@/hooks/moderation/useModeration';
import type { Decision } from '@/types/moderation';
import { ACTION_LOOKS } from '../actionLooks';
import { EntryCard, type EntryListProps } from './EntryCard';

export function DecisionLog({ header, onOpen }: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  const renderDecision = ({
    target,
    action,
    reason,
    author,
    moderator,
    createdAt,
  }: Decision): ReactElement => {
    const by = t('moderation.log.by', { name: moderator?.name ?? t('moderation.deletedAccount') });
    return (
      <EntryCard
        target={target}
        content={contentBy(author?.name ?? null, { text: reason })}
        pills={<Pill tone={ACTION_LOOKS[action].tone} label={t(`moderation.actions.${action}.done`)} />}
        footnote={`${by} · ${format.moment(createdAt)}`}
        onOpen={onOpen}
      />
    );
  };
  return (
    <List
      source={useDecisionLog()}
      header={header}
      keyOf={({ id }) => id}
      renderRow={renderDecision}
      empty={{ icon: 'book-open', title: t('moderation.log.empty'), message: t('moderation.log.emptyHint') }}
    />
  );
}
