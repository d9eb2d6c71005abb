import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Fact';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import type { Job } from '@/types/job';
import type { Point } from '@/types/place';
import { JobActivity, JobPills, JobWhereabouts } from './JobFacts';

type JobCardProps = { job: Job; base: Point; onOpen?(): void };

export function JobCard({ job, base, onOpen }: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const styles = useStyles();
  const open = (): void => {
    onOpen?.();
    navigation.navigate('JobDetail', { requestId: job.id });
  };

  return (
    <Card gap="sm" testID="job-card" onPress={open}>
      <Row wrap gap="xs">
        {job.hasApplied && <Pill tone="success" label={t('jobs.card.applied')} />}
        <JobPills request={job} />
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
      <Row spread wrap style={styles.foot}>
        <JobActivity request={job} />
        <Row gap="xs">
          <Text variant="metaBold" color="accent">
            {t('jobs.card.open')}
          </Text>
          <Icon name="chevron-right" size={16} color="accent" />
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  foot: { paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
