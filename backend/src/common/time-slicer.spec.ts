import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { runStepsWithPauses } from './time-slicer.ts';

beforeEach(() => void vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => void vi.useRealTimers());

/** Returns, for each step, whether a callback that was scheduled before the first had run. */
function* buildSteps(durationsMs: number[]) {
  let hasCallbackRun = false;
  setTimeout(() => (hasCallbackRun = true));
  const results = [];
  for (const durationMs of durationsMs) {
    vi.advanceTimersByTime(durationMs);
    results.push(hasCallbackRun);
    yield;
  }
  return results;
}

it('runs short steps without a pause', async () => {
  expect(await runStepsWithPauses(buildSteps([1, 1, 1]))).toEqual([false, false, false]);
});

it('lets other callbacks run once the steps have filled a time slice', async () => {
  expect(await runStepsWithPauses(buildSteps([6, 6, 1]))).toEqual([false, false, true]);
});
