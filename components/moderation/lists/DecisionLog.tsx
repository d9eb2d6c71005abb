import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import { contentBy } from '@/domain/moderation/content';
import { useDecisionLog } from '@/hooks/moderation/useModeration';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Decision } from '@/types/moderation';
import { List } from '../../ui/lists/List';
import { ACTION_LOOKS, outcomeOf } from '../actionLooks';
import { EntryCard, type EntryListProps } from './EntryCard';

export function DecisionLog({ header, onOpen }: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  const renderDecision = ({
    id,
    target,
    action,
    staysHidden,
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
        pills={<Pill tone={ACTION_LOOKS[action].tone} label={outcomeOf({ action, staysHidden }, t)} />}
        footnote={`${by} · ${format.moment(createdAt)}`}
        onOpen={() => onOpen(target, id)}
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
