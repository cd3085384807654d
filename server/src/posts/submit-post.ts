import { LIMITS, type Post } from '@nature-guide/contract';
import type { newPostSchema } from '@nature-guide/contract/schemas';
import { sql, type Insertable } from 'kysely';
import type { z } from 'zod';
import { prepared } from '../db/prepared';
import type { Storage } from '../db/storage';
import type { Db, Tables } from '../db/tables';
import { tooOften } from '../http/errors';
import { HOUR_MS } from '../http/limits';
import { choosePostPhotos, setPostPhotos } from '../media/uses';
import { readOwnPost } from './post-query';
import { checkOuting, checkSpecies } from './references';
import {
  findEarlier,
  isEditOf,
  newContributionId,
  type SubmitOptions,
  type Submitted,
} from './submissions';

type PostContent = z.output<typeof newPostSchema>;

const selectOldestCounted = prepared((db, { profileId }: { profileId: string }) =>
  db
    .selectFrom('posts')
    .select('createdAt')
    .where('profileId', '=', profileId)
    .orderBy('sequence', 'desc')
    .limit(sql.lit(1))
    .offset(sql.lit(LIMITS.postsPerHour - 1)),
);

/** A deleted post keeps its row, and so still counts. */
async function checkHourlyLimit(tx: Db, profileId: string, now: number): Promise<void> {
  const [oldest] = await selectOldestCounted(tx, { profileId });
  if (oldest && oldest.createdAt + HOUR_MS > now) {
    const message = `You have reached the limit of ${LIMITS.postsPerHour} posts an hour.`;
    throw tooOften('post_limit', message, oldest.createdAt + HOUR_MS);
  }
}

const insertPost = prepared((db, post: Insertable<Tables['posts']>) =>
  db.insertInto('posts').values({
    id: post.id,
    profileId: post.profileId,
    submissionKey: post.submissionKey,
    createdAt: post.createdAt,
    text: post.text,
    photos: post.photos,
    isQuestion: post.isQuestion,
    outingId: post.outingId,
    ownSpeciesTagId: post.ownSpeciesTagId,
    writtenAt: post.writtenAt,
    edition: post.edition,
  }),
);

/** Creates the post, or finds the one with its key and applies a later edition to that. */
export function submitPost(
  { write }: Storage,
  profileId: string,
  content: PostContent,
  { key, now }: SubmitOptions = {},
): Promise<Submitted<Post>> {
  return write(async (tx, announce) => {
    const earlier = await findEarlier(tx, 'posts', profileId, key);
    if (earlier && !isEditOf(earlier, content.edition)) {
      return { item: await readOwnPost(tx, earlier.id, profileId), isNew: false };
    }
    const { id, createdAt } = earlier ?? { id: newContributionId(), createdAt: now ?? Date.now() };
    if (!earlier) await checkHourlyLimit(tx, profileId, createdAt);

    const { text, isQuestion, edition, outingId = null, speciesTagId = null } = content;
    await checkOuting(tx, outingId);
    await checkSpecies(tx, speciesTagId);
    const photos = await choosePostPhotos(tx, { id, profileId }, content);
    const writtenAt = content.writtenAt ? Date.parse(content.writtenAt) : createdAt;
    const columns = {
      text,
      photos: JSON.stringify(photos),
      isQuestion,
      outingId,
      ownSpeciesTagId: speciesTagId,
      writtenAt: writtenAt > 0 && createdAt - writtenAt > HOUR_MS ? writtenAt : null,
      edition,
    };

    if (earlier) {
      await tx.updateTable('posts').set(columns).where('id', '=', id).execute();
      if (!isQuestion) {
        await tx
          .updateTable('comments')
          .set({ isAnswer: false, speciesTagId: null })
          .where('postId', '=', id)
          .where('isAnswer', '=', true)
          .execute();
      }
    } else {
      await insertPost(tx, { id, profileId, submissionKey: key ?? null, createdAt, ...columns });
    }
    if (earlier || photos.length > 0) await setPostPhotos(tx, id, photos);
    announce({ kind: earlier ? 'post' : 'post.new', postId: id });
    return { item: await readOwnPost(tx, id, profileId), isNew: !earlier };
  });
}
