import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { i18n } from '@/locales';
import { settings } from '../settings';
import { showToast } from '../ui/toast';

/** Opens the mail app, or copies the address on a phone that has none. */
export async function writeToSupport(): Promise<void> {
  const { email } = settings.operator;
  try {
    await openURL(`mailto:${email}`);
  } catch {
    await setStringAsync(email);
    showToast(i18n.t('moderation.notice.copied'));
  }
}
