import type { Author } from '@nature-guide/contract';
import { AUTHOR_COLUMNS, toAuthor } from '../accounts/authors';
import { requireProfile } from '../accounts/profiles';
import { prepared } from '../db/prepared';
import type { Storage } from '../db/storage';
import type { Db } from '../db/tables';
import { ApiError, notFound } from '../http/errors';

const selectBlocked = prepared((db, { blockerId }: { blockerId: string }) =>
  db
    .selectFrom('blocks')
    .innerJoin('profiles', 'profiles.id', 'blocks.blockedId')
    .select(AUTHOR_COLUMNS)
    .where('blockerId', '=', blockerId)
    .orderBy('blocks.createdAt', 'desc'),
);

export async function listBlocked(db: Db, blockerId: string): Promise<Author[]> {
  return (await selectBlocked(db, { blockerId })).map(toAuthor);
}

/** The 404 for a post that this viewer cannot see. It says so when only their own block is why. */
export async function explainMissingPost(
  db: Db,
  postId: string,
  viewerId: string | null,
): Promise<ApiError> {
  const blocked = await db
    .selectFrom('posts')
    .innerJoin('blocks', 'blocks.blockedId', 'posts.profileId')
    .select('posts.id')
    .where('posts.id', '=', postId)
    .where('status', '=', 'visible')
    .where('blockerId', '=', viewerId)
    .executeTakeFirst();
  if (!blocked) return notFound('post');
  return new ApiError(404, 'not_found', 'This post is by someone you blocked.', {
    isBlocked: true,
  });
}

export function block({ write }: Storage, blockerId: string, blockedId: string): Promise<void> {
  return write(async (tx, announce) => {
    if (blockerId === blockedId)
      throw new ApiError(422, 'own_profile', 'You cannot block yourself.');
    await requireProfile(tx, blockedId);
    await tx
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: Date.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    announce({ kind: 'blocks', profileId: blockerId });
  });
}

export function unblock({ write }: Storage, blockerId: string, blockedId: string): Promise<void> {
  return write(async (tx, announce) => {
    await tx
      .deleteFrom('blocks')
      .where('blockerId', '=', blockerId)
      .where('blockedId', '=', blockedId)
      .execute();
    announce({ kind: 'blocks', profileId: blockerId });
  });
}
