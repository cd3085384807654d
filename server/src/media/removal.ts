import { unlessOutage } from '../db/errors';
import type { Storage } from '../db/storage';
import { removePhotoFiles } from './files';

const PHOTOS_PER_ROUND = 200;

async function removeRound({ db, write, mediaDir }: Storage): Promise<number> {
  const now = Date.now();
  // One statement reads both, so a backup that takes its hold later has none of these photos.
  const due = await db
    .selectFrom('photoRemovals')
    .select('photoId')
    .where('dueAt', '<=', now)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('photoHolds').select('id').where('expiresAt', '>', now))),
    )
    .limit(PHOTOS_PER_ROUND)
    .execute();
  const ids = due.map(({ photoId }) => photoId);
  if (ids.length === 0) return 0;
  for (const id of ids) await removePhotoFiles(mediaDir, id);
  await write((tx) => tx.deleteFrom('photoRemovals').where('photoId', 'in', ids).execute());
  return ids.length;
}

/** Removes the files of deleted photos. What an outage or a crash leaves, the next sweep takes. */
export async function removeDueFiles(storage: Storage): Promise<void> {
  try {
    while ((await removeRound(storage)) === PHOTOS_PER_ROUND);
  } catch (error) {
    unlessOutage(error);
  }
}
