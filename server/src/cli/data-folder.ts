import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { readStorageSettings, type Environment } from '../config/settings';
import { SetupError } from '../config/setup-error';
import { sqliteFile } from '../db/sqlite';
import { mediaFolder, openStorage, type Storage } from '../db/storage';
import { isDemoFolder } from '../demo/folder';

export async function withStorage<Result>(
  environment: Environment,
  work: (storage: Storage) => Promise<Result>,
): Promise<Result> {
  const storage = await openStorage(readStorageSettings(environment));
  try {
    return await work(storage);
  } finally {
    await storage.close();
  }
}

/** Opening a mistyped DATA_DIR would make a new one, and then import into that, or back up nothing. */
export function requireExistingData(environment: Environment): void {
  const { dataDir, databaseUrl } = readStorageSettings(environment);
  if (existsSync(databaseUrl ? mediaFolder(dataDir) : sqliteFile(dataDir))) return;
  const demoDir = join(dataDir, 'demo');
  const advice = isDemoFolder(demoDir)
    ? `For the demo, set DATA_DIR to ${demoDir}.`
    : 'Use the same DATA_DIR and DATABASE_URL as the server, and start a new server once first.';
  throw new SetupError(`No server's data is in ${dataDir}. ${advice}`);
}

/**
 * What a command writes is private to its user, so a server that runs as another could not use it.
 * The server's user is taken to be the first owner of these paths who is not root.
 */
export function requireServerUser(dataDir: string, ...otherPaths: string[]): void {
  for (const path of [dataDir, ...otherPaths].filter(existsSync)) {
    const { uid } = statSync(path);
    if (uid === 0) continue;
    if (uid === process.getuid?.()) return;
    throw new SetupError(
      `${path} belongs to another user (id ${uid}), who could not use what this would write. ` +
        `Run it as the server's user, with ${dataDir} made and owned by that user.`,
    );
  }
}
