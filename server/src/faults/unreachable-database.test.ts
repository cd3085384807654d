import Sqlite from 'better-sqlite3';
import { expect, it } from 'vitest';
import { sqliteFile } from '../db/sqlite';
import { ENGINES } from '../testing/databases';
import { useCommand } from './testing/deployment';
import { relayTo } from './testing/relay';

const deploy = useCommand();

it('a SQLite file that another program has locked gives 503, and then recovers', async () => {
  const { serve, env } = await deploy('sqlite');
  const rin = await (await serve()).signIn();
  const other = new Sqlite(sqliteFile(env.DATA_DIR)).exec('begin immediate');
  expect((await rin.post('/posts', { text: 'Locked out' })).status).toBe(503);
  other.close();
  expect((await rin.post('/posts', { text: 'Let in' })).status).toBe(201);
  expect((await rin.get('/posts')).body.posts).toMatchObject([{ text: 'Let in' }]);
});

it.each(ENGINES.filter((engine) => engine === 'postgres'))(
  'an unreachable %s gives 503, signs nobody out, and then recovers',
  async (engine) => {
    const { serve, run, env } = await deploy(engine);
    const relay = await relayTo(env.DATABASE_URL);
    const server = await serve({ DATABASE_URL: relay.url });
    const rin = await server.signIn();
    const post = () => rin.post('/posts', { text: 'Patience' }, { 'idempotency-key': 'patience' });

    relay.cut();
    for (const refused of [await post(), await rin.get('/replies'), await rin.get('/health')]) {
      expect(refused.status).toBe(503);
    }
    expect(await run(['serve'], { DATABASE_URL: relay.url })).toMatchObject({
      status: 1,
      output: expect.stringContaining('Check DATABASE_URL'),
    });

    relay.mend();
    await expect
      .poll(async () => (await server.guest.get('/health')).status, { timeout: 90_000 })
      .toBe(200);
    const live = await server.guest.listen();
    expect((await post()).status).toBe(201);
    expect((await live.next('post.new')).post.text).toBe('Patience');
    expect((await rin.get('/posts')).body.posts).toHaveLength(1);
  },
);
