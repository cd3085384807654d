import type { Selectable } from 'kysely';
import type { Db, Tables } from '../db/tables';
import { ApiError } from '../http/errors';
import { photoUrl, readPhotoUrl, type StoredPhoto } from './files';

type Upload = Omit<StoredPhoto, 'description'>;

const OWNER_COLUMNS = ['postId', 'commentId', 'proposalId', 'caseTargetId'] as const;

/** What a photo belongs to. */
export interface PhotoOwner {
  column: 'postId' | 'commentId' | 'proposalId';
  id: string;
}

const isFreeFor = (photo: Selectable<Tables['photos']>, ownerId: string | null): boolean =>
  !photo.isAvatar && OWNER_COLUMNS.every((column) => [null, ownerId].includes(photo[column]));

/** A photo has one use, so that removing it from one place breaks no other. */
async function findUsable(
  tx: Db,
  profileId: string,
  urls: string[],
  ownerId: string | null,
): Promise<Upload[]> {
  if (new Set(urls).size < urls.length) {
    throw new ApiError(400, 'invalid_request', 'The same photo is here twice. Take one out.');
  }
  const usable: Upload[] = [];
  const missingPhotoUrls: string[] = [];
  for (const url of urls) {
    const row = await tx
      .selectFrom('photos')
      .selectAll()
      .where('id', '=', readPhotoUrl(url)?.id ?? '')
      .executeTakeFirst();
    if (row?.profileId === profileId && isFreeFor(row, ownerId) && url === photoUrl(row.id)) {
      usable.push({ id: row.id, width: row.width, height: row.height, color: row.color });
    } else missingPhotoUrls.push(url);
  }
  if (missingPhotoUrls.length > 0) {
    const message =
      'One of these photos has gone astray, or is already in use. Please add it again.';
    throw new ApiError(422, 'photos_missing', message, { missingPhotoUrls });
  }
  return usable;
}

/** The author's own uploads at these URLs, as their post or comment will keep them. */
export async function choosePhotos(
  tx: Db,
  item: { id: string; profileId: string },
  { photoUrls, photoDescriptions }: { photoUrls: string[]; photoDescriptions: string[] },
): Promise<StoredPhoto[]> {
  const uploads = await findUsable(tx, item.profileId, photoUrls, item.id);
  return uploads.map((upload, index) => ({
    ...upload,
    description: photoDescriptions[index] || null,
  }));
}

async function reportedPhotoIds(tx: Db, targetId: string): Promise<string[]> {
  const open = await tx
    .selectFrom('cases')
    .select('reported')
    .where('targetId', '=', targetId)
    .executeTakeFirst();
  const editions = JSON.parse(open?.reported ?? '[]') as { photos: StoredPhoto[] }[];
  return editions.flatMap(({ photos }) => photos.map(({ id }) => id));
}

/** Makes these the owner's photos. Any other that it had is removed, unless a case awaits review of it. */
export async function setPhotos(
  tx: Db,
  { column, id: ownerId }: PhotoOwner,
  photos: Pick<StoredPhoto, 'id'>[],
): Promise<void> {
  const before = await tx.selectFrom('photos').select('id').where(column, '=', ownerId).execute();
  const dropped = before.filter(({ id }) => !photos.some((photo) => photo.id === id));
  const reportedIds = dropped.length > 0 ? await reportedPhotoIds(tx, ownerId) : [];
  for (const { id } of dropped) {
    const change = reportedIds.includes(id)
      ? tx
          .updateTable('photos')
          .set({ [column]: null, caseTargetId: ownerId })
          .where('id', '=', id)
      : tx.deleteFrom('photos').where('id', '=', id);
    await change.execute();
  }
  for (const { id } of photos) {
    await tx.updateTable('photos').set(column, ownerId).where('id', '=', id).execute();
  }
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

export async function removeUnusedPhotos(tx: Db, uploadedBefore: number): Promise<void> {
  await tx
    .deleteFrom('photos')
    .where((eb) => eb.and(OWNER_COLUMNS.map((column) => eb(column, 'is', null))))
    .where('isAvatar', '=', false)
    .where('createdAt', '<', uploadedBefore)
    .execute();
}
