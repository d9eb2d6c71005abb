import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { contentBy } from '@/domain/moderation/content';
import { useFoundAccounts } from '@/hooks/moderation/useModeration';
import { useFormat } from '@/hooks/ui/useFormat';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/forms/TextField';
import { List } from '../../ui/lists/List';
import { Pill } from '../../ui/Pill';
import { EntryCard, type EntryListProps } from './EntryCard';

export function FoundAccounts({ header, onOpen }: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const [asked, setAsked] = useState('');
  const search = (): void => setAsked(typed.trim());

  return (
    <List
      source={useFoundAccounts(asked)}
      header={
        <>
          {header}
          <TextField
            label={t('moderation.accounts.search')}
            value={typed}
            onChange={setTyped}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            onSubmitEditing={search}
          />
          <Button variant="accent" icon="search" label={t('moderation.accounts.find')} onPress={search} />
        </>
      }
      keyOf={({ id }) => id}
      renderRow={({ id, name, role, isSuspended, joinedAt }) => (
        <EntryCard
          target={{ kind: 'account', id }}
          content={contentBy(name)}
          pills={
            <>
              <Pill label={t(`account.roles.${role}.name`)} />
              {isSuspended && <Pill tone="danger" label={t('moderation.authorSuspended')} />}
            </>
          }
          footnote={t('moderation.accounts.joined', { age: format.age(new Date(joinedAt)) })}
          onOpen={onOpen}
        />
      )}
      empty={{
        icon: 'search',
        title: t(asked ? 'moderation.accounts.noneFound' : 'moderation.accounts.prompt'),
        message: t('moderation.accounts.hint'),
      }}
    />
  );
}
