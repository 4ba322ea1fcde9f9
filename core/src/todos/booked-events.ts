import { listLiveEventTickets, listLiveRecords, type TripState } from '../change-sets/index.ts';
import { memoizeByIdentity } from '../memoize-by-identity.ts';

/** Returns the ids of the events that have a booking or a ticket. */
export const collectBookedEventIds = memoizeByIdentity(
  (state: TripState): ReadonlySet<string | null> =>
    new Set(
      [...listLiveRecords(state.booking), ...listLiveEventTickets(state)].map(
        ({ eventId }) => eventId,
      ),
    ),
);
