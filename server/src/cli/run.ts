import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { APP_NAME } from '@nature-guide/contract';
import { buildApp } from '../app';
import { unfinishedRestoreFolder } from '../backup/restore';
import { readSettings, type Environment } from '../config/settings';
import { SetupError } from '../config/setup-error';
import { isDemoFolder } from '../demo/folder';
import { startDemo } from '../demo/start';

const GRACE_MS = 25_000;

/** Lets requests finish. A repeated signal changes nothing: under npm, one Ctrl-C arrives twice. */
async function closeOnSignal(close: () => Promise<void>): Promise<void> {
  await new Promise((stop) => process.on('SIGTERM', stop).on('SIGINT', stop));
  setTimeout(() => {
    console.error(`Stopped with work unfinished after ${GRACE_MS / 1000} s.`);
    process.exit(1);
  }, GRACE_MS).unref();
  await close();
}

export async function serve(environment: Environment): Promise<void> {
  const settings = readSettings(environment);
  const { dataDir, host, port, publicUrl } = settings;
  if (isDemoFolder(dataDir)) {
    throw new SetupError(
      `${dataDir} holds the demo's data. Give the real server its own DATA_DIR.`,
    );
  }
  if (existsSync(unfinishedRestoreFolder(dataDir))) {
    throw new SetupError(
      `A restore into ${dataDir} has not finished. Run it again (with PostgreSQL, into an empty database).`,
    );
  }
  const { app, context } = await buildApp(settings);
  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw error;
  }
  const closed = closeOnSignal(async () => {
    app.log.info('Stopping');
    await app.close();
  });
  app.log.info({ publicUrl, dataDir, database: context.engine }, 'Ready');
  if (!settings.contactEmail) {
    app.log.warn('CONTACT_EMAIL is not set, so the contact page gives people no address.');
  }
  await closed;
}

export async function runDemo(environment: Environment, lan?: boolean): Promise<void> {
  const dataDir = resolve(environment.DATA_DIR?.trim() || 'data', 'demo');
  console.log('Starting the demo.');
  const demo = await startDemo({ dataDir, lan, environment });
  const closed = closeOnSignal(demo.close);
  console.log(`
${APP_NAME} is running at ${demo.url}

Sign in as a sample explorer, naturalist or moderator. Post from a private window to see it arrive live.
The demo's data is in ${dataDir}. Delete that folder to start afresh. Ctrl-C stops.`);
  await closed;
}
