import type { editSchema } from '@nature-guide/contract/schemas';
import type { z } from 'zod';
import { digest } from '../accounts/sessions';
import { ApiError } from '../http/errors';
import type { Earlier } from './submissions';

type Sent = z.output<typeof editSchema>;

interface LoggedEdit {
  edition: number;
  fingerprint: string;
  device?: string | undefined;
}

const LOGGED_EDITS = 20;

const logOf = (earlier?: Earlier): LoggedEdit[] => JSON.parse(earlier?.editLog ?? '[]');

const fingerprintOf = ({ baseEdition, device, ...content }: Sent): string =>
  digest(JSON.stringify(content)).slice(0, 12);

/**
 * True when what was sent replaces the item, and false when it repeats or trails what the server
 * already took. An edit that began before another device's change is refused.
 */
export function isNewEdit(earlier: Earlier, sent: Sent): boolean {
  const { edition, baseEdition, device } = sent;
  if (earlier.status === 'deleted' || edition === 0) return false;
  if (baseEdition !== undefined && baseEdition < earlier.edition) {
    const log = logOf(earlier);
    // Two devices give their edits the same number, so only the content tells a repeat.
    if (log.some(({ fingerprint }) => fingerprint === fingerprintOf(sent))) return false;
    const since = log.filter((edit) => edit.edition > baseEdition);
    const areAllOwn = device && since.length > 0 && since.every((edit) => edit.device === device);
    if (!areAllOwn) {
      const message = 'This was changed on another device while you were editing it.';
      throw new ApiError(409, 'edit_conflict', message, { edition: earlier.edition });
    }
  }
  return edition > earlier.edition;
}

/** The item's `editLog`, with what was sent at its end. */
export function logEdit(earlier: Earlier | undefined, sent: Sent): string | null {
  if (sent.edition === 0) return null;
  const edit = { edition: sent.edition, fingerprint: fingerprintOf(sent), device: sent.device };
  return JSON.stringify([...logOf(earlier), edit].slice(-LOGGED_EDITS));
}
