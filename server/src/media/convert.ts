import { LIMITS } from '@nature-guide/contract';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../http/errors';
import type { Size } from './files';

export interface ConvertedPhoto {
  width: number;
  height: number;
  color: string;
  contents: Record<Size, Buffer>;
}

const ACCEPTED_TYPES = ['image/jpeg', 'image/png', 'image/apng', 'image/webp'];
// Smaller sizes are set by area, so that a panorama keeps enough height to be cropped to a card.
const CARD = { pixels: 1080 * 720, quality: 72 };
const THUMB = { pixels: 560 * 420, quality: 70 };
// A progressive or interlaced file is decoded whole, so larger ones than this take turns.
const LARGE_PIXELS = 8_000_000;

// Two at a time leave half of Node's threads to the files and compression of other requests.
const conversions = pLimit(2);
const largeConversions = pLimit(1);
// No upload is ever read twice, and the cache would keep their files open.
sharp.cache(false);

const damaged = (): ApiError =>
  new ApiError(422, 'photo_damaged', 'This photo is damaged, and cannot be opened.');

/** Judged by its bytes, before any decoder sees it. */
async function checkType(path: string): Promise<void> {
  const mime = (await fileTypeFromFile(path).catch(() => undefined))?.mime ?? '';
  if (ACCEPTED_TYPES.includes(mime)) return;
  if (/^image\/hei[cf]/.test(mime)) {
    const message = 'This photo is in HEIC format. Save or export it as a JPEG, and add it again.';
    throw new ApiError(415, 'photo_heic', message);
  }
  throw new ApiError(415, 'not_a_photo', 'This file is not a JPEG, PNG or WebP photo.');
}

const hex = (channels: Buffer): string => `#${channels.toString('hex')}`;

/** Works from bare pixels, so that no metadata can reach any size. */
async function render(path: string): Promise<ConvertedPhoto> {
  const edge = LIMITS.photoEdgePixels;
  const { data, info } = await sharp(path, { autoOrient: true, failOn: 'error' })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true })
    .catch(() => Promise.reject(damaged()));
  const { width, height, channels } = info;
  const pixels = (): Sharp => sharp(data, { raw: { width, height, channels } });
  const reduced = (size: typeof CARD): Promise<Buffer> => {
    const scale = Math.min(1, Math.sqrt(size.pixels / (width * height)));
    return pixels()
      .resize(Math.ceil(width * scale))
      .webp({ quality: size.quality, effort: 2 })
      .toBuffer();
  };
  const full = await pixels().jpeg({ quality: 84 }).toBuffer();
  const card = await reduced(CARD);
  const thumb = await reduced(THUMB);
  const color = hex(await pixels().resize(1, 1, { fit: 'fill' }).raw().toBuffer());
  return { width, height, color, contents: { full, card, thumb } };
}

/** Turns an uploaded file upright, into sRGB and into the sizes that are kept. */
export async function convertPhoto(path: string, maxPixels: number): Promise<ConvertedPhoto> {
  await checkType(path);
  const { width, height } = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(damaged()));
  if (width * height > maxPixels) {
    const message = `A photo can have at most ${maxPixels / 1e6} megapixels. Reduce it, and add it again.`;
    throw new ApiError(413, 'photo_too_large', message);
  }
  const convert = (): Promise<ConvertedPhoto> => conversions(render, path);
  return width * height > LARGE_PIXELS ? largeConversions(convert) : convert();
}
