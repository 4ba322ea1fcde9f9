import type { Coordinates, EventType } from '../schemas/index.ts';
import { computeRouteDistanceM } from './distance.ts';

export type TravelMode = 'walk' | 'transit' | 'drive';

export interface TravelEstimate {
  mode: TravelMode;
  minutes: number;
  /** The route distance. */
  distanceM: number;
}

interface EventPlaces<P extends Coordinates> {
  type: EventType;
  place: P | null;
  endPlace: P | null;
}

const TRAVEL_MODES = [
  { mode: 'walk', overheadMinutes: 0, metersPerHour: 4_500 },
  { mode: 'transit', overheadMinutes: 10, metersPerHour: 25_000 },
  { mode: 'drive', overheadMinutes: 30, metersPerHour: 90_000 },
] as const;

/** Returns the estimate for the fastest mode, with its time rounded up to a minute. */
export function estimateTravel(origin: Coordinates, destination: Coordinates): TravelEstimate {
  const distanceM = computeRouteDistanceM(origin, destination);
  let fastestMode: TravelMode = 'walk';
  let leastMinutes = Infinity;
  for (const { mode, overheadMinutes, metersPerHour } of TRAVEL_MODES) {
    const minutes = overheadMinutes + (distanceM * 60) / metersPerHour;
    if (minutes < leastMinutes) {
      fastestMode = mode;
      leastMinutes = minutes;
    }
  }
  return { mode: fastestMode, minutes: Math.ceil(leastMinutes), distanceM };
}

/** Returns the estimated travel time rounded up to a minute, or 0 if either end is unknown. */
export function estimateTravelMinutes(
  origin: Coordinates | null,
  destination: Coordinates | null,
): number {
  return origin && destination ? estimateTravel(origin, destination).minutes : 0;
}

/** A journey is an event that ends somewhere else than it starts. */
export function isJourney(event: { type: EventType }): boolean {
  return event.type === 'flight' || event.type === 'transport';
}

/** Returns where the traveller is when `event` ends, or null if that is unknown. */
export function getFinalPlace<P extends Coordinates>(event: EventPlaces<P>): P | null {
  return isJourney(event) ? event.endPlace : event.place;
}

/** Returns null unless both the end of `previousEvent` and the start of `nextEvent` have a place. */
export function estimateTravelBetweenEvents(
  previousEvent: EventPlaces<Coordinates>,
  nextEvent: { place: Coordinates | null },
): TravelEstimate | null {
  const origin = getFinalPlace(previousEvent);
  return origin && nextEvent.place ? estimateTravel(origin, nextEvent.place) : null;
}
