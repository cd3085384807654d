import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join, relative } from 'node:path';
import { picturesFolder } from '../catalog/pictures';
import { SetupError } from '../config/setup-error';
import { SCHEMA_VERSION } from '../db/migrate';
import type { Storage } from '../db/storage';
import { DEMO_MARK, isDemoFolder } from '../demo/folder';
import { HOUR_MS } from '../http/limits';
import { photoFiles, removeStaleFolders } from '../media/files';
import { withPhotoFilesKept } from '../media/holds';
import { writeArchive, type ArchivedFile } from './archive';
import { BACKUP_VERSION, MANIFEST_FILE, type Manifest } from './format';
import { snapshotDatabase } from './snapshot';
import type { Task } from './task';

const STAGING_PREFIX = 'unfinished-nature-guide-backup-';
// Under a day, so that a nightly backup clears up after one that was killed the night before.
const ABANDONED_MS = 20 * HOUR_MS;

export interface BackupSummary {
  photoCount: number;
  photoFileCount: number;
  /** Files that the database knows of and the media folder lacks. All else is saved. */
  missingFiles: Set<string>;
}

async function catalogPictures(mediaDir: string): Promise<string[]> {
  const folder = picturesFolder(mediaDir);
  const names = existsSync(folder) ? await readdir(folder) : [];
  // An import in progress has half-written files under other names.
  return names.filter((name) => /^\w+\.jpg$/.test(name)).map((name) => join(folder, name));
}

async function save(
  storage: Storage,
  staging: string,
  file: string,
  { signal, onStep, onProgress }: Task,
): Promise<BackupSummary> {
  const { engine, mediaDir, write } = storage;
  const { dataDir } = storage.settings;
  const createdAt = Date.now();
  await write((tx) => tx.insertInto('backups').values({ createdAt }).execute());

  // The database comes first: files are on disk before the rows that name them, and never change.
  onStep?.('Copying the database.');
  const snapshot = await snapshotDatabase(storage, staging, signal);
  const others = await catalogPictures(mediaDir);
  if (isDemoFolder(dataDir)) others.push(join(dataDir, DEMO_MARK));
  const missingFiles = new Set<string>();
  let photoFileCount = 0;
  for (const id of snapshot.photoIds) {
    for (const path of photoFiles(mediaDir, id)) {
      photoFileCount++;
      if (!existsSync(path)) missingFiles.add(path);
    }
  }

  const staged = [join(staging, MANIFEST_FILE), snapshot.file] as const;
  const manifest: Manifest = {
    version: BACKUP_VERSION,
    engine,
    schemaVersion: SCHEMA_VERSION,
    createdAt: new Date(createdAt).toISOString(),
    fileCount: staged.length + others.length + photoFileCount - missingFiles.size,
  };
  await writeFile(staged[0], JSON.stringify(manifest));

  let filesDone = 0;
  function* from(folder: string, sources: readonly string[]): Generator<ArchivedFile> {
    for (const source of sources.filter((path) => !missingFiles.has(path))) {
      yield { name: relative(folder, source), source };
      onProgress?.(++filesDone, manifest.fileCount);
    }
  }
  function* files(): Generator<ArchivedFile> {
    yield* from(staging, staged);
    yield* from(dataDir, others);
    for (const id of snapshot.photoIds) yield* from(dataDir, photoFiles(mediaDir, id));
  }
  onStep?.(`Writing ${basename(file)}.`);
  const unfinished = join(staging, 'archive');
  await writeArchive(unfinished, files(), { gzip: /\.t?gz$/.test(file), signal });
  await rename(unfinished, file);
  return { photoCount: snapshot.photoIds.length, photoFileCount, missingFiles };
}

/** The file appears only once it is whole and on disk. */
export async function createBackup(
  storage: Storage,
  file: string,
  task: Task = {},
): Promise<BackupSummary> {
  const folder = dirname(file);
  if (existsSync(file))
    throw new SetupError(`${file} exists already. Give the name of a new file.`);
  if (!existsSync(folder)) throw new SetupError(`There is no folder ${folder}.`);
  // In a shared folder, what another user left cannot be removed, and is no reason to stop.
  await removeStaleFolders(folder, Date.now() - ABANDONED_MS, STAGING_PREFIX).catch(
    () => undefined,
  );
  const staging = await mkdtemp(join(folder, STAGING_PREFIX));
  try {
    return await withPhotoFilesKept(storage, () => save(storage, staging, file, task));
  } finally {
    await rm(staging, { recursive: true });
  }
}
