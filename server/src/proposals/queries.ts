import type { AuthoredOutingList, ListedProposal, ProposedOuting } from '@nature-guide/contract';
import type { ExpressionBuilder, Expression, SqlBool, Updateable } from 'kysely';
import type { Db, Tables } from '../db/tables';
import type { Account } from '../http/access';
import { forbidden, notFound } from '../http/errors';

/** A moderator's list is not paged: those behind these come up as these are decided. */
const MOST_WAITING_LISTED = 50;

export type Viewer = Pick<Account, 'id' | 'role'>;
export type StoredProposal = Omit<ListedProposal, 'photoLinks'>;

/** The one that has waited longest comes first. */
async function readProposals(
  db: Db,
  chosen: (eb: ExpressionBuilder<Tables, 'proposals'>) => Expression<SqlBool>,
  limit?: number,
): Promise<StoredProposal[]> {
  const query = db
    .selectFrom('proposals')
    .where(chosen)
    .innerJoin('profiles', 'profiles.id', 'profileId')
    .leftJoin('outings', 'outings.id', 'outingId')
    .select(['proposals.id', 'profileId as authorId', 'state', 'outing', 'note', 'outingId'])
    .select(['revision', 'updatedAt', 'displayName', 'status'])
    .orderBy('updatedAt');
  const rows = await (limit ? query.limit(limit) : query).execute();
  return rows.map(({ displayName, status, outing, updatedAt, ...row }) => ({
    ...row,
    outing: { ...JSON.parse(outing), authorName: displayName, status: status ?? 'draft' },
    updatedAt: new Date(updatedAt).toISOString(),
  }));
}

/** A draft is its author's alone. Any other state holds just what was submitted. */
export async function requireProposal(db: Db, viewer: Viewer, id: string): Promise<StoredProposal> {
  const [proposal] = await readProposals(db, (eb) => eb('proposals.id', '=', id));
  if (proposal?.authorId === viewer.id) return proposal;
  if (proposal && proposal.state !== 'draft' && viewer.role === 'moderator') return proposal;
  throw notFound('outing');
}

export async function requireOwnProposal(
  db: Db,
  viewer: Viewer,
  id: string,
): Promise<StoredProposal> {
  const proposal = await requireProposal(db, viewer, id);
  if (proposal.authorId !== viewer.id) throw forbidden('Only its author can do that.');
  return proposal;
}

/** One's own, the latest first. A moderator then gets those of others that wait. */
export async function listProposals(db: Db, { id, role }: Viewer): Promise<StoredProposal[]> {
  const own = (await readProposals(db, (eb) => eb('profileId', '=', id))).reverse();
  if (role !== 'moderator') return own;
  const waiting = await readProposals(
    db,
    (eb) => eb('state', '=', 'submitted').and('profileId', '!=', id),
    MOST_WAITING_LISTED,
  );
  return [...own, ...waiting];
}

export async function readHistory(
  db: Db,
  id: string,
): Promise<{ published: ProposedOuting | null; wasWithdrawn: boolean }> {
  const { published, wasWithdrawn } = await db
    .selectFrom('proposals')
    .select(['published', 'wasWithdrawn'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { published: JSON.parse(published ?? 'null'), wasWithdrawn: Boolean(wasWithdrawn) };
}

export async function updateProposal(
  tx: Db,
  id: string,
  changes: Updateable<Tables['proposals']>,
): Promise<void> {
  await tx
    .updateTable('proposals')
    .set({ ...changes, updatedAt: Date.now() })
    .where('id', '=', id)
    .execute();
}

export function listAuthoredOutings(db: Db): Promise<AuthoredOutingList['outings']> {
  return db
    .selectFrom('outings')
    .select(['id', 'title', 'authorName', 'coverUrl'])
    .where('authorId', 'is not', null)
    .where('status', '=', 'published')
    .orderBy('publishedAt', 'desc')
    .execute();
}
