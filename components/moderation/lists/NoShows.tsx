import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { contentBy } from '@/domain/moderation/content';
import { useNoShows } from '@/hooks/moderation/useModeration';
import { List } from '../../ui/lists/List';
import { EntryCard, type EntryListProps } from './EntryCard';

export function NoShows({ header, onOpen }: EntryListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <List
      source={useNoShows()}
      header={header}
      keyOf={({ id }) => id}
      renderRow={({ id, name, noShows, visits }) => (
        <EntryCard
          target={{ kind: 'profile', id }}
          content={contentBy(name, { text: t('moderation.noShows.record', { noShows, visits }) })}
          onOpen={onOpen}
        />
      )}
      empty={{ icon: 'user-check', title: t('moderation.noShows.empty') }}
    />
  );
}
