import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { Command } from 'commander';
import { description, version } from '../../../package.json';
import { DEFAULT_PORT, type Environment } from '../config/settings';
import { backUp, restore } from './backups';
import { publishCatalog, setModerator } from './maintain';
import { runDemo, serve } from './run';

const SETTINGS_HELP = `
Settings come from the environment, or from --settings. docs/server.md explains each.
  Every command but demo:  DATA_DIR, and optionally DATABASE_URL, REGION_FILE
  serve:                   PUBLIC_URL, GOOGLE_CLIENT_ID, and optionally PORT (${DEFAULT_PORT}),
                           HOST (127.0.0.1), TRUST_PROXY, CONTACT_EMAIL, AUTHOR_SITE_URL,
                           MAPBOX_TOKEN, MAPBOX_PHONE_TOKEN, OIDC_ISSUER, LOG_LEVEL,
                           APPLE_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256`;

export const program = new Command('nature-guide')
  .description(description)
  .version(version)
  .option('--settings <file>', 'read NAME=value lines from a file; the environment wins over it')
  .configureHelp({ showGlobalOptions: true })
  .showHelpAfterError('Run "nature-guide --help" to see the commands.')
  .addHelpText('afterAll', SETTINGS_HELP);

function environment(): Environment {
  const { settings } = program.opts<{ settings?: string }>();
  // TextDecoder drops the byte-order mark that some editors add.
  const fromFile = settings ? parseEnv(new TextDecoder().decode(readFileSync(settings))) : {};
  return { ...fromFile, ...process.env };
}

program
  .command('demo')
  .description(
    'Run the whole product with no keys: a sample catalog, sample posts and a local sign-in page. Its data is kept apart, in DATA_DIR/demo or ./data/demo.',
  )
  .option(
    '--lan',
    'let in other devices on this network, any of which can sign in as the moderator',
  )
  .action(({ lan }: { lan?: boolean }) => runDemo(environment(), lan));

program
  .command('serve')
  .description('Run the real server, with Google sign-in. It starts empty.')
  .action(() => serve(environment()));

program
  .command('import')
  .argument('<dir>', 'a folder laid out as docs/catalog.md describes, or "catalog" for the sample')
  .description(
    'Publish, update or retire outings and species, all or nothing. The server may be running.',
  )
  .action((directory: string) => publishCatalog(environment(), directory));

program
  .command('moderator')
  .argument('<profile-id>', "shown in the app's Settings to the person who is signed in")
  .option('--remove', 'make the moderator an explorer again')
  .description('Appoint or remove a moderator. The server may be running.')
  .action((id: string, { remove }: { remove?: boolean }) =>
    setModerator(environment(), id, !remove),
  );

program
  .command('backup')
  .argument('<file>', 'the tar file to make')
  .description(
    'Save the database and the photos as they are at one moment. The server may be running.',
  )
  .action((file: string) => backUp(environment(), file));

program
  .command('restore')
  .argument('<file>', 'a file that "backup" made')
  .option(
    '--carry-over <from>',
    'the folder or PostgreSQL address of the data that this replaces, whose later deletions, hidings and suspensions stay in force (default: DATA_DIR.old)',
  )
  .option('--no-carry-over', 'bring back all that the backup holds')
  .description(
    'Unpack a backup into an empty DATA_DIR and, with DATABASE_URL, an empty database. Everyone is signed out.',
  )
  .action((file: string, { carryOver }: { carryOver?: string | false }) =>
    restore(environment(), file, carryOver),
  );
