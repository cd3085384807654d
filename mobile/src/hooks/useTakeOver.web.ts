import { useLayoutEffect } from 'react';
import { isTemporary } from '@/lib/api/client';

/** Long enough for the app's own pictures to load from the cache and fade in underneath. */
const PICTURES_STAY = { delay: 600, duration: 150 };

const findFirstPage = (): HTMLElement | null => document.getElementById('first-page');

function findScroller(): Element | undefined {
  return document
    .elementsFromPoint(innerWidth / 2, innerHeight / 2)
    .find((element) => getComputedStyle(element).overflowY === 'auto');
}

/** Carries the reader's place over to the app's screen, which lies exactly under the page. */
function takeOver(page: HTMLElement): void {
  const scrollTop = page.querySelector('.scroller')?.scrollTop ?? 0;
  const pictures = page.querySelector<HTMLElement>('[data-pictures]');
  const place = pictures?.getBoundingClientRect();
  page.remove();
  const scroller = page.dataset.path && findScroller();
  if (!scroller) return;
  scroller.scrollTop = scrollTop;
  if (!pictures || !place) return;
  const origin = scroller.getBoundingClientRect();
  Object.assign(pictures.style, {
    position: 'absolute',
    top: `${place.top - origin.top + scrollTop}px`,
    left: `${place.left - origin.left}px`,
    width: `${place.width}px`,
  });
  pictures.inert = true;
  scroller.append(pictures);
  pictures.animate({ opacity: 0 }, PICTURES_STAY).onfinish = () => pictures.remove();
}

/**
 * Removes the page that the server sent, in the same frame in which the app first shows the same.
 * If the signal goes before that, the page stays to be read while the app tries again.
 */
export function useTakeOver(isDrawn: boolean, error?: unknown): void {
  const isDue = isDrawn || (Boolean(error) && !isTemporary(error));
  useLayoutEffect(() => {
    const page = isDue && findFirstPage();
    if (page) takeOver(page);
  }, [isDue]);
}

/** True when that page shows the post or outing at this path, and so waits for its screen. */
export const firstPageHolds = (path: string): boolean => findFirstPage()?.dataset.path === path;
