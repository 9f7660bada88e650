const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_POINTS = 24;

export interface Tap {
  /** In milliseconds, on the touch screen's own clock. */
  time: number;
  x: number;
  y: number;
}

// One for the whole app: by the second tap, another control may have slid under the finger.
let lastTap: Tap | undefined;

/** Notes a tap, and says whether it counts. The second half of a double tap does not. */
export function countsAsTap(tap: Tap): boolean {
  const isSecondHalf =
    lastTap !== undefined &&
    Math.abs(tap.time - lastTap.time) <= DOUBLE_TAP_MS &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) <= DOUBLE_TAP_POINTS;
  if (!isSecondHalf) lastTap = tap;
  return !isSecondHalf;
}
