import { execFile } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const SAMPLE_MS = 50;

/** The most memory that a process held while `work` ran, in megabytes. */
export async function peakMegabytes(pid: number, work: () => Promise<unknown>): Promise<number> {
  let isDone = false;
  let peak = 0;
  async function watch(): Promise<void> {
    while (!isDone) {
      const { stdout } = await promisify(execFile)('ps', ['-o', 'rss=', '-p', String(pid)]);
      peak = Math.max(peak, (Number(stdout) * 1024) / 1e6);
      await sleep(SAMPLE_MS);
    }
  }
  await Promise.all([watch(), work().finally(() => (isDone = true))]);
  return peak;
}
