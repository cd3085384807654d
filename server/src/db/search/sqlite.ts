// FTS5. Words hold only letters, digits and emoji, so between quotes they are never syntax.
import type { Reading } from '@nature-guide/contract';
import { sql } from 'kysely';
import { preparedSql } from '../prepared';
import type { Db } from '../tables';
import type { Clause, WordIndex } from './word-index';

/** A start that more words share is broad: it says little, and is dear to look up. */
const MAX_WORDS_PER_START = 48;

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

const selectSequences = preparedSql(
  (values: { query: string; before: number; count: number }) => sql<{ sequence: number }>`
    select rowid as sequence from "postWords"
    where "postWords" match ${values.query} and rowid < cast(${values.before} as integer)
    order by rowid desc limit ${values.count}`,
);

const anyOf = (parts: string[]): string => `(${parts.join(' OR ')})`;
const quoted = (word: string): string => `"${word}"`;
const isBroad = (query: string): boolean => query.includes('*');

async function queryForReading(db: Db, { spelling, root, after }: Reading): Promise<string[]> {
  if (after && (await selectWords(db, { start: after, count: 1 }))[0]?.word !== after) return [];
  const found = await selectWords(db, { start: spelling, count: MAX_WORDS_PER_START + 1 });
  const starting =
    found.length > MAX_WORDS_PER_START
      ? [`${quoted(spelling)}*`]
      : found.map(({ word }) => quoted(word));
  const words = anyOf([...new Set([quoted(root), ...starting])]);
  return [after ? `(${quoted(after)} AND ${words})` : words];
}

async function queryForClause(db: Db, { term, labels }: Clause): Promise<string> {
  const readings = await Promise.all(term.map((reading) => queryForReading(db, reading)));
  return anyOf([...readings.flat(), ...labels.map(quoted)]);
}

export const sqliteWordIndex: WordIndex = {
  store: (tx, entries) => insertEntries(tx, { json: JSON.stringify(entries) }),
  remove: (tx, sequences) => deleteEntries(tx, { json: JSON.stringify(sequences) }),

  async lookUp(db, clauses) {
    const all = await Promise.all(clauses.map((clause) => queryForClause(db, clause)));
    const narrow = all.filter((part) => !isBroad(part));
    const query = (narrow.length > 0 ? narrow : all.slice(0, 1)).join(' AND ');
    return async (before, count) =>
      (await selectSequences(db, { query, before, count })).map(({ sequence }) => sequence);
  },
};
