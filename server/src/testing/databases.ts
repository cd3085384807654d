import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import pg from 'pg';
import type { EngineName } from '../db/engine';
import type { Db } from '../db/tables';

const { TEST_DATABASE_URL } = process.env;

export const ENGINES: EngineName[] = TEST_DATABASE_URL ? ['sqlite', 'postgres'] : ['sqlite'];

export interface ScratchDatabase {
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder, and on PostgreSQL an empty database beside it. */
export async function createDatabase(engine: EngineName): Promise<ScratchDatabase> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'nature-guide-'));
  const removeFolder = (): Promise<void> => rm(DATA_DIR, { recursive: true, force: true });
  if (engine === 'sqlite') return { env: { DATA_DIR }, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(TEST_DATABASE_URL ?? '');
  url.pathname = name;
  await administer(`create database ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      await administer(`drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}

/** Every row of every table, as JSON in a fixed order. */
export async function dumpTables(db: Db): Promise<Record<string, string[]>> {
  const dump: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    dump[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return dump;
}
