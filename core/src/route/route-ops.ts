import {
  buildCreateTripOps,
  buildUpdateOps,
  EMPTY_TRIP_STATE,
  type TripState,
} from '../change-sets/index.ts';
import type { PlaceInput } from '../places/index.ts';
import { PlaceResolver } from '../places/place-resolver.ts';
import { getTripPlan } from '../plan/index.ts';
import type { FieldsInput, Op } from '../schemas/index.ts';
import { buildDestinationZoneOps } from './destination-zone-ops.ts';
import { getArrivalDayIndex, type RouteStop } from './route-stops.ts';

/** Returns the destination of a day. The last stop takes any day after the nights of `stops`. */
function findStopPlace(stops: readonly RouteStop[], dayIndex: number): PlaceInput | null {
  const stop = stops.find((_, index) => dayIndex < getArrivalDayIndex(stops, index + 1));
  return (stop ?? stops.at(-1))?.place ?? null;
}

/** Sets each day's destination, and moves neither days nor events. No stops clear the route. */
export function buildRouteOps(state: TripState, stops: readonly RouteStop[]): Op[] {
  const places = new PlaceResolver(state);
  const { days } = getTripPlan(state);
  const slots = days.map((day) => ({
    sourceDays: [day],
    destination: findStopPlace(stops, day.index),
  }));
  const dayOps = days.flatMap(({ id, index, destinationPlaceId }) =>
    buildUpdateOps(state, 'day', id, {
      destinationPlaceId: places.resolvePlaceId(slots[index].destination, destinationPlaceId),
    }),
  );
  return [...places.createOps, ...dayOps, ...buildDestinationZoneOps(state, slots)];
}

/** Like `buildCreateTripOps`, with `stops` as the trip's route. */
export function buildCreateTripWithRouteOps(
  tripId: string,
  fields: FieldsInput<'trip'>,
  stops: readonly RouteStop[],
): Op[] {
  const places = new PlaceResolver(EMPTY_TRIP_STATE);
  const [tripOp, ...dayOps] = buildCreateTripOps(tripId, fields);
  const routeDayOps = dayOps.map((op, index) => ({
    ...op,
    after: {
      ...op.after,
      destinationPlaceId: places.resolvePlaceId(findStopPlace(stops, index), null),
    },
  }));
  return [tripOp, ...places.createOps, ...routeDayOps];
}
