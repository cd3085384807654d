import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, it } from 'vitest';
import { sqliteFile } from '../db/sqlite';
import { claimDemoFolder } from '../demo/folder';
import { useCommand } from '../faults/testing/deployment';
import { ENGINES } from '../testing/databases';

const deploy = useCommand();

async function expectRefusal(ending, words) {
  const { status, output } = await ending;
  expect(output).toMatch(words);
  expect(output).not.toMatch(/^\s+at /m);
  expect(status).toBe(1);
}

describe('nature-guide', () => {
  it('explains each command', async () => {
    const { output } = await (await deploy()).run(['--help']);
    for (const name of ['demo', 'serve', 'import', 'moderator', 'backup', 'restore']) {
      expect(output).toMatch(new RegExp(`^  ${name}\\b.*  \\w`, 'm'));
    }
  });

  it('says what to put right, with no stack', async () => {
    const { run, serve, env } = await deploy();
    await expectRefusal(
      run(['serve'], { PUBLIC_URL: '', GOOGLE_CLIENT_ID: '' }),
      /PUBLIC_URL.*GOOGLE_CLIENT_ID/s,
    );
    await expectRefusal(run(['serve'], { PORT: new URL((await serve()).url).port }), 'set PORT');
    await expectRefusal(run(['import', 'no-such-folder']), 'no-such-folder');
    const importInto = (DATA_DIR) => run(['import', 'catalog'], { DATA_DIR });
    const elsewhere = join(env.DATA_DIR, 'elsewhere');
    await expectRefusal(importInto(elsewhere), `No server's data is in ${elsewhere}`);
    mkdirSync(elsewhere);
    await expectRefusal(importInto(elsewhere), 'start a new server once first');
    await claimDemoFolder(join(elsewhere, 'demo'));
    await expectRefusal(importInto(elsewhere), `set DATA_DIR to ${join(elsewhere, 'demo')}`);
    expect(readdirSync(elsewhere)).toEqual(['demo']);
    await expectRefusal(run(['moderator', 'rin']), 'No profile has that id');
    await expectRefusal(run(['--settings', 'no-such-file', 'serve']), 'no-such-file');
  });

  it('reads a settings file with a byte-order mark and CRLF', async () => {
    const { start, env } = await deploy();
    const file = join(env.DATA_DIR, 'settings.env');
    writeFileSync(
      file,
      '\ufeffPUBLIC_URL=https://file.example.org\r\n# A comment\r\nPORT=none\r\n',
    );
    const server = start(['--settings', file, 'serve'], { PUBLIC_URL: undefined });
    expect((await server.printed(/"publicUrl":"(.*?)"/))[1]).toBe('https://file.example.org');
  });

  it('refuses a database from a newer release, and leaves it untouched', async () => {
    const { run, serve, env } = await deploy();
    await (await serve()).stop();
    const file = sqliteFile(env.DATA_DIR);
    new Sqlite(file).exec('insert into migrations values (999, 0)').close();
    const before = readFileSync(file);
    await expectRefusal(run(['serve']), 'newer release');
    expect(readFileSync(file).equals(before)).toBe(true);
  });

  it('logs only JSON, with no token and no post text', async () => {
    const server = await (await deploy()).serve({ LOG_LEVEL: 'debug' });
    const rin = await server.signIn();
    await rin.listen();
    await rin.post('/posts', { text: 'A secret nest' });
    await rin.post('/posts', '{"text": "A secret nest');
    const { output } = await server.stop();
    const lines = output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(lines).toContainEqual(expect.objectContaining({ route: '/posts', status: 201 }));
    expect(output).not.toContain(rin.token);
    expect(output).not.toContain('secret nest');
  });

  it('logs no error for a client that leaves before its answer', async () => {
    const server = await (await deploy()).serve();
    const { token } = await server.signIn();
    // Long enough that the answer is compressed as a stream.
    const body = JSON.stringify({ text: '👩‍👩‍👧‍👦'.repeat(1000) });
    for (let attempt = 0; attempt < 20; attempt++) {
      const socket = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
      socket.end(
        `POST /posts HTTP/1.1\r\nHost: x\r\nAuthorization: Bearer ${token}\r\nAccept-Encoding: br\r\n` +
          `Content-Type: application/json\r\nContent-Length: ${Buffer.byteLength(body)}\r\n\r\n${body}`,
      );
      await once(socket, 'close');
    }
    expect((await server.stop()).output).not.toContain('"level":50');
  });

  it('keeps a new or restored database from other users of the machine', async () => {
    const deployment = await deploy();
    const { DATA_DIR } = deployment.env;
    await deployment.serve();
    const [backup, restored] = [join(DATA_DIR, 'backup.tar'), join(DATA_DIR, 'restored')];
    await deployment.run(['backup', backup]);
    await deployment.run(['restore', backup], { DATA_DIR: restored });
    for (const file of [
      sqliteFile(DATA_DIR),
      `${sqliteFile(DATA_DIR)}-wal`,
      sqliteFile(restored),
    ]) {
      expect(statSync(file).mode & 0o077).toBe(0);
    }
  });

  it.each(ENGINES)("keeps the demo out of a real server's data, on %s", async (engine) => {
    const { start, run, serve, env } = await deploy(engine);
    const demo = start(['demo'], { HOST: '0.0.0.0' });
    const [url] = await demo.printed(/http:\/\/127\.0\.0\.1:\d+/);
    expect((await (await fetch(`${url}/posts`)).json()).posts).toHaveLength(20);
    expect((await demo.stop('SIGINT')).status).toBe(0);

    const { guest } = await serve();
    expect((await guest.get('/posts')).body.posts).toEqual([]);
    expect((await guest.get('/outings')).body.outings).toEqual([]);
    expect((await guest.get('/demo/sign-in')).status).toBe(404);
    await expectRefusal(
      run(['serve'], { DATA_DIR: join(env.DATA_DIR, 'demo') }),
      "the demo's data",
    );
  });

  it.each(ENGINES)('imports and appoints while the server runs, on %s', async (engine) => {
    const { run, serve } = await deploy(engine);
    const rin = await (await serve()).signIn();
    const live = await rin.listen();
    expect((await run(['import', 'catalog'])).output).toContain('Outings: 14 added');
    await live.next('catalog.changed');
    expect((await rin.get('/outings')).body.outings).toHaveLength(14);

    expect((await run(['moderator', rin.id.toUpperCase()])).output).toContain('is now a moderator');
    await live.next('profile.changed', ({ author }) => author.role === 'moderator');
    expect((await rin.get('/reports')).status).toBe(200);
    await run(['moderator', rin.id, '--remove']);
    await live.next('profile.changed', ({ author }) => author.role === 'explorer');
    expect((await rin.get('/reports')).status).toBe(403);
  });
});
