import { sql, SqliteAdapter } from 'kysely';
import { prepared } from './prepared';
import type { Db } from './tables';

// SQLite counts this connection's changes and other connections' commits apart. PostgreSQL's
// snapshot names the transactions that a query would see.
const selectVersion = prepared((db) => {
  const version =
    db.getExecutor().adapter instanceof SqliteAdapter
      ? sql<string>`total_changes() || ':' || (select data_version from pragma_data_version)`
      : sql<string>`pg_current_snapshot()::text`;
  return db.selectNoFrom(version.as('version'));
});

/** Differs from the last that was read whenever any process has committed a change in between. */
export async function readDataVersion(db: Db): Promise<string> {
  const [row] = await selectVersion(db, {});
  if (!row) throw new Error('The database has given no version.');
  return row.version;
}
