import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { setRole } from '../accounts/profiles';
import { openStorage } from '../db/storage';
import { judge, keyed, post, uploadPhoto } from '../testing/actions';
import { createClient } from '../testing/client';
import { ENGINES } from '../testing/databases';
import { startServer } from '../testing/server';
import { useServer } from '../testing/use-server';

describe.each(ENGINES)('a server beside a command on %s', (engine) => {
  const server = useServer(engine);

  it('hears what a command does on a connection of its own', async () => {
    const rin = await server.signIn();
    const live = await server.guest.listen();
    const command = await openStorage(server.context.settings);
    await setRole(command, rin.id, 'moderator');
    await command.write(async (_tx, announce) => announce({ kind: 'catalog' }));
    await command.close();
    expect((await live.next('profile.changed')).author).toMatchObject({
      id: rin.id,
      role: 'moderator',
    });
    await live.next('catalog.changed');
    expect((await rin.get('/reports')).status).toBe(200);
  });
});

describe.each(ENGINES.filter((engine) => engine === 'postgres'))(
  'two servers on one %s',
  (engine) => {
    const start = async (limits = {}) => {
      const a = await startServer({ engine, limits });
      const b = await startServer({ sharing: a, limits });
      onTestFinished(() => b.close().then(a.close));
      const onA = await a.signIn();
      return { a, b, onA, onB: createClient(b.url, onA.token) };
    };

    it('shows a post and its photo from one live on the other, once', async () => {
      const { a, b, onA, onB } = await start();
      const lives = [await a.guest.listen(), await b.guest.listen()];
      const made = await post(onA, { photoUrls: [await uploadPhoto(onB)] });
      const last = await post(onB);
      for (const live of lives) {
        for (const { id } of [made, last])
          await live.next('post.new', ({ postId }) => postId === id);
        expect(live.events.filter(({ type }) => type === 'post.new')).toHaveLength(2);
      }
      const moderator = await a.signIn({ role: 'moderator' });
      await judge(moderator, made, 'hide');
      await lives[1].next('post.removed');
      const [{ photos }] = (await moderator.get('/reports?state=actioned')).body.items;
      expect((await b.guest.get(photos[0].url)).status).toBe(200);
    });

    it('holds keys and limits across both', async () => {
      const { onA, onB } = await start({ commentsPerHour: 5 });
      const onBoth = async (count: number, send) =>
        (
          await Promise.all(
            Array.from({ length: count }, (_, index) => send(index % 2 ? onA : onB)),
          )
        ).filter(({ status }) => status === 201);
      const once = await onBoth(10, (node) => node.post('/posts', { text: 'Once' }, keyed('k')));
      expect(once).toHaveLength(1);
      expect(await onBoth(30, (node) => node.post('/posts', { text: 'Hi' }))).toHaveLength(19);
      expect(
        await onBoth(12, (node) => node.post('/comments', { postId: once[0].body.id, text: 'Hi' })),
      ).toHaveLength(5);
    });

    it('signs in and out across both', async () => {
      const { a, b, onA, onB } = await start();
      const { nonce, secret } = (await a.guest.post('/auth/start')).body;
      const proof = { secret, idToken: await a.issuer.mintIdToken({ sub: 'rin', nonce }) };
      expect((await b.guest.post('/auth/google', proof)).status).toBe(200);
      expect((await a.guest.post('/auth/google', proof)).status).toBe(401);

      const live = await onB.listen();
      await onA.post('/auth/sign-out');
      expect((await onB.get('/me')).status).toBe(401);
      expect(await live.closed).toBe(4401);
    });

    it('listens again after a cut, and has its clients catch up', async () => {
      const { a, b, onA, onB } = await start();
      const [guest, own] = [await b.guest.listen(), await onB.listen()];
      const other = await a.signIn();
      await sql`select pg_terminate_backend(pid, 60000) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`.execute(a.context.db);
      await onA.post('/auth/sign-out');
      await guest.next('resync');
      expect(await own.closed).toBe(4401);
      await vi.waitFor(async () => expect((await b.guest.get('/health')).status).toBe(200), 60_000);
      const made = await post(other);
      expect((await guest.next('post.new')).postId).toBe(made.id);
    });
  },
);
