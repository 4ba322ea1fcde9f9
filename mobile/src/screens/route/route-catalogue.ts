import {
  computeStraightDistanceM,
  convertCatalogueStop,
  convertGazetteerPlace,
  fitRoute,
  getPlaceKey,
  type CatalogueRoute,
  type Connection,
  type Destination,
  type GazetteerPlace,
  type PlaceInput,
  type RouteStop,
  type TravelMode,
} from '@daybyday/core';

type UsualConnection = Pick<Connection, 'mode' | 'minutes'>;

/** What the server knows around one trip. It is stored as JSON, for use offline. */
export interface RouteCatalogue {
  /** The trip's destination. */
  place: GazetteerPlace | null;
  /** Those of `place`. */
  routes: CatalogueRoute[];
  /** The stops of `routes`, and of the routes through the trip's other stops. */
  destinations: Destination[];
  /** By `getPairKey`. */
  connections: Partial<Record<string, UsualConnection>>;
}

export interface RouteChoice {
  label: string;
  stops: RouteStop[];
  travelMode: TravelMode;
}

export const EMPTY_CATALOGUE: RouteCatalogue = {
  place: null,
  routes: [],
  destinations: [],
  connections: {},
};

const AREA_ID_PATTERN = /^(country|region):/;
const MAX_NEARBY_COUNT = 8;
const MAX_OFTEN_ADDED_COUNT = 5;

function getPairKey(fromPlaceId: string, toPlaceId: string): string {
  return `${fromPlaceId} ${toPlaceId}`;
}

export function buildRouteCatalogue(
  place: GazetteerPlace | null,
  routes: CatalogueRoute[],
  otherRoutes: CatalogueRoute[],
): RouteCatalogue {
  const allRoutes = [...routes, ...otherRoutes];
  const destinationsById = new Map(
    allRoutes.flatMap(({ stops }) => stops).map(({ destination }) => [destination.id, destination]),
  );
  const getPlaceId = (id: string): string => destinationsById.get(id)?.place.id ?? id;
  const connections: RouteCatalogue['connections'] = {};
  for (const connection of allRoutes.flatMap((route) => route.connections)) {
    const { fromDestinationId, toDestinationId, mode, minutes } = connection;
    const key = getPairKey(getPlaceId(fromDestinationId), getPlaceId(toDestinationId));
    connections[key] ??= { mode, minutes };
  }
  return { place, routes, destinations: [...destinationsById.values()], connections };
}

export function findConnection(
  catalogue: RouteCatalogue,
  from: PlaceInput,
  to: PlaceInput,
): UsualConnection | undefined {
  return catalogue.connections[getPairKey(getPlaceKey(from), getPlaceKey(to))];
}

/** An area is a country or a region that travellers tour. `routes` are those of `place`. */
export function isArea(place: GazetteerPlace, routes: readonly CatalogueRoute[]): boolean {
  return (
    routes.at(0)?.area === place.name || (!place.destinationId && AREA_ID_PATTERN.test(place.id))
  );
}

/** Returns what a trip to `place` visits while it has no route: nothing yet, if that is an area. */
export function listImpliedStops(
  place: GazetteerPlace,
  routes: readonly CatalogueRoute[],
  nightCount: number,
): RouteStop[] {
  return isArea(place, routes) ? [] : [{ place: convertGazetteerPlace(place), nightCount }];
}

export function hasSamePlaces(first: readonly RouteStop[], second: readonly RouteStop[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ place }, index) => getPlaceKey(place) === getPlaceKey(second[index].place))
  );
}

export function hasStopAt(stops: readonly RouteStop[], { id }: GazetteerPlace): boolean {
  return stops.some(({ place }) => place.providerPlaceId === id);
}

/** Fits each route to `nightCount`. A city is offered only the routes that visit it and more. */
export function listRouteChoices(
  place: GazetteerPlace,
  routes: readonly CatalogueRoute[],
  nightCount: number,
): RouteChoice[] {
  const choices = routes
    .map((route) => ({
      label: route.area === place.name ? route.name : `${route.area}: ${route.name}`,
      stops: fitRoute(route, nightCount).map(convertCatalogueStop),
      travelMode: route.travelMode,
    }))
    .filter(({ stops }) => isArea(place, routes) || (stops.length > 1 && hasStopAt(stops, place)));
  // A short trip can leave several routes with the same stops.
  return choices.filter(
    (choice) => choice === choices.find(({ stops }) => hasSamePlaces(stops, choice.stops)),
  );
}

/** Of the other routes' stops that are nearest to `stops`, returns the best known. */
export function listOftenAdded(
  { destinations }: RouteCatalogue,
  stops: readonly RouteStop[],
): Destination[] {
  const computeDistanceM = ({ place }: Destination): number =>
    Math.min(Number.MAX_VALUE, ...stops.map((stop) => computeStraightDistanceM(stop.place, place)));
  return destinations
    .filter(({ place }) => !hasStopAt(stops, place))
    .sort((first, second) => computeDistanceM(first) - computeDistanceM(second))
    .slice(0, MAX_NEARBY_COUNT)
    .sort((first, second) => second.place.popularity - first.place.popularity)
    .slice(0, MAX_OFTEN_ADDED_COUNT);
}
