import { LIMITS, type FeedScope, type Post } from '@nature-guide/contract';
import { queryKeys } from '@/lib/api/queryKeys';
import { applyToPost } from '@/lib/live/changes';
import { comesAfter, type Feed } from '@/lib/live/feed';
import type { Thread } from '@/lib/live/thread';
import { useConnectivity } from '@/store/connectivity';
import type { Account } from './account';

export const NEEDS_AN_ANSWER: FeedScope = { filter: 'unanswered' };

/** Brings every copy of a post up to date. If this fails, the next resync does. */
export async function rereadPost({ api, liveCache }: Account, postId: string): Promise<void> {
  const post = await liveCache.fetchAndReplay<Post | null>(
    () => api.getPost(postId).catch(() => null),
    (read, change) => read && applyToPost(read, change),
  );
  if (post) liveCache.apply({ type: 'post.read', post });
}

export function refetchNamingsAndOpenCount({ queryClient }: Account, postId: string): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.namings(postId) });
  void queryClient.invalidateQueries({ queryKey: queryKeys.openQuestions });
}

/** After the reader's own change to a thread. With no socket, no event says what that did to its post. */
export function refreshAnswer(account: Account, postId: string): void {
  if (useConnectivity.getState().stream === 'live') return;
  void rereadPost(account, postId);
  refetchNamingsAndOpenCount(account, postId);
}

/** A question stays open while its answer is in the queue, and after one that made a tie. */
export function hasAnswered({ id, pending, queryClient }: Account, postId: string): boolean {
  const sent = queryClient.getQueryData<Thread>(queryKeys.thread(postId))?.comments ?? [];
  const queued = pending
    .getState()
    .pending.flatMap(({ item }) => (item.kind === 'comment' ? item.content : []));
  return [...sent.filter(({ profileId }) => profileId === id), ...queued].some(
    (comment) => comment.postId === postId && comment.isAnswer,
  );
}

interface NextQuestion {
  /** The one that follows in "Needs an answer", or else the first. */
  question: Post | undefined;
  /** Of the page to load, when the one that follows may be there. */
  cursor: string | null;
}

/** Until the list has come, as with no signal, the questions in the other feeds serve. */
export function findNextQuestion(
  account: Account,
  list: Feed | undefined,
  answered: Post,
): NextQuestion {
  const { posts = [], nextCursor = null } =
    list ?? account.liveCache.knownPart(NEEDS_AN_ANSWER) ?? {};
  const open = posts.filter(
    ({ id, profileId }) => profileId !== account.id && !hasAnswered(account, id),
  );
  const following = open.find((post) => comesAfter(post, answered, NEEDS_AN_ANSWER));
  // From a question far down a long list, it is not worth reading all the pages before it.
  const needsMore = !following && open.length < LIMITS.defaultPageSize;
  return { question: following ?? open[0], cursor: needsMore ? nextCursor : null };
}
