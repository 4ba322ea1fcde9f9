import type { MemberRole } from '@daybyday/core';
import { useTripStore } from './useTripStore';

/** Returns undefined if the trip is not on this device. */
export function useTripRole(tripId: string): MemberRole | undefined {
  return useTripStore((state) => state.summariesById.get(tripId)?.role);
}
