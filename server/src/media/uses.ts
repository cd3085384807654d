import type { Db } from '../db/tables';
import { ApiError } from '../http/errors';
import { photoUrl, readPhotoUrl, type StoredPhoto } from './files';

type Upload = Omit<StoredPhoto, 'description'>;

/** A photo has one use, so that removing it from one place breaks no other. */
async function findUsable(
  tx: Db,
  profileId: string,
  urls: string[],
  postId: string | null,
): Promise<Upload[]> {
  if (new Set(urls).size < urls.length) {
    throw new ApiError(400, 'invalid_request', 'The same photo is listed twice.');
  }
  const usable: Upload[] = [];
  const missingPhotoUrls: string[] = [];
  for (const url of urls) {
    const row = await tx
      .selectFrom('photos')
      .selectAll()
      .where('id', '=', readPhotoUrl(url)?.id ?? '')
      .executeTakeFirst();
    const isFree = row && !row.isAvatar && (row.postId === null || row.postId === postId);
    if (isFree && row.profileId === profileId && url === photoUrl(row.id)) {
      usable.push({ id: row.id, width: row.width, height: row.height, color: row.color });
    } else missingPhotoUrls.push(url);
  }
  if (missingPhotoUrls.length > 0) {
    const message = 'A photo is not on the server, or is already in use. Upload it again.';
    throw new ApiError(422, 'photos_missing', message, { missingPhotoUrls });
  }
  return usable;
}

/** The author's own uploads at these URLs, as the post will keep them. */
export async function choosePostPhotos(
  tx: Db,
  post: { id: string; profileId: string },
  { photoUrls, photoDescriptions }: { photoUrls: string[]; photoDescriptions: string[] },
): Promise<StoredPhoto[]> {
  const uploads = await findUsable(tx, post.profileId, photoUrls, post.id);
  return uploads.map((upload, index) => ({
    ...upload,
    description: photoDescriptions[index] || null,
  }));
}

/** Makes these the post's photos, and removes any others that it had. */
export async function setPostPhotos(tx: Db, postId: string, photos: StoredPhoto[]): Promise<void> {
  const ids = photos.map(({ id }) => id);
  const attached = tx.deleteFrom('photos').where('postId', '=', postId);
  if (ids.length === 0) return void (await attached.execute());
  await attached.where('id', 'not in', ids).execute();
  await tx.updateTable('photos').set({ postId }).where('id', 'in', ids).execute();
}

export async function replaceAvatarPhoto(
  tx: Db,
  profileId: string,
  url: string | null,
): Promise<void> {
  await tx
    .deleteFrom('photos')
    .where('profileId', '=', profileId)
    .where('isAvatar', '=', true)
    .execute();
  for (const { id } of await findUsable(tx, profileId, url ? [url] : [], null)) {
    await tx.updateTable('photos').set({ isAvatar: true }).where('id', '=', id).execute();
  }
}
