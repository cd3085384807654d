import { sql } from 'kysely';
import type { EngineName } from '../engine';
import type { Db } from '../tables';

interface Trigger {
  name: string;
  /** What follows AFTER. */
  event: string;
  when?: string;
  statements: string[];
}

type Row = 'old' | 'new';

const HAS_NATURALIST = `(
  exists (select 1 from profiles where id = posts."profileId" and role = 'naturalist')
  or exists (
    select 1 from comments join profiles on profiles.id = comments."profileId"
    where "postId" = posts.id and comments.status = 'visible' and role = 'naturalist'
  ))`;

const firstAnswer = (column: string): string => `(
  select ${column} from comments
  where "postId" = posts.id and "isAnswer" and comments.status = 'visible' and ${column} is not null
  order by comments.sequence limit 1)`;

const SPECIES = `coalesce("ownSpeciesTagId", ${firstAnswer('comments."speciesTagId"')})`;

const shown = (row: Row): string => `case when ${row}.status = 'visible' then 1 else 0 end`;

function afterComment(row: Row, countChange: string): string[] {
  const post = `id = ${row}."postId"`;
  return [
    `update posts set "commentCount" = "commentCount" + ${countChange}, revision = revision + 1
     where ${post}`,
    `update posts set "answerId" = ${firstAnswer('comments.id')}, "speciesTagId" = ${SPECIES}
     where ${post} and (${row}."isAnswer" or "answerId" is not null)`,
    // Reading the thread again is needed only for a naturalist, or for an author who has gone.
    `update posts set "hasNaturalist" = ${HAS_NATURALIST} where ${post} and not exists
     (select 1 from profiles where id = ${row}."profileId" and role <> 'naturalist')`,
  ];
}

const afterLike = (row: Row, change: number): string =>
  `update posts set "likeCount" = "likeCount" + ${change}, revision = revision + 1
   where id = ${row}."postId"`;

const FORGET_REPORTS = [
  'delete from reports where "targetId" = old.id',
  'delete from cases where "targetId" = old.id',
];

const TRIGGERS: Trigger[] = [
  { name: 'likeAdded', event: 'insert on likes', statements: [afterLike('new', 1)] },
  { name: 'likeRemoved', event: 'delete on likes', statements: [afterLike('old', -1)] },
  {
    name: 'commentAdded',
    event: 'insert on comments',
    statements: [
      ...afterComment('new', shown('new')),
      `insert into replies ("recipientId", "commentSequence", "postId")
       select "profileId", new.sequence, new."postId" from (
         select "profileId" from posts where id = new."postId"
         union select "profileId" from comments
         where "postId" = new."postId" and status <> 'deleted' and sequence < new.sequence
       ) as participants where "profileId" <> new."profileId"`,
    ],
  },
  {
    name: 'commentChanged',
    event: 'update on comments',
    statements: afterComment('new', `${shown('new')} - ${shown('old')}`),
  },
  {
    name: 'commentRemoved',
    event: 'delete on comments',
    statements: [...afterComment('old', `0 - ${shown('old')}`), ...FORGET_REPORTS],
  },
  {
    name: 'postAdded',
    event: 'insert on posts',
    statements: [
      `update posts set "hasNaturalist" = true where sequence = new.sequence
       and exists (select 1 from profiles where id = new."profileId" and role = 'naturalist')`,
      `update posts set "speciesTagId" = new."ownSpeciesTagId"
       where sequence = new.sequence and new."ownSpeciesTagId" is not null`,
    ],
  },
  {
    name: 'postChanged',
    event: 'update of status, hidden, edition, "ownSpeciesTagId" on posts',
    statements: [
      `update posts set revision = revision + 1, "speciesTagId" = ${SPECIES}
       where sequence = new.sequence`,
    ],
  },
  { name: 'postRemoved', event: 'delete on posts', statements: FORGET_REPORTS },
  {
    name: 'roleChanged',
    event: 'update of role on profiles',
    when: 'old.role <> new.role',
    statements: [
      `update posts set "hasNaturalist" = ${HAS_NATURALIST}, revision = revision + 1 where id in (
         select id from posts where "profileId" = new.id
         union select "postId" from comments where "profileId" = new.id)`,
    ],
  },
  {
    name: 'photoRemoved',
    event: 'delete on photos',
    statements: ['insert into "photoRemovals" ("photoId", "dueAt") values (old.id, 0)'],
  },
];

function definition({ name, event, when, statements }: Trigger, engine: EngineName): string[] {
  const head = `create trigger "${name}" after ${event} for each row ${when ? `when (${when})` : ''}`;
  const body = statements.map((statement) => `${statement};`).join('\n');
  if (engine === 'sqlite') return [`${head} begin ${body} end`];
  return [
    `create function "${name}"() returns trigger language plpgsql as $$ begin ${body} return null; end $$`,
    `${head} execute function "${name}"()`,
  ];
}

/** Counts, answers, badges and replies follow from the rows, whichever code changes those. */
export async function createTriggers(tx: Db, engine: EngineName): Promise<void> {
  for (const statement of TRIGGERS.flatMap((trigger) => definition(trigger, engine))) {
    await sql.raw(statement).execute(tx);
  }
}
