import { Image } from 'expo-image';
import { router } from 'expo-router';
import { keysUnder } from '@/lib/outbox/records';
import { counted } from '@/utils/wording';
import { askToConfirm } from './confirmation';
import { device } from './device';
import { draftKey } from './drafts';
import { endToken } from './endedTokens';
import { showToast } from './toast';
import { outbox, usePending } from './outbox';
import { api, useSession } from './session';
import { closeSignInGate, useSignInGate } from './signInGate';

/** Clears the device's copy of an account: its token, caches, queue, drafts and photos. */
async function forgetAccount(profileId: string, notice: string): Promise<void> {
  if (useSession.getState().profile?.id === profileId) {
    // Both at once: a token lost by itself would ask the person to sign in again.
    useSession.setState({ profile: null, token: null });
    closeSignInGate();
    router.dismissTo('/profile');
  }
  await outbox.forgetAccount(profileId).then(
    () => showToast(notice),
    () => showToast(`${notice}, but some drafts could not be removed from this device.`, 'problem'),
  );
}

export async function signOut(unsentCount: number): Promise<void> {
  const { profile } = useSession.getState();
  if (!profile) return;
  const drafts = await keysUnder(device.storage, draftKey(profile.id, '')).catch(() => []);
  const atStake = unsentCount + drafts.length;
  const question = {
    title: `${counted(atStake, 'item has', 'items have')} not been sent`,
    message: 'Signing out discards your drafts, and all that is waiting to be sent.',
    action: 'Discard and sign out',
  };
  if (atStake > 0 && !(await askToConfirm(question))) return;
  const { token } = useSession.getState();
  const discardedKeys = usePending
    .getState()
    .pending.flatMap(({ item }) => (item.kind === 'like' || item.kind === 'taken' ? [] : item.key));
  if (token) endToken({ token, discardedKeys });
  await forgetAccount(profile.id, 'You are signed out');
}

export async function forgetDeletedAccount(profileId: string): Promise<void> {
  await forgetAccount(profileId, 'Your account is deleted');
  void Image.clearDiskCache();
}

export async function deleteAccount(profileId: string): Promise<void> {
  // The server closes the socket before it answers, which is no cause to sign in again.
  const allowPrompts = useSignInGate.subscribe(({ prompt }) => prompt && closeSignInGate());
  await api().delete('/me').finally(allowPrompts);
  await forgetDeletedAccount(profileId);
}
