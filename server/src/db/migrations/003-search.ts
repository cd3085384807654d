import { indexedWords } from '@nature-guide/contract';
import { sql } from 'kysely';
import type { EngineName } from '../engine';
import type { Db } from '../tables';

const WORD_INDEX = {
  sqlite: [
    `create virtual table "postWords" using fts5 (words, tokenize = ascii, detail = none, columnsize = 0)`,
    // Otherwise a deleted post's words would stay in the index until it was next merged.
    `insert into "postWords" ("postWords", rank) values ('secure-delete', 1)`,
    `create virtual table "postVocabulary" using fts5vocab ("postWords", instance)`,
  ],
  postgres: [
    `create table "postWords" (sequence bigint primary key, words tsvector not null)`,
    // Every search reads the whole list of pending entries. The limit is in kilobytes.
    `create index "postsByWord" on "postWords" using gin (words) with (gin_pending_list_limit = 256)`,
  ],
};

// The writer indexes the listed posts before it commits.
const ON_BOTH = [
  `create table "postsToIndex" (sequence bigint primary key)`,
  `insert into "postsToIndex" select sequence from posts`,
  `create index "sightingsByDay" on posts ("speciesTagId", "seenOn") where "speciesTagId" is not null`,
  `alter table "speciesTags" add column "isImported" boolean not null default true`,
];

/** The part of migration 3 by which posts, species and people are found. */
export async function addSearch(tx: Db, engine: EngineName): Promise<void> {
  for (const statement of [...WORD_INDEX[engine], ...ON_BOTH]) await sql.raw(statement).execute(tx);
  const people = await tx.selectFrom('profiles').select(['id', 'displayName']).execute();
  for (const { id, displayName } of people) {
    const searchName = indexedWords(displayName).join(' ');
    await tx.updateTable('profiles').set({ searchName }).where('id', '=', id).execute();
  }
}
