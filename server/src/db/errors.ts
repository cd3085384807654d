/** The connection to PostgreSQL failed, as opposed to a statement. */
export class ConnectionLost extends Error {
  constructor(cause: unknown) {
    // Node reports a refusal on both IPv4 and IPv6 with a code and no message.
    const reason = (cause instanceof Error && cause.message) || errorCode(cause);
    super(`The database cannot be reached: ${reason}`, { cause });
  }
}

const DISK_OUTAGE = /^(ENOSPC|EDQUOT|EFBIG|EIO|EROFS|EMFILE|ENFILE|ESTALE)$/;
const SQLITE_OUTAGE = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|CANTOPEN|READONLY|NOMEM|PROTOCOL)/;
// Connection, rollback, resources, shutdown and I/O; read-only standby, idle and lock timeouts.
const POSTGRES_OUTAGE = /^((08|40|53|57|58)...|25006|25P03|55P03)$/;

export function errorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

/** True when the database or the disk failed, so that the same request may work later. */
export function isOutage(error: unknown): boolean {
  const code = errorCode(error);
  return (
    error instanceof ConnectionLost ||
    [DISK_OUTAGE, SQLITE_OUTAGE, POSTGRES_OUTAGE].some((pattern) => pattern.test(code))
  );
}

/** For the `catch` of work that the next sweep takes up again. */
export function unlessOutage(error: unknown): void {
  if (!isOutage(error)) throw error;
}

/** True when a row points at one that has gone, as when an account is deleted in mid-request. */
export function isMissingReference(error: unknown): boolean {
  return ['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'].includes(errorCode(error));
}
