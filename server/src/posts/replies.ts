import type { Reply, ReplyPage, UnreadReplies } from '@nature-guide/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { prepared, preparedByShape } from '../db/prepared';
import type { Storage } from '../db/storage';
import type { Db } from '../db/tables';
import { NEWEST, readCursor, toPage, type PageQuery } from '../http/paging';
import { photoUrl, type StoredPhoto } from '../media/files';
import { selectComments, toComment } from './comment-query';
import { isOpenTo } from './visibility';

// Spelled as the partial index spells it.
const HAS_UNREAD = sql<SqlBool>`"readMarks"."hasUnread"`;

type Mark = 'joinedAfter' | 'readThrough';

/** Whether a comment lies after the mark, and came while the person was still in the thread. */
const isPast = (mark: Mark, sequence: number | RawBuilder<unknown>): RawBuilder<SqlBool> =>
  sql`${sequence} > ${sql.ref(`readMarks.${mark}`)}
    and ("readMarks"."leftAfter" is null or ${sequence} <= "readMarks"."leftAfter")`;

/** The FROM and WHERE of the comments that reply to the person in a read mark's thread. */
const repliesAfter = (mark: Mark, profileId: string): RawBuilder<unknown> =>
  sql`from comments as reply
    where reply."postId" = "readMarks"."postId" and ${isPast(mark, sql`reply.sequence`)}
      and reply."profileId" <> ${profileId} and ${isOpenTo('reply', profileId)}`;

const isOpenThreadOf = (profileId: string): RawBuilder<SqlBool> =>
  sql`"readMarks"."profileId" = ${profileId} and (
    select ${isOpenTo('thread', profileId)} from posts as thread where thread.id = "readMarks"."postId")`;

const selectUnreadCount = prepared((db, { profileId }: { profileId: string }) =>
  db
    .selectFrom('readMarks')
    .select([
      sql<number>`cast(coalesce(
        sum((select count(*) ${repliesAfter('readThrough', profileId)})), 0) as integer)`.as(
        'count',
      ),
      sql<number>`(select coalesce(max(sequence), 0) from comments)`.as('countedThrough'),
    ])
    .where(HAS_UNREAD)
    .where(isOpenThreadOf(profileId)),
);

export interface UnreadCount {
  count: number;
  /** The sequence of the newest comment that there was. A later one is not in the count. */
  countedThrough: number;
}

export async function readUnreadCount(db: Db, profileId: string): Promise<UnreadCount> {
  const [row] = await selectUnreadCount(db, { profileId });
  if (!row) throw new Error('A sum has given no row.');
  return row;
}

async function countUnread(db: Db, profileId: string): Promise<number> {
  return (await readUnreadCount(db, profileId)).count;
}

interface PageValues {
  profileId: string;
  before: number;
  limit: number;
}

const REPLIES_PER_POST = 3;

/** The person's threads by their latest reply of those given, as `readMarks` with that as `latest`. */
const latestThreads = (
  replies: RawBuilder<unknown>,
  { profileId, before, limit }: PageValues,
): RawBuilder<unknown> => sql`(
  with threads as materialized (
    select "postId", "joinedAfter", "leftAfter", "readThrough",
      (select reply.sequence ${replies} order by reply.sequence desc limit 1) as latest
    from "readMarks"
    where (${HAS_UNREAD} or "readThrough" > "joinedAfter") and ${isOpenThreadOf(profileId)})
  select * from threads where latest < ${before} order by latest desc limit ${limit}) as "readMarks"`;

/** A page's replies all lie in the threads with the latest replies, so only those are read. */
function newestReplies(values: PageValues): RawBuilder<number> {
  const replies = sql`${repliesAfter('joinedAfter', values.profileId)} and reply.sequence < ${values.before}`;
  return sql`(
    select found.sequence from ${latestThreads(replies, values)} cross join comments as found
    where found."postId" = "readMarks"."postId" and found.sequence <= "readMarks".latest
      and exists (select 1 ${replies} and reply.sequence = found.sequence)
    order by found.sequence desc limit ${values.limit})`;
}

/** Of each thread only the newest few and the first unread, so that a busy one drowns no other. */
function repliesByPost(values: PageValues): RawBuilder<number> {
  const replies = repliesAfter('joinedAfter', values.profileId);
  const unread = repliesAfter('readThrough', values.profileId);
  const picks = [
    ...Array.from(
      { length: REPLIES_PER_POST },
      (_, place) => sql`${replies} order by reply.sequence desc limit 1 offset ${sql.lit(place)}`,
    ),
    sql`${unread} order by reply.sequence limit 1`,
  ].map((pick) => sql`select (select reply.sequence ${pick}) from page as "readMarks"`);
  return sql`(
    with page as materialized (select * from ${latestThreads(replies, values)})
    ${sql.join(picks, sql` union all `)})`;
}

const selectReplies = preparedByShape((db, values: PageValues, byPost: boolean) =>
  selectComments(db)
    .leftJoin('posts', 'posts.id', 'comments.postId')
    .leftJoin('readMarks as mark', (join) =>
      join.onRef('mark.postId', '=', 'comments.postId').on('mark.profileId', '=', values.profileId),
    )
    .select([
      'mark.readThrough',
      'posts.text as postText',
      'posts.photos as postPhotos',
      'posts.profileId as posterId',
    ])
    .where('comments.sequence', 'in', (byPost ? repliesByPost : newestReplies)(values))
    .orderBy('comments.sequence', 'desc')
    .$narrowType<{ readThrough: number; postText: string; postPhotos: string }>(),
);

export async function readReplies(
  db: Db,
  profileId: string,
  { cursor, limit, by }: PageQuery & { by?: 'reply' | 'post' },
): Promise<ReplyPage> {
  const [before = NEWEST] = readCursor(cursor);
  const found = await selectReplies(db, { profileId, before, limit: limit + 1 }, by === 'post');
  const groups = new Map<string, typeof found>();
  for (const row of found) {
    const key = by === 'post' ? row.postId : row.id;
    groups.set(key, [...(groups.get(key) ?? []), row]);
  }
  const { rows, nextCursor } = toPage([...groups.values()], limit, ([newest]) => [
    newest?.sequence ?? 0,
  ]);
  const replies = rows.flat().map((row): Reply => {
    const [photo] = JSON.parse(row.postPhotos) as StoredPhoto[];
    const post = {
      id: row.postId,
      text: row.postText,
      thumbUrl: photo ? photoUrl(photo.id, 'thumb') : null,
      isMine: row.posterId === profileId,
    };
    return { comment: toComment(row, profileId), post, unread: row.sequence > row.readThrough };
  });
  return { replies, nextCursor, unreadCount: await countUnread(db, profileId) };
}

/** Marks one post's replies, or with no post all of them, up to a comment's sequence. */
export function markRepliesRead(
  { write }: Storage,
  profileId: string,
  postId?: string,
  through = NEWEST,
): Promise<UnreadReplies> {
  return write(async (tx, announce) => {
    const unread = sql`from comments where "postId" = "readMarks"."postId" and sequence > "readThrough"`;
    const readThrough = sql<number>`coalesce(
      (select max(sequence) ${unread} and sequence <= ${through}), "readThrough")`;
    const hasUnread = sql<boolean>`exists (select 1 ${unread} and sequence > ${through})`;
    const marks = tx
      .updateTable('readMarks')
      .set({ hasUnread, readThrough })
      .where('profileId', '=', profileId)
      .where(HAS_UNREAD);
    const chosen = postId ? marks.where('postId', '=', postId) : marks;
    const { numUpdatedRows } = await chosen.executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) announce({ kind: 'unread', profileId });
    return { unreadCount: await countUnread(tx, profileId) };
  });
}

/** Those whose Replies a thread can reach. */
export const selectParticipants = prepared((db, { postId }: { postId: string }) =>
  db.selectFrom('readMarks').select('profileId').where('postId', '=', postId),
);

/** Those who were in a thread when this comment came, and have not read as far. */
export const selectAwaitingReaders = prepared((db, comment: { postId: string; sequence: number }) =>
  db
    .selectFrom('readMarks')
    .select('profileId')
    .where('postId', '=', comment.postId)
    .where(isPast('readThrough', comment.sequence)),
);
