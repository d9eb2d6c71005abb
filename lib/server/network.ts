import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

const OFFLINE_RECHECK_MS = 5000;

// NetInfo would otherwise poll a Google address; our own server's answers tell us more.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** NetInfo can miss a change, above all in the background, so it is asked again on return and while offline. */
export function onNetworkChange(listener: (hasNetwork: boolean) => void): () => void {
  const askAgain = (): void => void NetInfo.refresh();
  let recheck: ReturnType<typeof setInterval> | undefined;

  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    const hasNetwork = isConnected !== false;
    clearInterval(recheck);
    if (!hasNetwork) recheck = setInterval(askAgain, OFFLINE_RECHECK_MS);
    listener(hasNetwork);
  });
  const returns = AppState.addEventListener('change', (state) => state === 'active' && askAgain());

  return () => {
    stopListening();
    returns.remove();
    clearInterval(recheck);
  };
}
