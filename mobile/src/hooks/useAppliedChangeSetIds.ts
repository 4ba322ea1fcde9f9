import { useOpenTrip } from './useOpenTrip';

/** Returns this device's change sets that are in effect. The trip must be loaded. */
export function useAppliedChangeSetIds(tripId: string): ReadonlySet<string> {
  return useOpenTrip(tripId, (trip) => trip.appliedChangeSetIds);
}
