import { computeStraightDistanceM, type Coordinates, type Destination } from '@daybyday/core';

const SETTLEMENT_RADIUS_M = 25_000;
const AREA_RADIUS_M = 90_000;

/** `isTerminal` is for an airport or a station, which can lie far outside the city that it serves. */
export function isWithinDestination(
  location: Coordinates,
  { kind, place }: Destination,
  isTerminal = false,
): boolean {
  const isSettlement = kind === 'city' || kind === 'town';
  return (
    computeStraightDistanceM(location, place) <=
    (isSettlement && !isTerminal ? SETTLEMENT_RADIUS_M : AREA_RADIUS_M)
  );
}
