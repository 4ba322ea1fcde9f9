import type { TripState } from '@daybyday/core';
import { useOpenTrip } from './useOpenTrip';

/** The trip must be loaded. */
export function useTripState(tripId: string): TripState {
  return useOpenTrip(tripId, (trip) => trip.state);
}
