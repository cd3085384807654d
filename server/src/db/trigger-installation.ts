import { sql, type RawBuilder } from 'kysely';
import { COUNTED_NAMINGS, settlePosts } from './answer-rules';
import type { EngineName } from './engine';
import type { Db } from './tables';
import { TRIGGERS, type Trigger } from './triggers';

/** Triggers that an earlier release installed, and this one does not. */
const RETIRED = ['commentChanged', 'postRemoved'];

function definition(
  { name, event, when, statements }: Trigger,
  engine: EngineName,
): RawBuilder<unknown>[] {
  const head = sql.raw(
    `create trigger "${name}" after ${event} for each row ${when ? `when (${when})` : ''}`,
  );
  const body = sql.join(
    statements.map((statement) => (typeof statement === 'string' ? sql.raw(statement) : statement)),
    sql`;\n`,
  );
  if (engine === 'sqlite') return [sql`${head} begin ${body}; end`];
  return [
    sql`create function ${sql.id(name)}() returns trigger language plpgsql
      as $$ begin ${body}; return null; end $$`,
    sql`${head} execute function ${sql.id(name)}()`,
  ];
}

export async function dropTriggers(tx: Db, engine: EngineName): Promise<void> {
  for (const name of [...RETIRED, ...TRIGGERS.map((trigger) => trigger.name)]) {
    const drop =
      engine === 'sqlite'
        ? sql`drop trigger if exists ${sql.id(name)}`
        : sql`drop function if exists ${sql.id(name)} cascade`;
    await drop.execute(tx);
  }
  await sql`drop view if exists namings`.execute(tx);
}

/** Installs today's triggers, and brings the posts that have answers into line with their rules. */
export async function installTriggers(tx: Db, engine: EngineName): Promise<void> {
  const statements = [
    sql`create view namings as ${COUNTED_NAMINGS}`,
    ...settlePosts(
      sql`id in (select "postId" from comments where "isAnswer" or "speciesTagId" is not null)`,
    ),
    ...TRIGGERS.flatMap((trigger) => definition(trigger, engine)),
  ];
  for (const statement of statements) await statement.execute(tx);
}
