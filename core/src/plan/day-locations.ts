import type { Coordinates, Trip } from '../schemas/index.ts';
import { getFinalPlace } from '../travel/index.ts';
import { listNightStays } from './nights.ts';
import { isVisit } from './plan-queries.ts';
import type { PlanDay, PlanEvent, TripPlan } from './trip-plan.ts';

export function getDestinationCoordinates(trip: Trip): Coordinates | null {
  const { destinationLat: lat, destinationLng: lng } = trip;
  return lat === null || lng === null ? null : { lat, lng };
}

function findLongestVisit(day: PlanDay): PlanEvent | undefined {
  return day.events
    .filter((event) => event.place && isVisit(event))
    .sort((first, second) => second.durationMin - first.durationMin)
    .at(0);
}

/**
 * Returns, per day index, where the day is spent: at its longest visit, else at that night's stay,
 * else where the day before ended. The trip starts at its destination.
 */
export function listDayLocations(plan: TripPlan): (Coordinates | null)[] {
  const stays = listNightStays(plan);
  let lastLocation = getDestinationCoordinates(plan);
  return plan.days.map((day) => {
    const location = findLongestVisit(day)?.place ?? stays[day.index]?.place ?? lastLocation;
    const finalPlace = day.events.map(getFinalPlace).filter(Boolean).at(-1);
    lastLocation = stays[day.index]?.place ?? finalPlace ?? location;
    return location;
  });
}
