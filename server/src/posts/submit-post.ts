import { calendarDay, LIMITS, type Post } from '@nature-guide/contract';
import type { newPostSchema } from '@nature-guide/contract/schemas';
import { sql, type Insertable } from 'kysely';
import type { z } from 'zod';
import { checkNotSuspended } from '../accounts/suspensions';
import { prepared } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import { spendAllowance } from '../http/allowances';
import type { Context } from '../http/context';
import { tooOften } from '../http/errors';
import { HOUR_MS } from '../http/limits';
import { removeDueFiles } from '../media/removal';
import { choosePhotos, setPhotos } from '../media/uses';
import { editPost } from './edit-post';
import { isNewEdit, logEdit } from './edits';
import { readOwnPost } from './post-query';
import { checkOuting, checkSpecies } from './references';
import { findEarlier, newContributionId, type SubmitOptions, type Submitted } from './submissions';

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
    const message = `You have been busy! The limit is ${LIMITS.postsPerHour} posts an hour.`;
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
    seenOn: post.seenOn,
    hidePlace: post.hidePlace,
    edition: post.edition,
    editLog: post.editLog,
  }),
);

/** Creates the post, or finds the one with its key and applies a later edition to that. */
export async function submitPost(
  context: Context,
  profileId: string,
  content: PostContent,
  { key, now: givenTime }: SubmitOptions = {},
): Promise<Submitted<Post>> {
  const { write, limits, settings } = context;
  const dayAt = (time: number): string => calendarDay(new Date(time), settings.region.timeZone);

  const submitted = await write(async (tx, announce) => {
    const now = givenTime ?? Date.now();
    const earlier = await findEarlier(tx, 'posts', profileId, key);
    if (earlier && !isNewEdit(earlier, content)) {
      return { item: await readOwnPost(tx, earlier.id, profileId), isNew: false };
    }
    await checkNotSuspended(tx, profileId, settings);
    const id = earlier?.id ?? newContributionId();
    if (earlier) await spendAllowance(tx, { action: 'editsPerHour', holder: profileId, limits });
    else await checkHourlyLimit(tx, profileId, now);

    const { text, isQuestion, edition, hidePlace, outingId = null, speciesTagId = null } = content;
    await checkOuting(tx, outingId);
    await checkSpecies(tx, speciesTagId);
    const photos = await choosePhotos(tx, { id, profileId }, content);
    const seenOn = content.seenOn && content.seenOn > dayAt(now) ? dayAt(now) : content.seenOn;
    const editLog = logEdit(earlier, content);
    const columns = { text, isQuestion, outingId, ownSpeciesTagId: speciesTagId, edition, editLog };

    if (earlier) await editPost(tx, id, { ...columns, seenOn, hidePlace, editedAt: now }, photos);
    else {
      const claimed = Date.parse(content.writtenAt ?? '');
      const writtenAt = claimed > 0 && claimed < now ? claimed : now;
      await insertPost(tx, {
        ...columns,
        id,
        profileId,
        submissionKey: key ?? id,
        photos: JSON.stringify(photos),
        seenOn: seenOn ?? dayAt(writtenAt),
        hidePlace: hidePlace ?? false,
        writtenAt: now - writtenAt > HOUR_MS ? writtenAt : null,
        createdAt: now,
      });
    }
    if (earlier || photos.length > 0) await setPhotos(tx, { column: 'postId', id }, photos);
    announce({ kind: earlier ? 'post' : 'post.new', postId: id });
    return { item: await readOwnPost(tx, id, profileId), isNew: !earlier };
  });
  if (!submitted.isNew) await removeDueFiles(context);
  return submitted;
}
