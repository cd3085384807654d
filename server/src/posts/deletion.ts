import { isNaturalistComment, type Post } from '@nature-guide/contract';
import type { SelectQueryBuilder } from 'kysely';
import { checkNotSuspended } from '../accounts/suspensions';
import type { Settings } from '../config/settings';
import type { Announce } from '../db/notices';
import type { Storage } from '../db/storage';
import type { Db, Tables } from '../db/tables';
import type { Context } from '../http/context';
import { forbidden, notFound } from '../http/errors';
import { removeDueFiles } from '../media/removal';
import { setPhotos } from '../media/uses';
import { selectComment, toComment } from './comment-query';
import { readOwnPost } from './post-query';
import { selectByKey } from './submissions';

type CommentIds = SelectQueryBuilder<Tables, 'comments', { id: string }>;

// The row stays, emptied: it keeps its key and its share of the hourly limit.
const EMPTIED = { status: 'deleted', text: '', photos: '[]', hidden: null, editLog: null } as const;

/** Someone else's reported comment still awaits its review when the remover takes it away. */
async function closeCases(tx: Db, removerId: string, comments: CommentIds): Promise<void> {
  await tx
    .deleteFrom('cases')
    .where('targetId', 'in', comments)
    .where((eb) =>
      eb('state', '<>', 'open').or('targetId', 'in', comments.where('profileId', '=', removerId)),
    )
    .execute();
}

export async function emptyPost(
  tx: Db,
  announce: Announce,
  postId: string,
  authorId: string,
): Promise<void> {
  const thread = tx.selectFrom('comments').select('id').where('postId', '=', postId);
  await tx.deleteFrom('cases').where('targetId', '=', postId).execute();
  await closeCases(tx, authorId, thread);
  await tx.updateTable('posts').set(EMPTIED).where('id', '=', postId).execute();
  await setPhotos(tx, { column: 'postId', id: postId }, []);
  for (const { id } of await thread.where('photos', '<>', '[]').execute()) {
    await tx.updateTable('comments').set({ photos: '[]' }).where('id', '=', id).execute();
    await setPhotos(tx, { column: 'commentId', id }, []);
  }
  await tx
    .updateTable('comments')
    .set({ status: 'hidden' })
    .where('postId', '=', postId)
    .where('status', '=', 'visible')
    .execute();
  announce({ kind: 'post', postId });
  announce({ kind: 'thread', postId });
  announce({ kind: 'queue' });
}

export async function emptyComment(
  tx: Db,
  announce: Announce,
  id: string,
  removerId: string,
): Promise<void> {
  await closeCases(tx, removerId, tx.selectFrom('comments').select('id').where('id', '=', id));
  const { postId } = await tx
    .updateTable('comments')
    .set(EMPTIED)
    .where('id', '=', id)
    .returning('postId')
    .executeTakeFirstOrThrow();
  await setPhotos(tx, { column: 'commentId', id }, []);
  announce({ kind: 'comment', postId, commentId: id });
  announce({ kind: 'queue' });
}

const findStored = (tx: Db, id: string): Promise<Pick<Post, 'profileId' | 'status'> | undefined> =>
  tx.selectFrom('posts').select(['profileId', 'status']).where('id', '=', id).executeTakeFirst();

async function checkMayDeletePost(tx: Db, id: string, profileId: string): Promise<void> {
  const post = await findStored(tx, id);
  if (post?.profileId === profileId && post.status !== 'deleted') return;
  throw post?.status === 'visible'
    ? forbidden('Only its author can delete a post.')
    : notFound('post');
}

async function checkMayDeleteComment(
  tx: Db,
  id: string,
  profileId: string,
  settings: Settings,
): Promise<void> {
  const [comment] = await selectComment(tx, { id });
  if (comment?.profileId === profileId && comment.status !== 'deleted') return;
  await checkNotSuspended(tx, profileId, settings);
  if (comment?.status !== 'visible') throw notFound('comment');
  if ((await findStored(tx, comment.postId))?.profileId !== profileId) {
    throw forbidden("Only its author, or the post's, can delete a comment.");
  }
  if (isNaturalistComment(toComment(comment, null))) {
    throw forbidden(
      "A naturalist's comment stays. If something is wrong with it, please report it.",
    );
  }
}

export async function deletePost(storage: Storage, profileId: string, id: string): Promise<Post> {
  const post = await storage.write(async (tx, announce) => {
    await checkMayDeletePost(tx, id, profileId);
    await emptyPost(tx, announce, id, profileId);
    return readOwnPost(tx, id, profileId);
  });
  await removeDueFiles(storage);
  return post;
}

export async function deleteComment(
  context: Context,
  profileId: string,
  id: string,
): Promise<void> {
  await context.write(async (tx, announce) => {
    await checkMayDeleteComment(tx, id, profileId, context.settings);
    await emptyComment(tx, announce, id, profileId);
  });
  await removeDueFiles(context);
}

/** Deletes whatever was made with this key, and bars the key from a request still on its way. */
export async function withdraw(storage: Storage, profileId: string, key: string): Promise<void> {
  await storage.write(async (tx, announce) => {
    const [post] = await selectByKey(tx, { profileId, key }, 'posts');
    const [comment] = await selectByKey(tx, { profileId, key }, 'comments');
    if (post && post.status !== 'deleted') await emptyPost(tx, announce, post.id, profileId);
    if (comment && comment.status !== 'deleted')
      await emptyComment(tx, announce, comment.id, profileId);
    await tx
      .insertInto('withdrawnKeys')
      .values({ profileId, submissionKey: key })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
  await removeDueFiles(storage);
}
