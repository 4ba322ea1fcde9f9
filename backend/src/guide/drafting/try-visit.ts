import { PACE_LIMIT_MINUTES, type LocalTime } from '@daybyday/core';
import { getEarlierTime } from '../planning/compare-times.ts';
import type { DayPlanner } from '../planning/day-planner.ts';
import type { Area } from './area.ts';
import { getPossibleLimits, listBestLimits } from './day-conditions.ts';
import { listReservationWindows } from './reserve-meals.ts';
import type { Visit } from './visits.ts';

const DINNER_MINUTES = 90;
const LATEST_FULL_DAY_START = '11:00';

export interface VisitOptions {
  /** Such a visit is worth a late meal, and a time of day that is not its best. */
  isEssential?: boolean;
  mayReplaceLunch?: boolean;
  maxDetourMinutes?: number;
  latestStart?: LocalTime;
}

/** Adds all places of `visit` to the day in their order, or none. */
export function tryVisit(
  planner: DayPlanner,
  { places }: Visit,
  area: Area,
  { isEssential, mayReplaceLunch, maxDetourMinutes, latestStart = '23:59' }: VisitOptions,
): boolean {
  const maxMinutes = PACE_LIMIT_MINUTES[planner.plan.pace] - DINNER_MINUTES;
  const [firstStop, ...laterStops] = places.map((place, index) => ({
    id: place.id,
    place,
    durationMin: Math.min(place.visitMinutes, maxMinutes),
    previousStopId: places[index - 1]?.id,
    ...getPossibleLimits(place, area),
  }));
  // On a drive, the road decides the order.
  const bestLimits = area.isCorridor ? [] : listBestLimits(firstStop.place, area);
  const hasBetterDay =
    area.remainingDayCount > 1 && (planner.limits.earliestStart ?? '') > LATEST_FULL_DAY_START;
  const acceptsAnyTime = bestLimits.length === 0 || (isEssential && !hasBetterDay);
  const lateMeals = planner.stops.flatMap((stop) =>
    stop.meal === 'lunch' || (stop.meal === 'dinner' && !area.preferences.hasChildren)
      ? { ...stop, latestStart: listReservationWindows(stop.meal, area)[1].latestStart }
      : [],
  );
  return [...bestLimits, ...(acceptsAnyTime ? [firstStop] : [])].some((limits) => {
    const stops = [
      { ...firstStop, ...limits, latestStart: getEarlierTime(latestStart, limits.latestStart) },
      ...laterStops,
    ];
    return (
      planner.tryStops(stops, { maxDetourMinutes }) ||
      (isEssential && planner.tryStops([...stops, ...lateMeals], { maxDetourMinutes })) ||
      (mayReplaceLunch && planner.tryStops(stops, { maxDetourMinutes, removedId: 'lunch' }))
    );
  });
}
