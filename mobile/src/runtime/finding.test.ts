import { QueryObserver } from '@tanstack/react-query';
import { expect, it, onTestFinished } from 'vitest';
import { postOf } from '@/lib/outbox/testing/phone';
import { withRealServer } from '@/lib/outbox/testing/server';
import { useToast } from '@/store/toast';
import { comment, edit, post, publishCatalog } from '../../../server/src/testing/actions';
import { acceptSignIn } from './accountActions';
import { feedQuery } from './feeds';
import { TestApp } from './testing/app';
import { yearListQuery } from './yearList';

const { server, signIn } = withRealServer();

async function start() {
  const [me, app] = [await signIn(), new TestApp(server.url)];
  await app.start();
  await acceptSignIn(me);
  await app.untilLive();
  /** Follows a query as a screen would. */
  const watch = (query) => {
    const observer = new QueryObserver(app.account.queryClient, query);
    onTestFinished(observer.subscribe(() => undefined));
    return () => observer.getCurrentResult();
  };
  return { me, app, watch };
}

const texts = ({ data }) => [...data.newPosts, ...data.posts].map(({ text }) => text);

it('keeps a search live and newest first, and with no signal searches the posts on the device', async () => {
  const { app, watch } = await start();
  const other = await server.signIn();
  const ask = (text) => post(other, { text, isQuestion: true });
  const first = await ask('Which goose?');
  const found = watch(feedQuery(app.account, { filter: 'unanswered', q: 'geese' }));
  await app.until(() => expect(texts(found())).toEqual(['Which goose?']));
  await ask('Which duck?');
  await ask('Are these geese?');
  await app.until(() => expect(texts(found())).toEqual(['Are these geese?', 'Which goose?']));
  await edit(other, first, { text: 'Which swan?' });
  await app.until(() => expect(texts(found())).toEqual(['Are these geese?']));

  app.setOnline(false);
  const saved = watch(feedQuery(app.account, { filter: 'all', q: 'swans' }));
  await app.until(() => expect(saved().isError).toBe(true));
  expect(texts(saved())).toEqual(['Which swan?']);
});

it('cheers only a first of the year, keeps the list live, and has it after a restart with no signal', async () => {
  const { heronId, egretId, owlId } = await publishCatalog(server);
  const { me, app, watch } = await start();
  const cheers = [];
  onTestFinished(useToast.subscribe(({ toast }) => toast && cheers.push(toast.message)));
  let list = watch(yearListQuery(app.account, 2025));
  const expectListed = (...ids) =>
    app.until(() => expect(list().data.species.map(({ id }) => id)).toEqual(ids));
  const see = (id) =>
    app.account.outbox.addPost({ ...postOf('Look!'), species: { id }, seenOn: '2025-05-02' });

  await see(heronId);
  await app.until(() => expect(cheers).toHaveLength(1));
  await see(heronId);
  await see(egretId);
  await app.until(() =>
    expect(cheers).toEqual([
      'Your first Great Blue Heron of 2025! That makes 1 species.',
      'Your first Great Egret of 2025! That makes 2 species.',
    ]),
  );
  await expectListed(heronId, egretId);
  const id = list().data.species[1].postId;
  await comment(await server.signIn({ role: 'naturalist' }), { id }, { speciesTagId: owlId });
  await expectListed(heronId, owlId);
  await me.delete(`/posts/${id}`);
  await expectListed(heronId);

  await app.until(() => expect(app.stored).not.toMatch(/Barred Owl[^}]*firstSeenOn/));
  await app.start({ isOnline: false });
  list = watch(yearListQuery(app.account, 2025));
  await expectListed(heronId);
});
