import { speaksOfEating, type Comment } from '@nature-guide/contract';
import type { newCommentSchema } from '@nature-guide/contract/schemas';
import type { z } from 'zod';
import { requireProfile } from '../accounts/profiles';
import { checkNotSuspended } from '../accounts/suspensions';
import { spendAllowance } from '../http/allowances';
import type { Context } from '../http/context';
import { forbidden } from '../http/errors';
import { removeDueFiles } from '../media/removal';
import { choosePhotos, setPhotos } from '../media/uses';
import { readOwnComment } from './comment-query';
import { isNewEdit, logEdit } from './edits';
import { checkSpecies, requireOpenPost } from './references';
import { findEarlier, newContributionId, type SubmitOptions, type Submitted } from './submissions';

type CommentContent = z.output<typeof newCommentSchema>;
type Marks = Pick<Comment, 'isAnswer' | 'speciesTagId'>;

/** What a comment already says outlasts its author's badge, and any edit of the post. */
function chooseMarks(
  wanted: CommentContent,
  { isNaturalist, isQuestion }: { isNaturalist: boolean; isQuestion: boolean },
  before: Marks = { isAnswer: false, speciesTagId: null },
): Marks {
  const isAnswer = wanted.isAnswer && (before.isAnswer || (isNaturalist && isQuestion));
  const wasPlainNaming = before.speciesTagId !== null && !before.isAnswer;
  const mayName =
    (isNaturalist || wanted.speciesTagId === before.speciesTagId) &&
    (isAnswer || !isQuestion || wasPlainNaming);
  return { isAnswer, speciesTagId: (mayName && wanted.speciesTagId) || null };
}

/** Creates the comment, or finds the one with its key and applies a later edition to that. */
export async function submitComment(
  context: Context,
  profileId: string,
  content: CommentContent,
  { key, now: givenTime }: SubmitOptions = {},
): Promise<Submitted<Comment>> {
  const submitted = await context.write(async (tx, announce) => {
    const now = givenTime ?? Date.now();
    const earlier = await findEarlier(tx, 'comments', profileId, key);
    const sent = earlier && (await readOwnComment(tx, earlier.id, profileId));
    if (earlier && sent && !isNewEdit(earlier, content)) return { item: sent, isNew: false };

    await checkNotSuspended(tx, profileId, context.settings);
    const { id, postId } = sent ?? { id: newContributionId(), postId: content.postId };
    const post = await requireOpenPost(tx, postId, profileId);
    if (post.isBarred) throw forbidden('Sorry, you cannot comment on this post.');
    const action = sent ? 'editsPerHour' : 'commentsPerHour';
    await spendAllowance(tx, { action, holder: profileId, limits: context.limits, now });
    const { role } = await requireProfile(tx, profileId);
    const isNaturalist = role === 'naturalist' && post.profileId !== profileId;
    const marks = chooseMarks(
      content,
      { isNaturalist, isQuestion: Boolean(post.isQuestion) },
      sent,
    );
    await checkSpecies(tx, marks.speciesTagId);
    const photos = await choosePhotos(tx, { id, profileId }, content);
    const columns = {
      ...marks,
      text: content.text,
      speaksOfEating: speaksOfEating(content.text),
      photos: JSON.stringify(photos),
      edition: content.edition,
      editLog: logEdit(earlier, content),
    };

    if (sent) {
      const namesAnother = marks.speciesTagId && marks.speciesTagId !== sent.speciesTagId;
      await tx
        .updateTable('comments')
        .set({ ...columns, editedAt: now, toEarlierPhotos: namesAnother ? false : undefined })
        .where('id', '=', id)
        .execute();
    } else {
      await tx
        .insertInto('comments')
        .values({ id, postId, profileId, submissionKey: key ?? id, createdAt: now, ...columns })
        .execute();
    }
    if (sent || photos.length > 0) await setPhotos(tx, { column: 'commentId', id }, photos);
    announce({ kind: 'comment', postId, commentId: id, isNew: !sent });
    return { item: await readOwnComment(tx, id, profileId), isNew: !sent };
  });
  if (!submitted.isNew) await removeDueFiles(context);
  return submitted;
}
