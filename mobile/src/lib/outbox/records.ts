import { nanoid } from 'nanoid/non-secure';
import type { Device, KeyValueStorage } from './ports';
import { upgradeRecord } from './upgrade';

const VERSION = 2;
const ROOT = 'unsent/';
/** A photo that was just picked may not be in a saved draft yet. */
const STRAY_PHOTO_AGE_MS = 24 * 60 * 60 * 1000;

/** All of an account's unsent work is stored under this prefix, one record to a key. */
export function accountPrefix(profileId: string): string {
  return `${ROOT}${profileId}/`;
}

export const queuePrefix = (profileId: string): string => `${accountPrefix(profileId)}queue/`;
export const draftPrefix = (profileId: string): string => `${accountPrefix(profileId)}draft/`;

export function newKey(): string {
  return nanoid();
}

export function newPhotoName(now: number, extension: string): string {
  return `${now}-${nanoid(10)}.${extension}`;
}

export function writeRecord(storage: KeyValueStorage, key: string, data: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify({ version: VERSION, data }));
}

/** A record that is damaged, or that a later release wrote, reads as null and stays in storage. */
export async function readRecord<Data>(
  storage: KeyValueStorage,
  key: string,
): Promise<Data | null> {
  const text = await storage.getItem(key);
  try {
    const record = JSON.parse(text ?? 'null') as { version: number; data: Data } | null;
    if (record?.version === 1) return upgradeRecord(key, record.data) as Data;
    return record?.version === VERSION ? record.data : null;
  } catch {
    return null;
  }
}

export async function keysUnder(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** The readable records under a prefix, by the rest of their keys. */
export async function recordsUnder<Data>(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Map<string, Data>> {
  const records = new Map<string, Data>();
  const read = async (key: string): Promise<void> => {
    const data = await readRecord<Data>(storage, key);
    if (data !== null) records.set(key.slice(prefix.length), data);
  };
  await Promise.all((await keysUnder(storage, prefix)).map(read));
  return records;
}

/** Photos are looked for in the records' plain text, so that one of any version keeps its own. */
async function textUnder(storage: KeyValueStorage, prefix: string): Promise<string> {
  const keys = await keysUnder(storage, prefix);
  return (await Promise.all(keys.map((key) => storage.getItem(key)))).join();
}

/** Removes those of the photos that no queued item or draft uses. What fails is swept later. */
export async function releasePhotos({ storage, photos }: Device, names: string[]): Promise<void> {
  if (names.length === 0) return;
  const records = await textUnder(storage, ROOT).catch(() => null);
  if (records === null) return;
  const unused = names.filter((name) => !records.includes(name));
  await Promise.allSettled(unused.map((name) => photos.remove(name)));
}

export async function sweepStrayPhotos(device: Device): Promise<void> {
  const before = device.clock.now() - STRAY_PHOTO_AGE_MS;
  const names = await device.photos.names().catch(() => []);
  await releasePhotos(
    device,
    names.filter((name) => parseInt(name, 10) < before),
  );
}

/** The ids of the accounts that have a queued item or a draft on the device. */
export async function ownersOfRecords(storage: KeyValueStorage): Promise<string[]> {
  const keys = await keysUnder(storage, ROOT);
  return [...new Set(keys.flatMap((key) => key.split('/')[1] ?? []))];
}

/** Removes an account's queue and drafts, and every photo that no other account's record uses. */
export async function eraseAccount(device: Device, profileId: string): Promise<void> {
  const { storage, photos } = device;
  const keys = await keysUnder(storage, accountPrefix(profileId));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
  await releasePhotos(device, await photos.names().catch(() => []));
}
