import { ACCOUNT_DELETED, SUSPENDED, type Profile } from '@nature-guide/contract';
import { createStore } from 'zustand/vanilla';
import { restoreServerTime } from '@/lib/api/serverTime';
import { eraseAccount } from '@/lib/outbox/records';
import { readState, writeState } from '@/lib/storage/storedState';
import { useSession, type Session } from '@/store/session';
import { useSignInGate } from '@/store/signIn';
import { showToast } from '@/store/toast';
import { Account, GUEST } from './account';
import type { AppDevice } from './device';

const STORAGE_KEY = 'session';

/** Null until the stored session has been read. */
export const accountStore = createStore<{ account: Account | null }>(() => ({ account: null }));

export function currentAccount(): Account {
  const { account } = accountStore.getState();
  if (!account) throw new Error('No account is open yet: call openStoredAccount first.');
  return account;
}

/** What a suspended person writes is not tried, so it cannot go by itself when that is lifted. */
function holdIfSuspended({ outbox }: Account, profile: Profile | null): void {
  const refusal = { code: SUSPENDED, message: 'Your account is suspended.' };
  outbox.setRefusal(profile?.suspended ? refusal : undefined);
}

function openAccount(device: AppDevice, { profile, token }: Session, guest?: Account): Account {
  const id = profile?.id ?? GUEST;
  const account = new Account(device, { id, token, guest, onTokenRefused: handleRefusedToken });
  holdIfSuspended(account, profile);
  accountStore.setState({ account });
  return account;
}

/**
 * Opens the account that was last in use, or gives the one that is open. So the screens and a
 * background task share one queue, whichever of them comes first.
 */
export async function openStoredAccount(device: AppDevice): Promise<Account> {
  const [stored] = await Promise.all([
    readState<Session>(device.storage, STORAGE_KEY),
    restoreServerTime(device.storage),
  ]);
  const { account } = accountStore.getState();
  if (account) return account;
  useSession.setState(stored ?? useSession.getInitialState());
  const opened = openAccount(device, useSession.getState());
  // The app may have been killed during a sign-out. If this fails, the next start tries again.
  await finishErasing().catch(() => undefined);
  return opened;
}

/**
 * Stores a change to the session. If it names another person, their account is open when this
 * returns, and the last one has closed when it resolves.
 */
export async function changeSession(changes: Partial<Session>): Promise<void> {
  const previous = currentAccount();
  const { device } = previous;
  const before = useSession.getState();
  const session = { ...before, ...changes };
  const work = [writeState(device.storage, STORAGE_KEY, session)];
  if (session.profile?.id !== before.profile?.id) {
    const next = openAccount(device, session, previous.isGuest ? previous : undefined);
    work.push(previous.close().then(() => next.savedCopies.removeOtherAccounts()));
  } else if (session.token !== before.token) {
    previous.setToken(session.token);
  }
  holdIfSuspended(currentAccount(), session.profile);
  useSession.setState(session);
  // On a full disk the change still holds until the app closes.
  await Promise.allSettled(work);
}

/** Ignores an answer that arrives after someone else has signed in. */
export function updateOwnProfile(changes: Partial<Profile> & Pick<Profile, 'id'>): void {
  const { profile } = useSession.getState();
  if (profile?.id === changes.id) void changeSession({ profile: { ...profile, ...changes } });
}

/** Removes all that the session's `idsToErase` have left on the device. */
export async function finishErasing(): Promise<void> {
  const { idsToErase } = useSession.getState();
  if (!idsToErase?.length) return;
  const { device, savedCopies } = currentAccount();
  for (const profileId of idsToErase) await eraseAccount(device, profileId);
  await Promise.all([
    savedCopies.removeOtherAccounts(),
    device.notifier?.dismissAll(),
    device.clearImageCache(),
  ]);
  await changeSession({ idsToErase: [] });
}

/** Closes the account, removes all that the device has of it, and then shows `message`. */
export async function forgetAccount(account: Account, message: string): Promise<void> {
  if (account !== currentAccount()) return;
  useSignInGate.setState(useSignInGate.getInitialState());
  await changeSession({ profile: null, token: null, idsToErase: [account.id] });
  await finishErasing().then(
    () => showToast(message),
    () =>
      showToast(
        `${message}, but some drafts or photos could not be removed from this device.`,
        'problem',
      ),
  );
}

export function forgetDeletedAccount(account: Account): Promise<void> {
  return forgetAccount(account, 'Your account is deleted');
}

/** A deleted account is cleared from the device. Any other keeps its work until it signs in again. */
export async function handleRefusedToken(token: string, code?: string): Promise<void> {
  const isInUse = (): boolean => useSession.getState().token === token;
  if (!isInUse()) return;
  const account = currentAccount();
  if (code === ACCOUNT_DELETED) return forgetDeletedAccount(account);

  const stored = await readState<Session>(account.device.storage, STORAGE_KEY);
  if (!isInUse()) return;
  // Another browser tab may have ended the token by signing out. Its session then stands.
  void changeSession(stored && stored.token !== token ? stored : { token: null });
  const session = useSession.getState();
  if (session.profile && !session.token) useSignInGate.setState({ prompt: 'expired' });
}
