import { shownName, type SignInResult } from '@nature-guide/contract';
import { countUnsent, signOutQuestion, withdrawnAtSignOut } from '@/lib/outbox/losses';
import { ownersOfRecords } from '@/lib/outbox/records';
import { useSession } from '@/store/session';
import { counted } from '@/utils/wording';
import { GUEST, type Account } from './account';
import { endToken } from './endedTokens';
import { askToConfirm } from './screen';
import {
  changeSession,
  currentAccount,
  finishErasing,
  forgetAccount,
  forgetDeletedAccount,
} from './session';

/**
 * Opens the account that has signed in. Unsent work that another account left here after a 401
 * goes only if the person agrees. If they do not, nothing changes and this gives false.
 */
export async function acceptSignIn({
  token,
  profile,
}: Pick<SignInResult, 'token' | 'profile'>): Promise<boolean> {
  const { device } = currentAccount();
  const owners = await ownersOfRecords(device.storage).catch(() => []);
  const others = owners.filter((id) => id !== profile.id && id !== GUEST);
  const unsentCount = await countUnsent(device.storage, others).catch(() => others.length);
  const { profile: last, token: lastToken } = useSession.getState();
  const name = last && others.includes(last.id) ? shownName(last) : 'Someone else';
  const question = {
    title: `${name} has ${counted(unsentCount, 'unsent item')} here`,
    message:
      'Changing accounts discards their unsent work. To keep it, cancel and let them sign in first.',
    action: 'Discard and continue',
  };
  if (unsentCount > 0 && !(await askToConfirm(question))) {
    await endToken(device, { token, discardedKeys: [] });
    return false;
  }
  const idsToErase = last && last.id !== profile.id ? [...others, last.id] : others;
  await changeSession({ token, profile, hasSeenWelcome: true, idsToErase });
  if (lastToken) await endToken(device, { token: lastToken, discardedKeys: [] });
  await finishErasing().catch(() => undefined);
  return true;
}

export async function signOut(account: Account): Promise<void> {
  const { pending } = account.pending.getState();
  const question = signOutQuestion(pending, await account.drafts.all());
  if (question && !(await askToConfirm(question))) return;
  const { token } = useSession.getState();
  const discardedKeys = withdrawnAtSignOut(account.pending.getState().pending).map(
    ({ key }) => key,
  );
  await Promise.all([
    token && endToken(account.device, { token, discardedKeys }),
    forgetAccount(account, 'You are signed out'),
  ]);
}

export async function deleteAccount(account: Account): Promise<void> {
  try {
    await account.api.deleteAccount();
  } catch (error) {
    // Only the answer may have been lost. If so, any request now learns that the account is gone.
    await account.api.getOwnProfile().catch(() => undefined);
    if (account === currentAccount()) throw error;
  }
  await forgetDeletedAccount(account);
}
