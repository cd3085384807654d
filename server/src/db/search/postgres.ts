// tsvector and GIN. Words hold only letters, digits and emoji, so between quotes they are never
// syntax. Casts take them as they are, past PostgreSQL's own parser and dictionaries.
import type { Reading } from '@nature-guide/contract';
import { sql } from 'kysely';
import { preparedSql } from '../prepared';
import type { Clause, WordIndex } from './word-index';

/** GIN gathers all of a word's posts, in no order. A common word fills its page from these first. */
const NEWEST_POSTS_READ = 2000;

const insertEntries = preparedSql(
  ({ json }: { json: string }) => sql`
    insert into "postWords" (sequence, words)
    select (value ->> 0)::bigint, array_to_tsvector(string_to_array(value ->> 1, ' '))
    from jsonb_array_elements(${json}::jsonb)
    on conflict (sequence) do update set words = excluded.words
    where "postWords".words <> excluded.words`,
);

const deleteEntries = preparedSql(
  ({ sequences }: { sequences: number[] }) =>
    sql`delete from "postWords" where sequence = any(${sequences}::bigint[])`,
);

// The second half runs only if the first falls short. Its `offset 0` keeps the planner from
// reading the whole table in order, which it would choose for any word that it has not sampled.
const selectSequences = preparedSql(
  ({ query, before, count }: { query: string; before: number; count: number }) => {
    const earlier = sql`from "postWords" where sequence < ${before} order by sequence desc`;
    return sql<{ sequence: number }>`
      (select sequence from (select * ${earlier} limit ${sql.lit(NEWEST_POSTS_READ)}) as newest
       where words @@ ${query}::tsquery order by sequence desc limit ${count})
      union all
      (select sequence
       from (select sequence from "postWords" where words @@ ${query}::tsquery offset 0) as found
       where sequence <= (select sequence ${earlier} offset ${sql.lit(NEWEST_POSTS_READ)} limit 1)
       order by sequence desc limit ${count})
      limit ${count}`;
  },
);

function queryForReading({ spelling, root, after }: Reading): string {
  const word = `('${root}' | '${spelling}':*)`;
  return after ? `'${after}' & ${word}` : word;
}

const queryForClause = ({ term, labels }: Clause): string =>
  `(${[...term.map(queryForReading), ...labels.map((label) => `'${label}'`)].join(' | ')})`;

export const postgresWordIndex: WordIndex = {
  store: (tx, entries) => insertEntries(tx, { json: JSON.stringify(entries) }),
  remove: (tx, sequences) => deleteEntries(tx, { sequences }),

  async lookUp(db, clauses) {
    const query = clauses.map(queryForClause).join(' & ');
    return async (before, count) => {
      const rows = await selectSequences(db, { query, before, count });
      return { sequences: rows.map(({ sequence }) => sequence), before: rows[count - 1]?.sequence };
    };
  },
};
