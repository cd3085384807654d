import { useConnectivity } from '@/store/connectivity';
import { useSession } from '@/store/session';
import type { AppDevice } from './device';
import { retryEndedTokens } from './endedTokens';
import { openStoredAccount } from './session';

/** Sends the queue and looks for replies, with no screen. Gives false if any of that failed. */
export async function workInBackground(device: AppDevice): Promise<boolean> {
  // The system waits for a network before it runs the task, but tells a sleeping app of none.
  useConnectivity.setState({ isOnline: true });
  const account = await openStoredAccount(device);
  // Side by side, so that a slow upload does not use up the time in which an answer could be told.
  const results = await Promise.allSettled([
    account.sendQueue(),
    useSession.getState().token && account.notifications?.check(account.api),
    retryEndedTokens(device),
  ]);
  return results.every(({ status }) => status === 'fulfilled');
}
