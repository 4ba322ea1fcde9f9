import {
  estimateTravelMinutes,
  type Coordinates,
  type DestinationDetails,
  type TravelMode,
} from '@daybyday/core';
import type { Candidate, Preferences } from '../planning/candidate.ts';

/** What a day, or the part of it on one side of a journey, can be made of. */
export interface Area {
  /** Null for a town that the catalogue lacks. */
  destination: DestinationDetails | null;
  /** The hotel, else the centre of the destination. */
  center: Coordinates;
  candidates: Candidate[];
  /** The days here that have to share the candidates, this one included. */
  remainingDayCount: number;
  preferences: Preferences;
  /** The sides of a road, along which a day may pass any number of districts. */
  isCorridor?: boolean;
}

/** Returns the travel time to `place` from the nearest of `points`; Infinity if there is none. */
export function computeNearestMinutes(
  place: Coordinates,
  points: readonly Coordinates[],
  travelMode: TravelMode,
): number {
  return Math.min(...points.map((point) => estimateTravelMinutes(point, place, travelMode)));
}
