import type { FastifyInstance } from 'fastify';
import { finishDeletions } from './accounts/deletion';
import { unlessOutage } from './db/errors';
import type { Context } from './http/context';
import { DAY_MS, MINUTE_MS } from './http/limits';
import { removeStaleUploads } from './media/receive';
import { removeDueFiles } from './media/removal';
import { removeUnusedPhotos } from './media/uses';
import { finishHidings } from './moderation/suspension';

const SWEEP_MS = 10 * MINUTE_MS;
const EXPIRING = ['spentNonces', 'photoHolds', 'deletedSessions', 'suspensions'] as const;

/** Removes what has outlived its use. Several servers may do so at once. */
export async function sweep(context: Context, now = Date.now()): Promise<void> {
  const yesterday = now - DAY_MS;
  // Files go first too, since on a full disk the write below needs their room.
  await removeStaleUploads(context.settings.dataDir, now - 60 * MINUTE_MS);
  await removeDueFiles(context);
  await context.write(async (tx, announce) => {
    await removeUnusedPhotos(tx, yesterday);
    await tx.deleteFrom('likeTaps').where('tappedAt', '<', yesterday).execute();
    await tx.deleteFrom('allowances').where('resetsAt', '<', now).execute();
    for (const table of EXPIRING) await tx.deleteFrom(table).where('expiresAt', '<', now).execute();
    const idle = await tx
      .deleteFrom('sessions')
      .where('lastUsedAt', '<', now - context.limits.idleSessionMs)
      .returning('tokenHash')
      .execute();
    for (const { tokenHash } of idle) announce({ kind: 'session', tokenHash });
  });
  await removeDueFiles(context);
}

/** Runs work as the server starts, which finishes what a crash cut short, and then on a timer. */
function repeat(app: FastifyInstance, everyMs: number, work: () => Promise<void>): void {
  let running: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;
  const start = (): void => {
    running ??= work()
      .catch((error: unknown) => app.log.error({ err: error }, 'sweep failed'))
      .finally(() => (running = undefined));
  };
  app.addHook('onListen', async () => {
    start();
    timer = setInterval(start, everyMs);
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
}

export function sweepRegularly(app: FastifyInstance, context: Context): void {
  repeat(app, SWEEP_MS, () => sweep(context));
  for (const finish of [finishDeletions, finishHidings]) {
    repeat(app, context.limits.deletionRetryMs, () => finish(context).catch(unlessOutage));
  }
}
