import { rm, writeFile } from 'node:fs/promises';
import type { Photo } from '@nature-guide/contract';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { makePhoto } from '../server/src/testing/pictures';
import {
  button,
  card,
  commentBox,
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

test('a link fills the outing in, and it can be taken out again', async ({
  product,
  openPhone,
}) => {
  await product.loadCatalog();
  const [outing] = (await product.guest.get('/outings')).body.outings;
  const page = await openPhone(await product.signIn('Rin'), {
    path: `/compose?outingId=${outing.id}`,
  });
  await expect(button(page, /^Outing/)).toContainText(outing.title);
  await button(page, /^Outing/).click();
  await button(page, 'No outing').click();
  await postText(page).fill('Elsewhere');
  await expect(button(page, /^Outing/)).toContainText('Optional');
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
  const photo = await makePhoto();
  const rin = await product.signIn('Rin');
  const page = await openPhone(rin);
  await draftPost(page, 'Still here', [photo]);

  await chooseFiles(page, {
    'notes.jpg': Buffer.from('Dear diary'),
    'IMG_1.jpg': Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'),
    'good.jpg': photo,
  });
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

  await chooseFiles(page, { '3.jpg': photo, '4.jpg': photo, '5.jpg': photo });
  await expect(page.getByText('A post can have at most 4 photos.')).toBeVisible();
  await expect(postText(page)).toHaveValue('Still here');
  await button(page, 'Post').click();
  expect(await postedPhotos(rin)).toHaveLength(4);
});
