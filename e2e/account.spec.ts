import type { Page } from '@playwright/test';
import { importFixture } from '../server/src/catalog/fixtures';
import { makePhoto } from '../server/src/testing/pictures';
import {
  button,
  card,
  choosePhotos,
  commentBox,
  continueWithGoogle,
  draftPost,
  expect,
  fillStream,
  postText,
  publish,
  scrollBy,
  sightingsOnScreen,
  tab,
  test,
  waitUntilLive,
} from './support';

/** All that the app keeps in the browser, and all that its screens hold, the covered ones too. */
async function everythingOn(page: Page): Promise<string> {
  const typed = await page
    .locator('input, textarea')
    .evaluateAll((fields) => fields.map((field) => (field as HTMLInputElement).value));
  const stored = await page.context().storageState({ indexedDB: true });
  return JSON.stringify([stored, typed, await page.locator('body').innerHTML()]);
}

test('after using every screen and signing out, nothing of the account is left', async ({
  product,
  openPhone,
}) => {
  await importFixture(product.context, {
    species: [{ commonName: 'Mallard', scientificName: 'Anas platyrhynchos', group: 'bird' }],
    outings: { pond: { title: 'Pond walk', species: ['Mallard'] } },
  });
  const quill = await product.signIn('Quill', { sub: 'sample-explorer', role: 'moderator' });
  const other = await product.signIn('Sample author');
  const [{ id: speciesTagId }] = (await quill.get('/species?q=Mallard')).body.species;
  const newt = await publish(quill, { text: 'My secret newt', speciesTagId }, 1);
  await other.post('/comments', { postId: newt.id, text: 'A secret reply' });
  const page = await openPhone('newcomer');
  const back = () => button(page, 'Back').click();
  await continueWithGoogle(page, 'Sample explorer');

  await page.getByRole('link', { name: /^Pond walk/ }).click();
  await button(page, 'Mark as taken').click();
  await button(page, /Mallard/).click();
  await card(page, 'My secret newt').getByText('Quill').click();
  await expect(page.getByRole('heading', { name: 'Quill' })).toBeVisible();
  await back();
  await expect(page).toHaveURL(/sightings/);
  await back();
  await button(page, 'Start').click();
  await page.getByRole('link', { name: 'Details and directions' }).click();
  await back();
  await button(page, 'Next').click();
  await button(page, 'Leave Guided Mode').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await back();
  await button(page, 'Filters').click();
  await page.getByText('Paddling').click();
  await button(page, 'Done').click();
  await page.getByRole('textbox', { name: 'Search outings' }).fill('secret search');

  await tab(page, /^Stream/).click();
  await button(card(page, 'My secret newt'), /^Like/).click();
  await draftPost(page, 'A secret draft', [await makePhoto()]);
  await button(page, 'Close').click();
  await tab(page, 'Questions').click();
  await button(page, 'Search').click();
  await page.getByRole('textbox', { name: 'Search posts and species' }).fill('secret words');
  await button(page, 'Replies, 1 unread').click();
  await page.getByRole('link', { name: /A secret reply/ }).click();
  await commentBox(page).fill('A secret comment');
  await back();
  await expect(page).toHaveURL('/inbox');
  await back();
  await other.post('/comments', { postId: newt.id, text: 'Another secret reply' });
  await expect(tab(page, 'Stream, 1 unread')).toBeVisible();

  await tab(page, /^Profile/).click();
  await tab(page, 'My posts').click();
  await button(page, 'My year: 1 species').click();
  await expect(page.getByRole('link', { name: /^Mallard, first seen/ })).toBeVisible();
  await back();
  await page.route('**/posts', (route) => route.abort());
  await button(page, 'Post menu').click();
  await button(page, 'Edit post').click();
  await postText(page).fill('A secret edit');
  await button(page, 'Save').click();
  await button(page, 'Edit profile').click();
  await button(page, 'Use my photo').click();
  await choosePhotos(page, [await makePhoto()]);
  await expect(page.locator('img[src^="blob:"]')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, /^Moderation/).click();
  await tab(page, 'People').click();
  await page.getByRole('textbox', { name: 'Search people' }).fill('secret person');
  await back();
  await button(page, 'Settings').click();
  await button(page, 'Blocked people').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await back();

  const { token } = await page.evaluate(() => JSON.parse(localStorage.session).state);
  const photoName = '\\d{13}-[\\w-]{10}\\.jpg';
  const traces = [
    quill.id,
    'Quill',
    'secret',
    'Remove filter',
    '1 unread',
    '/walks',
    'year-list',
    'secret edit',
    'secret words',
    photoName,
  ];
  const tracesFound = async () => {
    const everything = await everythingOn(page);
    return traces.filter((trace) => new RegExp(trace).test(everything));
  };
  expect(await tracesFound()).toEqual(traces);

  // The guest is kept from the public stream, so any post that shows is a leftover.
  await page.route('**/posts?*', (route) => route.abort());
  await button(page, 'Sign out').click();
  await button(page, 'Discard and sign out').click();
  await expect(page.getByRole('heading', { name: 'Start your field journal' })).toBeVisible();
  await expect.poll(tracesFound).toEqual([]);
  await expect.poll(() => everythingOn(page)).not.toContain(token);

  await tab(page, 'Explore').click();
  await expect(page.getByRole('link', { name: /^Pond walk/ })).toBeVisible();
  await tab(page, 'Stream').click();
  await expect(tab(page, 'All')).toHaveAttribute('aria-selected', 'true');
  expect(await tracesFound()).toEqual([]);
});

test('a guest who signs in keeps their place in the stream, and sees their own likes', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin', { sub: 'sample-explorer' });
  for (const { id } of await fillStream(product, 12)) {
    await rin.post(`/posts/${id}/like`, { liked: true });
  }
  const page = await openPhone('guest');
  await waitUntilLive(page);
  const place = await scrollBy(page, 600);
  await button(page, 'Replies').click();
  await continueWithGoogle(page, 'Sample explorer');
  await button(page, 'Back').click();

  const like = button(card(page, `Sighting ${place[0]?.[0]}.`), /^Like/);
  await expect(like).toHaveAttribute('aria-pressed', 'true');
  expect(await sightingsOnScreen(page)).toEqual(place);
});
