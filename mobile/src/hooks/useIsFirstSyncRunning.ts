import { useStore } from 'zustand';
import { useUserData } from './useUserData';

/** True until the sync that follows launch or sign-in has succeeded or failed. */
export function useIsFirstSyncRunning(): boolean {
  return useStore(useUserData().sync.store, (state) => state.isFirstSyncRunning);
}
