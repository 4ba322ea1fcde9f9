import { useCallback } from 'react';
import type { Change } from '../database/trip-types';
import type { UndoResult } from '../database/undo-change';
import { useTripStore } from './useTripStore';
import { useUserData } from './useUserData';

export interface UndoControls {
  /** What Undo would revert now. Null while the trip is not loaded. */
  undoableChange: Change | null;
  undoLatestChange: () => Promise<UndoResult>;
  /** Keeps a blocked change, so that Undo continues with the one before it. */
  skipChange: (changeSetId: string) => Promise<void>;
}

export function useUndo(tripId: string): UndoControls {
  const { trips } = useUserData();
  return {
    undoableChange: useTripStore(
      (state) => state.openTripsById.get(tripId)?.undoableChange ?? null,
    ),
    undoLatestChange: useCallback(() => trips.undoLatestChange(tripId), [trips, tripId]),
    skipChange: useCallback((id: string) => trips.skipChange(tripId, id), [trips, tripId]),
  };
}
