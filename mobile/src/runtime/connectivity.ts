import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { serverUrl } from '@/lib/api/serverUrl';
import { useConnectivity } from '@/store/connectivity';

/** Keeps the connectivity store true, until the returned function is called. */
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
