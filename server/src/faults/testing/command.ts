import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import type { Environment } from '../../config/settings';

export interface Ended {
  status: number | null;
  /** Both streams, as they came. */
  output: string;
}

export interface Running {
  child: ChildProcess;
  /** Waits until the output matches. Fails if the command ends first. */
  printed(pattern: RegExp): Promise<RegExpExecArray>;
  ended: Promise<Ended>;
  stop(signal?: NodeJS.Signals): Promise<Ended>;
}

/** Starts `nature-guide` as a process of its own, which sees no setting but those given. */
export function startCommand(
  program: string,
  args: string[],
  env: Environment,
  cwd = tmpdir(),
): Running {
  const child = spawn(program, args, { cwd, env: { PATH: process.env.PATH, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const ended = once(child, 'close').then(() => ({ status: child.exitCode, output }));
  return {
    child,
    ended,
    printed: (pattern) =>
      new Promise((resolve, reject) => {
        const check = (): void => {
          const match = pattern.exec(output);
          if (!match) return;
          child.stdout.off('data', check);
          resolve(match);
        };
        child.stdout.on('data', check);
        check();
        ended.then(() => reject(new Error(`The command ended with:\n${output}`)), reject);
      }),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
