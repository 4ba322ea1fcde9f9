import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** A calendar date without a zone, as `YYYY-MM-DD`. These strings sort chronologically. */
export type LocalDate = string;

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return addDays(new UTCDateMini(date), dayCount).toISOString().slice(0, 10);
}

/** Returns `endDate - startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(new UTCDateMini(endDate), new UTCDateMini(startDate));
}

/** Returns every date from `startDate` to `endDate`, both included. */
export function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(startDate, index));
}

export function getWeekday(date: LocalDate): Weekday {
  // `getUTCDay` counts from Sunday.
  return WEEKDAYS[(new Date(date).getUTCDay() + 6) % WEEKDAYS.length];
}
