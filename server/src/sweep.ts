import type { FastifyInstance } from 'fastify';
import { finishDeletions } from './accounts/deletion';
import type { Context } from './http/context';
import { DAY_MS, MINUTE_MS } from './http/limits';
import { removeStaleUploads } from './media/receive';
import { removeDueFiles } from './media/removal';

const SWEEP_MS = 10 * MINUTE_MS;

/** Removes what has outlived its use. Several servers may do so at once. */
export async function sweep(context: Context, now = Date.now()): Promise<void> {
  const yesterday = now - DAY_MS;
  // Files go first too, since on a full disk the writes below need their room.
  await removeStaleUploads(context.settings.dataDir, now - 60 * MINUTE_MS);
  await removeDueFiles(context);
  await finishDeletions(context);
  await context.write(async (tx, announce) => {
    await tx
      .deleteFrom('photos')
      .where('postId', 'is', null)
      .where('isAvatar', '=', false)
      .where('createdAt', '<', yesterday)
      .execute();
    await tx.deleteFrom('likeTaps').where('tappedAt', '<', yesterday).execute();
    await tx.deleteFrom('spentNonces').where('expiresAt', '<', now).execute();
    await tx.deleteFrom('allowances').where('resetsAt', '<', now).execute();
    await tx.deleteFrom('photoHolds').where('expiresAt', '<', now).execute();
    const idle = await tx
      .deleteFrom('sessions')
      .where('lastUsedAt', '<', now - context.limits.idleSessionMs)
      .returning('tokenHash')
      .execute();
    for (const { tokenHash } of idle) announce({ kind: 'session', tokenHash });
  });
  await removeDueFiles(context);
}

/** Sweeps as the server starts, which finishes what a crash cut short, and then on a timer. */
export function sweepRegularly(app: FastifyInstance, context: Context): void {
  let running = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;
  const start = (): Promise<void> =>
    (running = running
      .then(() => sweep(context))
      .catch((error: unknown) => app.log.error({ err: error }, 'sweep failed')));
  app.addHook('onListen', async () => {
    void start();
    timer = setInterval(start, SWEEP_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
}
