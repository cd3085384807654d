import { createWriteStream, existsSync } from 'node:fs';
import { copyFile, mkdtemp, readdir, rename, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, dirname, join, relative } from 'node:path';
import { pipeline } from 'node:stream/promises';
import * as tar from 'tar';
import { picturesFolder } from '../catalog/pictures';
import { SetupError } from '../config/setup-error';
import { SCHEMA_VERSION } from '../db/migrate';
import { mediaFolder, type Storage } from '../db/storage';
import { DEMO_MARK, isDemoFolder } from '../demo/folder';
import { photoFiles } from '../media/files';
import { withPhotoFilesKept } from '../media/holds';
import { BACKUP_VERSION, MANIFEST_FILE, type Manifest } from './format';
import { snapshotDatabase } from './snapshot';

export interface BackupSummary {
  photoCount: number;
  /** Files that the database knows of and the media folder lacks. All else is saved. */
  missingFiles: string[];
}

async function catalogPictures(mediaDir: string): Promise<string[]> {
  const folder = picturesFolder(mediaDir);
  const names = existsSync(folder) ? await readdir(folder) : [];
  // An import in progress has half-written files under other names.
  return names.filter((name) => /^\w+\.jpg$/.test(name)).map((name) => join(folder, name));
}

async function writeArchive(
  storage: Storage,
  staging: string,
  file: string,
  gzip: boolean,
): Promise<BackupSummary> {
  const {
    engine,
    mediaDir,
    settings: { dataDir },
  } = storage;
  const createdAt = new Date().toISOString();
  // The database comes first: files are on disk before the rows that name them, and never change.
  const snapshot = await snapshotDatabase(storage, staging);
  const photos = snapshot.photoIds.flatMap((id) => photoFiles(mediaDir, id));
  const missingFiles = photos.filter((path) => !existsSync(path));
  const missing = new Set(missingFiles);
  const media = [...photos, ...(await catalogPictures(mediaDir))].filter(
    (path) => !missing.has(path),
  );

  await symlink(mediaDir, mediaFolder(staging), 'junction');
  const entries = [basename(snapshot.file), ...media.map((path) => relative(dataDir, path))];
  if (isDemoFolder(dataDir)) {
    await copyFile(join(dataDir, DEMO_MARK), join(staging, DEMO_MARK));
    entries.push(DEMO_MARK);
  }
  const manifest: Manifest = {
    version: BACKUP_VERSION,
    engine,
    schemaVersion: SCHEMA_VERSION,
    createdAt,
    fileCount: entries.length + 1,
  };
  await writeFile(join(staging, MANIFEST_FILE), JSON.stringify(manifest));
  await pipeline(
    tar.create({ cwd: staging, gzip, portable: true, strict: true }, [MANIFEST_FILE, ...entries]),
    createWriteStream(file, { mode: 0o600, flush: true }),
  );
  return { photoCount: snapshot.photoIds.length, missingFiles };
}

/** The file appears only once it is whole and on disk. */
export async function createBackup(storage: Storage, file: string): Promise<BackupSummary> {
  if (existsSync(file))
    throw new SetupError(`${file} exists already. Give the name of a new file.`);
  if (!existsSync(dirname(file))) throw new SetupError(`There is no folder ${dirname(file)}.`);
  const staging = await mkdtemp(join(tmpdir(), 'nature-guide-backup-'));
  const unfinished = `${file}.${process.pid}.unfinished`;
  try {
    const summary = await withPhotoFilesKept(storage, () =>
      writeArchive(storage, staging, unfinished, /\.t?gz$/.test(file)),
    );
    await rename(unfinished, file);
    return summary;
  } finally {
    await rm(staging, { recursive: true });
    await rm(unfinished, { force: true });
  }
}
