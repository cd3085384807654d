// How a post's answers are read. The rules that choose them are in db/answer-rules.ts.
import {
  LIMITS,
  speaksOfEating,
  type NamingList,
  type OpenQuestions,
  type Post,
  type PostAnswer,
  type SpeciesGroup,
} from '@nature-guide/contract';
import { sql, type AliasedRawBuilder, type RawBuilder, type SqlBool } from 'kysely';
import { AUTHOR_COLUMNS, toAuthor } from '../accounts/authors';
import { answerAmong, latestAnswerAmong } from '../db/answer-rules';
import { jsonText } from '../db/json';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { canSee, isOpenTo } from './visibility';

const FORAGED_GROUPS: SpeciesGroup[] = ['fungus', 'plant'];

export interface AnswerRow {
  answerId: string | null;
  /** As JSON, since most posts have none and each column costs a feed time. */
  answer: string | null;
  latestAnswer: string | null;
  answerCount: number;
  namingCount: number;
  leadingCount: number;
  answeredEarlierPhotos: SqlBool;
  answersNeedCaution: SqlBool;
}

/** The stored answer, or for a reader who has blocked someone the best that they can see. */
export const shownAnswerId = (viewerId: string | null): RawBuilder<string> => sql`case
  when posts."answerId" is not null and exists (select 1 from blocks where "blockerId" = ${viewerId})
  then ${answerAmong(canSee('candidate', viewerId))} else posts."answerId" end`;

function answerJson(db: Db, commentId: RawBuilder<unknown>): RawBuilder<string | null> {
  const columns = ['displayName', 'avatarKind', 'avatarPresetId', 'avatarUrl', 'role'];
  const json = jsonText(db, {
    commentId: 'given.id',
    text: 'given.text',
    id: 'answerer.id',
    ...Object.fromEntries(columns.map((column) => [column, `answerer.${column}`])),
  });
  return sql`(select ${json} from comments as given
    join profiles as answerer on answerer.id = given."profileId" where given.id = ${commentId})`;
}

/** The columns of an AnswerRow, for a query that has joined the shown answer as `answers`. */
export function answerColumns(
  db: Db,
  viewerId: string | null,
): AliasedRawBuilder<unknown, string>[] {
  const latestId = latestAnswerAmong(canSee('candidate', viewerId), 'answers.id');
  const foraged = sql.join(FORAGED_GROUPS.map((group) => sql.lit(group)));
  return [
    ...['answerId', 'answerCount', 'namingCount', 'leadingCount'].map((column) =>
      sql.ref(`posts.${column}`).as(column),
    ),
    sql`case when answers.id is not null then ${answerJson(db, sql`answers.id`)} end`.as('answer'),
    sql`case when posts."answerCount" > 1 then ${answerJson(db, latestId)} end`.as('latestAnswer'),
    sql`case when posts."editedAt" is not null then answers."toEarlierPhotos" or exists (
      select 1 from namings where namings."postId" = posts.id and namings."toEarlierPhotos") end`.as(
      'answeredEarlierPhotos',
    ),
    sql`case when posts."answerCount" + posts."namingCount" > 0 then
      exists (
        select 1 from comments as given where given."postId" = posts.id
          and given."isAnswer" and given.status = 'visible' and given."speaksOfEating")
      or exists (
        select 1 from comments as given where given."postId" = posts.id
          and given."speciesTagId" is not null and given.status = 'visible' and (given."speaksOfEating"
            or (select "group" from "speciesTags" where id = given."speciesTagId") in (${foraged})))
      end`.as('answersNeedCaution'),
  ];
}

function toAnswer(json: string | null): PostAnswer | null {
  if (!json) return null;
  const { commentId, text, ...author } = JSON.parse(json);
  return { commentId, author, text };
}

type AnswerFields = Pick<
  Post,
  | 'isAnswered'
  | 'answer'
  | 'latestAnswer'
  | 'answerCount'
  | 'namingCount'
  | 'agreeCount'
  | 'isDisputed'
  | 'answeredEarlierPhotos'
  | 'needsEatingCaution'
>;

export function toAnswerFields(
  row: AnswerRow,
  { text, species, authorSpecies }: Pick<Post, 'text' | 'species' | 'authorSpecies'>,
): AnswerFields {
  const { answerCount, namingCount, leadingCount } = row;
  return {
    isAnswered: row.answerId !== null,
    answer: toAnswer(row.answer),
    latestAnswer: toAnswer(row.latestAnswer),
    answerCount,
    namingCount,
    agreeCount: species ? leadingCount : 0,
    isDisputed: leadingCount < namingCount,
    answeredEarlierPhotos: Boolean(row.answeredEarlierPhotos),
    needsEatingCaution:
      answerCount + namingCount > 0 &&
      (Boolean(row.answersNeedCaution) ||
        FORAGED_GROUPS.some((group) => group === authorSpecies?.group) ||
        speaksOfEating(text)),
  };
}

const selectNamings = prepared((db, values: { postId: string; viewerId: string | null }) =>
  db
    .selectFrom('namings')
    .innerJoin('profiles', 'profiles.id', 'namings.profileId')
    .innerJoin('speciesTags', 'speciesTags.id', 'namings.speciesTagId')
    .select([...AUTHOR_COLUMNS, 'namings.id as commentId', 'speciesTags.id', 'commonName', 'group'])
    .select(canSee('namings', values.viewerId).as('isSeen'))
    .where('namings.postId', '=', values.postId)
    .orderBy('namings.sequence'),
);

export async function readNamings(
  db: Db,
  postId: string,
  viewerId: string | null,
): Promise<NamingList> {
  const rows = await selectNamings(db, { postId, viewerId });
  const namings = rows.map(({ id, commonName, group, commentId, isSeen, ...author }) => ({
    species: { id, commonName, group },
    commentId,
    author: isSeen ? toAuthor(author) : null,
  }));
  return { namings };
}

/** Spelled as its partial index spells it, which is how SQLite knows to use that. */
export const NEEDS_AN_ANSWER = sql<SqlBool>`posts."isQuestion" and posts."answerId" is null`;

const selectOpenCount = prepared((db, { viewerId }: { viewerId: string | null }) =>
  db
    .selectFrom(
      db
        .selectFrom('posts')
        .select('id')
        .where(NEEDS_AN_ANSWER)
        .where(isOpenTo('posts', viewerId))
        .orderBy('createdAt', 'desc')
        .limit(sql.lit(LIMITS.countedQuestions))
        .as('open'),
    )
    .select(({ fn }) => fn.countAll<number>().as('count')),
);

export async function countOpenQuestions(db: Db, viewerId: string | null): Promise<OpenQuestions> {
  const [row] = await selectOpenCount(db, { viewerId });
  return { count: row?.count ?? 0 };
}
