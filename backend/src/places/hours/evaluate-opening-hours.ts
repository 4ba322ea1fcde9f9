import {
  addDaysToDate,
  convertMinutesToTime,
  getWeekday,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  openingHoursSchema,
  WEEKDAYS,
  type LocalDate,
  type OpeningHours,
  type OpenRange,
} from '@daybyday/core';
import { LRUCache } from 'lru-cache';
import OsmOpeningHours, { type nominatim_object } from 'opening_hours';
import { findMonthIndex } from '../parsing/month-names.ts';
import { parseWeeklyHours } from './parse-weekly-hours.ts';

/** Times that follow the sun, which the library would replace with 06:00 and 18:00. */
const SOLAR_TIME = /sunrise|sunset|dawn|dusk/i;
/** Without one the library guesses: "9-5" would end at 05:00, and "Tu-Su" would never close. */
const CLOCK_TIME = /\d[:.h]\d\d|\d\s*[ap]m|24\/7/i;
const CLOSED_DATE_RULE = /; ([A-Z][a-z]{2}) \d\d(?:-\d\d)? off(?=;|$)/g;
const HOLIDAY_IN_DAY_LIST = /(?<=\b(Mo|Tu|We|Th|Fr|Sa|Su))(,\s*[PS]H)+|\b[PS]H,\s*/g;
const HOLIDAY_RULE = /(^|[;,])\s*[PS]H\b[^;]*/g;

interface Interval extends OpenRange {
  isUnknown: boolean;
}

/** Parsing is slow, and many places share an expression. */
const hoursCache = new LRUCache<string, { hours: OpeningHours | null }>({ max: 20_000 });

/** The library works in the process's zone, so it is given local dates. */
function getLocalMidnight(date: LocalDate, dayOffset: number): Date {
  return new Date(`${addDaysToDate(date, dayOffset)}T00:00`);
}

/** Runs `work` in UTC if the process's own zone changes its clocks in the week from `date`. */
function runWithoutClockChange<Result>(date: LocalDate, work: () => Result): Result {
  const [before, after] = [-2, 9].map((day) => getLocalMidnight(date, day).getTimezoneOffset());
  if (before === after) {
    return work();
  }
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  process.env.TZ = 'UTC';
  try {
    return work();
  } finally {
    process.env.TZ = timeZone;
  }
}

/** Returns the week's intervals in minutes from `date`'s midnight, or null if they are unknown. */
function listIntervals(
  expression: string,
  date: LocalDate,
  countryCode: string | null,
): Interval[] | null {
  // Without a location the library assumes Germany. It needs coordinates only for solar times.
  const location = { address: { country_code: countryCode?.toLowerCase() } };
  const weekStart = getLocalMidnight(date, 0);
  try {
    const hours = new OsmOpeningHours(expression, location as nominatim_object);
    const intervals = hours.getOpenIntervals(getLocalMidnight(date, -1), getLocalMidnight(date, 8));
    const isOutdated =
      intervals.length === 0 &&
      hours.getOpenIntervals(weekStart, getLocalMidnight(date, 366)).length === 0;
    if (isOutdated) {
      return null;
    }
    return intervals.map(([start, end, isUnknown]) => ({
      startMinute: (start.getTime() - weekStart.getTime()) / MS_PER_MINUTE,
      endMinute: (end.getTime() - weekStart.getTime()) / MS_PER_MINUTE,
      isUnknown,
    }));
  } catch {
    // The library throws for bad syntax and for holidays that it does not know.
    return null;
  }
}

/** An interval of under a day belongs to the day on which it starts. A longer one is cut at midnight. */
function clipToDay(interval: Interval, dayIndex: number): Interval[] {
  const startMinute = interval.startMinute - dayIndex * MINUTES_PER_DAY;
  const endMinute = interval.endMinute - dayIndex * MINUTES_PER_DAY;
  const isShort = endMinute - startMinute < MINUTES_PER_DAY;
  if (startMinute >= MINUTES_PER_DAY || endMinute <= 0 || (isShort && startMinute < 0)) {
    return [];
  }
  return [
    {
      startMinute: Math.max(0, startMinute),
      endMinute: isShort ? endMinute : Math.min(MINUTES_PER_DAY, endMinute),
      isUnknown: interval.isUnknown,
    },
  ];
}

function formatRange({ startMinute, endMinute }: OpenRange): string {
  const endTime =
    endMinute === MINUTES_PER_DAY ? '24:00' : convertMinutesToTime(endMinute % MINUTES_PER_DAY);
  return `${convertMinutesToTime(startMinute)}-${endTime}`;
}

function convertToWeekdayHours(intervals: Interval[], date: LocalDate): OpeningHours | null {
  const hours: OpeningHours = {};
  for (let dayIndex = 0; dayIndex < WEEKDAYS.length; dayIndex++) {
    const dayIntervals = intervals.flatMap((interval) => clipToDay(interval, dayIndex));
    if (!dayIntervals.some((interval) => interval.isUnknown)) {
      const weekday = getWeekday(addDaysToDate(date, dayIndex));
      hours[weekday] = dayIntervals.map(formatRange).join(',') || 'closed';
    }
  }
  return Object.keys(hours).length > 0 && openingHoursSchema.safeParse(hours).success
    ? hours
    : null;
}

/** Drops rules such as "Dec 25 off" outside the week's months, which leaves most hours weekly. */
function removeOtherMonthsClosures(expression: string, date: LocalDate): string {
  return expression.replace(CLOSED_DATE_RULE, (rule, monthName: string) => {
    const monthIndex = findMonthIndex(monthName.toLowerCase());
    const weekMonthIndexes = [0, WEEKDAYS.length].map((day) =>
      getLocalMidnight(date, day).getMonth(),
    );
    return monthIndex < 0 || weekMonthIndexes.includes(monthIndex) ? rule : '';
  });
}

/** Gives the ordinary hours where the library does not know the country's holidays. */
function evaluateWithoutHolidays(expression: string, date: LocalDate): OpeningHours | null {
  const ordinaryRules = expression
    .replace(HOLIDAY_IN_DAY_LIST, '')
    .replace(HOLIDAY_RULE, '')
    .replace(/^\s*;/, '');
  const hasOrdinaryHours = ordinaryRules !== expression && CLOCK_TIME.test(ordinaryRules);
  return hasOrdinaryHours ? evaluateOpeningHours(ordinaryRules, date, null) : null;
}

/**
 * Evaluates an OpenStreetMap `opening_hours` expression for the seven days from `date`, with the
 * public holidays of `countryCode`. What is not understood is unknown: a missing weekday, or null.
 */
export function evaluateOpeningHours(
  expression: string,
  date: LocalDate,
  countryCode: string | null,
): OpeningHours | null {
  const weeklyHours = parseWeeklyHours(removeOtherMonthsClosures(expression, date));
  if (weeklyHours) {
    return weeklyHours;
  }
  if (SOLAR_TIME.test(expression) || !CLOCK_TIME.test(expression)) {
    return null;
  }
  const cacheKey = `${date} ${countryCode} ${expression}`;
  let entry = hoursCache.get(cacheKey);
  if (!entry) {
    const intervals = runWithoutClockChange(date, () =>
      listIntervals(expression, date, countryCode),
    );
    entry = {
      hours: intervals
        ? convertToWeekdayHours(intervals, date)
        : evaluateWithoutHolidays(expression, date),
    };
    hoursCache.set(cacheKey, entry);
  }
  return entry.hours;
}
