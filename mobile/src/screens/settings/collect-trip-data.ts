import {
  EMPTY_TRIP_STATE,
  ENTITIES,
  upsertRecords,
  type AccountExport,
  type GuideResponse,
  type TripRecord,
  type TripState,
} from '@daybyday/core';
import { GUIDE_REPLIES } from '../../guide/guide-values';
import type { UserData } from '../../session/user-data';

/** A trip's own fields, and one array per entity: `days`, `events`, `bookings` and so on. */
type ExportedTrip = { id: string } & Record<string, unknown>;

export interface TripData {
  trips: ExportedTrip[];
  guideMessages: GuideResponse[];
}

/** Leaves out tombstones and the fields that only sync uses. */
function exportRecords(records: Iterable<TripRecord>): { id: string }[] {
  return Array.from(records)
    .filter((record) => !record.isDeleted)
    .map(({ tripId, revisionId, isDeleted, fieldUpdatedAt, ...fields }) => fields);
}

function exportTrip(state: TripState): ExportedTrip {
  const [trip] = exportRecords(state.trip.values());
  const lists = ENTITIES.filter((entity) => entity !== 'trip').map((entity) => [
    `${entity}s`,
    exportRecords(state[entity].values()),
  ]);
  return { ...trip, ...Object.fromEntries(lists) };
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
  const trips = [...serverTrips, ...(await loadTripStates(userData))].map(exportTrip);
  const storedReplies = await userData.deviceValues.listValuesOfAllTrips(GUIDE_REPLIES);
  const replies = [
    ...(serverExport?.guideMessages ?? []),
    ...storedReplies.map(({ value }) => value),
  ];
  return {
    trips: keepLastPerId(trips, ({ id }) => id),
    guideMessages: keepLastPerId(replies, ({ message }) => message.id),
  };
}
