import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { AUTHOR, samplePost } from '@/testing/records';
import { applyToPost } from './changes';
import { appendPage, applyToFeed, catchUp, partToSave, revealNewPosts } from './feed';

const view = (filter = 'all', more = {}) => ({ filter, viewerId: 'reader', ...more });
const feedOf = (posts, isComplete = true) => ({
  posts,
  newPosts: [],
  nextCursor: isComplete ? null : 'more',
  isComplete,
});
const arrival = (post, type = 'post.new') => ({ type, postId: post.id, post });
const sequences = (posts) => posts.map((post) => post.sequence);

describe('arrivals', () => {
  it('holds a new post once, however often it is announced, and moves nothing', () => {
    const before = feedOf([samplePost(1)]);
    const events = [arrival(samplePost(2)), arrival(samplePost(2)), arrival(samplePost(3))];
    const feed = events.reduce((each, event) => applyToFeed(each, event, view()), before);
    expect(feed.posts).toBe(before.posts);
    expect(feed.newPosts).toHaveLength(2);
    expect(sequences(revealNewPosts(feed, view()).posts)).toEqual([3, 2, 1]);
  });

  it.each([
    [view('questions'), { isQuestion: true }],
    [view('naturalists'), { hasNaturalist: true }],
    [view('all', { outingId: 'oaks' }), { outingId: 'oaks' }],
    [view('all', { speciesTagId: 'heron' }), { speciesTagId: 'heron' }],
  ])('counts only what %j would show', (scope, matching) => {
    const missed = applyToFeed(feedOf([samplePost(0, matching)]), arrival(samplePost(1)), scope);
    expect(
      sequences(applyToFeed(missed, arrival(samplePost(2, matching)), scope).newPosts),
    ).toEqual([2]);
  });

  it('gives an older post that enters a feed its place, live or on catching up, and does not count it', async () => {
    const all = [9, 7, 5, 3].map((sequence) => samplePost(sequence));
    const shown = [all[1], all[3]];
    const live = [all[2], all[0]].reduce(
      (feed, post) => applyToFeed(feed, arrival(post, 'post.changed'), view()),
      feedOf(shown),
    );
    const fetchPage = async () => ({ posts: all, nextCursor: null });
    for (const feed of [live, await catchUp({ fetchPage, postsBeingRead: () => shown }, view())]) {
      expect([sequences(feed.newPosts), sequences(feed.posts)]).toEqual([[9], [7, 5, 3]]);
    }
  });

  it('holds nothing back from a feed that is empty, or becomes so', () => {
    const events = [{ type: 'post.removed', postId: 'post-1' }, arrival(samplePost(2))];
    for (const order of [events, events.toReversed()]) {
      const before = feedOf([samplePost(1)]);
      const feed = order.reduce((each, event) => applyToFeed(each, event, view()), before);
      expect([sequences(feed.newPosts), sequences(feed.posts)]).toEqual([[], [2]]);
    }
  });

  it('stops counting a new post that is removed', () => {
    const feed = applyToFeed(feedOf([samplePost(0)]), arrival(samplePost(1)), view());
    expect(applyToFeed(feed, { type: 'post.removed', postId: 'post-1' }, view()).newPosts).toEqual(
      [],
    );
  });

  it('leaves a changed post beyond the loaded pages to paging', () => {
    const feed = feedOf([samplePost(9)], false);
    expect(applyToFeed(feed, arrival(samplePost(3), 'post.changed'), view())).toBe(feed);
  });

  it('moves a question out of Needs an answer and back to its place', () => {
    const [first, second] = [1, 2].map((sequence) => samplePost(sequence, { isQuestion: true }));
    const answer = { commentId: 'c', author: AUTHOR, text: 'A heron' };
    const scope = view('unanswered');
    const answered = applyToFeed(
      feedOf([first, second]),
      arrival({ ...first, revision: 2, answer, isAnswered: true }, 'post.changed'),
      scope,
    );
    expect(sequences(answered.posts)).toEqual([2]);
    const reopened = applyToFeed(
      answered,
      arrival({ ...first, revision: 3 }, 'post.changed'),
      scope,
    );
    expect(sequences(reopened.posts)).toEqual([1, 2]);
  });

  it('keeps a hidden post only among its author’s own', () => {
    const post = samplePost(1, { profileId: 'reader' });
    const hiding = arrival({ ...post, revision: 2, status: 'hidden' }, 'post.changed');
    expect(applyToFeed(feedOf([post]), hiding, view()).posts).toEqual([]);
    expect(applyToFeed(feedOf([post]), hiding, view('mine')).posts[0].status).toBe('hidden');
  });

  it('changes only the post that an event is about', () => {
    const feed = feedOf([samplePost(2), samplePost(1)]);
    const { posts } = applyToFeed(
      feed,
      arrival(samplePost(1, { revision: 2, likeCount: 1 }), 'post.changed'),
      view(),
    );
    expect(posts[0]).toBe(feed.posts[0]);
    expect(posts[1].likeCount).toBe(1);
  });
});

it('ends on the server’s like and count, in whatever order replies and events come', () => {
  const like = (liked, likeCount, revision) => ({
    type: 'like.changed',
    postId: 'post-1',
    result: { liked, likeCount, revision },
  });
  const counted = (likeCount, revision) =>
    arrival(samplePost(1, { likeCount, revision }), 'post.changed');
  const history = [
    like(true, 1, 2),
    counted(1, 2),
    like(false, 0, 3),
    counted(1, 4),
    like(true, 2, 5),
    counted(3, 6),
  ];
  const twice = [...history, ...history.map((change) => ({ ...change }))];
  fc.assert(
    fc.property(fc.shuffledSubarray(twice, { minLength: twice.length }), (changes) => {
      expect(changes.reduce(applyToPost, samplePost(1))).toMatchObject({
        liked: true,
        likeCount: 3,
      });
    }),
    { seed: 7 },
  );
});

it('catches up with no gap, no double and nothing removed, and holds exactly the missed posts', async () => {
  const scenario = fc.record({
    loaded: fc.integer({ min: 1, max: 120 }),
    missed: fc.integer({ min: 0, max: 260 }),
    removed: fc.uniqueArray(fc.integer({ min: 1, max: 460 }), { maxLength: 80 }),
    isScrolledDown: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(scenario, async ({ loaded, missed, removed, isScrolledDown }) => {
      const newestFirst = Array.from({ length: 200 + missed }, (_, index) =>
        samplePost(200 + missed - index),
      );
      const shown = newestFirst.slice(missed, missed + loaded);
      const onServer = newestFirst.filter((post) => !removed.includes(post.sequence));
      const fetchPage = async (cursor, limit) => {
        const start = Number(cursor);
        return {
          posts: onServer.slice(start, start + limit),
          nextCursor: start + limit < onServer.length ? String(start + limit) : null,
        };
      };

      let feed = await catchUp(
        { fetchPage, postsBeingRead: () => (isScrolledDown ? shown : []) },
        view(),
      );
      expect(feed.newPosts).toEqual(
        isScrolledDown ? onServer.filter((post) => post.sequence > 200) : [],
      );
      if (isScrolledDown) {
        const kept = shown.filter((post) => onServer.includes(post));
        expect(feed.posts.slice(0, kept.length)).toEqual(kept);
      }
      while (feed.nextCursor) feed = appendPage(feed, await fetchPage(feed.nextCursor, 20));
      expect(sequences(revealNewPosts(feed, view()).posts)).toEqual(sequences(onServer));
    }),
    { seed: 7, numRuns: 60 },
  );
});

it('saves the newest posts that fit, and no cursor that would skip the rest', () => {
  const posts = [3, 2, 1].map((sequence) => samplePost(sequence, { text: 'x'.repeat(4000) }));
  const saved = partToSave({ ...feedOf(posts.slice(1), false), newPosts: [posts[0]] }, 10_000);
  expect(saved).toEqual({
    posts: posts.slice(0, 2),
    newPosts: [],
    nextCursor: null,
    isComplete: false,
  });
});
