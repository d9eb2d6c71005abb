import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnProfile } from '@/components/profiles/OwnProfile';
import { SetUpProfilePrompt } from '@/components/profiles/SetUpProfilePrompt';
import { LoadState } from '@/components/ui/lists/LoadState';
import { ScrollBody } from '@/components/ui/frame/Screen';
import { TabTitle } from '@/components/ui/frame/TitleRow';
import { useOwnProfile } from '@/hooks/installers/useInstaller';

export function OwnProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  return (
    <ScrollBody>
      <TabTitle title={t('tabs.Profile')} />
      {profile.data === undefined && <LoadState source={profile} />}
      {profile.data === null && <SetUpProfilePrompt />}
      {profile.data && <OwnProfile profile={profile.data} />}
    </ScrollBody>
  );
}
