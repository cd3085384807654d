import type { FeedScope } from '@nature-guide/contract';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { PendingPostCard } from '@/components/compose/PendingPostCard';
import { ListEnd } from '@/components/shared/ListEnd';
import { PullToRefresh } from '@/components/shared/PullToRefresh';
import { EmptyState, LoadFailure, type EmptyStateProps } from '@/components/ui';
import { useFeed } from '@/hooks/useFeed';
import { useDiscardedKeys, usePendingPosts, useStuckComments } from '@/hooks/useOutbox';
import { useIsCutOff } from '@/store/connectivity';
import { afterTouch, DRAG_WATCHERS } from '@/utils/touch';
import { feedRows, type FeedRow } from './feedRows';
import { NewPostsPill } from './NewPostsPill';
import { OfflineBanner } from './OfflineBanner';
import { PendingCommentRow } from './PendingCommentRow';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';

const TOP_TOLERANCE = 8;
const JUST_ARRIVED_MS = 3000;

function renderRow({ item: row }: ListRenderItemInfo<FeedRow>): ReactElement {
  const hasJustArrived =
    row.type === 'post' &&
    Date.now() - Date.parse(row.post.createdAt) < JUST_ARRIVED_MS &&
    !row.post.submissionKey;
  return (
    <View className={`px-4 pb-3 ${hasJustArrived ? 'web:motion-safe:animate-arrive' : ''}`}>
      {row.type === 'offline' && <OfflineBanner />}
      {row.type === 'pending' && <PendingPostCard key={row.key} pending={row.pending} />}
      {row.type === 'comment' && <PendingCommentRow key={row.key} pending={row.pending} />}
      {row.type === 'post' && <PostCard post={row.post} />}
    </View>
  );
}

const keyOf = (row: FeedRow): string => row.key;
const typeOf = (row: FeedRow): string => row.type;

interface PostFeedProps {
  scope: FeedScope;
  empty: EmptyStateProps;
  /** Scrolls with the posts. */
  header?: ReactElement;
  /** False while it is kept out of sight to hold its place. */
  isShown?: boolean;
}

/** Every list of posts in the app: live, endless, and with the reader's unsent posts on top. */
export function PostFeed({ scope, empty, header, isShown = true }: PostFeedProps): ReactElement {
  const list = useRef<FlashListRef<FeedRow>>(null);
  const offset = useRef(0);
  const [isAtTop, setIsAtTop] = useState(true);
  const { feed, error, refresh, reveal, nextPage } = useFeed(
    scope,
    () => offset.current > TOP_TOLERANCE,
  );
  const pendingPosts = usePendingPosts();
  const stuckComments = useStuckComments();
  const discardedKeys = useDiscardedKeys();
  const isCutOff = useIsCutOff();
  const reducesMotion = useReducedMotion();
  const rows = feedRows({
    scope,
    posts: feed?.posts ?? [],
    pendingPosts,
    stuckComments,
    discardedKeys,
    isCutOff: isCutOff || Boolean(error),
  });
  const newPostCount = feed?.newPosts.length ?? 0;

  const jumpToTop = (): void =>
    list.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  useScrollToTop(isShown ? list : NO_LIST);

  useEffect(() => {
    if (!isAtTop || newPostCount === 0) return;
    afterTouch(() => {
      if (offset.current > TOP_TOLERANCE) return;
      // A phone's list holds its place and then slides up to the new post. This skips both.
      if (reducesMotion) list.current?.prepareForLayoutAnimationRender();
      reveal();
    });
  }, [isAtTop, newPostCount, reveal, reducesMotion]);

  // The author is taken to a post that they have just written.
  const newestWrittenAt = rows.find((row) => row.type === 'pending')?.pending.item.createdAt ?? 0;
  const lastJumpedFor = useRef(0);
  useEffect(() => {
    if (newestWrittenAt <= lastJumpedFor.current) return;
    lastJumpedFor.current = newestWrittenAt;
    jumpToTop();
  }, [newestWrittenAt]);

  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    offset.current = nativeEvent.contentOffset.y;
    setIsAtTop(offset.current <= TOP_TOLERANCE);
  };

  const footer = (): ReactElement => {
    if (!feed && error) return <LoadFailure subject="posts" error={error} onRetry={refresh} />;
    if (!feed)
      return (
        <View className="px-4">
          <PostSkeleton count={2} />
        </View>
      );
    if (rows.length === 0 && feed.isComplete) return <EmptyState {...empty} />;
    return (
      <ListEnd
        endNote={feed.isComplete ? 'You have reached the end of the trail.' : null}
        // A failed refresh of a whole feed is told by the banner at its top.
        error={feed.isComplete ? null : (nextPage.error ?? error)}
        onRetry={feed.nextCursor ? nextPage.load : refresh}
      />
    );
  };

  return (
    <View className="flex-1">
      <NewPostsPill count={isAtTop || !isShown ? 0 : newPostCount} onPress={jumpToTop} />
      <FlashList
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        // At the very top a new row comes into view. Anywhere else nothing may move. Phones keep
        // this on, since iOS scrolls by a stale anchor when it is switched off and on again.
        maintainVisibleContentPosition={
          Platform.OS === 'web'
            ? { disabled: isAtTop }
            : { autoscrollToTopThreshold: TOP_TOLERANCE }
        }
        onScroll={onScroll}
        scrollEventThrottle={16}
        onEndReached={nextPage.load}
        onEndReachedThreshold={2}
        refreshControl={<PullToRefresh onPull={refresh} />}
        ListHeaderComponent={header}
        ListFooterComponent={<View className="pb-20">{footer()}</View>}
        {...DRAG_WATCHERS}
      />
    </View>
  );
}

const NO_LIST = { current: null };
