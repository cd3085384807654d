import {
  REPORT_REASONS,
  type ContentStatus,
  type Post,
  type ReportReason,
  type ReportTarget,
} from '@nature-guide/contract';
import type { Announce } from '../db/notices';
import type { Db, Tables } from '../db/tables';
import { notFound } from '../http/errors';

export interface Target {
  targetType: ReportTarget;
  targetId: string;
}

export interface FoundTarget extends Target {
  postId: string;
  status: ContentStatus;
}

/** A post or comment that can still be judged: neither it nor its post has been deleted. */
export async function requireTarget(
  tx: Db,
  { targetType, targetId }: Target,
): Promise<FoundTarget> {
  const posts = tx.selectFrom('posts').where('posts.status', '<>', 'deleted');
  const found = await (
    targetType === 'post'
      ? posts.select(['posts.id as postId', 'posts.status']).where('posts.id', '=', targetId)
      : posts
          .innerJoin('comments', 'comments.postId', 'posts.id')
          .select(['comments.postId', 'comments.status'])
          .where('comments.id', '=', targetId)
  ).executeTakeFirst();
  if (!found || found.status === 'deleted') throw notFound(targetType);
  return { targetType, targetId, ...found };
}

export function distinctReasons(reports: { reason: ReportReason }[]): ReportReason[] {
  return REPORT_REASONS.filter((reason) => reports.some((report) => report.reason === reason));
}

/** The reports that no moderator has dismissed. */
export function findStandingReports(
  db: Db,
  targetIds: string[],
): Promise<{ targetId: string; reason: ReportReason }[]> {
  return db
    .selectFrom('reports')
    .select(['targetId', 'reason'])
    .where('targetId', 'in', targetIds)
    .where('state', '<>', 'dismissed')
    .execute();
}

/** Hides the item and records why, or with null shows it again. */
export async function setHidden(
  tx: Db,
  announce: Announce,
  { targetType, targetId, postId }: FoundTarget,
  hidden: Post['hidden'],
): Promise<void> {
  await tx
    .updateTable(`${targetType}s`)
    .set({ status: hidden ? 'hidden' : 'visible', hidden: hidden && JSON.stringify(hidden) })
    .where('id', '=', targetId)
    .execute();
  if (targetType === 'comment') return announce({ kind: 'comment', postId, commentId: targetId });
  announce({ kind: 'post', postId });
  announce({ kind: 'thread', postId });
}

export async function openCase(
  tx: Db,
  { targetType, targetId }: Target,
  state: Tables['cases']['state'],
  openedAt = Date.now(),
): Promise<void> {
  await tx
    .insertInto('cases')
    .values({ targetType, targetId, state, openedAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** For when reporters have left. A hidden item stays in the queue, since it awaits a review. */
export async function closeCasesWithoutReports(tx: Db): Promise<void> {
  await tx
    .deleteFrom('cases')
    .where('state', '=', 'open')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('reports')
            .select('id')
            .whereRef('reports.targetId', '=', 'cases.targetId')
            .where('reports.state', '=', 'open'),
        ),
      ),
    )
    .where(({ or, exists, selectFrom }) =>
      or(
        (['posts', 'comments'] as const).map((table) =>
          exists(
            selectFrom(table)
              .select('id')
              .whereRef('id', '=', 'cases.targetId')
              .where('status', '=', 'visible'),
          ),
        ),
      ),
    )
    .execute();
}
