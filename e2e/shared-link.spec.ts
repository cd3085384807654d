import type { Page } from '@playwright/test';
import { comment, publishCatalog } from '../server/src/testing/actions';
import {
  button,
  expect,
  expectAccessible,
  fastForwardUntil,
  publish,
  test,
  type OpenPhone,
} from './support';

/** Opens a link with the app's script held back, until `loadApp` is called. */
async function openSlowly(openPhone: OpenPhone, path: string) {
  let loadApp = (): void => {};
  const isDue = new Promise<void>((resolve) => (loadApp = resolve));
  const page = await openPhone('newcomer', { path: '/health', hasFakeClock: true });
  await page.route('**/entry-*.js', (route) => isDue.then(() => route.fallback()));
  await page.goto(path, { waitUntil: 'commit' });
  await expect(page.locator('#first-page')).toBeVisible();
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  return { page, loadApp };
}

/** Where each of these texts starts, and then the picture's box. */
async function placesOf(page: Page, texts: string[]) {
  const boxOf = (text: string) => page.getByText(text, { exact: true }).first().boundingBox();
  const starts = (await Promise.all(texts.map(boxOf))).map((box) => [box.x, box.y]);
  const picture = await page.locator('[src*="/media/"], [src*="/catalog/"]').first().boundingBox();
  return [...starts, Object.values(picture)].map((numbers) => numbers.map(Math.round));
}

test('a shared question can be read before the app loads, and stays put when it does', async ({
  product,
  openPhone,
}) => {
  const { outingId, fungusId } = await publishCatalog(product);
  const text = 'What are these?';
  const rin = await product.signIn('Rin');
  const question = await publish(rin, { text, isQuestion: true, outingId }, 1);
  const answer = 'They turn to ink within a day. '.repeat(16).trim();
  const expert = await product.signIn('Mara', { role: 'naturalist' });
  await comment(expert, question, { text: answer, speciesTagId: fungusId });

  const { page, loadApp } = await openSlowly(openPhone, `/post/${question.id}`);
  await expectAccessible(page);
  await page.locator('.scroller').evaluate((scroller) => scroller.scrollTo(0, 80));
  const texts = ['Question', text, 'pond', 'Shaggy Mane', answer];
  const before = await placesOf(page, texts);

  loadApp();
  await expect(button(page, 'Post menu')).toBeAttached();
  await expect(page.locator('#first-page, [data-pictures]')).toHaveCount(0);
  expect(await placesOf(page, texts)).toEqual(before);
});

test('a shared outing does the same, and stays while the signal is gone', async ({
  product,
  openPhone,
}) => {
  const { outingId } = await publishCatalog(product);
  const { page, loadApp } = await openSlowly(openPhone, `/outing/${outingId}`);
  const texts = ['Outing', 'pond', 'By Sample author', 'A short walk to a pond.'];
  const before = await placesOf(page, texts);

  await page.route(/\/outings/, (route) => route.abort());
  loadApp();
  await fastForwardUntil(page, button(page, 'Try again'));
  await expect(page.locator('#first-page')).toBeVisible();
  await page.unroute(/\/outings/);
  await fastForwardUntil(page, button(page, 'Start'));
  await expect(page.locator('#first-page, [data-pictures]')).toHaveCount(0);
  expect(await placesOf(page, texts)).toEqual(before);
});
