// The site has the web app's address, and so its storage. Signing in to one signs in to both, and
// signing out of the app asks about the site's unsaved work too, and clears it.
import {
  ACCOUNT_DELETED,
  type AppConfig,
  type Profile,
  type SignInPlatform,
} from '@nature-guide/contract';
import { ApiError, createClient, hasStatus } from '@/lib/api/client';
import { systemClock, type KeyValueStorage } from '@/lib/outbox/ports';
import { eraseAccount } from '@/lib/outbox/records';
import { photoFiles } from '@/lib/photos/files.web';
import { readState, writeState } from '@/lib/storage/storedState';
import type { Session } from '@/store/session';
import { AuthorApi } from './api';

const SESSION_KEY = 'session';
const ATTEMPT_KEY = 'author-sign-in';
const PLATFORM: SignInPlatform = 'author';

const storage: KeyValueStorage = {
  getAllKeys: async () => Object.keys(localStorage),
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export const device = { storage, photos: photoFiles, clock: systemClock };

export function connect(token: string | null, onTokenRefused?: () => void): AuthorApi {
  return new AuthorApi(createClient({ baseUrl: location.origin, token, onTokenRefused }), device);
}

const readSession = (): Promise<Session | null> => readState<Session>(storage, SESSION_KEY);

/** Who is signed in, as the server knows them now. */
export async function findSignedIn(): Promise<{ token: string; profile: Profile } | null> {
  const { token, profile } = (await readSession()) ?? {};
  if (!token || !profile) return null;
  try {
    return { token, profile: await connect(token).getOwnProfile() };
  } catch (error) {
    if (!hasStatus(error, 401)) throw error;
    if ((error as ApiError).body?.code === ACCOUNT_DELETED) await eraseAccount(device, profile.id);
    return null;
  }
}

/** Calls back when another tab signs in or out. */
export function onTokenChange(token: string | null, listener: () => void): void {
  addEventListener('storage', async ({ key }) => {
    if (key === SESSION_KEY && ((await readSession())?.token ?? null) !== token) listener();
  });
}

/** Leaves for Google in this same tab, since the browser inside a phone app opens no other. */
export async function beginSignIn({ signIn }: AppConfig): Promise<void> {
  const { nonce, secret } = await connect(null).startSignIn();
  sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify({ secret, page: location.href }));
  const address = new URL(signIn.authorizationEndpoint);
  address.search = new URLSearchParams({
    client_id: signIn.clientId,
    redirect_uri: signIn.redirectUri,
    response_type: 'id_token',
    scope: 'openid',
    prompt: 'select_account',
    state: `${PLATFORM}.${nonce}`,
    nonce,
  }).toString();
  location.assign(address);
}

/** Completes the sign-in that this tab began, if it has just come back. */
export async function finishSignIn(): Promise<void> {
  const attempt = sessionStorage.getItem(ATTEMPT_KEY);
  const answer = new URLSearchParams(location.hash.slice(1));
  if (!attempt || !answer.has('state')) return;
  const { secret, page } = JSON.parse(attempt) as { secret: string; page: string };
  sessionStorage.removeItem(ATTEMPT_KEY);
  history.replaceState(null, '', page);
  const idToken = answer.get('id_token');
  if (!idToken) {
    const message = 'Google did not sign you in. Try again.';
    throw new ApiError('refused', null, { code: 'sign_in_failed', message });
  }
  const { token, profile } = await connect(null).finishSignIn({ idToken, secret });
  await writeState(storage, SESSION_KEY, {
    token,
    profile,
    hasSeenWelcome: true,
  } satisfies Session);
}
