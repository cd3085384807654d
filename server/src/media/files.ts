import { mkdir, open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Photo } from '@nature-guide/contract';

/** Each photo is kept in three sizes, named by these endings. */
const ENDINGS = { full: '.jpg', card: '.card.webp', thumb: '.thumb.webp' } as const;
export type Size = keyof typeof ENDINGS;
const SIZES = Object.keys(ENDINGS) as Size[];

const PHOTO_URL = /^\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(\..+)$/;

/** How a post keeps a photo, in its `photos` column. */
export type StoredPhoto = Pick<Photo, 'width' | 'height' | 'color' | 'description'> & {
  id: string;
};

export const photoUrl = (id: string, size: Size = 'full'): string => `/media/${id}${ENDINGS[size]}`;

export function readPhotoUrl(url: string): { id: string; size: Size } | undefined {
  const [, id, ending] = PHOTO_URL.exec(url) ?? [];
  const size = SIZES.find((candidate) => ENDINGS[candidate] === ending);
  return id && size ? { id, size } : undefined;
}

export function toPhoto({ id, width, height, color, description }: StoredPhoto, query = ''): Photo {
  return {
    url: photoUrl(id) + query,
    cardUrl: photoUrl(id, 'card') + query,
    thumbUrl: photoUrl(id, 'thumb') + query,
    width,
    height,
    color,
    description,
  };
}

export const photoFile = (mediaDir: string, id: string, size: Size): string =>
  join(mediaDir, id.slice(0, 2), id + ENDINGS[size]);

export const photoFiles = (mediaDir: string, id: string): string[] =>
  SIZES.map((size) => photoFile(mediaDir, id, size));

async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Resolves once the files would outlast a power cut. */
export async function writePhotoFiles(
  mediaDir: string,
  id: string,
  contents: Record<Size, Buffer>,
): Promise<void> {
  const folder = dirname(photoFile(mediaDir, id, 'full'));
  if (await mkdir(folder, { recursive: true })) await flushFolder(mediaDir);
  for (const size of SIZES) {
    await writeFile(photoFile(mediaDir, id, size), contents[size], { flush: true });
  }
  await flushFolder(folder);
}

export async function removePhotoFiles(mediaDir: string, id: string): Promise<void> {
  await Promise.all(photoFiles(mediaDir, id).map((file) => rm(file, { force: true })));
}

/** Removes the working folders in `parent` that have not changed since a time. */
export async function removeStaleFolders(
  parent: string,
  before: number,
  prefix = '',
): Promise<void> {
  const names: string[] = await readdir(parent).catch(() => []);
  for (const name of names.filter((found) => found.startsWith(prefix))) {
    const folder = join(parent, name);
    const changedAt = (await stat(folder).catch(() => undefined))?.mtimeMs ?? Infinity;
    if (changedAt < before) await rm(folder, { recursive: true, force: true });
  }
}
