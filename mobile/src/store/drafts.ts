import { create } from 'zustand';
import { accountPrefix, readRecord, writeRecord } from '@/lib/outbox/records';
import { device } from './device';
import { useSession } from './session';

export interface Draft<Value> {
  value: Value | null;
  /** True when the device could not store the last change, which is then only in memory. */
  isUnsaved: boolean;
}

/** The drafts that have been opened, by their storage keys. */
export const useDrafts = create<Record<string, Draft<unknown>>>(() => ({}));

export function draftKey(owner: string, name: string): string {
  return `${accountPrefix(owner)}draft/${name}`;
}

export function draftAt<Value>(key: string): Draft<Value> | undefined {
  return useDrafts.getState()[key] as Draft<Value> | undefined;
}

/** Reads a draft afresh, since another tab may have changed it. What is typed meanwhile wins. */
export async function openDraft(key: string): Promise<void> {
  const before = draftAt(key);
  if (before?.isUnsaved) return;
  const value = await readRecord(device.storage, key).catch(() => before?.value ?? null);
  if (draftAt(key) === before) useDrafts.setState({ [key]: { value, isUnsaved: false } });
}

/** Stores every change at once, so that the app's death loses nothing. Null clears the draft. */
export async function changeDraft(key: string, value: unknown): Promise<void> {
  const draft = { value, isUnsaved: draftAt(key)?.isUnsaved ?? false };
  useDrafts.setState({ [key]: draft });
  const { storage } = device;
  const saving = value === null ? storage.removeItem(key) : writeRecord(storage, key, value);
  const isUnsaved = await saving.then(
    () => false,
    () => true,
  );
  if (draftAt(key) === draft && isUnsaved !== draft.isUnsaved) {
    useDrafts.setState({ [key]: { value, isUnsaved } });
  }
}

useSession.subscribe(({ profile }, { profile: previous }) => {
  if (!previous || previous.id === profile?.id) return;
  const others = Object.entries(useDrafts.getState()).filter(
    ([key]) => !key.startsWith(accountPrefix(previous.id)),
  );
  useDrafts.setState(Object.fromEntries(others), true);
});
