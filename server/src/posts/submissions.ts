import type { ContentStatus } from '@nature-guide/contract';
import { v7 as timeOrderedUuid } from 'uuid';
import { prepared, preparedByShape } from '../db/prepared';
import type { Db } from '../db/tables';
import { ApiError } from '../http/errors';

/** In time order, so that the newest posts share the same few pages of every index on their ids. */
export const newContributionId = (): string => timeOrderedUuid();

export interface SubmitOptions {
  /** The Idempotency-Key. */
  key?: string | undefined;
  now?: number;
}

export interface Submitted<Item> {
  item: Item;
  isNew: boolean;
}

export interface Earlier {
  id: string;
  status: ContentStatus;
  edition: number;
  editLog: string | null;
}

interface Keyed {
  profileId: string;
  key: string;
}

export const selectByKey = preparedByShape(
  (db, { profileId, key }: Keyed, table: 'posts' | 'comments') =>
    db
      .selectFrom(table)
      .select(['id', 'status', 'edition', 'editLog'])
      .where('profileId', '=', profileId)
      .where('submissionKey', '=', key),
);

const selectWithdrawn = prepared((db, { profileId, key }: Keyed) =>
  db
    .selectFrom('withdrawnKeys')
    .select('profileId')
    .where('profileId', '=', profileId)
    .where('submissionKey', '=', key),
);

/** What this author has already sent with this key. A key that was withdrawn unused is refused. */
export async function findEarlier(
  tx: Db,
  table: 'posts' | 'comments',
  profileId: string,
  key: string | undefined,
): Promise<Earlier | undefined> {
  if (key === undefined) return undefined;
  const [earlier] = await selectByKey(tx, { profileId, key }, table);
  if (earlier) return earlier;
  const [withdrawn] = await selectWithdrawn(tx, { profileId, key });
  if (withdrawn) throw new ApiError(410, 'withdrawn', 'This was discarded before it was sent.');
  return undefined;
}
