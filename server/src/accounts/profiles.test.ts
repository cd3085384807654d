import { join } from 'node:path';
import { withPhotoFilesKept } from '../media/holds';
import {
  ask,
  comment,
  filesOf,
  filesUnder,
  keyed,
  post,
  publishCatalog,
  report,
  reread,
  uploadPhoto,
} from '../testing/actions';
import { startServer } from '../testing/server';
import { sweep } from '../sweep';
import { describe, expect, it } from 'vitest';
import { dumpTables, ENGINES } from '../testing/databases';
import { useServer } from '../testing/use-server';

describe.each(ENGINES)('profiles on %s', (engine) => {
  const server = useServer(engine);

  it('takes a critter and a name, and shows them on earlier posts and open feeds', async () => {
    const rin = await server.signIn();
    const earlier = await post(rin);
    const live = await server.guest.listen();
    const { body } = await rin.patch('/me', {
      displayName: ' Rin\r\nOak ',
      avatarPresetId: 'slug',
      role: 'moderator',
    });
    const author = {
      displayName: 'Rin Oak',
      avatarKind: 'preset',
      avatarPresetId: 'slug',
      role: 'explorer',
    };
    expect(body).toMatchObject(author);
    expect((await reread(server.guest, earlier)).author).toMatchObject(author);
    expect((await live.next('profile.changed')).author).toMatchObject(author);
  });

  it.each([
    [{ displayName: 'R' }, 'A name needs at least 2 characters.'],
    [{ displayName: 'R'.repeat(31) }, 'A name can have at most 30 characters.'],
    [{ avatarKind: 'photo' }, 'Pick a critter or a photo for your avatar.'],
    [{ avatarPresetId: 'dragon' }, '"avatarPresetId" is not valid.'],
  ])('refuses %j', async (changes, message) => {
    const rin = await server.signIn();
    expect(await rin.patch('/me', changes)).toMatchObject({ status: 400, body: { message } });
  });

  it("takes one's own upload as an avatar, keeps it past the sweep, and drops it once replaced", async () => {
    const [rin, other] = [await server.signIn(), await server.signIn()];
    const avatarUrl = await uploadPhoto(rin);
    expect((await other.patch('/me', { avatarUrl })).status).toBe(422);
    expect((await rin.patch('/me', { avatarUrl: 'https://example.org/a.jpg' })).status).toBe(422);
    expect((await rin.patch('/me', { avatarUrl })).body).toMatchObject({
      avatarKind: 'photo',
      avatarUrl,
    });
    expect((await rin.patch('/me', { avatarUrl, displayName: 'Rin' })).status).toBe(200);
    expect((await rin.post('/posts', { text: 'Me', photoUrls: [avatarUrl] })).status).toBe(422);
    await sweep(server.context, Date.now() + 2 * 86_400_000);
    expect((await server.guest.get(avatarUrl)).status).toBe(200);

    await rin.patch('/me', { avatarPresetId: 'owl' });
    expect((await server.guest.get(avatarUrl)).status).toBe(404);
    await sweep(server.context);
    expect(await filesOf(server, avatarUrl)).toEqual([]);
  });
});

describe.each(ENGINES)('deleting an account on %s', (engine) => {
  const server = useServer(engine);

  it("leaves no trace in any table or folder, and other people's counts right", async () => {
    const { outingId, heronId } = await publishCatalog(server);
    const [other, third] = [await server.signIn(), await server.signIn()];
    const question = await ask(other);
    const filesBefore = await filesUnder(server.context.mediaDir);

    const leaver = await server.signIn({
      sub: 'sub-zanzibar',
      name: 'Zanzibar',
      role: 'naturalist',
    });
    const urls = [await uploadPhoto(leaver), await uploadPhoto(leaver), await uploadPhoto(leaver)];
    await leaver.patch('/me', { avatarUrl: urls[0] });
    const own = (
      await leaver.post(
        '/posts',
        { text: 'zanzibar post', photoUrls: [urls[1]] },
        keyed('zanzibar-1'),
      )
    ).body;
    const answer = await comment(leaver, question, {
      text: 'zanzibar answer',
      speciesTagId: heronId,
    });
    await comment(third, question);
    await comment(other, own);
    await leaver.post(`/posts/${question.id}/like`, {
      liked: true,
      tap: { device: 'zanzibar', number: 1 },
    });
    await third.post(`/posts/${question.id}/like`);
    await other.post(`/posts/${own.id}/like`);
    await leaver.post('/taken', { outingId });
    await leaver.delete('/submissions/zanzibar-2');
    await report(leaver, question);
    await report(other, own);
    await report(other, answer);
    await leaver.put(`/blocks/${third.id}`);
    await third.put(`/blocks/${leaver.id}`);
    const [ownLive, otherLive] = [await leaver.listen(), await other.listen()];

    expect((await leaver.delete('/me')).body.id).toBe(leaver.id);

    const tables = await dumpTables(server.context.db);
    const stored = JSON.stringify(tables).toLowerCase();
    const photoIds = urls.map((url) => url.slice(7, -4));
    for (const trace of ['zanzibar', leaver.id, own.id, answer.id, ...photoIds]) {
      expect(stored).not.toContain(trace);
    }
    expect(tables.cases).toEqual([]);
    expect(await filesUnder(server.context.mediaDir)).toEqual(filesBefore);
    expect(await filesUnder(join(server.context.settings.dataDir, 'incoming'))).toEqual([]);
    const after = {
      likeCount: 1,
      commentCount: 1,
      answer: null,
      species: null,
      hasNaturalist: false,
    };
    expect(await reread(other, question)).toMatchObject(after);
    expect((await leaver.get('/me')).status).toBe(401);
    expect(await ownLive.closed).toBe(4401);
    expect((await otherLive.next('profile.removed')).profileId).toBe(leaver.id);
    await otherLive.next('replies.unread', ({ unreadCount }) => unreadCount === 1);
    expect(
      (await otherLive.next('post.changed', ({ post }) => post.likeCount === 1)).post,
    ).toMatchObject(after);

    const again = await server.signIn({ sub: 'sub-zanzibar' });
    expect(again.profile).toMatchObject({ displayName: 'New explorer', role: 'explorer' });
    expect((await again.get('/posts?filter=mine')).body.posts).toEqual([]);
  });

  it('removes, after a restart, the files that the deletion itself did not reach', async () => {
    const leaver = await server.signIn();
    const url = await uploadPhoto(leaver);
    await withPhotoFilesKept(server.context, () => leaver.delete('/me'));
    expect(await filesOf(server, url)).toHaveLength(3);
    const restarted = await startServer({ sharing: server });
    await restarted.close();
    expect(await filesOf(server, url)).toEqual([]);
  });
});
