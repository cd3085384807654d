import { existsSync } from 'node:fs';
import { idSchema } from '@nature-guide/contract/schemas';
import { findProfile, setRole } from '../accounts/profiles';
import { importCatalog, type ImportSummary } from '../catalog/import';
import { PACKAGED } from '../config/paths';
import { readStorageSettings, type Environment } from '../config/settings';
import { SetupError } from '../config/setup-error';
import { sqliteFile } from '../db/sqlite';
import { requireExistingData, requireServerUser, withStorage } from './data-folder';

const tally = ({ added, updated, unchanged }: ImportSummary['outings']): string =>
  `${added} added, ${updated} updated, ${unchanged} unchanged`;

export function publishCatalog(environment: Environment, directory: string): Promise<void> {
  const isSample = directory === 'catalog' && !existsSync(directory);
  const { dataDir, databaseUrl } = readStorageSettings(environment);
  requireExistingData(environment);
  requireServerUser(dataDir);
  return withStorage(environment, async (storage) => {
    const { outings, species, skippedFiles } = await importCatalog(
      storage,
      isSample ? PACKAGED.catalog : directory,
    );
    for (const file of skippedFiles) console.log(`Skipped ${file}: it is not a JSON file.`);
    console.log(`Imported into ${databaseUrl ? 'PostgreSQL' : sqliteFile(dataDir)}.`);
    console.log(`Outings: ${tally(outings)}.\nSpecies: ${tally(species)}.`);
  });
}

export function setModerator(
  environment: Environment,
  id: string,
  isModerator: boolean,
): Promise<void> {
  requireExistingData(environment);
  return withStorage(environment, async (storage) => {
    const { data: profileId } = idSchema.safeParse(id.trim());
    const profile = profileId && (await findProfile(storage.db, profileId));
    if (!profile) {
      throw new SetupError(
        'No profile has that id. The person finds theirs in Settings, once signed in.',
      );
    }
    if (isModerator && profile.suspended) {
      throw new SetupError(
        'That person is suspended. Have a moderator lift that first, in People.',
      );
    }
    const isChange = (profile.role === 'moderator') !== isModerator;
    if (isChange) await setRole(storage, profile.id, isModerator ? 'moderator' : 'explorer');
    const change = isModerator ? 'is now' : 'is no longer';
    const asBefore = isModerator ? 'is already' : 'is not';
    // Quoted, so that control characters in a name do not reach the terminal.
    console.log(
      `${JSON.stringify(profile.displayName)} ${isChange ? change : asBefore} a moderator.`,
    );
  });
}
