import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { profileContent } from '@/domain/moderation/content';
import { useFoundProfiles } from '@/hooks/moderation/useModeration';
import { TextField } from '../../ui/forms/TextField';
import { List } from '../../ui/lists/List';
import { EntryCard, type EntryListProps } from './EntryCard';

export function FoundProfiles({ header, onOpen }: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <List
      source={useFoundProfiles(text)}
      header={
        <>
          {header}
          <TextField
            label={t('moderation.profiles.search')}
            hint={t('moderation.profiles.hint')}
            value={text}
            onChange={setText}
            autoCorrect={false}
            enterKeyHint="search"
          />
        </>
      }
      keyOf={({ userId }) => userId}
      renderRow={(profile) => (
        <EntryCard
          target={{ kind: 'profile', id: profile.userId }}
          content={profileContent(profile)}
          hidden={profile.hidden}

          onOpen={onOpen}
        />
      )}
      empty={
        text.trim()
          ? {
              icon: 'search',
              title: t('moderation.profiles.noneFound'),
              message: t('moderation.profiles.noneFoundHint'),
            }
          : { icon: 'eye', title: t('moderation.profiles.noneHidden') }
      }
    />
  );
}
