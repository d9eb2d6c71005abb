import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PAGE_SIZE } from '@/constants/limits';
import { CARD_PADDING } from '@/constants/theme';
import { APPLICATION_ORDERS, type ApplicationOrder } from '@/domain/applications/order';
import type { Application } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChoiceCard } from '../ui/forms/ChoiceCard';
import { Column, Row } from '../ui/Layout';
import { Sheet } from '../ui/overlays/Sheet';
import { Text } from '../ui/Text';
import { ApplicationCard } from './ApplicationCard';

type ApplicationListProps = {
  title: string;
  request: ServiceRequest;
  applications: Application[];
  /** Null when there is nothing to compare. */
  order: ApplicationOrder | null;
  onSort(order: ApplicationOrder): void;
};

/** So few fit on one screen unfolded. */
export const FEW_APPLICATIONS = 2;

/** Applications to compare at a glance, with one of them opened. */
export function ApplicationList({
  title,
  request,
  applications,
  order,
  onSort,
}: ApplicationListProps): ReactElement {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);
  const [count, setCount] = useState(PAGE_SIZE);
  const [isSorting, setIsSorting] = useState(false);
  const opened = applications.find(({ id }) => id === openId) ?? applications[0];
  const sort = (chosen: ApplicationOrder): void => {
    setIsSorting(false);
    setOpenId(null);
    onSort(chosen);
  };

  return (
    <Card style={styles.card}>
      <Row spread wrap style={styles.heading}>
        <Text variant="section" heading={2} aria-live="polite">
          {title}
        </Text>
        {order && (
          <Button
            variant="link"
            icon="chevron-down"
            label={t(`requests.applications.orders.${order}`)}
            spokenLabel={`${t('requests.applications.sort')}: ${t(`requests.applications.orders.${order}`)}`}
            onPress={() => setIsSorting(true)}
          />
        )}
      </Row>
      {applications.slice(0, count).map((application) => (
        <ApplicationCard
          key={application.id}
          request={request}
          application={application}
          onOpen={
            applications.length <= FEW_APPLICATIONS || application === opened
              ? null
              : (): void => setOpenId(application.id)
          }
        />
      ))}
      {applications.length > count && (
        <Button variant="link" label={t('common.showMore')} onPress={() => setCount(count + PAGE_SIZE)} />
      )}
      {isSorting && (
        <Sheet title={t('requests.applications.sort')} onClose={() => setIsSorting(false)}>
          <Column gap="sm" role="radiogroup" aria-label={t('requests.applications.sort')}>
            {APPLICATION_ORDERS.map((option) => (
              <ChoiceCard
                key={option}
                label={t(`requests.applications.orders.${option}`)}
                hint={option === 'estimate' ? t('requests.applications.totalsFirst') : undefined}
                selected={option === order}
                onPress={() => sort(option)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  heading: { minHeight: 48, paddingLeft: CARD_PADDING },
});
