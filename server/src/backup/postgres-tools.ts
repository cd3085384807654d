import { execFile } from 'node:child_process';
import { unescape } from 'node:querystring';
import { promisify } from 'node:util';
import { SetupError } from '../config/setup-error';
import { errorCode } from '../db/errors';

export async function runPostgresTool(
  tool: 'pg_dump' | 'pg_restore',
  databaseUrl: string,
  options: string[],
  signal?: AbortSignal,
): Promise<void> {
  // Other users of the machine can read a command line, so the password goes by the environment.
  const [, start, password, rest] = /^(\w+:\/\/[^:/]*):([^/]*)(@.*)$/.exec(databaseUrl) ?? [];
  const address = password === undefined ? databaseUrl : `${start}${rest}`;
  const env = password ? { ...process.env, PGPASSWORD: unescape(password) } : process.env;
  const common = ['--no-password', '--no-owner', '--no-privileges', `--dbname=${address}`];
  try {
    await promisify(execFile)(tool, [...common, ...options], { env, signal });
  } catch (error) {
    throw new SetupError(
      errorCode(error) === 'ENOENT'
        ? `${tool} is not on the PATH. Install PostgreSQL's client programs (Debian: postgresql-client).`
        : `${tool} failed: ${(error as { stderr: string }).stderr.trim()}`,
    );
  }
}
