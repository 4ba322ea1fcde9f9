import { useStore } from 'zustand';
import { useUserData } from './useUserData';

export function useIsOnline(): boolean {
  return useStore(useUserData().sync.store, (state) => state.isOnline);
}
