import { LIMITS, type FeedFilter, type FeedPage, type FeedScope } from '@nature-guide/contract';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { readDataVersion } from '../db/data-version';
import { encodeJson, type EncodedJson } from '../http/compression';
import type { PageQuery } from '../http/paging';
import { readFeed } from './feed';

const SHARED_FILTERS: FeedFilter[] = ['all', 'questions', 'naturalists'];
const PAGE = { length: LIMITS.defaultPageSize };

type FeedQuery = FeedScope & PageQuery;

interface GuestPage {
  page: FeedPage;
  encoded: EncodedJson;
}

/** The reader's likes among a page's posts, and a null for each person whom they have blocked. */
const selectLikesAndBlocks = prepared((db, values: { viewerId: string; [at: number]: string }) =>
  db
    .selectFrom('blocks')
    .select((eb) => eb.lit(null).$castTo<string | null>().as('postId'))
    .where('blockerId', '=', values.viewerId)
    .unionAll(
      db
        .selectFrom('likes')
        .select('postId')
        .where('profileId', '=', values.viewerId)
        .where(
          'postId',
          'in',
          Array.from(PAGE, (_, at) => values[at] ?? ''),
        ),
    ),
);

function isShared({ filter, limit, ...narrowing }: FeedQuery): boolean {
  return (
    SHARED_FILTERS.includes(filter) &&
    limit === PAGE.length &&
    !Object.values(narrowing).some(Boolean)
  );
}

/**
 * Reads feeds, and keeps the first pages that every phone asks for, as a guest sees them. A page is
 * used again only while the database says that nothing at all has been written since, by any server.
 */
export class FeedReader {
  readonly #db: Db;
  readonly #kept = new Map<FeedFilter, { version: string; guestPage: Promise<GuestPage> }>();

  constructor(db: Db) {
    this.#db = db;
  }

  async read(viewerId: string | null, query: FeedQuery): Promise<FeedPage | EncodedJson> {
    const shared = isShared(query) && (await this.#readShared(viewerId, query));
    return shared || readFeed(this.#db, viewerId, query);
  }

  /** Gives nothing to a reader who has a post on the page or has blocked someone: theirs differs. */
  async #readShared(
    viewerId: string | null,
    query: FeedQuery,
  ): Promise<FeedPage | EncodedJson | undefined> {
    const { page, encoded } = await this.#currentPage(query);
    if (!viewerId) return encoded;
    if (page.posts.some(({ profileId }) => profileId === viewerId)) return undefined;
    const postIds = Array.from(PAGE, (_, at) => page.posts[at]?.id ?? '');
    const rows = await selectLikesAndBlocks(this.#db, { ...postIds, viewerId });
    if (rows.length === 0) return encoded;
    const likedIds = new Set(rows.map(({ postId }) => postId));
    if (likedIds.has(null)) return undefined;
    return {
      ...page,
      posts: page.posts.map((post) => ({ ...post, liked: likedIds.has(post.id) })),
    };
  }

  async #currentPage(query: FeedQuery): Promise<GuestPage> {
    // The version is read first, so a page is never older than the version that it is kept under.
    const version = await readDataVersion(this.#db);
    const kept = this.#kept.get(query.filter);
    if (kept?.version === version) return kept.guestPage;
    const guestPage = readFeed(this.#db, null, query).then(async (page) => ({
      page,
      encoded: await encodeJson(page),
    }));
    this.#kept.set(query.filter, { version, guestPage });
    guestPage.catch(() => this.#kept.delete(query.filter));
    return guestPage;
  }
}
