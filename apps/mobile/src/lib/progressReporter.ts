/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const REPORT_COUNT = 50;

/**
 * Returns a function for a long loop to await after each item. At most `REPORT_COUNT` times, it
 * calls `onProgress` and yields to the event loop so that the screen can render and take touches.
 */
export function createProgressReporter(
  onProgress?: ProgressListener,
): (fraction: number) => Promise<void> {
  let lastStep = 0;
  return async fraction => {
    const step = Math.floor(fraction * REPORT_COUNT);
    if (step > lastStep) {
      lastStep = step;
      onProgress?.(fraction);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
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
