// Today's triggers. Counts, answers, badges and read marks follow from the rows, whichever code
// changes those. They are installed after the last migration, so a change here needs a new one.
import { sql, type RawBuilder } from 'kysely';
import { settlePosts } from './answer-rules';

export interface Trigger {
  name: string;
  /** What follows AFTER. */
  event: string;
  when?: string;
  statements: (string | RawBuilder<unknown>)[];
}

type Row = 'old' | 'new';

const HAS_NATURALIST = `(
  exists (select 1 from profiles where id = posts."profileId" and role = 'naturalist')
  or exists (
    select 1 from comments where "postId" = posts.id and comments.status = 'visible'
      and (select role from profiles where id = comments."profileId") = 'naturalist'
  ))`;

const shown = (row: Row): string => `case when ${row}.status = 'visible' then 1 else 0 end`;

const answersOrNames = (row: Row): string =>
  `${row}."isAnswer" or ${row}."speciesTagId" is not null`;

function afterComment(row: Row, countChange: string): string[] {
  const post = `id = ${row}."postId"`;
  return [
    `update posts set "commentCount" = "commentCount" + ${countChange}, revision = revision + 1
     where ${post}`,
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
  'delete from "moderationUpdates" where "targetId" = old.id',
];

// Those whose reports were dismissed may report what it has become.
const ALLOW_NEW_REPORTS = [`delete from reports where "targetId" = new.id and state = 'dismissed'`];

const COUNTS: Trigger[] = [
  { name: 'likeAdded', event: 'insert on likes', statements: [afterLike('new', 1)] },
  { name: 'likeRemoved', event: 'delete on likes', statements: [afterLike('old', -1)] },
  {
    name: 'commentAdded',
    event: 'insert on comments',
    statements: afterComment('new', shown('new')),
  },
  {
    name: 'commentStatusChanged',
    event: 'update of status on comments',
    statements: afterComment('new', `${shown('new')} - ${shown('old')}`),
  },
  {
    name: 'commentRemoved',
    event: 'delete on comments',
    statements: afterComment('old', `0 - ${shown('old')}`),
  },
  {
    name: 'postAdded',
    event: 'insert on posts',
    statements: [
      `update posts set "hasNaturalist" = true where sequence = new.sequence
       and exists (select 1 from profiles where id = new."profileId" and role = 'naturalist')`,
    ],
  },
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
];

// A suspension can bear on thousands of posts, so moderation/suspension.ts settles those in rounds.
const ANSWERS: Trigger[] = [
  {
    name: 'taggedPostAdded',
    event: 'insert on posts',
    when: 'new."ownSpeciesTagId" is not null',
    statements: settlePosts(sql`sequence = new.sequence`),
  },
  {
    name: 'postChanged',
    event: 'update of status, hidden, edition, "ownSpeciesTagId" on posts',
    statements: settlePosts(sql`sequence = new.sequence`),
  },
  {
    name: 'answerAdded',
    event: 'insert on comments',
    when: answersOrNames('new'),
    statements: settlePosts(sql`id = new."postId"`),
  },
  {
    name: 'answerChanged',
    event: 'update of status, edition, "isAnswer", "speciesTagId" on comments',
    when: `${answersOrNames('old')} or ${answersOrNames('new')}`,
    statements: settlePosts(sql`id = new."postId"`),
  },
  {
    name: 'answerRemoved',
    event: 'delete on comments',
    when: answersOrNames('old'),
    statements: settlePosts(sql`id = old."postId"`),
  },
  {
    name: 'speciesMarkedSensitive',
    event: 'update of sensitive on "speciesTags"',
    when: 'new.sensitive and not old.sensitive',
    statements: settlePosts(
      sql`not "hidePlace" and id in (
        select id from posts where "ownSpeciesTagId" = new.id
        union select "postId" from comments where "speciesTagId" = new.id)`,
    ),
  },
];

const READ_MARKS: Trigger[] = [
  {
    name: 'threadGrew',
    event: 'insert on comments',
    statements: [
      `insert into "readMarks" ("profileId", "postId", "joinedAfter", "readThrough")
       select "profileId", id, 0, 0 from posts where id = new."postId" on conflict do nothing`,
      `insert into "readMarks" ("profileId", "postId", "joinedAfter", "readThrough")
       values (new."profileId", new."postId", new.sequence, new.sequence)
       on conflict ("profileId", "postId") do update
       set "leftAfter" = null, "readThrough" = new.sequence where "readMarks"."leftAfter" is not null`,
      `update "readMarks" set "hasUnread" = true where "postId" = new."postId"
       and "hasUnread" = false and "leftAfter" is null and "profileId" <> new."profileId"`,
    ],
  },
  {
    name: 'threadLeft',
    event: 'update of status on comments',
    when: "new.status = 'deleted'",
    statements: [
      `update "readMarks"
       set "leftAfter" = (select max(sequence) from comments where "postId" = new."postId")
       where "profileId" = new."profileId" and "postId" = new."postId"
       and not exists (select 1 from posts where id = new."postId" and "profileId" = new."profileId")
       and not exists (
         select 1 from comments
         where "profileId" = new."profileId" and "postId" = new."postId" and status <> 'deleted')`,
    ],
  },
];

const indexAgain = (row: Row): string[] => [
  `insert into "postsToIndex" values (${row}.sequence) on conflict do nothing`,
];

const SEARCH: Trigger[] = [
  { name: 'wordsAdded', event: 'insert on posts', statements: indexAgain('new') },
  // Whatever bears on a post's answers or species settles it, and that sets its "answerId".
  {
    name: 'wordsChanged',
    event: 'update of text, "answerId" on posts',
    statements: indexAgain('new'),
  },
  { name: 'wordsRemoved', event: 'delete on posts', statements: indexAgain('old') },
];

const CLEAN_UP: Trigger[] = [
  { name: 'postForgotten', event: 'delete on posts', statements: FORGET_REPORTS },
  { name: 'commentForgotten', event: 'delete on comments', statements: FORGET_REPORTS },
  { name: 'postEdited', event: 'update of edition on posts', statements: ALLOW_NEW_REPORTS },
  { name: 'commentEdited', event: 'update of edition on comments', statements: ALLOW_NEW_REPORTS },
  {
    name: 'photoRemoved',
    event: 'delete on photos',
    statements: ['insert into "photoRemovals" ("photoId", "dueAt") values (old.id, 0)'],
  },
];

export const TRIGGERS = [...COUNTS, ...ANSWERS, ...READ_MARKS, ...SEARCH, ...CLEAN_UP];
