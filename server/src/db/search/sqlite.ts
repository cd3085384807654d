// FTS5. Words hold only letters, digits and emoji, so in a query or a pattern they are never syntax.
import type { Reading } from '@nature-guide/contract';
import { sql, type RawBuilder } from 'kysely';
import { preparedSql, type Prepared } from '../prepared';
import type { Db } from '../tables';
import type { Clause, WordIndex } from './word-index';

/** A start that more words share, or a word that names more species, is broad. */
const MAX_NARROW = 24;
const SAMPLE_SIZE = 128;
const ENTRIES_READ_PER_CANDIDATE = 10;
const MAX_ENTRIES_READ = 5000;

const insertEntries = preparedSql(
  ({ json }: { json: string }) => sql`
    insert or replace into "postWords" (rowid, words)
    select value ->> 0, value ->> 1 from json_each(${json})
    where value ->> 1 is not (select words from "postWords" where rowid = value ->> 0)`,
);

const deleteEntries = preparedSql(
  ({ json }: { json: string }) =>
    sql`delete from "postWords" where rowid in (select value from json_each(${json}))`,
);

// FTS5's own `start*` gathers all that start's posts before it gives the first, where whole words
// are read lazily. So this hops from each word with the start to the next.
const selectWords = preparedSql(
  ({ start, count }: { start: string; count: number }) => sql<{ word: string }>`
    with recursive found (word) as (
      select (select term from "postVocabulary" where term >= ${start} limit 1)
      union all
      select (select term from "postVocabulary" where term >= word || '!' limit 1)
      from found where instr(word, ${start}) = 1 limit ${count})
    select word from found where instr(word, ${start}) = 1`,
);

const selectSample = preparedSql(() => {
  const size = sql.lit(SAMPLE_SIZE);
  return sql<{ words: string }>`
    with recursive steps (step) as (select 1 union all select step + 1 from steps limit ${size})
    select words from steps cross join "postWords"
    where "postWords".rowid = step * (select max(sequence) from posts) / ${size}`;
});

interface Stretch {
  query: string;
  before: number;
  count: number;
}

const selectEntries = (
  condition: (stretch: Stretch) => RawBuilder<unknown>,
): Prepared<Stretch, { sequence: number; words: string }> =>
  preparedSql(
    (stretch: Stretch) => sql`
      select rowid as sequence, words from "postWords"
      where ${condition(stretch)} and rowid < cast(${stretch.before} as integer)
      order by rowid desc limit ${stretch.count}`,
  );
const selectMatching = selectEntries(({ query }) => sql`"postWords" match ${query}`);
const selectAll = selectEntries(() => sql`true`);

const anyOf = (parts: string[]): string => `(${parts.join(' OR ')})`;
const quoted = (word: string): string => `"${word}"`;

async function queryForReading(db: Db, { spelling, root, after }: Reading): Promise<string[]> {
  if (after && (await selectWords(db, { start: after, count: 1 }))[0]?.word !== after) return [];
  const found = await selectWords(db, { start: spelling, count: MAX_NARROW + 1 });
  const starting =
    found.length > MAX_NARROW ? [`${quoted(spelling)}*`] : found.map(({ word }) => quoted(word));
  const words = anyOf([...new Set([quoted(root), ...starting])]);
  return [after ? `(${quoted(after)} AND ${words})` : words];
}

function patternFor({ term, labels }: Clause): RegExp {
  const has = (...starts: string[]): string => `(?=(?:.* )?(?:${starts.join('|')}))`;
  const readings = term.map(
    ({ spelling, root, after }) => (after ? has(`${after} `) : '') + has(spelling, `${root} `),
  );
  return new RegExp(
    `^(?:${[...readings, ...(labels.length > 0 ? [has(...labels)] : [])].join('|')})`,
  );
}

/**
 * A clause that is broad, and that many posts meet, is dear to look up and soon met by reading on.
 * So it becomes a pattern for the entries that the other clauses find.
 */
async function plan(db: Db, clauses: Clause[]): Promise<{ query: string; patterns: RegExp[] }> {
  const queries: string[] = [];
  const patterns: RegExp[] = [];
  let sample: { words: string }[] | undefined;
  const isCommon = async (pattern: RegExp): Promise<boolean> =>
    (sample ??= await selectSample(db, {})).filter(({ words }) => pattern.test(words)).length > 1;

  for (const clause of clauses) {
    const readings = await Promise.all(clause.term.map((reading) => queryForReading(db, reading)));
    const query = anyOf([...readings.flat(), ...clause.labels.map(quoted)]);
    const isBroad = query.includes('*') || clause.labels.length > MAX_NARROW;
    const pattern = patternFor(clause);
    if (isBroad && (await isCommon(pattern))) patterns.push(pattern);
    else queries.push(query);
  }
  return { query: queries.join(' AND '), patterns };
}

export const sqliteWordIndex: WordIndex = {
  store: (tx, entries) => insertEntries(tx, { json: JSON.stringify(entries) }),
  remove: (tx, sequences) => deleteEntries(tx, { json: JSON.stringify(sequences) }),

  async lookUp(db, clauses) {
    const { query, patterns } = await plan(db, clauses);
    const readPerCandidate = patterns.length > 0 ? ENTRIES_READ_PER_CANDIDATE : 1;
    return async (before, wanted) => {
      const count = Math.min(wanted * readPerCandidate, MAX_ENTRIES_READ);
      const entries = await (query ? selectMatching : selectAll)(db, { query, before, count });
      const sequences = entries
        .filter(({ words }) => patterns.every((pattern) => pattern.test(words)))
        .map(({ sequence }) => sequence)
        .slice(0, wanted);
      return { sequences, before: sequences[wanted - 1] ?? entries[count - 1]?.sequence };
    };
  },
};
