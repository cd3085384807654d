import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { withThousands } from '@nature-guide/contract';
import pluralize from 'pluralize';
import type { CarryOverReport } from '../backup/carry-over';
import { createBackup, type BackupSummary } from '../backup/create';
import { restoreBackup } from '../backup/restore';
import { readStorageSettings, type Environment } from '../config/settings';
import { SetupError } from '../config/setup-error';
import { sqliteFile } from '../db/sqlite';
import { requireExistingData, requireServerUser, withStorage } from './data-folder';
import { runLongTask } from './long-task';

const MISSING_FILES_NAMED = 6;

const counted = (count: number, noun: string): string =>
  `${withThousands(count)} ${pluralize(noun, count)}`;

const listed = (heading: string, lines: string[]): string => [heading, ...lines].join('\n  ');

/** A stray loss must not stop old backups from being pruned. The loss of a whole disk must. */
function reportMissingFiles({ missingFiles, photoFileCount }: BackupSummary): void {
  const { size } = missingFiles;
  if (size === 0) return;
  const heading = `DATA_DIR lacks ${counted(size, 'photo file')}, which an earlier backup may hold:`;
  const named = [...missingFiles].slice(0, MISSING_FILES_NAMED);
  console.warn(listed(heading, size > named.length ? [...named, '…'] : named));
  if (size > MISSING_FILES_NAMED && size > photoFileCount / 2) {
    throw new SetupError('That is most of them. Check the disk, and keep your earlier backups.');
  }
}

export async function backUp(environment: Environment, file: string): Promise<void> {
  requireExistingData(environment);
  const summary = await runLongTask((task) =>
    withStorage(environment, (storage) => createBackup(storage, resolve(file), task)),
  );
  const photos = counted(summary.photoCount, 'photo');
  console.log(`Saved the database and ${photos} in ${resolve(file)}.`);
  reportMissingFiles(summary);
}

function reportCarryOver({ carried, undone, problem }: CarryOverReport): void {
  const counts = Object.entries(carried).map(([kind, count]) => `${kind}: ${count}`);
  if (counts.length > 0)
    console.log(listed('Carried over from the data that it replaces:', counts));
  else if (undone.length === 0) console.log('The data that it replaces had nothing to carry over.');
  if (undone.length === 0) return;
  if (problem) console.warn(`The data that it replaces could not be used in full: ${problem}.`);
  const heading =
    'What was taken away after the backup has come back. These changes since then are undone:';
  console.warn(listed(heading, undone));
  console.warn(
    'If you have later data, restore again with --carry-over. If not, ask moderators and members to make them again.',
  );
}

export async function restore(
  environment: Environment,
  file: string,
  carryOver: string | false | undefined,
): Promise<void> {
  const settings = readStorageSettings(environment);
  const { dataDir, databaseUrl } = settings;
  const setAside = `${dataDir}.old`;
  const isSetAside = !databaseUrl && existsSync(sqliteFile(setAside));
  const carryOverFrom = (carryOver ?? (isSetAside && setAside)) || undefined;
  requireServerUser(dataDir, setAside, ...(existsSync(dataDir) ? [] : [file]));

  const summary = await runLongTask((task) =>
    restoreBackup(settings, resolve(file), { ...task, carryOverFrom }),
  );
  console.log(`Restored the backup of ${summary.createdAt} into ${dataDir}.`);
  reportCarryOver(summary);
  console.log('Every token has ended, so everyone signs in again. Start the server.');
}
