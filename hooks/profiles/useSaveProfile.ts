import { useTranslation } from 'react-i18next';
import { haptics } from '@/lib/device/haptics';
import { callServer } from '@/lib/server/callServer';
import { showToast } from '@/lib/ui/toast';
import type { InactiveRange, InstallerProfile, ProfileInput } from '@/types/installer';

export async function saveProfile(input: ProfileInput): Promise<void> {
  await callServer('saveProfile', input);
  haptics.success();
}

/** Changes the time away and leaves the rest of the profile as it is. */
export function useSaveInactivity(profile: InstallerProfile): (range: InactiveRange) => Promise<void> {
  const { t } = useTranslation();
  return async (range) => {
    await saveProfile({ ...profile, ...range });
    showToast(t(range.inactiveUntil ? 'profile.inactivity.saved' : 'profile.inactivity.ended'));
  };
}
