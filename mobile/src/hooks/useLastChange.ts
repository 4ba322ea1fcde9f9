import type { LastChange } from '../database/trip-types';
import { useTripStore } from './useTripStore';

/** Returns the latest commit until it is dismissed, undone or rejected. */
export function useLastChange(): LastChange | null {
  return useTripStore((state) => state.lastChange);
}
