// Renders the SVG sources in this folder to the files that the app, catalog and demo ship.
// `npx tsx art/render.ts` renders all; `npx tsx art/render.ts heron outings/` only matching paths.
import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

interface Picture {
  /** Relative to this folder. */
  source: string;
  /** Relative to the repository. */
  output: string;
  /** Renders only this part of the drawing. */
  viewBox?: string;
  encode: (image: Sharp) => Sharp;
}

const artFolder = import.meta.dirname;
/** Drawn at twice the size and scaled down, so that filtered edges come out smooth. */
const OVERSAMPLING = 2;
const SVG_DENSITY = 72;

const jpeg = (image: Sharp): Sharp => image.jpeg({ quality: 76, mozjpeg: true });
const webp = (image: Sharp): Sharp => image.webp({ quality: 76, effort: 6, smartSubsample: true });
const png = (image: Sharp): Sharp => image.png({ compressionLevel: 9 });
// The App Store refuses an icon that has an alpha channel.
const opaquePng = (image: Sharp): Sharp => png(image.removeAlpha());

async function svgNames(folder: string): Promise<string[]> {
  const files = await readdir(path.join(artFolder, folder));
  return files.filter((file) => file.endsWith('.svg')).map((file) => path.basename(file, '.svg'));
}

async function picturesIn(
  folder: string,
  outputFolder: string,
  extension: string,
  encode: Picture['encode'],
): Promise<Picture[]> {
  return (await svgNames(folder)).map((name) => ({
    source: `${folder}/${name}.svg`,
    output: `${outputFolder}/${name}.${extension}`,
    encode,
  }));
}

/** sharp follows no links between files, so the shared parts are copied into the drawing. */
function withParts(drawing: string, parts: string): string {
  return drawing
    .replace(/<\/svg>\s*$/, () => `<defs>${parts}</defs></svg>`)
    .replaceAll(/(?:\.\.\/parts\/)?[\w-]+\.svg#/g, '#');
}

async function render({ source, output, viewBox, encode }: Picture, parts: string): Promise<void> {
  const whole = withParts(await readFile(path.join(artFolder, source), 'utf8'), parts);
  const svg = Buffer.from(
    viewBox ? whole.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`) : whole,
  );
  const { width } = await sharp(svg).metadata();
  const target = path.join(artFolder, '..', output);
  await mkdir(path.dirname(target), { recursive: true });
  const image = sharp(svg, { density: SVG_DENSITY * OVERSAMPLING }).resize(width);
  const { size } = await encode(image).toFile(target);
  console.log(`${output} ${Math.round(size / 1024)} KB`);
}

const pictures: Picture[] = [
  ...(await picturesIn('critters', 'mobile/assets/critters', 'webp', webp)),
  ...(await picturesIn('outings', 'catalog/outings', 'jpg', jpeg)),
  ...(await picturesIn('sample-photos', 'server/sample-photos', 'jpg', jpeg)),
  {
    source: 'sample-photos/osprey.svg',
    output: 'server/sample-photos/osprey-head.jpg',
    viewBox: '470 95 345 230',
    encode: jpeg,
  },
  { source: 'brand/welcome.svg', output: 'mobile/assets/welcome.webp', encode: webp },
  { source: 'brand/icon.svg', output: 'mobile/assets/icon.png', encode: opaquePng },
  ...[192, 512].map((size) => ({
    source: 'brand/icon.svg',
    output: `mobile/public/icon-${size}.png`,
    encode: (image: Sharp) => image.resize(size).png({ palette: true }),
  })),
  { source: 'brand/adaptive-icon.svg', output: 'mobile/assets/adaptive-icon.png', encode: png },
  { source: 'brand/splash.svg', output: 'mobile/assets/splash.png', encode: png },
  {
    source: 'brand/notification-icon.svg',
    output: 'mobile/assets/notification-icon.png',
    encode: png,
  },
  { source: 'brand/favicon.svg', output: 'mobile/assets/favicon.png', encode: png },
];

const filters = process.argv.slice(2);
const chosen = pictures.filter(
  ({ source }) => filters.length === 0 || filters.some((filter) => source.includes(filter)),
);
if (chosen.length === 0) throw new Error(`No drawing's path contains ${filters.join(' or ')}.`);

const partFiles = await Promise.all(
  (await svgNames('parts')).map((name) =>
    readFile(path.join(artFolder, 'parts', `${name}.svg`), 'utf8'),
  ),
);
for (const picture of chosen) await render(picture, partFiles.join(''));
