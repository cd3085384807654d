import type { NewPost, Post } from '@nature-guide/contract';
import { expect, type Locator, type Page } from '@playwright/test';
import { makePhoto } from '../../server/src/testing/pictures';
import type { Person } from './fixtures';

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });

export const tab = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('tab', { name, exact: true });

/** The post or comment with this text, on the screen that is showing. */
export const card = (page: Page, text: string | RegExp): Locator =>
  page.getByRole('article').filter({ hasText: text });

export async function waitUntilLive(page: Page): Promise<void> {
  await expect(page.getByText(/^Live · /)).toBeVisible();
}

/** Presses "Continue with Google", and then a link on the local sign-in page. */
export async function continueWithGoogle(page: Page, link: string): Promise<void> {
  const opening = page.waitForEvent('popup');
  await button(page, 'Continue with Google').click();
  const signInWindow = await opening;
  await signInWindow.getByRole('link', { name: link }).click({ noWaitAfter: true });
}

/** Adds photos from the library, in the composer or the Avatar Picker. */
export async function choosePhotos(page: Page, photos: Buffer[]): Promise<void> {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Library').click();
  const files = photos.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await choosing).setFiles(files);
}

/** Posts through the API, with `photoCount` made-up photos. */
export async function publish(author: Person, fields: NewPost, photoCount = 0): Promise<Post> {
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () => makePhoto({ width: 900, height: 600 })),
  );
  const photoUrls = photoCount > 0 ? (await author.upload(...photos)).body.urls : [];
  const { status, body } = await author.post('/posts', { photoUrls, ...fields });
  expect(status).toBe(201);
  return body;
}

/** Lets requests reach the server, and keeps its answers back until the result is called. */
export async function holdAnswers(page: Page, method: string, url: string): Promise<() => void> {
  let release = (): void => {};
  const isDue = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, async (route) => {
    if (route.request().method() !== method) return route.fallback();
    const response = await route.fetch();
    await isDue;
    await route.fulfill({ response });
  });
  return release;
}
