import { withThousands } from '@nature-guide/contract';
import type { Task } from '../backup/task';
import { SetupError } from '../config/setup-error';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const PERCENT_PER_LINE = 5;
/** With fewer, the work is over at once. */
const LEAST_FILES_SHOWN = 1000;

/** Runs work that prints its progress, and that clears up after itself at a Ctrl-C. */
export async function runLongTask<Result>(work: (task: Task) => Promise<Result>): Promise<Result> {
  const stopping = new AbortController();
  const { signal } = stopping;
  for (const name of STOP_SIGNALS) {
    process.on(name, () => stopping.abort(new SetupError('Stopped before the end.')));
  }
  let shown = 0;
  const onProgress = (filesDone: number, fileCount: number): void => {
    const percent = Math.floor((100 * filesDone) / fileCount);
    if (fileCount < LEAST_FILES_SHOWN || percent < shown + PERCENT_PER_LINE) return;
    shown = percent;
    console.log(`  ${percent}% of ${withThousands(fileCount)} files`);
  };
  try {
    return await work({ signal, onStep: console.log, onProgress });
  } catch (error) {
    throw signal.aborted ? signal.reason : error;
  }
}
