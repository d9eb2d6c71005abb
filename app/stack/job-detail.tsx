import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EarlierQuestionButton } from '@/components/conversations/MessageButton';
import { JobApplication } from '@/components/jobs/JobApplication';
import { JobLocationCard } from '@/components/jobs/JobLocation';
import { JobSummary } from '@/components/jobs/JobSummary';
import { HiddenProfileNotice } from '@/components/moderation/HiddenProfileNotice';
import { ReportButton } from '@/components/moderation/ReportButton';
import { ClosedJob } from '@/components/privacy/ClosedJob';
import { SetUpProfilePrompt } from '@/components/profiles/SetUpProfilePrompt';
import { Screen, ScrollBody } from '@/components/ui/frame/Screen';
import { LoadState } from '@/components/ui/lists/LoadState';
import { InstallerVisit } from '@/components/visits/InstallerVisit';
import { requestAsKnown } from '@/domain/lifecycle/impliedStatus';
import { isBooking } from '@/domain/lifecycle/state';
import { useSeenAlertsAbout } from '@/hooks/alerts/useInbox';
import { useJobLookedAt } from '@/hooks/alerts/useJobLookedAt';
import { useOwnApplication } from '@/hooks/applications/useOwnApplications';
import { useOwnProfile } from '@/hooks/installers/useInstaller';
import { useRequest } from '@/hooks/requests/useRequest';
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
  const request = source.data && requestAsKnown(source.data, application.data);
  useJobLookedAt(request);
  const booking = isBooking(application.data) ? application.data : null;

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
        {/* The visit and its address are kept offline even for a job that was never opened on this phone. */}
        {booking && <InstallerVisit request={request} booking={booking} />}
        {request ? (
          <JobSummary request={request} application={application.data ?? null} base={profile} />
        ) : source.data === null ? (
          !booking && <ClosedJob requestId={requestId} application={application.data} />
        ) : (
          <LoadState source={source} />
        )}
        {source.data === null && application.data === null && <EarlierQuestionButton requestId={requestId} />}
        {request && !booking && (
          <>
            <JobApplication request={request} profile={profile} application={application} />
            <JobLocationCard point={request} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
