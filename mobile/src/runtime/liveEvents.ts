import type { Post, StreamEvent } from '@nature-guide/contract';
import type { QueryKey } from '@tanstack/react-query';
import { ApiError } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';
import { useConnectivity } from '@/store/connectivity';
import { useSession } from '@/store/session';
import { afterDrawing } from '@/utils/frames';
import type { Account } from './account';
import { refetchNamingsAndOpenCount, rereadPost } from './answers';
import { retryEndedTokens } from './endedTokens';
import { refreshPages } from './pages';
import { forgetDeletedAccount, updateOwnProfile } from './session';

/** The next resync makes up for a background read that fails. */
const ignoreFailure = (): void => undefined;

function refetch({ queryClient }: Account, ...keys: QueryKey[]): void {
  for (const queryKey of keys) void queryClient.invalidateQueries({ queryKey });
}

/** Learns of changes to the account, and of its deletion. With a token, a 401 tells of that. */
function checkOwnProfile(account: Account): void {
  const { profile, token } = useSession.getState();
  if (profile?.id !== account.id) return;
  if (token) return void account.api.getOwnProfile().then(updateOwnProfile, ignoreFailure);
  account.api.getPerson(account.id).catch((error: unknown) => {
    if (error instanceof ApiError && error.body?.isDeleted) void forgetDeletedAccount(account);
  });
}

async function resync(account: Account): Promise<void> {
  const { queryClient } = account;
  // A request already under way is left to finish, since it brings the first posts soonest. It
  // may predate the gap, so everything is asked for again once those are on screen.
  await queryClient.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
  await afterDrawing();
  void queryClient.invalidateQueries();
  checkOwnProfile(account);
}

function applyChangedPost(account: Account, post: Post): void {
  const { liveCache, queryClient } = account;
  const knownCopies = liveCache.copiesInFeeds(post.id).length;
  liveCache.apply({ type: 'post.changed', postId: post.id, post });
  const hasEnteredFeed = liveCache.copiesInFeeds(post.id).length > knownCopies;
  // An event cannot say whether this reader has liked the post.
  if (hasEnteredFeed && post.likeCount > 0 && useSession.getState().token) {
    void rereadPost(account, post.id);
  }
  refetchNamingsAndOpenCount(account, post.id);
  const wasRestored = queryClient.getQueryData(queryKeys.post(post.id)) === null;
  if (wasRestored) refetch(account, queryKeys.post(post.id), queryKeys.thread(post.id));
}

/** Brings an account up to date with one event from the server. */
export function handleEvent(account: Account, event: StreamEvent): void {
  const { liveCache, outbox, unreadReplies } = account;
  // A socket with no token hears the same when the account is only hidden by a suspension.
  if (event.type === 'profile.removed' && event.profileId === account.id) {
    return checkOwnProfile(account);
  }
  refreshPages(account, event);
  if (event.type === 'post.changed') applyChangedPost(account, event.post);
  else if (event.type !== 'pong') liveCache.apply(event);

  if ('post' in event) outbox.noteArrived(event.post);
  switch (event.type) {
    case 'ready':
      useConnectivity.setState({ stream: 'live' });
      unreadReplies.set(event.unreadCount ?? 0);
      outbox.wake();
      void retryEndedTokens(account.device);
      return void resync(account);
    case 'resync':
      return void resync(account);
    case 'comment.changed':
      return outbox.noteArrived(event.comment);
    case 'post.new':
      return event.post.isQuestion ? refetch(account, queryKeys.openQuestions) : undefined;
    case 'post.removed':
    case 'profile.removed':
      return refetch(account, queryKeys.replies, queryKeys.openQuestions);
    case 'like.changed':
      return refetch(account, queryKeys.feed({ filter: 'liked' }));
    case 'replies.unread':
      return unreadReplies.set(event.unreadCount);
    case 'profile.changed':
      refetch(account, queryKeys.allNamings);
      return updateOwnProfile(event.author);
    case 'suspension.changed':
      return updateOwnProfile({ id: account.id, suspended: event.suspended });
    case 'updates.changed':
      return refetch(account, queryKeys.moderationUpdates);
    case 'taken.changed':
      return refetch(account, queryKeys.taken);
    case 'queue.changed':
      account.queryClient.setQueryData(queryKeys.queueCounts, event.counts);
      return refetch(account, queryKeys.allReports, queryKeys.allPeople);
    case 'catalog.changed':
      return refetch(account, queryKeys.catalog, queryKeys.taken);
  }
}
