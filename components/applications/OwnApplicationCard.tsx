import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { claimAt, obstacleIn, type Workload } from '@/domain/agenda/workload';
import { isBooking } from '@/domain/lifecycle/state';
import { isPlanned } from '@/domain/lifecycle/view';
import { claimedTime } from '@/domain/visits/diary';
import { useEstimateText } from '@/hooks/applications/useEstimateText';
import { useNow } from '@/hooks/ui/useNow';
import type { Application } from '@/types/application';
import type { JobContact } from '@/types/job';
import { UnreadPill } from '../conversations/MessageButton';
import { HouseholdContact } from '../jobs/HouseholdContact';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconLine } from '../ui/IconLine';
import { Column, Row } from '../ui/Layout';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VisitLine } from '../visits/VisitLine';
import { ApplicationTerms } from './ApplicationTerms';
import { ClashNotice } from './ClashWarning';

type OwnApplicationCardProps = {
  application: Application;
  contact: JobContact | null | undefined;
  workload: Workload;
};

export function OwnApplicationCard({
  application,
  contact,
  workload,
}: OwnApplicationCardProps): ReactElement {
  const { requestId, request } = application;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const estimateText = useEstimateText();
  const now = useNow();
  const time = application.visit || !application.timeTaken ? claimedTime(application, now) : null;
  const clash = time && time > now && obstacleIn(workload, claimAt(application, time));

  return (
    <Card testID="own-application-card">
      <Touchable onPress={() => navigation.navigate('JobDetail', { requestId })}>
        <Row>
          <Column grow gap="sm">
            <Row wrap gap="xs">
              <Pill label={t(`categories.${request.category}.short`)} />
              <UnreadPill requestId={requestId} />
            </Row>
            <Text variant="cardTitle">{request.title || t(`categories.${request.category}.name`)}</Text>
            <Column gap="xs">
              {!contact?.address && <IconLine accent icon="map-pin" text={request.city} />}
              {isBooking(application) && <VisitLine booking={application} name={request.householdName} />}
              {isPlanned(application) && <IconLine icon="tag" text={estimateText(application.estimate)} />}
            </Column>
          </Column>
          <Icon name="chevron-right" color="muted" />
        </Row>
      </Touchable>
      {clash && <ClashNotice clash={clash} />}
      {contact && <HouseholdContact withCall contact={contact} city={request.city} />}
      {!application.visit && <ApplicationTerms application={application} />}
    </Card>
  );
}
