import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileEditor } from '@/components/profiles/editor/ProfileEditor';
import { LoadState } from '@/components/ui/lists/LoadState';
import { Screen, ScrollBody } from '@/components/ui/frame/Screen';
import { useOwnProfile } from '@/hooks/installers/useInstaller';

export function ProfileEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  return (
    <Screen title={t(profile.data === null ? 'profile.setUp.title' : 'profile.editor.title')}>
      {profile.data === undefined ? (
        <ScrollBody>
          <LoadState source={profile} />
        </ScrollBody>
      ) : (
        <ProfileEditor profile={profile.data} />
      )}
    </Screen>
  );
}
