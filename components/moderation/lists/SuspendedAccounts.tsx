import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '../../ui/lists/List';
import { contentBy } from '@/domain/moderation/content';
import { useSuspendedAccounts } from '@/hooks/moderation/useModeration';
import { EntryCard, type EntryListProps } from './EntryCard';

export function SuspendedAccounts({ header, onOpen }: EntryListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <List
      source={useSuspendedAccounts()}
      header={header}
      keyOf={({ id }) => id}
      renderRow={({ id, name, reason }) => (
        <EntryCard
          target={{ kind: 'account', id }}
          content={contentBy(name, { text: reason })}
          onOpen={onOpen}
        />
      )}
      empty={{ icon: 'user-check', title: t('moderation.suspended.empty') }}
    />
  );
}
