import type { Decision, NewDecision } from '@nature-guide/contract';
import type { Announce } from '../db/notices';
import type { Storage } from '../db/storage';
import type { Db } from '../db/tables';
import { ApiError, notFound } from '../http/errors';
import { removeDueFiles } from '../media/removal';
import {
  distinctReasons,
  findStandingReports,
  requireTarget,
  setHidden,
  type FoundTarget,
} from './cases';

/** A card may be stale. False when another moderator has done the same already. */
function isStillToDo(decision: Decision, target: FoundTarget): boolean {
  const { targetType, hidden, isGone, isAuthorHidden, caseState } = target;
  // A comment that the post's author took away can still be judged, but never comes back.
  if (isGone && (caseState !== 'open' || decision === 'restore')) throw notFound(targetType);
  if (decision === 'hide') return caseState !== 'actioned';
  if (decision === 'restore') return hidden !== null;
  if (hidden && (hidden.by === 'moderator' || isAuthorHidden) && !isGone) {
    const message = `A moderator has already hidden this ${targetType}, so it stays hidden.`;
    throw new ApiError(409, 'already_hidden', message);
  }
  return caseState === 'open';
}

async function apply(
  tx: Db,
  announce: Announce,
  decision: Decision,
  target: FoundTarget,
): Promise<void> {
  const { targetType, targetId } = target;
  // The photos that were kept for the review go with its row.
  const closed = await tx
    .deleteFrom('cases')
    .where('targetId', '=', targetId)
    .returning('openedAt')
    .executeTakeFirst();
  await tx
    .updateTable('reports')
    .set({ state: decision === 'hide' ? 'actioned' : 'dismissed' })
    .where('targetId', '=', targetId)
    .where('state', '<>', 'dismissed')
    .execute();
  announce({ kind: 'queue' });
  if (target.isGone) return;
  if (decision !== 'hide') return setHidden(tx, announce, target, null);

  // A new row puts it at the head of the hidden list.
  await tx
    .insertInto('cases')
    .values({ targetType, targetId, state: 'actioned', openedAt: closed?.openedAt ?? Date.now() })
    .execute();
  const reasons = distinctReasons(await findStandingReports(tx, [targetId]));
  await setHidden(tx, announce, target, { by: 'moderator', reasons });
}

export async function decide(storage: Storage, { decision, ...item }: NewDecision): Promise<void> {
  await storage.write(async (tx, announce) => {
    const target = await requireTarget(tx, item);
    if (isStillToDo(decision, target)) await apply(tx, announce, decision, target);
  });
  await removeDueFiles(storage);
}
