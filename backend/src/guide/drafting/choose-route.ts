import {
  convertGazetteerPlace,
  getDestinationCoordinates,
  isSameRegion,
  isVisit,
  listPlanEvents,
  listRouteStops,
  sumNights,
  type Destination,
  type ProposedRoute,
  type RouteStop,
  type TravelMode,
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

/** A trip whose traveller has planned visits keeps the mode that those were timed with. */
export function getUsualTravelMode(
  plan: TripPlan,
  route: ProposedRoute | null,
  destinations: Destination[],
): TravelMode {
  const hasOwnVisits = listPlanEvents(plan).some((event) => isVisit(event) && !event.booking);
  const isCarUsual =
    destinations.length > 0 && destinations.every((destination) => destination.isCarUsual);
  return route?.travelMode === 'car' || (isCarUsual && !hasOwnVisits) ? 'car' : plan.travelMode;
}

/** A route without stops sets only the mode. The traveller's own route keeps its mode. */
export function addTravelMode(
  plan: TripPlan,
  route: ProposedRoute | null,
  travelMode: TravelMode,
): ProposedRoute | null {
  const isUnchanged = !route && travelMode === plan.travelMode;
  return isUnchanged || listRouteStops(plan).length > 0
    ? null
    : { stops: route?.stops ?? [], travelMode };
}
