import { preventAutoHideAsync } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { sweepStrayPhotos } from '@/lib/outbox/records';
import { photoPicker } from '@/lib/photos/picker';
import { scheduleBackgroundTask } from './backgroundTask';
import { watchConnectivity } from './connectivity';
import { device } from './device';
import { followServer } from './liveConnection';
import { recoverPhotos } from './photoIntake';
import { openStoredAccount } from './session';

/**
 * Starts all that runs beside the screens: no module does anything by being imported. The result
 * stops the listening, and leaves the account open for a background task.
 */
export function startApp(): (() => void) | undefined {
  // On the web, sign-in returns to the app in a pop-up, which hands the answer over and is closed.
  if (maybeCompleteAuthSession().type === 'success') return undefined;

  void preventAutoHideAsync();
  const stopWatching = watchConnectivity();
  const opening = openStoredAccount(device);
  const following = opening.then(followServer);
  void opening.then((account) => recoverPhotos(account, photoPicker));
  void sweepStrayPhotos(device);
  scheduleBackgroundTask();
  return () => {
    stopWatching();
    void following.then((stopFollowing) => stopFollowing());
  };
}
