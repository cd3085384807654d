import { QueryObserver } from '@tanstack/react-query';
import { describe, expect, it, onTestFinished } from 'vitest';
import { queryKeys } from '@/lib/api/queryKeys';
import { withRealServer } from '@/lib/outbox/testing/server';
import { useSession } from '@/store/session';
import { edit, judge, post, publishCatalog, suspend } from '../../../server/src/testing/actions';
import { acceptSignIn } from './accountActions';
import { feedQuery } from './feeds';
import { TestApp } from './testing/app';

const { server, signIn } = withRealServer();

async function startSignedIn(me) {
  const app = new TestApp(server.url);
  await app.start();
  await acceptSignIn(me);
  return app;
}

/** Follows a query as a screen does, until the app has caught up after connecting. */
async function show(app: TestApp, query) {
  const observer = new QueryObserver(app.account.queryClient, query);
  onTestFinished(observer.subscribe(() => undefined));
  await app.untilLive();
  await app.until(() =>
    expect(observer.getCurrentQuery().state).toSatisfy(
      ({ dataUpdateCount, fetchStatus }) => dataUpdateCount > 1 && fetchStatus === 'idle',
    ),
  );
  return () => observer.getCurrentResult().data;
}

describe('an open app', () => {
  it('gets a restored post back in Liked', async () => {
    const [me, moderator] = [await signIn(), await server.signIn({ role: 'moderator' })];
    const liked = await post(moderator);
    await me.post(`/posts/${liked.id}/like`);
    await judge(moderator, liked, 'hide');
    const app = await startSignedIn(me);
    const feed = await show(app, feedQuery(app.account, { filter: 'liked' }));
    expect(feed().posts).toEqual([]);

    await judge(moderator, liked, 'restore');
    await app.until(() => expect(feed().posts).toMatchObject([{ id: liked.id, liked: true }]));
  });

  it("gets a taken mark from the account's other device", async () => {
    const [me, { outingId }] = [await signIn(), await publishCatalog(server)];
    const app = await startSignedIn(me);
    const taken = await show(app, {
      queryKey: queryKeys.taken,
      queryFn: () => app.account.api.getTaken(),
    });

    await me.post('/taken', { outingId });
    await app.until(() => expect(taken()).toMatchObject([{ outing: { id: outingId } }]));
  });

  it('takes a place that turns private out of its saved stream, though that is not on screen', async () => {
    const [author, { outingId }] = [await signIn(), await publishCatalog(server)];
    const app = await startSignedIn(await signIn());
    await app.untilLive();
    const isPlaceSaved = async () => {
      await app.wait(1);
      return app.stored.includes(outingId);
    };
    const nest = await post(author, { outingId });
    await app.until(async () => expect(await isPlaceSaved()).toBe(true));

    await edit(author, nest, { hidePlace: true });
    await app.until(async () => expect(await isPlaceSaved()).toBe(false));
    expect(app.stored).toContain(nest.id);
  });

  it('learns of a suspension that came while it was closed', async () => {
    const me = await signIn();
    const app = await startSignedIn(me);
    await app.quit();
    await suspend(await server.signIn({ role: 'moderator' }), me);

    await app.start();
    await app.until(() => expect(useSession.getState().profile?.suspended).toBe(true));
  });
});
