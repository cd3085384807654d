import { randomUUID } from 'node:crypto';
import { newCommentSchema, newPostSchema } from '@nature-guide/contract/schemas';
import { describe, expect, it } from 'vitest';
import { changeProfile } from '../accounts/profiles';
import { ConnectionLost } from '../db/errors';
import { DAY_MS, HOUR_MS } from '../http/limits';
import { submitComment } from '../posts/submit-comment';
import { submitPost } from '../posts/submit-post';
import { sweep } from '../sweep';
import {
  ask,
  comment,
  feedIds,
  judge,
  post,
  publishCatalog,
  report,
  reread,
  suspend,
  uploadPhoto,
} from '../testing/actions';
import { dumpTables, ENGINES } from '../testing/databases';
import { startServer } from '../testing/server';
import { useServer } from '../testing/use-server';
import { ITEMS_PER_ROUND, setSuspension } from './suspension';

describe.each(ENGINES)('suspension on %s', (engine) => {
  const server = useServer(engine, {
    env: { CONTACT_EMAIL: 'rangers@example.org' },
    limits: { deletionRetryMs: HOUR_MS },
  });
  const cast = async () => ({
    moderator: await server.signIn({ role: 'moderator' }),
    spammer: await server.signIn(),
    rin: await server.signIn(),
  });
  const lift = (moderator, person) => suspend(moderator, person, { suspended: false });
  const shownPosts = ({ id }) => feedIds(server.guest, `limit=50&profileId=${id}`);
  const MANY = 2 * ITEMS_PER_ROUND + 1;

  function rowOf({ id: profileId }) {
    const id = randomUUID();
    return { id, submissionKey: id, profileId, text: 'Buy', photos: '[]', createdAt: 1 };
  }

  /** Over two rounds each of posts, and of comments on the thread. */
  async function flood(person, thread) {
    const rows = (more) => Array.from({ length: MANY }, () => ({ ...rowOf(person), ...more }));
    await server.context.write(async (tx) => {
      await tx
        .insertInto('posts')
        .values(rows({ seenOn: '1969-12-31' }))
        .execute();
      await tx
        .insertInto('comments')
        .values(rows({ postId: thread.id }))
        .execute();
    });
  }

  it('tells the person, with the contact, and leaves what they wrote in view', async () => {
    const { moderator, spammer, rin } = await cast();
    const own = await post(spammer);
    const remark = await comment(rin, own);
    const live = await spammer.listen();
    expect(await suspend(moderator, spammer)).toMatchObject({ suspended: true, hideAll: false });

    expect((await live.next('suspension.changed')).suspended).toBe(true);
    expect((await spammer.get('/me')).body.suspended).toBe(true);
    const refusal = { code: 'suspended', message: expect.stringContaining('rangers@example.org') };
    expect(await spammer.post('/posts', { text: 'Buy' })).toMatchObject({ body: refusal });
    expect(await spammer.delete(`/comments/${remark.id}`)).toMatchObject({ body: refusal });
    expect(await shownPosts(spammer)).toEqual([own.id]);
    expect((await moderator.get('/profiles')).body.profiles[0].id).toBe(spammer.id);

    await lift(moderator, spammer);
    expect((await live.next('suspension.changed')).suspended).toBe(false);
    expect((await post(spammer)).status).toBe('visible');
  });

  it('refuses a write that had passed the guard before the suspension', async () => {
    const { moderator, spammer, rin } = await cast();
    const content = { text: 'Buy', postId: (await post(rin)).id };
    await suspend(moderator, spammer, { hideAll: true });
    const outcomes = await Promise.allSettled([
      submitPost(server.context, spammer.id, newPostSchema.parse(content)),
      submitComment(server.context, spammer.id, newCommentSchema.parse(content)),
      changeProfile(server.context, spammer.id, { displayName: 'Buy' }),
    ]);
    expect(outcomes.map(({ reason }) => reason?.code)).toEqual(Array(3).fill('suspended'));
  });

  it('does not apply to a moderator', async () => {
    const { moderator } = await cast();
    await expect(suspend(moderator, moderator)).rejects.toThrow('is_moderator');
  });

  it("stops a naturalist's namings counting, and tells open apps", async () => {
    const { moderator, rin } = await cast();
    const naturalist = await server.signIn({ role: 'naturalist' });
    const [question, { heronId }] = [await ask(rin), await publishCatalog(server)];
    await comment(naturalist, question, { speciesTagId: heronId });
    const live = await rin.listen();
    await suspend(moderator, naturalist);
    await live.next('resync');
    expect((await reread(rin, question)).speciesTagId).toBeNull();
    await lift(moderator, naturalist);
    expect((await reread(rin, question)).speciesTagId).toBe(heronId);
  });

  it('counts out more namings than one write takes, and in again', async () => {
    const { moderator, spammer, rin } = await cast();
    const { egretId } = await publishCatalog(server);
    await flood(rin, await post(moderator));
    const namings = (await shownPosts(rin)).map((postId) => ({
      ...rowOf(spammer),
      postId,
      speciesTagId: egretId,
    }));
    await server.context.write((tx) => tx.insertInto('comments').values(namings).execute());
    const sightings = () => feedIds(server.guest, `limit=50&speciesTagId=${egretId}`);

    await suspend(moderator, spammer);
    expect(await sightings()).toEqual([]);
    await lift(moderator, spammer);
    expect(await sightings()).toHaveLength(MANY);
  });

  it('hides all that they wrote, and brings back only what nothing else hid', async () => {
    const { moderator, spammer, rin } = await cast();
    const [avatarUrl, photoUrl] = [await uploadPhoto(spammer), await uploadPhoto(spammer)];
    await spammer.patch('/me', { avatarUrl });
    const plain = await post(spammer, { photoUrls: [photoUrl] });
    const [judged, reported] = [await post(spammer), await post(spammer)];
    const [thread, doomed] = [await post(rin), await post(rin)];
    await comment(spammer, thread);
    const orphan = await comment(spammer, doomed);
    await judge(moderator, judged, 'hide');
    for (const reporter of [rin, moderator, await server.signIn()])
      await report(reporter, reported);
    const statuses = () =>
      Promise.all([avatarUrl, photoUrl].map(async (url) => (await server.guest.get(url)).status));
    const openReports = async () => (await moderator.get('/reports/counts')).body.openReports;

    await suspend(moderator, spammer, { hideAll: true });
    expect(await suspend(moderator, spammer)).toMatchObject({ hideAll: true });
    expect(await shownPosts(spammer)).toEqual([]);
    expect((await reread(rin, thread)).commentCount).toBe(0);
    expect((await rin.get('/replies')).body).toMatchObject({ replies: [], unreadCount: 0 });
    expect(await statuses()).toEqual([404, 404]);
    expect((await reread(spammer, plain)).hidden).toEqual({ by: 'suspension', reasons: [] });
    expect(await openReports()).toBe(0);
    for (const item of [plain, reported]) {
      await expect(judge(moderator, item, 'dismiss')).rejects.toThrow('409');
    }
    await rin.delete(`/posts/${doomed.id}`);

    await lift(moderator, spammer);
    expect(await shownPosts(spammer)).toEqual([plain.id]);
    expect((await reread(rin, thread)).commentCount).toBe(1);
    expect(await statuses()).toEqual([200, 200]);
    expect(await openReports()).toBe(1);
    const stored = server.context.db.selectFrom('comments').where('id', '=', orphan.id);
    expect(await stored.select('status').execute()).toEqual([{ status: 'hidden' }]);
  });

  it('hides many items between other writes, with no event for each', async () => {
    const { moderator, spammer, rin } = await cast();
    const thread = await post(rin);
    await flood(spammer, thread);
    const [live, ownLive] = [await server.guest.listen(), await spammer.listen()];
    const countMeanwhile = new Promise((resolve) =>
      server.context.onNotice(({ kind }) => {
        const read = (tx) => tx.selectFrom('posts').selectAll().where('id', '=', thread.id);
        if (kind === 'profile.hidden') resolve(server.context.write((tx) => read(tx).execute()));
      }),
    );

    await suspend(moderator, spammer, { hideAll: true });

    expect(await countMeanwhile).toMatchObject([{ commentCount: MANY }]);
    expect(await shownPosts(spammer)).toEqual([]);
    expect((await reread(rin, thread)).commentCount).toBe(0);
    await Promise.all([live.next('resync'), ownLive.next('resync')]);
    const typesOf = ({ events }) => events.map(({ type }) => type);
    expect(typesOf(live)).toEqual(['ready', 'profile.removed', 'profile.removed', 'resync']);
    expect(typesOf(ownLive)).not.toContain('profile.removed');
  });

  it('ends as the last moderator left it, when one lifts it in the middle', async () => {
    const { spammer, rin } = await cast();
    await flood(spammer, await post(rin));
    let writes = 0;
    const write = async (work) => {
      if (writes++ === 2) await setSuspension(server.context, spammer.id, { suspended: false });
      return server.context.write(work);
    };
    await setSuspension({ ...server.context, write }, spammer.id, {
      suspended: true,
      hideAll: true,
    });
    expect(await shownPosts(spammer)).toHaveLength(MANY);
  });

  it('finishes hiding, and showing again, after a restart', async () => {
    const { spammer, rin } = await cast();
    const thread = await post(rin);
    await flood(spammer, thread);
    for (const [suspended, shown] of [
      [true, 0],
      [false, MANY],
    ]) {
      let writes = 0;
      const write = (work) =>
        writes++ < 2 ? server.context.write(work) : Promise.reject(new ConnectionLost('cut'));
      await setSuspension({ ...server.context, write }, spammer.id, { suspended, hideAll: true });
      expect(await shownPosts(spammer)).not.toHaveLength(shown);

      await (await startServer({ sharing: server })).close();
      expect(await shownPosts(spammer)).toHaveLength(shown);
      expect((await reread(rin, thread)).commentCount).toBe(shown);
    }
  });

  it('outlasts the account by a year, as a keyed hash and nothing else', async () => {
    const { moderator } = await cast();
    const sub = randomUUID();
    const first = await server.signIn({ sub });
    await suspend(moderator, first);
    await first.delete('/me');
    const tables = await dumpTables(server.context.db);
    expect(tables.suspensions).toHaveLength(1);
    expect(JSON.stringify(tables)).not.toMatch(new RegExp(`${sub}|${first.id}`));

    const second = await server.signIn({ sub });
    expect(second.profile.suspended).toBe(true);
    await expect(post(second)).rejects.toThrow('suspended');
    await lift(moderator, second);
    await second.delete('/me');
    const third = await server.signIn({ sub });
    expect(third.profile.suspended).toBe(false);

    await suspend(moderator, third);
    await third.delete('/me');
    await sweep(server.context, Date.now() + 364 * DAY_MS);
    expect((await dumpTables(server.context.db)).suspensions).toHaveLength(1);
    await sweep(server.context, Date.now() + 366 * DAY_MS);
    expect((await server.signIn({ sub })).profile.suspended).toBe(false);
  });
});
