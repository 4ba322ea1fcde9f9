import { vi } from 'vitest';

/** Sets `Date` until `vi.useRealTimers`. It runs on, because replies are ordered by their time. */
export function startClock(now: string | number | Date) {
  vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true, advanceTimeDelta: 1 });
  vi.setSystemTime(now);
}
