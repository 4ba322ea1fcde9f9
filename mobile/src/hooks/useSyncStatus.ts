import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { TripActivity } from '../sync/sync-engine';
import { useIsOnline } from './useIsOnline';
import { useTripStore } from './useTripStore';
import { useUserData } from './useUserData';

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
