import { readFile } from 'node:fs/promises';
import { LIMITS, withThousands } from '@nature-guide/contract';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { ApiError } from '../http/errors';
import { DAMAGED, HEIC, toPlainJpeg, UnreadablePicture } from './decode';
import type { Size } from './files';

export interface ConvertedPhoto {
  width: number;
  height: number;
  color: string;
  contents: Record<Size, Buffer>;
}

const ACCEPTED_TYPES = ['image/jpeg', 'image/png', 'image/apng', 'image/webp'];
const FULL = { edge: LIMITS.photoEdgePixels, quality: 84 };
// Smaller sizes are set by area, so that a panorama keeps enough height to be cropped to a card.
const CARD = { pixels: 1080 * 720, quality: 72 };
const THUMB = { pixels: 560 * 420, quality: 70 };

// Two at a time leave half of Node's threads to the files and compression of other requests.
const lanes = pLimit(2);
const heavyTurns = pLimit(1);
// No upload is ever read twice, and the cache would keep their files open.
sharp.cache(false);

const damaged = (reason: string): ApiError =>
  new ApiError(422, 'photo_damaged', `This photo ${reason}.`);

/** Judged by its bytes, before any decoder sees it. */
async function checkType(path: string): Promise<void> {
  const mime = (await fileTypeFromFile(path).catch(() => undefined))?.mime ?? '';
  if (ACCEPTED_TYPES.includes(mime)) return;
  if (/^image\/hei[cf]/.test(mime)) {
    throw new ApiError(415, 'photo_heic', `This photo ${HEIC}, and add it again.`);
  }
  throw new ApiError(415, 'not_a_photo', 'This file is not a JPEG, PNG or WebP photo.');
}

/** The smaller sizes are made from the full one. */
async function render(path: string, signal?: AbortSignal): Promise<ConvertedPhoto> {
  signal?.throwIfAborted();
  const { data: full, info } = await toPlainJpeg(await readFile(path), FULL).catch(
    (error: unknown) => {
      throw error instanceof UnreadablePicture ? damaged(error.message) : error;
    },
  );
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
function limitsFor(metadata: Metadata): { megapixels: number; edge: number } {
  const { format, isProgressive, chromaSubsampling, space, depth, hasAlpha } = metadata;
  if (format === 'jpeg' && !isProgressive) return { megapixels: 25, edge: 20_000 };
  if (format === 'jpeg' && space !== 'cmyk') {
    return { megapixels: chromaSubsampling === '4:4:4' ? 8.5 : 13, edge: 20_000 };
  }
  if (isProgressive || hasAlpha || depth !== 'uchar') return { megapixels: 5, edge: 6000 };
  return { megapixels: 13, edge: 12_000 };
}

/** Makes the sizes that are kept of an uploaded file, unless `signal` has aborted by its turn. */
export async function convertPhoto(path: string, signal?: AbortSignal): Promise<ConvertedPhoto> {
  await checkType(path);
  const metadata = await sharp(path, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(() => Promise.reject(damaged(DAMAGED)));
  const { width, height } = metadata;
  const { megapixels, edge } = limitsFor(metadata);
  if (width * height > megapixels * 1e6 || Math.max(width, height) > edge) {
    const most = `${megapixels} megapixels, and ${withThousands(edge)} pixels on a side`;
    const message = `A photo of this kind can have at most ${most}. Reduce it, and add it again.`;
    throw new ApiError(413, 'photo_too_large', message);
  }
  const convert = (): Promise<ConvertedPhoto> => lanes(render, path, signal);
  // What the app sends is already reduced. Anything larger waits to have both lanes to itself.
  const isReduced = Math.max(width, height) <= LIMITS.photoEdgePixels;
  return isReduced ? convert() : heavyTurns(() => lanes(convert));
}
