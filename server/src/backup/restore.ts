import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { StorageSettings } from '../config/settings';
import { SetupError } from '../config/setup-error';
import { errorCode } from '../db/errors';
import { SCHEMA_VERSION } from '../db/migrate';
import { sqliteFile } from '../db/sqlite';
import { mediaFolder, openStorage } from '../db/storage';
import type { Db } from '../db/tables';
import { DEMO_MARK } from '../demo/folder';
import { removeDueFiles } from '../media/removal';
import { unpackArchive } from './archive';
import { carryOver, type CarryOverReport } from './carry-over';
import { openReplaced } from './carry-over/replaced';
import {
  BACKUP_VERSION,
  MANIFEST_FILE,
  manifestSchema,
  POSTGRES_DUMP_FILE,
  type Manifest,
} from './format';
import { runPostgresTool } from './postgres-tools';
import type { Task } from './task';

const STAGING_FOLDER = 'restoring';

export interface RestoreOptions extends Task {
  /** The data that the backup replaces: its folder, or its PostgreSQL address. */
  carryOverFrom?: string | undefined;
}

export type RestoreSummary = Manifest & CarryOverReport;

/** While it is there, the database may hold tokens and deleted things that a restore would end. */
export const unfinishedRestoreFolder = (dataDir: string): string => join(dataDir, STAGING_FOLDER);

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

const readManifest = (folder: string): Promise<Manifest | undefined> =>
  readFile(join(folder, MANIFEST_FILE), 'utf8')
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch(() => undefined);

async function unpack(
  file: string,
  { dataDir, databaseUrl }: StorageSettings,
  { signal, onProgress }: Task,
): Promise<Manifest> {
  const damaged = new SetupError(`${file} is damaged, or is not a file that "backup" made.`);
  let manifest: Manifest | undefined;
  let fileCount = 0;
  try {
    for await (fileCount of unpackArchive(file, dataDir)) {
      signal?.throwIfAborted();
      manifest ??= await readManifest(dataDir);
      if (!manifest) continue;
      checkFit(manifest, databaseUrl);
      onProgress?.(fileCount, manifest.fileCount);
    }
  } catch (error) {
    throw /^(TAR|Z)_/.test(errorCode(error)) ? damaged : error;
  }
  if (manifest?.fileCount !== fileCount) throw damaged;
  return manifest;
}

async function loadPostgres(databaseUrl: string, dump: string, { signal }: Task): Promise<void> {
  try {
    await runPostgresTool('pg_restore', databaseUrl, ['--single-transaction', dump], signal);
  } catch (error) {
    const { message } = error as Error;
    if (!message.includes('already exists')) throw error;
    throw new SetupError(
      'The database is not empty. Set DATABASE_URL to a new one: a restore overwrites nothing.',
    );
  }
}

/** Migrates the restored database, and takes out of it what must not come back. */
async function bringUpToDate(
  staged: StorageSettings,
  { createdAt }: Manifest,
  replaced?: Db,
): Promise<CarryOverReport> {
  const storage = await openStorage(staged);
  try {
    const report = await carryOver(storage, Date.parse(createdAt), replaced);
    await storage.write(async (tx) => {
      await tx.deleteFrom('sessions').execute();
      // The backup's own hold is in the snapshot, and would keep deleted photos on disk.
      await tx.deleteFrom('photoHolds').execute();
      await tx.deleteFrom('notices').execute();
    });
    await removeDueFiles(storage);
    return report;
  } finally {
    await storage.close();
  }
}

async function prepareStaging(dataDir: string): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  // A disk of its own has a lost+found, and a restore that was killed leaves its staging folder.
  if ((await readdir(dataDir)).some((name) => name !== 'lost+found' && name !== STAGING_FOLDER)) {
    throw new SetupError(
      `${dataDir} is not empty. Move it to ${dataDir}.old first: a restore overwrites nothing.`,
    );
  }
  const staging = unfinishedRestoreFolder(dataDir);
  await rm(staging, { recursive: true, force: true });
  await mkdir(mediaFolder(staging), { recursive: true, mode: 0o700 });
}

/** Overwrites nothing, ends every token, and leaves nothing behind when it refuses. */
export async function restoreBackup(
  settings: StorageSettings,
  file: string,
  { carryOverFrom, ...task }: RestoreOptions = {},
): Promise<RestoreSummary> {
  const { dataDir, databaseUrl } = settings;
  const staging = unfinishedRestoreFolder(dataDir);
  const staged = { ...settings, dataDir: staging };
  const replaced = carryOverFrom ? await openReplaced(carryOverFrom) : undefined;
  // PostgreSQL is not staged, so from its loading to the end, the folder keeps a server off it.
  let isHalfDone = databaseUrl !== null && existsSync(staging);
  try {
    await prepareStaging(dataDir);
    task.onStep?.(`Unpacking ${basename(file)}.`);
    const manifest = await unpack(file, staged, task);
    task.onStep?.('Setting up the database.');
    if (databaseUrl) {
      await loadPostgres(databaseUrl, join(staging, POSTGRES_DUMP_FILE), task);
      isHalfDone = true;
    }
    const report = await bringUpToDate(staged, manifest, replaced);
    const parts = [join(staging, DEMO_MARK), mediaFolder(staging), sqliteFile(staging)];
    for (const part of parts.filter((path) => existsSync(path))) {
      await rename(part, join(dataDir, basename(part)));
    }
    isHalfDone = false;
    return { ...manifest, ...report };
  } finally {
    await replaced?.destroy();
    if (!isHalfDone) await rm(staging, { recursive: true, force: true });
  }
}
