import type { KeyValueStorage } from '../outbox/ports';

const VERSION = 1;

/** Reads the session or the ended tokens. What is missing or damaged reads as null. */
export function readState<State>(storage: KeyValueStorage, key: string): Promise<State | null> {
  return storage
    .getItem(key)
    .then((text) => (JSON.parse(text ?? '{}') as { state?: State }).state ?? null)
    .catch(() => null);
}

export function writeState(storage: KeyValueStorage, key: string, state: object): Promise<void> {
  return storage.setItem(key, JSON.stringify({ state, version: VERSION }));
}
