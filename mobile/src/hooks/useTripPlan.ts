import type { TripPlan } from '@daybyday/core';
import { useOpenTrip } from './useOpenTrip';

/** The trip must be loaded. Days that an edit does not touch keep their identity. */
export function useTripPlan(tripId: string): TripPlan {
  return useOpenTrip(tripId, (trip) => trip.plan);
}
