import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { endingShownFor } from '@/domain/lifecycle/view';
import { useJobStatus } from '@/hooks/jobs/useJobs';
import type { Application } from '@/types/application';
import { ApplicationStatusPill } from '../applications/ApplicationStatusPill';
import { ApplicationTerms } from '../applications/ApplicationTerms';
import { REQUEST_TONES } from '../requests/RequestStatusPill';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { LoadState } from '../ui/lists/LoadState';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

type ClosedJobProps = { requestId: string; application: Application | null | undefined };

/** In place of a request that this installer may not read. It never says that a block is why. */
export function ClosedJob({ requestId, application }: ClosedJobProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = useJobStatus(requestId);

  const ending = endingShownFor(source.data?.status ?? null);

  return (
    <>
      {source.data ? (
        <Card testID="job-summary">
          {ending && (
            <Row>
              <Pill tone={REQUEST_TONES[ending]} label={t(`requests.status.${ending}`)} />
            </Row>
          )}
          <Text variant="cardTitle" heading={2}>
            {t(ending ? `refusals.job_${ending}` : 'privacy.unavailable')}
          </Text>
          <Text>{t(ending ? 'privacy.closed' : 'refusals.not_found')}</Text>
          <Button
            variant="outline"
            label={t('jobs.detail.otherJobs')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Jobs' }, { pop: true })}
          />
        </Card>
      ) : (
        <LoadState source={source} />
      )}
      {application && (
        <Card title={t('jobs.application.title')} testID="own-application">
          <Row>
            <ApplicationStatusPill application={application} />
          </Row>
          <ApplicationTerms application={application} />
        </Card>
      )}
    </>
  );
}
