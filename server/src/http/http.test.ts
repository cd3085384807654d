import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { filesUnder, keyed, post } from '../testing/actions';
import { ENGINES } from '../testing/databases';
import { makePhoto } from '../testing/pictures';
import { startServer, type ServerOptions } from '../testing/server';
import { useServer } from '../testing/use-server';
import { HOUR_MS } from './limits';

async function start(options: ServerOptions = {}) {
  const server = await startServer(options);
  onTestFinished(server.close);
  return server;
}

describe.each(ENGINES)('rate limits on %s', (engine) => {
  const server = useServer(engine, {
    limits: { uploadsPerHour: 3, commentsPerHour: 3, reportsPerHour: 3, profileChangesPerHour: 3 },
  });

  it.each([
    ['photo uploads', async (rin) => rin.upload(await makePhoto())],
    [
      'comments',
      async (rin) => rin.post('/comments', { postId: (await post(rin)).id, text: 'Hi' }),
    ],
    [
      'reports',
      async (rin) =>
        rin.post('/reports', {
          targetType: 'post',
          targetId: (await post(await server.signIn())).id,
          reason: 'spam',
        }),
    ],
    ['profile changes', (rin) => rin.patch('/me', { displayName: 'Rin' })],
  ])('holds that of %s for each account, until the hour is up', async (what, act) => {
    const rin = await server.signIn();
    const answers = await Promise.all([1, 2, 3, 4, 5].map(() => act(rin)));
    const refused = answers.filter(({ status }) => status >= 400);
    const refusal = {
      status: 429,
      body: { code: 'rate_limit', message: expect.stringContaining(what) },
    };
    expect(refused).toMatchObject([refusal, refusal]);
    expect(Date.parse(refused[0].body.retryAt)).toBeGreaterThan(Date.now());
    expect((await act(await server.signIn())).status).toBeLessThan(300);

    vi.setSystemTime(Date.now() + HOUR_MS);
    onTestFinished(() => void vi.useRealTimers());
    expect((await act(rin)).status).toBeLessThan(300);
  });

  it('charges nothing for a repeated comment', async () => {
    const rin = await server.signIn();
    const body = { postId: (await post(rin)).id, text: 'Hi' };
    for (const key of 'aaaabcc')
      expect((await rin.post('/comments', body, keyed(key))).status).toBeLessThan(300);
  });
});

describe('requests and answers', () => {
  it('names a body that is too large, unreadable or incomplete', async () => {
    const rin = await (await start()).signIn();
    const refusal = async (body: unknown) => {
      const answer = await rin.post('/posts', body);
      return [answer.status, answer.body.message];
    };
    expect(await refusal({ text: 'x'.repeat(300_000) })).toEqual([
      413,
      'That is too large for us to take in one go.',
    ]);
    expect(await refusal('{"text":')).toEqual([400, 'That reached us garbled. Please try again.']);
    expect(await refusal({})).toEqual([400, '"text" is missing.']);
  });

  it('compresses a feed for a client that asks', async () => {
    const server = await start();
    const rin = await server.signIn();
    await post(rin, { text: 'Heron. '.repeat(140) });
    // The first page that a guest gets is encoded once for everyone, with gzip.
    for (const [asked, ...used] of [
      ['gzip', 'gzip', 'gzip'],
      ['gzip, br', 'br', 'gzip'],
      ['br, gzip;q=0', 'br', 'br'],
      ['identity', null, null],
      ['deflate', null, null],
    ]) {
      for (const [index, reader] of [rin, server.guest].entries()) {
        const { headers, body } = await reader.get('/posts', { 'accept-encoding': asked });
        expect([headers.get('content-encoding'), body.posts.length]).toEqual([used[index], 1]);
      }
    }
  });

  it('sends security headers that work over plain http', async () => {
    const { headers } = await (await start()).guest.get('/me');
    const policy = headers.get('content-security-policy');
    expect(policy).toContain("default-src 'self';");
    expect(policy).not.toMatch(/upgrade-insecure|mapbox|script-src|unsafe-eval/);
    expect(Object.fromEntries(headers)).toMatchObject({
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
    expect([
      headers.get('strict-transport-security'),
      headers.get('cross-origin-opener-policy'),
    ]).toEqual([null, null]);
  });

  it("adds HSTS behind HTTPS, and Mapbox's hosts with a token", async () => {
    const { guest } = await start({
      env: { PUBLIC_URL: 'https://guide.example.org', MAPBOX_TOKEN: 'pk.a.b' },
    });
    const { headers } = await guest.get('/health');
    expect(headers.get('strict-transport-security')).toMatch(/^max-age=\d+$/);
    expect(headers.get('content-security-policy')).toMatch(
      /connect-src[^;]*api\.mapbox\.com[^;]*wss:\/\/guide\.example\.org/,
    );
  });

  const uploadStart = (token) =>
    `POST /media HTTP/1.1\r\nHost: x\r\nAuthorization: Bearer ${token}\r\nContent-Length: 99999\r\n` +
    'Content-Type: multipart/form-data; boundary=x\r\n\r\n' +
    `--x\r\nContent-Disposition: form-data; name="photos"; filename="a"\r\n\r\n${'a'.repeat(5000)}`;

  it.each(['stalls', 'is cut off'])('leaves nothing of an upload that %s', async (fate) => {
    const server = await start({ limits: fate === 'stalls' ? { stalledRequestMs: 3000 } : {} });
    const { token } = await server.signIn();
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
    const closed = once(socket, 'close');
    socket.write(uploadStart(token));
    const received = () => filesUnder(join(server.context.settings.dataDir, 'incoming'));
    if (fate === 'is cut off') {
      await vi.waitFor(async () => expect(await received()).toHaveLength(1), 60_000);
      socket.destroy();
    }
    await closed;
    await vi.waitFor(async () => expect(await received()).toEqual([]), 60_000);
  });

  it('leaves nothing of an upload that is cut off while it waits its turn', async () => {
    const server = await start({});
    const { token } = await server.signIn();
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    await server.context.write(async () => {
      socket.write(uploadStart(token));
      const [request] = await once(server.app.server, 'request');
      socket.destroy();
      await new Promise((resolve) => request.on('close', resolve));
    });
    const incoming = join(server.context.settings.dataDir, 'incoming');
    await vi.waitFor(async () => expect(await readdir(incoming)).toEqual([]), 60_000);
  });
});
