import { setTimeout } from 'node:timers/promises';

const TIME_SLICE_MS = 20;
/** `setImmediate` allows one round of I/O, and even a small request needs several. */
const PAUSE_MS = 2;

/** Runs the synchronous steps of one request, and lets other requests run between them. */
export class TimeSlicer {
  private usedMs = 0;

  /** Pauses after `step` if the steps since the last pause took `TIME_SLICE_MS` together. */
  async runStep<Result>(step: () => Result): Promise<Result> {
    const startTime = performance.now();
    const result = step();
    this.usedMs += performance.now() - startTime;
    if (this.usedMs >= TIME_SLICE_MS) {
      this.usedMs = 0;
      await setTimeout(PAUSE_MS);
    }
    return result;
  }

  /** Like `items.map`, with one step per item. */
  async mapItems<Item, Result>(
    items: readonly Item[],
    mapItem: (item: Item) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (const item of items) {
      results.push(await this.runStep(() => mapItem(item)));
    }
    return results;
  }
}
