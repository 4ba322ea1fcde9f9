import type { TripRecords } from '@daybyday/core';
import type { SqlStatement } from '../platform/storage-services';
import { serializeWithinLimit } from './json-size';
import type { HistoryEntry, PendingOp, TripSummary, UndoPatch } from './trip-types';

const TRIP_TABLES = [
  'trips',
  'records',
  'pending_ops',
  'history',
  'undo_patches',
  'device_values',
] as const;

export function buildSummaryUpsert({
  id,
  version,
  databaseEpoch,
  role,
  trip,
  stopNames,
}: TripSummary): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO trips (trip_id, version, database_epoch, role, json, stop_names)
          VALUES (?, ?, ?, ?, ?, ?)`,
    parameters: [id, version, databaseEpoch, role, JSON.stringify(trip), JSON.stringify(stopNames)],
  };
}

/** Also stores the entities that this version does not know, so that they are there after an update. */
export function buildRecordUpserts(tripId: string, records: Partial<TripRecords>): SqlStatement[] {
  return Object.entries(records).flatMap(([entity, entityRecords]) =>
    entityRecords.map((record) => ({
      sql: 'INSERT OR REPLACE INTO records (trip_id, entity, id, json) VALUES (?, ?, ?, ?)',
      parameters: [tripId, entity, record.id, JSON.stringify(record)],
    })),
  );
}

/** Throws if the change set is too large to send. */
export function buildPendingOpInsert({ changeSet, description }: PendingOp): SqlStatement {
  return {
    sql: 'INSERT INTO pending_ops (id, trip_id, payload, description) VALUES (?, ?, ?, ?)',
    parameters: [
      changeSet.id,
      changeSet.tripId,
      serializeWithinLimit(changeSet),
      JSON.stringify(description),
    ],
  };
}

export function buildPendingOpDelete(changeSetId: string): SqlStatement {
  return { sql: 'DELETE FROM pending_ops WHERE id = ?', parameters: [changeSetId] };
}

export function buildAttemptsIncrement(tripId: string): SqlStatement {
  return {
    sql: 'UPDATE pending_ops SET attempts = attempts + 1 WHERE trip_id = ?',
    parameters: [tripId],
  };
}

export function buildHistoryInsert(tripId: string, entry: HistoryEntry): SqlStatement {
  return {
    sql: 'INSERT INTO history (id, trip_id, description, is_undoable) VALUES (?, ?, ?, ?)',
    parameters: [entry.id, tripId, JSON.stringify(entry.description), Number(entry.isUndoable)],
  };
}

export function buildHistorySyncUpdate(changeSetId: string, syncedAt: string): SqlStatement {
  return {
    sql: 'UPDATE history SET synced_at = ? WHERE id = ?',
    parameters: [syncedAt, changeSetId],
  };
}

export function buildHistorySkip(changeSetId: string): SqlStatement {
  return { sql: 'UPDATE history SET is_undoable = 0 WHERE id = ?', parameters: [changeSetId] };
}

export function buildHistoryDeletes(tripId: string, changeSetId: string): SqlStatement[] {
  return [
    { sql: 'DELETE FROM history WHERE id = ?', parameters: [changeSetId] },
    {
      sql: 'DELETE FROM undo_patches WHERE trip_id = ? AND change_set_id = ?',
      parameters: [tripId, changeSetId],
    },
  ];
}

/** One row per record keeps each row far below Android's 2 MB limit. */
export function buildUndoPatchInserts(
  tripId: string,
  changeSetId: string,
  patches: readonly UndoPatch[],
): SqlStatement[] {
  return patches.map((patch) => ({
    sql: 'INSERT INTO undo_patches (trip_id, change_set_id, json) VALUES (?, ?, ?)',
    parameters: [tripId, changeSetId, JSON.stringify(patch)],
  }));
}

export function buildTripRowsDelete(
  table: (typeof TRIP_TABLES)[number],
  tripId: string,
): SqlStatement {
  return { sql: `DELETE FROM ${table} WHERE trip_id = ?`, parameters: [tripId] };
}

export function buildTripDeletes(tripId: string): SqlStatement[] {
  return TRIP_TABLES.map((table) => buildTripRowsDelete(table, tripId));
}
