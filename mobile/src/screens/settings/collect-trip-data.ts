import {
  EMPTY_TRIP_STATE,
  exportTrip,
  upsertRecords,
  type AccountExport,
  type ExportedTrip,
  type GuideResponse,
  type TripState,
} from '@daybyday/core';
import { GUIDE_REPLIES } from '../../guide/guide-values';
import type { UserData } from '../../session/user-data';

export interface TripData {
  trips: ExportedTrip[];
  formerTrips: ExportedTrip[];
  guideMessages: GuideResponse[];
}

async function loadTripStates({ trips }: UserData): Promise<TripState[]> {
  const states: TripState[] = [];
  for (const { id } of trips.store.getState().summaries) {
    const trip = await trips.loadTrip(id);
    if (trip) {
      states.push(trip.state);
    }
  }
  return states;
}

function keepLastPerId<Item>(items: Item[], getId: (item: Item) => string): Item[] {
  return Array.from(new Map(items.map((item) => [getId(item), item])).values());
}

/** Unites the server's data with the phone's, whose copy of a trip has the unsynced edits. */
export async function collectTripData(
  userData: UserData,
  serverExport: AccountExport | null,
): Promise<TripData> {
  const serverTrips =
    serverExport?.trips.map(({ records }) => upsertRecords(EMPTY_TRIP_STATE, records)) ?? [];
  const trips = [...serverTrips, ...(await loadTripStates(userData))].map((state) =>
    exportTrip(state),
  );
  const storedReplies = await userData.deviceValues.listValuesOfAllTrips(GUIDE_REPLIES);
  const replies = [
    ...(serverExport?.guideMessages ?? []),
    ...storedReplies.map(({ value }) => value),
  ];
  return {
    trips: keepLastPerId(trips, ({ id }) => id),
    formerTrips: serverExport?.formerTrips ?? [],
    guideMessages: keepLastPerId(replies, ({ message }) => message.id),
  };
}
