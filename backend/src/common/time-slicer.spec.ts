import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { TimeSlicer } from './time-slicer.ts';

beforeEach(() => void vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => void vi.useRealTimers());

/** Returns, for each step, whether a callback that was scheduled before the first had run. */
function runSteps(durationsMs: number[]): Promise<boolean[]> {
  let hasCallbackRun = false;
  setTimeout(() => (hasCallbackRun = true));
  return new TimeSlicer().mapItems(durationsMs, (durationMs) => {
    vi.advanceTimersByTime(durationMs);
    return hasCallbackRun;
  });
}

it('runs short steps without a pause', async () => {
  expect(await runSteps([1, 1, 1])).toEqual([false, false, false]);
});

it('lets other callbacks run once the steps have filled a time slice', async () => {
  expect(await runSteps([15, 15, 1])).toEqual([false, false, true]);
});
