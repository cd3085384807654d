import type { ReportedItem, ReportPage } from '@nature-guide/contract';
import { sql, type RawBuilder } from 'kysely';
import { AUTHOR_COLUMNS, toAuthor } from '../accounts/authors';
import { preparedByShape } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import { NEWEST, readCursor, toPage, type PageQuery } from '../http/paging';
import { toPhoto, type StoredPhoto } from '../media/files';
import type { PhotoLinks } from '../media/links';
import { distinctReasons, findStandingReports } from './cases';

type State = Tables['cases']['state'];

/** A column of the reported item, whichever table it is in. */
const ofItem = <Value>(column: string): RawBuilder<Value> =>
  sql`coalesce(${sql.ref(`posts.${column}`)}, ${sql.ref(`comments.${column}`)})`;

const selectCases = preparedByShape((db, page: { from: number; limit: number }, state: State) =>
  db
    .selectFrom('cases')
    .leftJoin('posts', 'posts.id', 'cases.targetId')
    .leftJoin('comments', 'comments.id', 'cases.targetId')
    .innerJoin('profiles', (join) => join.on('profiles.id', '=', ofItem<string>('profileId')))
    .select([
      'cases.sequence',
      'targetType',
      'targetId',
      'openedAt',
      'comments.postId',
      'posts.photos',
    ])
    .select(AUTHOR_COLUMNS)
    .select([
      ofItem<string>('text').as('text'),
      ofItem<ReportedItem['status']>('status').as('status'),
    ])
    .where('cases.state', '=', state)
    .where('cases.sequence', state === 'open' ? '>' : '<', page.from)
    .orderBy('cases.sequence', state === 'open' ? 'asc' : 'desc')
    .limit(page.limit),
);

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
    const { targetType, targetId, text, status } = row;
    const standing = reports.filter((report) => report.targetId === targetId);
    const photos = (JSON.parse(row.photos ?? '[]') as StoredPhoto[]).map((photo) =>
      toPhoto(photo, status === 'hidden' ? links.queryFor(photo.id) : ''),
    );
    return {
      targetType,
      targetId,
      postId: row.postId ?? targetId,
      author: toAuthor(row),
      text,
      photos,
      status,
      reasons: distinctReasons(standing),
      reportCount: standing.length,
      firstReportedAt: new Date(row.openedAt).toISOString(),
    };
  });
  return { items, nextCursor };
}
