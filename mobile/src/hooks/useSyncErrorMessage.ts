import { useStore } from 'zustand';
import { useUserData } from './useUserData';

/** Returns why the last poll or any trip's last sync failed; null if none did. */
export function useSyncErrorMessage(): string | null {
  return useStore(useUserData().sync.store, ({ pollErrorMessage, activitiesByTripId }) => {
    const failedActivity = Object.values(activitiesByTripId).find(
      (activity) => activity?.errorMessage,
    );
    return pollErrorMessage ?? failedActivity?.errorMessage ?? null;
  });
}
