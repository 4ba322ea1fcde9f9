import {
  listLiveRecords,
  MAX_GUIDE_EVENTS_PER_DAY,
  MAX_GUIDE_EVENTS_PER_TRIP,
  type Day,
  type TripState,
} from '@daybyday/core';
import { ApiException } from '../common/api-exception.ts';

/** Counts the records, because building the plan of a larger trip already blocks other requests. */
export function assertTripSize(state: TripState): void {
  const events = listLiveRecords(state.event);
  const isDayTooLarge = ({ id }: Day): boolean =>
    events.filter(({ dayId }) => dayId === id).length > MAX_GUIDE_EVENTS_PER_DAY;
  if (events.length > MAX_GUIDE_EVENTS_PER_TRIP || listLiveRecords(state.day).some(isDayTooLarge)) {
    throw new ApiException(
      'guide_trip_too_large',
      `The trip must have at most ${MAX_GUIDE_EVENTS_PER_TRIP} events, and ${MAX_GUIDE_EVENTS_PER_DAY} on one day`,
    );
  }
}
