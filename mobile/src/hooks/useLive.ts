import { useEffect } from 'react';
import { useConnectivity, watchConnectivity } from '@/store/connectivity';
import { retryEndedTokens } from '@/store/endedTokens';
import { followStream } from '@/store/live';
import { useSession } from '@/store/session';

/** Keeps the app in step with the server. The root layout calls it once. */
export function useLive(): void {
  const token = useSession((session) => session.token);
  const shouldListen = useConnectivity(({ isOnline, isForeground }) => isOnline && isForeground);
  useEffect(watchConnectivity, []);
  useEffect(retryEndedTokens, []);
  // A new socket on each return to the foreground: iOS can take an hour to report a dead one.
  useEffect(() => (shouldListen ? followStream(token) : undefined), [shouldListen, token]);
}
