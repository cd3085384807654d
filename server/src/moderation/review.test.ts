import { randomUUID } from 'node:crypto';
import { LIMITS } from '@nature-guide/contract';
import { describe, expect, it } from 'vitest';
import {
  comment,
  edit,
  filesOf,
  judge,
  post,
  report,
  reread,
  uploadPhoto,
} from '../testing/actions';
import { ENGINES } from '../testing/databases';
import { useServer } from '../testing/use-server';

describe.each(ENGINES)('reviewing reports on %s', (engine) => {
  const server = useServer(engine);
  const cast = async () => ({
    author: await server.signIn(),
    rin: await server.signIn(),
    moderator: await server.signIn({ role: 'moderator' }),
  });
  const cardOf = async (moderator, { id }) =>
    (await moderator.get('/reports?limit=50')).body.items.find(({ targetId }) => targetId === id);
  const statusOf = async (url) => (await server.guest.get(url)).status;

  it('does not let a stale Dismiss or Restore undo what has happened since', async () => {
    const { author, rin, moderator } = await cast();
    const made = await post(author);
    await report(rin, made);
    await judge(moderator, made, 'hide');
    await expect(judge(moderator, made, 'dismiss')).rejects.toThrow(/409.*already_hidden/);
    expect((await reread(author, made)).status).toBe('hidden');

    await judge(moderator, made, 'restore');
    await report(await server.signIn(), made);
    await judge(moderator, made, 'restore');
    expect(await cardOf(moderator, made)).toMatchObject({ reportCount: 1 });
  });

  it('says that a repeat after a Dismiss was reviewed, and takes it once the item is edited', async () => {
    const { author, rin, moderator } = await cast();
    const made = await post(author);
    for (const item of [made, await comment(author, made)]) {
      await report(rin, item);
      await judge(moderator, item, 'dismiss');
      expect(await report(rin, item)).toMatchObject({ code: 'already_reviewed' });
      expect(await cardOf(moderator, item)).toBeUndefined();
      await edit(author, item, { text: 'Worse' });
      expect(await report(rin, item)).toBe('');
      expect(await cardOf(moderator, item)).toMatchObject({ text: 'Worse', reportCount: 1 });
    }
  });

  it('keeps each edition as it was reported, beside the present one, until a decision', async () => {
    const { author, rin, moderator } = await cast();
    const url = await uploadPhoto(author);
    const first = await post(author, { text: 'Rude', photoUrls: [url] });
    await report(rin, first);
    expect(await cardOf(moderator, first)).toMatchObject({ reportedEdits: [], current: null });
    const second = await edit(author, first, { text: 'Ruder', photoUrls: [] });
    await report(rin, second);
    await edit(author, second, { text: 'Sweet' });

    const card = await cardOf(moderator, first);
    expect(card).toMatchObject({
      text: 'Rude',
      reportedEdits: [{ text: 'Ruder', photos: [] }],
      current: { text: 'Sweet', photos: [] },
      reportCount: 1,
    });
    expect([await statusOf(url), await statusOf(card.photos[0].url)]).toEqual([404, 200]);
    await judge(moderator, first, 'dismiss');
    expect(await filesOf(server, url)).toEqual([]);
  });

  it.each([
    ['removes it', 'hide', (remark) => `/comments/${remark.id}`],
    ['deletes the post', 'dismiss', (remark) => `/posts/${remark.postId}`],
  ])("can decide on a comment after the post's author %s", async (_how, decision, pathOf) => {
    const { author, rin, moderator } = await cast();
    const url = await uploadPhoto(author);
    const remark = await comment(author, await post(rin), { text: 'Rude', photoUrls: [url] });
    await report(rin, remark);
    await rin.delete(pathOf(remark));

    const card = await cardOf(moderator, remark);
    expect(card).toMatchObject({ status: 'deleted', text: 'Rude', author: { id: author.id } });
    expect(await statusOf(card.photos[0].url)).toBe(200);
    await expect(judge(moderator, remark, 'restore')).rejects.toThrow('404');
    await judge(moderator, remark, decision);
    expect(await cardOf(moderator, remark)).toBeUndefined();
    expect(await filesOf(server, url)).toEqual([]);
    const thread = await server.guest.get(`/posts/${remark.postId}/comments`);
    expect(JSON.stringify(thread.body)).not.toContain(remark.id);
  });

  it('opens the thread around a report, though it is hidden and its people are blocked', async () => {
    const { author, rin, moderator } = await cast();
    const made = await post(rin, { photoUrls: [await uploadPhoto(rin)] });
    const remarks = [];
    for (let count = 0; count < 13; count++) remarks.push(await comment(author, made));
    await report(rin, remarks[11]);
    for (const item of [remarks[11], made]) await judge(moderator, item, 'hide');
    for (const { id } of [author, rin]) await moderator.put(`/blocks/${id}`);

    const { body } = await moderator.get(`/reports/${remarks[11].id}/thread`);
    expect(body.post).toMatchObject({ id: made.id, status: 'hidden' });
    expect(await statusOf(body.post.photos[0].cardUrl)).toBe(200);
    expect(body.comments.map(({ id }) => id)).toEqual(remarks.slice(2).map(({ id }) => id));
    expect((await moderator.get(`/reports/${remarks[0].id}/thread`)).status).toBe(404);
  });

  it('tells moderators, and nobody else, how much awaits them', async () => {
    const { author, rin, moderator } = await cast();
    const { openReports } = (await moderator.get('/reports/counts')).body;
    const [live, othersLive] = [await moderator.listen(), await rin.listen()];
    const nextCount = async () => (await live.next('queue.changed')).counts.openReports;
    const ends = [
      (made) => judge(moderator, made, 'hide'),
      (made) => author.delete(`/posts/${made.id}`),
      () => author.delete('/me'),
    ];
    for (const end of ends) {
      const made = await post(author);
      await report(rin, made);
      expect(await nextCount()).toBe(openReports + 1);
      await end(made);
      expect(await nextCount()).toBe(openReports);
    }
    await othersLive.next('profile.removed');
    expect(othersLive.events.map(({ type }) => type)).not.toContain('queue.changed');
  });

  it('tells an author what was hidden or restored, apart from their replies', async () => {
    const { author, rin, moderator } = await cast();
    const remark = await comment(author, await post(rin), { text: 'Take it home' });
    const live = await author.listen();
    const updates = async () => (await author.get('/me/updates')).body.updates;
    await judge(moderator, remark, 'hide');
    await live.next('updates.changed');
    expect(await updates()).toMatchObject([
      { targetId: remark.id, change: 'hidden', text: 'Take it home', unread: true },
    ]);
    expect((await author.get('/replies')).body).toMatchObject({ replies: [], unreadCount: 0 });
    expect((await rin.get('/me/updates')).body.updates).toEqual([]);

    await author.post('/me/updates/read');
    await judge(moderator, remark, 'hide');
    expect(await updates()).toMatchObject([{ unread: false }]);
    await judge(moderator, remark, 'restore');
    expect(await updates()).toMatchObject([{ change: 'restored', hidden: null, unread: true }]);
    await author.delete(`/comments/${remark.id}`);
    expect(await updates()).toEqual([]);
  });

  it('tells those who like a restored post that it is back in their Liked', async () => {
    const { author, rin, moderator } = await cast();
    const made = await post(author);
    await rin.post(`/posts/${made.id}/like`);
    await judge(moderator, made, 'hide');
    const live = await rin.listen();
    await judge(moderator, made, 'restore');
    expect(await live.next('like.changed')).toMatchObject({
      postId: made.id,
      result: { liked: true, likeCount: 1 },
    });
  });

  it('stops counting a very long queue', async () => {
    const { author, moderator } = await cast();
    const ids = Array.from({ length: LIMITS.countedReports + 1 }, () => randomUUID());
    const item = { profileId: author.id, text: 'Buy', photos: '[]', seenOn: '', createdAt: 1 };
    const open = { targetType: 'post', state: 'open', openedAt: 1 } as const;
    await server.context.write(async (tx) => {
      await tx
        .insertInto('posts')
        .values(ids.map((id) => ({ ...item, id })))
        .execute();
      await tx
        .insertInto('cases')
        .values(ids.map((targetId) => ({ ...open, targetId })))
        .execute();
    });
    expect((await moderator.get('/reports/counts')).body.openReports).toBe(LIMITS.countedReports);
  });
});
