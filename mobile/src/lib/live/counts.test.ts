import fc from 'fast-check';
import { expect, it } from 'vitest';
import { samplePost } from '@/testing/records';
import { applyToPost } from './changes';

const counted = (likeCount, commentCount, revision, postId = 'post-1') => ({
  type: 'post.counts',
  counts: [{ postId, likeCount, commentCount, revision }],
});

it('ends with the latest words and the latest counts, in whatever order they arrive', () => {
  const edited = samplePost(1, { text: 'An egret after all', likeCount: 1, revision: 3 });
  const history = [
    counted(1, 0, 2),
    { type: 'post.changed', postId: 'post-1', post: edited },
    { type: 'like.changed', postId: 'post-1', result: { liked: true, likeCount: 2, revision: 4 } },
    counted(3, 1, 6),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(history, { minLength: history.length }), (changes) => {
      expect(changes.reduce(applyToPost, samplePost(1))).toMatchObject({
        text: 'An egret after all',
        liked: true,
        likeCount: 3,
        commentCount: 1,
      });
    }),
    { seed: 7 },
  );
});

it("leaves a post as it is, and so does not draw it again, for other posts' counts", () => {
  const post = samplePost(1);
  expect(applyToPost(post, counted(9, 9, 9, 'post-2'))).toBe(post);
});
