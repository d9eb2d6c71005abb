import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HouseholdContact } from '@/components/jobs/HouseholdContact';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Application } from '@/types/application';
import type { JobContact } from '@/types/job';
import { ApplicationStatusPill } from './ApplicationStatusPill';
import { ApplicationTerms } from './ApplicationTerms';
import { ClashWarning } from './ClashWarning';

type OwnApplicationCardProps = {
  application: Application;
  contact: JobContact | null | undefined;
  agenda: Application[];
};

export function OwnApplicationCard({ application, contact, agenda }: OwnApplicationCardProps): ReactElement {
  const { id, requestId, request, status, proposedAt } = application;
  const otherJobs = agenda.filter((job) => job.id !== id);
  const isAhead = status === 'pending' || otherJobs.length < agenda.length;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card testID="own-application-card">
      <Touchable onPress={() => navigation.navigate('JobDetail', { requestId })}>
        <Row>
          <Column grow gap="sm">
            <Row wrap gap="xs">
              <ApplicationStatusPill status={status} />
              <Pill label={t(`categories.${request.category}.short`)} />
            </Row>
            <Text variant="cardTitle">{request.title || t(`categories.${request.category}.name`)}</Text>
            <IconLine accent icon="map-pin" text={request.city} />
          </Column>
          <Icon name="chevron-right" color="muted" />
        </Row>
      </Touchable>
      {isAhead && <ClashWarning agenda={otherJobs} time={proposedAt} />}
      <ApplicationTerms application={application}>
        {contact && <HouseholdContact contact={contact} city={request.city} />}
      </ApplicationTerms>
    </Card>
  );
}
