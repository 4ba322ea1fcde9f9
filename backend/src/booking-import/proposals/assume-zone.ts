import {
  countDaysBetween,
  findTripTown,
  isJourney,
  listPlanEvents,
  type Coordinates,
  type TripPlan,
} from '@daybyday/core';
import { getPlannedArea } from './find-day-area.ts';
import { getOffsetMinutes, type AssumedZone } from './localize-times.ts';
import { computeStatedMinutes } from './locate-journey.ts';
import { countDaysOutside } from './resolve-dates.ts';
import type { ResolvedBooking, ResolvedEndpoint } from './resolved-booking.ts';

/** A longer journey may cross into another zone. */
const MAX_LOCAL_JOURNEY_MINUTES = 90;

function getKnownZone({ timezone, city }: ResolvedEndpoint): string | undefined {
  return timezone ?? city?.timezone;
}

function getFinalZone(booking: ResolvedBooking): string | undefined {
  return getKnownZone(isJourney(booking) ? booking.end : booking.start);
}

/** Returns undefined if the trip has no coordinates. */
function findPlannedZone(
  plan: TripPlan,
  date: string,
  location: Coordinates | null,
): string | undefined {
  const latestEvent = listPlanEvents(plan).findLast((event) => event.date <= date);
  return location
    ? (findTripTown(plan, location)?.timezone ?? latestEvent?.endZone ?? plan.timezone)
    : undefined;
}

/** Returns the zone in which the traveller is just before `bookings[index]`, and the one just after. */
function findSurroundingZones(
  bookings: readonly ResolvedBooking[],
  index: number,
  plan: TripPlan,
): (string | undefined)[] {
  const { date = plan.startDate } = bookings[index].start;
  const isOnTrip = (booking: ResolvedBooking): boolean =>
    countDaysOutside(booking.start.date ?? date, plan) <= (isJourney(booking) ? 1 : 0);
  const previous = bookings
    .slice(0, index)
    .findLast((other) => getFinalZone(other) && isOnTrip(other));
  const next = bookings
    .slice(index + 1)
    .find((other) => getKnownZone(other.start) && isOnTrip(other));
  const [previousZone, nextZone] = [
    previous && getFinalZone(previous),
    next && getKnownZone(next.start),
  ];
  // The taxi before the first flight is where that leaves, and dinner after the last where it lands.
  const isBeforeDeparture =
    next && isJourney(next) && countDaysBetween(date, next.start.date ?? date) <= 1;
  const departureZone = isBeforeDeparture ? nextZone : undefined;
  const arrivalZone = previous && isJourney(previous) ? previousZone : undefined;
  const { start, end } = getPlannedArea(plan, date);
  return [
    previousZone ?? departureZone ?? findPlannedZone(plan, date, start ?? end),
    nextZone ?? arrivalZone ?? findPlannedZone(plan, date, end),
  ];
}

/** Returns the zone for the ends of `bookings[index]` that have no location. `bookings` is in time order. */
export function assumeZone(
  bookings: readonly ResolvedBooking[],
  index: number,
  plan: TripPlan,
): AssumedZone {
  const booking = bookings[index];
  const { date = plan.startDate } = booking.start;
  const [zoneBefore, zoneAfter] = findSurroundingZones(bookings, index, plan);
  const dayZone = findPlannedZone(plan, date, getPlannedArea(plan, date).main);
  const [offsetBefore, offsetAfter] = [zoneBefore, zoneAfter].map(
    (zone) => zone && getOffsetMinutes(date, '12:00', zone),
  );
  const hasOneOffset = zoneBefore !== undefined && offsetBefore === offsetAfter;
  const mayChangeZone =
    booking.type === 'flight' ||
    (isJourney(booking) && (computeStatedMinutes(booking) ?? 0) > MAX_LOCAL_JOURNEY_MINUTES);
  return {
    // Between two zones, the trip's own plan for that day decides.
    timezone: (dayZone === zoneAfter ? zoneAfter : undefined) ?? zoneBefore ?? plan.timezone,
    isCertain: hasOneOffset && !mayChangeZone && countDaysOutside(date, plan) <= 1,
  };
}
