import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { SyncNotice } from '../sync/notice-types';
import type { TripActivity } from '../sync/sync-engine';
import { useUserData } from './session-hooks';
import { useTripStore } from './trip-list-hooks';

export function useIsOnline(): boolean {
  return useStore(useUserData().sync.store, (state) => state.isOnline);
}

/** True until the sync that follows launch or sign-in has succeeded or failed. */
export function useIsFirstSyncRunning(): boolean {
  return useStore(useUserData().sync.store, (state) => state.isFirstSyncRunning);
}

export interface SyncStatus {
  status: 'synced' | 'syncing' | 'pending' | 'offline' | 'failed';
  /** Counts edits and uploads. */
  pendingCount: number;
}

function getOnlineStatus(
  activity: TripActivity | undefined,
  hasPollFailed: boolean,
  pendingCount: number,
): SyncStatus['status'] {
  if (activity?.isSyncing) {
    return 'syncing';
  }
  if (activity?.errorMessage || hasPollFailed) {
    return 'failed';
  }
  return pendingCount > 0 ? 'pending' : 'synced';
}

export function useSyncStatus(tripId: string): SyncStatus {
  const isOnline = useIsOnline();
  const { sync, media } = useUserData();
  const activity = useStore(sync.store, (state) => state.activitiesByTripId[tripId]);
  const hasPollFailed = useStore(sync.store, (state) => state.pollErrorMessage !== null);
  const editCount = useTripStore((state) => state.summariesById.get(tripId)?.pendingCount ?? 0);
  const uploadCount = useStore(media.uploadCountStore, (counts) => counts[tripId] ?? 0);
  const pendingCount = editCount + uploadCount;
  const status = isOnline ? getOnlineStatus(activity, hasPollFailed, pendingCount) : 'offline';
  return useMemo(() => ({ status, pendingCount }), [status, pendingCount]);
}

/** Returns why the last poll or any trip's last sync failed; null if none did. */
export function useSyncErrorMessage(): string | null {
  return useStore(useUserData().sync.store, ({ pollErrorMessage, activitiesByTripId }) => {
    const failedActivity = Object.values(activitiesByTripId).find(
      (activity) => activity?.errorMessage,
    );
    return pollErrorMessage ?? failedActivity?.errorMessage ?? null;
  });
}

/** Returns the notices of one trip, or of all trips if `tripId` is omitted, oldest first. */
export function useSyncNotices(tripId?: string): readonly SyncNotice[] {
  return useStore(
    useUserData().notices.store,
    useShallow(({ notices }) =>
      notices.filter((notice) => tripId === undefined || notice.tripId === tripId),
    ),
  );
}

/** An unfinished upload counts as an edit. */
export function useUnsyncedEditCount(): number {
  const uploadCount = useStore(useUserData().media.uploadCountStore, (counts) =>
    Object.values(counts).reduce((totalCount, count) => totalCount + count, 0),
  );
  const editCount = useTripStore(({ summariesById }) =>
    Array.from(summariesById.values()).reduce((count, summary) => count + summary.pendingCount, 0),
  );
  return editCount + uploadCount;
}

/** Returns why nothing syncs until the app or the server is updated; null otherwise. */
export function useVersionErrorMessage(): string | null {
  return useStore(useUserData().sync.store, ({ needsUpdate, pollErrorMessage }) =>
    needsUpdate ? pollErrorMessage : null,
  );
}
