import {
  convertTimeToMinutes,
  MINUTES_PER_DAY,
  MS_PER_DAY,
  MS_PER_MINUTE,
  type LocalTime,
} from './clock-times.ts';
import type { LocalDate } from './dates.ts';
import { EQUIVALENT_TIMEZONES } from './equivalent-timezones.ts';

/** Milliseconds since the Unix epoch. */
export type Instant = number;

export interface WallClock {
  date: LocalDate;
  time: LocalTime;
}

interface TimezoneCache {
  formatter: Intl.DateTimeFormat;
  offsetMsByEpochMinute: Map<number, number>;
}

/** Exceeds the IANA zone count; bounds memory against variations in letter case. */
const MAX_CACHED_TIMEZONES = 1_000;
const cacheByTimezone = new Map<string, TimezoneCache>();

export class UnknownTimezoneError extends RangeError {}

function createFormatter(timezone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone: timezone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    const equivalentTimezone = EQUIVALENT_TIMEZONES.get(timezone);
    if (!equivalentTimezone) {
      throw new UnknownTimezoneError(`This runtime does not know timezone ${timezone}`);
    }
    return createFormatter(equivalentTimezone);
  }
}

function getTimezoneCache(timezone: string): TimezoneCache {
  const existingCache = cacheByTimezone.get(timezone);
  if (existingCache) {
    return existingCache;
  }
  const formatter = createFormatter(timezone);
  if (cacheByTimezone.size >= MAX_CACHED_TIMEZONES) {
    cacheByTimezone.clear();
  }
  const cache = { formatter, offsetMsByEpochMinute: new Map<number, number>() };
  cacheByTimezone.set(timezone, cache);
  return cache;
}

/** Derives the offset from numeric parts, because Hermes on iOS mislabels `timeZoneName`. */
function computeOffsetMs(cache: TimezoneCache, instant: Instant): number {
  const parts = cache.formatter.formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, Number(part.value)]),
  );
  // With `hour12: false`, some engines format midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs - Math.floor(instant / MS_PER_MINUTE) * MS_PER_MINUTE;
}

function getCachedOffsetMs(cache: TimezoneCache, epochMinute: number): number {
  let offsetMs = cache.offsetMsByEpochMinute.get(epochMinute);
  if (offsetMs === undefined) {
    offsetMs = computeOffsetMs(cache, epochMinute * MS_PER_MINUTE);
    cache.offsetMsByEpochMinute.set(epochMinute, offsetMs);
  }
  return offsetMs;
}

/** Intl is slow on Hermes, so it is called per minute only on a day with an offset change. */
function getOffsetMs(timezone: string, instant: Instant): number {
  const cache = getTimezoneCache(timezone);
  const midnightMinute = Math.floor(instant / MS_PER_DAY) * MINUTES_PER_DAY;
  const offsetMs = getCachedOffsetMs(cache, midnightMinute);
  const isConstantAllDay = offsetMs === getCachedOffsetMs(cache, midnightMinute + MINUTES_PER_DAY);
  return isConstantAllDay
    ? offsetMs
    : getCachedOffsetMs(cache, Math.floor(instant / MS_PER_MINUTE));
}

/** Accepts IANA names and their aliases. Rejects bare offsets, which Hermes does not support. */
export function isValidTimezone(timezone: string): boolean {
  try {
    getTimezoneCache(timezone);
    return /^[A-Za-z]/.test(timezone);
  } catch {
    return false;
  }
}

/** Like `convertToInstant`, for wall-clock `minutes` from midnight, which may lie outside `date`. */
export function convertMinutesToInstant(
  date: LocalDate,
  minutes: number,
  timezone: string,
): Instant {
  const wallClockMs = Date.parse(date) + minutes * MS_PER_MINUTE;
  const earlierOffsetMs = getOffsetMs(timezone, wallClockMs - MS_PER_DAY);
  if (getOffsetMs(timezone, wallClockMs - earlierOffsetMs) === earlierOffsetMs) {
    return wallClockMs - earlierOffsetMs;
  }
  const laterOffsetMs = getOffsetMs(timezone, wallClockMs + MS_PER_DAY);
  const isSkippedTime = getOffsetMs(timezone, wallClockMs - laterOffsetMs) !== laterOffsetMs;
  return wallClockMs - (isSkippedTime ? earlierOffsetMs : laterOffsetMs);
}

/** A time that a clock change skips moves forward; a repeated time takes its first occurrence. */
export function convertToInstant(date: LocalDate, time: LocalTime, timezone: string): Instant {
  return convertMinutesToInstant(date, convertTimeToMinutes(time), timezone);
}

export function convertToWallClock(instant: Instant, timezone: string): WallClock {
  const isoString = new Date(instant + getOffsetMs(timezone, instant)).toISOString();
  return { date: isoString.slice(0, 10), time: isoString.slice(11, 16) };
}
