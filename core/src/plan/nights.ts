import {
  addDaysToDate,
  convertMinutesToInstant,
  MINUTES_PER_DAY,
  type LocalDate,
} from '../time/index.ts';
import { isJourney } from '../travel/index.ts';
import { getNightCount } from './night-stays.ts';
import { isTimedEvent, type PlanEvent } from './trip-plan.ts';

/** A traveller who is under way at 03:00 needs no bed that night. */
export const NIGHT_CUTOFF_MINUTE = 3 * 60;

export function getCheckOutDate(stay: PlanEvent): LocalDate {
  return addDaysToDate(stay.date, getNightCount(stay));
}

/** Returns the nights that a stay or a journey covers, in days from the event's date. */
export function listCoveredNightOffsets(event: PlanEvent): number[] {
  if (event.type === 'lodging') {
    return Array.from({ length: getNightCount(event) }, (_, nightOffset) => nightOffset);
  }
  if (!isJourney(event) || !isTimedEvent(event)) {
    return [];
  }
  // A departure after midnight covers the night before; crossing the date line can cover one more.
  const nightOffsets = Array.from({ length: event.extraDayCount + 3 }, (_, index) => index - 1);
  return nightOffsets.filter((nightOffset) => {
    const cutoffMinute = (nightOffset + 1) * MINUTES_PER_DAY + NIGHT_CUTOFF_MINUTE;
    return (
      event.startInstant < convertMinutesToInstant(event.date, cutoffMinute, event.startZone) &&
      event.endInstant > convertMinutesToInstant(event.date, cutoffMinute, event.endZone)
    );
  });
}

export function isOvernightJourney(event: PlanEvent): boolean {
  return isJourney(event) && listCoveredNightOffsets(event).length > 0;
}
