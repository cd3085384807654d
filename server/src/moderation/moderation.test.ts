import { shortId } from '@nature-guide/contract';
import {
  ask,
  comment,
  feedIds,
  judge,
  post,
  report,
  reread,
  uploadPhoto,
} from '../testing/actions';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { ENGINES } from '../testing/databases';
import { useServer } from '../testing/use-server';

describe.each(ENGINES)('reports on %s', (engine) => {
  const server = useServer(engine);
  const cast = async () => ({
    author: await server.signIn(),
    moderator: await server.signIn({ role: 'moderator' }),
    reporters: await Promise.all([1, 2, 3].map(() => server.signIn())),
  });
  const rowsFor = async (moderator, { id }, state = 'open') =>
    (await moderator.get(`/reports?state=${state}&limit=50`)).body.items.filter(
      ({ targetId }) => targetId === id,
    );

  it('hides a post everywhere at the third person, and tells its author why', async () => {
    const { author, moderator, reporters } = await cast();
    const made = await post(author, { photoUrls: [await uploadPhoto(author)] });
    await comment(reporters[0], made);
    await Promise.all([1, 2, 3].map(() => report(reporters[0], made)));
    await report(reporters[1], made, 'unsafe');
    expect(await rowsFor(moderator, made)).toMatchObject([{ status: 'visible', reportCount: 2 }]);
    const [guestLive, ownLive] = [await server.guest.listen(), await author.listen()];

    await report(reporters[2], made);
    const hidden = { by: 'reports', reasons: ['spam', 'unsafe'] };
    expect((await guestLive.next('post.removed')).postId).toBe(made.id);
    await ownLive.next('post.changed', ({ post }) => post.status === 'hidden');
    expect(await reread(author, made)).toMatchObject({ status: 'hidden', hidden });
    expect(await feedIds(author)).not.toContain(made.id);
    expect(await feedIds(author, 'filter=mine')).toEqual([made.id]);
    expect((await author.get('/replies')).body).toMatchObject({ replies: [], unreadCount: 0 });
    const { url, cardUrl, thumbUrl } = made.photos[0];
    for (const path of [
      `/posts/${made.id}`,
      `/posts/${made.id}/comments`,
      url,
      cardUrl,
      thumbUrl,
    ]) {
      expect((await reporters[0].get(path)).status).toBe(404);
    }
    expect((await reporters[0].post(`/posts/${made.id}/like`)).status).toBe(404);
    expect(await rowsFor(moderator, made)).toMatchObject([
      { status: 'hidden', reportCount: 3, reasons: hidden.reasons, text: made.text },
    ]);
  });

  it("shows a moderator a hidden post's photos by links that expire and fit no other photo", async () => {
    const { author, moderator } = await cast();
    const made = await post(author, {
      photoUrls: [await uploadPhoto(author), await uploadPhoto(author)],
    });
    await judge(moderator, made, 'hide');
    const [{ photos }] = await rowsFor(moderator, made, 'actioned');
    const shown = await server.guest.get(photos[0].cardUrl);
    expect([shown.status, shown.headers.get('cache-control')]).toEqual([200, 'no-store']);
    const pass = photos[0].url.split('?')[1];
    expect((await server.guest.get(`${made.photoUrls[1]}?${pass}`)).status).toBe(404);
    expect((await server.guest.get(photos[0].url.replace('pass=1', 'pass=2'))).status).toBe(404);
    vi.setSystemTime(Date.now() + 16 * 60_000);
    onTestFinished(() => void vi.useRealTimers());
    expect((await server.guest.get(photos[0].url)).status).toBe(404);
  });

  it('hides a comment from threads, counts and replies, but not from its author', async () => {
    const { author, moderator, reporters } = await cast();
    const target = await post(moderator);
    const remark = await comment(author, target);
    await Promise.all(reporters.map((reporter) => report(reporter, remark, 'offensive')));
    const thread = async (reader) =>
      (await reader.get(`/posts/${target.id}/comments`)).body.comments;
    expect(await thread(server.guest)).toEqual([]);
    expect(await thread(author)).toMatchObject([
      { status: 'hidden', hidden: { reasons: ['offensive'] } },
    ]);
    expect((await reread(author, target)).commentCount).toBe(0);
    expect((await moderator.get('/replies')).body).toMatchObject({ replies: [], unreadCount: 0 });
    expect(await rowsFor(moderator, remark)).toMatchObject([
      { targetType: 'comment', postId: target.id, author: { id: author.id } },
    ]);
  });

  it('restores a dismissed item, which the same people cannot report again', async () => {
    const { author, moderator, reporters } = await cast();
    const made = await post(author);
    const reportAll = (people) => Promise.all(people.map((person) => report(person, made)));
    await reportAll(reporters);
    await judge(moderator, made, 'dismiss');
    await reportAll(reporters);
    expect(await reread(server.guest, made)).toMatchObject({ status: 'visible', hidden: null });
    expect(await rowsFor(moderator, made)).toEqual([]);
    await reportAll((await cast()).reporters);
    expect(await rowsFor(moderator, made)).toMatchObject([{ status: 'hidden', reportCount: 3 }]);
  });

  it('keeps what a moderator hid out of the open queue until it is restored', async () => {
    const { author, moderator, reporters } = await cast();
    const made = await post(author);
    await report(reporters[0], made);
    await judge(moderator, made, 'hide');
    await report(reporters[1], made);
    expect((await reread(author, made)).hidden).toEqual({ by: 'moderator', reasons: ['spam'] });
    expect(await rowsFor(moderator, made)).toEqual([]);
    const live = await server.guest.listen();
    await judge(moderator, made, 'restore');
    await live.next('post.changed', ({ postId }) => postId === made.id);
    expect(await feedIds(server.guest)).toContain(made.id);
    expect(await rowsFor(moderator, made, 'actioned')).toEqual([]);
  });

  it('keeps a hidden item in the queue after its reporters have left', async () => {
    const { author, moderator, reporters } = await cast();
    const made = await post(author);
    for (const reporter of reporters) await report(reporter, made);
    for (const reporter of reporters) await reporter.delete('/me');
    expect(await rowsFor(moderator, made)).toMatchObject([
      { status: 'hidden', reportCount: 0, reasons: ['spam'] },
    ]);
  });

  it('drops a deleted post and its author’s comments from the queue, and cannot restore them', async () => {
    const { author, moderator, reporters } = await cast();
    const made = await post(author);
    const remark = await comment(author, made);
    for (const item of [made, remark]) await report(reporters[0], item);
    await author.delete(`/posts/${made.id}`);
    for (const item of [made, remark]) {
      expect(await rowsFor(moderator, item)).toEqual([]);
      await expect(judge(moderator, item, 'restore')).rejects.toThrow('404');
    }
  });

  it('pages the queue', async () => {
    const { author, moderator, reporters } = await cast();
    for (const _ of [1, 2, 3]) await report(reporters[0], await post(author));
    const first = (await moderator.get('/reports?limit=2')).body;
    const rest = (await moderator.get(`/reports?cursor=${first.nextCursor}`)).body;
    const ids = ({ items }) => items.map(({ targetId }) => targetId);
    expect([...ids(first), ...ids(rest)]).toEqual(ids((await moderator.get('/reports')).body));
  });

  it("finds people and toggles the badge, but never a moderator's role", async () => {
    const { moderator } = await cast();
    const zoe = await server.signIn({ name: 'Zoë 100% Fern' });
    const search = async (q: string) =>
      (await moderator.get(`/profiles?q=${encodeURIComponent(q)}`)).body.profiles.map(
        ({ id }) => id,
      );
    for (const q of ['ZOE', 'fern zoë', '100%', zoe.id, shortId(zoe.id).toUpperCase()])
      expect(await search(q)).toEqual([zoe.id]);
    for (const q of ['z_e', '%']) expect(await search(q)).toEqual([]);
    const badge = (id: string, naturalist: boolean) =>
      moderator.put(`/profiles/${id}/badge`, { naturalist });
    expect((await badge(zoe.id, true)).body.role).toBe('naturalist');
    expect((await badge(zoe.id, false)).body.role).toBe('explorer');
    expect((await badge(moderator.id, false)).status).toBe(409);
    expect((await moderator.get('/me')).body.role).toBe('moderator');
  });
});

describe.each(ENGINES)('blocking on %s', (engine) => {
  const server = useServer(engine);

  it('takes a person out of my feeds, threads, answers and replies until I unblock them', async () => {
    const [rin, pest] = [await server.signIn(), await server.signIn({ role: 'naturalist' })];
    const [mine, theirs] = [await ask(rin), await ask(pest)];
    await comment(pest, mine);
    await rin.post(`/posts/${theirs.id}/like`);
    expect((await rin.put(`/blocks/${pest.id}`)).status).toBe(204);
    expect((await rin.get('/blocks')).body.profiles).toMatchObject([{ id: pest.id }]);
    for (const filter of ['all', 'questions', 'naturalists', 'unanswered', 'liked']) {
      expect(await feedIds(rin, `filter=${filter}`)).not.toContain(theirs.id);
    }
    expect(await rin.get(`/posts/${theirs.id}`)).toMatchObject({
      status: 404,
      body: { isBlocked: true },
    });
    expect((await rin.get(`/posts/${mine.id}/comments`)).body.comments).toEqual([]);
    expect((await reread(rin, mine)).answer).toBeNull();
    expect((await reread(server.guest, mine)).answer).not.toBeNull();
    expect((await rin.get('/replies')).body).toMatchObject({ replies: [], unreadCount: 0 });

    await rin.delete(`/blocks/${pest.id}`);
    expect(await feedIds(rin)).toContain(theirs.id);
    expect((await rin.get('/replies')).body.unreadCount).toBe(1);
  });

  it('keeps them from liking or commenting on my posts', async () => {
    const [rin, pest] = [await server.signIn(), await server.signIn()];
    const { id } = await post(rin);
    await pest.post(`/posts/${id}/like`);
    await rin.put(`/blocks/${pest.id}`);
    expect((await pest.post(`/posts/${id}/like`, { liked: false })).body.likeCount).toBe(0);
    expect((await pest.post(`/posts/${id}/like`)).status).toBe(403);
    expect((await pest.post('/comments', { postId: id, text: 'Hi' })).status).toBe(403);
    expect((await rin.put(`/blocks/${rin.id}`)).status).toBe(422);
    expect((await rin.put(`/blocks/${id}`)).status).toBe(404);
  });

  it('keeps their words off a socket that is already open', async () => {
    const [rin, pest] = [await server.signIn(), await server.signIn({ role: 'naturalist' })];
    const question = await ask(await server.signIn());
    const live = await rin.listen();
    await rin.put(`/blocks/${pest.id}`);
    await live.next('resync');
    const theirs = await post(pest, { text: 'unwanted' });
    await comment(await server.signIn(), theirs, { text: 'unwanted' });
    await comment(pest, question, { text: 'unwanted' });
    await live.next('post.changed', ({ postId }) => postId === question.id);
    expect(JSON.stringify(live.events)).not.toContain('unwanted');
  });
});
