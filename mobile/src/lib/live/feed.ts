import {
  LIMITS,
  postMatches,
  termsOf,
  type FeedPage,
  type FeedScope,
  type Post,
  type SpeciesTag,
} from '@nature-guide/contract';
import { serverNow } from '../api/serverTime';
import { applyToPost, updateEach, type Change, type LivePost } from './changes';

export interface Feed {
  posts: LivePost[];
  /** They wait to go above all of `posts`. "N new posts" counts exactly these. */
  newPosts: LivePost[];
  nextCursor: string | null;
  /** False with no cursor means that this is only the part that was saved on the device. */
  isComplete: boolean;
}

/** Which posts a feed holds, and for whom. */
export interface FeedView extends FeedScope {
  viewerId: string;
  /** Gives a search the other names of a post's species. */
  catalog?: SpeciesTag[];
}

function belongsIn(post: Post, view: FeedView): boolean {
  if (view.outingId && post.outingId !== view.outingId) return false;
  if (view.speciesTagId && post.speciesTagId !== view.speciesTagId) return false;
  if (view.profileId && post.profileId !== view.profileId) return false;
  if (view.q && !postMatches(post, termsOf(view.q), view.catalog ?? [])) return false;
  if (view.filter === 'mine') return post.profileId === view.viewerId && post.status !== 'deleted';
  const matches = {
    all: true,
    questions: post.isQuestion,
    naturalists: post.hasNaturalist,
    unanswered: post.isQuestion && !post.isAnswered,
    liked: post.liked,
  };
  return post.status === 'visible' && matches[view.filter];
}

const RECENT_MS = LIMITS.recentQuestionDays * 24 * 60 * 60 * 1000;

/** A post's place in the server's order, lowest first. Not for Liked, which goes by the like's time. */
function rankOf(post: Post, view: FeedScope): number {
  if (view.filter !== 'unanswered' || view.q) return -post.sequence;
  const isRecent = serverNow() - Date.parse(post.createdAt) < RECENT_MS;
  return isRecent ? post.sequence : Number.MAX_SAFE_INTEGER - post.sequence;
}

function inOrder(posts: LivePost[], view: FeedView): LivePost[] {
  return [...posts].sort((one, other) => rankOf(one, view) - rankOf(other, view));
}

export const comesAfter = (post: Post, other: Post, view: FeedScope): boolean =>
  rankOf(post, view) > rankOf(other, view);

const countsNewPosts = (view: FeedView): boolean =>
  Boolean(view.q) || (view.filter !== 'unanswered' && view.filter !== 'liked');

/** A post that lies beyond the loaded pages is left for paging to bring. */
function isWithinLoadedPages(feed: Feed, post: Post, view: FeedView): boolean {
  const last = feed.posts.at(-1);
  return feed.isComplete || (last !== undefined && comesAfter(last, post, view));
}

export function findPost(feed: Feed, postId: string): LivePost | undefined {
  const isIt = (post: Post): boolean => post.id === postId;
  return feed.posts.find(isIt) ?? feed.newPosts.find(isIt);
}

export function applyToFeed(feed: Feed, change: Change, view: FeedView): Feed {
  if ('post' in change && !findPost(feed, change.post.id)) return addPost(feed, change.post, view);
  const update = (post: LivePost): LivePost | null => {
    const updated = applyToPost(post, change);
    return updated === post || (updated && belongsIn(updated, view)) ? updated : null;
  };
  const posts = updateEach(feed.posts, update);
  const newPosts = updateEach(feed.newPosts, update);
  if (posts === feed.posts && newPosts === feed.newPosts) return feed;
  const updated = { ...feed, posts, newPosts };
  return posts.length === 0 ? revealNewPosts(updated, view) : updated;
}

function addPost(feed: Feed, post: Post, view: FeedView): Feed {
  if (view.filter === 'liked' || !belongsIn(post, view) || !isWithinLoadedPages(feed, post, view))
    return feed;
  const all = inOrder([...feed.newPosts, ...feed.posts, post], view);
  if (!countsNewPosts(view)) return { ...feed, posts: all };
  const { posts, newPosts } = holdBackNews(all, feed.posts, view);
  return { ...feed, posts: posts.length === feed.posts.length ? feed.posts : posts, newPosts };
}

/**
 * Only what is newer than all that the reader has is news. An older post that enters a feed takes
 * its place, and so does the reader's own, which stands where its queued card stood. In an empty
 * feed there is no place to keep, so nothing waits.
 */
function holdBackNews(
  newestFirst: LivePost[],
  shown: Post[],
  { viewerId }: FeedView,
): Pick<Feed, 'posts' | 'newPosts'> {
  const newestOwn = newestFirst.find((post) => post.profileId === viewerId);
  const top = Math.max(shown[0]?.sequence ?? Infinity, newestOwn?.sequence ?? 0);
  return {
    posts: newestFirst.filter(({ sequence }) => sequence <= top),
    newPosts: newestFirst.filter(({ sequence }) => sequence > top),
  };
}

export function revealNewPosts(feed: Feed, view: FeedView): Feed {
  if (feed.newPosts.length === 0) return feed;
  return { ...feed, posts: inOrder([...feed.newPosts, ...feed.posts], view), newPosts: [] };
}

export function appendPage(feed: Feed, { posts, nextCursor }: FeedPage): Feed {
  const unseen = posts.filter((post) => !findPost(feed, post.id));
  return {
    ...feed,
    posts: [...feed.posts, ...unseen],
    nextCursor,
    isComplete: nextCursor === null,
  };
}

const EMPTY: Feed = { posts: [], newPosts: [], nextCursor: null, isComplete: false };
/** Past this many pages the reader starts again at the top, rather than wait on a weak signal. */
const MOST_PAGES = 40;

export interface CatchUpSource {
  fetchPage: (cursor: string | null, limit: number) => Promise<FeedPage>;
  /** The posts on show to a reader whose place is kept, or none. It is asked after each page. */
  postsBeingRead: () => Post[];
}

/**
 * Reads the feed afresh from its top, down to the last post that the reader has. Nothing kept on
 * the device is trusted, so there can be no gap, no double, and no post that has since gone.
 */
export async function catchUp(
  { fetchPage, postsBeingRead }: CatchUpSource,
  view: FeedView,
): Promise<Feed> {
  let fresh = appendPage(EMPTY, await fetchPage(null, LIMITS.defaultPageSize));
  for (let pages = 1; pages < MOST_PAGES; pages++) {
    const shown = postsBeingRead();
    const last = shown.at(-1);
    if (!last) break;
    if (!countsNewPosts(view)) {
      if (fresh.isComplete || fresh.posts.length >= shown.length) break;
    } else if (fresh.isComplete || fresh.posts.some((post) => post.sequence <= last.sequence)) {
      return { ...fresh, ...holdBackNews(fresh.posts, shown, view) };
    }
    fresh = appendPage(fresh, await fetchPage(fresh.nextCursor, LIMITS.maxPageSize));
  }
  return fresh;
}

/** As much of a feed as other feeds hold, if they hold any. */
export function partAmong(others: Feed[], view: FeedView): Feed | undefined {
  const copies = others.flatMap((feed) => [...feed.newPosts, ...feed.posts]);
  copies.sort((one, other) => one.revision - other.revision);
  const latest = new Map(copies.map((post) => [post.id, post]));
  const posts = [...latest.values()].filter((post) => belongsIn(post, view));
  return posts.length > 0 ? { ...EMPTY, posts: inOrder(posts, view) } : undefined;
}

/** The top of the feed, as much as fits in `maxLength` UTF-16 units of JSON. */
export function partToSave(feed: Feed, maxLength: number): Feed {
  const newestFirst = [...feed.newPosts, ...feed.posts].sort(
    (one, other) => other.sequence - one.sequence,
  );
  let length = 0;
  const overflow = newestFirst.findIndex(
    (post) => (length += JSON.stringify(post).length) > maxLength,
  );
  return overflow < 0
    ? { ...feed, posts: newestFirst, newPosts: [] }
    : { ...EMPTY, posts: newestFirst.slice(0, overflow) };
}
