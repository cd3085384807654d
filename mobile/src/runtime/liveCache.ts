import type { FeedScope, Post, ReplyPage } from '@nature-guide/contract';
import type { InfiniteData, QueryClient, QueryFilters, QueryKey } from '@tanstack/react-query';
import { postIdOfThreadKey, queryKeys, scopeOfFeedKey } from '@/lib/api/queryKeys';
import {
  applyToPost,
  applyToReplies,
  updateEach,
  type Change,
  type LivePost,
} from '@/lib/live/changes';
import { applyToFeed, findPost, partAmong, type Feed, type FeedView } from '@/lib/live/feed';
import { applyToThread, type Thread } from '@/lib/live/thread';
import { afterTouch } from '@/utils/touch';

/** The feeds, posts, threads and replies in one account's query cache, which live events keep current. */
export class LiveCache {
  /** For each fetch under way, the changes that have come since it began. */
  private readonly changeLogs = new Set<Change[]>();

  constructor(
    private readonly queryClient: QueryClient,
    private readonly viewerId: string,
  ) {}

  viewOf(scope: FeedScope): FeedView {
    return {
      ...scope,
      viewerId: this.viewerId,
      catalog: this.queryClient.getQueryData(queryKeys.species),
    };
  }

  /** The posts of a feed that are on the device already. */
  knownPart(scope: FeedScope): Feed | undefined {
    const feeds = this.queryClient.getQueriesData<Feed>({ queryKey: queryKeys.allFeeds });
    return partAmong(
      feeds.flatMap(([, feed]) => feed ?? []),
      this.viewOf(scope),
    );
  }

  /** Applies a change to every copy of what it is about, so that all screens agree. */
  apply(change: Change): void {
    for (const log of this.changeLogs) log.push(change);
    this.update<Feed>({ queryKey: queryKeys.allFeeds }, (feed, key) =>
      applyToFeed(feed, change, this.viewOf(scopeOfFeedKey(key))),
    );
    this.update<LivePost>({ queryKey: queryKeys.allPosts }, (post) => applyToPost(post, change));
    this.update<Thread>({ queryKey: queryKeys.allThreads }, (thread, key) =>
      applyToThread(thread, change, postIdOfThreadKey(key)),
    );
    this.update<InfiniteData<ReplyPage>>({ queryKey: queryKeys.replies }, (data) => {
      const pages = updateEach(data.pages, (page) => applyToReplies(page, change));
      return pages === data.pages ? data : { ...data, pages };
    });
  }

  /** An answer can be older than events that overtook it, so those are applied to it again. */
  async fetchAndReplay<Data>(
    fetchData: () => Promise<Data>,
    apply: (data: Data, change: Change) => Data,
  ): Promise<Data> {
    const log: Change[] = [];
    this.changeLogs.add(log);
    try {
      const data = await fetchData();
      await new Promise<void>(afterTouch);
      return log.reduce(apply, data);
    } finally {
      this.changeLogs.delete(log);
    }
  }

  /** Unlike `setQueryData`, this leaves a query's error, and its need of a refetch, as they are. */
  update<Data>(filters: QueryFilters, update: (data: Data, key: QueryKey) => Data | null): void {
    for (const query of this.queryClient.getQueryCache().findAll(filters)) {
      const { data } = query.state;
      if (!data) continue;
      const updated = update(data as Data, query.queryKey);
      if (updated !== data) query.setState({ data: updated });
    }
  }

  copiesInFeeds(postId: string): Post[] {
    return this.queryClient
      .getQueriesData<Feed>({ queryKey: queryKeys.allFeeds })
      .flatMap(([, feed]) => (feed && findPost(feed, postId)) ?? []);
  }
}
