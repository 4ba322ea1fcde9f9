import {
  countDaysBetween,
  isJourney,
  isSameRegion,
  type Coordinates,
  type Town,
  type TripPlan,
} from '@daybyday/core';
import { countDaysOutside } from './resolve-dates.ts';
import type { ResolvedBooking } from './resolved-booking.ts';

/** Where the traveller is on the day of a booking. */
export interface DayArea {
  start: Coordinates | null;
  end: Coordinates | null;
  main: Coordinates | null;
  /** Set if the area is not one of the trip's. */
  town?: Town;
}

/** A date outside the trip takes the nearest day. */
export function getPlannedArea({ startDate, dayLocations }: TripPlan, date: string): DayArea {
  const dayIndex = countDaysBetween(startDate, date);
  return dayLocations[Math.min(Math.max(dayIndex, 0), dayLocations.length - 1)];
}

/** Follows the journeys and stays among `earlierBookings`, which the trip does not have yet. */
export function findDayArea(
  plan: TripPlan,
  date: string,
  earlierBookings: readonly ResolvedBooking[],
): DayArea {
  const plannedArea = getPlannedArea(plan, date);
  const arrival = earlierBookings
    .filter((booking) => isJourney(booking) || booking.type === 'lodging')
    .map((booking) => {
      const { place, town, city } = isJourney(booking) ? booking.end : booking.start;
      return { date: booking.start.date, town: town ?? city, location: place ?? town ?? city };
    })
    .findLast(({ location }) => location);
  if (!arrival?.location || !arrival.date || countDaysOutside(arrival.date, plan) > 1) {
    return plannedArea;
  }
  const { location, town } = arrival;
  const earlierEnd = getPlannedArea(plan, arrival.date).end;
  const isPlanCurrent =
    plannedArea.end &&
    earlierEnd &&
    (isSameRegion(plannedArea.end, location) || !isSameRegion(plannedArea.end, earlierEnd));
  return isPlanCurrent
    ? plannedArea
    : { start: plannedArea.end, end: location, main: location, town };
}
