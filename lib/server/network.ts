import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a Google address; our own server's answers tell us more.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetworkChange(listener: (hasNetwork: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
