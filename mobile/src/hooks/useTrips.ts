import type { Trip } from '@daybyday/core';
import { useShallow } from 'zustand/react/shallow';
import { useTripStore } from './useTripStore';

/** Returns the trip records by start date. An edit of a trip's other records causes no re-render. */
export function useTrips(): readonly Trip[] {
  return useTripStore(useShallow(({ summaries }) => summaries.map(({ trip }) => trip)));
}
