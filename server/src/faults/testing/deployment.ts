import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { bundleServer } from '../../../../scripts/bundle-server';
import type { Environment } from '../../config/settings';
import type { EngineName } from '../../db/engine';
import { startIssuer } from '../../demo/issuer';
import { createClient, type Client } from '../../testing/client';
import { createDatabase, type ScratchDatabase } from '../../testing/databases';
import { signInAt, type Person } from '../../testing/server';
import { startCommand, type Ended, type Running } from './command';

export interface ServerProcess extends Running {
  url: string;
  guest: Client;
  signIn(sub?: string): Promise<Person>;
}

/** What an operator has: the command, and settings that name an empty database. */
export interface Deployment {
  env: ScratchDatabase['env'] & Environment;
  start(args: string[], changes?: Environment): Running;
  run(args: string[], changes?: Environment): Promise<Ended>;
  serve(changes?: Environment): Promise<ServerProcess>;
}

/** Whatever the deployment starts or stores is gone when the test ends. */
export async function deploy(program: string, engine: EngineName): Promise<Deployment> {
  const issuer = await startIssuer();
  const database = await createDatabase(engine);
  const started: Running[] = [];
  onTestFinished(async () => {
    await Promise.all(started.map((running) => running.stop('SIGKILL')));
    await Promise.all([issuer.close(), database.remove()]);
  });
  const env = {
    ...database.env,
    PORT: '0',
    PUBLIC_URL: 'https://nature.example.org',
    CONTACT_EMAIL: 'hello@example.org',
    GOOGLE_CLIENT_ID: issuer.clientId,
    OIDC_ISSUER: issuer.url,
  };
  const start: Deployment['start'] = (args, changes) => {
    const running = startCommand(program, args, { ...env, ...changes });
    started.push(running);
    return running;
  };
  return {
    env,
    start,
    run: (args, changes) => start(args, changes).ended,
    async serve(changes) {
      const running = start(['serve'], changes);
      const [url] = await running.printed(/http:\/\/127\.0\.0\.1:\d+(?=")/);
      await running.printed(/"Ready"/);
      const signIn = (sub: string = randomUUID()): Promise<Person> => signInAt(url, issuer, sub);
      return { ...running, url, guest: createClient(url), signIn };
    },
  };
}

/** Bundles the command for the tests of one file, as the build does. */
export function useCommand(): (engine?: EngineName) => Promise<Deployment> {
  let program: string;
  beforeAll(async () => void (program = await bundleServer(`test-${randomUUID()}`)));
  afterAll(() => rm(dirname(program), { recursive: true }));
  return (engine = 'sqlite') => deploy(program, engine);
}
