import type { Instant } from '@daybyday/core';

export interface Clock {
  getTime(): Instant;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export const SYSTEM_CLOCK: Clock = {
  getTime: () => Date.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

export function getTimestamp(clock: Clock): string {
  return new Date(clock.getTime()).toISOString();
}
