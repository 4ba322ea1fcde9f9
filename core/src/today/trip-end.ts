import { MAX_TRIP_DAYS } from '../limits.ts';
import type { Trip } from '../schemas/index.ts';
import {
  convertToWallClock,
  isValidTimezone,
  MS_PER_DAY,
  type Instant,
  type LocalDate,
} from '../time/index.ts';

/** The greatest `extraDayCount`, plus the 24 hours that `durationMin` can hold. */
const MAX_EVENT_DAYS = MAX_TRIP_DAYS + 1;
/** From UTC midnight on `endDate`: that day, the westernmost zone's 12 hours, and the longest event. */
const MAX_END_OFFSET_MS = (1.5 + MAX_EVENT_DAYS) * MS_PER_DAY;

/** Tells from the dates alone, without the events, that nothing of `trip` can remain at `now`. */
export function hasCertainlyEnded(trip: Pick<Trip, 'endDate'>, now: Instant): boolean {
  return now >= Date.parse(trip.endDate) + MAX_END_OFFSET_MS;
}

/** Returns the date of `now` in the trip's zone. An unknown zone counts as UTC, so a list of trips never fails on one. */
export function getTripDate({ timezone }: Pick<Trip, 'timezone'>, now: Instant): LocalDate {
  return convertToWallClock(now, isValidTimezone(timezone) ? timezone : 'UTC').date;
}
