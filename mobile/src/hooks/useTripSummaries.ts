import type { TripSummary } from '../database/trip-types';
import { useTripStore } from './useTripStore';

/** Returns the user's trips by start date. */
export function useTripSummaries(): readonly TripSummary[] {
  return useTripStore((state) => state.summaries);
}
