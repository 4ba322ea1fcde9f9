import type { HoursRule, OpeningHours } from '../schemas/index.ts';
import { addDaysToDate, getWeekday, WEEKDAYS, type LocalDate } from '../time/index.ts';

/** A trip's `Place`, a `GazetteerPlace` and a card's place all fit. */
export interface PlaceHours {
  openingHours?: OpeningHours | null;
  hoursRules?: readonly HoursRule[];
}

function isInDateRange(date: LocalDate, [firstDate, lastDate]: [string, string]): boolean {
  // A range of every year has no year, so `date` is compared without its own.
  const comparedDate = date.slice(-firstDate.length);
  return firstDate <= lastDate
    ? firstDate <= comparedDate && comparedDate <= lastDate
    : firstDate <= comparedDate || comparedDate <= lastDate;
}

function isRuleActive({ dateRanges }: HoursRule, date: LocalDate): boolean {
  return dateRanges?.some((dateRange) => isInDateRange(date, dateRange)) ?? true;
}

/**
 * Returns the hours of `place` in the seven days from the day before `date`, with its seasons and
 * closed dates applied. Null means unknown.
 */
export function getOpeningHours(
  place: PlaceHours | null | undefined,
  date: LocalDate,
): OpeningHours | null {
  if (!place?.hoursRules?.length) {
    return place?.openingHours ?? null;
  }
  const openingHours: OpeningHours = {};
  for (let dayIndex = 0; dayIndex < WEEKDAYS.length; dayIndex++) {
    const dayDate = addDaysToDate(date, dayIndex - 1);
    const weekday = getWeekday(dayDate);
    for (const rule of place.hoursRules) {
      if (rule.hours[weekday] && isRuleActive(rule, dayDate)) {
        openingHours[weekday] = rule.hours[weekday];
      }
    }
  }
  return openingHours;
}
