import type { ProposedOuting } from '@nature-guide/contract';
import { markCatalogChanged } from '../../catalog/snapshot';
import type { Db } from '../../db/tables';
import { setPhotos } from '../../media/uses';
import { updateProposal } from '../../proposals/queries';
import { retireOuting } from '../../proposals/review';
import type { Row } from './replaced';
import type { Step } from './step';

type IsKept = (url: string) => boolean;

export const carryDeletions: Step = async ({ write }, replaced) => {
  if (replaced.schemaVersion < 3 || !replaced.isLater) return 0;
  let count = 0;
  for await (const [{ id, outingId, profileId }, later] of replaced.compare('proposals')) {
    if (later || outingId) continue;
    const author = await replaced.read((db) =>
      db.selectFrom('profiles').select('id').where('id', '=', profileId).executeTakeFirst(),
    );
    // A draft that went with its author's account shares that account's fate.
    if (!author) continue;
    await write((tx) => tx.deleteFrom('proposals').where('id', '=', id).execute());
    count++;
  }
  return count;
};

/** An imported outing is retired by importing it again. */
export const carryRetirements: Step = async (restored, replaced) => {
  let count = 0;
  for await (const [{ id, authorId, status }, later] of replaced.compare('outings')) {
    if (!authorId || status !== 'published' || later?.status !== 'retired') continue;
    await retireOuting(restored, { id: authorId, role: 'explorer' }, id);
    count++;
  }
  return count;
};

function withKeptPictures(json: string, isKept: IsKept): string {
  const outing = JSON.parse(json) as ProposedOuting;
  if (outing.cover && !isKept(outing.cover)) outing.cover = null;
  for (const waypoint of outing.waypoints ?? []) waypoint.photos &&= waypoint.photos.filter(isKept);
  return JSON.stringify(outing);
}

async function takeOutPictures(tx: Db, proposal: Row<'proposals'>, isKept: IsKept): Promise<void> {
  const { id, outingId, outing, published } = proposal;
  await updateProposal(tx, id, {
    outing: withKeptPictures(outing, isKept),
    published: published && withKeptPictures(published, isKept),
  });
  const shown = tx.selectFrom('outings').select('coverUrl').where('id', '=', outingId);
  for (const { coverUrl } of await shown.execute()) {
    if (isKept(coverUrl)) continue;
    await tx.updateTable('outings').set({ coverUrl: '' }).where('id', '=', outingId).execute();
  }
  const waypoints = tx.selectFrom('waypoints').selectAll().where('outingId', '=', outingId);
  for (const waypoint of await waypoints.execute()) {
    const photoUrls = JSON.stringify((JSON.parse(waypoint.photoUrls) as string[]).filter(isKept));
    await tx.updateTable('waypoints').set({ photoUrls }).where('id', '=', waypoint.id).execute();
  }
}

export const carryRemovedPhotos: Step = async ({ db, write }, replaced) => {
  if (replaced.schemaVersion < 3 || !replaced.isLater) return 0;
  let count = 0;
  for await (const [proposal, later] of replaced.compare('proposals')) {
    if (!later) continue;
    const { id } = proposal;
    const had = await db.selectFrom('photos').select('id').where('proposalId', '=', id).execute();
    const kept = had.filter((photo) => `${later.outing}${later.published}`.includes(photo.id));
    if (kept.length === had.length) continue;
    await write(async (tx, announce) => {
      await takeOutPictures(tx, proposal, (url) => kept.some((photo) => url.includes(photo.id)));
      await setPhotos(tx, { column: 'proposalId', id }, kept);
      await markCatalogChanged(tx, announce);
    });
    count += had.length - kept.length;
  }
  return count;
};
