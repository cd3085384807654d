import type { Author } from '@nature-guide/contract';
import { AUTHOR_COLUMNS, toAuthor } from '../accounts/authors';
import { requireProfile } from '../accounts/profiles';
import { prepared } from '../db/prepared';
import type { Storage } from '../db/storage';
import type { Db } from '../db/tables';
import { ApiError } from '../http/errors';

const selectBlocked = prepared((db, { blockerId }: { blockerId: string }) =>
  db
    .selectFrom('blocks')
    .innerJoin('profiles', 'profiles.id', 'blocks.blockedId')
    .select(AUTHOR_COLUMNS)
    .where('blockerId', '=', blockerId)
    .orderBy('blocks.createdAt', 'desc'),
);

export async function listBlocked(db: Db, blockerId: string): Promise<Author[]> {
  return (await selectBlocked(db, { blockerId })).map(toAuthor);
}

export function block({ write }: Storage, blockerId: string, blockedId: string): Promise<void> {
  return write(async (tx, announce) => {
    if (blockerId === blockedId)
      throw new ApiError(422, 'own_profile', 'You cannot block yourself.');
    await requireProfile(tx, blockedId);
    await tx
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: Date.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    announce({ kind: 'blocks', profileId: blockerId });
  });
}

export function unblock({ write }: Storage, blockerId: string, blockedId: string): Promise<void> {
  return write(async (tx, announce) => {
    await tx
      .deleteFrom('blocks')
      .where('blockerId', '=', blockerId)
      .where('blockedId', '=', blockedId)
      .execute();
    announce({ kind: 'blocks', profileId: blockerId });
  });
}
