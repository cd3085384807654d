import { chmod } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { sqliteFile } from '../db/sqlite';
import type { Storage } from '../db/storage';
import type { Db } from '../db/tables';
import { POSTGRES_DUMP_FILE } from './format';
import { runPostgresTool } from './postgres-tools';

export interface Snapshot {
  file: string;
  /** The photos that this very snapshot knows of. */
  photoIds: string[];
}

async function snapshotSqlite(db: Db, folder: string): Promise<Snapshot> {
  const file = sqliteFile(folder);
  await sql`vacuum into ${file}`.execute(db);
  // A restored file takes its mode from the archive.
  await chmod(file, 0o600);
  const copy = new Sqlite(file, { readonly: true });
  try {
    return { file, photoIds: copy.prepare<[], string>('select id from photos').pluck().all() };
  } finally {
    copy.close();
  }
}

function snapshotPostgres(
  db: Db,
  databaseUrl: string,
  folder: string,
  signal?: AbortSignal,
): Promise<Snapshot> {
  const file = join(folder, POSTGRES_DUMP_FILE);
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => {
      // The transaction idles for as long as pg_dump reads what it sees.
      await sql`set local idle_in_transaction_session_timeout = 0`.execute(tx);
      const { name } = await tx
        .selectNoFrom(sql<string>`pg_export_snapshot()`.as('name'))
        .executeTakeFirstOrThrow();
      const photos = await tx.selectFrom('photos').select('id').execute();
      const options = ['--format=custom', `--snapshot=${name}`, `--file=${file}`];
      await runPostgresTool('pg_dump', databaseUrl, options, signal);
      return { file, photoIds: photos.map(({ id }) => id) };
    });
}

/** Copies the database into the folder as it is at one moment, holding up no writer. */
export function snapshotDatabase(
  { db, settings }: Storage,
  folder: string,
  signal?: AbortSignal,
): Promise<Snapshot> {
  const { databaseUrl } = settings;
  return databaseUrl
    ? snapshotPostgres(db, databaseUrl, folder, signal)
    : snapshotSqlite(db, folder);
}
