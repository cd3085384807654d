import { router } from 'expo-router';
import { messageOf } from '@/lib/api/client';
import { signInWithGoogle, SignInStopped } from '@/lib/auth/googleSignIn';
import { createApi } from '@/runtime/account';
import { acceptSignIn } from '@/runtime/accountActions';
import { currentAccount } from '@/runtime/session';
import { closeSignInGate, resumeAfterSignIn } from '@/runtime/signInGate';
import { useSignInGate, useSignInProgress } from '@/store/signIn';

/** `welcome` leads on to Explore. From a `prompt` the person returns to where they were. */
export type SignInOrigin = 'welcome' | 'prompt';

export async function signIn(origin: SignInOrigin): Promise<void> {
  useSignInProgress.setState({ isBusy: true, problem: null });
  try {
    const result = await signInWithGoogle(createApi(currentAccount().device, null));
    useSignInGate.setState({ prompt: null });
    const isAccepted = await acceptSignIn(result);
    useSignInProgress.setState({ isBusy: false });
    if (!isAccepted) return closeSignInGate();
    const open = origin === 'welcome' ? router.replace : router.push;
    // Someone who is suspended cannot choose a name. Their profile tells them why.
    if (result.isNew && result.profile.suspended) {
      closeSignInGate();
      router.dismissTo('/profile');
    } else if (result.isNew) open({ pathname: '/avatar', params: { from: origin } });
    else if (origin === 'welcome') open('/explore');
    else resumeAfterSignIn();
  } catch (error) {
    const problem = error instanceof SignInStopped ? error.message : messageOf(error);
    useSignInProgress.setState({ isBusy: false, problem });
  }
}
