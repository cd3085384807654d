import { sql, SqliteAdapter, type RawBuilder } from 'kysely';
import type { Db } from './tables';

/** A JSON object of the given columns, by its keys, as text on both databases. */
export function jsonText(db: Db, columns: Record<string, string>): RawBuilder<string> {
  const pairs = sql.join(
    Object.entries(columns).flatMap(([key, column]) => [sql.lit(key), sql.ref(column)]),
  );
  return db.getExecutor().adapter instanceof SqliteAdapter
    ? sql`json_object(${pairs})`
    : sql`json_build_object(${pairs})::text`;
}
