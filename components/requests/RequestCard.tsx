import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Booking } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import { VisitLine } from '../visits/VisitLine';
import { RequestHeading } from './RequestHeading';

type RequestCardProps = { request: ServiceRequest; booking: Booking | undefined };

export function RequestCard({ request, booking }: RequestCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  const count = request.applicationCount;

  const open = (): void => navigation.navigate('RequestDetail', { requestId: request.id });

  return (
    <Card gap="sm" testID="request-card" onPress={open}>
      <RequestHeading
        underStatus
        withUnread
        request={request}
        when={booking && <VisitLine booking={booking} name={booking.installer.name} />}
      />
      <Text variant="meta">
        {count > 0 ? (
          <Text variant="metaBold">{t('requests.applications.count', { count })}</Text>
        ) : (
          t('requests.applications.none')
        )}
        {` · ${format.age(request.createdAt)}`}
      </Text>
    </Card>
  );
}
