// What an author does with a proposal. A repeat of any change to one is a success.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { ProposedOuting } from '@nature-guide/contract';
import type { Announce } from '../db/notices';
import type { Db } from '../db/tables';
import { spendAllowance } from '../http/allowances';
import type { Context } from '../http/context';
import { ApiError } from '../http/errors';
import { removeDueFiles } from '../media/removal';
import { requireComplete, tidyDraft } from './checks';
import { keepPictures } from './pictures';
import {
  readHistory,
  requireOwnProposal,
  updateProposal,
  type StoredProposal,
  type Viewer,
} from './queries';

/** Runs `work` on one's own proposal, and gives it as it then is. */
function changeOwn(
  { write }: Context,
  author: Viewer,
  id: string,
  work: (tx: Db, proposal: StoredProposal, announce: Announce) => Promise<void>,
): Promise<StoredProposal> {
  return write(async (tx, announce) => {
    await work(tx, await requireOwnProposal(tx, author, id), announce);
    return requireOwnProposal(tx, author, id);
  });
}

export function createProposal(
  { write, limits, settings }: Context,
  author: Viewer,
  outing: ProposedOuting,
): Promise<StoredProposal> {
  const id = randomUUID();
  const draft = tidyDraft(outing, settings.region);
  return write(async (tx) => {
    await spendAllowance(tx, { action: 'proposalsPerHour', holder: author.id, limits });
    const unpublished = await tx
      .selectFrom('proposals')
      .select('id')
      .where('profileId', '=', author.id)
      .where('outingId', 'is', null)
      .execute();
    if (unpublished.length >= limits.unpublishedProposals) {
      const message = `You have ${unpublished.length} outings under way. Finish or delete one first.`;
      throw new ApiError(409, 'too_many_proposals', message);
    }
    await tx
      .insertInto('proposals')
      .values({
        id,
        profileId: author.id,
        state: 'draft',
        outing: JSON.stringify(draft),
        updatedAt: Date.now(),
      })
      .execute();
    await keepPictures(tx, { id, authorId: author.id }, { draft, published: null });
    return requireOwnProposal(tx, author, id);
  });
}

async function replaceDraft(
  tx: Db,
  proposal: StoredProposal,
  draft: ProposedOuting,
): Promise<void> {
  const { published } = await readHistory(tx, proposal.id);
  await keepPictures(tx, proposal, { draft, published });
  await updateProposal(tx, proposal.id, {
    outing: JSON.stringify(draft),
    revision: proposal.revision + 1,
    ...(isDeepStrictEqual(draft, published)
      ? { state: 'published', note: null }
      : { state: 'draft' }),
  });
}

export function saveProposal(
  context: Context,
  author: Viewer,
  id: string,
  { outing, revision }: { outing: ProposedOuting; revision?: number },
): Promise<StoredProposal> {
  const { limits, settings } = context;
  const draft = tidyDraft(outing, settings.region);
  return changeOwn(context, author, id, async (tx, proposal) => {
    await spendAllowance(tx, { action: 'proposalSavesPerMinute', holder: author.id, limits });
    if (isDeepStrictEqual(draft, tidyDraft(proposal.outing, settings.region))) return;
    if (proposal.state === 'submitted') {
      const message = 'This outing is with the moderators. Take it back to change it.';
      throw new ApiError(409, 'under_review', message);
    }
    if (revision !== undefined && revision !== proposal.revision) {
      throw new ApiError(409, 'edit_conflict', 'This outing has been changed somewhere else.');
    }
    await replaceDraft(tx, proposal, draft);
  });
}

/** A retired outing can be submitted unchanged, to have it offered again. */
export function submitProposal(
  context: Context,
  author: Viewer,
  id: string,
): Promise<StoredProposal> {
  const { limits, settings } = context;
  return changeOwn(context, author, id, async (tx, { state, outing }, announce) => {
    if (state === 'submitted' || (state === 'published' && outing.status === 'published')) return;
    await requireComplete(tx, outing, settings.region);
    await spendAllowance(tx, { action: 'submissionsPerHour', holder: author.id, limits });
    await updateProposal(tx, id, { state: 'submitted' });
    announce({ kind: 'queue' });
  });
}

export async function takeBack(
  tx: Db,
  announce: Announce,
  { id, state }: Pick<StoredProposal, 'id' | 'state'>,
): Promise<void> {
  if (state !== 'submitted') return;
  await updateProposal(tx, id, { state: 'draft', wasWithdrawn: true });
  announce({ kind: 'queue' });
}

export function withdrawProposal(
  context: Context,
  author: Viewer,
  id: string,
): Promise<StoredProposal> {
  return changeOwn(context, author, id, (tx, proposal, announce) =>
    takeBack(tx, announce, proposal),
  );
}

/** Of an outing that has been published, only the changes since then go. */
export async function discardProposal(context: Context, author: Viewer, id: string): Promise<void> {
  await context.write(async (tx, announce) => {
    const proposal = await requireOwnProposal(tx, author, id);
    await takeBack(tx, announce, proposal);
    const { published } = await readHistory(tx, id);
    if (published) await replaceDraft(tx, proposal, published);
    else await tx.deleteFrom('proposals').where('id', '=', id).execute();
  });
  await removeDueFiles(context);
}
