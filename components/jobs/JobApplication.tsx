import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasFailed, isCounted } from '@/domain/lifecycle/state';
import { obstacleToApplying } from '@/domain/lifecycle/view';
import { useEarlierApplications } from '@/hooks/applications/useSeries';
import { useBlockedIds } from '@/hooks/moderation/useBlocks';
import { useNow } from '@/hooks/ui/useNow';
import { useIsOnline } from '@/lib/server/connection';
import type { Application, Terms } from '@/types/application';
import type { InstallerProfile } from '@/types/installer';
import type { Loadable } from '@/types/loadable';
import type { ServiceRequest } from '@/types/request';
import { ApplicationStatusPill } from '../applications/ApplicationStatusPill';
import { ApplicationTerms } from '../applications/ApplicationTerms';
import { ApplyCard } from '../applications/ApplyCard';
import { ApplySheet } from '../applications/ApplySheet';
import { EarlierQuestionButton } from '../conversations/MessageButton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { LoadState } from '../ui/lists/LoadState';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { ConfirmCard, DeclineButton } from './AnswerCards';
import { InactiveNotice } from './InactiveNotice';

type JobApplicationProps = {
  request: ServiceRequest;
  profile: InstallerProfile;
  application: Loadable<Application | null>;
};

/** The installer's application to a job, the way to send one, or why there is none. */
export function JobApplication(props: JobApplicationProps): ReactElement {
  // Held here, so that what was typed stays when the request changes behind the sheet.
  const [isApplying, setIsApplying] = useState(false);
  const { request } = props;
  const sentBefore = useEarlierApplications(request);
  const earlier = sentBefore?.find((one) => isCounted(one) && !hasFailed(one));
  return (
    <>
      <Standing {...props} sentBefore={sentBefore} earlier={earlier} onApply={() => setIsApplying(true)} />
      {isApplying && (
        <ApplySheet
          requestId={request.id}
          window={request}
          earlier={earlier}
          onClose={() => setIsApplying(false)}
        />
      )}
    </>
  );
}

function Standing(
  props: JobApplicationProps & { sentBefore?: Application[]; earlier?: Terms; onApply(): void },
): ReactElement {
  const { request, profile, application, sentBefore, earlier, onApply } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isBlocked = useBlockedIds().has(request.householdId ?? '');
  const refusal = obstacleToApplying(request, { profile, isBlocked, earlier: sentBefore }, useNow());

  if (application.data) {
    return (
      <Card testID="own-application">
        <Row spread wrap>
          <Text variant="section" heading={2}>
            {t('jobs.application.title')}
          </Text>
          <ApplicationStatusPill application={application.data} />
        </Row>
        <ApplicationTerms application={application.data} />
      </Card>
    );
  }
  if (application.data === undefined && isOnline) return <LoadState source={application} />;
  if (refusal === null) {
    return (
      <>
        {request.agreed ? (
          <ConfirmCard request={request} onApply={onApply} />
        ) : (
          <ApplyCard request={request} earlier={earlier} onApply={onApply} />
        )}
        {request.onlyTarget && <DeclineButton requestId={request.id} />}
      </>
    );
  }
  return (
    <>
      {refusal === 'applicant_inactive' ? (
        <InactiveNotice range={profile} />
      ) : (
        <Notice tone="neutral" message={t(`refusals.${refusal}`)}>
          <Button
            small
            variant="outline"
            label={t('jobs.detail.otherJobs')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Jobs' }, { pop: true })}
          />
        </Notice>
      )}
      <EarlierQuestionButton requestId={request.id} />
    </>
  );
}
