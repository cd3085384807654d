import type { Profile } from '@nature-guide/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AxiosInstance } from 'axios';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createClient } from '@/lib/api/client';
import { API_ORIGIN } from '@/lib/api/origin';

export interface Session {
  /** Whose queue, drafts and caches are in use. It outlasts a 401, which clears only the token. */
  profile: Profile | null;
  token: string | null;
  hasSeenWelcome: boolean;
}

export const useSession = create<Session>()(
  persist((): Session => ({ profile: null, token: null, hasSeenWelcome: false }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const GUEST = 'guest';

export function ownerOf(session: Session): string {
  return session.profile?.id ?? GUEST;
}

export function dropToken(token: string): void {
  // Another browser tab may be what ended the token, by signing out. Its session then stands.
  void AsyncStorage.getItem('session').then((json) => {
    if (useSession.getState().token !== token) return;
    const stored: Session | undefined = json ? JSON.parse(json).state : undefined;
    useSession.setState(stored && stored.token !== token ? stored : { token: null });
  });
}

/** Ignores an answer that arrives after someone else has signed in. */
export function updateOwnProfile(changes: Partial<Profile> & Pick<Profile, 'id'>): void {
  const { profile } = useSession.getState();
  if (profile?.id === changes.id) useSession.setState({ profile: { ...profile, ...changes } });
}

/** A client for whoever is signed in at this moment. */
export function api(): AxiosInstance {
  const { token } = useSession.getState();
  return createClient({ baseUrl: API_ORIGIN, token, onTokenRefused: dropToken });
}
