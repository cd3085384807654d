// What people have taken away since a backup stays away after its restore. Each change is made
// again by the code that made it first, so counts, answers and files follow.
import type { Storage } from '../../db/storage';
import type { Db } from '../../db/tables';
import * as accounts from './accounts';
import * as outings from './outings';
import { ReplacedData, UnreadableData } from './replaced';
import type { Step } from './step';
import * as stream from './stream';

/** Deletions go first, and leave less for the rest. A moderator must lose that role to be suspended. */
const STEPS: Record<string, Step[]> = {
  'deleted accounts': [accounts.carryKnownDeletions, accounts.carryOtherDeletions],
  'deleted posts and comments': [stream.carryDeletions],
  'deleted and retired outings': [outings.carryDeletions, outings.carryRetirements],
  'removed photos': [stream.carryRemovedPhotos, outings.carryRemovedPhotos, accounts.carryAvatars],
  'places made private': [stream.carryPrivatePlaces],
  'hidden posts and comments': [stream.carryHidings],
  'removed badges and moderators': [accounts.carryLostRoles],
  suspensions: [accounts.carrySuspensions],
  blocks: [accounts.carryBlocks],
};

export interface CarryOverReport {
  /** How many changes of each kind were made again. */
  carried: Record<string, number>;
  /** The kinds of change that the restore has undone, wholly or in part. */
  undone: string[];
  /** Why the replaced data did not serve. */
  problem: string | null;
}

export async function carryOver(
  restored: Storage,
  backedUpAt: number,
  db?: Db,
): Promise<CarryOverReport> {
  const report: CarryOverReport = { carried: {}, undone: Object.keys(STEPS), problem: null };
  const noteProblem = (error: unknown): undefined => {
    if (!(error instanceof UnreadableData)) throw error;
    report.problem ??= error.message;
  };
  const replaced =
    db && (await ReplacedData.beside(restored.db, backedUpAt, db).catch(noteProblem));
  if (!replaced) return report;
  if (!replaced.isLater) report.problem = 'it was not in use when this backup was made';

  // Damage in one table does not stop what the others can tell.
  for (const [kind, steps] of Object.entries(STEPS)) {
    let isWhole = replaced.isLater;
    for (const step of steps) {
      const count = await step(restored, replaced).catch(noteProblem);
      if (count === undefined) isWhole = false;
      if (count) report.carried[kind] = (report.carried[kind] ?? 0) + count;
    }
    if (isWhole) report.undone = report.undone.filter((other) => other !== kind);
  }
  return report;
}
