import { estimateTravelMinutes, type Coordinates, type TravelMode } from '@daybyday/core';
import type { Candidate, Preferences } from '../planning/candidate.ts';
import type { DayConditions } from './day-conditions.ts';

/** What a day, or the part of it on one side of a journey, can be made of. */
export interface Area extends DayConditions {
  /** The hotel, else the centre of the destination. */
  center: Coordinates;
  /** The places that the draft has not used, and that open on `date`. */
  candidates: Candidate[];
  /** Those that are closed on `date`, which later days can use. */
  closedCandidates: Candidate[];
  /** The places of earlier meals, to which the traveller may return. */
  visitedRestaurants: Candidate[];
  /** The days here that have to share the candidates, this one included. */
  remainingDayCount: number;
  preferences: Preferences;
  /** The sides of a road, along which a day may pass any number of districts. */
  isCorridor?: boolean;
}

export function omitPlaces(area: Area, places: readonly Candidate[]): Area {
  const omittedIds = new Set(places.map(({ id }) => id));
  return { ...area, candidates: area.candidates.filter(({ id }) => !omittedIds.has(id)) };
}

/** Returns the travel time to `place` from the nearest of `points`; Infinity if there is none. */
export function computeNearestMinutes(
  place: Coordinates,
  points: readonly Coordinates[],
  travelMode: TravelMode,
): number {
  return Math.min(...points.map((point) => estimateTravelMinutes(point, place, travelMode)));
}
