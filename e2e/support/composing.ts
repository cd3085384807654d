import type { Post } from '@nature-guide/contract';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Person } from './fixtures';
import { button, choosePhotos } from './steps';

export const postText = (page: Page): Locator => page.getByRole('textbox', { name: 'Post text' });

export const commentBox = (page: Page): Locator => page.getByRole('textbox', { name: 'Comment' });

export const unsentPost = (page: Page): Locator =>
  page.getByRole('article', { name: 'Unsent post' });

export async function postsOf(author: Person): Promise<Post[]> {
  return (await author.get('/posts?filter=mine')).body.posts;
}

/** Opens the composer from the stream and fills it in. */
export async function draftPost(page: Page, text: string, photos: Buffer[] = []): Promise<void> {
  await button(page, 'Post').click();
  await postText(page).fill(text);
  if (photos.length === 0) return;
  await choosePhotos(page, photos);
  await expect(page.getByText(`${photos.length} of 4`)).toBeVisible();
}

export async function writePost(page: Page, text: string, photos: Buffer[] = []): Promise<void> {
  await draftPost(page, text, photos);
  await button(page, 'Post').click();
  await expect(postText(page)).toBeHidden();
}

/** The widths of the photos from the device that have loaded within an element. */
export function localPhotoWidths(within: Page | Locator): Promise<number[]> {
  return within
    .locator('img[src^="blob:"]')
    .evaluateAll((images) => images.map((image) => (image as HTMLImageElement).naturalWidth));
}

/** Keeps picked photos from being read, as a large one on a slow phone is, until the result is called. */
export async function holdPhotos(page: Page): Promise<() => Promise<void>> {
  const release = await page.evaluateHandle(() => {
    const read = Blob.prototype.arrayBuffer;
    let letGo = (): void => {};
    const isDue = new Promise<void>((resolve) => (letGo = resolve));
    Blob.prototype.arrayBuffer = function () {
      return isDue.then(() => read.call(this));
    };
    return letGo;
  });
  return () => release.evaluate((letGo) => letGo());
}
