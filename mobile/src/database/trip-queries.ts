import {
  applyDefaults,
  EMPTY_TRIP_STATE,
  INITIAL_DATABASE_EPOCH,
  upsertRecords,
  type Entity,
  type MemberRole,
  type RecordByEntity,
  type TripRecords,
  type TripState,
} from '@daybyday/core';
import type { HistoryEntry, PendingOp, StoredTrip, TripSummary, UndoPatch } from './trip-types';
import type { UserDatabase } from './user-database';

interface SummaryRow {
  id: string;
  version: number;
  databaseEpoch: string;
  role: MemberRole;
  json: string;
  stopNames: string;
  pendingCount: number;
}

export async function readTripSummaries(database: UserDatabase): Promise<TripSummary[]> {
  const rows = await database.queryRows<SummaryRow>(
    `SELECT trip_id AS id, version, role, json, stop_names AS stopNames,
       database_epoch AS databaseEpoch,
       (SELECT COUNT(*) FROM pending_ops WHERE pending_ops.trip_id = trips.trip_id) AS pendingCount
     FROM trips`,
  );
  return rows.map(({ json, stopNames, ...summary }) => ({
    ...summary,
    trip: applyDefaults('trip', JSON.parse(json)),
    stopNames: JSON.parse(stopNames),
  }));
}

async function readPulledState(database: UserDatabase, tripId: string): Promise<TripState> {
  const rows = await database.queryRows<{ entity: Entity; json: string }>(
    'SELECT entity, json FROM records WHERE trip_id = ?',
    [tripId],
  );
  const records: Partial<TripRecords> = {};
  for (const { entity, json } of rows) {
    records[entity] ??= [];
    records[entity].push(JSON.parse(json));
  }
  return upsertRecords(EMPTY_TRIP_STATE, records);
}

/** Returns the server's records of one entity as of the last pull, tombstones included. */
export function readPulledRecords<E extends Entity>(
  database: UserDatabase,
  tripId: string,
  entity: E,
): Promise<RecordByEntity[E][]> {
  return database.queryJson('SELECT json FROM records WHERE trip_id = ? AND entity = ?', [
    tripId,
    entity,
  ]);
}

export async function readPendingOps(database: UserDatabase, tripId: string): Promise<PendingOp[]> {
  const rows = await database.queryRows<{ payload: string; description: string }>(
    'SELECT payload, description FROM pending_ops WHERE trip_id = ? ORDER BY sequence',
    [tripId],
  );
  return rows.map(({ payload, description }) => ({
    changeSet: JSON.parse(payload),
    description: JSON.parse(description),
  }));
}

/** Returns the number of failed attempts of the trip's oldest pending op; 0 if there is none. */
export async function readAttemptCount(database: UserDatabase, tripId: string): Promise<number> {
  const rows = await database.queryRows<{ attempts: number }>(
    'SELECT attempts FROM pending_ops WHERE trip_id = ? ORDER BY sequence LIMIT 1',
    [tripId],
  );
  return rows.at(0)?.attempts ?? 0;
}

async function readHistory(database: UserDatabase, tripId: string): Promise<HistoryEntry[]> {
  const rows = await database.queryRows<{ id: string; description: string; is_undoable: number }>(
    'SELECT id, description, is_undoable FROM history WHERE trip_id = ? ORDER BY sequence',
    [tripId],
  );
  return rows.map((row) => ({
    id: row.id,
    description: JSON.parse(row.description),
    isUndoable: row.is_undoable === 1,
  }));
}

/** Finds the patches of synced sets only. Replaying a pending set computes its patches. */
export function readUndoPatches(
  database: UserDatabase,
  tripId: string,
  changeSetId: string,
): Promise<UndoPatch[]> {
  return database.queryJson(
    'SELECT json FROM undo_patches WHERE trip_id = ? AND change_set_id = ? ORDER BY sequence',
    [tripId, changeSetId],
  );
}

/** Returns an empty trip if the database has no rows for `tripId`. */
export async function readStoredTrip(
  database: UserDatabase,
  tripId: string,
  summary: TripSummary | undefined,
): Promise<StoredTrip> {
  const { version = 0, databaseEpoch = INITIAL_DATABASE_EPOCH } = summary ?? {};
  const [pulledState, pendingOps, history] = await Promise.all([
    readPulledState(database, tripId),
    readPendingOps(database, tripId),
    readHistory(database, tripId),
  ]);
  const undoPatchesById = new Map<string, UndoPatch[]>();
  for (const undoneId of pendingOps.flatMap(({ changeSet }) => changeSet.undoneChangeSetId ?? [])) {
    undoPatchesById.set(undoneId, await readUndoPatches(database, tripId, undoneId));
  }
  return { tripId, version, databaseEpoch, pulledState, pendingOps, history, undoPatchesById };
}
