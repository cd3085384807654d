import { createHmac, timingSafeEqual } from 'node:crypto';
import { readSecret } from '../db/secrets';
import type { Db } from '../db/tables';
import { MINUTE_MS } from '../http/limits';

const LINK_MS = 15 * MINUTE_MS;

/** Short-lived links, by which a moderator's image view loads a hidden post's photos. */
export interface PhotoLinks {
  /** The query string to add to the photo's URLs. */
  queryFor(photoId: string): string;
  admits(photoId: string, pass: string): boolean;
}

export async function loadPhotoLinks(db: Db): Promise<PhotoLinks> {
  const key = await readSecret(db, 'photoLinks');
  const passFor = (photoId: string, expiresAt: number): string =>
    `${expiresAt}.${createHmac('sha256', key).update(`${photoId} ${expiresAt}`).digest('base64url')}`;

  return {
    queryFor: (photoId) => `?pass=${passFor(photoId, Date.now() + LINK_MS)}`,
    admits(photoId, pass) {
      const expiresAt = Number.parseInt(pass);
      const [given, expected] = [Buffer.from(pass), Buffer.from(passFor(photoId, expiresAt))];
      return (
        expiresAt > Date.now() &&
        given.length === expected.length &&
        timingSafeEqual(given, expected)
      );
    },
  };
}
