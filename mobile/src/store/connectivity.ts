import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { serverUrl } from '@/lib/api/serverUrl';

interface Connectivity {
  /** False only when the server is known to be out of reach. */
  isOnline: boolean;
  isForeground: boolean;
  stream: 'connecting' | 'live' | 'dropped';
}

export const useConnectivity = create<Connectivity>(() => ({
  isOnline: true,
  isForeground: true,
  stream: 'connecting',
}));

export function watchConnectivity(): () => void {
  NetInfo.configure({
    reachabilityUrl: serverUrl('/health'),
    // Any answer of our server counts. A 5xx is retried by whoever meets it.
    reachabilityTest: async (response) => !response.redirected,
    reachabilityRequestTimeout: 20_000,
    useNativeReachability: false,
  });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    useConnectivity.setState({ isOnline: isConnected !== false && isInternetReachable !== false }),
  );
  const appState = AppState.addEventListener('change', (state) => {
    useConnectivity.setState({ isForeground: state !== 'background' });
    // iOS sends no network events to an app in the background.
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    stopNetInfo();
    appState.remove();
  };
}

/** True when what is on screen may be out of date. */
export function useIsCutOff(): boolean {
  return useConnectivity(({ isOnline, stream }) => !isOnline || stream === 'dropped');
}
