import type { OpeningHours } from '../schemas/index.ts';
import {
  convertTimeToMinutes,
  getWeekday,
  MINUTES_PER_DAY,
  WEEKDAYS,
  type LocalDate,
} from '../time/index.ts';

/** Wall-clock minutes from one date's midnight: negative the day before, over 1,440 the day after. */
export interface OpenRange {
  startMinute: number;
  endMinute: number;
}

/** Parses one weekday's value of `OpeningHours`. Returns no range for `"closed"`. */
export function parseDayHours(dayHours: string): OpenRange[] {
  if (dayHours === 'closed') {
    return [];
  }
  return dayHours.split(',').map((range) => {
    const startMinute = convertTimeToMinutes(range.slice(0, 5));
    const endMinute = convertTimeToMinutes(range.slice(6));
    return {
      startMinute,
      endMinute: endMinute > startMinute ? endMinute : endMinute + MINUTES_PER_DAY,
    };
  });
}

function mergeRanges(ranges: OpenRange[]): OpenRange[] {
  const mergedRanges: OpenRange[] = [];
  for (const range of ranges.sort((first, second) => first.startMinute - second.startMinute)) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && range.startMinute <= lastRange.endMinute) {
      lastRange.endMinute = Math.max(lastRange.endMinute, range.endMinute);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/**
 * Returns the ordered ranges that a visit starting on `date` can use: the previous day's hours past
 * midnight, that day's and the next day's, joined where they touch. An unknown day counts as open.
 */
export function listOpenRanges(openingHours: OpeningHours, date: LocalDate): OpenRange[] {
  const weekdayIndex = WEEKDAYS.indexOf(getWeekday(date));
  const ranges: OpenRange[] = [];
  for (let dayOffset = -1; dayOffset <= 1; dayOffset++) {
    const weekday = WEEKDAYS[(weekdayIndex + dayOffset + WEEKDAYS.length) % WEEKDAYS.length];
    for (const range of parseDayHours(openingHours[weekday] ?? '00:00-24:00')) {
      range.startMinute += dayOffset * MINUTES_PER_DAY;
      range.endMinute += dayOffset * MINUTES_PER_DAY;
      ranges.push(range);
    }
  }
  return mergeRanges(ranges.filter((range) => range.endMinute > 0));
}
