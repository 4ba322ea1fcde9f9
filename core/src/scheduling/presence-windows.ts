import type { TimedPlanEvent } from '../plan/index.ts';
import type { Coordinates } from '../schemas/index.ts';
import { computeStraightDistanceM, isSameRegion } from '../travel/index.ts';
import type { StartWindow } from './compute-start-times.ts';
import type { DayContext } from './day-context.ts';

/** What a journey is to a traveller at some location. */
type Direction = 'arrival' | 'departure';

function findDirectionByPlaces(
  location: Coordinates,
  origin: Coordinates | null,
  destination: Coordinates | null,
): Direction | null {
  if (origin && destination) {
    const isNearerOrigin =
      computeStraightDistanceM(location, origin) < computeStraightDistanceM(location, destination);
    return isNearerOrigin ? 'departure' : 'arrival';
  }
  if (origin) {
    return isSameRegion(location, origin) ? 'departure' : 'arrival';
  }
  if (destination) {
    return isSameRegion(location, destination) ? 'arrival' : 'departure';
  }
  return null;
}

/** A trip's first day has the way out and its last day the way home. A day trip has both. */
function findDirectionByDay(
  { day, dayCount, longJourneys }: DayContext,
  journey: TimedPlanEvent,
): Direction | null {
  if (journey.date !== day.date || (day.index === 0 && journey === longJourneys[0])) {
    return 'arrival';
  }
  if (day.index === dayCount - 1) {
    return 'departure';
  }
  return day.index === 0 ? 'arrival' : null;
}

function findDirectionByLodging(
  { morningLodging, nightLodging }: DayContext,
  location: Coordinates,
): Direction | null {
  const isChangeOfRegion =
    morningLodging && nightLodging && !isSameRegion(morningLodging, nightLodging);
  return isChangeOfRegion ? findDirectionByPlaces(location, morningLodging, nightLodging) : null;
}

function findDirection(
  context: DayContext,
  journey: TimedPlanEvent,
  location: Coordinates | null,
): Direction | null {
  if (!location) {
    return findDirectionByDay(context, journey);
  }
  return (
    findDirectionByPlaces(location, journey.place, journey.endPlace) ??
    findDirectionByDay(context, journey) ??
    findDirectionByLodging(context, location)
  );
}

/** Returns the periods in which the traveller has arrived near `location` and has not yet left. */
export function listPresenceWindows(
  context: DayContext,
  location: Coordinates | null,
): StartWindow[] {
  const journeys = context.longJourneys;
  const directions = journeys.map((journey) => findDirection(context, journey, location));
  return Array.from({ length: journeys.length + 1 }, (_, index) => ({
    earliest: journeys[index - 1]?.endInstant ?? -Infinity,
    latest: journeys[index]?.startInstant ?? Infinity,
  })).filter(
    (_, index) => directions[index - 1] !== 'departure' && directions[index] !== 'arrival',
  );
}
