import { setTimeout } from 'node:timers/promises';
import type { Steps } from '@daybyday/core';

const TIME_SLICE_MS = 10;
/** Of the time used. `setImmediate` would allow one round of I/O, and a request needs several. */
const PAUSE_FRACTION = 0.2;

/** Runs the synchronous steps of one request, and lets other requests run between them. */
export class TimeSlicer {
  private usedMs = 0;

  /** Pauses after `step` if the steps since the last pause took `TIME_SLICE_MS` together. */
  async runStep<Result>(step: () => Result): Promise<Result> {
    const startTime = performance.now();
    const result = step();
    this.usedMs += performance.now() - startTime;
    if (this.usedMs >= TIME_SLICE_MS) {
      await setTimeout(this.usedMs * PAUSE_FRACTION);
      this.usedMs = 0;
    }
    return result;
  }
}

export async function runStepsWithPauses<Result>(steps: Steps<Result>): Promise<Result> {
  const slicer = new TimeSlicer();
  let step: IteratorResult<void, Result>;
  do {
    step = await slicer.runStep(() => steps.next());
  } while (!step.done);
  return step.value;
}
