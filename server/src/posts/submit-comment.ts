import type { Comment } from '@nature-guide/contract';
import type { newCommentSchema } from '@nature-guide/contract/schemas';
import type { z } from 'zod';
import { requireProfile } from '../accounts/profiles';
import { spendAllowance } from '../http/allowances';
import type { Context } from '../http/context';
import { forbidden } from '../http/errors';
import { readOwnComment } from './comment-query';
import { checkSpecies, requireOpenPost } from './references';
import {
  findEarlier,
  isEditOf,
  newContributionId,
  type SubmitOptions,
  type Submitted,
} from './submissions';

/** Creates the comment, or finds the one with its key and applies a later edition to that. */
export function submitComment(
  { write, limits }: Context,
  profileId: string,
  content: z.output<typeof newCommentSchema>,
  { key, now }: SubmitOptions = {},
): Promise<Submitted<Comment>> {
  return write(async (tx, announce) => {
    const earlier = await findEarlier(tx, 'comments', profileId, key);
    const sent = earlier && (await readOwnComment(tx, earlier.id, profileId));
    if (earlier && sent && !isEditOf(earlier, content.edition)) return { item: sent, isNew: false };

    const { id, postId } = sent ?? { id: newContributionId(), postId: content.postId };
    const post = await requireOpenPost(tx, postId, profileId);
    if (post.isBarred) throw forbidden('You cannot comment on this post.');
    const { role } = await requireProfile(tx, profileId);
    const mayAnswer =
      sent?.isAnswer || (role === 'naturalist' && post.isQuestion && post.profileId !== profileId);
    const isAnswer = content.isAnswer && Boolean(mayAnswer);
    const speciesTagId = (isAnswer && content.speciesTagId) || null;
    await checkSpecies(tx, speciesTagId);
    const columns = { text: content.text, edition: content.edition, isAnswer, speciesTagId };

    if (sent) {
      await tx.updateTable('comments').set(columns).where('id', '=', id).execute();
    } else {
      const createdAt = now ?? Date.now();
      await spendAllowance(tx, {
        action: 'commentsPerHour',
        holder: profileId,
        limits,
        now: createdAt,
      });
      await tx
        .insertInto('comments')
        .values({ id, postId, profileId, submissionKey: key ?? null, createdAt, ...columns })
        .execute();
    }
    announce({ kind: 'comment', postId, commentId: id });
    return { item: await readOwnComment(tx, id, profileId), isNew: !sent };
  });
}
