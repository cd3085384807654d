import type { FeedScope } from '@nature-guide/contract';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useIsFocused, useScrollToTop } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { PendingPostCard } from '@/components/compose/PendingPostCard';
import { ListEnd } from '@/components/shared/ListEnd';
import { PullToRefresh } from '@/components/shared/PullToRefresh';
import { EmptyState, LoadFailure, type EmptyStateProps } from '@/components/ui';
import { useFeed } from '@/hooks/useFeed';
import { useDiscardedKeys, usePendingPosts, useStuckComments } from '@/hooks/useOutbox';
import { TOP_TOLERANCE, useReaderPlace } from '@/hooks/useReaderPlace';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { serverNow } from '@/lib/api/serverTime';
import { useIsCutOff } from '@/store/connectivity';
import { afterTouch, DRAG_WATCHERS } from '@/utils/touch';
import { feedRows, type FeedRow } from './feedRows';
import { NewPostsPill } from './NewPostsPill';
import { OfflineBanner } from './OfflineBanner';
import { PendingCommentRow } from './PendingCommentRow';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';

const JUST_ARRIVED_MS = 3000;

function renderRow({ item: row }: ListRenderItemInfo<FeedRow>): ReactElement {
  const hasJustArrived =
    row.type === 'post' &&
    serverNow() - Date.parse(row.post.createdAt) < JUST_ARRIVED_MS &&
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
  const place = useReaderPlace(useIsFocused() && isShown);
  const { feed, error, refresh, reveal, nextPage } = useFeed(scope, place.mustBeKept);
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
  const { followsNews, noteNews, release } = place;
  useEffect(() => noteNews(newPostCount), [noteNews, newPostCount]);

  const showNewest = useCallback(
    (animated = false): void => {
      release();
      list.current?.scrollToOffset({ offset: 0, animated, skipFirstItemOffset: true });
    },
    [release],
  );
  useScrollToTop(
    useMemo(
      () => ({ current: isShown ? { scrollToTop: () => showNewest(true) } : null }),
      [isShown, showNewest],
    ),
  );

  useEffect(() => {
    if (!followsNews || newPostCount === 0) return;
    afterTouch(() => {
      if (place.mustBeKept()) return;
      // A phone's list holds its place and then slides up to the new post. This skips both.
      if (reducesMotion) list.current?.prepareForLayoutAnimationRender();
      reveal();
    });
  });

  // The author is taken to a post that they have just written.
  const newestWrittenAt = rows.find((row) => row.type === 'pending')?.pending.item.createdAt ?? 0;
  const lastJumpedFor = useRef(0);
  useEffect(() => {
    if (newestWrittenAt <= lastJumpedFor.current) return;
    lastJumpedFor.current = newestWrittenAt;
    showNewest();
  }, [newestWrittenAt, showNewest]);

  const loadMore = (): void => void (feed?.nextCursor && nextPage.load(feed.nextCursor));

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
        onRetry={feed.nextCursor ? loadMore : refresh}
      />
    );
  };

  return (
    <View className="flex-1">
      <NewPostsPill count={place.hasRoomForPill ? newPostCount : 0} onPress={() => showNewest()} />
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
            ? { disabled: place.isAtTop }
            : { autoscrollToTopThreshold: TOP_TOLERANCE }
        }
        onScroll={place.onScroll}
        onContentSizeChange={place.onContentSizeChange}
        scrollEventThrottle={16}
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        refreshControl={<PullToRefresh onPull={() => refresh().finally(release)} />}
        ListHeaderComponent={header}
        ListFooterComponent={<View className="pb-20">{footer()}</View>}
        {...DRAG_WATCHERS}
      />
    </View>
  );
}
