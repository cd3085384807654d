import type { Profile } from '@nature-guide/contract';
import { create } from 'zustand';

export interface Session {
  /** Whose account is open. It outlasts a 401, which clears only the token. */
  profile: Profile | null;
  token: string | null;
  hasSeenWelcome: boolean;
  /** Accounts that have left the device, until all that it had of them is gone. */
  idsToErase?: string[];
}

/** Change it through `changeSession`, which also stores it and opens the right account. */
export const useSession = create<Session>(() => ({
  profile: null,
  token: null,
  hasSeenWelcome: false,
}));
