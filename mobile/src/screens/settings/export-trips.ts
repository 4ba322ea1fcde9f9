import {
  ENTITIES,
  type Entity,
  type TripPullResponse,
  type TripRecord,
  type TripState,
} from '@daybyday/core';

/** A trip's own fields, and one array per entity: `days`, `events`, `bookings` and so on. */
type ExportedTrip = { id: string } & Record<string, unknown>;

function exportRecords(records: Iterable<TripRecord>): { id: string }[] {
  return Array.from(records)
    .filter((record) => !record.isDeleted)
    .map(({ tripId, revisionId, isDeleted, fieldUpdatedAt, ...fields }) => fields);
}

function exportTrip(records: Record<Entity, { values(): Iterable<TripRecord> }>): ExportedTrip {
  const [trip] = exportRecords(records.trip.values());
  const lists = ENTITIES.filter((entity) => entity !== 'trip').map((entity) => [
    `${entity}s`,
    exportRecords(records[entity].values()),
  ]);
  return { ...trip, ...Object.fromEntries(lists) };
}

/** Lists every trip once. The phone's copy is preferred, because it has the unsynced edits. */
export function listExportedTrips(
  localStates: TripState[],
  serverTrips: TripPullResponse[],
): ExportedTrip[] {
  const trips = [...serverTrips.map(({ records }) => records), ...localStates].map(exportTrip);
  return Array.from(new Map(trips.map((trip) => [trip.id, trip])).values());
}
