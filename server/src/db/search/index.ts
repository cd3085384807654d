// The index only narrows a search down to candidates. It holds hidden posts and every visible
// answer: what a reader may find is decided on the posts themselves, in posts/search.ts.
import { indexedWords, type ContentStatus } from '@nature-guide/contract';
import { sql, type SqlBool } from 'kysely';
import { isSqlite } from '../json';
import { preparedSql } from '../prepared';
import type { Db } from '../tables';
import { postgresWordIndex } from './postgres';
import { sqliteWordIndex } from './sqlite';
import { labelOf, OPEN_QUESTION, type Entry, type WordIndex } from './word-index';

export { labelOf, OPEN_QUESTION, type Clause } from './word-index';

const POSTS_PER_STATEMENT = 1000;

export const wordIndexOf = (db: Db): WordIndex =>
  isSqlite(db) ? sqliteWordIndex : postgresWordIndex;

interface ChangedPost {
  sequence: number;
  /** Null, like all that follows, when its row has gone. */
  status: ContentStatus | null;
  profileId: string;
  speciesTagId: string | null;
  text: string;
  answers: string | null;
  isOpenQuestion: SqlBool;
}

const selectChanged = preparedSql(
  () => sql<ChangedPost>`
    select changed.sequence, status, "profileId", "speciesTagId", text,
      "isQuestion" and "answerId" is null as "isOpenQuestion",
      case when "answerCount" > 0 then (
        select string_agg(comments.text, ' ') from comments
        where "postId" = posts.id and "isAnswer" and comments.status = 'visible') end as answers
    from (
      select sequence from "postsToIndex" order by sequence limit ${sql.lit(POSTS_PER_STATEMENT)}
    ) as changed left join posts on posts.sequence = changed.sequence
    order by changed.sequence`,
);

const forgetChanges = preparedSql(
  ({ last }: { last: number }) => sql`delete from "postsToIndex" where sequence <= ${last}`,
);

/** A species goes in by its id, so a change of its names changes no entry. */
function toEntry(post: ChangedPost): Entry {
  const words = [...indexedWords(`${post.text} ${post.answers ?? ''}`), labelOf(post.profileId)];
  if (post.speciesTagId) words.push(labelOf(post.speciesTagId));
  if (post.isOpenQuestion) words.push(OPEN_QUESTION);
  return [post.sequence, words.join(' ')];
}

const isGone = ({ status }: ChangedPost): boolean => status === null || status === 'deleted';

/**
 * Indexes the posts that triggers have listed. The writer calls it once before each commit, so the
 * index is never behind, and writes that share a commit share its cost.
 */
export async function indexChangedPosts(tx: Db): Promise<void> {
  const index = wordIndexOf(tx);
  for (;;) {
    const posts = await selectChanged(tx, {});
    const last = posts.at(-1)?.sequence;
    if (last === undefined) return;
    const gone = posts.filter(isGone).map(({ sequence }) => sequence);
    const entries = posts.filter((post) => !isGone(post)).map(toEntry);
    if (gone.length > 0) await index.remove(tx, gone);
    if (entries.length > 0) await index.store(tx, entries);
    await forgetChanges(tx, { last });
    if (posts.length < POSTS_PER_STATEMENT) return;
  }
}
