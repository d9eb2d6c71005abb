import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { withLocality } from '@/domain/places/address';
import { useBook } from '@/hooks/homes/useBook';
import type { Home } from '@/types/home';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { List } from '../ui/lists/List';
import { LoadState } from '../ui/lists/LoadState';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { ApplianceCard } from './ApplianceCard';
import { ApplianceSheet } from './ApplianceSheet';
import { BookEntryCard } from './BookEntryCard';

/** A home: where it is, its appliances with what is due, and the jobs done there. */
export function ServiceBook({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const book = useBook(home.id);
  const [isAdding, setIsAdding] = useState(false);
  const isBare = home.appliances.length === 0;

  const header = (
    <>
      <Card>
        <Row>
          <Column grow gap="none">
            <Text variant="label" color="heading">
              {withLocality(home.address, home.city)}
            </Text>
            {home.opener && <Text variant="meta">{t('homes.opener.line', { name: home.opener.name })}</Text>}
          </Column>
          <Button
            iconOnly
            variant="plain"
            icon="edit-2"
            label={t('homes.edit')}
            onPress={() => navigation.navigate('HomeEditor', { homeId: home.id })}
          />
        </Row>
      </Card>
      {home.appliances.map((appliance) => (
        <ApplianceCard key={appliance.id} home={home} appliance={appliance} />
      ))}
      {isBare && <Notice tone="info" icon="bell" message={t('homes.appliance.why')} />}
      <Button
        variant={isBare ? 'accent' : 'tinted'}
        icon="plus"
        label={t('homes.appliance.add')}
        onPress={() => setIsAdding(true)}
      />
      <Text variant="cardTitle" heading={2}>
        {t('homes.book.title')}
      </Text>
      {book.data?.length === 0 && <Text variant="meta">{t('homes.book.empty')}</Text>}
      {!book.data && <LoadState source={book} />}
    </>
  );

  return (
    <>
      <List
        source={book}
        keyOf={({ id }) => id}
        renderRow={(entry) => <BookEntryCard entry={entry} />}
        header={header}
        empty={null}
      />
      {isAdding && <ApplianceSheet homeId={home.id} onClose={() => setIsAdding(false)} />}
    </>
  );
}
