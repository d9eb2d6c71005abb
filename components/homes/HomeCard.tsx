import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { checksOf, isDue } from '@/domain/homes/checks';
import { withLocality } from '@/domain/places/address';
import { useNow } from '@/hooks/ui/useNow';
import type { Home } from '@/types/home';
import { wallClock } from '@/utils/romanianTime';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconLine } from '../ui/IconLine';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { DuePill } from './DuePill';

export function HomeCard({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = wallClock(useNow()).day;

  return (
    <Card gap="sm" testID="home-card" onPress={() => navigation.navigate('Home', { homeId: home.id })}>
      <Row>
        <Column grow gap="xs">
          <Text variant="cardTitle">{home.label}</Text>
          <IconLine accent icon="map-pin" text={withLocality(home.address, home.city)} />
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
      {checksOf(home)
        .filter((check) => isDue(check, today))
        .map(({ id, check, dueOn }) => (
          <Row key={id} wrap spread>
            <Text color="heading">{t(`homes.checks.${check}.title`)}</Text>
            <DuePill dueOn={dueOn} />
          </Row>
        ))}
    </Card>
  );
}
