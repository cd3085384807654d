import type { Post, Profile, StreamEvent } from '@nature-guide/contract';
import { API_ORIGIN } from '@/lib/api/origin';
import { EVERYONE } from '@/lib/api/savedQueries';
import { keepStreamOpen } from '@/lib/live/socket';
import { afterDrawing } from '@/utils/frames';
import { forgetDeletedAccount } from './account';
import { useConnectivity } from './connectivity';
import { applyChange, copiesInFeeds, feedKey, postKey } from './liveCache';
import { showToast } from './toast';
import { outbox } from './outbox';
import { queryClient, read } from './queries';
import { dropToken, updateOwnProfile, useSession } from './session';
import { refetchTaken } from './taken';
import { afterTouch } from './touch';
import { REPLIES_KEY, setUnreadReplies } from './unreadReplies';

/** The next resync makes up for a background read that fails. */
const leaveToResync = (): void => undefined;

async function resync(): Promise<void> {
  // A request already under way is left to finish, since it brings the first posts soonest. It
  // may predate the gap, so everything is asked for again once those are on screen.
  await queryClient.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
  await afterDrawing();
  void queryClient.invalidateQueries();
  if (useSession.getState().token) read<Profile>('/me').then(updateOwnProfile, leaveToResync);
}

function refetchLiked(): void {
  void queryClient.invalidateQueries({ queryKey: feedKey({ filter: 'liked' }) });
}

function onPostChanged(post: Post): void {
  const knownCopies = copiesInFeeds(post.id).length;
  applyChange({ type: 'post.changed', postId: post.id, post });
  const { token } = useSession.getState();
  // An event cannot say whether this reader liked a post that has only now entered a feed.
  if (token && post.likeCount > 0 && copiesInFeeds(post.id).length > knownCopies) {
    read<Post>(`/posts/${post.id}`).then((mine) => {
      if (useSession.getState().token === token) applyChange({ type: 'post.read', post: mine });
    }, leaveToResync);
  }
  const wasRestored = queryClient.getQueryData(postKey(post.id)) === null;
  if (wasRestored)
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[1] === post.id });
}

function onEvent(event: StreamEvent): void {
  if (event.type === 'profile.removed' && event.profileId === useSession.getState().profile?.id) {
    return void forgetDeletedAccount(event.profileId);
  }
  if (event.type === 'post.changed') onPostChanged(event.post);
  else if (event.type !== 'pong') applyChange(event);

  if ('post' in event) outbox.noteArrived(event.post);
  switch (event.type) {
    case 'ready':
      useConnectivity.setState({ stream: 'live' });
      setUnreadReplies(event.unreadCount ?? 0);
      outbox.wake();
      return void resync();
    case 'resync':
      return void resync();
    case 'comment.changed':
      return outbox.noteArrived(event.comment);
    case 'comment.removed':
    case 'post.removed':
    case 'profile.removed':
      return void queryClient.invalidateQueries({ queryKey: REPLIES_KEY });
    case 'like.changed':
      return refetchLiked();
    case 'replies.unread':
      return setUnreadReplies(event.unreadCount);
    case 'profile.changed':
      return updateOwnProfile(event.author);
    case 'catalog.changed':
      void queryClient.invalidateQueries({ queryKey: [EVERYONE, 'catalog'] });
      refetchTaken();
  }
}

/** Listens to the server as the given person, until the returned function is called. */
export function followStream(token: string | null): () => void {
  let isOpen = true;
  const close = keepStreamOpen({
    url: `${API_ORIGIN.replace(/^http/, 'ws')}/stream`,
    token,
    onEvent: (event) => afterTouch(() => isOpen && onEvent(event)),
    onDrop: () => useConnectivity.setState({ stream: 'dropped' }),
    onTokenRefused: dropToken,
  });
  return () => {
    isOpen = false;
    close();
    useConnectivity.setState({ stream: 'connecting' });
  };
}

/** Shows what the queue has sent, without waiting for the stream to say so. */
export function followOutbox(): void {
  outbox.onDelivered((delivery) => {
    switch (delivery.kind) {
      case 'post':
        return applyChange({ type: 'post.read', post: delivery.post });
      case 'comment':
        return applyChange({
          type: 'comment.changed',
          postId: delivery.comment.postId,
          comment: delivery.comment,
        });
      case 'like':
        applyChange({ type: 'like.changed', postId: delivery.postId, result: delivery.result });
        return refetchLiked();
      case 'withdrawal':
        return applyChange({ type: 'submission.withdrawn', key: delivery.key });
      case 'refusal':
        if (delivery.item.kind === 'like') showToast(delivery.message, 'problem');
    }
  });
}
