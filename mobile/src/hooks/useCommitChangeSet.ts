import { useCallback } from 'react';
import type { CommitRequest } from '../database/trip-store';
import { useUserData } from './useUserData';

/** Returns `TripStore.commitChangeSet` for one trip. */
export function useCommitChangeSet(
  tripId: string,
): (request: CommitRequest) => Promise<string | null> {
  const { trips } = useUserData();
  return useCallback((request) => trips.commitChangeSet(tripId, request), [trips, tripId]);
}
