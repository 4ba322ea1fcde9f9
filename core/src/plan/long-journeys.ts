import type { Coordinates } from '../schemas/index.ts';
import { getTotalMinutes } from '../time/index.ts';
import { isJourney, isSameRegion } from '../travel/index.ts';
import type { PlanDay, PlanEvent } from './trip-plan.ts';

/** A transport event without both places is taken to leave the region if it lasts this long. */
const LONG_JOURNEY_MINUTES = 120;

export function isLongJourney(event: PlanEvent): boolean {
  if (event.type !== 'transport') {
    return isJourney(event);
  }
  return event.place && event.endPlace
    ? !isSameRegion(event.place, event.endPlace)
    : getTotalMinutes(event) >= LONG_JOURNEY_MINUTES;
}

export function listLongJourneys(days: readonly PlanDay[]): PlanEvent[] {
  return days.flatMap(({ events }) => events.filter(isJourney)).filter(isLongJourney);
}

function hasCheckIn({ events }: PlanDay): boolean {
  return events.some(({ type }) => type === 'lodging');
}

export function isInRegion(
  point: Coordinates | null | undefined,
  region: Coordinates | null,
): boolean {
  return Boolean(point && region && isSameRegion(point, region));
}

function isNearAny(point: Coordinates | null, destinations: readonly Coordinates[]): boolean {
  return destinations.some((destination) => isInRegion(point, destination));
}

/** The first long journey comes from home if it starts far from `destinations`, before any stay. */
export function findJourneyFromHome(
  days: readonly PlanDay[],
  destinations: readonly Coordinates[],
): PlanEvent | null {
  const journey = listLongJourneys(days).at(0);
  if (!journey || days.some((day) => day.date < journey.date && hasCheckIn(day))) {
    return null;
  }
  const isInbound = journey.place
    ? !isNearAny(journey.place, destinations)
    : journey.date === days[0].date || isNearAny(journey.endPlace, destinations.slice(0, 1));
  return isInbound ? journey : null;
}

/** The last long journey leads home if no stay follows, and it is late or reverses the first. */
export function findJourneyToHome(
  days: readonly PlanDay[],
  destinations: readonly Coordinates[],
  inboundJourney: PlanEvent | null,
): PlanEvent | null {
  const journey = listLongJourneys(days).at(-1);
  if (
    !journey ||
    journey === inboundJourney ||
    isNearAny(journey.endPlace, destinations) ||
    days.some((day) => day.date >= journey.date && hasCheckIn(day))
  ) {
    return null;
  }
  // A flight home may leave on the day before the last, and land on the last.
  const finalDays = days.slice(journey.type === 'flight' ? -2 : -1);
  const isAtTripEnd = finalDays.some(({ id }) => id === journey.dayId);
  return isAtTripEnd || isInRegion(inboundJourney?.place, journey.endPlace) ? journey : null;
}
