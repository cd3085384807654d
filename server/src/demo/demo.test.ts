import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { importFixture } from '../catalog/fixtures';
import { createClient } from '../testing/client';
import { claimDemoFolder } from './folder';
import { startDemo } from './start';

const root = mkdtempSync(join(tmpdir(), 'demo-'));
const dataDir = join(root, 'demo');
let demo;
beforeAll(async () => void (demo = await startDemo({ dataDir, port: 0 })));
afterAll(async () => {
  await demo.close();
  rmSync(root, { recursive: true });
});

/** Goes through the issuer's page as a browser would. */
async function choose(choice, changes = {}) {
  const guest = createClient(demo.url);
  const { signIn } = (await guest.get('/config')).body;
  const { nonce, secret } = (await guest.post('/auth/start')).body;
  const query = new URLSearchParams({
    client_id: signIn.clientId,
    redirect_uri: signIn.redirectUri,
    response_type: 'id_token',
    state: 'web.1',
    nonce,
    choice,
    ...changes,
  });
  const { status, headers } = await fetch(`${signIn.authorizationEndpoint}?${query}`, {
    redirect: 'manual',
  });
  return { status, secret, answer: new URLSearchParams(headers.get('location')?.split('#')[1]) };
}

async function signIn(choice) {
  const { answer, secret } = await choose(choice);
  const proof = { idToken: answer.get('id_token'), secret };
  const { body } = await createClient(demo.url).post('/auth/google', proof);
  return { ...body, ...createClient(demo.url, body.token) };
}

describe('the demo', () => {
  it.each(['explorer', 'naturalist', 'moderator'])('signs in the sample %s', async (role) => {
    expect(await signIn(role)).toMatchObject({
      isNew: false,
      profile: { role, displayName: `Sample ${role}` },
    });
  });

  it('makes a new account each time, and can be cancelled', async () => {
    expect([(await signIn('new')).isNew, (await signIn('new')).isNew]).toEqual([true, true]);
    expect(Object.fromEntries((await choose('cancel')).answer)).toEqual({
      error: 'access_denied',
      state: 'web.1',
    });
  });

  it('returns a token to no other address', async () => {
    for (const redirect_uri of [
      `${demo.issuer.url}/auth/callback`,
      `${demo.url}/other`,
      'nonsense',
    ]) {
      expect((await choose('explorer', { redirect_uri })).status).toBe(400);
    }
  });

  it('has something for each sample account to do', async () => {
    const explorer = await signIn('explorer');
    const { posts } = (await explorer.get('/posts?limit=50')).body;
    expect(posts[0]).toMatchObject({
      likeCount: 7,
      species: { commonName: 'Osprey' },
      authorSpecies: { commonName: 'Bald Eagle' },
      agreeCount: 2,
      answer: expect.anything(),
    });
    expect(new Set(posts.map(({ photos }) => photos.length))).toEqual(new Set([0, 1, 2, 3, 4]));
    expect(posts.filter(({ author }) => !author.displayName.startsWith('Sample '))).toEqual([]);
    expect((await explorer.get('/replies')).body.unreadCount).toBe(3);
    expect((await explorer.get('/posts?filter=unanswered')).body.posts).toHaveLength(3);
    expect((await (await signIn('moderator')).get('/reports')).body.items).toHaveLength(2);
  });

  it('has a sample proposal waiting for the moderator', async () => {
    expect((await (await signIn('moderator')).get('/proposals')).body.proposals).toMatchObject([
      {
        state: 'submitted',
        outing: { authorName: 'Sample teacher', credit: expect.stringContaining('A sample') },
      },
    ]);
  });

  it('keeps what people did over a restart, and adds no samples again', async () => {
    const explorer = await signIn('explorer');
    await explorer.post('/posts', { text: 'My own' });
    const { posts } = (await explorer.get('/posts?limit=50')).body;
    await demo.close();
    demo = await startDemo({ dataDir, port: 0 });
    expect(
      (await createClient(demo.url, explorer.token).get('/posts?limit=50')).body.posts,
    ).toEqual(posts);
  });

  it('leaves a retired sample outing retired, also when a new release brings its sample', async () => {
    const retirement = { outings: { 'oaks-bottom': { status: 'retired' } } };
    const id = (await importFixture(demo.context, retirement)).outingIds.get('oaks-bottom');
    await demo.close();
    writeFileSync(join(dataDir, 'sample-release'), '0.0.1');
    demo = await startDemo({ dataDir, port: 0 });
    const guest = createClient(demo.url);
    expect((await guest.get(`/outings/${id}`)).body.status).toBe('retired');
    expect((await guest.get('/outings')).body.outings).toHaveLength(13);
  });

  it('starts over after a first start that was cut short, and takes no folder of anyone else', async () => {
    expect(await claimDemoFolder(join(root, 'cut'))).toEqual({ isNew: true });
    writeFileSync(join(root, 'cut', 'half-seeded'), '');
    expect(await claimDemoFolder(join(root, 'cut'))).toEqual({ isNew: true });
    await expect(claimDemoFolder(root)).rejects.toThrow("not the demo's");
  });
});
