import { describe, expect, it } from 'vitest';
import { queryKeys } from '@/lib/api/queryKeys';
import { postOf } from '@/lib/outbox/testing/phone';
import { withRealServer } from '@/lib/outbox/testing/server';
import { useSession } from '@/store/session';
import { useSignInGate } from '@/store/signIn';
import { useToast } from '@/store/toast';
import { acceptSignIn, deleteAccount, signOut } from './accountActions';
import { feedQuery } from './feeds';
import { setScreenState } from './screen';
import { openStoredAccount } from './session';
import { resumeAfterSignIn, withAccount } from './signInGate';
import { TestApp } from './testing/app';

const { server, signIn, postByAnother } = withRealServer();
const STREAM = { filter: 'all' } as const;

async function startSignedIn(sub?: string) {
  const me = await signIn(sub);
  const app = new TestApp(server.url);
  await app.start();
  await acceptSignIn(me);
  await app.untilLive();
  return { me, app };
}

const streamOf = (app: TestApp) =>
  app.account.queryClient.getQueryData(queryKeys.feed(STREAM))?.posts.map(({ id }) => id);

describe('signing out', () => {
  it('leaves nothing of the account in memory or on the device, even from late work', async () => {
    const { me, app } = await startSignedIn();
    const { account } = app;
    const { body: post } = await me.post('/posts', { text: 'My newt' });
    await account.queryClient.fetchQuery(feedQuery(account, { filter: 'mine' }));
    await account.savedCopies.write('large', 'My newt '.repeat(100_000));
    await app.takePhoto(512);
    await account.drafts.set('post', {
      key: 'draft',
      content: postOf('Half a thought', [await app.takePhoto(20)]),
    });
    setScreenState({ menu: { item: post, step: 'actions' } });
    app.network.fateOf = () => 'hold';
    const late = account.queryClient.prefetchQuery(feedQuery(account, { filter: 'questions' }));
    await account.outbox.addPost(postOf('Unsent', [await app.takePhoto(30)]));
    await app.settle();
    app.setOnline(false);

    await Promise.all([signOut(account), app.answer(true)]);
    for (const request of [...app.network.held]) await request.end('pass');
    await Promise.all([late, account.drafts.set('post', postOf('A photo that was slow'))]);

    expect(app.account.isGuest).toBe(true);
    expect(app.account.screenKey).not.toBe(account.screenKey);
    expect(app.account.queryClient).not.toBe(account.queryClient);
    expect(account.queryClient.getQueryCache().getAll()).toEqual([]);
    expect(account.drafts.store.getState()).toEqual({});
    expect(account.pending.getState().pending).toEqual([]);
    expect(account.screen.getState().menu).toBeNull();
    expect(app.device.clearImageCache).toHaveBeenCalled();
    expect([...app.disk.photos.keys(), ...app.largeFiles.records.keys()]).toEqual([]);
    expect([...app.disk.records.keys()].sort()).toEqual(['ended-tokens', 'session']);
    expect(app.stored).not.toContain(me.id);

    await app.start();
    await app.until(() => expect(app.stored).not.toContain(me.token));
    expect((await me.get('/me')).status).toBe(401);
  });

  it.each([1, 2, 3])(
    'is finished by the next start, if the app dies at write %i',
    async (count) => {
      const { me, app } = await startSignedIn();
      const account = await app.open({ isOnline: false });
      await account.savedCopies.write('feed', 'My newt');
      const content = postOf('Half a thought', [await app.takePhoto(20)]);
      await account.drafts.set('post', { key: 'draft', content });
      app.process.writesLeft = count;
      void signOut(account);
      await app.answer(true);
      await app.until(() => expect(app.process.isDead).toBe(true));
      expect(app.disk.photos.size).toBe(1);

      app.process.writesLeft = Infinity;
      expect((await app.open()).isGuest).toBe(true);
      expect(app.stored).not.toContain(me.id);
      expect(app.disk.photos.size).toBe(0);
    },
  );
});

describe('a guest who signs in', () => {
  it('keeps their place and what they typed, and their action runs as the account', async () => {
    const postId = await postByAnother();
    const app = new TestApp(server.url);
    await (await app.start()).drafts.set('comment/earlier', { text: 'From yesterday' });
    const guest = await app.start();
    await guest.drafts.set('comment/open', { text: 'A raccoon' });
    await app.until(() => expect(streamOf(app)).toContain(postId));
    withAccount('like', ({ outbox }) => outbox.setLiked(postId, true));
    expect(useSignInGate.getState().prompt).toBe('like');

    const me = await signIn();
    await acceptSignIn(me);
    resumeAfterSignIn();

    expect(app.account.screenKey).toBe(guest.screenKey);
    expect(streamOf(app)).toContain(postId);
    expect(app.account.drafts.get('comment/open')?.value).toEqual({ text: 'A raccoon' });
    await app.account.sendQueue();
    expect((await me.get(`/posts/${postId}`)).body.liked).toBe(true);
    expect(app.account.drafts.get('comment/earlier')?.value).toEqual({ text: 'From yesterday' });
    expect(app.stored).not.toContain('/guest/');
  });

  it('has a saved stream, though the signal goes at once', async () => {
    const postId = await postByAnother();
    const app = new TestApp(server.url);
    await app.start();
    await app.until(() => expect(streamOf(app)).toContain(postId));
    app.setOnline(false);
    await acceptSignIn(await signIn());

    await app.start({ isOnline: false });
    await app.until(() => expect(streamOf(app)).toContain(postId));
  });
});

describe('after a 401', () => {
  async function expireWithDraft(sub?: string) {
    const { me, app } = await startSignedIn(sub);
    await app.account.drafts.set('post', {
      key: 'draft',
      content: postOf('Half a thought', [await app.takePhoto(20)]),
    });
    await me.post('/auth/sign-out');
    await app.until(() => expect(useSignInGate.getState().prompt).toBe('expired'));
    await app.account.outbox.addPost(postOf('Otters'));
    return { me, app };
  }

  it('the same person goes on where they were, and their queue is sent', async () => {
    const { app } = await expireWithDraft('comes-back');
    const { account } = app;
    const again = await signIn('comes-back');
    await acceptSignIn(again);
    await account.sendQueue();
    expect(app.account).toBe(account);
    expect(await again.texts()).toEqual(['Otters']);
    expect(app.stored).toContain('Half a thought');
  });

  it('a suspension that hides the account is not taken for its deletion', async () => {
    const { me, app } = await expireWithDraft();
    await app.untilLive();
    const moderator = await server.signIn({ role: 'moderator' });
    await moderator.put(`/profiles/${me.id}/suspension`, { suspended: true, hideAll: true });
    const laterId = await postByAnother();
    await app.until(() => expect(app.account.liveCache.copiesInFeeds(laterId)).not.toEqual([]));
    await app.settle();
    expect(app.stored).toContain('Half a thought');
  });

  it('someone else is asked before the unsent work goes, and may turn back', async () => {
    const { me, app } = await expireWithDraft();
    const hesitant = await signIn();
    const [isAccepted, question] = await Promise.all([acceptSignIn(hesitant), app.answer(false)]);
    expect(question.title).toBe(`${me.profile.displayName} has 2 unsent items here`);
    expect([isAccepted, app.account.id, app.disk.photos.size]).toEqual([false, me.id, 1]);
    expect(app.stored).toContain('Half a thought');
    await app.until(async () => expect((await hesitant.get('/me')).status).toBe(401));

    const other = await signIn();
    await Promise.all([acceptSignIn(other), app.answer(true)]);
    await app.account.sendQueue();
    expect([app.account.id, app.disk.photos.size]).toEqual([other.id, 0]);
    expect(app.stored).not.toContain(me.id);
    expect(await other.texts()).toEqual([]);
  });

  it('someone else is not asked when nothing is unsent, and finds no avatar photo', async () => {
    const { me, app } = await startSignedIn();
    await app.takePhoto(512);
    await me.post('/auth/sign-out');
    await app.until(() => expect(useSession.getState().token).toBeNull());
    await acceptSignIn(await signIn());
    expect(app.disk.photos.size).toBe(0);
    expect(app.stored).not.toContain(me.id);
  });
});

describe('a deleted account is cleared, with a word,', () => {
  async function expectCleared(app: TestApp, id: string) {
    await app.until(() =>
      expect(useToast.getState().toast?.message).toBe('Your account is deleted'),
    );
    expect(useSession.getState()).toMatchObject({ profile: null, token: null });
    expect(useSignInGate.getState().prompt).toBeNull();
    expect(app.stored).not.toContain(id);
    expect(app.disk.photos.size).toBe(0);
  }

  async function quitWithDraft(sub?: string) {
    const { me, app } = await startSignedIn(sub);
    await app.account.drafts.set('post', {
      key: 'draft',
      content: postOf('Half a thought', [await app.takePhoto(20)]),
    });
    await app.quit();
    await app.settle();
    return { me, app };
  }

  it('from a device that was closed, by its first request', async () => {
    const { me, app } = await quitWithDraft();
    await me.delete('/me');
    await expect((await app.open()).api.getReplies()).rejects.toMatchObject({ status: 401 });
    await expectCleared(app, me.id);
  });

  it('from a device that was closed, by its socket alone', async () => {
    const { me, app } = await quitWithDraft();
    await me.delete('/me');
    await app.start();
    app.network.fateOf = () => 'hold';
    await expectCleared(app, me.id);
  });

  it('from a device that is open', async () => {
    const { me, app } = await startSignedIn();
    await me.delete('/me');
    await expectCleared(app, me.id);
  });

  it('from a device that had lost its token before', async () => {
    const { me, app } = await quitWithDraft('has-two-devices');
    await me.post('/auth/sign-out');
    await app.start();
    await app.until(() => expect(app.stored).not.toContain(me.token));
    await app.quit();
    await (await signIn('has-two-devices')).delete('/me');
    await app.start();
    await expectCleared(app, me.id);
  });

  it('when the answer to the deletion is lost', async () => {
    const { me, app } = await quitWithDraft();
    const account = await app.open();
    app.network.fateOf = ({ route }) => (route === 'DELETE /me' ? 'lose reply' : 'pass');
    await deleteAccount(account);
    await expectCleared(app, me.id);
  });

  it('when the signal went with that answer, and the person tries again', async () => {
    const { me, app } = await quitWithDraft();
    const account = await app.open();
    app.network.fateOf = () => 'lose reply';
    await expect(deleteAccount(account)).rejects.toThrow('No connection');
    expect(app.stored).toContain('Half a thought');
    app.setOnline(true);
    await deleteAccount(account);
    await expectCleared(app, me.id);
  });
});

it('keeps the unread count for a start with no signal', async () => {
  const { me, app } = await startSignedIn();
  const { body: post } = await me.post('/posts', { text: 'Who made these?' });
  await (await signIn()).post('/comments', { postId: post.id, text: 'A raccoon' });
  const expectOneUnread = () => expect(app.account.unreadReplies.store.getState().count).toBe(1);
  await app.until(expectOneUnread);

  await app.start({ isOnline: false });
  await app.until(expectOneUnread);
});

it('opens with no screen, sends the queue once and asks for replies', async () => {
  const { me, app } = await startSignedIn();
  app.setOnline(false);
  await app.account.outbox.addPost(postOf('From the trail', [await app.takePhoto(20)]));

  const account = await app.open();
  expect(await openStoredAccount(app.device)).toBe(account);
  await account.sendQueue();
  const posts = await me.posts();
  expect(posts).toMatchObject([{ text: 'From the trail', photos: [{ width: 20 }] }]);
  await (await signIn()).post('/comments', { postId: posts[0].id, text: 'Lovely' });
  expect((await account.api.getReplies()).replies).toMatchObject([{ comment: { text: 'Lovely' } }]);
});
