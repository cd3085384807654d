import type { Post } from '@nature-guide/contract';
import type { Announce } from '../db/notices';
import type { Storage } from '../db/storage';
import type { Db } from '../db/tables';
import { forbidden, notFound } from '../http/errors';
import { removeDueFiles } from '../media/removal';
import { setPostPhotos } from '../media/uses';
import { readOwnPost } from './post-query';
import { selectByKey } from './submissions';

// The row stays, emptied: it keeps its key and its share of the hourly limit.
const EMPTIED = { status: 'deleted', text: '', hidden: null } as const;

async function emptyPost(tx: Db, announce: Announce, postId: string): Promise<void> {
  const thread = tx.selectFrom('comments').select('id').where('postId', '=', postId);
  await tx.deleteFrom('cases').where('targetId', '=', postId).execute();
  await tx.deleteFrom('cases').where('targetId', 'in', thread).execute();
  await tx
    .updateTable('posts')
    .set({ ...EMPTIED, photos: '[]' })
    .where('id', '=', postId)
    .execute();
  await setPostPhotos(tx, postId, []);
  await tx
    .updateTable('comments')
    .set({ status: 'hidden' })
    .where('postId', '=', postId)
    .where('status', '=', 'visible')
    .execute();
  announce({ kind: 'post', postId });
  announce({ kind: 'thread', postId });
}

async function emptyComment(tx: Db, announce: Announce, commentId: string): Promise<void> {
  await tx.deleteFrom('cases').where('targetId', '=', commentId).execute();
  const { postId } = await tx
    .updateTable('comments')
    .set(EMPTIED)
    .where('id', '=', commentId)
    .returning('postId')
    .executeTakeFirstOrThrow();
  announce({ kind: 'comment', postId, commentId });
}

async function checkAuthor(
  tx: Db,
  subject: 'post' | 'comment',
  id: string,
  profileId: string,
): Promise<void> {
  const item = await tx
    .selectFrom(`${subject}s`)
    .select(['profileId', 'status'])
    .where('id', '=', id)
    .executeTakeFirst();
  const isMine = item?.profileId === profileId;
  if (item?.status === 'visible' && !isMine) {
    throw forbidden(`Only its author can delete a ${subject}.`);
  }
  if (!isMine || item.status === 'deleted') throw notFound(subject);
}

export async function deletePost(storage: Storage, profileId: string, id: string): Promise<Post> {
  const post = await storage.write(async (tx, announce) => {
    await checkAuthor(tx, 'post', id, profileId);
    await emptyPost(tx, announce, id);
    return readOwnPost(tx, id, profileId);
  });
  await removeDueFiles(storage);
  return post;
}

export function deleteComment({ write }: Storage, profileId: string, id: string): Promise<void> {
  return write(async (tx, announce) => {
    await checkAuthor(tx, 'comment', id, profileId);
    await emptyComment(tx, announce, id);
  });
}

/** Deletes whatever was made with this key, and bars the key from a request still on its way. */
export async function withdraw(storage: Storage, profileId: string, key: string): Promise<void> {
  await storage.write(async (tx, announce) => {
    const [post] = await selectByKey(tx, { profileId, key }, 'posts');
    const [comment] = await selectByKey(tx, { profileId, key }, 'comments');
    if (post && post.status !== 'deleted') await emptyPost(tx, announce, post.id);
    if (comment && comment.status !== 'deleted') await emptyComment(tx, announce, comment.id);
    await tx
      .insertInto('withdrawnKeys')
      .values({ profileId, submissionKey: key })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
  await removeDueFiles(storage);
}
