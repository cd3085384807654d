import { rm, writeFile } from 'node:fs/promises';
import type { Photo } from '@nature-guide/contract';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { importFixture } from '../server/src/catalog/fixtures';
import { makePhoto } from '../server/src/testing/pictures';
import {
  button,
  card,
  commentBox,
  DAY_MS,
  draftPost,
  expect,
  expectAccessible,
  localPhotoWidths,
  postsOf,
  postText,
  publish,
  test,
  writePost,
  type Person,
} from './support';

async function chooseFiles(page: Page, files: Record<string, Buffer>) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Library').click();
  const named = Object.entries(files).map(([name, buffer]) => ({
    name,
    buffer,
    mimeType: 'application/octet-stream',
  }));
  await (await choosing).setFiles(named);
}

async function choose(page: Page, row: RegExp, search: string, result: RegExp) {
  await button(page, row).click();
  await page.getByRole('textbox', { name: /^Search/ }).fill(search);
  await button(page.getByRole('dialog'), result).click();
}

async function postedPhotos(author: Person): Promise<Photo[]> {
  await expect.poll(() => postsOf(author)).toHaveLength(1);
  return (await postsOf(author))[0].photos;
}

async function expectCorner(author: Person, photo: Photo, colour: number[]) {
  const corner = sharp((await author.get(photo.url)).body).extract({
    left: 2,
    top: 2,
    width: 1,
    height: 1,
  });
  const found = await corner.raw().toBuffer();
  const error = Math.max(...colour.map((channel, index) => Math.abs(channel - found[index])));
  expect(error, `${[...found]} against ${colour}`).toBeLessThan(8);
}

test('a draft survives Back and a reload, and is posted whole', async ({ product, openPhone }) => {
  await product.loadCatalog();
  const rin = await product.signIn('Rin');
  const page = await openPhone(rin);
  await draftPost(page, 'Is this a heron?', [await makePhoto({ width: 300 })]);
  await page.getByRole('switch', { name: /This is a question/ }).click();
  await choose(page, /^Outing/, 'oaks bottom', /Oaks Bottom/);
  await choose(page, /^Species/, 'ARDEA herod', /Great Blue Heron/);
  await button(page, 'Describe photo 1').click();
  await page.getByRole('textbox', { name: 'Photo description' }).fill('A grey bird in reeds');
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(page.getByText('Draft saved')).toBeVisible();

  await page.goBack();
  await page.reload();
  await button(page, 'Post').click();
  await expect(postText(page)).toHaveValue('Is this a heron?');
  await expect.poll(() => localPhotoWidths(page)).toEqual([300]);
  await expectAccessible(page);
  await button(page, 'Post').click();

  await expect
    .poll(() => postsOf(rin))
    .toMatchObject([
      {
        isQuestion: true,
        outing: { title: expect.stringContaining('Oaks Bottom') },
        species: { commonName: 'Great Blue Heron' },
        photos: [{ description: 'A grey bird in reeds' }],
      },
    ]);
  await button(page, 'Post').click();
  await expect(postText(page)).toHaveValue('');
});

test('a comment draft survives leaving the post', async ({ product, openPhone }) => {
  const rin = await product.signIn('Rin');
  const post = await publish(rin, { text: 'Who made these tracks?' });
  const page = await openPhone(rin, { path: `/post/${post.id}` });
  await commentBox(page).fill('Maybe a racc');
  await page.goto('/');
  await page.goto(`/post/${post.id}`);
  await expect(commentBox(page)).toHaveValue('Maybe a racc');
});

test('a link fills in even a retired outing, and never swaps that of an earlier draft', async ({
  product,
  openPhone,
}) => {
  await importFixture(product.context, { outings: { pond: {}, marsh: {} } });
  const outings = { pond: { status: 'retired' }, marsh: {} };
  const { outingIds } = await importFixture(product.context, { outings });
  const composerOf = (slug: string) => `/compose?outingId=${outingIds.get(slug)}`;
  const page = await openPhone(await product.signIn('Rin'), { path: composerOf('pond') });
  await expect(button(page, /^Outing/)).toContainText('pond');
  await postText(page).fill('Turtles on a log');

  await page.goto(composerOf('marsh'));
  await expect(page.getByText('Here is your earlier draft, about pond.')).toBeVisible();
  await expect(button(page, /^Outing/)).toContainText('pond');
  await button(page, 'Move it').click();
  await expect(button(page, /^Outing/)).toContainText('marsh');
  await button(page, /^Outing/).click();
  await button(page, 'No outing').click();
  await postText(page).fill('Elsewhere');
  await expect(button(page, /^Outing/)).toContainText('Optional');

  // The composer's Post button appears where the tab bar's was.
  await button(page, 'Close').click();
  await button(page, 'Post').dblclick({ delay: 60 });
  await button(page, 'Clear draft').click();
  await button(page, 'Clear').click();
  expect((await product.guest.get('/posts')).body.posts).toEqual([]);
});

test('the composer dates a sighting by its photo, makes its offers, and asks for a name', async ({
  product,
  openPhone,
}) => {
  const owl = { commonName: 'Barred Owl', scientificName: 'Strix varia', group: 'bird' };
  await importFixture(product.context, { species: [{ ...owl, sensitive: true }] });
  const rin = await product.signIn('New explorer');
  const page = await openPhone(rin);
  const seenOn = new Date(Date.now() - 20 * DAY_MS).toISOString().slice(0, 10);
  const exif = { IFD2: { DateTimeOriginal: `${seenOn.replaceAll('-', ':')} 23:30:00` } };
  await draftPost(page, 'What owl is this?', [
    await sharp(await makePhoto())
      .withExif(exif)
      .toBuffer(),
  ]);
  await button(page, 'Make it a question').click();
  await button(page, 'Keep the place private').click();
  await expect(page.getByText('can still give the place away')).toBeVisible();
  await choose(page, /^Species/, 'barred', /Barred Owl/);
  await expect(page.getByRole('switch', { name: /Always on for the Barred Owl/ })).toBeDisabled();
  await button(page, 'Post').click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Rin');
  await expectAccessible(page);
  await button(page, 'Save and send').click();
  await expect
    .poll(() => postsOf(rin))
    .toMatchObject([{ seenOn, isQuestion: true, hidePlace: true, author: { displayName: 'Rin' } }]);
});

test('the counter agrees with the server, and an empty post is not sent', async ({
  product,
  openPhone,
}) => {
  const family = '👨‍👩‍👧‍👦';
  const rin = await product.signIn('Rin');
  const page = await openPhone(rin);
  await draftPost(page, '  ');
  await button(page, 'Post').click();
  await expect(page.getByText('A post needs some text.')).toBeVisible();

  await postText(page).fill(family.repeat(1001));
  await expect(page.getByText('1,001 / 1,000')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('at most 1,000');
  await button(page, 'Post').click();
  await expect(page.getByText('A post can have at most 1,000 characters.')).toBeVisible();

  await postText(page).fill(family.repeat(1000));
  await button(page, 'Post').dblclick();
  await expect.poll(() => postsOf(rin)).toMatchObject([{ text: family.repeat(1000) }]);
});

test('photos come out upright, reduced, in true colour and without metadata', async ({
  product,
  openPhone,
}) => {
  const plain = (background: string, width = 200, height = 100) =>
    sharp({ create: { width, height, channels: 4, background } });
  const redBottom = { input: await plain('red', 3000, 500).png().toBuffer(), left: 0, top: 1000 };
  const rin = await product.signIn('Rin');
  const page = await openPhone(rin);
  await draftPost(page, 'Four kinds');
  await chooseFiles(page, {
    'sideways.jpg': await plain('blue', 3000, 1500)
      .composite([redBottom])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 28/1 0/1' } })
      .jpeg()
      .toBuffer(),
    'transparent.txt': await plain('#00000000').png().toBuffer(),
    'wide-gamut': await plain('#20c040').withIccProfile('p3').jpeg().toBuffer(),
    'named-as.png': await plain('#c08020').webp().toBuffer(),
  });
  await expect(page.getByText('4 of 4')).toBeVisible();
  await button(page, 'Post').click();

  const photos = await postedPhotos(rin);
  expect(photos[0]).toMatchObject({ width: 1024, height: 2048 });
  const corners = [
    [255, 0, 0],
    [255, 255, 255],
    [0x20, 0xc0, 0x40],
    [0xc0, 0x80, 0x20],
  ];
  for (const [index, colour] of corners.entries()) await expectCorner(rin, photos[index], colour);
  expect((await sharp((await rin.get(photos[0].url)).body).metadata()).exif).toBeUndefined();
});

test('a panorama posts whole, on a card of ordinary height', async ({ product, openPhone }) => {
  const rin = await product.signIn('Rin');
  const page = await openPhone(rin);
  await writePost(page, 'The whole gorge', [await makePhoto({ width: 12_000, height: 1000 })]);
  expect(await postedPhotos(rin)).toMatchObject([{ width: 2048, height: 171 }]);
  const photo = card(page, 'The whole gorge').getByRole('button', { name: /photo/i });
  await expect.poll(async () => (await photo.boundingBox())?.height).toBeGreaterThan(100);
});

test('files that cannot be used get a clear message, and the rest of the post stays', async ({
  product,
  openPhone,
}) => {
  const photo = await makePhoto({ width: 640, height: 480 });
  const rin = await product.signIn('Rin');
  const page = await openPhone(rin);
  await draftPost(page, 'Still here', [photo]);

  await chooseFiles(page, {
    'notes.jpg': Buffer.from('Dear diary'),
    'IMG_1.jpg': Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'),
    'half.jpg': photo.subarray(0, photo.length / 2),
    'unended.jpg': photo.subarray(0, -2),
  });
  await expect(page.getByText('“half.jpg” is cut off')).toBeVisible();
  await expect(page.getByText('“notes.jpg” is not a photo')).toBeVisible();
  await expect(page.getByText(/“IMG_1.jpg” is a HEIC photo.*Save it as a JPEG/)).toBeVisible();
  await expect(page.getByText('2 of 4')).toBeVisible();

  const huge = test.info().outputPath('huge.jpg');
  await writeFile(huge, Buffer.concat([photo, Buffer.alloc(51 * 1024 * 1024)]));
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Library').click();
  await (await choosing).setFiles(huge);
  await expect(page.getByText('“huge.jpg” is too large')).toBeVisible();
  await rm(huge);

  const frames = await Promise.all(
    ['red', 'blue'].map((background) =>
      sharp({ create: { width: 40, height: 30, channels: 3, background } })
        .png()
        .toBuffer(),
    ),
  );
  const animation = await sharp(frames, { join: { animated: true } })
    .gif()
    .toBuffer();
  await chooseFiles(page, { '3.gif': animation, '4.jpg': photo, '5.jpg': photo });
  await expect(page.getByText('“3.gif” is animated. Only its first frame')).toBeVisible();
  await expect(page.getByText('A post can have at most 4 photos.')).toBeVisible();
  await expect(postText(page)).toHaveValue('Still here');
  await button(page, 'Post').click();
  expect(await postedPhotos(rin)).toHaveLength(4);
});
