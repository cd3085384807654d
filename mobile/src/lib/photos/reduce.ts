import { LIMITS } from '@nature-guide/contract';
import isAnimated from 'is-animated';
import type { KeptPhoto } from '../outbox/items';
import { newPhotoName } from '../outbox/records';
import { hasEndMarker, JPEG_END } from './jpeg';
import type { Encoded, Original, Picture, Size } from './types';

/** Above what any phone's camera makes, and low enough to refuse before memory runs out. */
const LARGEST_ORIGINAL = { megabytes: 50, megapixels: 210 };
const QUALITIES = [0.85, 0.65, 0.45];
const PROBE = { edgePixels: 512, noiseBytes: 8192 };

const FAULTS = {
  heic: 'is a HEIC photo, which cannot be opened here. Save it as a JPEG and add that.',
  cutOff: 'is cut off, so part of the picture is missing. Copy or download it again.',
  noPhoto: 'is not a photo that can be opened. Choose a JPEG, PNG or WebP.',
};

type Format = 'jpeg' | 'heic' | 'gif' | 'other';

export interface ReducedPhoto extends KeptPhoto {
  /** What its owner should know about it, in words fit to show. */
  note?: string;
}

const nameOf = ({ fileName }: Original): string => (fileName ? `“${fileName}”` : 'That photo');

/** Why a picked file was left out, in words fit to show. */
class PhotoProblem extends Error {
  constructor(original: Original, cause: string) {
    super(`${nameOf(original)} ${cause}`);
  }
}

/** Reduces a picked file to the size that the server takes, and keeps it on the device. */
export async function reduceAndKeep(
  picked: Original,
  edgePixels: number = LIMITS.photoEdgePixels,
): Promise<ReducedPhoto> {
  const { megabytes, megapixels } = LARGEST_ORIGINAL;
  const refuse = (cause: string): never => {
    throw new PhotoProblem(picked, cause);
  };
  if (picked.byteCount > megabytes * 1024 * 1024) {
    refuse(`is too large. Choose a photo under ${megabytes} MB.`);
  }
  const { format, moves, lacksEnd } = await inspect(picked);
  const likelyFault = format === 'heic' ? FAULTS.heic : FAULTS.noPhoto;
  const refuseAsUnreadable = (): never => refuse(lacksEnd ? FAULTS.cutOff : likelyFault);
  const { width, height } = await picked.measure().catch(refuseAsUnreadable);
  if (width * height > megapixels * 1e6) {
    refuse(`is too large. Choose a photo under ${megapixels} megapixels.`);
  }
  let picture: Picture | undefined;
  try {
    const original = lacksEnd ? await picked.withEnding(JPEG_END) : picked;
    if (lacksEnd && (await isCutOff(picked, original))) refuse(FAULTS.cutOff);
    // Android can take the first frame of these only when it decodes them whole.
    const hasFrames = moves || format === 'gif';
    picture = await original.decode(hasFrames ? null : edgePixels).catch(refuseAsUnreadable);
    const size = fitWithin(picture, edgePixels);
    const encoded =
      (await encodeWithinLimit(picture, size, format !== 'jpeg' && format !== 'heic')) ??
      refuse('is too large, even when reduced. Choose another photo.');
    const takenOn = dayOf(await picked.captureTime().catch(() => undefined));
    const name = newPhotoName(Date.now(), encoded.extension);
    await encoded.keepAs(name);
    const note = moves
      ? `${nameOf(picked)} is animated. Only its first frame is posted.`
      : undefined;
    return { name, ...size, takenOn, note };
  } catch (error) {
    if (error instanceof PhotoProblem) throw error;
    return refuse('could not be saved on this device. Free some space, then add it again.');
  } finally {
    picture?.release();
  }
}

/** A file that cannot be made sense of is left for the decoder to refuse. */
async function inspect(
  original: Original,
): Promise<{ format: Format; moves?: boolean; lacksEnd?: boolean }> {
  try {
    const buffer = await original.read();
    const bytes = new Uint8Array(buffer);
    const format = formatOf(bytes.subarray(0, 12));
    if (format === 'jpeg') return { format, lacksEnd: !hasEndMarker(bytes) };
    return { format, moves: format !== 'heic' && isAnimated(buffer) };
  } catch {
    return { format: 'other' };
  }
}

function formatOf(head: Uint8Array): Format {
  const signature = String.fromCharCode(...head);
  if (signature.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (signature.startsWith('GIF')) return 'gif';
  return /^ftyp(he[ivms][cxms]|m[is]f1)$/.test(signature.slice(4)) ? 'heic' : 'other';
}

/**
 * Some cameras only leave the end marker off, and decoders do not say whether more is missing. So
 * noise is put at the end: a whole picture ignores it, and one that was cut off draws it.
 */
async function isCutOff(unended: Original, ended: Original): Promise<boolean> {
  const noise = Array.from({ length: PROBE.noiseBytes }, (_, at) => (at * 73) % 251);
  const noisy = await unended.withEnding(Uint8Array.from([...noise, ...JPEG_END]));
  try {
    return (await encodedLength(ended)) !== (await encodedLength(noisy));
  } catch {
    return true;
  }
}

async function encodedLength(original: Original): Promise<number> {
  const picture = await original.decode(PROBE.edgePixels);
  const encoding = picture.encode(fitWithin(picture, PROBE.edgePixels), 1, false);
  return (await encoding.finally(picture.release)).byteCount;
}

/** A camera whose clock was never set writes zeros or blanks. */
function dayOf(exifTime: unknown): string | undefined {
  const day = String(exifTime).slice(0, 10).replaceAll(':', '-');
  const time = Date.parse(day);
  return time > 0 && new Date(time).toISOString().slice(0, 10) === day ? day : undefined;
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
