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
