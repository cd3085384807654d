import { LIMITS } from '@nature-guide/contract';
import type { KeptPhoto } from '../outbox/items';
import { newPhotoName } from '../outbox/records';
import type { Encoded, Original, Picture, Size } from './types';

/** Above what any phone's camera makes, and low enough to refuse before memory runs out. */
const LARGEST_ORIGINAL = { megabytes: 50, megapixels: 210 };
const QUALITIES = [0.85, 0.65, 0.45];

export const TOO_MANY_PHOTOS = `A post can have at most ${LIMITS.photosPerPost} photos.`;

/** Why a picked file was left out, in words fit to show. */
class PhotoProblem extends Error {
  constructor({ fileName }: Original, cause: string) {
    super(`${fileName ? `“${fileName}”` : 'That photo'} ${cause}`);
  }
}

/** Reduces a picked file to the size that the server takes, and keeps it on the device. */
export async function reduceAndKeep(
  original: Original,
  edgePixels: number = LIMITS.photoEdgePixels,
): Promise<KeptPhoto> {
  const { megabytes, megapixels } = LARGEST_ORIGINAL;
  const refuse = (cause: string): never => {
    throw new PhotoProblem(original, cause);
  };
  if (original.byteCount > megabytes * 1024 * 1024) {
    refuse(`is too large. Choose a photo under ${megabytes} MB.`);
  }
  const format = await original.readHead(12).then(formatOf, () => 'other');
  const picture = await original
    .decode()
    .catch(() =>
      refuse(
        format === 'heic'
          ? 'is a HEIC photo, which cannot be opened here. Save it as a JPEG and add that.'
          : 'is not a photo that can be opened. Choose a JPEG, PNG or WebP.',
      ),
    );
  try {
    if (picture.width * picture.height > megapixels * 1e6) {
      refuse(`is too large. Choose a photo under ${megapixels} megapixels.`);
    }
    const size = fitWithin(picture, edgePixels);
    const encoded =
      (await encodeWithinLimit(picture, size, format === 'other')) ??
      refuse('is too large, even when reduced. Choose another photo.');
    const name = newPhotoName(Date.now(), encoded.extension);
    await encoded.keepAs(name);
    return { name, ...size };
  } catch (error) {
    if (error instanceof PhotoProblem) throw error;
    return refuse('could not be saved on this device. Free some space, then add it again.');
  } finally {
    picture.release();
  }
}

function formatOf(head: Uint8Array): 'jpeg' | 'heic' | 'other' {
  const signature = String.fromCharCode(...head);
  if (signature.startsWith('\xff\xd8\xff')) return 'jpeg';
  return /^ftyp(he[ivms][cxms]|m[is]f1)$/.test(signature.slice(4)) ? 'heic' : 'other';
}

function fitWithin({ width, height }: Size, edgePixels: number): Size {
  const scale = Math.min(1, edgePixels / Math.max(width, height));
  const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}

async function encodeWithinLimit(
  picture: Picture,
  size: Size,
  mayBeTransparent: boolean,
): Promise<Encoded | null> {
  for (const quality of QUALITIES) {
    const encoded = await picture.encode(size, quality, mayBeTransparent);
    if (encoded.byteCount <= LIMITS.photoBytes) return encoded;
  }
  return null;
}
