import {
  computeStraightDistanceM,
  fitRoute,
  sumNights,
  type CatalogueRoute,
  type CatalogueRouteStop,
  type Connection,
  type Destination,
  type DestinationDetails,
} from '@daybyday/core';
import { rankByValue } from '../planning/candidate.ts';

/** Added to a leg for which the catalogue has no connection, since there may be no direct way. */
const UNCONNECTED_LEG_PENALTY_M = 300_000;

/** Where a booking makes a route start or end. */
export interface RouteEnd {
  destination: DestinationDetails;
  /** What it gets if it is not one of the route's stops. */
  nightCount: number;
}

export interface RouteEnds {
  entry: RouteEnd | null;
  exit: RouteEnd | null;
}

function computeLegCostM(from: Destination, to: Destination, connections: Connection[]): number {
  const isConnected = connections.some(({ fromDestinationId, toDestinationId }) =>
    [from.id, to.id].every((id) => id === fromDestinationId || id === toDestinationId),
  );
  return (
    computeStraightDistanceM(from.place, to.place) + (isConnected ? 0 : UNCONNECTED_LEG_PENALTY_M)
  );
}

function computeRouteCostM(stops: CatalogueRouteStop[], connections: Connection[]): number {
  return stops
    .slice(1)
    .map((stop, index) => computeLegCostM(stops[index].destination, stop.destination, connections))
    .reduce((totalM, costM) => totalM + costM, 0);
}

/** These keep the neighbours that the catalogue gave each stop, at all but one joint. */
function listRotations(stops: CatalogueRouteStop[]): CatalogueRouteStop[][] {
  return Array.from({ length: Math.max(stops.length, 1) }, (_, index) => [
    ...stops.slice(index),
    ...stops.slice(0, index),
  ]);
}

/** Puts the ends first and last, adds those that `stops` lacks, and orders the rest between them. */
function orderStops(
  stops: CatalogueRouteStop[],
  { entry, exit }: RouteEnds,
  connections: Connection[],
): CatalogueRouteStop[] {
  const firstStop =
    stops.find(({ destination }) => destination.id === entry?.destination.id) ??
    (entry && { ...entry, priority: 1 });
  const lastStop =
    stops.findLast((stop) => stop !== firstStop && stop.destination.id === exit?.destination.id) ??
    (exit && { ...exit, priority: 1 });
  const otherStops = stops.filter((stop) => stop !== firstStop && stop !== lastStop);
  const orders = [otherStops, otherStops.toReversed()]
    .flatMap(listRotations)
    .map((order) => [firstStop, ...order, lastStop].filter((stop) => stop !== null));
  return rankByValue(orders, (order) => -Math.round(computeRouteCostM(order, connections)))[0];
}

/** On a one-way road trip, an optional stop beyond either end would mean driving its road twice. */
function omitOuterStops(route: CatalogueRoute, { entry, exit }: RouteEnds): CatalogueRoute {
  const [firstIndex, lastIndex] = [entry, exit]
    .map((end) => route.stops.findIndex((stop) => stop.destination.id === end?.destination.id))
    .sort((first, second) => first - second);
  if (route.travelMode !== 'car' || firstIndex === -1 || firstIndex === lastIndex) {
    return route;
  }
  const stops = route.stops.filter(
    ({ priority }, index) => priority === 1 || (firstIndex <= index && index <= lastIndex),
  );
  return { ...route, stops };
}

/** As `fitRoute`, from `ends.entry` to `ends.exit`. It ignores them if `nightCount` is too low. */
export function fitRouteEnds(
  route: CatalogueRoute,
  nightCount: number,
  ends: RouteEnds,
): CatalogueRouteStop[] {
  const knownEnds = [ends.entry, ends.exit].filter((end) => end !== null);
  const connections = route.connections.concat(
    knownEnds.flatMap(({ destination }) => destination.connections),
  );
  // An end that is added takes its night from the route's own stops.
  for (let ownCount = nightCount; ownCount > 0 && knownEnds.length > 0; ownCount--) {
    const stops = orderStops(fitRoute(omitOuterStops(route, ends), ownCount), ends, connections);
    if (sumNights(stops) <= nightCount) {
      stops[0].nightCount += nightCount - sumNights(stops);
      return stops;
    }
  }
  return fitRoute(route, nightCount);
}
