import type { TripState } from '../change-sets/index.ts';
import { getPlaceKey, type PlaceInput } from '../places/index.ts';
import { listDayDestinations } from '../plan/day-destinations.ts';
import type { PlanDay } from '../plan/index.ts';

/** Consecutive nights at one destination. */
export interface RouteStop {
  place: PlaceInput;
  nightCount: number;
}

export function sumNights(stops: readonly { nightCount: number }[]): number {
  return stops.reduce((sum, { nightCount }) => sum + nightCount, 0);
}

/** Joins each run of stops with one key into its first stop. */
export function mergeAdjacentStops<Stop extends { nightCount: number }>(
  stops: readonly Stop[],
  getKey: (stop: Stop) => string,
): Stop[] {
  const mergedStops: Stop[] = [];
  for (const stop of stops) {
    const previousStop = mergedStops.at(-1);
    if (previousStop && getKey(previousStop) === getKey(stop)) {
      previousStop.nightCount += stop.nightCount;
    } else {
      mergedStops.push({ ...stop });
    }
  }
  return mergedStops;
}

/**
 * Returns the runs of nights with one destination; none if the trip has no route. A night without a
 * destination belongs to the stop before it, else to the first.
 */
export function listRouteStops({
  days,
}: {
  days: readonly Pick<PlanDay, 'destination'>[];
}): RouteStop[] {
  let place = days.find(({ destination }) => destination)?.destination;
  const nights = days.flatMap((day) => {
    place = day.destination ?? place;
    return place ? { place, nightCount: day === days.at(-1) ? 0 : 1 } : [];
  });
  return mergeAdjacentStops(nights, (stop) => getPlaceKey(stop.place));
}

/** Names the stops of the trip in `state`, without the cost of building its plan. */
export function listStopNames(state: TripState): string[] {
  return listRouteStops({ days: listDayDestinations(state) }).map(({ place }) => place.name);
}

/** Returns the index of the day on which the stop at `stopIndex` is reached. */
export function getArrivalDayIndex(
  stops: readonly { nightCount: number }[],
  stopIndex: number,
): number {
  return sumNights(stops.slice(0, stopIndex));
}
