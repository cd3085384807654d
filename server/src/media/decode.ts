// How uploads and imported pictures are read: as a browser would show them.
import sharp, { type Metadata, type OutputInfo, type Sharp, type SharpOptions } from 'sharp';
import { hasWideColor } from './avif';
import { mendJpeg } from './jpeg';

export interface JpegOptions {
  /** The longest that a side may be, in pixels. */
  edge: number;
  quality: number;
}

export interface Jpeg {
  data: Buffer;
  info: OutputInfo;
}

/** Its message goes after the picture's name. */
export class UnreadablePicture extends Error {}

export const DAMAGED = 'is damaged, and cannot be opened';
const CUT_OFF = 'is damaged: it is cut off before its end. Copy or download it again';
const UNKNOWN_KIND = 'cannot be read as a JPEG, PNG or WebP picture';
export const HEIC = 'is in HEIC format. Save or export it as a JPEG';
const WIDE_COLOR =
  'is an HDR or wide-color AVIF, which would come out washed out. Export it as an sRGB JPEG';

const isJpeg = (file: Buffer): boolean => file[0] === 0xff && file[1] === 0xd8;

/** With no profile, browsers take each ink as the lack of one light. sharp would assume a press. */
async function inksToLight(image: Sharp): Promise<Sharp> {
  const { data: inks, info } = await image
    .pipelineColourspace('cmyk')
    .toColourspace('cmyk')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const light = Buffer.allocUnsafe(width * height * 3);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const paper = 1 - (inks[pixel * 4 + 3] ?? 0) / 255;
    for (let channel = 0; channel < 3; channel++) {
      light[pixel * 3 + channel] = Math.round((255 - (inks[pixel * 4 + channel] ?? 0)) * paper);
    }
  }
  return sharp(light, { raw: { width, height, channels: 3 } });
}

/** sharp writes no metadata unless asked to. */
async function render(
  file: Buffer,
  { format, space, hasProfile }: Metadata,
  { edge, quality }: JpegOptions,
  failOn: SharpOptions['failOn'],
): Promise<Jpeg> {
  const reduced = sharp(file, { autoOrient: true, failOn }).resize(edge, edge, {
    fit: 'inside',
    withoutEnlargement: true,
  });
  const isBareCmyk = format === 'jpeg' && space === 'cmyk' && !hasProfile;
  return (isBareCmyk ? await inksToLight(reduced) : reduced)
    .flatten({ background: '#ffffff' })
    .toColourspace('srgb')
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
}

function refuse(reason: string): never {
  throw new UnreadablePicture(reason);
}

/** Gives the picture upright, in sRGB, on white and with no metadata. */
export async function toPlainJpeg(file: Buffer, options: JpegOptions): Promise<Jpeg> {
  const metadata = await sharp(file, { failOn: 'error' })
    .metadata()
    .catch(() => refuse(isJpeg(file) ? DAMAGED : UNKNOWN_KIND));
  const { format, compression, hasProfile } = metadata;
  if (compression === 'hevc') refuse(HEIC);
  if (compression === 'av1' && !hasProfile && hasWideColor(file)) refuse(WIDE_COLOR);
  if (format === 'jpeg') {
    // Once a file has its end marker, only a warning tells that rows are missing.
    try {
      return await render(mendJpeg(file), metadata, options, 'warning');
    } catch (error) {
      if (/premature end/i.test(String(error))) refuse(CUT_OFF);
    }
  }
  return render(file, metadata, options, 'error').catch(() => refuse(DAMAGED));
}
