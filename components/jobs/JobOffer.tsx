import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationTerms } from '@/components/applications/ApplicationTerms';
import { ApplicationStatusPill } from '@/components/applications/ApplicationStatusPill';
import { ApplyCard } from '@/components/applications/ApplyCard';
import { ApplySheet } from '@/components/applications/ApplySheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { LoadState } from '@/components/ui/LoadState';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { obstacleToApplying } from '@/domain/jobs';
import { requestStatusAt } from '@/domain/status';
import { useBlockedIds } from '@/hooks/useBlocks';
import { useNow } from '@/hooks/useNow';
import { useIsOnline } from '@/lib/connection';
import type { RefusalReason } from '@/locales';
import type { Application } from '@/types/application';
import type { InstallerProfile } from '@/types/installer';
import type { Loadable } from '@/types/loadable';
import type { ServiceRequest } from '@/types/request';
import { InactiveNotice } from './InactiveNotice';

type JobOfferProps = {
  request: ServiceRequest;
  profile: InstallerProfile;
  application: Loadable<Application | null>;
};

/** What the server would answer to an application, as far as this phone can tell. */
function useRefusal({ request, profile }: JobOfferProps): RefusalReason | null {
  const now = useNow();
  const isBlocked = useBlockedIds().has(request.householdId ?? '');
  const status = requestStatusAt(request, now);
  if (status !== 'open') return `job_${status}`;
  if (profile.hidden) return 'applicant_hidden';
  return isBlocked ? 'job_unavailable' : obstacleToApplying(profile, request, now);
}

/** The installer's application to a job, the way to send one, or why there is none. */
export function JobOffer(props: JobOfferProps): ReactElement {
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

function Standing(props: JobOfferProps & { onApply(): void }): ReactElement {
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
