import { MINUTES_PER_DAY } from './clock-times.ts';

export interface EventDuration {
  durationMin: number;
  /** Absent from a card that version 1 stored. */
  extraDayCount?: number;
}

export function getTotalMinutes({ durationMin, extraDayCount = 0 }: EventDuration): number {
  return durationMin + extraDayCount * MINUTES_PER_DAY;
}

/** The inverse of `getTotalMinutes`. `durationMin` is 0 only if `totalMinutes` is. */
export function splitTotalMinutes(totalMinutes: number): Required<EventDuration> {
  const extraDayCount = Math.max(Math.ceil(totalMinutes / MINUTES_PER_DAY) - 1, 0);
  return { durationMin: totalMinutes - extraDayCount * MINUTES_PER_DAY, extraDayCount };
}
