import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarketList } from '@/hooks/market/useMarket';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Newcomer } from '@/types/market';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { List } from '../ui/lists/List';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { PhoneRow } from './PhoneRow';

export function Newcomers(): ReactElement {
  const { t } = useTranslation();
  return (
    <List
      source={useMarketList('newcomers')}
      keyOf={({ id }) => id}
      renderRow={(newcomer) => <NewcomerCard {...newcomer} />}
      empty={{ icon: 'user-plus', title: t('figures.market.empty.newcomers') }}
    />
  );
}

function NewcomerCard({ id, name, joinedAt, profile }: Newcomer): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const joined = t('figures.market.newcomer.joined', { age: useFormat().age(new Date(joinedAt)) });
  const open = t('figures.market.newcomer.open');
  return (
    <Card gap="xs" testID="newcomer">
      <PhoneRow name={name} phone={profile?.phone}>
        <Text variant="meta">{profile ? `${profile.city} · ${joined}` : joined}</Text>
      </PhoneRow>
      <Row wrap spread>
        <Row wrap gap="xs">
          {!profile && <Pill tone="warning" label={t('figures.market.newcomer.noProfile')} />}
          {profile?.hidden && <Pill tone="warning" label={t('figures.market.newcomer.hidden')} />}
          {profile?.categories.map((category) => (
            <Pill key={category} label={t(`categories.${category}.short`)} />
          ))}
        </Row>
        {profile && !profile.hidden && (
          <Button
            variant="link"
            label={open}
            spokenLabel={`${open}: ${name}`}
            onPress={() => navigation.navigate('InstallerProfile', { installerId: id })}
          />
        )}
      </Row>
    </Card>
  );
}
