import { getPlaceKey } from '../places/index.ts';
import type { PlanDay, TripPlan } from '../plan/index.ts';
import type { DayLayout, DaySlot } from './day-layouts.ts';
import { getArrivalDayIndex, type RouteStop } from './route-stops.ts';

/** The days of a stop that has lost nights are merged into its last one. */
function listStopSlots({ place, nightCount }: RouteStop, days: readonly PlanDay[]): DaySlot[] {
  return Array.from({ length: nightCount }, (_, offset) => ({
    sourceDays: days.slice(offset, offset === nightCount - 1 ? undefined : offset + 1),
    nightIndex: (days.at(offset) ?? days.at(-1))?.index ?? null,
    destination: place,
  }));
}

export interface EditedRouteStop extends RouteStop {
  /** Its index in the route before the edit, which tells a loop's two visits to a place apart. */
  previousIndex?: number;
}

/** Returns, per stop, its index in `previousStops`, or -1 if it is new. */
function matchStops(
  previousStops: readonly RouteStop[],
  stops: readonly EditedRouteStop[],
): number[] {
  const previousKeys = previousStops.map(({ place }) => getPlaceKey(place));
  // A companion's edit can have put another place at `previousIndex`.
  const indexes = stops.map(({ place, previousIndex = -1 }) =>
    previousKeys[previousIndex] === getPlaceKey(place) ? previousIndex : -1,
  );
  stops.forEach(({ place }, stopIndex) => {
    if (indexes[stopIndex] === -1) {
      indexes[stopIndex] = previousKeys.findIndex(
        (key, index) => key === getPlaceKey(place) && !indexes.includes(index),
      );
    }
  });
  return indexes;
}

/**
 * Makes the trip as long as `stops`, and moves each day along with its stop in `previousStops`. The
 * last day stays last, and any other day whose stop is gone keeps its date. Without `previousStops`,
 * every day keeps its date.
 */
export function createRouteLayout(
  { days, startDate }: TripPlan,
  previousStops: readonly RouteStop[],
  stops: readonly EditedRouteStop[],
): DayLayout {
  const previousDays = previousStops.map((_, index) =>
    days.slice(
      getArrivalDayIndex(previousStops, index),
      getArrivalDayIndex(previousStops, index + 1),
    ),
  );
  const slots = matchStops(previousStops, stops).flatMap((previousIndex, index) =>
    listStopSlots(stops[index], previousDays[previousIndex] ?? []),
  );
  slots.push({
    sourceDays: previousStops.length > 0 ? days.slice(-1) : [],
    nightIndex: null,
    destination: stops.at(-1)?.place ?? null,
  });
  const placedDays = new Set(slots.flatMap(({ sourceDays }) => sourceDays));
  for (const day of days.filter((candidate) => !placedDays.has(candidate))) {
    slots[Math.min(day.index, slots.length - 1)].sourceDays.push(day);
  }
  return { startDate, slots };
}
