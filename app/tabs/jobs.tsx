import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobBoard } from '@/components/jobs/JobBoard';
import { HiddenProfileNotice } from '@/components/moderation/HiddenProfileNotice';
import { SetUpProfilePrompt } from '@/components/profiles/SetUpProfilePrompt';
import { LoadState } from '@/components/ui/lists/LoadState';
import { ScrollBody } from '@/components/ui/frame/Screen';
import { TabTitle } from '@/components/ui/frame/TitleRow';
import { useOwnProfile } from '@/hooks/installers/useInstaller';

export function JobsScreen(): ReactElement {
  const { t } = useTranslation();
  const source = useOwnProfile();
  const profile = source.data;
  // The key drops filters that were chosen for another work area.
  if (profile && !profile.hidden)
    return <JobBoard key={[profile.radiusKm, ...profile.categories].join()} profile={profile} />;
  return (
    <ScrollBody>
      <TabTitle title={t('tabs.Jobs')} />
      {profile === undefined && <LoadState source={source} />}
      {profile === null && <SetUpProfilePrompt />}
      {profile && <HiddenProfileNotice reason={profile.hiddenReason} />}
    </ScrollBody>
  );
}
