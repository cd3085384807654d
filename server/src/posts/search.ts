import {
  postMatches,
  scoreMatch,
  speciesFields,
  termsOf,
  type FeedPage,
  type FeedScope,
  type Post,
  type SpeciesTag,
  type Term,
} from '@nature-guide/contract';
import { isAmongNumbers } from '../db/json';
import { preparedByShape } from '../db/prepared';
import { labelOf, OPEN_QUESTION, wordIndexOf, type Clause } from '../db/search';
import type { Db } from '../db/tables';
import { NEWEST, readCursor, toPage, type PageQuery } from '../http/paging';
import { describeScope, selectInScope, type ScopeShape, type ScopeValues } from './feed-scope';
import { toPost, type PostRow } from './post-query';

// These bound the work of one request, whatever is typed.
const MAX_TERMS_LOOKED_UP = 8;
const MAX_ROUNDS = 8;
const MAX_CANDIDATES_PER_ROUND = 2000;
const MAX_POSTS_PER_ROUND = 100;

const selectCandidates = preparedByShape<ScopeShape, ScopeValues & { json: string }, PostRow>(
  (db, values, shape) =>
    selectInScope(db, values, shape)
      .where(isAmongNumbers(db, 'posts.sequence', values.json))
      .orderBy('posts.sequence', 'desc')
      .limit(MAX_POSTS_PER_ROUND),
);

/** The longest words narrow a search the most. A single letter is looked up only if that is all. */
function clausesForWords(terms: Term[], catalog: SpeciesTag[]): Clause[] {
  const lengthOf = ([typed]: Term): number => typed?.spelling.length ?? 0;
  return terms
    .toSorted((a, b) => lengthOf(b) - lengthOf(a))
    .filter((term, index) => index === 0 || lengthOf(term) > 1)
    .slice(0, MAX_TERMS_LOOKED_UP)
    .map((term) => {
      const named = catalog.filter((species) => scoreMatch([term], speciesFields(species)));
      return { term, labels: named.map(({ id }) => labelOf(id)) };
    });
}

/** These scopes hold so few posts that the index must find them, or a common word never would. */
function clausesForScope(scope: FeedScope, viewerId: string | null): Clause[] {
  const ids = [scope.profileId, scope.speciesTagId, scope.filter === 'mine' && viewerId];
  const labels = ids.flatMap((id) => (id ? labelOf(id) : []));
  if (scope.filter === 'unanswered') labels.push(OPEN_QUESTION);
  return labels.map((label) => ({ term: [], labels: [label] }));
}

/**
 * The index gives candidates, the feed's own query keeps those that this reader may see, and the
 * contract's matching has the last word. After too many misses the page ends short, with a cursor.
 */
export async function searchFeed(
  db: Db,
  viewerId: string | null,
  query: FeedScope & PageQuery,
  catalog: SpeciesTag[],
): Promise<FeedPage> {
  const { values, shape } = describeScope(query, viewerId);
  let [before = NEWEST] = readCursor(query.cursor);
  const terms = termsOf(query.q ?? '');
  const posts: Post[] = [];
  if (!terms[0]?.length) return { posts, nextCursor: null };
  const clauses = [...clausesForWords(terms, catalog), ...clausesForScope(query, viewerId)];
  const findCandidates = await wordIndexOf(db).lookUp(db, clauses);

  for (let round = 0; round < MAX_ROUNDS; round++) {
    const count = Math.min((query.limit + 1) * 4 ** round, MAX_CANDIDATES_PER_ROUND);
    const candidates = await findCandidates(before, count);
    const json = JSON.stringify(candidates.sequences);
    const rows = await selectCandidates(db, { ...values, json }, shape);
    for (const row of rows) {
      const post = toPost(row, viewerId);
      if (postMatches(post, terms, catalog)) posts.push(post);
      if (posts.length > query.limit) {
        const page = toPage(posts, query.limit, ({ sequence }) => [sequence]);
        return { posts: page.rows, nextCursor: page.nextCursor };
      }
    }
    const lastRead = rows[MAX_POSTS_PER_ROUND - 1]?.sequence ?? candidates.before;
    if (lastRead === undefined) return { posts, nextCursor: null };
    before = lastRead;
  }
  return { posts, nextCursor: String(before) };
}
