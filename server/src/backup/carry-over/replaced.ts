import { existsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect, type Selectable } from 'kysely';
import { SetupError } from '../../config/setup-error';
import { isSqlite } from '../../db/json';
import { openPostgres } from '../../db/postgres';
import { readSecret } from '../../db/secrets';
import { sqliteFile } from '../../db/sqlite';
import type { Db, Tables } from '../../db/tables';
import { DAY_MS } from '../../http/limits';

const ROWS_PER_PAGE = 200;
const OR_DO_WITHOUT = 'Check --carry-over, or give --no-carry-over if that data is lost.';

type Compared = 'profiles' | 'posts' | 'comments' | 'speciesTags' | 'outings' | 'proposals';
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
/** A row of the backup, and the same row in the replaced data. In schema 2 that has fewer columns. */
type Pair<Table extends Compared> = [Row<Table>, Partial<Row<Table>> | undefined];

/** The replaced data is damaged, too old, or not this server's. */
export class UnreadableData extends Error {}

/** Opens it for reading, unmigrated, so that its own release could still run on it. */
export async function openReplaced(place: string): Promise<Db> {
  if (/^postgres(ql)?:\/\//.test(place)) {
    const { db } = openPostgres(place);
    await sql`select 1`.execute(db).catch(async ({ message }: Error) => {
      await db.destroy();
      throw new SetupError(`${message}\n${OR_DO_WITHOUT}`);
    });
    return db;
  }
  const file = sqliteFile(place);
  if (!existsSync(file)) throw new SetupError(`${file} cannot be found. ${OR_DO_WITHOUT}`);
  const database = async (): Promise<Sqlite.Database> => new Sqlite(file, { readonly: true });
  return new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
}

/** How many rows the table has ever had. */
async function lastSequence(db: Db, table: 'posts' | 'comments' | 'likes'): Promise<number> {
  const query = isSqlite(db)
    ? sql<{ last: number }>`select seq as last from sqlite_sequence where name = ${table}`
    : sql<{ last: number }>`select last_value as last from pg_sequences
        where sequencename = ${`${table}_sequence_seq`} and schemaname = current_schema()`;
  return (await query.execute(db)).rows[0]?.last ?? 0;
}

/** The data that a restore replaces, set beside the backup's. */
export class ReplacedData {
  schemaVersion = 0;
  /** It went on from the backup's moment. Only then has all that it lacks been removed since. */
  isLater = false;
  /** Each account that it has deleted since the backup left a token's hash. Schema 2 kept none. */
  tracesDeletions = false;

  private constructor(
    private readonly backup: Db,
    private readonly replaced: Db,
  ) {}

  static async beside(backup: Db, backedUpAt: number, replaced: Db): Promise<ReplacedData> {
    const data = new ReplacedData(backup, replaced);
    const secret = await data.read((db) => readSecret(db, 'photoLinks'));
    if (secret !== (await readSecret(backup, 'photoLinks'))) {
      throw new UnreadableData("it is another server's");
    }
    const migrations = await data.read((db) => db.selectFrom('migrations').selectAll().execute());
    data.schemaVersion = migrations.length;
    const own = backup.selectFrom('backups').selectAll().orderBy('createdAt', 'desc');
    const record = await own.limit(1).executeTakeFirst();
    data.tracesDeletions = record !== undefined && data.schemaVersion >= 3;
    data.isLater = await data.sawBackup(record);
    // What it had hidden or suspended may have been let back before the backup.
    if (!data.isLater && (await data.wasLeftBefore(backedUpAt))) {
      throw new UnreadableData('it is older than this backup');
    }
    return data;
  }

  read<Result>(query: (db: Db) => Promise<Result>): Promise<Result> {
    return query(this.replaced).catch((cause: Error) => {
      throw new UnreadableData(cause.message, { cause });
    });
  }

  async *compare<Table extends Compared>(table: Table): AsyncGenerator<Pair<Table>> {
    type Found = Row<Table> & { id: string };
    const all = sql`select * from ${sql.table(table)}`;
    for (let after: string | undefined = ''; after !== undefined;) {
      const page = sql<Found>`${all} where id > ${after} order by id limit ${sql.lit(ROWS_PER_PAGE)}`;
      const rows: Found[] = (await page.execute(this.backup)).rows;
      const last = rows.at(-1)?.id;
      if (last !== undefined) {
        const same = sql<Found>`${all} where id in (${sql.join(rows.map(({ id }) => id))})`;
        const found = await this.read((db) => same.execute(db));
        const byId = new Map(found.rows.map((row) => [row.id, row]));
        for (const row of rows) yield [row, byId.get(row.id)];
      }
      after = last;
    }
  }

  /** A token's use is noted once a day. */
  private async wasLeftBefore(moment: number): Promise<boolean> {
    const latest = await this.read((db) =>
      db
        .selectFrom('sessions')
        .selectAll()
        .orderBy('lastUsedAt', 'desc')
        .limit(1)
        .executeTakeFirst(),
    );
    return latest !== undefined && latest.lastUsedAt + DAY_MS < moment;
  }

  private async sawBackup(record: Row<'backups'> | undefined): Promise<boolean> {
    if (record) {
      const findRecord = (db: Db): Promise<unknown[]> =>
        db.selectFrom('backups').selectAll().where('createdAt', '=', record.createdAt).execute();
      return this.schemaVersion >= 3 && (await this.read(findRecord)).length > 0;
    }
    // A backup of schema 2 left no record, so the stream's counters must tell.
    for (const table of ['posts', 'comments', 'likes'] as const) {
      const last = await this.read((db) => lastSequence(db, table));
      const beyond = this.backup.selectFrom(table).select('sequence').where('sequence', '>', last);
      if (await beyond.limit(1).executeTakeFirst()) return false;
    }
    return true;
  }
}
