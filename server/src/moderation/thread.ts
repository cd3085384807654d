import type { ReportedThread } from '@nature-guide/contract';
import type { Db } from '../db/tables';
import { notFound } from '../http/errors';
import { toPhoto, type StoredPhoto } from '../media/files';
import type { PhotoLinks } from '../media/links';
import { selectComments, toComment } from '../posts/comment-query';
import type { Contribution, ContributionRow } from '../posts/contributions';
import { selectPost, toPost } from '../posts/post-query';

const COMMENTS_EACH_SIDE = 10;

/**
 * The post and the comments around an item in the queue, whatever is hidden and whomever the
 * moderator has blocked. It is read as a guest's, so a private place stays private.
 */
export async function readReportedThread(
  db: Db,
  links: PhotoLinks,
  targetId: string,
): Promise<ReportedThread> {
  const item = await db
    .selectFrom('cases')
    .leftJoin('comments', 'comments.id', 'cases.targetId')
    .select(['comments.postId', 'comments.sequence'])
    .where('targetId', '=', targetId)
    .executeTakeFirst();
  const [post] = item ? await selectPost(db, { id: item.postId ?? targetId, viewerId: null }) : [];
  if (!post) throw notFound('report');

  const place = item?.sequence ?? 0;
  const thread = selectComments(db)
    .where('comments.postId', '=', post.id)
    .where('comments.status', '<>', 'deleted')
    .limit(COMMENTS_EACH_SIDE);
  const [earlier, later] = await Promise.all([
    thread.where('comments.sequence', '<=', place).orderBy('comments.sequence', 'desc').execute(),
    thread.where('comments.sequence', '>', place).orderBy('comments.sequence').execute(),
  ]);
  const linked = (row: ContributionRow): Pick<Contribution, 'photos'> => ({
    photos: (JSON.parse(row.photos) as StoredPhoto[]).map((photo) =>
      toPhoto(photo, links.queryFor(photo.id)),
    ),
  });
  return {
    post: { ...toPost(post, null), ...linked(post) },
    comments: [...earlier.reverse(), ...later].map((row) => ({
      ...toComment(row, null),
      ...linked(row),
    })),
  };
}
