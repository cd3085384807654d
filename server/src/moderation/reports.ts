import { randomUUID } from 'node:crypto';
import { LIMITS, type NewReport, type ReviewedReport } from '@nature-guide/contract';
import { checkNotSuspended } from '../accounts/suspensions';
import { spendAllowance } from '../http/allowances';
import type { Context } from '../http/context';
import { ApiError, notFound } from '../http/errors';
import {
  distinctReasons,
  findStandingReports,
  keepForReview,
  requireTarget,
  setHidden,
} from './cases';

const ALREADY_REVIEWED: ReviewedReport = {
  code: 'already_reviewed',
  message: 'Thanks. A moderator has already reviewed this, and let it stay.',
};

/**
 * A person's reports of an item count once. One that was dismissed bars another, until a trigger
 * removes it at the item's next edit.
 */
export function fileReport(
  { write, limits, settings }: Context,
  reporterId: string,
  report: NewReport,
): Promise<ReviewedReport | undefined> {
  return write(async (tx, announce) => {
    await checkNotSuspended(tx, reporterId, settings);
    const target = await requireTarget(tx, report);
    const { targetType, targetId, hidden } = target;
    if (target.isGone) throw notFound(targetType);
    if (target.profileId === reporterId) {
      const message = `This ${targetType} is your own. You can edit or delete it from its menu.`;
      throw new ApiError(422, 'own_item', message);
    }
    const earlier = await tx
      .selectFrom('reports')
      .select('state')
      .where('targetId', '=', targetId)
      .where('reporterId', '=', reporterId)
      .executeTakeFirst();
    if (earlier?.state === 'dismissed') return ALREADY_REVIEWED;
    const isNewContent = await keepForReview(tx, target);
    if (earlier && !isNewContent) return undefined;

    await spendAllowance(tx, { action: 'reportsPerHour', holder: reporterId, limits });
    const state = target.caseState ?? 'open';
    await tx
      .insertInto('reports')
      .values({ ...report, id: randomUUID(), reporterId, state, createdAt: Date.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const standing = await findStandingReports(tx, [targetId]);
    if (standing.length >= LIMITS.reportsToHide && hidden?.by !== 'moderator') {
      await setHidden(tx, announce, target, { by: 'reports', reasons: distinctReasons(standing) });
    }
    announce({ kind: 'queue' });
    return undefined;
  });
}
