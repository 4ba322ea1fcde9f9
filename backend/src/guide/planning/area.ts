import { isSameRegion, type Coordinates, type DayLocation } from '@daybyday/core';
import { computeNearestKm, isExcluded, type Candidate, type Preferences } from './candidate.ts';
import type { TripGazetteer } from './trip-gazetteer.ts';

/** A place beyond this distance from the centre makes a day trip. */
export const CITY_RADIUS_KM = 15;
export const DAY_TRIP_RADIUS_KM = 70;

/** What a day at one location can be made of. */
export interface Area {
  center: Coordinates;
  candidates: Candidate[];
  /** The days in this region that have to share the candidates, this one included. */
  remainingDayCount: number;
  preferences: Preferences;
}

function findMedianPoint(points: readonly Coordinates[]): Coordinates {
  const findMedian = (values: number[]): number =>
    values.sort((first, second) => first - second)[Math.floor(values.length / 2)];
  return {
    lat: findMedian(points.map(({ lat }) => lat)),
    lng: findMedian(points.map(({ lng }) => lng)),
  };
}

export function isOutOfTown(place: Coordinates, { center }: Area): boolean {
  return computeNearestKm(place, [center]) > CITY_RADIUS_KM;
}

/** Returns null if no place is known at `location`, so that a town is not planned as its neighbour. */
export async function loadArea(
  gazetteer: TripGazetteer,
  location: DayLocation,
  dayIndex: number,
  preferences: Preferences,
  excludedIds: ReadonlySet<string>,
): Promise<Area | null> {
  const places = await gazetteer.listCandidates(location, DAY_TRIP_RADIUS_KM, dayIndex);
  const center = location.isTerminal && places.length > 0 ? findMedianPoint(places) : location;
  const radiusKm = location.isTerminal ? DAY_TRIP_RADIUS_KM : CITY_RADIUS_KM;
  const isCovered = await gazetteer.hasPlaces(location, radiusKm);
  const candidates = places.filter(
    (place) =>
      (isCovered || place.isSaved) && !excludedIds.has(place.id) && !isExcluded(place, preferences),
  );
  if (!isCovered && candidates.length === 0) {
    return null;
  }
  const remainingDays = gazetteer.plan.dayLocations
    .slice(dayIndex)
    .filter(({ regions }) => regions.some((region) => isSameRegion(region, location)));
  return { center, candidates, remainingDayCount: remainingDays.length, preferences };
}
