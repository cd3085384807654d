import { expect, it } from 'vitest';
import { sampleComment } from '@/testing/records';
import { appendComments, applyToThread, EMPTY_THREAD } from './thread';

const arrival = (comment) => ({ type: 'comment.changed', postId: comment.postId, comment });
const page = (sequences, nextCursor) => ({
  comments: sequences.map((each) => sampleComment(each)),
  nextCursor,
});
const sequences = (comments) => comments.map((comment) => comment.sequence);

it('shows a new comment after the unread pages, and once when paging reaches it', () => {
  const firstPage = appendComments(EMPTY_THREAD, page([1, 2], 'next'));
  const live = applyToThread(firstPage, arrival(sampleComment(5)), 'post-1');
  expect(sequences(live.latest)).toEqual([5]);
  const whole = appendComments(appendComments(live, page([3], 'last')), page([4, 5], null));
  expect(sequences(whole.comments)).toEqual([1, 2, 3, 4, 5]);
  expect(whole.latest).toEqual([]);
});

it('ignores the comments of other posts, and an older edition', () => {
  const thread = { ...EMPTY_THREAD, comments: [sampleComment(1, { edition: 2 })] };
  expect(applyToThread(thread, arrival(sampleComment(2, { postId: 'other' })), 'post-1')).toBe(
    thread,
  );
  expect(applyToThread(thread, arrival(sampleComment(1, { edition: 1 })), 'post-1')).toBe(thread);
});

it.each([
  { type: 'comment.removed', postId: 'post-1', commentId: 'comment-1' },
  { type: 'profile.removed', profileId: 'author' },
  { type: 'submission.withdrawn', key: 'mine' },
])('drops a comment on $type', (change) => {
  const thread = { ...EMPTY_THREAD, comments: [sampleComment(1, { submissionKey: 'mine' })] };
  expect(applyToThread(thread, change, 'post-1').comments).toEqual([]);
});
