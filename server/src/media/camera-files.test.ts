import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { importFixture } from '../catalog/fixtures';
import { colorAt, near } from '../testing/colors';
import { useServer } from '../testing/use-server';

const server = useServer('sqlite');
const END_MARKER = Buffer.of(0xff, 0xd9);

const plain = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#b4503c' } });
const heron = (progressive = false) =>
  sharp('server/sample-photos/heron.jpg').resize(240).jpeg({ progressive }).toBuffer();
const withoutEnd = (jpeg) => jpeg.subarray(0, -END_MARKER.length);

function withSamsungHeader(jpeg) {
  const scan = jpeg.indexOf(Buffer.of(0xff, 0xda)) + 2;
  const end = scan + jpeg.readUInt16BE(scan);
  return Buffer.from(jpeg).fill(0, end - 3, end);
}

async function uploaded(file) {
  const { body } = await (await server.signIn()).upload(file);
  if (!body.urls) throw new Error(body.message);
  return (await server.guest.get(body.urls[0])).body;
}

async function imported(file) {
  const slug = randomUUID();
  const { outingIds } = await importFixture(server.context, {
    outings: { [slug]: {} },
    files: { 'outings/cover.jpg': file },
  });
  const { coverUrl } = (await server.guest.get(`/outings/${outingIds.get(slug)}`)).body;
  return (await server.guest.get(coverUrl)).body;
}

describe.each([
  ['uploaded', uploaded],
  ['imported', imported],
])('a JPEG that is %s', (_way, stored) => {
  it.each([
    ["Samsung's scan header", false, withSamsungHeader],
    ['no end marker', false, withoutEnd],
    ['both', false, (jpeg) => withoutEnd(withSamsungHeader(jpeg))],
    ['a progressive scan and no end marker', true, withoutEnd],
    ['a video after it', false, (jpeg) => Buffer.concat([jpeg, Buffer.alloc(999, 'ftypmp42')])],
  ])('with %s gives the same picture as a clean one', async (_slip, progressive, spoil) => {
    const clean = await heron(progressive);
    expect((await stored(spoil(clean))).equals(await stored(clean))).toBe(true);
  });

  it.each([false, true])('is refused when cut off (progressive: %s)', async (progressive) => {
    const whole = await heron(progressive);
    const start = whole.subarray(0, whole.length - 200);
    for (const file of [start, Buffer.concat([start, END_MARKER])]) {
      await expect(stored(file)).rejects.toThrow('cut off');
    }
  });

  it('may be a progressive panorama', async () => {
    const panorama = plain(4096, 2048).jpeg({ progressive: true, chromaSubsampling: '4:4:4' });
    expect(await colorAt(await stored(await panorama.toBuffer()))).toEqual(near(180, 80, 60));
  });

  it('in CMYK goes by its profile, or with none looks as it does in a browser', async () => {
    const tagged = await plain(64, 48).withIccProfile('cmyk').jpeg().toBuffer();
    const [red, green, blue] = await sharp(tagged).raw().toBuffer();
    expect(await colorAt(await stored(tagged))).toEqual(near(red, green, blue));

    const bare = await plain(64, 48).toColourspace('cmyk').jpeg().toBuffer();
    const inks = sharp(bare).pipelineColourspace('cmyk').toColourspace('cmyk');
    const [cyan, magenta, yellow, black] = await inks.raw().toBuffer();
    const light = [cyan, magenta, yellow].map((ink) => ((255 - ink) * (255 - black)) / 255);
    expect(await colorAt(await stored(bare))).toEqual(near(...light));
  });
});

it.each([
  ['4:4:4', 3000, '8.5 megapixels'],
  ['4:2:0', 3700, '13 megapixels'],
])('bounds a progressive %s upload by its header', async (chromaSubsampling, side, limit) => {
  const jpeg = await plain(16, 16).jpeg({ progressive: true, chromaSubsampling }).toBuffer();
  const frame = jpeg.indexOf(Buffer.of(0xff, 0xc2));
  for (const offset of [5, 7]) jpeg.writeUInt16BE(side, frame + offset);
  await expect(uploaded(jpeg)).rejects.toThrow(limit);
});

it('refuses an HDR AVIF cover by that name, and takes an ordinary one', async () => {
  const avif = await plain(16, 16).withIccProfile('srgb').avif({ effort: 0 }).toBuffer();
  expect(await colorAt(await imported(avif))).toEqual(near(180, 80, 60));
  // Its profile becomes the codes of BT.2020 and PQ.
  avif.write('nclx\0\x09\0\x10\0\x09\x80', avif.indexOf('colr') + 4, 'latin1');
  await expect(imported(avif)).rejects.toThrow(/HDR.*sRGB JPEG/);
});
