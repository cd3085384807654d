import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { brotliCompressSync } from 'node:zlib';
import { SERVER_PAGES } from '@nature-guide/contract';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { writeCatalog } from '../catalog/fixtures';
import { importCatalog } from '../catalog/import';
import { makePhoto } from '../testing/pictures';
import { useServer } from '../testing/use-server';

const ENTRY = `/js/entry-${'a1'.repeat(16)}.js`;
const FINGERPRINT = Array(32).fill('AB').join(':');

// A small web build, so that these tests need no export.
const webDir = mkdtempSync(join(tmpdir(), 'web-'));
mkdirSync(join(webDir, 'js'));
writeFileSync(join(webDir, 'index.html'), '<head><title>App</title></head><div id="root"></div>');
writeFileSync(join(webDir, 'favicon.ico'), 'icon');
writeFileSync(join(webDir, 'service-worker.js'), 'store()');
writeFileSync(join(webDir, ENTRY), 'start()');
writeFileSync(join(webDir, `${ENTRY}.br`), brotliCompressSync('start()'));
afterAll(() => rmSync(webDir, { recursive: true }));

const server = useServer('sqlite', {
  webDir,
  env: {
    PUBLIC_URL: 'https://nature.example.org',
    CONTACT_EMAIL: 'hello@example.org',
    APPLE_APP_ID: 'ABCDE12345.org.example.guide',
    ANDROID_PACKAGE: 'org.example.guide',
    ANDROID_CERT_SHA256: FINGERPRINT,
  },
});
const open = (path) => server.guest.get(path, { accept: 'text/html' });
const tag = (page, name) => new RegExp(`property="og:${name}" content="(.*?)"`).exec(page)?.[1];

describe('the web app', () => {
  it('opens at its own pages, and at unknown ones only for a person', async () => {
    const app = expect.stringContaining('id="root"');
    for (const path of ['/', '/explore', '/settings/blocked', '/outing/any/guide']) {
      expect(await open(path)).toMatchObject({ status: 200, body: app });
    }
    expect(await open('/nowhere')).toMatchObject({ status: 404, body: app });
    for (const path of ['/nowhere', '/js/gone.js', '/js', '/.env', '/js/%00.js']) {
      expect(await server.guest.get(path)).toMatchObject({
        status: 404,
        body: { code: 'not_found' },
      });
    }
  });

  it('sends hashed files compressed and to be kept, and the rest to be checked', async () => {
    const { headers, body } = await server.guest.get(ENTRY, { 'accept-encoding': 'br' });
    expect(body).toBe('start()');
    expect(headers.get('content-encoding')).toBe('br');
    expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
    expect((await open('/')).headers.get('cache-control')).toBe('no-cache');
    const worker = await server.guest.get('/service-worker.js');
    expect(worker.body).toBe('store()');
    const caching = ['cache-control', 'etag', 'last-modified'].map((name) =>
      worker.headers.get(name),
    );
    expect(caching).toEqual(['no-store', null, null]);
  });
});

describe('a shared link', () => {
  it('previews a post, with its text as text', async () => {
    const rin = await server.signIn({ name: '</title><b>' });
    const { urls } = (await rin.upload(await makePhoto())).body;
    const content = {
      text: `"><script>$' $&\n${'🦆'.repeat(300)}`,
      photoUrls: urls,
      isQuestion: true,
    };
    const { id } = (await rin.post('/posts', content)).body;
    const { body } = await open(`/post/${id}`);
    expect(tag(body, 'title')).toBe('A question from &lt;/title&gt;&lt;b&gt;');
    expect(tag(body, 'description')).toMatch(/^&quot;&gt;&lt;script&gt;\$&#39; \$&amp; 🦆{184}…$/u);
    expect(tag(body, 'image')).toBe(`https://nature.example.org${urls[0]}`);
    expect(tag(body, 'url')).toBe(`https://nature.example.org/post/${id}`);
    expect(body).not.toMatch(/<script|<b>/);
  });

  it('reveals nothing of a deleted or hidden post', async () => {
    const rin = await server.signIn({ role: 'moderator' });
    const deleted = (await rin.post('/posts', { text: 'Deleted' })).body.id;
    const hidden = (await (await server.signIn()).post('/posts', { text: 'Hidden' })).body.id;
    await rin.delete(`/posts/${deleted}`);
    const target = { targetType: 'post', targetId: hidden };
    await rin.post('/reports', { ...target, reason: 'spam' });
    await rin.post('/reports/decisions', { ...target, decision: 'hide' });
    const { body } = await open('/post/never-was');
    expect(tag(body, 'title')).toBe('This post is no longer available');
    for (const id of [deleted, hidden])
      expect(await open(`/post/${id}`)).toMatchObject({ status: 404, body });
  });

  it('previews an outing, but never a draft', async () => {
    const folder = await writeCatalog({
      outings: { pond: { title: 'Pond' }, plan: { status: 'draft' } },
    });
    const { outingIds } = await importCatalog(server.context, folder);
    rmSync(folder, { recursive: true });
    const { body } = await open(`/outing/${outingIds.get('pond')}`);
    expect([tag(body, 'title'), tag(body, 'description')]).toEqual([
      'Pond',
      'A short walk to a pond.',
    ]);
    expect((await open(`/outing/${outingIds.get('plan')}`)).status).toBe(404);
  });

  it('may open the phone apps', async () => {
    const apple = await server.guest.get('/.well-known/apple-app-site-association');
    expect(apple.body.applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.org.example.guide'],
        components: [{ '/': '/post/*' }, { '/': '/outing/*' }],
      },
    ]);
    expect((await server.guest.get('/.well-known/assetlinks.json')).body).toMatchObject([
      { target: { package_name: 'org.example.guide', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
  });
});

describe("the server's own pages", () => {
  it('give the rules, the privacy terms and a contact', async () => {
    expect((await open(SERVER_PAGES.rules)).body).toContain('makes anything safe to eat');
    for (const path of Object.values(SERVER_PAGES)) expect((await open(path)).status).toBe(200);
    for (const path of [SERVER_PAGES.contact, SERVER_PAGES.childSafety]) {
      expect((await open(path)).body).toContain('mailto:hello@example.org');
    }
  });

  it.each([
    ['app.1', 'natureguide://signed-in'],
    ['web.1', '/signed-in'],
    ['author.1', '/author'],
    ['https://elsewhere.example.org', '/signed-in'],
  ])('hand a sign-in with state %s on to %s', async (state, target) => {
    const [, script] = /<script type="module" src="(.*?)"/.exec(
      (await open('/auth/callback')).body,
    );
    const location = {
      hash: `#${new URLSearchParams({ id_token: 't', state })}`,
      replace: vi.fn(),
    };
    const document = { getElementById: () => ({}) };
    runInNewContext((await open(script)).body, { location, document, URLSearchParams });
    expect(location.replace).toHaveBeenCalledExactlyOnceWith(target + location.hash);
  });
});
