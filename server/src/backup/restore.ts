import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import * as tar from 'tar';
import type { StorageSettings } from '../config/settings';
import { SetupError } from '../config/setup-error';
import { errorCode } from '../db/errors';
import { SCHEMA_VERSION } from '../db/migrate';
import { sqliteFile } from '../db/sqlite';
import { mediaFolder, openStorage } from '../db/storage';
import { DEMO_MARK } from '../demo/folder';
import {
  BACKUP_VERSION,
  MANIFEST_FILE,
  manifestSchema,
  POSTGRES_DUMP_FILE,
  type Manifest,
} from './format';
import { runPostgresTool } from './postgres-tools';

const STAGING_FOLDER = 'restoring';

async function unpack(file: string, staging: string): Promise<Manifest> {
  const damaged = new SetupError(`${file} is damaged, or is not a file that "backup" made.`);
  let fileCount = 0;
  await tar
    .extract({
      file,
      cwd: staging,
      strict: true,
      preserveOwner: false,
      filter: (_path, entry) => 'type' in entry && entry.type === 'File',
      onReadEntry: () => fileCount++,
    })
    .catch((error: unknown) => {
      throw /^(TAR|Z)_/.test(errorCode(error)) ? damaged : error;
    });
  const manifest = await readFile(join(staging, MANIFEST_FILE), 'utf8')
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch(() => undefined);
  if (manifest?.fileCount !== fileCount) throw damaged;
  return manifest;
}

function checkFit({ version, schemaVersion, engine }: Manifest, databaseUrl: string | null): void {
  if (version > BACKUP_VERSION || schemaVersion > SCHEMA_VERSION) {
    throw new SetupError(
      'This backup is from a newer release. Upgrade nature-guide, then restore it.',
    );
  }
  if (engine === 'postgres' && !databaseUrl) {
    throw new SetupError('This backup is of PostgreSQL. Set DATABASE_URL to an empty database.');
  }
  if (engine === 'sqlite' && databaseUrl) {
    throw new SetupError('This backup is of SQLite. Unset DATABASE_URL to restore it.');
  }
}

async function loadPostgres(databaseUrl: string, dump: string): Promise<void> {
  try {
    await runPostgresTool('pg_restore', databaseUrl, ['--single-transaction', dump]);
  } catch (error) {
    const { message } = error as Error;
    if (!message.includes('already exists')) throw error;
    throw new SetupError(
      'The database is not empty. Set DATABASE_URL to a new one: a restore overwrites nothing.',
    );
  }
}

/** Overwrites nothing, and leaves nothing behind when it refuses. */
export async function restoreBackup(settings: StorageSettings, file: string): Promise<Manifest> {
  const { dataDir, databaseUrl } = settings;
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  // A disk of its own has a lost+found, and a restore that was killed leaves its staging folder.
  if ((await readdir(dataDir)).some((name) => name !== 'lost+found' && name !== STAGING_FOLDER)) {
    throw new SetupError(
      `${dataDir} is not empty. Move it aside first: a restore overwrites nothing.`,
    );
  }
  const staging = join(dataDir, STAGING_FOLDER);
  await rm(staging, { recursive: true, force: true });
  await mkdir(mediaFolder(staging), { recursive: true, mode: 0o700 });
  try {
    const manifest = await unpack(file, staging);
    checkFit(manifest, databaseUrl);
    if (databaseUrl) await loadPostgres(databaseUrl, join(staging, POSTGRES_DUMP_FILE));
    const parts = [join(staging, DEMO_MARK), mediaFolder(staging), sqliteFile(staging)];
    for (const part of parts.filter((path) => existsSync(path))) {
      await rename(part, join(dataDir, basename(part)));
    }
    // The backup's own hold is in the snapshot, and would keep deleted photos on disk.
    const storage = await openStorage(settings);
    await storage.write((tx) => tx.deleteFrom('photoHolds').execute()).finally(storage.close);
    return manifest;
  } finally {
    await rm(staging, { recursive: true });
  }
}
