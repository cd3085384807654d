import { LIMITS, withThousands } from '@nature-guide/contract';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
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

// Two at a time leave half of Node's threads to the files and compression of other requests.
const lanes = pLimit(2);
const heavyTurns = pLimit(1);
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

/** sharp writes no metadata unless asked to. The smaller sizes are made from the full one. */
async function render(path: string): Promise<ConvertedPhoto> {
  const edge = LIMITS.photoEdgePixels;
  const { data: full, info } = await sharp(path, { autoOrient: true, failOn: 'error' })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    .toColourspace('srgb')
    .jpeg({ quality: 84 })
    .toBuffer({ resolveWithObject: true })
    .catch(() => Promise.reject(damaged()));
  const { width, height } = info;
  const reduced = ({ pixels, quality }: typeof CARD): Promise<Buffer> => {
    const scale = Math.min(1, Math.sqrt(pixels / (width * height)));
    return sharp(full)
      .resize(Math.ceil(width * scale))
      .webp({ quality, effort: 2 })
      .toBuffer();
  };
  const contents = { full, card: await reduced(CARD), thumb: await reduced(THUMB) };
  const average = await sharp(full).resize(1, 1, { fit: 'fill' }).raw().toBuffer();
  return { width, height, color: `#${average.toString('hex')}`, contents };
}

/**
 * These bound memory, which the allocator is slow to give back. A progressive file is decoded
 * whole, and transparency or 16 bits widen every buffer, while a plain JPEG shrinks as it is read.
 */
function limitsFor({ format, isProgressive, depth, hasAlpha }: Metadata): {
  megapixels: number;
  edge: number;
} {
  if (isProgressive || hasAlpha || depth !== 'uchar') return { megapixels: 5, edge: 6000 };
  return format === 'jpeg' ? { megapixels: 25, edge: 20_000 } : { megapixels: 13, edge: 12_000 };
}

/** Turns an uploaded file upright, into sRGB and into the sizes that are kept. */
export async function convertPhoto(path: string): Promise<ConvertedPhoto> {
  await checkType(path);
  const metadata = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(damaged()));
  const { width, height } = metadata;
  const { megapixels, edge } = limitsFor(metadata);
  if (width * height > megapixels * 1e6 || Math.max(width, height) > edge) {
    const most = `${megapixels} megapixels, and ${withThousands(edge)} pixels on a side`;
    const message = `A photo of this kind can have at most ${most}. Reduce it, and add it again.`;
    throw new ApiError(413, 'photo_too_large', message);
  }
  const convert = (): Promise<ConvertedPhoto> => lanes(render, path);
  // What the app sends is already reduced. Anything larger waits to have both lanes to itself.
  const isReduced = Math.max(width, height) <= LIMITS.photoEdgePixels;
  return isReduced ? convert() : heavyTurns(() => lanes(convert));
}
