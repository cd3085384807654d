import { randomUUID } from 'node:crypto';
import { LIMITS, type NewDecision, type NewReport } from '@nature-guide/contract';
import type { Storage } from '../db/storage';
import { spendAllowance } from '../http/allowances';
import type { Context } from '../http/context';
import { distinctReasons, findStandingReports, openCase, requireTarget, setHidden } from './cases';

/** A person's second report of an item changes nothing, even after the first was dismissed. */
export function fileReport(
  { write, limits }: Context,
  reporterId: string,
  report: NewReport,
): Promise<void> {
  return write(async (tx, announce) => {
    const target = await requireTarget(tx, report);
    const { targetType, targetId, reason } = report;
    const known = await tx
      .selectFrom('cases')
      .select('state')
      .where('targetId', '=', targetId)
      .executeTakeFirst();
    const state = known?.state ?? 'open';
    const filed = await tx
      .insertInto('reports')
      .values({
        id: randomUUID(),
        targetType,
        targetId,
        reporterId,
        reason,
        state,
        createdAt: Date.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!filed) return;

    await spendAllowance(tx, { action: 'reportsPerHour', holder: reporterId, limits });
    if (!known) await openCase(tx, target, 'open');
    const standing = await findStandingReports(tx, [targetId]);
    if (target.status === 'visible' && standing.length >= LIMITS.reportsToHide) {
      await setHidden(tx, announce, target, { by: 'reports', reasons: distinctReasons(standing) });
    }
  });
}

/** Dismiss and restore both clear the item. They differ in the list that a moderator does it from. */
export function decide({ write }: Storage, { decision, ...item }: NewDecision): Promise<void> {
  return write(async (tx, announce) => {
    const target = await requireTarget(tx, item);
    const { targetId } = target;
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

    if (decision === 'hide') {
      // A new row puts it at the head of the hidden list.
      await openCase(tx, target, 'actioned', closed?.openedAt);
      const reasons = distinctReasons(await findStandingReports(tx, [targetId]));
      await setHidden(tx, announce, target, { by: 'moderator', reasons });
    } else if (target.status === 'hidden') await setHidden(tx, announce, target, null);
  });
}
