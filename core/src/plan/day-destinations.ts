import { listLiveDays, type TripState } from '../change-sets/trip-state.ts';
import type { Day, Place } from '../schemas/index.ts';

export interface DayDestination {
  day: Day;
  destination: Place | null;
}

/** Returns the live days in order. The last has no night, and repeats the destination before it. */
export function listDayDestinations(state: Pick<TripState, 'day' | 'place'>): DayDestination[] {
  const days = listLiveDays(state);
  return days.map((day, index) => {
    const { destinationPlaceId } = days[Math.min(index, days.length - 2)] ?? day;
    return { day, destination: state.place.get(destinationPlaceId ?? '') ?? null };
  });
}
