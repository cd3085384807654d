import {
  LIMITS,
  type ContentStatus,
  type Post,
  type QueueCounts,
  type ReportedContent,
  type ReportedItem,
  type ReportPage,
} from '@nature-guide/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { AUTHOR_COLUMNS, toAuthor } from '../accounts/authors';
import { prepared, preparedByShape } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import { NEWEST, readCursor, toPage, type PageQuery } from '../http/paging';
import { toPhoto, type StoredPhoto } from '../media/files';
import type { PhotoLinks } from '../media/links';
import { distinctReasons, findStandingReports, isSameContent, type Edition } from './cases';

type State = Tables['cases']['state'];
type CaseQuery = SelectQueryBuilder<Tables, 'cases' | 'posts' | 'profiles', object>;

/** A column of the reported item, whichever table it is in. */
const ofItem = <Value>(column: string): RawBuilder<Value> =>
  sql`case when comments.id is null
    then ${sql.ref(`posts.${column}`)} else ${sql.ref(`comments.${column}`)} end`;

/** While all that a person wrote is hidden, reports of it need no review. They return with it. */
const selectCasesIn = (db: Db, state: State): CaseQuery =>
  db
    .selectFrom('cases')
    .leftJoin('comments', 'comments.id', 'cases.targetId')
    .innerJoin('posts', (join) =>
      join.on('posts.id', '=', sql<string>`coalesce(comments."postId", cases."targetId")`),
    )
    .innerJoin('profiles', (join) => join.on('profiles.id', '=', ofItem<string>('profileId')))
    .where('cases.state', '=', state)
    .where(
      sql<SqlBool>`not (cases.state = 'open' and profiles."hideAll" and ${ofItem('status')} <> 'visible')`,
    ) as unknown as CaseQuery;

const selectCases = preparedByShape((db, page: { from: number; limit: number }, state: State) =>
  selectCasesIn(db, state)
    .select(['cases.sequence', 'targetType', 'targetId', 'openedAt', 'reported'])
    .select([...AUTHOR_COLUMNS, 'posts.id as postId', 'posts.status as postStatus'])
    .select([
      ofItem<string>('text').as('text'),
      ofItem<string>('photos').as('photos'),
      ofItem<ContentStatus>('status').as('status'),
      ofItem<string | null>('hidden').as('hidden'),
    ])
    .where('cases.sequence', state === 'open' ? '>' : '<', page.from)
    .orderBy('cases.sequence', state === 'open' ? 'asc' : 'desc')
    .limit(page.limit),
);

type CaseRow = Awaited<ReturnType<typeof selectCases>>[number];
type Contents = ReportedContent & Pick<ReportedItem, 'reportedEdits' | 'current' | 'status'>;

/** The item as it was reported, and as it is now if that differs. */
function toContents(row: CaseRow, links: PhotoLinks): Contents {
  const status = row.postStatus === 'deleted' ? 'deleted' : row.status;
  const now = { text: row.text, photos: JSON.parse(row.photos) as StoredPhoto[] };
  const publicPhotos = status === 'visible' && row.postStatus === 'visible' ? now.photos : [];
  const toContent = ({ text, photos }: typeof now): ReportedContent => ({
    text,
    photos: photos.map((photo) =>
      toPhoto(
        photo,
        publicPhotos.some(({ id }) => id === photo.id) ? '' : links.queryFor(photo.id),
      ),
    ),
  });
  const reported = JSON.parse(row.reported) as Edition[];
  const [first = now, ...later] = reported;
  const last = reported.at(-1);
  const isEditedSince = status !== 'deleted' && last && !isSameContent(now, last);
  return {
    ...toContent(first),
    reportedEdits: later.map(toContent),
    current: isEditedSince ? toContent(now) : null,
    status,
  };
}

/** Open cases come longest waiting first, and hidden ones latest first. */
export async function readQueue(
  db: Db,
  links: PhotoLinks,
  { state, cursor, limit }: PageQuery & { state: State },
): Promise<ReportPage> {
  const [from = state === 'open' ? 0 : NEWEST] = readCursor(cursor);
  const found = await selectCases(db, { from, limit: limit + 1 }, state);
  const { rows, nextCursor } = toPage(found, limit, ({ sequence }) => [sequence]);
  if (rows.length === 0) return { items: [], nextCursor };
  const reports = await findStandingReports(
    db,
    rows.map(({ targetId }) => targetId),
  );

  const items = rows.map((row): ReportedItem => {
    const { targetType, targetId, postId } = row;
    const standing = reports.filter((report) => report.targetId === targetId);
    // The reasons for which it was hidden outlast the accounts that gave them.
    const hidden = JSON.parse(row.hidden ?? 'null') as Post['hidden'];
    return {
      targetType,
      targetId,
      postId,
      author: toAuthor(row),
      ...toContents(row, links),
      reasons: standing.length > 0 ? distinctReasons(standing) : (hidden?.reasons ?? []),
      reportCount: standing.length,
      firstReportedAt: new Date(row.openedAt).toISOString(),
    };
  });
  return { items, nextCursor };
}

const selectCounts = prepared((db, _values: object) =>
  db
    .selectFrom(
      selectCasesIn(db, 'open')
        .select('cases.sequence')
        .limit(sql.lit(LIMITS.countedReports))
        .as('open'),
    )
    .select(({ fn, selectFrom }) => [
      fn.countAll<number>().as('openReports'),
      selectFrom('proposals')
        .select(fn.countAll<number>().as('count'))
        .where('proposals.state', '=', 'submitted')
        .as('submittedProposals'),
    ]),
);

/** All that awaits a moderator. */
export async function countQueue(db: Db): Promise<QueueCounts> {
  const [row] = await selectCounts(db, {});
  return { openReports: row?.openReports ?? 0, submittedProposals: row?.submittedProposals ?? 0 };
}
