import type { LegOverride, Place, TravelMode } from '../schemas/index.ts';
import { isWithinApproximateTown, type TravelLocation } from './distance.ts';
import { estimateTravel, estimateTravelByMode, type TravelEstimate } from './estimate-travel.ts';

/** An approximate place can lie anywhere in its town, so no other place there counts as near. */
const MIN_APPROXIMATE_TRAVEL_MINUTES = 25;

/** The travel that reaches an event. */
export interface Leg<L extends TravelLocation = Place> extends TravelEstimate {
  origin: L;
  destination: L;
  override: LegOverride | null;
}

interface LegTarget<L extends TravelLocation> {
  place: L | null;
  legOverrides?: readonly LegOverride[];
}

/** Returns null if either end is unknown, or if no distance is known to separate them. */
export function findLeg<L extends TravelLocation>(
  origin: L | null,
  { place: destination, legOverrides }: LegTarget<L>,
  travelMode: TravelMode,
): Leg<L> | null {
  if (!origin || !destination || isWithinApproximateTown(origin, destination)) {
    return null;
  }
  const override =
    legOverrides?.find(
      ({ originPlaceId, destinationPlaceId }) =>
        originPlaceId === origin.id && destinationPlaceId === destination.id,
    ) ?? null;
  const { mode, minutes, distanceM } = override
    ? estimateTravelByMode(origin, destination, override.mode)
    : estimateTravel(origin, destination, travelMode);
  return distanceM === 0
    ? null
    : { mode, minutes: override?.minutes ?? minutes, distanceM, origin, destination, override };
}

/** Returns the time to allow for travel, or 0 if either end is unknown. */
export function estimateTravelMinutes(
  origin: TravelLocation | null,
  destination: TravelLocation | null,
  travelMode: TravelMode,
  legOverrides?: readonly LegOverride[],
): number {
  if (origin && destination && isWithinApproximateTown(origin, destination)) {
    const { minutes } = estimateTravel(origin, destination, travelMode);
    return origin === destination ? 0 : Math.max(minutes, MIN_APPROXIMATE_TRAVEL_MINUTES);
  }
  return findLeg(origin, { place: destination, legOverrides }, travelMode)?.minutes ?? 0;
}
