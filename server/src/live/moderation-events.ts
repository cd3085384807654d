import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { countQueue } from '../moderation/queue';
import type { Audience } from './audience';

export async function sendQueueCounts(db: Db, audience: Audience): Promise<void> {
  const moderators = await db
    .selectFrom('profiles')
    .select('id')
    // Spelled as the partial index spells it.
    .where('role', '<>', sql.lit('explorer'))
    .where('role', '=', 'moderator')
    .execute();
  const members = moderators.flatMap(({ id }) => audience.of(id));
  if (members.length === 0) return;
  audience.send(members, { type: 'queue.changed', counts: await countQueue(db) });
}

/** No public event says who likes a post, so each of them is told that it is back in their Liked. */
export async function sendRestoredLikes(db: Db, audience: Audience, postId: string): Promise<void> {
  const likes = await db
    .selectFrom('likes')
    .innerJoin('posts', 'posts.id', 'likes.postId')
    .select(['likes.profileId', 'likeCount', 'revision'])
    .where('likes.postId', '=', postId)
    .execute();
  for (const { profileId, ...counts } of likes) {
    const result = { liked: true, ...counts };
    audience.send(audience.of(profileId), { type: 'like.changed', postId, result });
  }
}

/** To the person's own devices, the same event would say that their account is deleted. */
export function sendProfileHidden(audience: Audience, profileId: string): void {
  const others = [...audience.members].filter((member) => member.profileId !== profileId);
  audience.send(others, { type: 'profile.removed', profileId });
}
