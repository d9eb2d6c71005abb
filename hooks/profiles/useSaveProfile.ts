import { omit } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { haptics } from '@/lib/device/haptics';
import { callServer } from '@/lib/server/callServer';
import { showToast } from '@/lib/ui/toast';
import type { InactiveRange, InstallerProfile, ProfileInput } from '@/types/installer';
import { useAction, type Action } from '../forms/useAction';

/** It says nothing of the public page, which another device may have switched since this one last heard. */
export async function saveProfile(input: ProfileInput): Promise<void> {
  await callServer('saveProfile', omit(input, ['publicPage']));
  haptics.success();
}

export function usePageSwitch(): Action<boolean> {
  const { t } = useTranslation();
  return useAction(async (publicPage: boolean) => {
    await callServer('saveProfile', { publicPage });
    showToast(t(publicPage ? 'publicPage.card.turnedOn' : 'publicPage.card.turnedOff'));
  });
}

/** Changes the time away and leaves the rest of the profile as it is. */
export function useSaveInactivity(profile: InstallerProfile): (range: InactiveRange) => Promise<void> {
  const { t } = useTranslation();
  return async (range) => {
    await saveProfile({ ...profile, ...range });
    showToast(t(range.inactiveUntil ? 'profile.inactivity.saved' : 'profile.inactivity.ended'));
  };
}
