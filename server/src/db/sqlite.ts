import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteDatabase, type SqliteStatement } from 'kysely';
import { MAX_PREPARED_STATEMENTS, type Engine } from './engine';
import type { Notice } from './notices';
import type { Tables } from './tables';

const NOTICE_POLL_MS = 250;

export const sqliteFile = (dataDir: string): string => join(dataDir, 'nature-guide.sqlite');

const bindable = (parameters: readonly unknown[]): unknown[] =>
  parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value));

/** Kysely prepares every statement anew, and better-sqlite3 takes no booleans. */
function forKysely(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => connection.close(),
    prepare(text) {
      const known = statements.get(text);
      if (known) return known;
      const compiled = connection.prepare(text);
      const statement: SqliteStatement = {
        reader: compiled.reader,
        all: (parameters) => compiled.all(bindable(parameters)),
        run: (parameters) => compiled.run(bindable(parameters)),
        iterate: (parameters) => compiled.iterate(bindable(parameters)),
      };
      if (statements.size >= MAX_PREPARED_STATEMENTS) statements.clear();
      statements.set(text, statement);
      return statement;
    },
  };
}

export function openSqlite(dataDir: string): Engine {
  const connection = new Sqlite(sqliteFile(dataDir));
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // What a person deletes is overwritten, and does not linger in the file's free pages.
  connection.pragma('secure_delete = ON');
  connection.pragma('temp_store = MEMORY');
  const db = new Kysely<Tables>({
    dialect: new SqliteDialect({ database: forKysely(connection) }),
  });
  let isServer = false;

  return {
    name: 'sqlite',
    db,
    beginWriting: 'begin immediate',

    // One server runs on a SQLite file, so only commands have another process to tell.
    async relay(tx, notices) {
      if (isServer) return;
      for (const notice of notices) {
        await tx
          .insertInto('notices')
          .values({ notice: JSON.stringify(notice) })
          .execute();
      }
    },

    async listen(hear) {
      isServer = true;
      const collect = async (): Promise<void> => {
        // Looking first keeps an idle server from taking the write lock.
        if (!(await db.selectFrom('notices').select('sequence').limit(1).executeTakeFirst()))
          return;
        const rows = await db.deleteFrom('notices').returning('notice').execute();
        for (const { notice } of rows) hear(JSON.parse(notice) as Notice);
      };
      // After a failure the rows are still there for the next round.
      const timer = setInterval(() => collect().catch(() => undefined), NOTICE_POLL_MS);
      return { isConnected: () => true, stop: async () => clearInterval(timer) };
    },
  };
}
