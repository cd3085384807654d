// The end of a touch is never reported if its view has gone, so the wait needs a limit.
const LONGEST_WAIT_MS = 10_000;

let waiting: (() => void)[] | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

function fingerDown(): void {
  waiting ??= [];
  clearTimeout(timer);
  timer = setTimeout(fingerUp, LONGEST_WAIT_MS);
}

function fingerUp(): void {
  clearTimeout(timer);
  // A moment later, so that a tap lands on what was under the finger.
  timer = setTimeout(() => {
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
