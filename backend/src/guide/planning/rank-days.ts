import {
  computePlannedMinutes,
  isSameRegion,
  isVisit,
  type PlanEvent,
  type Coordinates,
  type PlanDay,
} from '@daybyday/core';
import { computeNearestKm, rankByValue } from './candidate.ts';
import type { TripGazetteer } from './trip-gazetteer.ts';

const MAX_DAY_COUNT = 7;
/** Beyond this, a place is a separate outing whichever day it is on. */
const MAX_DETOUR_KM = 3;
const PLANNED_MINUTES_PER_KM = 240;

export function listSightEvents(day: PlanDay): PlanEvent[] {
  return day.events.filter((event) => isVisit(event) && event.type !== 'meal');
}

/**
 * Returns the days on which to try a new stop: the one asked for, else the remaining ones in the
 * region of `point`, with the ones that pass it or have the most room first.
 */
export function rankDays(
  gazetteer: TripGazetteer,
  dayIndex: number | undefined,
  point: Coordinates | null | undefined,
): PlanDay[] {
  const { plan } = gazetteer;
  if (dayIndex !== undefined) {
    return [plan.days[dayIndex]];
  }
  const today = gazetteer.getCurrentWallClock().date;
  const days = plan.days.filter(({ date }) => date >= today || today > plan.endDate);
  const localDays = days.filter((day) =>
    plan.dayLocations[day.index].regions.some((region) => !point || isSameRegion(region, point)),
  );
  const rankedDays = rankByValue(localDays.length > 0 ? localDays : days, (day) => {
    const sightPlaces = listSightEvents(day).flatMap((event) => event.place ?? []);
    const detourKm = point ? Math.min(computeNearestKm(point, sightPlaces), MAX_DETOUR_KM) : 0;
    return -detourKm - computePlannedMinutes(day) / PLANNED_MINUTES_PER_KM;
  });
  return rankedDays.slice(0, MAX_DAY_COUNT);
}
