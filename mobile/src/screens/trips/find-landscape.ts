import {
  computeStraightDistanceM,
  findNearestLocation,
  getDestinationCoordinates,
  type Coordinates,
  type Landscape,
  type Trip,
} from '@daybyday/core';
import table from './landscape-table.json';

interface KnownDestination extends Coordinates {
  name: string;
  landscape: Landscape;
}

type TripDestination = Pick<Trip, 'destination' | 'destinationLat' | 'destinationLng'>;

// `dev/covers/landscape-table.spec.ts` generates the table from the catalogue.
const LANDSCAPE_BY_AREA_NAME = new Map(table.areas as [string, Landscape][]);
const DESTINATIONS = (table.destinations as [string, Landscape, number, number][]).map(
  ([name, landscape, lat, lng]): KnownDestination => ({ name, landscape, lat, lng }),
);

/** How far around a destination its landscape is taken to reach. */
const LANDSCAPE_RADII_M: Record<Landscape, number> = {
  city: 25_000,
  coast: 50_000,
  mountains: 70_000,
  desert: 200_000,
  countryside: 70_000,
};
/** Covers the largest radius. Comparing latitudes first spares most distance computations. */
const MAX_LATITUDE_DIFFERENCE = 2;
const DEFAULT_LANDSCAPE = 'countryside';

function findLandscapeAt(location: Coordinates): Landscape | undefined {
  const destinations = DESTINATIONS.filter(
    (destination) =>
      Math.abs(destination.lat - location.lat) <= MAX_LATITUDE_DIFFERENCE &&
      computeStraightDistanceM(destination, location) <= LANDSCAPE_RADII_M[destination.landscape],
  );
  return findNearestLocation(location, destinations)?.landscape;
}

function findLandscapeByName(name: string, near: Coordinates | null): Landscape | undefined {
  const destinations = DESTINATIONS.filter((destination) => destination.name === name);
  return (near ? findNearestLocation(near, destinations) : destinations.at(0))?.landscape;
}

/** The earliest wins a tie. */
function findMostFrequent(landscapes: Landscape[]): Landscape | undefined {
  const counts = landscapes.map((value) => landscapes.filter((other) => other === value).length);
  return landscapes[counts.indexOf(Math.max(...counts))];
}

/** Returns the landscape of most of `stopNames`, else that of the trip's destination. */
export function findTripLandscape(trip: TripDestination, stopNames: readonly string[]): Landscape {
  const location = getDestinationCoordinates(trip);
  const [name] = trip.destination.split(',');
  return (
    findMostFrequent(
      stopNames.flatMap((stopName) => findLandscapeByName(stopName, location) ?? []),
    ) ??
    LANDSCAPE_BY_AREA_NAME.get(name) ??
    (location ? findLandscapeAt(location) : findLandscapeByName(name, null)) ??
    DEFAULT_LANDSCAPE
  );
}
