import { randomUUID } from 'node:crypto';
import type { Storage } from '../db/storage';
import { MINUTE_MS } from '../http/limits';

// A hold lapses by itself, in case its process is killed.
const HOLD_MS = 10 * MINUTE_MS;

/** While `work` runs, no server removes the files of a photo that the database held as it began. */
export async function withPhotoFilesKept<Result>(
  { write }: Storage,
  work: () => Promise<Result>,
): Promise<Result> {
  const id = randomUUID();
  const hold = (): Promise<unknown> => {
    const expiresAt = Date.now() + HOLD_MS;
    return write((tx) =>
      tx
        .insertInto('photoHolds')
        .values({ id, expiresAt })
        .onConflict((conflict) => conflict.column('id').doUpdateSet({ expiresAt }))
        .execute(),
    );
  };
  await hold();
  // One renewal that fails leaves nine more before the hold lapses.
  const renewal = setInterval(() => hold().catch(() => undefined), MINUTE_MS);
  try {
    return await work();
  } finally {
    clearInterval(renewal);
    await write((tx) => tx.deleteFrom('photoHolds').where('id', '=', id).execute());
  }
}
