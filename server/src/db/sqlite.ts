import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteDatabase, type SqliteStatement } from 'kysely';
import { MAX_PREPARED_STATEMENTS, type Engine } from './engine';
import { errorCode } from './errors';
import type { Notice } from './notices';
import type { Tables } from './tables';

const NOTICE_POLL_MS = 250;
const BUSY_TIMEOUT_MS = 5000;

export const sqliteFile = (dataDir: string): string => join(dataDir, 'nature-guide.sqlite');

const bindable = (parameters: readonly unknown[]): unknown[] =>
  parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value));

/** better-sqlite3 takes twice as long to build a row's object as JavaScript does. */
function rowReader(statement: Sqlite.Statement): SqliteStatement['all'] {
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  return (parameters) =>
    (statement.all(bindable(parameters)) as unknown[][]).map((values) => {
      const row = { ...blank };
      names.forEach((name, index) => (row[name] = values[index]));
      return row;
    });
}

function compile(connection: Sqlite.Database, text: string): SqliteStatement {
  // SQLite plans a statement again on every run when its limit is a bare parameter.
  const statement = connection.prepare(text.replaceAll(' limit ?', ' limit cast(? as integer)'));
  return {
    reader: statement.reader,
    all: statement.reader ? rowReader(statement) : () => [],
    run: (parameters) => statement.run(bindable(parameters)),
    iterate: (parameters) => connection.prepare(text).iterate(bindable(parameters)),
  };
}

/** Kysely would prepare every statement anew. */
function forKysely(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => connection.close(),
    prepare(text) {
      if (statements.size > MAX_PREPARED_STATEMENTS) statements.clear();
      let statement = statements.get(text);
      if (!statement) statements.set(text, (statement = compile(connection, text)));
      return statement;
    },
  };
}

/** When two processes switch a new file at once, SQLite refuses one instead of having it wait. */
function enableWriteAheadLog(connection: Sqlite.Database): void {
  const deadline = Date.now() + BUSY_TIMEOUT_MS;
  for (;;) {
    try {
      return void connection.pragma('journal_mode = WAL');
    } catch (error) {
      if (errorCode(error) !== 'SQLITE_BUSY' || Date.now() > deadline) throw error;
    }
  }
}

export function openSqlite(dataDir: string): Engine {
  const file = sqliteFile(dataDir);
  // SQLite would make it readable by every user. Its log takes the same mode.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const connection = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  enableWriteAheadLog(connection);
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
