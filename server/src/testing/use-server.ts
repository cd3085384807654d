import { afterAll, beforeAll } from 'vitest';
import type { EngineName } from '../db/engine';
import { startServer, type ServerOptions, type TestServer } from './server';

/** One server for the tests of the enclosing `describe`. Its fields are there once those run. */
export function useServer(engine: EngineName, options: ServerOptions = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startServer({ ...options, engine })));
  afterAll(() => server.close());
  return server;
}
