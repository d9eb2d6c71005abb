import { useTranslation } from 'react-i18next';
import { callServer } from '@/lib/server/callServer';
import { haptics } from '@/lib/device/haptics';
import { showToast } from '@/lib/ui/toast';
import type { InactiveRange, InstallerProfile, ProfileInput } from '@/types/installer';
import { useAccount } from '../accounts/useAccount';
import { useRefreshInstaller } from '../installers/useInstaller';

export function useSaveProfile(): (input: ProfileInput) => Promise<void> {
  const { id } = useAccount();
  const refreshInstaller = useRefreshInstaller();
  return async (input) => {
    await callServer('saveProfile', input);
    haptics.success();
    void refreshInstaller(id);
  };
}

/** Changes the time away and leaves the rest of the profile as it is. */
export function useSaveInactivity(profile: InstallerProfile): (range: InactiveRange) => Promise<void> {
  const { t } = useTranslation();
  const save = useSaveProfile();
  return async (range) => {
    await save({ ...profile, ...range });
    showToast(t(range.inactiveUntil ? 'profile.inactivity.saved' : 'profile.inactivity.ended'));
  };
}
