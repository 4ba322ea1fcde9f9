import type { Coordinates, EventType, LegMode, TravelMode } from '../schemas/index.ts';
import { computeRouteDistanceM, type TravelLocation } from './distance.ts';

export interface TravelEstimate {
  mode: LegMode;
  minutes: number;
  /** The route distance. */
  distanceM: number;
}

interface EventPlaces<P extends Coordinates> {
  type: EventType;
  place: P | null;
  endPlace: P | null;
}

interface TravelOption {
  mode: LegMode;
  /** `townEndCount` is how many of the leg's two ends are in a town. */
  computeMinutes: (distanceM: number, townEndCount: number) => number;
}

/** The slow streets at each end of a drive that is in a town. */
const TOWN_DRIVE_DISTANCE_M = 2_000;
/** Parks, zoos and museums are also tagged `nature`, but are mostly in towns. */
const COUNTRYSIDE_CATEGORIES = ['sight', 'viewpoint', 'beach'];

/** Every location counts as in a town, except a natural sight such as a waterfall. */
function isInTown({ category, tags }: TravelLocation): boolean {
  return !(tags?.includes('nature') && COUNTRYSIDE_CATEGORIES.includes(category ?? ''));
}

function computeMinutesAtSpeed(distanceM: number, kilometersPerHour: number): number {
  return (distanceM * 60) / (kilometersPerHour * 1_000);
}

const WALK: TravelOption = {
  mode: 'walk',
  computeMinutes: (distanceM) => computeMinutesAtSpeed(distanceM, 4.5),
};
const LOCAL_TRANSIT: TravelOption = {
  mode: 'transit',
  computeMinutes: (distanceM) => 10 + computeMinutesAtSpeed(distanceM, 25),
};
const INTERCITY_TRANSIT: TravelOption = {
  mode: 'transit',
  computeMinutes: (distanceM) => 30 + computeMinutesAtSpeed(distanceM, 90),
};
const CAR: TravelOption = {
  mode: 'drive',
  computeMinutes: (distanceM, townEndCount) => {
    const parkingMinutes = 1 + townEndCount;
    const townDistanceM = Math.min(distanceM, townEndCount * TOWN_DRIVE_DISTANCE_M);
    return (
      parkingMinutes +
      computeMinutesAtSpeed(townDistanceM, 30) +
      computeMinutesAtSpeed(distanceM - townDistanceM, 80)
    );
  },
};

const OPTIONS_BY_TRAVEL_MODE: Record<TravelMode, TravelOption[]> = {
  transit: [WALK, LOCAL_TRANSIT, INTERCITY_TRANSIT],
  car: [WALK, CAR],
};

const OPTIONS_BY_LEG_MODE: Record<LegMode, TravelOption[]> = {
  walk: [WALK],
  transit: [LOCAL_TRANSIT, INTERCITY_TRANSIT],
  drive: [CAR],
};

function estimateFastestOption(
  origin: TravelLocation,
  destination: TravelLocation,
  options: TravelOption[],
): TravelEstimate {
  const distanceM = computeRouteDistanceM(origin, destination);
  const townEndCount = [origin, destination].filter(isInTown).length;
  let fastestMode: LegMode = 'walk';
  let leastMinutes = Infinity;
  for (const { mode, computeMinutes } of options) {
    const minutes = computeMinutes(distanceM, townEndCount);
    if (minutes < leastMinutes) {
      fastestMode = mode;
      leastMinutes = minutes;
    }
  }
  return { mode: fastestMode, minutes: Math.ceil(leastMinutes), distanceM };
}

/** Returns the fastest option that `travelMode` has, with its time rounded up to a minute. */
export function estimateTravel(
  origin: TravelLocation,
  destination: TravelLocation,
  travelMode: TravelMode,
): TravelEstimate {
  return estimateFastestOption(origin, destination, OPTIONS_BY_TRAVEL_MODE[travelMode]);
}

export function estimateTravelByMode(
  origin: TravelLocation,
  destination: TravelLocation,
  legMode: LegMode,
): TravelEstimate {
  return estimateFastestOption(origin, destination, OPTIONS_BY_LEG_MODE[legMode]);
}

/** A journey is an event that ends somewhere else than it starts. */
export function isJourney(event: { type: EventType }): boolean {
  return event.type === 'flight' || event.type === 'transport';
}

/** Returns where the traveller is when `event` ends, or null if that is unknown. */
export function getFinalPlace<P extends Coordinates>(event: EventPlaces<P>): P | null {
  return isJourney(event) ? event.endPlace : event.place;
}

/** A visit without a place, such as lunch, leaves the traveller at the last known one. */
export function changesLocation(event: EventPlaces<Coordinates>): boolean {
  return event.place !== null || isJourney(event) || event.type === 'lodging';
}
