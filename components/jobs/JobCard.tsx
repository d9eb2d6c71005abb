import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/useFormat';
import type { ListedJob } from '@/types/job';
import type { Point } from '@/types/place';
import { UnreadPill } from '../conversations/MessageButton';
import { JobActivity, JobPills, JobWhereabouts } from './JobFacts';

type JobCardProps = { job: ListedJob; base: Point; onOpen?(): void };

export function JobCard({ job, base, onOpen }: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  const open = (): void => {
    onOpen?.();
    navigation.navigate('JobDetail', { requestId: job.id });
  };

  return (
    <Card gap="sm" testID="job-card" onPress={open}>
      <Row wrap gap="xs">
        {job.hasApplied && <Pill tone="success" label={t('jobs.card.applied')} />}
        <JobPills request={job} />
        <UnreadPill requestId={job.id} />
      </Row>
      <Text variant="cardTitle">{job.title}</Text>
      <Text numberOfLines={2}>{job.description}</Text>
      <Column gap="xs">
        <JobWhereabouts request={job} base={base} />
        <IconLine icon="clock" text={format.window(job)} />
        {job.photoKeys.length > 0 && (
          <IconLine icon="image" text={t('jobs.card.photos', { count: job.photoKeys.length })} />
        )}
      </Column>
      <JobActivity request={job} />
    </Card>
  );
}
