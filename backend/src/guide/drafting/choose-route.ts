import {
  convertCatalogueStop,
  convertGazetteerPlace,
  fitRoute,
  getDestinationCoordinates,
  isSameRegion,
  listPlanEvents,
  listRouteStops,
  sumNights,
  type ProposedRoute,
  type RouteStop,
  type TripPlan,
} from '@daybyday/core';
import type { PlacesService } from '../../places/places.service.ts';
import { rankByValue } from '../planning/candidate.ts';
import type { DestinationLookup } from './destination-lookup.ts';
import type { PlanningConstraints } from './planning-constraints.ts';

const DEFAULT_NIGHT_COUNT = 2;
const MAX_STOP_COUNT = 30;

/** Stays and journeys between regions make a route too. */
function hasOwnRoute(plan: TripPlan): boolean {
  const regions = plan.dayLocations.flatMap((locations) => locations.regions);
  return (
    listRouteStops(plan).length > 0 ||
    listPlanEvents(plan).some(({ type, place }) => type === 'lodging' && place) ||
    regions.some((region) => !isSameRegion(region, regions[0]))
  );
}

/** Returns the catalogue's first route if the trip is to a country or region and has no route. */
export async function findCatalogueRoute(
  plan: TripPlan,
  places: PlacesService,
  lookup: DestinationLookup,
): Promise<ProposedRoute | null> {
  const near = getDestinationCoordinates(plan);
  if (!near || plan.days.length < 2 || hasOwnRoute(plan)) {
    return null;
  }
  const [area] = await places.searchPlaces({
    query: plan.destination || plan.title,
    near,
    categories: ['city'],
    limit: 1,
  });
  const isArea = area && area.destinationId === null && isSameRegion(area, near);
  const route = isArea ? (await lookup.service.listRoutes(area.id)).at(0) : undefined;
  if (!route) {
    return null;
  }
  const travelMode = plan.travelMode === 'car' ? 'car' : route.travelMode;
  return { stops: fitRoute(route, plan.days.length - 1).map(convertCatalogueStop), travelMode };
}

interface RequestedStop extends RouteStop {
  /** The nights that it usually gets; 0 if the traveller gave a number. */
  weight: number;
}

/** Changes the stops whose nights the traveller left open first. */
function distributeNights(stops: RequestedStop[], nightCount: number): void {
  const rankByShortage = (): RequestedStop[] =>
    rankByValue(stops, (stop) => stop.weight / (stop.nightCount + 1));
  while (sumNights(stops) < nightCount) {
    rankByShortage()[0].nightCount++;
  }
  while (sumNights(stops) > nightCount) {
    rankByValue(stops, (stop) => stop.nightCount)[0].nightCount--;
  }
}

export interface RequestedRoute {
  route: ProposedRoute | null;
  /** The stops that are unknown, or for which the trip has no night. */
  omittedNames: string[];
}

/** Resolves the route that the traveller described, unless the trip has one of its own. */
export async function resolveRequestedRoute(
  plan: TripPlan,
  requestedStops: PlanningConstraints['route'],
  places: PlacesService,
  lookup: DestinationLookup,
): Promise<RequestedRoute> {
  const tripNightCount = plan.days.length - 1;
  const near = getDestinationCoordinates(plan) ?? undefined;
  const stops: RequestedStop[] = [];
  const omittedNames: string[] = [];
  for (const { name, nightCount } of hasOwnRoute(plan)
    ? []
    : requestedStops.slice(0, MAX_STOP_COUNT)) {
    const [city] = await places.searchPlaces({ query: name, near, categories: ['city'], limit: 1 });
    if (city && stops.length < tripNightCount) {
      const destination = await lookup.findById(city.destinationId ?? '');
      stops.push({
        place: convertGazetteerPlace(city),
        nightCount: Math.min(Math.max(nightCount ?? 1, 1), tripNightCount),
        weight: nightCount ? 0 : (destination?.typicalNightCount ?? DEFAULT_NIGHT_COUNT),
      });
    } else {
      omittedNames.push(name);
    }
  }
  if (stops.length === 0) {
    return { route: null, omittedNames };
  }
  distributeNights(stops, tripNightCount);
  return {
    route: { stops: stops.map(({ weight, ...stop }) => stop), travelMode: plan.travelMode },
    omittedNames,
  };
}
