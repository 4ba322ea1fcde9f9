import type { Clock } from '../../src/timing/clock';

/** Resolves after all promise chains have run. The fakes do no real I/O, so all work is then done. */
export function waitUntilIdle() {
  return new Promise((resolve) => setImmediate(resolve));
}

export class FakeClock implements Clock {
  private time = Date.parse('2027-05-03T12:00:00Z');
  private readonly timers = new Set<{ dueTime: number; callback: () => void }>();

  readonly getTime = () => this.time;

  readonly startTimer = (callback: () => void, delayMs: number) => {
    const timer = { dueTime: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  };

  /** Fires each timer that falls due, and lets its work finish before the next. */
  async advanceTime(durationMs: number) {
    const endTime = this.time + durationMs;
    await waitUntilIdle();
    for (let timer = this.findDueTimer(endTime); timer; timer = this.findDueTimer(endTime)) {
      this.timers.delete(timer);
      this.time = timer.dueTime;
      timer.callback();
      await waitUntilIdle();
    }
    this.time = endTime;
  }

  private findDueTimer(endTime: number) {
    return [...this.timers]
      .filter(({ dueTime }) => dueTime <= endTime)
      .sort((first, second) => first.dueTime - second.dueTime)
      .at(0);
  }
}
