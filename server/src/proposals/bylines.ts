// What a change to an account does to the outings that it wrote.
import { markCatalogChanged } from '../catalog/snapshot';
import type { Announce } from '../db/notices';
import type { Db } from '../db/tables';

export async function renameAuthor(
  tx: Db,
  announce: Announce,
  authorId: string,
  authorName: string,
): Promise<void> {
  const renamed = await tx
    .updateTable('outings')
    .set({ authorName })
    .where('authorId', '=', authorId)
    .where('authorName', '!=', authorName)
    .returning('id')
    .execute();
  if (renamed.length > 0) await markCatalogChanged(tx, announce);
}

/** The outings stay, retired, since other people's posts and taken marks lead to them. */
export async function removeAuthor(tx: Db, announce: Announce, authorId: string): Promise<void> {
  // Their photos go with them.
  const proposals = await tx
    .deleteFrom('proposals')
    .where('profileId', '=', authorId)
    .returning(['state', 'outingId'])
    .execute();
  if (proposals.some(({ state }) => state === 'submitted')) announce({ kind: 'queue' });
  const ids = proposals.flatMap(({ outingId }) => outingId ?? []);
  if (ids.length === 0) return;
  await tx
    .updateTable('outings')
    .set({ status: 'retired', authorId: null, authorName: 'a former member', coverUrl: '' })
    // A credit often names the author too, as in "Photos by Rin".
    .set({ credit: null, fingerprint: '' })
    .where('id', 'in', ids)
    .execute();
  await tx.updateTable('waypoints').set({ photoUrls: '[]' }).where('outingId', 'in', ids).execute();
  await markCatalogChanged(tx, announce);
}
