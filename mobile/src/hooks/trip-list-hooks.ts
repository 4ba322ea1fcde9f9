import { type Trip, type MemberRole } from '@daybyday/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { TripSummary } from '../database/trip-types';
import type { TripsState } from '../database/trips-state';
import { useUserData } from './session-hooks';

/** Re-renders when the identity of the selected value changes. */
export function useTripStore<Value>(selectValue: (state: TripsState) => Value): Value {
  return useStore(useUserData().trips.store, selectValue);
}

/** Returns the user's trips by start date. */
export function useTripSummaries(): readonly TripSummary[] {
  return useTripStore((state) => state.summaries);
}

/** Returns undefined if the trip is deleted or not on this device. */
export function useTripSummary(tripId: string): TripSummary | undefined {
  const summary = useTripStore((state) => state.summariesById.get(tripId));
  return summary?.trip.isDeleted ? undefined : summary;
}

/** Returns the trip records by start date. An edit of a trip's other records causes no re-render. */
export function useTrips(): readonly Trip[] {
  return useTripStore(useShallow(({ summaries }) => summaries.map(({ trip }) => trip)));
}

/** Returns undefined if the trip is not on this device. */
export function useTripRole(tripId: string): MemberRole | undefined {
  return useTripStore((state) => state.summariesById.get(tripId)?.role);
}

export function useCanEdit(tripId: string): boolean {
  const role = useTripRole(tripId);
  return role === 'owner' || role === 'editor';
}
