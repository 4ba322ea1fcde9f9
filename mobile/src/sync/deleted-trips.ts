import { buildSyncRequest, createChangeSet } from '@daybyday/core';
import type { TripsApi } from '../api/trips';
import type { UserDatabase } from '../database/user-database';
import type { SqlStatement } from '../platform/storage-services';
import { getTimestamp, type Clock } from '../timing/clock';

/** Keeps the id of a trip that its owner deleted, because a restore can bring the trip back. */
export function buildDeletedTripInsert(tripId: string): SqlStatement {
  return { sql: 'INSERT OR IGNORE INTO deleted_trips (trip_id) VALUES (?)', parameters: [tripId] };
}

/** Deletes the trip on the server if its owner had deleted it before. */
export async function repeatTripDeletion(
  { api, database, clock }: { api: TripsApi; database: UserDatabase; clock: Clock },
  tripId: string,
): Promise<void> {
  const rows = await database.runExclusive(() =>
    database.queryRows('SELECT trip_id FROM deleted_trips WHERE trip_id = ?', [tripId]),
  );
  if (rows.length > 0) {
    const changeSet = createChangeSet({
      tripId,
      appliedAt: getTimestamp(clock),
      ops: [{ op: 'delete', entity: 'trip', id: tripId, before: null, after: null }],
    });
    await api.pushOps(buildSyncRequest([changeSet], changeSet.appliedAt));
  }
}
