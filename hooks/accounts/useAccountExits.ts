import { signOut } from 'firebase/auth';
import { signedInUid } from '@/lib/accounts/session';
import { unregisterDevice } from '@/lib/alerts/device';
import { saveFile } from '@/lib/device/saveFile';
import { callServer } from '@/lib/server/callServer';
import { serverNow } from '@/lib/server/clock';
import { refusalOf } from '@/lib/server/errors';
import { auth } from '@/lib/server/firebase';
import { askToConfirm } from '@/lib/ui/confirm';
import { showToast } from '@/lib/ui/toast';
import { i18n } from '@/locales';
import { wallClock } from '@/utils/romanianTime';
import { useAction, type Action } from '../forms/useAction';
import { useAccount } from './useAccount';

export function useDownloadMyData(): Action<void> {
  const { id } = useAccount();
  return useAction(async () => {
    const { json } = await callServer('exportMyData', {});
    // Whoever holds the phone now may be someone else.
    if (signedInUid() !== id) return;
    await saveFile(`vine-mesterul-${wallClock(serverNow()).day}.json`, json, 'application/json');
  });
}

/** Works offline. The end of the session is what wipes the account's data from the phone. */
export async function askToSignOut(): Promise<void> {
  const confirmed = await askToConfirm({
    title: i18n.t('account.signOut.title'),
    message: i18n.t('account.signOut.message'),
    confirmLabel: i18n.t('account.signOut.action'),
  });
  if (!confirmed) return;
  await unregisterDevice();
  await signOut(auth);
}

export function useDeleteAccount(): Action<{ alsoReviews: boolean }> {
  const { id } = useAccount();
  return useAction(async (choice) => {
    await callServer('deleteAccount', choice).catch((error: unknown) => {
      // When only the reply was lost, the account's listener or a retry finds it gone.
      const isGone = signedInUid() !== id || refusalOf(error) === 'signed_out';
      if (!isGone) throw error;
    });
    if (signedInUid() === id) await signOut(auth);
    showToast(i18n.t('account.deletion.done'));
  });
}
