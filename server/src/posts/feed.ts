import { LIMITS, type FeedFilter, type FeedPage, type FeedScope } from '@nature-guide/contract';
import { sql, type SqlBool } from 'kysely';
import { preparedByShape } from '../db/prepared';
import type { Db } from '../db/tables';
import { signedOut } from '../http/errors';
import { DAY_MS } from '../http/limits';
import { NEWEST, readCursor, toPage, type PageQuery } from '../http/paging';
import { NEEDS_AN_ANSWER } from './answers';
import { selectPosts, toPost, type PostQuery, type PostRow } from './post-query';
import { canSee, canSeePlace, isOpenTo } from './visibility';

interface Values {
  viewerId: string | null;
  outingId: string;
  speciesTagId: string;
  profileId: string;
  limit: number;
  /** The sort key of the last row sent. Only open questions are sorted by time. */
  sequence: number;
  createdAt: number;
}

interface Shape {
  filter: FeedFilter;
  byOuting: boolean;
  bySpecies: boolean;
  byProfile: boolean;
  oldestFirst?: boolean;
}

type FeedRow = PostRow & { likeSequence?: number };

// Spelled as the partial indexes spell them, which is how SQLite knows to use those.
const IS_QUESTION = sql<SqlBool>`posts."isQuestion"`;
const HAS_NATURALIST = sql<SqlBool>`posts."hasNaturalist"`;

function newestFirst(posts: PostQuery, { sequence }: Values): PostQuery {
  return posts.where('posts.sequence', '<', sequence).orderBy('posts.sequence', 'desc');
}

function openQuestions(posts: PostQuery, values: Values, oldestFirst = false): PostQuery {
  const [from, past, direction] = oldestFirst
    ? (['>=', '>', 'asc'] as const)
    : (['<=', '<', 'desc'] as const);
  return posts
    .where(NEEDS_AN_ANSWER)
    .where('posts.createdAt', from, values.createdAt)
    .where((eb) =>
      eb('posts.createdAt', past, values.createdAt).or('posts.sequence', past, values.sequence),
    )
    .orderBy('posts.createdAt', direction)
    .orderBy('posts.sequence', direction);
}

const selectFeed = preparedByShape<Shape, Values, FeedRow>((db, values, shape) => {
  const { viewerId } = values;
  let posts = selectPosts(db, viewerId)
    .where((shape.filter === 'mine' ? canSee : isOpenTo)('posts', viewerId))
    .limit(values.limit);
  if (shape.byOuting)
    posts = posts.where('posts.outingId', '=', values.outingId).where(canSeePlace(viewerId));
  if (shape.bySpecies) posts = posts.where('posts.speciesTagId', '=', values.speciesTagId);
  if (shape.byProfile) posts = posts.where('posts.profileId', '=', values.profileId);

  switch (shape.filter) {
    case 'all':
      return newestFirst(posts, values);
    case 'questions':
      return newestFirst(posts.where(IS_QUESTION), values);
    case 'naturalists':
      return newestFirst(posts.where(HAS_NATURALIST), values);
    case 'mine':
      return newestFirst(posts.where('posts.profileId', '=', viewerId), values);
    case 'unanswered':
      return openQuestions(posts, values, shape.oldestFirst);
    case 'liked':
      return posts
        .innerJoin('likes', 'likes.postId', 'posts.id')
        .select('likes.sequence as likeSequence')
        .where('likes.profileId', '=', viewerId)
        .where('likes.sequence', '<', values.sequence)
        .orderBy('likes.sequence', 'desc');
  }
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
  const { filter, outingId = '', speciesTagId = '', profileId = '' } = query;
  if (!viewerId && (filter === 'mine' || filter === 'liked')) throw signedOut();
  const select: Select = ({ sequence = 0, createdAt = 0, limit = query.limit + 1 }, oldestFirst) =>
    selectFeed(
      db,
      { viewerId, outingId, speciesTagId, profileId, limit, sequence, createdAt },
      {
        filter,
        byOuting: Boolean(outingId),
        bySpecies: Boolean(speciesTagId),
        byProfile: Boolean(profileId),
        oldestFirst,
      },
    );
  const read = filter === 'unanswered' ? readOpenQuestions : readInSequence;
  const { rows, nextCursor } = await read(select, query);
  return { posts: rows.map((row) => toPost(row, viewerId)), nextCursor };
}
