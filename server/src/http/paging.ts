import { ApiError } from './errors';

export interface PageQuery {
  cursor?: string | undefined;
  limit: number;
}

/** Above every sequence, so that a first page needs no query of its own. */
export const NEWEST = Number.MAX_SAFE_INTEGER;

const CURSOR_PART = /^\d{1,15}$/;

/** A cursor is the sort key of the last row sent: whole numbers, joined by dots. */
export function readCursor(cursor: string | undefined, length = 1): number[] {
  if (!cursor) return [];
  const parts = cursor.split('.');
  if (parts.length !== length || !parts.every((part) => CURSOR_PART.test(part))) {
    throw new ApiError(
      400,
      'invalid_cursor',
      'We lost your place in this list. Pull down to refresh it.',
    );
  }
  return parts.map(Number);
}

/** Takes rows that were read with a limit of one more than the page, to tell whether more follow. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => number[],
): { rows: Row[]; nextCursor: string | null } {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { rows: rows.slice(0, limit), nextCursor: last ? keyOf(last).join('.') : null };
}
