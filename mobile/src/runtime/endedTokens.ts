import { hasStatus } from '@/lib/api/client';
import { readState, writeState } from '@/lib/storage/storedState';
import { createApi } from './account';
import type { AppDevice } from './device';

const STORAGE_KEY = 'ended-tokens';

/** A token that was signed out of. It is kept only until the server has ended it too. */
interface Ending {
  token: string;
  /** Discarded posts and comments, which may have arrived with their answers lost. */
  discardedKeys: string[];
}

async function readEndings({ storage }: AppDevice): Promise<Ending[]> {
  return (await readState<{ endings: Ending[] }>(storage, STORAGE_KEY))?.endings ?? [];
}

async function updateEndings(
  device: AppDevice,
  update: (all: Ending[]) => Ending[],
): Promise<void> {
  const endings = update(await readEndings(device));
  // A full disk must not stop a sign-out.
  await writeState(device.storage, STORAGE_KEY, { endings }).catch(() => undefined);
}

async function tellServer(device: AppDevice, { token, discardedKeys }: Ending): Promise<void> {
  const api = createApi(device, token);
  try {
    for (const key of discardedKeys) await api.withdraw(key);
    await api.signOut();
  } catch (error) {
    if (!hasStatus(error, 401)) return;
  }
  await updateEndings(device, (all) => all.filter((ending) => ending.token !== token));
}

/** Ends a token on the server: now, or without a signal when the server is next reached. */
export async function endToken(device: AppDevice, ending: Ending): Promise<void> {
  await updateEndings(device, (all) => [...all, ending]);
  void tellServer(device, ending);
}

export async function retryEndedTokens(device: AppDevice): Promise<void> {
  for (const ending of await readEndings(device)) await tellServer(device, ending);
}
