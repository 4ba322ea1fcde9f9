import { useEffect, useMemo, useState } from 'react';
import { getErrorMessage } from '../api/errors';
import type { OpenTrip } from '../database/trip-types';
import { useTripStore } from './useTripStore';
import { useTripSummary } from './useTripSummary';
import { useUserData } from './useUserData';

export type TripLoadState =
  | { status: 'loading' }
  /** The trip is deleted or not on this device. */
  | { status: 'missing' }
  | { status: 'failed'; errorMessage: string; retry: () => void }
  | { status: 'ready'; trip: OpenTrip };

/** Loads the trip from SQLite on first use. */
export function useTrip(tripId: string): TripLoadState {
  const { trips } = useUserData();
  const isMissing = useTripSummary(tripId) === undefined;
  const trip = useTripStore((state) => state.openTripsById.get(tripId));
  const [failure, setFailure] = useState<{ tripId: string; error: unknown } | null>(null);
  const errorMessage = failure?.tripId === tripId ? getErrorMessage(failure.error) : null;
  const isLoading = !isMissing && !trip && errorMessage === null;

  useEffect(() => {
    if (isLoading) {
      trips.loadTrip(tripId).catch((error: unknown) => setFailure({ tripId, error }));
    }
  }, [isLoading, trips, tripId]);

  return useMemo(() => {
    if (trip) {
      return { status: 'ready', trip };
    }
    if (isMissing) {
      return { status: 'missing' };
    }
    return errorMessage === null
      ? { status: 'loading' }
      : { status: 'failed', errorMessage, retry: () => setFailure(null) };
  }, [trip, isMissing, errorMessage]);
}
