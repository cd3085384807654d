import { randomBytes } from 'node:crypto';
import { calendarDay, speaksOfEating, type Region } from '@nature-guide/contract';
import { sql } from 'kysely';
import type { EngineName } from '../engine';
import type { Db } from '../tables';
import { addSearch } from './003-search';

const KEYED = { sqlite: 'without rowid', postgres: '' };
const PROFILE = 'text not null references profiles on delete cascade';
// Every time zone's day begins on a quarter of an hour.
const QUARTER_HOUR_MS = 900_000;
const ROWS_PER_STATEMENT = 500;

const accounts = (engine: EngineName): string => `
  alter table profiles add column "suspendedAt" bigint;
  alter table profiles add column "hideAll" boolean not null default false;
  alter table profiles add column "hidingUnfinished" boolean not null default false;
  create index "suspendedProfiles" on profiles ("suspendedAt") where "suspendedAt" is not null;
  create index "unfinishedHidings" on profiles (id) where "hidingUnfinished";
  create index "profilesWithRoles" on profiles (role) where role <> 'explorer';

  create table suspensions ("subHash" text primary key, "expiresAt" bigint not null) ${KEYED[engine]};
  create table "deletedSessions" (
    "tokenHash" text primary key,
    "expiresAt" bigint not null
  ) ${KEYED[engine]};`;

const catalog = (): string => `
  alter table "speciesTags" add column "alsoCalled" text not null default '[]';
  alter table "speciesTags" add column sensitive boolean not null default false;

  alter table outings add column "authorId" text references profiles on delete set null;
  create index "outingsByAuthor" on outings ("authorId");

  create table proposals (
    id text primary key,
    "profileId" ${PROFILE},
    state text not null,
    note text,
    "outingId" text references outings,
    revision integer not null default 0,
    "updatedAt" bigint not null,
    "wasWithdrawn" boolean not null default false,
    outing text not null,
    published text
  );
  create index "proposalsByAuthor" on proposals ("profileId");
  create index "proposalsByState" on proposals (state, "updatedAt");`;

const editable = (table: string): string => `
  alter table ${table} add column "editedAt" bigint;
  alter table ${table} add column "editLog" text;
  update ${table} set "submissionKey" = id where "submissionKey" is null;`;

const stream = (): string => `
  ${editable('posts')}
  alter table posts add column "seenOn" text not null default '';
  alter table posts add column "hidePlace" boolean not null default false;
  alter table posts add column "answerCount" integer not null default 0;
  alter table posts add column "namingCount" integer not null default 0;
  alter table posts add column "leadingCount" integer not null default 0;
  create index "postsByOwnSpecies" on posts ("ownSpeciesTagId") where "ownSpeciesTagId" is not null;

  ${editable('comments')}
  alter table comments add column photos text not null default '[]';
  alter table comments add column "speaksOfEating" boolean not null default false;
  alter table comments add column "toEarlierPhotos" boolean not null default false;
  create index "commentsByAuthor" on comments ("profileId", "postId", sequence);
  create index "namingsByPost" on comments ("postId", sequence) where "speciesTagId" is not null;
  create index "namingsBySpecies" on comments ("speciesTagId", "postId")
    where "speciesTagId" is not null;`;

// A post's replies were always marked read together, so the unread ones are its last.
const readMarks = (engine: EngineName): string => `
  create table "readMarks" (
    "profileId" ${PROFILE},
    "postId" text not null references posts (id) on delete cascade,
    "joinedAfter" bigint not null,
    "leftAfter" bigint,
    "readThrough" bigint not null,
    "hasUnread" boolean not null default false,
    primary key ("profileId", "postId")
  ) ${KEYED[engine]};

  insert into "readMarks"
  select "recipientId", "postId", min("commentSequence") - 1, max("commentSequence"),
    coalesce(min(case when unread then "commentSequence" end) - 1, max("commentSequence")),
    count(case when unread then 1 end) > 0
  from replies group by "recipientId", "postId";

  insert into "readMarks" ("profileId", "postId", "joinedAfter", "readThrough")
  select "profileId", "postId", min(joined), min(joined) from (
    select "profileId", "postId", sequence as joined from comments where status <> 'deleted'
    union all select "profileId", id, 0 from posts where id in (select "postId" from comments)
  ) as participants where true group by "profileId", "postId"
  on conflict ("profileId", "postId") do update set "leftAfter" = null;

  drop table replies;
  create index "readMarksByPost" on "readMarks" ("postId", "hasUnread");
  create index "unreadThreads" on "readMarks" ("profileId", "hasUnread") where "hasUnread";`;

const media = (): string => `
  alter table photos add column "commentId" text references comments (id) on delete cascade;
  alter table photos add column "proposalId" text references proposals on delete cascade;
  alter table photos add column "isPublished" boolean not null default false;
  alter table photos add column "caseTargetId" text references cases ("targetId") on delete cascade;
  create index "photosByComment" on photos ("commentId") where "commentId" is not null;
  create index "photosByProposal" on photos ("proposalId") where "proposalId" is not null;
  create index "photosByCase" on photos ("caseTargetId") where "caseTargetId" is not null;

  create table backups ("createdAt" bigint not null);`;

const moderation = (engine: EngineName): string => `
  alter table cases add column reported text not null default '[]';

  create table "moderationUpdates" (
    "targetId" text primary key,
    "targetType" text not null,
    "profileId" ${PROFILE},
    "postId" text not null references posts (id) on delete cascade,
    change text not null,
    unread boolean not null default true,
    "createdAt" bigint not null
  ) ${KEYED[engine]};
  create index "moderationUpdatesByProfile" on "moderationUpdates" ("profileId", "createdAt");
  create index "moderationUpdatesByPost" on "moderationUpdates" ("postId");`;

function* inBatches<Row>(rows: Row[]): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    yield rows.slice(start, start + ROWS_PER_STATEMENT);
  }
}

/** SQLite knows no time zones, so the days are worked out here. */
async function fillSeenOn(tx: Db, { timeZone }: Region): Promise<void> {
  const quarter = sql.raw(`coalesce("writtenAt", "createdAt") / ${QUARTER_HOUR_MS}`);
  const { rows } = await sql<{ id: number }>`select distinct ${quarter} as id from posts`.execute(
    tx,
  );
  await sql`create table quarters (id bigint primary key, day text not null)`.execute(tx);
  for (const batch of inBatches(rows)) {
    const days = batch.map(
      ({ id }) => sql`(${id}, ${calendarDay(new Date(id * QUARTER_HOUR_MS), timeZone)})`,
    );
    await sql`insert into quarters values ${sql.join(days)}`.execute(tx);
  }
  await sql`update posts set "seenOn" = day from quarters where quarters.id = ${quarter}`.execute(
    tx,
  );
  await sql`drop table quarters`.execute(tx);
}

async function markAnswersAboutEating(tx: Db): Promise<void> {
  const answers = tx.selectFrom('comments').select(['id', 'text']).where('isAnswer', '=', true);
  const ids = (await answers.execute()).flatMap(({ id, text }) => (speaksOfEating(text) ? id : []));
  for (const batch of inBatches(ids)) {
    await tx
      .updateTable('comments')
      .set({ speaksOfEating: true })
      .where('id', 'in', batch)
      .execute();
  }
}

async function keepReportedContent(tx: Db): Promise<void> {
  for (const table of ['posts', 'comments'] as const) {
    const items = await tx
      .selectFrom(table)
      .select(['id', 'edition', 'text', 'photos'])
      .where('id', 'in', tx.selectFrom('cases').select('targetId').where('state', '=', 'open'))
      .execute();
    for (const { id, edition, text, photos } of items) {
      const reported = JSON.stringify([{ edition, text, photos: JSON.parse(photos) }]);
      await tx.updateTable('cases').set({ reported }).where('targetId', '=', id).execute();
    }
  }
}

export async function addAnswersAndEdits(
  tx: Db,
  engine: EngineName,
  region: Region,
): Promise<void> {
  for (const subject of [accounts, catalog, stream, readMarks, media, moderation]) {
    for (const statement of subject(engine).split(';').slice(0, -1)) {
      await sql.raw(statement).execute(tx);
    }
  }
  await fillSeenOn(tx, region);
  await markAnswersAboutEating(tx);
  await keepReportedContent(tx);
  await addSearch(tx, engine);
  const value = randomBytes(32).toString('base64url');
  await tx.insertInto('secrets').values({ name: 'suspensions', value }).execute();
}
