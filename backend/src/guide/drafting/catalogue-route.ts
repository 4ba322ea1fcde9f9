import {
  convertCatalogueStop,
  convertGazetteerPlace,
  getDestinationCoordinates,
  isSameRegion,
  listNightStays,
  listRouteStops,
  mergeAdjacentStops,
  sumNights,
  type CatalogueRoute,
  type CatalogueRouteStop,
  type DayLocation,
  type GazetteerPlace,
  type ProposedRoute,
  type TripPlan,
} from '@daybyday/core';
import type { PlacesService } from '../../places/places.service.ts';
import { rankByValue } from '../planning/candidate.ts';
import type { DestinationLookup } from './destination-lookup.ts';
import { fitRouteEnds, type RouteEnd } from './fit-route-ends.ts';
import { findOpenNights, type OpenNights } from './open-nights.ts';

/** A terminal's city gets a night. A stay has its nights already. */
async function findRouteEnd(
  location: DayLocation | null,
  lookup: DestinationLookup,
): Promise<RouteEnd | null> {
  const destination = location && (await lookup.findAt(location));
  return destination && { destination, nightCount: location?.isTerminal ? 1 : 0 };
}

/** Returns a stop for each night, or null if one of them is outside the catalogue. */
async function listNightStops(
  nights: DayLocation[],
  lookup: DestinationLookup,
): Promise<CatalogueRouteStop[] | null> {
  const stops: CatalogueRouteStop[] = [];
  for (const location of nights) {
    const destination = await lookup.findAt(location);
    if (!destination) {
      return null;
    }
    stops.push({ destination, nightCount: 1, priority: 1 });
  }
  return stops;
}

/** Leaves out the destinations at which the traveller has booked at least the minimum stay. */
function omitBookedStops(route: CatalogueRoute, bookedStops: CatalogueRouteStop[]): CatalogueRoute {
  const stops = route.stops.filter(
    ({ destination: { id, minNightCount } }) =>
      sumNights(bookedStops.filter((stop) => stop.destination.id === id)) <
      Math.max(1, minNightCount),
  );
  return { ...route, stops };
}

/** Fills the open nights from the first of `routes` that passes most of the trip's ends. */
async function fillOpenNights(
  routes: CatalogueRoute[],
  openNights: OpenNights,
  lookup: DestinationLookup,
): Promise<ProposedRoute | null> {
  const earlierStops = await listNightStops(openNights.earlierStays, lookup);
  const laterStops = await listNightStops(openNights.laterStays, lookup);
  if (!earlierStops || !laterStops || routes.length === 0) {
    return null;
  }
  const entry = await findRouteEnd(openNights.entry, lookup);
  const exit = await findRouteEnd(openNights.exit, lookup);
  const countEnds = ({ stops }: CatalogueRoute): number =>
    [entry, exit].filter((end) => stops.some((stop) => stop.destination.id === end?.destination.id))
      .length;
  const route = omitBookedStops(rankByValue(routes, countEnds)[0], earlierStops.concat(laterStops));
  if (!route.stops.some(({ priority }) => priority === 1)) {
    return null;
  }
  const openStops = fitRouteEnds(route, openNights.nightCount, { entry, exit });
  const stops = mergeAdjacentStops(
    [...earlierStops, ...openStops, ...laterStops],
    (stop) => stop.destination.id,
  );
  stops[0].nightCount += openNights.nightCountBeforeArrival;
  return { stops: stops.map(convertCatalogueStop), travelMode: route.travelMode };
}

/** Without a route, a trip to Florence that flies to Rome would be spent in Rome. */
function findDirectRoute(plan: TripPlan, destination: GazetteerPlace): ProposedRoute | null {
  const isReached = plan.dayLocations.some(({ regions }) =>
    regions.some((region) => isSameRegion(region, destination)),
  );
  if (isReached || listNightStays(plan).some((stay) => stay?.place)) {
    return null;
  }
  const stop = { place: convertGazetteerPlace(destination), nightCount: plan.days.length - 1 };
  return { stops: [stop], travelMode: plan.travelMode };
}

/** Returns a route for the nights that the traveller has left open, if the trip needs one. */
export async function findCatalogueRoute(
  plan: TripPlan,
  places: PlacesService,
  lookup: DestinationLookup,
): Promise<ProposedRoute | null> {
  const near = getDestinationCoordinates(plan);
  const openNights = findOpenNights(plan);
  if (!near || !openNights || listRouteStops(plan).length > 0) {
    return null;
  }
  const query = plan.destination || plan.title;
  const [area] = await places.searchPlaces({ query, near, categories: ['city'], limit: 1 });
  if (!area || !isSameRegion(area, near)) {
    return null;
  }
  return area.destinationId
    ? findDirectRoute(plan, area)
    : fillOpenNights(await lookup.service.listRoutes(area.id), openNights, lookup);
}
