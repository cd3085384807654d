import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import type { Storage } from '../db/storage';
import type { Db } from '../db/tables';
import { HOUR_MS } from '../http/limits';
import { convertPhoto, type ConvertedPhoto } from './convert';
import { photoUrl, removePhotoFiles, writePhotoFiles } from './files';

interface StoreOptions {
  /** Aborts when nobody waits for the photos any more. */
  signal?: AbortSignal;
  /** Is told each photo's size, as sent or as kept, whichever is more. It may refuse. */
  charge?(bytes: number): Promise<void>;
}

/**
 * Stores all of these files as photos, or none, and gives their URLs. Files are booked for removal
 * before they are written, and the booking ends as their rows arrive, so a crash leaves neither a
 * row without files nor files that nothing will remove.
 */
export async function storePhotos(
  { write, mediaDir }: Storage,
  profileId: string,
  paths: string[],
  { signal, charge }: StoreOptions = {},
): Promise<string[]> {
  const photos: (Omit<ConvertedPhoto, 'contents'> & { id: string })[] = [];
  const uploads = paths.map((path) => ({ path, id: randomUUID() }));
  const ids = uploads.map(({ id }) => id);
  if (ids.length === 0) return [];
  const bookings = ids.map((photoId) => ({ photoId, dueAt: Date.now() + HOUR_MS }));
  await write((tx) => tx.insertInto('photoRemovals').values(bookings).execute());
  const endBookings = (tx: Db): Promise<unknown> =>
    tx.deleteFrom('photoRemovals').where('photoId', 'in', ids).execute();

  try {
    for (const { path, id } of uploads) {
      const { contents, ...photo } = await convertPhoto(path, signal);
      const keptBytes = Object.values(contents).reduce((sum, { length }) => sum + length, 0);
      await charge?.(Math.max(keptBytes, (await stat(path)).size));
      await writePhotoFiles(mediaDir, id, contents);
      photos.push({ id, ...photo });
    }
  } catch (error) {
    await Promise.all(ids.map((id) => removePhotoFiles(mediaDir, id)));
    await write(endBookings);
    throw error;
  }

  await write(async (tx) => {
    const rows = photos.map((photo) => ({ ...photo, profileId, createdAt: Date.now() }));
    await tx.insertInto('photos').values(rows).execute();
    await endBookings(tx);
  });
  return ids.map((id) => photoUrl(id));
}
