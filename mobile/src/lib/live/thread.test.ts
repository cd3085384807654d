import { expect, it } from 'vitest';
import { sampleComment } from '@/testing/records';
import { addPage, applyToThread, isInGap, lastReached, readThread } from './thread';

const arrival = (comment) => ({ type: 'comment.changed', postId: comment.postId, comment });
const sequences = ({ comments }) => comments.map((comment) => comment.sequence);
const ON_SERVER = [10, 20, 30, 40, 50, 60, 70, 80, 90];

async function fetchPage(from) {
  const [first, second, nextSequence = null] = ON_SERVER.filter((sequence) => sequence >= from);
  return {
    comments: [first, second].filter(Boolean).map((each) => sampleComment(each)),
    nextSequence,
  };
}

it('reaches a reply without reading what lies before it, and fills the gaps once each', async () => {
  let thread = await readThread(fetchPage, [60]);
  expect([sequences(thread), lastReached(thread)]).toEqual([[10, 20, 60, 70], 70]);
  thread = applyToThread(thread, arrival(sampleComment(90)), 'post-1');
  expect([lastReached(thread), isInGap(thread, 70), isInGap(thread, 90)]).toEqual([
    70,
    false,
    true,
  ]);
  while (thread.gaps.length > 0) {
    thread = addPage(thread, thread.gaps[0].from, await fetchPage(thread.gaps[0].from));
  }
  expect([sequences(thread), lastReached(thread)]).toEqual([ON_SERVER, 90]);
});

it('keeps a new comment beyond the unread pages when it is read afresh, and drops one that has gone', async () => {
  const thread = await readThread(fetchPage, [10, 15, 20, 30, 40, 90]);
  expect(sequences(thread)).toEqual([10, 20, 30, 40, 90]);
  expect(thread.gaps).toEqual([{ from: 50, before: 90 }]);
});

it('ignores the comments of other posts, and an older edition', () => {
  const thread = { gaps: [], comments: [sampleComment(1, { edition: 2 })] };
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
  const thread = { gaps: [], comments: [sampleComment(1, { submissionKey: 'mine' })] };
  expect(applyToThread(thread, change, 'post-1').comments).toEqual([]);
});
