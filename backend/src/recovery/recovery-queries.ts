import {
  listLiveRecords,
  MAX_TRIP_BYTES,
  type RecentChangeSet,
  type RecoveredVersion,
} from '@daybyday/core';
import { and, eq, inArray } from 'drizzle-orm';
import { DATABASE_EPOCH_SQL } from '../database/database-epoch.ts';
import { recoveredVersions } from '../database/restores.table.ts';
import { deleteConversation } from '../guide/conversation/conversation-queries.ts';
import type { LockedTrip } from '../trips/trip-store.ts';
import { tripRemovals } from '../trips/trips.table.ts';

// The join skips an account that the restore lost.
const INSERT_REMOVALS_SQL = `
  INSERT INTO trip_removals (user_id, trip_id, role, reason)
  SELECT user_id, trip_id, role,
    (CASE WHEN updated_by = user_id THEN 'member_left' ELSE 'member_removed' END)::removal_reason
  FROM trip_members JOIN users ON users.id = user_id
  WHERE trip_id = $1 AND status = 'removed'
  ON CONFLICT DO NOTHING
  RETURNING user_id AS "userId"`;

// The limits on count and size bound the work for a phone that returns long after the restore.
const RECENT_CHANGE_SETS_SQL = `
  SELECT id, undone_change_set_id AS "undoneChangeSetId", previous_records AS "previousRecords"
  FROM (
    SELECT *, sum(octet_length(previous_records::text))
      OVER (ORDER BY received_at DESC ROWS UNBOUNDED PRECEDING) AS byte_count
    FROM change_sets
    WHERE trip_id = $1 AND received_at > ${DATABASE_EPOCH_SQL}::timestamptz
      AND previous_records IS NOT NULL
    ORDER BY received_at DESC LIMIT 1000
  ) recent_sets
  WHERE byte_count <= ${MAX_TRIP_BYTES}`;

export async function listRecentChangeSets({
  id,
  transaction,
}: LockedTrip): Promise<RecentChangeSet[]> {
  return (await transaction.client.query<RecentChangeSet>(RECENT_CHANGE_SETS_SQL, [id])).rows;
}

export async function findRecoveredVersion(
  { id: tripId, transaction }: LockedTrip,
  epoch: string,
): Promise<RecoveredVersion | undefined> {
  const rows = await transaction.orm
    .select()
    .from(recoveredVersions)
    .where(and(eq(recoveredVersions.tripId, tripId), eq(recoveredVersions.epoch, epoch)));
  return rows.at(0);
}

export async function saveRecoveredVersion(
  { id: tripId, transaction }: LockedTrip,
  epoch: string,
  recovered: RecoveredVersion,
): Promise<void> {
  await transaction.orm
    .insert(recoveredVersions)
    .values({ tripId, epoch, ...recovered })
    .onConflictDoUpdate({
      target: [recoveredVersions.tripId, recoveredVersions.epoch],
      set: recovered,
    });
}

/** Makes the trip's removal rows agree with its member records. */
export async function reconcileRemovals({
  id: tripId,
  state,
  transaction,
}: LockedTrip): Promise<void> {
  const activeUserIds = listLiveRecords(state.tripMember).flatMap(
    ({ userId, status }) => (status === 'active' && userId) || [],
  );
  await transaction.orm
    .delete(tripRemovals)
    .where(and(eq(tripRemovals.tripId, tripId), inArray(tripRemovals.userId, activeUserIds)));
  const { rows } = await transaction.client.query<{ userId: string }>(INSERT_REMOVALS_SQL, [
    tripId,
  ]);
  for (const { userId } of rows) {
    await deleteConversation(transaction.orm, { tripId, authorId: userId });
  }
}
