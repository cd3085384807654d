import { sql, SqliteAdapter, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from './tables';

export const isSqlite = (db: Db): boolean => db.getExecutor().adapter instanceof SqliteAdapter;

/** A JSON object of the given columns, by its keys, as text on both databases. */
export function jsonText(db: Db, columns: Record<string, string>): RawBuilder<string> {
  const pairs = sql.join(
    Object.entries(columns).flatMap(([key, column]) => [sql.lit(key), sql.ref(column)]),
  );
  return isSqlite(db) ? sql`json_object(${pairs})` : sql`json_build_object(${pairs})::text`;
}

/** The numbers come as one JSON array, so that one prepared statement serves any count of them. */
export function isAmongNumbers(db: Db, column: string, json: string): RawBuilder<SqlBool> {
  return isSqlite(db)
    ? sql`${sql.ref(column)} in (select value from json_each(${json}))`
    : sql`${sql.ref(column)} = any(array(select jsonb_array_elements(${json}::jsonb)::bigint))`;
}
