import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../http/limits';
import { sweep } from '../sweep';
import { filesOf, filesUnder, post, uploadPhoto } from '../testing/actions';
import { colorAt, near } from '../testing/colors';
import { ENGINES } from '../testing/databases';
import { makePhoto } from '../testing/pictures';
import { useServer } from '../testing/use-server';
import { withPhotoFilesKept } from './holds';

const HEIC = Buffer.concat([
  Buffer.from([0, 0, 0, 24]),
  Buffer.from('ftypheic\0\0\0\0mif1heic'),
  Buffer.alloc(200),
]);

describe('converting photos', () => {
  const server = useServer('sqlite');
  const convert = async (file: Buffer) => {
    const rin = await server.signIn();
    const [photo] = (await post(rin, { photoUrls: (await rin.upload(file)).body.urls })).photos;
    const sizes = [];
    for (const url of [photo.url, photo.cardUrl, photo.thumbUrl])
      sizes.push((await server.guest.get(url)).body);
    return { photo, sizes };
  };

  // Where the stored picture's top left corner belongs once it is upright.
  it.each([
    [1, 120, 80, 5, 5],
    [2, 120, 80, 114, 5],
    [3, 120, 80, 114, 74],
    [4, 120, 80, 5, 74],
    [5, 80, 120, 5, 5],
    [6, 80, 120, 74, 5],
    [7, 80, 120, 74, 114],
    [8, 80, 120, 5, 114],
  ])('turns orientation %i upright', async (orientation, width, height, left, top) => {
    const corner = {
      input: await makePhoto({ width: 32, height: 32, color: '#f00' }),
      left: 0,
      top: 0,
    };
    const marked = sharp(await makePhoto({ width: 120, height: 80 })).composite([corner]);
    const { photo, sizes } = await convert(
      await marked.withMetadata({ orientation }).jpeg().toBuffer(),
    );
    expect(photo).toMatchObject({ width, height });
    for (const size of sizes) expect(await colorAt(size, left, top)).toEqual(near(255, 0, 0));
  });

  it.each(['jpeg', 'png', 'webp'] as const)(
    'keeps no metadata of a %s in any size',
    async (format) => {
      const tagged = await sharp(await makePhoto())
        .withExif({
          IFD0: { Artist: 'Somebody' },
          IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 30/1 0/1' },
        })
        .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Somebody</x:xmpmeta>')
        .toFormat(format)
        .toBuffer();
      expect((await sharp(tagged).metadata()).exif).toBeDefined();
      for (const size of (await convert(tagged)).sizes) {
        const { exif, xmp, iptc, icc } = await sharp(size).metadata();
        expect([exif, xmp, iptc, icc, size.includes('Somebody')]).toEqual([
          undefined,
          undefined,
          undefined,
          undefined,
          false,
        ]);
      }
    },
  );

  it.each([
    ['Display P3', (image) => image.withIccProfile('p3').jpeg({ quality: 100 }), [220, 40, 30]],
    ['16 bits', (image) => image.toColourspace('rgb16').png(), [220, 40, 30]],
    ['a progressive scan', (image) => image.jpeg({ progressive: true }), [220, 40, 30]],
    ['one channel', (image) => image.toColourspace('b-w').jpeg(), [113, 113, 113]],
    ['transparency', (image) => image.ensureAlpha(0).png(), [255, 255, 255]],
    [
      'grey transparency',
      (image) => image.ensureAlpha(0).toColourspace('b-w').png(),
      [255, 255, 255],
    ],
  ])('gives true colour for %s', async (_kind, encode, color) => {
    const { photo, sizes } = await convert(
      await encode(sharp(await makePhoto({ color: '#dc281e', format: 'png' }))).toBuffer(),
    );
    for (const size of sizes) expect(await colorAt(size)).toEqual(near(...color));
    expect([...Buffer.from(photo.color.slice(1), 'hex')]).toEqual(near(...color));
  });

  it.each([
    [4000, 3000, ['2048x1536', '1019x764', '560x420']],
    [12_000, 1000, ['2048x171', '2048x171', '1679x140']],
    [1, 5000, ['1x2048', '1x2048', '1x2048']],
    [150, 100, ['150x100', '150x100', '150x100']],
  ])('reduces %i by %i without cropping or enlarging', async (width, height, expected) => {
    const { sizes } = await convert(await makePhoto({ width, height }));
    const found = await Promise.all(sizes.map((size) => sharp(size).metadata()));
    expect(found.map((size) => `${size.width}x${size.height}`)).toEqual(expected);
  });

  it('refuses a bad file by its bytes, names the cause, and keeps none of the upload', async () => {
    const rin = await server.signIn();
    const good = await makePhoto();
    const noisy = await sharp({
      create: {
        width: 400,
        height: 400,
        channels: 3,
        background: '#000',
        noise: { type: 'gaussian', mean: 128, sigma: 30 },
      },
    })
      .jpeg()
      .toBuffer();
    const padded = (bytes: number) => Buffer.concat([good], bytes);
    const before = await filesUnder(server.context.settings.dataDir);
    for (const [files, status, message] of [
      [[good, Buffer.from('Not a picture')], 415, /not a JPEG, PNG or WebP/],
      [[Buffer.alloc(0)], 415, /not a JPEG, PNG or WebP/],
      [
        [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
        415,
        /not a JPEG/,
      ],
      [[HEIC], 415, /HEIC.*JPEG/],
      [[good, noisy.subarray(0, noisy.length / 2)], 422, /damaged/],
      [[good.subarray(0, 20)], 422, /damaged/],
      [[good, padded(5 * 1024 * 1024 + 1)], 413, /at most 5 MB/],
      [[padded(30 * 1024 * 1024)], 413, /at most 5 MB/],
      [[await makePhoto({ width: 6000, height: 5000 })], 413, /25 megapixels/],
      [
        [
          await sharp(await makePhoto({ width: 3000, height: 2000 }))
            .png({ progressive: true })
            .toBuffer(),
        ],
        413,
        / 5 megapixels/,
      ],
      [[await makePhoto({ width: 4000, height: 4000, format: 'png' })], 413, /13 megapixels/],
      [[await makePhoto({ width: 20_001, height: 1 })], 413, /20,000 pixels/],
      [Array(5).fill(good), 413, /at most 4 photos/],
      [[], 400, /named "photos"/],
    ]) {
      expect(await rin.upload(...files)).toMatchObject({
        status,
        body: { message: expect.stringMatching(message) },
      });
    }
    expect(await filesUnder(server.context.settings.dataDir)).toEqual(before);
    expect((await rin.upload(good, good, good, padded(5 * 1024 * 1024))).body.urls).toHaveLength(4);
  });

  it('refuses a body that is not photo parts', async () => {
    const rin = await server.signIn();
    const [misnamed, text] = [new FormData(), new FormData()];
    misnamed.append('picture', new Blob([await makePhoto()]), 'a.jpg');
    text.append('photos', 'text');
    const cutShort =
      '--x\r\nContent-Disposition: form-data; name="photos"; filename="a"\r\n\r\nabc';
    for (const [body, headers] of [
      [misnamed],
      [text],
      [{ photos: [] }],
      [undefined],
      ['--x', { 'content-type': 'multipart/form-data' }],
      [cutShort, { 'content-type': 'multipart/form-data; boundary=x' }],
    ]) {
      expect((await rin.post('/media', body, headers)).status).toBe(400);
    }
  });
});

describe.each(ENGINES)('keeping photos on %s', (engine) => {
  const server = useServer(engine);

  it('sweeps an unused upload after a day, and asks for it again', async () => {
    const rin = await server.signIn();
    const [unused, used] = [await uploadPhoto(rin), await uploadPhoto(rin)];
    await post(rin, { photoUrls: [used] });
    await sweep(server.context, Date.now() + DAY_MS / 2);
    expect((await server.guest.get(unused)).headers.get('content-type')).toBe('image/jpeg');
    await sweep(server.context, Date.now() + DAY_MS + 1);
    expect(await filesOf(server, unused)).toEqual([]);
    expect(await filesOf(server, used)).toHaveLength(3);
    expect(
      (await rin.post('/posts', { text: 'Hi', photoUrls: [unused] })).body.missingPhotoUrls,
    ).toEqual([unused]);
  });

  it('sweeps an upload that a crash left half received, but not one under way', async () => {
    const incoming = join(server.context.settings.dataDir, 'incoming');
    for (const name of ['crashed', 'current']) {
      await mkdir(join(incoming, name), { recursive: true });
      await writeFile(join(incoming, name, name), 'part');
    }
    await utimes(join(incoming, 'crashed'), 0, 0);
    await sweep(server.context);
    expect(await filesUnder(incoming)).toEqual(['current']);
  });

  it("keeps a deleted photo's files while a backup holds them, without serving them", async () => {
    const rin = await server.signIn();
    const url = await uploadPhoto(rin);
    const { id } = await post(rin, { photoUrls: [url] });
    await withPhotoFilesKept(server.context, async () => {
      await rin.delete(`/posts/${id}`);
      await sweep(server.context);
      expect(await filesOf(server, url)).toHaveLength(3);
      expect((await rin.get(url)).status).toBe(404);
    });
    await sweep(server.context);
    expect(await filesOf(server, url)).toEqual([]);
  });
});
