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

const UNKNOWN_DAY_HOURS = '00:00-24:00';
const MAX_CACHED_RANGE_LISTS = 2_000;
/** Most places share a few patterns of hours, and parsing them dominates a first trip check. */
const rangesByHoursKey = new Map<string, readonly OpenRange[]>();

/** `adjacentDayHours` holds the hours of the previous day, the day itself and the next day. */
function computeOpenRanges(adjacentDayHours: string[]): OpenRange[] {
  const ranges = adjacentDayHours.flatMap((dayHours, index) => {
    const offsetMinutes = (index - 1) * MINUTES_PER_DAY;
    return parseDayHours(dayHours).map(({ startMinute, endMinute }) => ({
      startMinute: startMinute + offsetMinutes,
      endMinute: endMinute + offsetMinutes,
    }));
  });
  return mergeRanges(ranges.filter((range) => range.endMinute > 0));
}

/**
 * Returns the ordered ranges that a visit starting on `date` can use: the previous day's hours past
 * midnight, that day's and the next day's, joined where they touch. An unknown day counts as open.
 */
export function listOpenRanges(openingHours: OpeningHours, date: LocalDate): readonly OpenRange[] {
  const weekdayIndex = WEEKDAYS.indexOf(getWeekday(date)) + WEEKDAYS.length;
  const adjacentDayHours = [-1, 0, 1].map(
    (dayOffset) =>
      openingHours[WEEKDAYS[(weekdayIndex + dayOffset) % WEEKDAYS.length]] ?? UNKNOWN_DAY_HOURS,
  );
  const key = adjacentDayHours.join(';');
  const ranges = rangesByHoursKey.get(key) ?? computeOpenRanges(adjacentDayHours);
  if (rangesByHoursKey.size >= MAX_CACHED_RANGE_LISTS) {
    rangesByHoursKey.clear();
  }
  rangesByHoursKey.set(key, ranges);
  return ranges;
}
