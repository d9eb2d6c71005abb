import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { installerName } from '@/domain/accounts/names';
import { pageLink } from '@/domain/profiles/pageLinks';
import { i18n } from '@/locales';
import type { InstallerProfile } from '@/types/installer';
import { shareText } from '../device/share';
import { functionsUrl } from '../server/functions';
import { showError, showToast } from '../ui/toast';

/** Hands the share sheet a line and its link. It needs no signal. */
export function sharePage(
  profile: InstallerProfile,
  message: 'own' | 'recommendation' | 'booking',
): Promise<void> {
  const link = pageLink(functionsUrl, profile.userId, message === 'booking' ? 'agreed' : undefined);
  const text = i18n.t(`publicPage.messages.${message}`, { name: installerName(profile), link });
  return shareText(text).catch(showError);
}

/** Opens the browser in the app's language, or copies the address on a phone that has none. */
export async function openPage({ userId }: InstallerProfile, view?: 'print'): Promise<void> {
  const link = `${pageLink(functionsUrl, userId, view)}&lang=${i18n.language}`;
  try {
    await openURL(link);
  } catch {
    await setStringAsync(link);
    showToast(i18n.t('publicPage.card.linkCopied'));
  }
}
