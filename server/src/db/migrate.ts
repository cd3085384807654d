import type { Region } from '@nature-guide/contract';
import { SetupError } from '../config/setup-error';
import type { EngineName } from './engine';
import { createTables } from './migrations/001-tables';
import { createTriggers } from './migrations/002-triggers';
import { addAnswersAndEdits } from './migrations/003-answers-and-edits';
import type { Db } from './tables';
import { dropTriggers, installTriggers } from './trigger-installation';

/** A migration's version is its place here, from 1. One that has been released is never edited. */
const MIGRATIONS: ((tx: Db, engine: EngineName, region: Region) => Promise<void>)[] = [
  createTables,
  createTriggers,
  addAnswersAndEdits,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/**
 * Runs inside a write, whose lock keeps servers that start together from migrating twice.
 * Migrations run with no triggers, and today's are installed after the last one.
 */
export async function migrate(tx: Db, engine: EngineName, region: Region): Promise<void> {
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
  if (found === SCHEMA_VERSION) return;
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < found) continue;
    await dropTriggers(tx, engine);
    await migration(tx, engine, region);
    await tx
      .insertInto('migrations')
      .values({ version: index + 1, appliedAt: Date.now() })
      .execute();
  }
  await installTriggers(tx, engine);
}
