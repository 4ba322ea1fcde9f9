import { useStore } from 'zustand';
import { useTripStore } from './useTripStore';
import { useUserData } from './useUserData';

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
