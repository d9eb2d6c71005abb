import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WORK_RADIUS_KM } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { useMarketList } from '@/hooks/market/useMarket';
import { useFormat } from '@/hooks/ui/useFormat';
import { themedStyles } from '@/hooks/ui/useTheme';
import type { WaitingRequest } from '@/types/market';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { Column, Row } from '../ui/Layout';
import { List } from '../ui/lists/List';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { PhoneRow } from './PhoneRow';

export function WaitingRequests({ part }: { part: 'unanswered' | 'unreached' }): ReactElement {
  const { t } = useTranslation();
  return (
    <List
      source={useMarketList(part)}
      keyOf={({ id }) => id}
      renderRow={(request) => <WaitingCard request={request} />}
      empty={{ icon: 'check-circle', title: t(`figures.market.empty.${part}`) }}
    />
  );
}

function WaitingCard({ request }: { request: WaitingRequest }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { city, county, notifiedCount: told, lookedCount: looked, soleInstaller, installers } = request;
  const [age, moment] = [format.age(new Date(request.postedAt)), format.moment(new Date(request.endsAt))];
  return (
    <Card gap="sm" testID="waiting-request">
      <Row wrap gap="xs">
        {request.urgent && <Pill tone="late" label={t('figures.market.waiting.urgent')} />}
        <Pill label={t(`categories.${request.category}.short`)} />
        {told === 0 && <Pill tone="danger" label={t('figures.market.parts.unreached')} />}
        {soleInstaller && <Pill tone="warning" label={t(`figures.market.waiting.${soleInstaller}`)} />}
      </Row>
      <Text variant="section" heading={2}>
        {request.title}
      </Text>
      <Column gap="xs">
        <IconLine
          accent
          icon="map-pin"
          text={[...new Set([city, format.whereabouts({ county, commune: null })])].join(', ')}
        />
        <IconLine icon="clock" text={t('figures.market.waiting.posted', { age })} />
        <IconLine icon="calendar" text={t('figures.market.waiting.ends', { moment })} />
        {told + looked > 0 && (
          <IconLine icon="bell" text={t('figures.market.waiting.reach', { told, looked })} />
        )}
      </Column>
      <Column gap="sm" style={styles.toPhone}>
        <Text variant={installers.length > 0 ? 'pill' : 'meta'} color="muted">
          {installers.length > 0
            ? t('figures.market.waiting.toPhone')
            : t(`figures.market.waiting.${soleInstaller ? 'nobodyElse' : 'nobody'}`, {
                radius: format.distance(WORK_RADIUS_KM.max),
              })}
        </Text>
        {installers.map(({ userId, name, phone, distanceKm, radiusKm, isInReach }) => (
          <PhoneRow key={userId} name={name} phone={phone}>
            <Text variant="meta">
              {format.roughDistance(distanceKm)}
              {!isInReach &&
                ` · ${t('figures.market.waiting.outOfReach', { radius: format.distance(radiusKm) })}`}
            </Text>
          </PhoneRow>
        ))}
      </Column>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  toPhone: { paddingTop: SPACE.sm, borderTopWidth: 1, borderColor: colors.border },
}));
