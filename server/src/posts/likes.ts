import type { LikeResult, LikeWish } from '@nature-guide/contract';
import { prepared } from '../db/prepared';
import type { Storage } from '../db/storage';
import type { Db } from '../db/tables';
import { forbidden } from '../http/errors';
import { requireOpenPost } from './references';

interface Pair {
  profileId: string;
  postId: string;
}

const selectLikeState = prepared((db, { profileId, postId }: Pair) =>
  db
    .selectFrom('posts')
    .leftJoin('likes', (join) =>
      join.onRef('likes.postId', '=', 'posts.id').on('likes.profileId', '=', profileId),
    )
    .select(['likeCount', 'revision', 'likes.sequence as likeSequence'])
    .where('posts.id', '=', postId),
);

const insertLike = prepared((db, { profileId, postId, createdAt }: Pair & { createdAt: number }) =>
  db.insertInto('likes').values({ profileId, postId, createdAt }),
);

const deleteLike = prepared((db, { profileId, postId }: Pair) =>
  db.deleteFrom('likes').where('postId', '=', postId).where('profileId', '=', profileId),
);

async function readLike(tx: Db, pair: Pair): Promise<LikeResult> {
  const [row] = await selectLikeState(tx, pair);
  if (!row) throw new Error('A post has gone in the middle of a write.');
  return { liked: row.likeSequence !== null, likeCount: row.likeCount, revision: row.revision };
}

/** False for a tap that a later one from the same device has overtaken on the way. */
async function recordTap(tx: Db, pair: Pair, tap: NonNullable<LikeWish['tap']>): Promise<boolean> {
  const latest = { number: tap.number, tappedAt: Date.now() };
  const recorded = await tx
    .insertInto('likeTaps')
    .values({ ...pair, device: tap.device, ...latest })
    .onConflict((conflict) =>
      conflict
        .columns(['postId', 'profileId', 'device'])
        .doUpdateSet(latest)
        .where('likeTaps.number', '<', tap.number),
    )
    .returning('device')
    .executeTakeFirst();
  return recorded !== undefined;
}

/** Sets the like, or toggles it when the wish does not say. */
export function setLike(
  { write }: Storage,
  profileId: string,
  postId: string,
  wish: Partial<LikeWish>,
  now = Date.now(),
): Promise<LikeResult> {
  const pair = { profileId, postId };
  return write(async (tx, announce) => {
    const { isBarred } = await requireOpenPost(tx, postId, profileId);
    const current = await readLike(tx, pair);
    const { liked = !current.liked, tap } = wish;
    if (liked && isBarred) throw forbidden('Sorry, you cannot like this post.');
    if (tap && !(await recordTap(tx, pair, tap))) return current;
    if (liked === current.liked) return current;

    await (liked ? insertLike(tx, { ...pair, createdAt: now }) : deleteLike(tx, pair));
    const result = await readLike(tx, pair);
    announce({ kind: 'like', ...pair, result });
    return result;
  });
}
