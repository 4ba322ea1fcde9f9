import type { OpeningHours } from '../schemas/index.ts';
import {
  convertMinutesToInstant,
  convertMinutesToTime,
  convertToInstant,
  getWeekday,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  type LocalDate,
  type LocalTime,
} from '../time/index.ts';
import { listOpenRanges } from './open-ranges.ts';

/** A visit on the wall clock of the visited place. */
export interface Visit {
  date: LocalDate;
  startTime: LocalTime | null;
  durationMin: number;
  timezone: string;
}

/** `excessMinutes` is how far the visit reaches beyond `time`; a whole day if closed all day. */
export type Closure =
  | { reason: 'closed_all_day'; excessMinutes: number }
  | { reason: 'opens_later' | 'closes_earlier'; excessMinutes: number; time: LocalTime };

const ALL_DAY_CLOSURE: Closure = { reason: 'closed_all_day', excessMinutes: MINUTES_PER_DAY };

/** Returns why the place is closed for part of `visit`, or null if it is not known to be. */
export function findClosure(openingHours: OpeningHours, visit: Visit): Closure | null {
  const { date, startTime, durationMin, timezone } = visit;
  if (startTime === null) {
    return openingHours[getWeekday(date)] === 'closed' ? ALL_DAY_CLOSURE : null;
  }
  const startInstant = convertToInstant(date, startTime, timezone);
  const countMinutesUntil = (minute: number): number =>
    (convertMinutesToInstant(date, minute, timezone) - startInstant) / MS_PER_MINUTE;

  const ranges = listOpenRanges(openingHours, date).filter(
    ({ startMinute }) => startMinute < MINUTES_PER_DAY,
  );
  const upcomingRange = ranges.find(({ endMinute }) => countMinutesUntil(endMinute) > 0);
  if (!upcomingRange && openingHours[getWeekday(date)] === 'closed') {
    return ALL_DAY_CLOSURE;
  }
  const { startMinute, endMinute } = upcomingRange ?? ranges[ranges.length - 1];
  const earlyMinutes = countMinutesUntil(startMinute);
  if (earlyMinutes > 0) {
    return {
      reason: 'opens_later',
      excessMinutes: earlyMinutes,
      time: convertMinutesToTime(startMinute),
    };
  }
  const lateMinutes = durationMin - countMinutesUntil(endMinute);
  if (lateMinutes > 0) {
    const time = convertMinutesToTime(endMinute % MINUTES_PER_DAY);
    return { reason: 'closes_earlier', excessMinutes: lateMinutes, time };
  }
  return null;
}
