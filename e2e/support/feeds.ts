import type { Post } from '@nature-guide/contract';
import { LIMITS } from '@nature-guide/contract';
import { expect, type Page } from '@playwright/test';
import type { Product } from './fixtures';
import { publish } from './steps';

/** Posts "Sighting 1." to "Sighting N.", oldest first, by enough people to stay within the hourly limit. */
export async function fillStream(product: Product, count: number, first = 1): Promise<Post[]> {
  const posts: Post[] = [];
  while (posts.length < count) {
    const author = await product.signIn(`Sample walker ${first + posts.length}`);
    for (let made = 0; made < LIMITS.postsPerHour && posts.length < count; made++) {
      const number = first + posts.length;
      posts.push(
        await publish(author, { text: `Sighting ${number}.`, isQuestion: number % 2 === 0 }),
      );
    }
  }
  return posts;
}

/** The sightings on screen from top to bottom, each as its number and its distance from the top. */
export function sightingsOnScreen(page: Page): Promise<[number, number][]> {
  return page.getByRole('article').evaluateAll((cards) =>
    cards
      .map((card): [number, number] => [
        Number(/Sighting (\d+)\./.exec(card.textContent)?.[1]),
        Math.round(card.getBoundingClientRect().top),
      ])
      .filter(([, top]) => top > 100 && top < 780)
      .sort((one, other) => one[1] - other[1]),
  );
}

/** Scrolls with the wheel, and gives what is on screen once that has stopped moving. */
export async function scrollBy(page: Page, distance: number): Promise<[number, number][]> {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, distance);
  let seen: [number, number][] = [];
  await expect(async () => {
    const before = seen;
    seen = await sightingsOnScreen(page);
    expect(seen).not.toEqual([]);
    expect(seen).toEqual(before);
  }).toPass({ intervals: [150] });
  return seen;
}

/** Puts fingers on the screen and moves or lifts them, which Playwright's own `tap` cannot. */
export async function fingers(
  page: Page,
): Promise<
  (type: 'touchStart' | 'touchMove' | 'touchEnd', ...points: [number, number][]) => Promise<unknown>
> {
  const devtools = await page.context().newCDPSession(page);
  return (type, ...points) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    });
}
