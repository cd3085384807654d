import { create } from 'zustand';

export type SignInReason =
  'like' | 'post' | 'comment' | 'report' | 'block' | 'taken' | 'replies' | 'expired';

interface SignInGate {
  prompt: SignInReason | null;
  /** Carries out what the person was doing when they were asked to sign in. */
  afterSignIn: (() => void) | null;
}

export const useSignInGate = create<SignInGate>(() => ({ prompt: null, afterSignIn: null }));

interface SignInProgress {
  isBusy: boolean;
  problem: string | null;
}

export const useSignInProgress = create<SignInProgress>(() => ({ isBusy: false, problem: null }));
