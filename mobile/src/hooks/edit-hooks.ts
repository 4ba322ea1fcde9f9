import { useCallback, useState } from 'react';
import type { CommitRequest } from '../database/trip-store';
import { type LastChange, type Change } from '../database/trip-types';
import type { UndoResult } from '../database/undo-change';
import { useOpenTrip, useTripState } from './open-trip-hooks';
import { useUserData } from './session-hooks';
import { useTripStore } from './trip-list-hooks';

/** Returns `TripStore.commitChangeSet` for one trip. */
export function useCommitChangeSet(
  tripId: string,
): (request: CommitRequest) => Promise<string | null> {
  const { trips } = useUserData();
  return useCallback((request) => trips.commitChangeSet(tripId, request), [trips, tripId]);
}

/**
 * `useCommitChangeSet` for a form that edits a record. A companion's value that arrives after the
 * form has mounted counts as unseen, so saving over it is a conflict. The trip must be loaded.
 */
export function useCommitForm(tripId: string): (request: CommitRequest) => Promise<string | null> {
  const commitChangeSet = useCommitChangeSet(tripId);
  const [baseState] = useState(useTripState(tripId));
  return (request) => commitChangeSet({ ...request, baseState });
}

/** Returns the latest commit until it is dismissed, undone or rejected. */
export function useLastChange(): LastChange | null {
  return useTripStore((state) => state.lastChange);
}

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

/** Returns this device's change sets that are in effect. The trip must be loaded. */
export function useAppliedChangeSetIds(tripId: string): ReadonlySet<string> {
  return useOpenTrip(tripId, (trip) => trip.appliedChangeSetIds);
}
