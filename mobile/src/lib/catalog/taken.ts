import { calendarDay, type TakenOuting } from '@nature-guide/contract';

export interface WaitingMark {
  outingId: string;
  createdAt: number;
}

/** The server's list with the marks that still wait on the device, the most recent first. */
export function withWaitingMarks(
  taken: readonly TakenOuting[],
  marks: readonly WaitingMark[],
  outings: readonly TakenOuting['outing'][],
  timeZone: string,
): TakenOuting[] {
  const byOuting = new Map(taken.map((row) => [row.outing.id, row]));
  for (const { outingId, createdAt } of [...marks].sort((a, b) => a.createdAt - b.createdAt)) {
    const before = byOuting.get(outingId);
    const outing = before?.outing ?? outings.find(({ id }) => id === outingId);
    if (!outing || isTakenOn(before, createdAt, timeZone)) continue;
    const latest = Math.max(createdAt, before ? Date.parse(before.lastTakenAt) : 0);
    byOuting.set(outingId, {
      outing,
      lastTakenAt: new Date(latest).toISOString(),
      count: (before?.count ?? 0) + 1,
    });
  }
  return [...byOuting.values()].sort((a, b) => b.lastTakenAt.localeCompare(a.lastTakenAt));
}

export function isTakenOn(row: TakenOuting | undefined, moment: number, timeZone: string): boolean {
  const dayOf = (time: string | number): string => calendarDay(new Date(time), timeZone);
  return row !== undefined && dayOf(row.lastTakenAt) === dayOf(moment);
}
