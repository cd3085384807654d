// A proposal's pictures are ordinary uploads. They stay so once published, so that backups keep
// them and the deletion of an account removes them.
import type { ProposedOuting } from '@nature-guide/contract';
import type { Db } from '../db/tables';
import { photoUrl, readPhotoUrl } from '../media/files';
import type { PhotoLinks } from '../media/links';
import { choosePhotos, setPhotos } from '../media/uses';

const idOf = (url: string): string => readPhotoUrl(url)?.id ?? '';

/** About the size of an imported picture. */
export const shownUrl = (url: string): string => photoUrl(idOf(url), 'card');

/** The cover may be a waypoint's photo too. */
function picturesOf(...outings: (ProposedOuting | null)[]): string[] {
  const urls = outings.flatMap((outing) => [
    ...(outing?.cover ? [outing.cover] : []),
    ...(outing?.waypoints ?? []).flatMap(({ photos }) => photos ?? []),
  ]);
  return [...new Set(urls)];
}

export function linksTo(outing: ProposedOuting, links: PhotoLinks): Record<string, string> {
  return Object.fromEntries(
    picturesOf(outing).map((url) => [url, shownUrl(url) + links.queryFor(idOf(url))]),
  );
}

/** Keeps the pictures of both versions, and no others. Only the published one's are public. */
export async function keepPictures(
  tx: Db,
  { id, authorId }: { id: string; authorId: string },
  { draft, published }: Record<'draft' | 'published', ProposedOuting | null>,
): Promise<void> {
  const wanted = { photoUrls: picturesOf(draft, published), photoDescriptions: [] };
  const photos = await choosePhotos(tx, { id, profileId: authorId }, wanted);
  await setPhotos(tx, { column: 'proposalId', id }, photos);
  const publicIds = picturesOf(published).map(idOf);
  if (publicIds.length === 0) return;
  await tx
    .updateTable('photos')
    .set({ isPublished: true })
    .where('id', 'in', publicIds)
    .where('isPublished', '=', false)
    .execute();
}
