import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import type { Engine } from './engine';
import { isOutage } from './errors';
import type { Announce, Notice } from './notices';
import { indexChangedPosts } from './search';
import type { Db } from './tables';

const MAX_BATCH = 64;
const BUSY_TURN_MS = 0.5;
const LONGEST_GATHERING_MS = 30;

/**
 * Runs `work` as the database's only writer, all or nothing, and resolves once it is on disk.
 * Other writes wait meanwhile, so `work` awaits nothing but queries on `tx`.
 */
export type Write = <Result>(work: Work<Result>) => Promise<Result>;
type Work<Result> = (tx: Db, announce: Announce) => Promise<Result>;

interface Job {
  work: Work<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

interface Outcome {
  isKept: boolean;
  notices: Notice[];
  settle(): void;
}

const run = (tx: Db, statement: string): Promise<unknown> =>
  tx.getExecutor().executeQuery(CompiledQuery.raw(statement));

async function attempt(tx: Db, job: Job): Promise<Outcome> {
  const notices: Notice[] = [];
  await run(tx, 'savepoint job');
  try {
    const result = await job.work(tx, (notice) => notices.push(notice));
    await run(tx, 'release savepoint job');
    return { isKept: true, notices, settle: () => job.resolve(result) };
  } catch (error) {
    if (isOutage(error)) throw error;
    await run(tx, 'rollback to savepoint job');
    await run(tx, 'release savepoint job');
    return { isKept: false, notices: [], settle: () => job.reject(error) };
  }
}

async function commit(engine: Engine, tx: Db, batch: Job[]): Promise<Outcome[]> {
  try {
    await run(tx, engine.beginWriting);
    const outcomes: Outcome[] = [];
    for (const job of batch) outcomes.push(await attempt(tx, job));
    // A refused migration leaves tables that are not ours to read.
    if (outcomes.some(({ isKept }) => isKept)) await indexChangedPosts(tx);
    await engine.relay(
      tx,
      outcomes.flatMap(({ notices }) => notices),
    );
    await run(tx, 'commit');
    return outcomes;
  } catch (error) {
    // A full disk or a lost connection has already ended the transaction.
    await run(tx, 'rollback').catch(() => undefined);
    throw error;
  }
}

/** Waits while other requests keep the server busy, so that more writes share a flush. An idle one goes on at once. */
async function gatherWrites(): Promise<void> {
  const deadline = performance.now() + LONGEST_GATHERING_MS;
  let turnStart: number;
  do {
    turnStart = performance.now();
    await nextTurn();
  } while (performance.now() - turnStart > BUSY_TURN_MS && performance.now() < deadline);
}

/**
 * Writes run one at a time on both databases, so a check and the write that rests on it cannot be
 * raced, and sequences rise in commit order. Those that wait together share one flush to disk,
 * each in a savepoint of its own.
 */
export function createWriter(
  engine: Engine,
  hear: (notice: Notice) => void,
): { write: Write; idle(): Promise<void> } {
  const waiting: Job[] = [];
  let draining: Promise<void> | undefined;

  async function drain(): Promise<void> {
    do {
      await gatherWrites();
      const batch = waiting.splice(0, MAX_BATCH);
      try {
        const outcomes = await engine.db.connection().execute((tx) => commit(engine, tx, batch));
        for (const { notices, settle } of outcomes) {
          notices.forEach(hear);
          settle();
        }
      } catch (error) {
        for (const job of batch) job.reject(error);
      }
    } while (waiting.length > 0);
    draining = undefined;
  }

  return {
    write: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    idle: async () => draining,
  };
}
