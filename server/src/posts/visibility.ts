import type { ContentStatus } from '@nature-guide/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/**
 * The one rule for who sees a post or a comment: everyone sees a visible one, unless they have
 * blocked its author, and its author also sees a hidden one. `canSee` asks it of the database,
 * and `isSeenBy` of an item that is already in memory.
 */
export function canSee(table: string, viewerId: string | null): RawBuilder<SqlBool> {
  const status = sql.ref(`${table}.status`);
  const authorId = sql.ref(`${table}.profileId`);
  return sql`(
    (${status} = 'visible' or (${status} = 'hidden' and ${authorId} = ${viewerId}))
    and not exists
      (select 1 from blocks where "blockerId" = ${viewerId} and "blockedId" = ${authorId}))`;
}

export interface Watcher {
  profileId: string | null;
  blockedIds: ReadonlySet<string>;
}

export function isSeenBy(
  { status, profileId }: { status: ContentStatus; profileId: string },
  watcher: Watcher,
): boolean {
  const isShown = status === 'visible' || (status === 'hidden' && profileId === watcher.profileId);
  return isShown && !watcher.blockedIds.has(profileId);
}

/** Feeds, replies, likes and new comments leave hidden items out, even for their author. */
export function isOpenTo(table: string, viewerId: string | null): RawBuilder<SqlBool> {
  return sql`(${sql.ref(`${table}.status`)} = 'visible' and ${canSee(table, viewerId)})`;
}

/** A private place is shown to the post's author alone. */
export const canSeePlace = (viewerId: string | null): RawBuilder<SqlBool> =>
  sql`(not posts."hidePlace" or posts."profileId" = ${viewerId})`;

/** A picture is fetched with no token, so a photo is public while a guest sees what it belongs to. */
export const IS_PUBLIC_PHOTO = sql<SqlBool>`case
  when photos."postId" is not null then exists (
    select 1 from posts where posts.id = photos."postId" and ${canSee('posts', null)})
  when photos."commentId" is not null then exists (
    select 1 from comments join posts on posts.id = comments."postId"
    where comments.id = photos."commentId" and ${canSee('comments', null)} and ${canSee('posts', null)})
  when photos."proposalId" is not null then photos."isPublished"
  else photos."caseTargetId" is null
    and not exists (select 1 from profiles where profiles.id = photos."profileId" and "hideAll") end`;
