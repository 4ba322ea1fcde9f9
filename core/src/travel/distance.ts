import type { Coordinates } from '../schemas/index.ts';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const ROUTE_DETOUR_FACTOR = 1.3;
/** Wide enough to hold a city and its outlying airports. */
const REGION_RADIUS_M = 100_000;
/** How far from its centre a town's own places are taken to lie. */
const TOWN_RADIUS_M = 20_000;

export interface TravelLocation extends Coordinates {
  /** Leg overrides name a trip's place by this. */
  id?: string;
  /** The coordinates are those of the town. */
  isApproximate?: boolean;
  category?: string | null;
  tags?: readonly string[];
}

/** Returns the great-circle distance, by the haversine formula. */
export function computeStraightDistanceM(origin: Coordinates, destination: Coordinates): number {
  const haversine =
    Math.sin(((destination.lat - origin.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(origin.lat * RADIANS_PER_DEGREE) *
      Math.cos(destination.lat * RADIANS_PER_DEGREE) *
      Math.sin(((destination.lng - origin.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the estimated distance along streets, rounded to a metre. */
export function computeRouteDistanceM(origin: Coordinates, destination: Coordinates): number {
  return Math.round(computeStraightDistanceM(origin, destination) * ROUTE_DETOUR_FACTOR);
}

export function isSameRegion(first: Coordinates, second: Coordinates): boolean {
  return computeStraightDistanceM(first, second) <= REGION_RADIUS_M;
}

/** Tells whether one location is approximate and the other in its town, at an unknown distance. */
export function isWithinApproximateTown(first: TravelLocation, second: TravelLocation): boolean {
  return (
    Boolean(first.isApproximate || second.isApproximate) &&
    computeStraightDistanceM(first, second) <= TOWN_RADIUS_M
  );
}

export function findNearestLocation<L extends Coordinates>(
  origin: Coordinates,
  locations: readonly L[],
): L | undefined {
  const distancesM = locations.map((location) => computeStraightDistanceM(origin, location));
  return locations[distancesM.indexOf(Math.min(...distancesM))];
}
