import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useAlertPermission } from '@/hooks/useAlertSettings';
import { useOwnProfile } from '@/hooks/useInstaller';
import { useRemembered } from '@/hooks/useRemembered';

/** Asks to send notifications once, when there is first something to wait for. */
export function TimelyPermissionRequest(): ReactElement {
  return useAccount().role === 'installer' ? <OnceListed /> : <OncePosted />;
}

function OnceListed(): ReactElement | null {
  return useOwnProfile().data ? <AskOnce /> : null;
}

function OncePosted(): ReactElement | null {
  const navigator = use(NavigationContainerRefContext);
  const [screen, setScreen] = useState<string>();
  useEffect(
    () => navigator?.addListener('state', () => setScreen(navigator.getCurrentRoute()?.name)),
    [navigator],
  );
  return screen === 'RequestDetail' ? <AskOnce /> : null;
}

function AskOnce(): null {
  const ask = useEffectEvent(useAlertPermission().ask);
  const [hasAsked, rememberAsking] = useRemembered<true>('askedForAlerts');
  useEffect(() => {
    if (hasAsked !== null) return;
    rememberAsking(true);
    void ask();
  }, [hasAsked, rememberAsking]);
  return null;
}
