// A touch that ends on a view that has meanwhile gone is never reported.
const LONGEST_REST_MS = 10_000;

let waiting: (() => void)[] | null = null;
let restTimer: ReturnType<typeof setTimeout> | undefined;

function fingerDown(): void {
  waiting ??= [];
  clearTimeout(restTimer);
  restTimer = setTimeout(fingerUp, LONGEST_REST_MS);
}

function fingerUp(): void {
  clearTimeout(restTimer);
  // A moment later, so that a tap lands on what was under the finger.
  restTimer = setTimeout(() => {
    const steps = waiting ?? [];
    waiting = null;
    for (const step of steps) step();
  }, 50);
}

/** Runs a step that may move things on screen: now, or when the finger lifts. */
export function afterTouch(step: () => void): void {
  if (waiting) waiting.push(step);
  else step();
}

export const TOUCH_WATCHERS = {
  onTouchStart: fingerDown,
  onTouchMove: fingerDown,
  onTouchEnd: fingerUp,
  onTouchCancel: fingerUp,
};

/** Android cancels the touch when a list starts to scroll, so lists report their drags. */
export const DRAG_WATCHERS = { onScrollBeginDrag: fingerDown, onScrollEndDrag: fingerUp };
