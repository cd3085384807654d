import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { StorageSettings } from '../config/settings';
import type { EngineName, Listener } from './engine';
import { migrate } from './migrate';
import type { Notice } from './notices';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Db } from './tables';
import { createWriter, type Write } from './writer';

/** The database and the media folder: all that a command needs. */
export interface Storage {
  settings: StorageSettings;
  engine: EngineName;
  /** For reading, and never from inside a write. */
  db: Db;
  write: Write;
  mediaDir: string;
  /** Hears this process's notices, and after `listen` those of the others too. */
  onNotice(hear: (notice: Notice) => void): void;
  listen(): Promise<Listener>;
  close(): Promise<void>;
}

export const mediaFolder = (dataDir: string): string => join(dataDir, 'media');

/** Opens the database, and brings it up to this release's version. */
export async function openStorage(settings: StorageSettings): Promise<Storage> {
  const { dataDir, databaseUrl } = settings;
  const mediaDir = mediaFolder(dataDir);
  await mkdir(mediaDir, { recursive: true, mode: 0o700 });
  const engine = databaseUrl ? openPostgres(databaseUrl) : openSqlite(dataDir);
  const hearers: ((notice: Notice) => void)[] = [];
  const hear = (notice: Notice): void => hearers.forEach((hearer) => hearer(notice));
  const { write, idle } = createWriter(engine, hear);
  const close = (): Promise<void> => idle().then(() => engine.db.destroy());

  try {
    await write((tx) => migrate(tx, engine.name, settings.region));
  } catch (error) {
    await close();
    throw error;
  }
  return {
    settings,
    engine: engine.name,
    db: engine.db,
    write,
    mediaDir,
    onNotice: (hearer) => void hearers.push(hearer),
    listen: () => engine.listen(hear),
    close,
  };
}
