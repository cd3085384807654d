import { shallow } from 'zustand/vanilla/shallow';
import { keepStreamOpen } from '@/lib/live/socket';
import { useConnectivity } from '@/store/connectivity';
import { useSession } from '@/store/session';
import { afterTouch } from '@/utils/touch';
import type { Account } from './account';
import { keepFeedsSaved, prefetchStream } from './feeds';
import { handleEvent } from './liveEvents';
import { currentAccount, handleRefusedToken } from './session';

function listen(account: Account, token: string | null): () => void {
  let isOpen = true;
  const close = keepStreamOpen({
    url: `${account.device.serverOrigin.replace(/^http/, 'ws')}/stream`,
    token,
    onEvent: (event) => afterTouch(() => isOpen && handleEvent(account, event)),
    onDrop: () => useConnectivity.setState({ stream: 'dropped' }),
    onTokenRefused: handleRefusedToken,
  });
  return () => {
    isOpen = false;
    close();
    useConnectivity.setState({ stream: 'connecting' });
  };
}

/** Keeps whichever account is open in step with the server, until the result is called. */
export function followServer(): () => void {
  let followed: { account: Account; token: string | null; shouldListen: boolean } | undefined;
  let stopListening: (() => void) | undefined;
  let stopSaving: (() => void) | undefined;

  function update(): void {
    const { isOnline, isForeground } = useConnectivity.getState();
    const { token } = useSession.getState();
    const account = currentAccount();
    const before = followed;
    // A new socket on each return to the foreground: iOS can take an hour to report a dead one.
    followed = { account, token, shouldListen: isOnline && isForeground };
    if (shallow(before, followed)) return;
    if (account !== before?.account) {
      stopSaving?.();
      stopSaving = keepFeedsSaved(account);
      prefetchStream(account);
    }
    stopListening?.();
    stopListening = followed.shouldListen ? listen(account, token) : undefined;
  }

  update();
  const subscriptions = [useSession.subscribe(update), useConnectivity.subscribe(update)];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    stopListening?.();
    stopSaving?.();
  };
}
