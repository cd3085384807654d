import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createClient, hasStatus } from '@/lib/api/client';
import { API_ORIGIN } from '@/lib/api/origin';
import { useConnectivity } from './connectivity';

interface Ending {
  token: string;
  /** Discarded posts and comments, which may have arrived with their replies lost. */
  discardedKeys: string[];
}

/** Tokens that were signed out of, kept only until the server has ended them too. */
const useEndedTokens = create<{ endings: Ending[] }>()(
  persist(() => ({ endings: [] as Ending[] }), {
    name: 'ended-tokens',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

async function tellServer({ token, discardedKeys }: Ending): Promise<void> {
  const client = createClient({ baseUrl: API_ORIGIN, token });
  try {
    for (const key of discardedKeys) await client.delete(`/submissions/${encodeURIComponent(key)}`);
    await client.post('/auth/sign-out');
  } catch (error) {
    if (!hasStatus(error, 401)) return;
  }
  useEndedTokens.setState(({ endings }) => ({
    endings: endings.filter((each) => each.token !== token),
  }));
}

/** Ends a token on the server: now, or without a signal when the server is next reached. */
export function endToken(ending: Ending): void {
  useEndedTokens.setState(({ endings }) => ({ endings: [...endings, ending] }));
  void tellServer(ending);
}

/** Tries again whenever the server is reached, until the returned function is called. */
export function retryEndedTokens(): () => void {
  return useConnectivity.subscribe(({ stream }, before) => {
    if (stream === 'live' && before.stream !== 'live')
      useEndedTokens.getState().endings.forEach(tellServer);
  });
}
