import {
  REPORT_REASONS,
  type Post,
  type ReportReason,
  type ReportTarget,
} from '@nature-guide/contract';
import { sql } from 'kysely';
import type { Announce } from '../db/notices';
import type { Db, Tables } from '../db/tables';
import { notFound } from '../http/errors';
import type { StoredPhoto } from '../media/files';
import { tellAuthor } from './updates';

/** Past this many, the queue still shows what the item holds now. */
const KEPT_EDITIONS = 10;

export interface Target {
  targetType: ReportTarget;
  targetId: string;
}

export interface Edition {
  edition: number;
  text: string;
  photos: StoredPhoto[];
}

export interface FoundTarget extends Target {
  postId: string;
  profileId: string;
  content: Edition;
  hidden: Post['hidden'];
  /** It has been deleted, or its post has. */
  isGone: boolean;
  /** A suspension hides all that its author wrote. */
  isAuthorHidden: boolean;
  caseState: Tables['cases']['state'] | null;
  reported: Edition[];
}

export async function requireTarget(
  db: Db,
  { targetType, targetId }: Target,
): Promise<FoundTarget> {
  const postId = sql.ref<string>(targetType === 'post' ? 'item.id' : 'item.postId');
  const row = await db
    .selectFrom(db.dynamic.table(`${targetType}s`).as('item'))
    .innerJoin('posts', (join) => join.on('posts.id', '=', postId))
    .innerJoin('profiles', 'profiles.id', 'item.profileId')
    .leftJoin('cases', 'cases.targetId', 'item.id')
    .select(['item.profileId', 'item.edition', 'item.text', 'item.photos', 'item.hidden'])
    .select(['item.status', 'posts.id as postId', 'posts.status as postStatus'])
    .select(['profiles.hideAll', 'cases.state', 'cases.reported'])
    .where('item.id', '=', targetId)
    .executeTakeFirst();
  if (!row) throw notFound(targetType);
  return {
    targetType,
    targetId,
    postId: row.postId,
    profileId: row.profileId,
    content: { edition: row.edition, text: row.text, photos: JSON.parse(row.photos) },
    hidden: JSON.parse(row.hidden ?? 'null'),
    isGone: row.status === 'deleted' || row.postStatus === 'deleted',
    isAuthorHidden: Boolean(row.hideAll),
    caseState: row.state,
    reported: JSON.parse(row.reported ?? '[]'),
  };
}

/** An edit may change only what moderators do not judge, such as a species. */
export function isSameContent(one: Omit<Edition, 'edition'>, other: Edition): boolean {
  const [first, second] = [one, other].map(({ text, photos }) =>
    JSON.stringify([text, photos.map(({ id, description }) => [id, description])]),
  );
  return first === second;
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
  target: FoundTarget,
  hidden: Post['hidden'],
): Promise<void> {
  const { targetType, targetId, postId } = target;
  if (hidden?.by === target.hidden?.by) return;
  await tx
    .updateTable(`${targetType}s`)
    .set({ status: hidden ? 'hidden' : 'visible', hidden: hidden && JSON.stringify(hidden) })
    .where('id', '=', targetId)
    .execute();
  await tellAuthor(tx, announce, target, hidden ? 'hidden' : 'restored');
  if (targetType === 'comment') return announce({ kind: 'comment', postId, commentId: targetId });
  announce({ kind: 'post', postId });
  announce({ kind: 'thread', postId });
  if (!hidden) announce({ kind: 'restored', postId });
}

/** Puts the item in the queue, with its content as it is now. False when that was there already. */
export async function keepForReview(tx: Db, target: FoundTarget): Promise<boolean> {
  const { targetType, targetId, content, caseState } = target;
  const isKept = target.reported.some((edition) => isSameContent(content, edition));
  if (isKept || caseState === 'actioned' || target.reported.length >= KEPT_EDITIONS) return false;
  const reported = JSON.stringify([...target.reported, content]);
  await tx
    .insertInto('cases')
    .values({ targetType, targetId, state: 'open', reported, openedAt: Date.now() })
    .onConflict((conflict) => conflict.column('targetId').doUpdateSet({ reported }))
    .execute();
  return true;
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
