export interface Throttle {
  /** Runs the callback `delayMs` after the first request since its last run. */
  schedule: () => void;
  /** Runs a scheduled callback now. */
  flush: () => void;
  cancel: () => void;
}

export function createThrottle(
  callback: () => void,
  delayMs: number,
): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function flush(): void {
    if (timer !== undefined) {
      cancel();
      callback();
    }
  }

  function schedule(): void {
    timer ??= setTimeout(flush, delayMs);
  }

  return { schedule, flush, cancel };
}
