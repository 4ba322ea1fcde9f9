import { shiftTime, type LocalTime } from '@daybyday/core';
import type { BookingEndpoint } from '../../booking-reader.ts';
import type { TableEntry } from './read-cell-entries.ts';

const HALF_DAY_MINUTES = 12 * 60;
const EVENING_TITLE = /\b(?:dinner|lunch|supper|drinks|sunset|evening|night)\b/i;
/** Only travel, clubs and sunrises are planned before this time. */
const EARLIEST_VISIT_TIME = '06:00';
const EARLY_TITLE =
  /\b(?:flight|fly|airport|train|bus|ferry|taxi|from|leave|depart|wake|sunrise|hike|balloon|club)/i;

function hasUnlikelyTime({ title, start, end }: TableEntry): boolean {
  const isBeforeDawn = ({ time }: BookingEndpoint): boolean =>
    Boolean(time && time < EARLIEST_VISIT_TIME);
  return !EARLY_TITLE.test(title) && [start, end].some(isBeforeDawn);
}

function isAfternoon(
  { title, start, isClockAmbiguous }: TableEntry,
  previousTime: LocalTime,
): boolean {
  if (!isClockAmbiguous || !start.time) {
    return false;
  }
  return (
    (start.time < previousTime && shiftTime(start.time, HALF_DAY_MINUTES) >= previousTime) ||
    EVENING_TITLE.test(title) ||
    (start.time < EARLIEST_VISIT_TIME && !EARLY_TITLE.test(title))
  );
}

/** "11:00" to "1:00" lasts two hours, not fourteen. */
function resolveEndTime(startTime: LocalTime, { end }: TableEntry): LocalTime | undefined {
  const isOnSameDay =
    end.time && !end.date && !end.airportCode && end.time < startTime && end.time < '12:00';
  const afternoonTime = isOnSameDay ? shiftTime(end.time ?? '', HALF_DAY_MINUTES) : '';
  return afternoonTime > startTime ? afternoonTime : end.time;
}

/**
 * Puts "2:00" below "11:30" in the afternoon, with a warning. In a sheet that has times after 12:59,
 * only one before 6:00 is in doubt.
 */
export function resolveTwelveHourClock(entries: readonly TableEntry[]): readonly TableEntry[] {
  const hasAfternoonTimes = entries.some(({ start, end }) =>
    [start, end].some(({ time = '' }) => time >= '13:00'),
  );
  const latestTimeByDate = new Map<string | undefined, LocalTime>();
  return entries.map((entry) => {
    const { start, end, details } = entry;
    if (!start.time || (hasAfternoonTimes && !hasUnlikelyTime(entry))) {
      return entry;
    }
    const isMoved = isAfternoon(entry, latestTimeByDate.get(start.date) ?? '');
    const time = isMoved ? shiftTime(start.time, HALF_DAY_MINUTES) : start.time;
    latestTimeByDate.set(start.date, time);
    return {
      ...entry,
      start: { ...start, time },
      end: { ...end, time: resolveEndTime(time, entry) },
      details: isMoved ? { ...details, warnings: [{ code: 'assumed_afternoon' }] } : details,
    };
  });
}
