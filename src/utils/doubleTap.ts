const DOUBLE_TAP_INTERVAL_MS = 400;

/** `previousTapTimeMs` is a value of `performance.now()`. */
export function isDoubleTap(previousTapTimeMs: number): boolean {
  return performance.now() - previousTapTimeMs < DOUBLE_TAP_INTERVAL_MS;
}
