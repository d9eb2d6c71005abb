import { setStringAsync } from 'expo-clipboard';
import { i18n } from '@/locales';
import { showToast } from '../ui/toast';

/** Desktop browsers have no share sheet. */
export async function shareText(message: string): Promise<void> {
  await setStringAsync(message);
  showToast(i18n.t('common.copiedToShare'));
}
