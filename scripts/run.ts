import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

interface RunOptions {
  cwd?: string;
  env?: Record<string, string>;
  /** Keeps stdout clear for the file name that `npm pack` prints. */
  toStderr?: boolean;
}

/** Runs a command line, and ends this script when it fails. */
export function run(command: string, { cwd = ROOT, env, toStderr }: RunOptions = {}): void {
  const { status } = spawnSync(command, {
    cwd,
    env: { ...process.env, ...env },
    shell: true,
    stdio: ['inherit', toStderr ? 2 : 1, 2],
  });
  if (status !== 0) {
    console.error(`Failed: ${command}`);
    process.exit(status ?? 1);
  }
}
