import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createClient, hasStatus } from '@/lib/api/client';
import { API_ORIGIN } from '@/lib/api/origin';
import { useConnectivity } from './connectivity';

/** Tokens that were signed out of, kept only until the server has ended them too. */
const useEndedTokens = create<{ tokens: string[] }>()(
  persist(() => ({ tokens: [] as string[] }), {
    name: 'ended-tokens',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

async function tellServer(token: string): Promise<void> {
  const hasEnded = await createClient({ baseUrl: API_ORIGIN, token })
    .post('/auth/sign-out')
    .then(
      () => true,
      (error: unknown) => hasStatus(error, 401),
    );
  if (!hasEnded) return;
  useEndedTokens.setState(({ tokens }) => ({ tokens: tokens.filter((each) => each !== token) }));
}

/** Ends a token on the server: now, or without a signal when the server is next reached. */
export function endToken(token: string): void {
  useEndedTokens.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
  void tellServer(token);
}

useConnectivity.subscribe(({ stream }, before) => {
  if (stream === 'live' && before.stream !== 'live')
    useEndedTokens.getState().tokens.forEach(tellServer);
});
