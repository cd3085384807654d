import { create } from 'zustand';
import { hasStatus } from '@/lib/api/client';
import { showErrorToast } from './toast';
import { useSession } from './session';

export type SignInReason =
  'like' | 'post' | 'comment' | 'report' | 'block' | 'taken' | 'replies' | 'expired';

interface HeldAction {
  run: () => unknown;
  reason: SignInReason;
  /** Null for a guest, whose action passes to whoever signs in. */
  profileId: string | null;
}

interface SignInGate {
  prompt: SignInReason | null;
  held: HeldAction | null;
}

export const useSignInGate = create<SignInGate>(() => ({ prompt: null, held: null }));

/**
 * Runs an action that needs an account. A guest, or anyone whose action meets a 401, is asked to
 * sign in, and the action runs afterwards. Any other failure is shown as a toast.
 */
export function withAccount(reason: SignInReason, run: () => unknown): void {
  const { token, profile } = useSession.getState();
  const hold = (): void =>
    useSignInGate.setState({
      prompt: profile ? 'expired' : reason,
      held: { run, reason, profileId: profile?.id ?? null },
    });
  if (!token) return hold();
  new Promise((resolve) => resolve(run())).catch((error: unknown) =>
    hasStatus(error, 401) ? hold() : showErrorToast(error),
  );
}

export function resumeHeldAction(): void {
  const { held } = useSignInGate.getState();
  closeSignInGate();
  const signedInId = useSession.getState().profile?.id;
  if (held && (held.profileId ?? signedInId) === signedInId) withAccount(held.reason, held.run);
}

export function closeSignInGate(): void {
  useSignInGate.setState({ prompt: null, held: null });
}

export function promptWhenSignedOut(): void {
  useSession.subscribe((session, before) => {
    const metA401 = before.token && !session.token && session.profile;
    if (metA401) useSignInGate.setState({ prompt: 'expired' });
  });
}
