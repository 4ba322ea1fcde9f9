import { countDaysBetween, getTripDate, type Instant, type Trip } from '@daybyday/core';
import { formatCount } from '../../format';

export interface TripTiming {
  isPast: boolean;
  /** The trip has a date outside the current year. */
  hasYear: boolean;
  /** "Day 2 of 3", "tomorrow", "in 12 days", or the length of a trip that is past or far off. */
  label: string;
}

type TripDates = Pick<Trip, 'startDate' | 'endDate' | 'timezone'>;

const MAX_COUNTDOWN_DAYS = 30;

function describeTiming(daysUntilStart: number, dayCount: number): string {
  if (daysUntilStart > MAX_COUNTDOWN_DAYS || daysUntilStart <= -dayCount) {
    return formatCount(dayCount, 'day');
  }
  if (daysUntilStart <= 0) {
    return `Day ${1 - daysUntilStart} of ${dayCount}`;
  }
  return daysUntilStart === 1 ? 'tomorrow' : `in ${daysUntilStart} days`;
}

/** Relates a trip to the date that `now` has in the trip's zone. */
export function getTripTiming(
  { startDate, endDate, timezone }: TripDates,
  now: Instant,
): TripTiming {
  const today = getTripDate({ timezone }, now);
  const year = today.slice(0, 4);
  return {
    isPast: endDate < today,
    hasYear: !startDate.startsWith(year) || !endDate.startsWith(year),
    label: describeTiming(
      countDaysBetween(today, startDate),
      countDaysBetween(startDate, endDate) + 1,
    ),
  };
}
