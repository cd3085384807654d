import { hasStatus } from '@/lib/api/client';
import { useSession } from '@/store/session';
import { useSignInGate, type SignInReason } from '@/store/signIn';
import { showErrorToast } from '@/store/toast';
import type { Account } from './account';
import { currentAccount } from './session';

/**
 * Runs an action that needs an account. A guest, or anyone whose action meets a 401, is asked to
 * sign in, and the action runs afterwards. So it must use the account that it is given, and not the
 * one that its screen was drawn with. Any other failure is shown as a toast.
 */
export function withAccount(reason: SignInReason, run: (account: Account) => unknown): void {
  const account = currentAccount();
  // A guest's action passes to whoever signs in. An account's is never run as someone else.
  const afterSignIn = (): void => {
    if (account.isGuest || account === currentAccount()) withAccount(reason, run);
  };
  const askToSignIn = (): void => {
    if (account !== currentAccount()) return;
    useSignInGate.setState({ prompt: account.isGuest ? reason : 'expired', afterSignIn });
  };
  if (!useSession.getState().token) return askToSignIn();
  new Promise((resolve) => resolve(run(account))).catch((error: unknown) =>
    hasStatus(error, 401) ? askToSignIn() : showErrorToast(error),
  );
}

export function resumeAfterSignIn(): void {
  const { afterSignIn } = useSignInGate.getState();
  closeSignInGate();
  afterSignIn?.();
}

export function closeSignInGate(): void {
  useSignInGate.setState(useSignInGate.getInitialState());
}
