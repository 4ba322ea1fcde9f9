import type { OpenTrip } from '../database/trip-types';
import { useTripStore } from './useTripStore';

/** Selects from a loaded trip. Call it below a component that waits for `useTrip` to be ready. */
export function useOpenTrip<Value>(tripId: string, selectValue: (trip: OpenTrip) => Value): Value {
  return useTripStore((state) => {
    const trip = state.openTripsById.get(tripId);
    if (!trip) {
      throw new Error(`Trip ${tripId} is not loaded; render this only while useTrip is ready`);
    }
    return selectValue(trip);
  });
}
