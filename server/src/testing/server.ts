import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import type { Profile, Role, SignInResult } from '@nature-guide/contract';
import type { FastifyInstance, RouteOptions } from 'fastify';
import type { z } from 'zod';
import { setRole } from '../accounts/profiles';
import { buildApp } from '../app';
import { readSettings, type Environment } from '../config/settings';
import type { EngineName } from '../db/engine';
import { startIssuer, type LocalIssuer } from '../demo/issuer';
import type { Context } from '../http/context';
import type { Limits } from '../http/limits';
import { createClient, type Client } from './client';
import { createDatabase } from './databases';

// So that no test depends on whether the web app has been built.
const ONE_PAGE_WEB_BUILD = fileURLToPath(new URL('web-build', import.meta.url));

export interface Person extends Client {
  id: string;
  token: string;
  profile: Profile;
}

export interface TestServer {
  url: string;
  app: FastifyInstance;
  context: Context;
  issuer: LocalIssuer;
  /** The variables that it was started with. */
  env: Environment;
  routes: RouteOptions[];
  guest: Client;
  signIn(who?: { role?: Role; name?: string; sub?: string }): Promise<Person>;
  close(): Promise<void>;
}

export interface ServerOptions {
  engine?: EngineName;
  env?: Environment;
  limits?: Partial<Limits>;
  webDir?: string;
  /** Uses that server's database, media folder and issuer, and leaves them when it closes. */
  sharing?: Pick<TestServer, 'env' | 'issuer'>;
}

/** Turns an answer that departs from its route's schema, or adds to it, into a 500. */
function checkAnswers(app: FastifyInstance): void {
  app.addHook('preSerialization', async ({ routeOptions }, { statusCode }, payload) => {
    const schemas = routeOptions.schema?.response as Record<number, z.ZodType> | undefined;
    if (!schemas || statusCode >= 400) return payload;
    const promised = JSON.stringify(schemas[statusCode]?.parse(payload));
    if (promised?.length !== JSON.stringify(payload).length) {
      throw new Error(`${routeOptions.url} answered with more than its schema allows.`);
    }
    return payload;
  });
}

/** Signs in by the real flow, at any server that trusts this issuer. */
export async function signInAt(url: string, issuer: LocalIssuer, sub: string): Promise<Person> {
  const guest = createClient(url);
  const { nonce, secret } = (await guest.post('/auth/start')).body;
  const idToken = await issuer.mintIdToken({ sub, nonce });
  const { status, body } = await guest.post('/auth/google', { idToken, secret });
  if (status !== 200) throw new Error(`Sign-in failed with ${status}.`);
  const { token, profile } = body as SignInResult;
  return { ...createClient(url, token), id: profile.id, token, profile };
}

/** The real server, on a port and a database of its own. */
export async function startServer(options: ServerOptions = {}): Promise<TestServer> {
  const { engine = 'sqlite', limits, sharing, webDir = ONE_PAGE_WEB_BUILD } = options;
  const issuer = sharing?.issuer ?? (await startIssuer());
  const database = sharing ? undefined : await createDatabase(engine);
  const env = {
    PUBLIC_URL: 'http://127.0.0.1',
    GOOGLE_CLIENT_ID: issuer.clientId,
    OIDC_ISSUER: issuer.url,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...(sharing ?? database)?.env,
    ...options.env,
  };
  const routes: RouteOptions[] = [];
  const settings = { ...readSettings(env), webDir };
  const { app, context } = await buildApp(settings, {
    limits,
    prepare: (root) => checkAnswers(root.addHook('onRoute', (route) => void routes.push(route))),
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    app,
    context,
    issuer,
    env,
    routes,
    guest: createClient(url),
    async signIn({ role, name, sub = randomUUID() } = {}) {
      const person = await signInAt(url, issuer, sub);
      if (name) person.profile = (await person.patch('/me', { displayName: name })).body;
      if (role) person.profile = await setRole(context, person.id, role);
      return person;
    },
    async close() {
      await app.close();
      if (!sharing) await issuer.close();
      await database?.remove();
    },
  };
}
