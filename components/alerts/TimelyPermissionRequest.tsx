import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useSyncExternalStore, type ReactElement } from 'react';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useAlertPermission } from '@/hooks/alerts/useAlertSettings';
import { useOwnProfile } from '@/hooks/installers/useInstaller';
import { useRemembered } from '@/hooks/storage/useRemembered';

/** Asks to send notifications once, when there is first something to wait for. */
export function TimelyPermissionRequest(): ReactElement {
  return useAccount().role === 'installer' ? <OnceListed /> : <OncePosted />;
}

function OnceListed(): ReactElement | null {
  return useOwnProfile().data ? <AskOnce /> : null;
}

function OncePosted(): ReactElement | null {
  const navigator = use(NavigationContainerRefContext);
  const screen = useSyncExternalStore(
    (onChange) => navigator?.addListener('state', onChange) ?? (() => undefined),
    () => navigator?.isReady() && navigator.getCurrentRoute()?.name,
  );
  return screen === 'RequestDetail' ? <AskOnce /> : null;
}

function AskOnce(): null {
  const ask = useEffectEvent(useAlertPermission().ask);
  const [hasAsked, rememberAsking] = useRemembered<true>({ name: 'askedForAlerts' });
  useEffect(() => {
    if (hasAsked !== null) return;
    rememberAsking(true);
    void ask();
  }, [hasAsked, rememberAsking]);
  return null;
}
