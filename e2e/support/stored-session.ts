import type { Profile } from '@nature-guide/contract';
import type { BrowserContextOptions } from '@playwright/test';

/** A browser's storage as the app leaves it once someone has passed Welcome. */
export function storedSession(
  origin: string,
  who: { profile: Profile; token: string } | 'guest',
): BrowserContextOptions['storageState'] {
  const { profile = null, token = null } = who === 'guest' ? {} : who;
  const value = JSON.stringify({ version: 1, state: { profile, token, hasSeenWelcome: true } });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'session', value }] }] };
}
