import { execFileSync } from 'node:child_process';
import { sql } from 'kysely';
import pg from 'pg';
import { describe, expect, it } from 'vitest';
import { ENGINES } from '../testing/databases';
import { makePhoto } from '../testing/pictures';
import { startServer } from '../testing/server';
import { useCommand } from './testing/deployment';

const deploy = useCommand();

// Filling a real disk takes root. With Linux's limit on file size, the kernel refuses the
// server's writes in the same way, and the limit can be lifted while it runs.
const FILE_LIMIT_ENGINES = process.platform === 'linux' ? ENGINES : [];
const limitFiles = ({ child }, bytes) =>
  execFileSync('prlimit', [`--pid=${child.pid}`, `--fsize=${bytes}:`]);

async function onPostgres(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

describe('a full disk', () => {
  it('gives 503 for a write that SQLite has no page for, and then recovers', async () => {
    const server = await startServer();
    try {
      const rin = await server.signIn();
      const post = () => rin.post('/posts', { text: '👨‍👩‍👧‍👦'.repeat(1000) });
      await sql`pragma max_page_count = 1`.execute(server.context.db);
      expect((await post()).status).toBe(503);
      await sql`pragma max_page_count = 1000000`.execute(server.context.db);
      expect((await post()).status).toBe(201);
      expect((await rin.get('/posts')).body.posts).toHaveLength(1);
    } finally {
      await server.close();
    }
  });

  it.each(FILE_LIMIT_ENGINES)('gives 503, keeps reading, and recovers, on %s', async (engine) => {
    const { serve, env } = await deploy(engine);
    const server = await serve();
    const rin = await server.signIn();
    const photo = await makePhoto();
    const { urls } = (await rin.upload(photo)).body;
    await rin.post('/posts', { text: 'Before' });
    const post = () =>
      rin.post('/posts', { text: 'During', photoUrls: urls }, { 'idempotency-key': 'during' });

    limitFiles(server, 100);
    if (env.DATABASE_URL) {
      // PostgreSQL has a disk of its own, and reports it with this error.
      await onPostgres(
        env.DATABASE_URL,
        `create function refuse() returns trigger language plpgsql as 'begin raise disk_full; end';
         create trigger refuse before insert on posts execute function refuse()`,
      );
    }
    for (const refused of [await rin.upload(photo), await post(), await post()]) {
      expect(refused).toMatchObject({ status: 503, body: { message: expect.any(String) } });
    }
    expect((await rin.get('/posts')).body.posts).toMatchObject([{ text: 'Before' }]);

    limitFiles(server, 'unlimited');
    if (env.DATABASE_URL) await onPostgres(env.DATABASE_URL, 'drop trigger refuse on posts');
    expect((await rin.upload(photo)).body.urls).toHaveLength(1);
    expect((await post()).status).toBe(201);
    expect((await rin.get('/posts')).body.posts).toMatchObject([
      { text: 'During', photoUrls: urls },
      { text: 'Before' },
    ]);
    expect((await rin.get(urls[0])).status).toBe(200);
    expect((await server.stop()).status).toBe(0);
  });
});
