import { compact } from 'es-toolkit';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import { useTranslation } from 'react-i18next';
import { TIMEOUT_MS } from '@/constants/limits';
import { formatIdentifier, recentlyAdded } from '@/domain/accounts/identifiers';
import type { Decision } from '@/hooks/forms/useDecision';
import { archiveOf } from '@/lib/accounts/archive';
import { signedInUid } from '@/lib/accounts/session';
import { registerDevice, unregisterDevice } from '@/lib/alerts/device';
import { saveFile } from '@/lib/device/saveFile';
import { callServer } from '@/lib/server/callServer';
import { serverNow } from '@/lib/server/clock';
import { Refusal, refusalOf } from '@/lib/server/errors';
import { auth } from '@/lib/server/firebase';
import { askToConfirm } from '@/lib/ui/confirm';
import { showToast } from '@/lib/ui/toast';
import { i18n } from '@/locales';
import { wallClock } from '@/utils/romanianTime';
import { withinTime } from '@/utils/timeout';
import { useAction, type Action } from '../forms/useAction';
import { useDecision } from '../forms/useDecision';
import { useAccount } from './useAccount';

export function useDownloadMyData(): Action<void> {
  const { id } = useAccount();
  return useAction(async () => {
    const data = await callServer('exportMyData', {});
    const archive = signedInUid() === id && (await archiveOf(data));
    // Whoever holds the phone now may be someone else.
    if (!archive || signedInUid() !== id) return;
    await saveFile(`vine-mesterul-${wallClock(serverNow()).day}.zip`, archive, 'application/zip');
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

export function useSignOutElsewhere(): Decision {
  const { t } = useTranslation();
  const account = useAccount();
  const { id, pendingChange } = account;
  const alsoCancels =
    pendingChange &&
    t('account.elsewhere.cancelsChange', { identifier: formatIdentifier(pendingChange.identifier) });
  return useDecision(
    {
      title: t('account.elsewhere.title'),
      message: compact([t('account.elsewhere.message'), alsoCancels]).join('\n\n'),
      confirmLabel: t('account.elsewhere.confirm'),
    },
    async () => {
      const added = recentlyAdded(account, serverNow());
      const removeAdded =
        added !== undefined &&
        (await askToConfirm({
          title: t('account.elsewhere.added.title', { identifier: formatIdentifier(added) }),
          message: t('account.elsewhere.added.message'),
          confirmLabel: t('account.elsewhere.added.remove'),
          cancelLabel: t('account.elsewhere.added.keep'),
          destructive: true,
        }));
      // First this device gets a token of its own, so that a lost reply cannot sign it out too.
      const { token } = await callServer('renewSession', {});
      if (signedInUid() !== id) throw new Refusal('signed_out');
      await withinTime(signInWithCustomToken(auth, token), TIMEOUT_MS);
      await callServer('signOutElsewhere', { removeAdded });
      // Every push token has gone, this phone's too.
      registerDevice(id);
    },
    t('account.elsewhere.done'),
  );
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
