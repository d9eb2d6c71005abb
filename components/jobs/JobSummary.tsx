import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { RequestStatusPill } from '@/components/requests/RequestStatusPill';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { hasFailed, isOpen, isShared, type Job } from '@/domain/lifecycle/state';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import type { Point } from '@/types/place';
import { RequestAdditions } from '../requests/RequestAdditions';
import { LongText } from '../ui/LongText';
import { JobActivity, JobPills, JobWhereabouts } from './JobFacts';

type JobSummaryProps = Job & { base: Point };

export function JobSummary({ request, application, base }: JobSummaryProps): ReactElement {
  const { title, description, category, householdName, photoKeys } = request;
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const seesPhotos = isOpen(request, now) || isShared(application, now);
  // A request that was removed, or whose household has left, keeps no text or name.
  return (
    <Card testID="job-summary">
      <Row wrap gap="xs">
        {!(application && hasFailed(application)) && <RequestStatusPill request={request} />}
        <JobPills request={request} />
      </Row>
      <Text variant={application?.visit ? 'cardTitle' : 'detailTitle'} heading={2}>
        {title || t(`categories.${category}.name`)}
      </Text>
      <Column gap="xs">
        <JobWhereabouts request={request} base={base} />
        <IconLine icon="clock" text={format.window(request)} />
        {householdName !== '' && <IconLine icon="user" text={householdName} />}
      </Column>
      <LongText text={description} />
      <RequestAdditions request={request} />
      {seesPhotos && photoKeys.length > 0 && <PhotoGallery photoKeys={photoKeys} />}
      <JobActivity request={request} />
    </Card>
  );
}
