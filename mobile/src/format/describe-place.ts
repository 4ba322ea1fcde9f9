import {
  computeRouteDistanceM,
  findNearestStop,
  getWeekday,
  type LocalDate,
  type PlaceInput,
  type PlanDay,
} from '@daybyday/core';
import { describeDayHours, type Formatters } from '.';

/** Returns undefined if the hours on `date` are unknown. */
export function describePlaceHours(
  place: PlaceInput,
  date: LocalDate,
  formatters: Formatters,
): string | undefined {
  const dayHours = place.openingHours?.[getWeekday(date)];
  return dayHours && describeDayHours(dayHours, formatters);
}

/** "590 m from Cathedral". Returns undefined if no event of `day` has a place. */
export function describeNearestStop(
  place: PlaceInput,
  day: PlanDay,
  { formatDistance }: Formatters,
): string | undefined {
  const stop = findNearestStop(day, place);
  if (!stop) {
    return undefined;
  }
  const distanceM = computeRouteDistanceM(stop, place);
  return distanceM === 0
    ? 'Already a stop that day'
    : `${formatDistance(distanceM)} from ${stop.name}`;
}
