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

/**
 * False for the second tap of a double tap when it lands on another control than the first did,
 * which the first must have put there. `isSingle` is for a tap that is known to stand alone.
 */
export function acceptTap(tap: TapOnControl, isSingle = false): boolean {
  const isStray =
    !isSingle &&
    lastTap !== null &&
    tap.control !== lastTap.control &&
    Math.abs(tap.time - lastTap.time) < WITHIN_MS &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < WITHIN_POINTS;
  if (!isStray) lastTap = tap;
  return !isStray;
}
