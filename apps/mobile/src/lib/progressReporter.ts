/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const MAX_REPORT_COUNT = 50;
const YIELD_INTERVAL_MS = 50;

/**
 * Returns a function for a long loop to await after each item. It calls `onProgress` at most
 * `MAX_REPORT_COUNT` times, and yields to the event loop every `YIELD_INTERVAL_MS` so that the
 * screen can render and take touches.
 */
export function createProgressReporter(
  onProgress?: ProgressListener,
): (fraction: number) => Promise<void> {
  let lastStep = 0;
  let lastYieldTime = Date.now();
  return async fraction => {
    const step = Math.floor(fraction * MAX_REPORT_COUNT);
    if (step > lastStep) {
      lastStep = step;
      onProgress?.(fraction);
    }
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
  };
}

/** Maps one phase's progress onto the interval from `start` to `end` of the whole operation. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress?.(start * (1 - fraction) + end * fraction);
}
