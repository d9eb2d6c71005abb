import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { firestore } from './firestore';
import { onceServerAllowed } from './gate';
import { onNetworkChange } from './network';

type Connection = { hasNetwork: boolean; reachesServer: boolean };

export const useConnection = create<Connection>(() => ({ hasNetwork: true, reachesServer: true }));

export function isOnline({ hasNetwork, reachesServer }: Connection = useConnection.getState()): boolean {
  return hasNetwork && reachesServer;
}

export function useIsOnline(): boolean {
  return useConnection(isOnline);
}

/** A phone cuts the connection of an app in the background. Firestore takes the two steps in order. */
function reconnectIfCut(): void {
  const { hasNetwork, reachesServer } = useConnection.getState();
  if (hasNetwork && !reachesServer) void Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}

/** Tells Firestore and React Query when the network or the app comes and goes. */
export function syncConnection(): () => void {
  onlineManager.setEventListener((setOnline) =>
    useConnection.subscribe((connection) => setOnline(isOnline(connection))),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      if (state === 'active') reconnectIfCut();
    });
    return () => subscription.remove();
  });
  return onNetworkChange((hasNetwork) => {
    if (hasNetwork === useConnection.getState().hasNetwork) return;
    useConnection.setState({ hasNetwork });
    // Left to itself, Firestore waits up to a minute before it tries the network again.
    onceServerAllowed(() => void (hasNetwork ? enableNetwork : disableNetwork)(firestore));
  });
}
