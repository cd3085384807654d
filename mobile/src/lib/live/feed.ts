import { LIMITS, type FeedPage, type FeedScope, type Post } from '@nature-guide/contract';
import { applyToPost, updateEach, type Change, type LivePost } from './changes';

export interface Feed {
  posts: LivePost[];
  /** Arrived while the reader was further down. "N new posts" counts exactly these. */
  held: LivePost[];
  nextCursor: string | null;
  /** False with no cursor means that this is only the part that was saved on the device. */
  isComplete: boolean;
}

/** Which posts a feed holds, and for whom. */
export interface FeedView extends FeedScope {
  viewerId: string;
}

function belongsIn(post: Post, view: FeedView): boolean {
  if (view.outingId && post.outingId !== view.outingId) return false;
  if (view.speciesTagId && post.speciesTagId !== view.speciesTagId) return false;
  if (view.filter === 'mine') return post.profileId === view.viewerId && post.status !== 'deleted';
  const matches = {
    all: true,
    questions: post.isQuestion,
    naturalists: post.hasNaturalist,
    unanswered: post.isQuestion && !post.answer,
    liked: post.liked,
  };
  return post.status === 'visible' && matches[view.filter];
}

const RECENT_MS = LIMITS.recentQuestionDays * 24 * 60 * 60 * 1000;

/** Rises down the feed, as the server orders it. Liked posts follow an order that they don't carry. */
function rankOf(post: Post, view: FeedView): number {
  if (view.filter !== 'unanswered') return -post.sequence;
  const isRecent = Date.now() - Date.parse(post.createdAt) < RECENT_MS;
  return isRecent ? post.sequence : Number.MAX_SAFE_INTEGER - post.sequence;
}

function inOrder(posts: LivePost[], view: FeedView): LivePost[] {
  return [...posts].sort((one, other) => rankOf(one, view) - rankOf(other, view));
}

const holdsArrivals = (view: FeedView): boolean =>
  view.filter !== 'unanswered' && view.filter !== 'liked';

/** A post that lies beyond the loaded pages is left for paging to bring. */
function isWithinReach(feed: Feed, post: Post, view: FeedView): boolean {
  const last = feed.posts.at(-1);
  return feed.isComplete || (last !== undefined && rankOf(post, view) < rankOf(last, view));
}

export function findPost(feed: Feed, postId: string): LivePost | undefined {
  const isIt = (post: Post): boolean => post.id === postId;
  return feed.posts.find(isIt) ?? feed.held.find(isIt);
}

export function applyToFeed(feed: Feed, change: Change, view: FeedView): Feed {
  if ('post' in change && !findPost(feed, change.post.id)) return admit(feed, change.post, view);
  const update = (post: LivePost): LivePost | null => {
    const updated = applyToPost(post, change);
    return updated === post || (updated && belongsIn(updated, view)) ? updated : null;
  };
  const posts = updateEach(feed.posts, update);
  const held = updateEach(feed.held, update);
  return posts === feed.posts && held === feed.held ? feed : { ...feed, posts, held };
}

function admit(feed: Feed, post: Post, view: FeedView): Feed {
  if (view.filter === 'liked' || !belongsIn(post, view) || !isWithinReach(feed, post, view))
    return feed;
  // The reader's own post takes the place of its queued card, so it is no news to them.
  if (holdsArrivals(view) && post.profileId !== view.viewerId)
    return { ...feed, held: [...feed.held, post] };
  return { ...feed, posts: inOrder([...feed.posts, post], view) };
}

export function revealHeld(feed: Feed, view: FeedView): Feed {
  if (feed.held.length === 0) return feed;
  return { ...feed, posts: inOrder([...feed.held, ...feed.posts], view), held: [] };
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

const EMPTY: Feed = { posts: [], held: [], nextCursor: null, isComplete: false };
/** Past this many pages the reader starts again at the top, rather than wait on a weak signal. */
const MOST_PAGES = 40;

export interface CatchUpSource {
  fetchPage: (cursor: string | null, limit: number) => Promise<FeedPage>;
  /** The posts on show to a reader who has scrolled down, or none. It is asked after each page. */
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
    if (!holdsArrivals(view)) {
      if (fresh.isComplete || fresh.posts.length >= shown.length) break;
    } else if (fresh.isComplete || fresh.posts.some((post) => post.sequence <= last.sequence)) {
      const shownIds = new Set(shown.map((post) => post.id));
      const isNews = (post: Post): boolean =>
        post.sequence > last.sequence && !shownIds.has(post.id) && post.profileId !== view.viewerId;
      return {
        ...fresh,
        posts: fresh.posts.filter((post) => !isNews(post)),
        held: fresh.posts.filter(isNews),
      };
    }
    fresh = appendPage(fresh, await fetchPage(fresh.nextCursor, LIMITS.maxPageSize));
  }
  return fresh;
}

/** The top of the feed, as much as fits in `maxLength` UTF-16 units of JSON. */
export function partToSave(feed: Feed, maxLength: number): Feed {
  const newestFirst = [...feed.held, ...feed.posts].sort(
    (one, other) => other.sequence - one.sequence,
  );
  let length = 0;
  const overflow = newestFirst.findIndex(
    (post) => (length += JSON.stringify(post).length) > maxLength,
  );
  return overflow < 0
    ? { ...feed, posts: newestFirst, held: [] }
    : { ...EMPTY, posts: newestFirst.slice(0, overflow) };
}
