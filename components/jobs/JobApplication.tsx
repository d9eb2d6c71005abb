import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationTerms } from '../applications/ApplicationTerms';
import { ApplicationStatusPill } from '../applications/ApplicationStatusPill';
import { ApplyCard } from '../applications/ApplyCard';
import { ApplySheet } from '../applications/ApplySheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { LoadState } from '../ui/LoadState';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { obstacleToApplying } from '@/domain/jobs/reach';
import { requestStatusAt } from '@/domain/lifecycle/state';
import { useBlockedIds } from '@/hooks/useBlocks';
import { useNow } from '@/hooks/useNow';
import { useIsOnline } from '@/lib/connection';
import type { RefusalReason } from '@/locales';
import type { Application } from '@/types/application';
import type { InstallerProfile } from '@/types/installer';
import type { Loadable } from '@/types/loadable';
import type { ServiceRequest } from '@/types/request';
import { InactiveNotice } from './InactiveNotice';

type JobApplicationProps = {
  request: ServiceRequest;
  profile: InstallerProfile;
  application: Loadable<Application | null>;
};

/** What the server would answer to an application, as far as this phone can tell. */
function useRefusal({ request, profile }: JobApplicationProps): RefusalReason | null {
  const now = useNow();
  const isBlocked = useBlockedIds().has(request.householdId ?? '');
  const status = requestStatusAt(request, now);
  if (status !== 'open') return `job_${status}`;
  if (profile.hidden) return 'applicant_hidden';
  return isBlocked ? 'job_unavailable' : obstacleToApplying(profile, request, now);
}

/** The installer's application to a job, the way to send one, or why there is none. */
export function JobApplication(props: JobApplicationProps): ReactElement {
  // Held here, so that what was typed stays when the request changes behind the sheet.
  const [isApplying, setIsApplying] = useState(false);
  const { request } = props;
  return (
    <>
      <Standing {...props} onApply={() => setIsApplying(true)} />
      {isApplying && (
        <ApplySheet requestId={request.id} window={request} onClose={() => setIsApplying(false)} />
      )}
    </>
  );
}

function Standing(props: JobApplicationProps & { onApply(): void }): ReactElement {
  const { request, profile, application, onApply } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const refusal = useRefusal(props);

  if (application.data) {
    return (
      <Card testID="own-application">
        <Row spread wrap>
          <Text variant="section" heading={2}>
            {t('jobs.application.title')}
          </Text>
          <ApplicationStatusPill status={application.data.status} />
        </Row>
        <ApplicationTerms application={application.data} />
      </Card>
    );
  }
  if (application.data === undefined && isOnline) return <LoadState source={application} />;
  if (refusal === null) return <ApplyCard request={request} onApply={onApply} />;
  if (refusal === 'applicant_inactive') return <InactiveNotice range={profile} />;
  return (
    <Notice tone="neutral" message={t(`refusals.${refusal}`)}>
      <Button
        small
        variant="outline"
        label={t('jobs.detail.otherJobs')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Jobs' }, { pop: true })}
      />
    </Notice>
  );
}
