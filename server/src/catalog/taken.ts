import { randomUUID } from 'node:crypto';
import {
  ALREADY_TAKEN_MESSAGE,
  calendarDay,
  type NewTakenMark,
  type TakenOuting,
} from '@nature-guide/contract';
import type { Storage } from '../db/storage';
import type { Db } from '../db/tables';
import { ApiError, notFound } from '../http/errors';

const EARLIEST_MARK = Date.UTC(2020, 0);

/** Each outing once, the most recently taken first. */
export async function listTaken(
  db: Db,
  profileId: string,
  onlyOutingId?: string,
): Promise<TakenOuting[]> {
  let query = db
    .selectFrom('takenOutings')
    .innerJoin('outings', 'outings.id', 'outingId')
    .select(['outings.id', 'title', 'coverUrl', 'status'])
    .select(({ fn }) => [fn.max('takenAt').as('lastTakenAt'), fn.countAll<number>().as('count')])
    .where('profileId', '=', profileId)
    .groupBy('outings.id')
    .orderBy('lastTakenAt', 'desc');
  if (onlyOutingId) query = query.where('outingId', '=', onlyOutingId);
  return (await query.execute()).map(({ lastTakenAt, count, ...outing }) => ({
    outing,
    lastTakenAt: new Date(lastTakenAt).toISOString(),
    count,
  }));
}

/** A retired outing can be marked too: the mark may have waited on a phone since before. */
export function markTaken(
  storage: Storage,
  profileId: string,
  mark: NewTakenMark,
): Promise<TakenOuting> {
  const { outingId } = mark;
  // A phone whose clock runs ahead must not use up a day that has not come.
  const takenAt = Math.min(Date.now(), mark.takenAt ? Date.parse(mark.takenAt) : Infinity);
  if (takenAt < EARLIEST_MARK) {
    throw new ApiError(
      422,
      'bad_date',
      "That date looks too long ago. Please check your device's clock.",
    );
  }
  const day = calendarDay(new Date(takenAt), storage.settings.region.timeZone);

  return storage.write(async (tx, announce) => {
    const outing = await tx
      .selectFrom('outings')
      .select('status')
      .where('id', '=', outingId)
      .executeTakeFirst();
    if (!outing || outing.status === 'draft') throw notFound('outing');
    const added = await tx
      .insertInto('takenOutings')
      .values({ id: randomUUID(), profileId, outingId, takenAt, day })
      .onConflict((conflict) => conflict.columns(['profileId', 'outingId', 'day']).doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) throw new ApiError(409, 'already_taken', ALREADY_TAKEN_MESSAGE);
    announce({ kind: 'personal', profileId, event: { type: 'taken.changed' } });
    return (await listTaken(tx, profileId, outingId))[0] as TakenOuting;
  });
}
