/** From one lift of the finger to the next. Reading a new button and choosing it takes longer. */
const WITHIN_MS = 350;
const WITHIN_POINTS = 30;

export interface TapOnControl {
  /** Tells the control that was tapped from all others. */
  control: string;
  x: number;
  y: number;
  time: number;
}

let lastTap: TapOnControl | null = null;

const follows = (first: TapOnControl, second: TapOnControl): boolean =>
  Math.abs(second.time - first.time) < WITHIN_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < WITHIN_POINTS;

/**
 * False for the second tap of a double tap when it lands on another control than the first did,
 * which the first must have put there. `isRepeat` is the system's own word, where it gives one.
 */
export function acceptTap(
  tap: TapOnControl,
  isRepeat = lastTap !== null && follows(lastTap, tap),
): boolean {
  const isStray = isRepeat && tap.control !== lastTap?.control;
  if (!isStray) lastTap = tap;
  return !isStray;
}
