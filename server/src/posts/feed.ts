import { LIMITS, type FeedPage, type FeedScope } from '@nature-guide/contract';
import { preparedByShape } from '../db/prepared';
import type { Db } from '../db/tables';
import { DAY_MS } from '../http/limits';
import { NEWEST, readCursor, toPage, type PageQuery } from '../http/paging';
import { describeScope, selectInScope, type ScopeShape, type ScopeValues } from './feed-scope';
import { toPost, type PostQuery, type PostRow } from './post-query';

interface Values extends ScopeValues {
  limit: number;
  /** The sort key of the last row sent. Only open questions are sorted by time. */
  sequence: number;
  createdAt: number;
}

type Shape = ScopeShape & { oldestFirst?: boolean };
type FeedRow = PostRow & { likeSequence?: number };

function newestFirst(posts: PostQuery, { sequence }: Values): PostQuery {
  return posts.where('posts.sequence', '<', sequence).orderBy('posts.sequence', 'desc');
}

function openQuestions(posts: PostQuery, values: Values, oldestFirst = false): PostQuery {
  const [from, past, direction] = oldestFirst
    ? (['>=', '>', 'asc'] as const)
    : (['<=', '<', 'desc'] as const);
  return posts
    .where('posts.createdAt', from, values.createdAt)
    .where((eb) =>
      eb('posts.createdAt', past, values.createdAt).or('posts.sequence', past, values.sequence),
    )
    .orderBy('posts.createdAt', direction)
    .orderBy('posts.sequence', direction);
}

const selectFeed = preparedByShape<Shape, Values, FeedRow>((db, values, shape) => {
  const posts = selectInScope(db, values, shape).limit(values.limit);
  if (shape.filter === 'unanswered') return openQuestions(posts, values, shape.oldestFirst);
  if (shape.filter !== 'liked') return newestFirst(posts, values);
  return posts
    .innerJoin('likes', 'likes.postId', 'posts.id')
    .select('likes.sequence as likeSequence')
    .where('likes.profileId', '=', values.viewerId)
    .where('likes.sequence', '<', values.sequence)
    .orderBy('likes.sequence', 'desc');
});

type Rows = ReturnType<typeof toPage<FeedRow>>;
type Select = (from: Partial<Values>, oldestFirst?: boolean) => Promise<FeedRow[]>;

async function readInSequence(select: Select, { cursor, limit }: PageQuery): Promise<Rows> {
  const [sequence = NEWEST] = readCursor(cursor);
  return toPage(await select({ sequence }), limit, (row) => [row.likeSequence ?? row.sequence]);
}

/**
 * Recent questions, longest waiting first, and then the older ones, newest first. The cursor keeps
 * the line between the two, so that no question crosses it while someone pages.
 */
async function readOpenQuestions(select: Select, { cursor, limit }: PageQuery): Promise<Rows> {
  const [line = Date.now() - LIMITS.recentQuestionDays * DAY_MS, createdAt = line, sequence = 0] =
    readCursor(cursor, 3);
  const isRecent = createdAt >= line;
  const rows = await select({ createdAt, sequence }, isRecent);
  if (isRecent && rows.length <= limit) {
    rows.push(...(await select({ createdAt: line, sequence: 0, limit: limit + 1 - rows.length })));
  }
  return toPage(rows, limit, (row) => [line, row.createdAt, row.sequence]);
}

export async function readFeed(
  db: Db,
  viewerId: string | null,
  query: FeedScope & PageQuery,
): Promise<FeedPage> {
  const { values, shape } = describeScope(query, viewerId);
  const select: Select = ({ sequence = 0, createdAt = 0, limit = query.limit + 1 }, oldestFirst) =>
    selectFeed(db, { ...values, limit, sequence, createdAt }, { ...shape, oldestFirst });
  const read = query.filter === 'unanswered' ? readOpenQuestions : readInSequence;
  const { rows, nextCursor } = await read(select, query);
  return { posts: rows.map((row) => toPost(row, viewerId)), nextCursor };
}
