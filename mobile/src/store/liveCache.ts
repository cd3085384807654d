import type { FeedScope, Post } from '@nature-guide/contract';
import type { QueryFilters } from '@tanstack/react-query';
import { applyToPost, type Change, type LivePost } from '@/lib/live/changes';
import { applyToFeed, findPost, type Feed, type FeedView } from '@/lib/live/feed';
import { applyToThread, type Thread } from '@/lib/live/thread';
import { currentOwner, queryClient } from './queries';
import { afterTouch } from './touch';

export const feedKey = (scope: FeedScope): readonly ['feed', FeedScope] => ['feed', scope];
export const postKey = (postId: string): readonly ['post', string] => ['post', postId];
export const threadKey = (postId: string): readonly ['thread', string] => ['thread', postId];

export const viewOf = (scope: FeedScope): FeedView => ({ ...scope, viewerId: currentOwner() });

const journals = new Set<Change[]>();

/** An answer can be older than events that overtook it, so those are applied to it again. */
export async function fetchAndReplay<Data>(
  fetchData: () => Promise<Data>,
  apply: (data: Data, change: Change) => Data,
): Promise<Data> {
  const journal: Change[] = [];
  journals.add(journal);
  try {
    const data = await fetchData();
    await new Promise<void>(afterTouch);
    return journal.reduce(apply, data);
  } finally {
    journals.delete(journal);
  }
}

/** Unlike `setQueryData`, this leaves a query's error, and its need of a refetch, as they are. */
export function updateCached<Data, Subject = unknown>(
  filters: QueryFilters,
  update: (data: Data, subject: Subject) => Data | null,
): void {
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    const { data } = query.state;
    if (!data) continue;
    const updated = update(data as Data, query.queryKey[1] as Subject);
    if (updated !== data) query.setState({ data: updated });
  }
}

/** Applies a change to every feed, post and thread on the device, so that all screens agree. */
export function applyChange(change: Change): void {
  for (const journal of journals) journal.push(change);
  updateCached<Feed, FeedScope>({ queryKey: ['feed'] }, (feed, scope) =>
    applyToFeed(feed, change, viewOf(scope)),
  );
  updateCached<LivePost, string>({ queryKey: ['post'] }, (post) => applyToPost(post, change));
  updateCached<Thread, string>({ queryKey: ['thread'] }, (thread, postId) =>
    applyToThread(thread, change, postId),
  );
}

/** Every copy of a post that a feed holds. */
export function copiesInFeeds(postId: string): Post[] {
  return queryClient
    .getQueriesData<Feed>({ queryKey: ['feed'] })
    .flatMap(([, feed]) => (feed && findPost(feed, postId)) ?? []);
}
