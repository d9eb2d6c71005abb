import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobContactCard, JobLocationCard } from '@/components/jobs/JobLocation';
import { JobApplication } from '@/components/jobs/JobApplication';
import { JobSummary } from '@/components/jobs/JobSummary';
import { HiddenProfileNotice } from '@/components/moderation/HiddenProfileNotice';
import { ReportButton } from '@/components/moderation/ReportButton';
import { SetUpProfilePrompt } from '@/components/profiles/SetUpProfilePrompt';
import { LoadState } from '@/components/ui/LoadState';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { useSeenAlertsAbout } from '@/hooks/useInbox';
import { useOwnProfile } from '@/hooks/useInstaller';
import { useOwnApplication } from '@/hooks/useOwnApplications';
import { useRequest } from '@/hooks/useRequest';
import type { InstallerProfile } from '@/types/installer';
import type { ScreenProps } from '@/types/navigation';

type JobDetailProps = { requestId: string; profile: InstallerProfile };

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>): ReactElement {
  const { requestId } = route.params;
  const { t } = useTranslation();
  const profile = useOwnProfile();
  if (profile.data) return <JobDetail key={requestId} requestId={requestId} profile={profile.data} />;
  return (
    <Screen title={t('jobs.detail.title')}>
      <ScrollBody>
        {profile.data === null ? <SetUpProfilePrompt /> : <LoadState source={profile} />}
      </ScrollBody>
    </Screen>
  );
}

function JobDetail({ requestId, profile }: JobDetailProps): ReactElement {
  const { t } = useTranslation();
  const source = useRequest(requestId);
  const application = useOwnApplication(requestId);
  useSeenAlertsAbout(requestId);
  const request = source.data;
  const accepted = application.data?.status === 'accepted' ? application.data : null;

  const report = request?.householdId && (
    <ReportButton
      target={{ kind: 'request', id: requestId }}
      author={{ id: request.householdId, name: request.householdName }}
    />
  );
  return (
    <Screen title={t('jobs.detail.title')} action={report}>
      <ScrollBody>
        {profile.hidden && <HiddenProfileNotice reason={profile.hiddenReason} />}
        {request && <JobSummary request={request} base={profile} />}
        {/* The address is kept offline even for a job that was never opened on this phone. */}
        {accepted && <JobContactCard requestId={requestId} city={accepted.request.city} />}
        {request ? (
          <JobApplication request={request} profile={profile} application={application} />
        ) : (
          <LoadState source={source} />
        )}
        {request && !accepted && <JobLocationCard point={request} />}
      </ScrollBody>
    </Screen>
  );
}
