import type { TripSummary } from '../database/trip-types';
import { useTripStore } from './useTripStore';

/** Returns undefined if the trip is deleted or not on this device. */
export function useTripSummary(tripId: string): TripSummary | undefined {
  const summary = useTripStore((state) => state.summariesById.get(tripId));
  return summary?.trip.isDeleted ? undefined : summary;
}
