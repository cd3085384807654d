import type { Updateable } from 'kysely';
import type { Db, Tables } from '../db/tables';
import type { StoredPhoto } from '../media/files';

/** A photo that an edit added knows the thread's last comment then, by its sequence. */
type PostPhoto = StoredPhoto & { addedAfter?: number | undefined };

/** Marks the answers and namings that were made while the post had any of these photos. */
async function markAnswersTo(tx: Db, postId: string, removed: PostPhoto[]): Promise<void> {
  await tx
    .updateTable('comments')
    .set({ toEarlierPhotos: true })
    .where('postId', '=', postId)
    .where('sequence', '>', Math.min(...removed.map(({ addedAfter = 0 }) => addedAfter)))
    .where((eb) => eb('isAnswer', '=', true).or('speciesTagId', 'is not', null))
    .execute();
}

/** Changes nothing that others wrote, so a question that has an answer stays a question. */
export async function editPost(
  tx: Db,
  id: string,
  changes: Updateable<Tables['posts']>,
  chosen: StoredPhoto[],
): Promise<void> {
  const thread = tx.selectFrom('comments').where('postId', '=', id);
  const answers = thread.where('isAnswer', '=', true).where('status', '<>', 'deleted');
  const before = await tx
    .selectFrom('posts')
    .select(({ exists }) => [
      'photos',
      exists(answers.select('id')).as('hasAnswer'),
      thread.select(({ fn }) => fn.max('sequence').as('last')).as('lastComment'),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

  const had = JSON.parse(before.photos) as PostPhoto[];
  const removed = had.filter((old) => !chosen.some((photo) => photo.id === old.id));
  if (removed.length > 0) await markAnswersTo(tx, id, removed);
  const photos = chosen.map((photo): PostPhoto => {
    const old = had.find((candidate) => candidate.id === photo.id);
    return { ...photo, addedAfter: old ? old.addedAfter : (before.lastComment ?? 0) };
  });
  await tx
    .updateTable('posts')
    .set({
      ...changes,
      photos: JSON.stringify(photos),
      isQuestion: changes.isQuestion || Boolean(before.hasAnswer),
    })
    .where('id', '=', id)
    .execute();
}
