import { SetupError } from '../config/setup-error';
import { ConnectionLost, errorCode, isOutage } from '../db/errors';

const ADVICE: Record<string, string> = {
  EADDRINUSE: 'Another program uses that port. Stop it, or set PORT to another.',
  EADDRNOTAVAIL: 'Set HOST to an address of this computer, such as 127.0.0.1.',
  ENOTFOUND: 'Set HOST to an address of this computer, such as 127.0.0.1.',
  EACCES:
    'This user lacks the permission. Run every command as the user who owns DATA_DIR, let that user read the files that you name, and use a PORT above 1023.',
  ENOENT: 'Check the path.',
  ENOTDIR: 'Check the path.',
  EISDIR: 'Give a file, not a folder.',
  EEXIST: 'A file is in the way.',
  ENOSPC: 'The disk is full.',
  SQLITE_NOTADB: 'The database file in DATA_DIR is damaged. Restore a backup.',
  SQLITE_CORRUPT: 'The database file in DATA_DIR is damaged. Restore a backup.',
  '42501': 'The user in DATABASE_URL must own the database.',
};

/** Words for a failure that the operator can put right. Anything else is a bug, and keeps its stack. */
export function explain(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  if (error instanceof SetupError) return error.message;
  if (error instanceof ConnectionLost) {
    return `${error.message}\nCheck DATABASE_URL, and that PostgreSQL is running.`;
  }
  const advice =
    ADVICE[errorCode(error)] ??
    (isOutage(error) && 'Check that DATA_DIR can be written, and has room.');
  return advice ? `${error.message}\n${advice}` : undefined;
}
