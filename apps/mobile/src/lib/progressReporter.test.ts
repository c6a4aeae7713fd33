import { createProgressReporter, scaleProgress } from './progressReporter';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('reports 2,000 items in 50 calls that end at 1', async () => {
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter(onProgress);
  for (let itemCount = 1; itemCount <= 2000; itemCount++) {
    await reportProgress(itemCount / 2000);
  }
  expect(onProgress).toHaveBeenCalledTimes(50);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test.each([
  [49, 0],
  [50, 1],
])('after %i ms of work it yields to the event loop %i times', (elapsedMs, expectedTimerCount) => {
  const reportProgress = createProgressReporter();
  jest.advanceTimersByTime(elapsedMs);
  reportProgress(0.5);
  expect(jest.getTimerCount()).toBe(expectedTimerCount);
});

test('scaleProgress maps a phase onto its interval', () => {
  const onProgress = jest.fn();
  [0, 0.5, 1].forEach(scaleProgress(onProgress, 0.5, 1));
  expect(onProgress.mock.calls).toEqual([[0.5], [0.75], [1]]);
});
