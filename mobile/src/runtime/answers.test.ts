import { describe, expect, it } from 'vitest';
import { queryKeys } from '@/lib/api/queryKeys';
import { blankComment } from '@/lib/outbox';
import { withRealServer } from '@/lib/outbox/testing/server';
import { sampleComment, samplePost } from '@/testing/records';
import { ask } from '../../../server/src/testing/actions';
import { acceptSignIn } from './accountActions';
import { findNextQuestion } from './answers';
import { feedQuery } from './feeds';
import { TestApp } from './testing/app';

const { server } = withRealServer();
const STREAM = { filter: 'all' } as const;

async function openWithNoSocket() {
  const app = new TestApp(server.url);
  await app.open();
  await acceptSignIn(await server.signIn({ role: 'naturalist' }));
  const answer = (postId) =>
    app.account.outbox.addComment({ ...blankComment(postId), text: 'A newt', isAnswer: true });
  return { app, account: app.account, answer };
}

it('shows a sent answer on its card while the socket is down', async () => {
  const { id } = await ask(await server.signIn());
  const { app, account, answer } = await openWithNoSocket();
  await account.queryClient.fetchQuery(feedQuery(account, STREAM));
  await answer(id);
  await app.until(() =>
    expect(account.liveCache.copiesInFeeds(id)).toMatchObject([
      { isAnswered: true, answer: { text: 'A newt' }, commentCount: 1 },
    ]),
  );
});

describe('the next question', () => {
  const question = (sequence) => samplePost(sequence, { isQuestion: true });
  const listOf = (sequences, nextCursor = null) => ({
    posts: sequences.map(question),
    newPosts: [],
    nextCursor,
  });

  it('follows on, goes round, and is never one that the naturalist has answered', async () => {
    const { app, account, answer } = await openWithNoSocket();
    const after = (at) => findNextQuestion(account, listOf([1, 3, 5]), question(at)).question?.id;
    expect([after(2), after(6)]).toEqual(['post-3', 'post-1']);

    for (const postId of ['post-1', 'post-3']) {
      const madeTie = sampleComment(1, { postId, profileId: account.id, isAnswer: true });
      account.queryClient.setQueryData(queryKeys.thread(postId), { comments: [madeTie], gaps: [] });
    }
    expect(after(1)).toBe('post-5');
    app.setOnline(false);
    await answer('post-5');
    expect(after(5)).toBeUndefined();
  });

  it('is looked for on the next page, and with no list among the posts on the device', async () => {
    const { account } = await openWithNoSocket();
    const cursorAt = (at) => findNextQuestion(account, listOf([1, 3], 'more'), question(at)).cursor;
    expect([cursorAt(2), cursorAt(4)]).toEqual([null, 'more']);

    account.queryClient.setQueryData(queryKeys.feed(STREAM), listOf([5, 3, 1]));
    expect(findNextQuestion(account, undefined, question(2)).question.id).toBe('post-3');
  });
});
