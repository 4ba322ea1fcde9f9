import {
  type TripState,
  type TripPlan,
  compareByCreation,
  hasCompanions,
  listLiveRecords,
  type Entity,
  type RecordByEntity,
} from '@daybyday/core';
import { useEffect, useMemo, useState } from 'react';
import { getErrorMessage } from '../api/errors';
import type { OpenTrip } from '../database/trip-types';
import { useUserData } from './session-hooks';
import { useTripStore, useTripSummary } from './trip-list-hooks';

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

/** The trip must be loaded. */
export function useTripState(tripId: string): TripState {
  return useOpenTrip(tripId, (trip) => trip.state);
}

/** The trip must be loaded. Days that an edit does not touch keep their identity. */
export function useTripPlan(tripId: string): TripPlan {
  return useOpenTrip(tripId, (trip) => trip.plan);
}

/** A solo traveller sees no group controls. The trip must be loaded. */
export function useHasCompanions(tripId: string): boolean {
  return useOpenTrip(tripId, (trip) => hasCompanions(trip.state));
}

/** Returns the live records of `entity`, oldest first. The trip must be loaded. */
export function useLiveRecords<E extends Entity>(
  tripId: string,
  entity: E,
): readonly RecordByEntity[E][] {
  const recordsById = useOpenTrip(tripId, (trip) => trip.state[entity]);
  return useMemo(
    () => listLiveRecords<RecordByEntity[E]>(recordsById).sort(compareByCreation),
    [recordsById],
  );
}
