import type { ProposalDecision, Region } from '@nature-guide/contract';
import { requireProfile } from '../accounts/profiles';
import { publishOuting } from '../catalog/publish-outing';
import { markCatalogChanged } from '../catalog/snapshot';
import type { Storage } from '../db/storage';
import type { Db } from '../db/tables';
import { ApiError, forbidden } from '../http/errors';
import { requireComplete, tidyDraft } from './checks';
import { keepPictures, shownUrl } from './pictures';
import {
  readHistory,
  requireProposal,
  updateProposal,
  type StoredProposal,
  type Viewer,
} from './queries';
import { takeBack } from './writing';

const OUTCOMES = { publish: 'published', return: 'returned' } as const;

async function publish(tx: Db, proposal: StoredProposal, region: Region): Promise<void> {
  const { id, authorId, outing } = proposal;
  if ((await requireProfile(tx, authorId)).suspended) {
    const message = 'Its author is suspended. Return the outing, or lift the suspension first.';
    throw new ApiError(409, 'author_suspended', message);
  }
  const { entry, findSpecies } = await requireComplete(tx, outing, region);
  entry.cover = shownUrl(entry.cover);
  for (const waypoint of entry.waypoints) waypoint.photos = waypoint.photos.map(shownUrl);
  // No file's name has a slash in it, so no import can name this outing.
  const slug = `proposals/${id}`;
  const { id: outingId } = await publishOuting(
    tx,
    { file: slug, slug, entry },
    { findSpecies, problems: [], time: Date.now() },
  );
  await tx.updateTable('outings').set({ authorId }).where('id', '=', outingId).execute();
  const published = tidyDraft(outing, region);
  await keepPictures(tx, proposal, { draft: null, published });
  await updateProposal(tx, id, { outingId, published: JSON.stringify(published) });
}

export function decideOnProposal(
  { write, settings }: Storage,
  moderator: Viewer,
  id: string,
  { decision, note, revision }: ProposalDecision,
): Promise<StoredProposal> {
  const state = OUTCOMES[decision];
  return write(async (tx, announce) => {
    const proposal = await requireProposal(tx, moderator, id);
    // A submitted proposal cannot change, unless its author takes it back and sends it again.
    const { wasWithdrawn } = await readHistory(tx, id);
    if (revision === undefined ? wasWithdrawn : revision !== proposal.revision) {
      const message = 'Its author has changed this outing. Please read it again before you decide.';
      throw new ApiError(409, 'edit_conflict', message);
    }
    if (proposal.state === state) return proposal;
    if (proposal.state !== 'submitted') {
      throw new ApiError(409, 'not_submitted', 'This outing is not waiting for a decision.');
    }
    if (decision === 'publish') {
      await publish(tx, proposal, settings.region);
      await markCatalogChanged(tx, announce);
    }
    const reason = (decision === 'return' && note) || null;
    await updateProposal(tx, id, { state, note: reason, wasWithdrawn: false });
    announce({ kind: 'queue' });
    return requireProposal(tx, moderator, id);
  });
}

export function retireOuting({ write }: Storage, viewer: Viewer, outingId: string): Promise<void> {
  return write(async (tx, announce) => {
    const proposal = await tx
      .selectFrom('proposals')
      .select(['id', 'state', 'profileId'])
      .where('outingId', '=', outingId)
      .executeTakeFirst();
    if (!proposal) {
      const message =
        'No author has an outing with this id. An imported one is retired by an import.';
      throw new ApiError(404, 'not_found', message);
    }
    if (proposal.profileId !== viewer.id && viewer.role !== 'moderator') {
      throw forbidden('Only its author or a moderator can retire an outing.');
    }
    const retired = await tx
      .updateTable('outings')
      // With no fingerprint, publishing the same content again counts as a change.
      .set({ status: 'retired', fingerprint: '' })
      .where('id', '=', outingId)
      .where('status', '=', 'published')
      .returning('id')
      .executeTakeFirst();
    if (!retired) return;
    // Publishing a change that was already waiting would offer the outing again.
    await takeBack(tx, announce, proposal);
    await markCatalogChanged(tx, announce);
  });
}
