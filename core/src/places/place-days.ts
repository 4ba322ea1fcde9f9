import { listNightStays, type PlanDay, type TripPlan } from '../plan/index.ts';
import type { Coordinates, Place } from '../schemas/index.ts';
import { convertToWallClock, type Instant } from '../time/index.ts';
import { findNearestLocation, isSameRegion } from '../travel/index.ts';
import type { PlaceInput } from './place-input.ts';
import { getPlaceKey } from './place-ops.ts';

function findPlannedDay(days: readonly PlanDay[], place: PlaceInput): PlanDay | undefined {
  const key = getPlaceKey(place);
  return days.find(({ events }) =>
    events.some((event) => event.place && getPlaceKey(event.place) === key),
  );
}

export function isPlacePlanned(plan: TripPlan, place: PlaceInput): boolean {
  return findPlannedDay(plan.days, place) !== undefined;
}

/** Returns the next day with an event at `place`, else the next one in its region. */
export function findLikelyDay(plan: TripPlan, place: PlaceInput, now: Instant): PlanDay {
  const today = convertToWallClock(now, place.timezone ?? plan.timezone).date;
  const days = today > plan.endDate ? plan.days : plan.days.filter(({ date }) => date >= today);
  const isInRegion = ({ index }: PlanDay): boolean =>
    plan.dayLocations[index].regions.some((region) => isSameRegion(region, place));
  return findPlannedDay(days, place) ?? days.find(isInRegion) ?? days[0];
}

/** Returns the trip's nearest lodging in the region of `location`, unless it is approximate. */
export function findNearestStay(plan: TripPlan, location: Coordinates): Place | undefined {
  const places = listNightStays(plan).flatMap((stay) => stay?.place ?? []);
  const place = findNearestLocation(location, places);
  return place && !place.isApproximate && isSameRegion(place, location) ? place : undefined;
}
