// The rules by which a post gets its species and its answer. Triggers store what they give, so that
// cards, filters, sightings, live events and link previews all read the same result.
import { sql, type RawBuilder, type SqlBool } from 'kysely';

type Condition = RawBuilder<SqlBool>;
type CommentId = RawBuilder<string | null>;

/** The view `namings`: each naturalist's latest visible naming, unless they are suspended. */
export const COUNTED_NAMINGS = sql`
  select * from comments
  where "speciesTagId" is not null and status = 'visible'
    and exists (select 1 from profiles where id = comments."profileId" and "suspendedAt" is null)
    and not exists (
      select 1 from comments as later
      where later."postId" = comments."postId" and later."profileId" = comments."profileId"
        and later.sequence > comments.sequence
        and later."speciesTagId" is not null and later.status = 'visible')`;

/** One of the post's visible answers. In the condition it is `candidate`. */
const pickAnswer = (order: 'asc' | 'desc', condition: Condition): CommentId => sql`(
  select candidate.id from comments as candidate
  where candidate."postId" = posts.id and candidate."isAnswer" and candidate.status = 'visible'
    and ${condition}
  order by candidate.sequence ${sql.raw(order)} limit 1)`;

/** In words alone, and after the post's answer. Earlier words are what that answer overruled. */
const IS_FOLLOW_UP = sql`candidate."speciesTagId" is null
  and candidate.sequence > (select sequence from comments where id = posts."answerId")`;

/** The earliest that names the post's species, by someone who still does. With no naming, the first. */
const firstAnswer = (among: Condition): CommentId =>
  pickAnswer(
    'asc',
    sql`${among} and (posts."namingCount" = 0 or (
      candidate."speciesTagId" = posts."speciesTagId" and exists (
        select 1 from namings where namings."postId" = posts.id
          and namings."profileId" = candidate."profileId"
          and namings."speciesTagId" = posts."speciesTagId")))`,
  );

/** For a reader who has blocked someone: another's answer, but never one that names another species. */
export const answerAmong = (among: Condition): CommentId =>
  sql`coalesce(${firstAnswer(among)}, ${pickAnswer('asc', sql`${among} and ${IS_FOLLOW_UP}`)})`;

/** The newest follow-up besides the answer shown, by which a correction reaches the card. */
export const latestAnswerAmong = (among: Condition, shownId: string): CommentId =>
  pickAnswer('desc', sql`${among} and ${IS_FOLLOW_UP} and candidate.id <> ${sql.ref(shownId)}`);

/** The statements that work out the chosen posts afresh. Each rests on the one before. */
export function settlePosts(chosen: Condition): RawBuilder<unknown>[] {
  const set = (columns: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`update posts set ${columns} where ${chosen}`;
  return [
    set(sql`
      revision = revision + 1,
      "answerCount" = (
        select count(*) from comments
        where "postId" = posts.id and "isAnswer" and comments.status = 'visible'),
      "namingCount" = (select count(*) from namings where "postId" = posts.id),
      "leadingCount" = coalesce((
        select count(*) from namings where "postId" = posts.id
        group by namings."speciesTagId" order by 1 desc limit 1), 0),
      "hidePlace" = "hidePlace"
        or exists (select 1 from "speciesTags" where id = posts."ownSpeciesTagId" and sensitive)
        or exists (
          select 1 from namings where "postId" = posts.id
            and (select sensitive from "speciesTags" where id = namings."speciesTagId"))`),
    set(sql`
      "speciesTagId" = case when "namingCount" = 0 then "ownSpeciesTagId" else (
        select min(leader) from (
          select namings."speciesTagId" as leader from namings where "postId" = posts.id
          group by namings."speciesTagId" having count(*) = posts."leadingCount"
        ) as leaders having count(*) = 1) end`),
    set(sql`"answerId" = ${firstAnswer(sql`true`)}`),
  ];
}
