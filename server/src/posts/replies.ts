import type { Reply, ReplyPage, UnreadReplies } from '@nature-guide/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { prepared } from '../db/prepared';
import type { Storage } from '../db/storage';
import type { Db } from '../db/tables';
import { NEWEST, readCursor, toPage, type PageQuery } from '../http/paging';
import { photoUrl, type StoredPhoto } from '../media/files';
import { selectComments, toComment } from './comment-query';
import { isOpenTo } from './visibility';

// Spelled as the partial index spells it.
const IS_UNREAD = sql<SqlBool>`replies.unread`;

const reaches = (profileId: string): RawBuilder<SqlBool> =>
  sql`replies."recipientId" = ${profileId}
    and ${isOpenTo('comments', profileId)} and ${isOpenTo('posts', profileId)}`;

const selectUnreadCount = prepared((db, { profileId }: { profileId: string }) =>
  db
    .selectFrom('replies')
    .innerJoin('comments', 'comments.sequence', 'replies.commentSequence')
    .innerJoin('posts', 'posts.id', 'replies.postId')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(IS_UNREAD)
    .where(reaches(profileId)),
);

export async function countUnread(db: Db, profileId: string): Promise<number> {
  const [row] = await selectUnreadCount(db, { profileId });
  return row?.count ?? 0;
}

const selectReplies = prepared((db, values: { profileId: string; before: number; limit: number }) =>
  selectComments(db)
    .innerJoin('replies', 'replies.commentSequence', 'comments.sequence')
    .innerJoin('posts', 'posts.id', 'replies.postId')
    .select([
      'replies.unread',
      'posts.text as postText',
      'posts.photos',
      'posts.profileId as posterId',
    ])
    .where(reaches(values.profileId))
    .where('replies.commentSequence', '<', values.before)
    .orderBy('replies.commentSequence', 'desc')
    .limit(values.limit),
);

export async function readReplies(
  db: Db,
  profileId: string,
  { cursor, limit }: PageQuery,
): Promise<ReplyPage> {
  const [before = NEWEST] = readCursor(cursor);
  const found = await selectReplies(db, { profileId, before, limit: limit + 1 });
  const { rows, nextCursor } = toPage(found, limit, ({ sequence }) => [sequence]);
  const replies = rows.map((row): Reply => {
    const [photo] = JSON.parse(row.photos) as StoredPhoto[];
    const post = {
      id: row.postId,
      text: row.postText,
      thumbUrl: photo ? photoUrl(photo.id, 'thumb') : null,
      isMine: row.posterId === profileId,
    };
    return { comment: toComment(row, profileId), post, unread: Boolean(row.unread) };
  });
  return { replies, nextCursor, unreadCount: await countUnread(db, profileId) };
}

export function markRepliesRead(
  { write }: Storage,
  profileId: string,
  postId: string,
): Promise<UnreadReplies> {
  return write(async (tx, announce) => {
    const { numUpdatedRows } = await tx
      .updateTable('replies')
      .set({ unread: false })
      .where('recipientId', '=', profileId)
      .where('postId', '=', postId)
      .where(IS_UNREAD)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) announce({ kind: 'unread', profileId });
    return { unreadCount: await countUnread(tx, profileId) };
  });
}

/** Those whose Replies a thread can reach. */
export const selectParticipants = prepared((db, { postId }: { postId: string }) =>
  db
    .selectFrom('comments')
    .select('profileId')
    .where('postId', '=', postId)
    .union(db.selectFrom('posts').select('profileId').where('id', '=', postId)),
);
