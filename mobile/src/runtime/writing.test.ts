import { describe, expect, it } from 'vitest';
import { BLANK_POST, blankComment, POST_DRAFT } from '@/lib/outbox';
import { toEditable } from '@/lib/outbox/edits';
import { commentOf, postOf } from '@/lib/outbox/testing/phone';
import { withRealServer } from '@/lib/outbox/testing/server';
import { useToast } from '@/store/toast';
import { acceptSignIn, signOut } from './accountActions';
import { askToDiscard } from './discarding';
import { addPhotos, cancelIntake, whenPhotosAreIn } from './photoIntake';
import { updateOwnProfile } from './session';
import { WritingApp } from './testing/writingApp';
import { changeDraft, closeEdit, openEdit } from './writing';

const { server, signIn, postByAnother } = withRealServer();

async function startOffline() {
  const sub = crypto.randomUUID();
  const app = new WritingApp(server.url);
  await app.open();
  await acceptSignIn(await signIn(sub));
  app.setOnline(false);
  // The same account, on another device.
  return { me: await signIn(sub), app };
}

async function editPublished(fields = {}) {
  const { me, app } = await startOffline();
  const { body: post } = await me.post('/posts', { text: 'Herron', ...fields });
  await (await signIn()).post('/comments', { postId: post.id, text: 'Lovely' });
  await app.type(toEditable(post), 'Heron');
  await app.save(post.id);
  return { me, app, post };
}

describe('an interrupted edit of a queued post', () => {
  async function interrupt() {
    const { me, app } = await startOffline();
    for (const key of ['A', 'B']) await app.account.outbox.addPost(postOf(key), key);
    await app.type(app.cards.A.item, 'A, mended');
    await app.restart({ isOnline: false });
    return { me, app };
  }

  it('says so on its card, and is apart from the edit of another post', async () => {
    const { me, app } = await interrupt();
    expect([app.cards.A.status.state, app.cards.B.status.state]).toEqual(['editing', 'queued']);
    expect(await app.draftOf('B')).toBe('B');
    await app.type(app.cards.B.item, 'B, mended');
    await app.save('B');
    expect(await app.draftOf('A')).toBe('A, mended');
    await app.save('A');
    await app.reconnect();
    expect(await me.texts()).toEqual(['A, mended', 'B, mended']);
  });

  it('goes with its post when that is discarded, as the question says', async () => {
    const { me, app } = await interrupt();
    const [, { message }] = await Promise.all([askToDiscard(app.account, 'A'), app.answer(true)]);
    expect(message).toContain('Its words go for good, with your unfinished changes.');
    await app.reconnect();
    expect([await me.texts(), app.cards]).toEqual([['B'], {}]);
    expect(app.stored).not.toContain('mended');
  });

  it('holds its post back when the signal returns, until it is abandoned', async () => {
    const { me, app } = await interrupt();
    await app.reconnect();
    await app.account.sendQueue();
    expect(await me.texts()).toEqual(['B']);
    await closeEdit(app.account, 'A');
    await app.settle();
    expect(await me.texts()).toEqual(['B', 'A']);
  });

  it('opens whole from release 0.1.0, as do its other drafts', async () => {
    const { me, app } = await startOffline();
    const photo = await app.takePhoto(10);
    const content = { text: 'Old', photos: [photo], isQuestion: true, outing: null, species: null };
    const original = { kind: 'post', key: 'A', edition: 0, createdAt: 1, content, uploads: {} };
    for (const [name, data] of Object.entries({
      'queue/A/0': original,
      'draft/edit': { key: 'A', original, content: { ...content, text: 'Mended' } },
      'draft/post': { key: 'P', content },
      'draft/comment/p1': { text: 'A newt', isAnswer: true, species: null },
    })) {
      app.disk.records.set(`unsent/${me.id}/${name}`, JSON.stringify({ version: 1, data }));
    }
    await app.restart();
    expect([await me.texts(), await app.draftOf('A')]).toEqual([[], 'Mended']);
    await app.save('A');
    expect(await me.posts()).toMatchObject([
      { text: 'Mended', isQuestion: true, photos: [{ width: 10 }] },
    ]);
    expect(await app.account.drafts.all()).toMatchObject([
      { content: { ...content, seenOn: null, hidePlace: false } },
      { content: { postId: 'p1', text: 'A newt', isAnswer: true, photos: [] } },
    ]);
  });
});

describe('an edit of a published post', () => {
  it('is made offline, arrives once, and removes a dropped photo from the server', async () => {
    const { me, app } = await startOffline();
    const photos = await Promise.all([10, 11, 12].map((width) => app.takePhoto(width)));
    await app.account.outbox.addPost(postOf('Herron', photos), 'A');
    await app.reconnect();
    const [post] = await me.posts();
    app.setOnline(false);
    const [first, dropped, last] = toEditable(post).content.photos;
    await app.type(toEditable(post), 'Heron', {
      photos: [{ ...last, description: 'Now first' }, await app.takePhoto(13), first],
      seenOn: '2026-05-02',
    });
    await app.save('A');
    app.network.fateOf = ({ route }) => (route === 'POST /posts' ? 'lose reply' : 'pass');
    await app.wait(60);
    await app.restart();

    expect(await me.posts()).toMatchObject([
      {
        id: post.id,
        edition: 1,
        text: 'Heron',
        seenOn: '2026-05-02',
        photos: [{ width: 12, description: 'Now first' }, { width: 13 }, { width: 10 }],
      },
    ]);
    expect((await me.get(dropped.name)).status).toBe(404);
    expect([app.cards, app.disk.photos.size]).toEqual([{}, 0]);
  });

  it.each([
    ['Discard', askToDiscard, 'Only your unsent changes go. This does not delete the post.'],
    ['Sign out', signOut, 'Signing out discards 1 edit. Whatever you edited stays in the stream'],
  ])('is all that %s takes away', async (_, action, words) => {
    const { me, app, post } = await editPublished();
    const [, { message }] = await Promise.all([action(app.account, post.id), app.answer(true)]);
    expect(message).toContain(words);
    await app.start();
    await app.untilLive();
    await app.settle();
    expect(await me.posts()).toMatchObject([{ text: 'Herron', commentCount: 1 }]);
  });

  it('is kept when it loses to another device, and goes over that only on a tap', async () => {
    const { me, app, post } = await editPublished();
    await me.post('/posts', { text: 'Egret', edition: 1 }, { 'idempotency-key': post.id });
    app.account.outbox.noteArrived((await me.posts())[0]);
    await app.reconnect();
    await app.restart();
    expect(app.cards[post.id].status.message).toContain('changed on another device');
    expect(await me.texts()).toEqual(['Egret']);
    await app.account.outbox.retry(post.id);
    await app.settle();
    expect(await me.texts()).toEqual(['Heron']);
  });

  it('is kept, and says why, when its post was deleted', async () => {
    const { me, app, post } = await editPublished();
    await me.delete(`/posts/${post.id}`);
    await app.reconnect();
    expect(app.cards[post.id]).toMatchObject({
      item: { content: { text: 'Heron' } },
      status: { message: 'This post has been deleted, so it cannot be changed.' },
    });
  });

  it('is kept, and says why, when its post was hidden', async () => {
    const { me, app, post } = await editPublished();
    const moderator = await server.signIn({ role: 'moderator' });
    await moderator.post('/reports/decisions', {
      targetType: 'post',
      targetId: post.id,
      decision: 'hide',
    });
    await app.reconnect();
    expect(await me.posts()).toMatchObject([{ text: 'Heron', status: 'hidden' }]);
    expect(useToast.getState().toast?.message).toContain('the post is hidden');
  });
});

it('keeps the edited text of a comment over a restart, with its photo', async () => {
  const [{ me, app }, postId] = await Promise.all([startOffline(), postByAnother()]);
  await app.account.outbox.addComment(commentOf(postId, 'Racoon', [await app.takePhoto(10)]), 'C');
  await app.type(app.cards.C.item, 'Raccoon');
  await app.restart();
  expect(await app.draftOf('C')).toBe('Raccoon');
  await app.save('C');
  expect(await me.comments(postId)).toMatchObject([{ text: 'Raccoon', photos: [{ width: 10 }] }]);
});

it('does not delete a post that went out while the question about it was open', async () => {
  const { me, app } = await startOffline();
  await app.account.outbox.addPost(postOf('A'), 'A');
  const discarding = askToDiscard(app.account, 'A');
  await app.reconnect();
  const [, { message }] = await Promise.all([discarding, app.answer(true)]);
  expect(message).toBe('It has not been posted. Its words go for good.');
  await app.settle();
  expect(await me.texts()).toEqual(['A']);
});

it('signs out with no question when nothing would be lost', async () => {
  const { me, app } = await startOffline();
  const { account } = app;
  const slot = { name: 'comment/p1', blank: blankComment('p1') };
  await changeDraft(account, slot, () => ({ text: ' ', isAnswer: true }));
  await openEdit(account, toEditable((await me.post('/posts', { text: 'Untouched' })).body));
  await account.outbox.addPost(postOf('A'), 'A');
  await account.outbox.discard('A');
  await signOut(account);
  expect(app.account.isGuest).toBe(true);
});

it('keeps what a suspended person wrote, and afterwards sends it only on their tap', async () => {
  const { me, app } = await startOffline();
  const moderator = await server.signIn({ role: 'moderator' });
  await app.account.outbox.addPost(postOf('Before I knew'), 'A');
  await moderator.put(`/profiles/${me.id}/suspension`, { suspended: true });
  await app.reconnect();
  updateOwnProfile(await app.account.api.getOwnProfile());
  await app.restart({ isOnline: false });
  await app.account.outbox.addPost(postOf('In anger'), 'B');

  await moderator.put(`/profiles/${me.id}/suspension`, { suspended: false });
  await app.restart();
  await app.account.sendQueue();
  expect(await me.texts()).toEqual([]);
  await app.account.outbox.retry('A');
  await app.wait(60);
  expect([await me.texts(), app.cards.B.status.code]).toEqual([['Before I knew'], 'suspended']);
});

describe('a photo that is still being prepared', () => {
  async function pickSlowly(name: string, use: string) {
    const { app } = await startOffline();
    let finish!: () => void;
    const isDue = new Promise<void>((resolve) => (finish = resolve));
    const size = { width: 4, height: 3 };
    const keepAs = async (kept: string) => void app.disk.photos.set(kept, new Blob());
    const encode = () => isDue.then(() => ({ byteCount: 1, extension: 'jpg', keepAs }));
    const original = {
      byteCount: 1,
      read: async () => new ArrayBuffer(16),
      measure: async () => size,
      captureTime: async () => undefined,
      decode: async () => ({ ...size, encode, release() {} }),
    };
    const { account } = app;
    const pick = () => addPhotos(account, { name, blank: BLANK_POST, use }, [original]);
    const adding = pick();
    return { app, pick, finish: () => (finish(), adding) };
  }

  it('is waited for by Save', async () => {
    const { app, finish } = await pickSlowly('avatar', 'avatar');
    const saved = whenPhotosAreIn(app.account, 'avatar').then(() => app.stored);
    await app.settle();
    await finish();
    expect(await saved).toContain('draft/avatar');
  });

  it('is not kept when the picker was still open as its account closed', async () => {
    const { app, pick, finish } = await pickSlowly(POST_DRAFT, 'post');
    await finish();
    await Promise.all([signOut(app.account), app.answer(true)]);
    await pick();
    expect(app.stored).not.toMatch(/draft|jpg/);
  });

  it.each([
    ['its draft is cleared', (account) => cancelIntake(account, POST_DRAFT)],
    ['its author signs out', signOut],
  ])('leaves nothing behind when %s', async (_, end) => {
    const { app, finish } = await pickSlowly(POST_DRAFT, 'post');
    await end(app.account);
    await finish();
    expect(app.stored).not.toMatch(/draft|jpg/);
  });
});
