import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { SyncNotice } from '../sync/notice-types';
import { useUserData } from './useUserData';

/** Returns the notices of one trip, or of all trips if `tripId` is omitted, oldest first. */
export function useSyncNotices(tripId?: string): readonly SyncNotice[] {
  return useStore(
    useUserData().notices.store,
    useShallow(({ notices }) =>
      notices.filter((notice) => tripId === undefined || notice.tripId === tripId),
    ),
  );
}
