import type { Trip } from '../schemas/index.ts';
import { MS_PER_DAY, type Instant } from '../time/index.ts';

/** From UTC midnight on `endDate`: that day, the westernmost zone's 12 hours, and a 24-hour event. */
const MAX_END_OFFSET_MS = 2.5 * MS_PER_DAY;

/** Tells from the dates alone, without the events, that nothing of `trip` can remain at `now`. */
export function hasCertainlyEnded(trip: Pick<Trip, 'endDate'>, now: Instant): boolean {
  return now >= Date.parse(trip.endDate) + MAX_END_OFFSET_MS;
}
