import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Post } from '@nature-guide/contract';
import { describe, expect, it } from 'vitest';
import { ConnectionLost } from '../db/errors';
import type { Write } from '../db/writer';
import { HOUR_MS } from '../http/limits';
import { withPhotoFilesKept } from '../media/holds';
import {
  ask,
  comment,
  feedIds,
  filesOf,
  filesUnder,
  keyed,
  post,
  publishCatalog,
  report,
  reread,
  uploadPhoto,
} from '../testing/actions';
import { dumpTables, ENGINES } from '../testing/databases';
import { startServer, type Person } from '../testing/server';
import { useServer } from '../testing/use-server';
import { deleteAccount, REACTIONS_PER_ROUND, ROWS_PER_ROUND } from './deletion';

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

describe.each(ENGINES)('deleting a busy account on %s', (engine) => {
  const server = useServer(engine, { limits: { deletionRetryMs: HOUR_MS } });

  /** Gives it over two rounds each of posts, comments, likes and replies. */
  async function makeBusy(leaver: Person, other: Person): Promise<Post> {
    const own = { profileId: leaver.id, text: 'Mine', photos: '[]', createdAt: 1 };
    const others = { profileId: other.id, text: 'Theirs', photos: '[]', createdAt: 1 };
    const postIds = Array.from({ length: 2 * ROWS_PER_ROUND + 1 }, () => randomUUID());
    await server.context.write(async (tx) => {
      const posts = postIds.flatMap((id) => [
        { ...own, id: randomUUID() },
        { ...others, id },
      ]);
      const comments = postIds.flatMap((postId) =>
        [own, others].map((row) => ({ ...row, id: randomUUID(), postId })),
      );
      const likes = postIds.map((postId) => ({ postId, profileId: leaver.id, createdAt: 1 }));
      await tx
        .insertInto('posts')
        .values(posts.map((row) => ({ ...row, seenOn: '1969-12-31' })))
        .execute();
      await tx.insertInto('comments').values(comments).execute();
      await tx.insertInto('likes').values(likes).execute();
    });
    return reread(other, { id: postIds[0] ?? '' });
  }

  const everythingStored = async (): Promise<string> =>
    JSON.stringify(await dumpTables(server.context.db));

  async function deleteUntilOutage({ id }: Person): Promise<void> {
    let writes = 0;
    const write: Write = (work) =>
      writes++ === 0 ? server.context.write(work) : Promise.reject(new ConnectionLost('cut'));
    await deleteAccount({ ...server.context, write }, id);
  }

  it('lets other writes in between, and answers once nothing is left', async () => {
    const [leaver, other] = [await server.signIn(), await server.signIn()];
    const touched = await makeBusy(leaver, other);
    expect(touched).toMatchObject({ likeCount: 1, commentCount: 2 });
    const [ownLive, otherLive] = [await leaver.listen(), await other.listen()];
    const likesMeanwhile = new Promise((resolve) =>
      server.context.onNotice(() =>
        resolve(server.context.write((tx) => tx.selectFrom('likes').select('postId').execute())),
      ),
    );

    expect((await leaver.delete('/me')).status).toBe(200);

    expect(await likesMeanwhile).not.toEqual([]);
    expect(await everythingStored()).not.toContain(leaver.id);
    expect(await reread(other, touched)).toMatchObject({ likeCount: 0, commentCount: 1 });
    expect(await ownLive.closed).toBe(4401);
    expect(ownLive.events).toContainEqual({ type: 'profile.removed', profileId: leaver.id });
    await otherLive.next('resync');
    await otherLive.next('replies.unread', ({ unreadCount }) => unreadCount === 0);
  });

  it("takes a long thread under the account's post apart over several writes", async () => {
    const [leaver, other] = [await server.signIn(), await server.signIn()];
    const { id: postId } = await post(leaver);
    const row = { postId, profileId: other.id, text: 'Hi', photos: '[]', createdAt: 1 };
    const rows = Array.from({ length: 3 * REACTIONS_PER_ROUND }, () => ({
      ...row,
      id: randomUUID(),
    }));
    await server.context.write((tx) => tx.insertInto('comments').values(rows).execute());
    const thread = server.context.db
      .selectFrom('comments')
      .select('id')
      .where('postId', '=', postId);
    const left: number[] = [];
    const write: Write = (work) =>
      server.context.write(work).finally(async () => left.push((await thread.execute()).length));

    await deleteAccount({ ...server.context, write }, leaver.id);

    expect([...new Set(left)]).toEqual([2 * REACTIONS_PER_ROUND, REACTIONS_PER_ROUND, 0]);
  });

  it('stays deleted when it is cut short, and a restart removes the rest', async () => {
    const [leaver, other] = [await server.signIn({ sub: 'cut-short' }), await server.signIn()];
    const url = await uploadPhoto(leaver);
    await post(leaver, { photoUrls: [url] });
    const touched = await makeBusy(leaver, other);

    await deleteUntilOutage(leaver);

    expect(await everythingStored()).toContain(leaver.id);
    expect((await leaver.get('/me')).status).toBe(401);
    const moderator = await server.signIn({ role: 'moderator' });
    expect((await moderator.get(`/profiles?q=${leaver.id}`)).body.profiles).toEqual([]);
    const again = await server.signIn({ sub: 'cut-short' });
    expect(await feedIds(again, 'filter=mine')).toEqual([]);

    await (await startServer({ sharing: server })).close();
    expect(await everythingStored()).not.toContain(leaver.id);
    expect(await filesOf(server, url)).toEqual([]);
    expect(await reread(other, touched)).toMatchObject({ likeCount: 0, commentCount: 1 });
    expect((await again.get('/me')).status).toBe(200);
  });

  it('is finished by a running server soon after an outage', async () => {
    const running = await startServer({ sharing: server, limits: { deletionRetryMs: 50 } });
    const leaver = await server.signIn();
    await makeBusy(leaver, await server.signIn());
    await deleteUntilOutage(leaver);
    await expect.poll(everythingStored, { timeout: 60_000 }).not.toContain(leaver.id);
    await running.close();
  });
});
