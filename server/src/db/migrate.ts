import { SetupError } from '../config/setup-error';
import type { EngineName } from './engine';
import { createTables } from './migrations/001-tables';
import { createTriggers } from './migrations/002-triggers';
import type { Db } from './tables';

/** A migration's version is its place here, from 1. One that has been released is never edited. */
const MIGRATIONS: ((tx: Db, engine: EngineName) => Promise<void>)[] = [
  createTables,
  createTriggers,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Runs inside a write, whose lock keeps servers that start together from migrating twice. */
export async function migrate(tx: Db, engine: EngineName): Promise<void> {
  await tx.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('version', 'integer', (column) => column.primaryKey())
    .addColumn('appliedAt', 'bigint', (column) => column.notNull())
    .execute();
  const applied = await tx.selectFrom('migrations').select('version').execute();
  const found = Math.max(0, ...applied.map(({ version }) => version));
  if (found > SCHEMA_VERSION) {
    throw new SetupError(
      `The database is from a newer release (version ${found}; this release knows up to ` +
        `${SCHEMA_VERSION}), and has been left untouched. Upgrade nature-guide, or restore a backup.`,
    );
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < found) continue;
    await migration(tx, engine);
    await tx
      .insertInto('migrations')
      .values({ version: index + 1, appliedAt: Date.now() })
      .execute();
  }
}
