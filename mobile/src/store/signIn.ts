import { router } from 'expo-router';
import { create } from 'zustand';
import { messageOf } from '@/lib/api/client';
import { signInWithGoogle, SignInStopped } from '@/lib/auth/googleSignIn';
import { useSession } from './session';
import { resumeHeldAction, useSignInGate } from './signInGate';

interface SignInProgress {
  isBusy: boolean;
  problem: string | null;
}

export const useSignInProgress = create<SignInProgress>(() => ({ isBusy: false, problem: null }));

/** `welcome` leads on to Explore. From a `prompt` the person returns to where they were. */
export type SignInOrigin = 'welcome' | 'prompt';

export async function signIn(origin: SignInOrigin): Promise<void> {
  useSignInProgress.setState({ isBusy: true, problem: null });
  try {
    const { token, profile, isNew } = await signInWithGoogle();
    useSession.setState({ token, profile, hasSeenWelcome: true });
    useSignInGate.setState({ prompt: null });
    useSignInProgress.setState({ isBusy: false });
    const open = origin === 'welcome' ? router.replace : router.push;
    if (isNew) open({ pathname: '/avatar', params: { from: origin } });
    else if (origin === 'welcome') open('/explore');
    else resumeHeldAction();
  } catch (error) {
    const problem = error instanceof SignInStopped ? error.message : messageOf(error);
    useSignInProgress.setState({ isBusy: false, problem });
  }
}
