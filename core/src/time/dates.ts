import { MS_PER_DAY } from './clock-times.ts';

/** A calendar date without a zone, as `YYYY-MM-DD`. It sorts chronologically and parses as UTC. */
export type LocalDate = string;

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns `endDate - startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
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
