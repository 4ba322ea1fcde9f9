import { ERASABLE_ENTITIES } from '@daybyday/core';
import type { Queryable } from '../trips/read-records.ts';
import { RECORD_TABLES } from '../trips/record-tables.ts';

const PRUNE_BATCH_SIZE = 1_000;

const EXPIRED_TRIPS_SQL = ERASABLE_ENTITIES.map(
  (entity) =>
    `SELECT trip_id AS id FROM ${RECORD_TABLES[entity].tableName} WHERE hidden_at < $1 AND NOT is_erased`,
).join(' UNION ');

/** The id and status stay, so that a repeated request is still not applied twice. */
const PRUNE_SQL = "UPDATE change_sets SET ops = NULL, conflicts = '[]', previous_records = NULL";

/** Returns the trips that still hold content which was hidden before `cutoffTime`. */
export async function listExpiredTripIds(
  connection: Queryable,
  cutoffTime: string,
): Promise<string[]> {
  const { rows } = await connection.query<{ id: string }>(EXPIRED_TRIPS_SQL, [cutoffTime]);
  return rows.map(({ id }) => id);
}

/** Works in batches, so that a backlog stays within the statement timeout. */
export async function pruneExpiredChangeSets(
  connection: Queryable,
  cutoffTime: string,
): Promise<void> {
  let rowCount: number | null;
  do {
    ({ rowCount } = await connection.query(
      `${PRUNE_SQL} WHERE (trip_id, author_id, id) IN (
         SELECT trip_id, author_id, id FROM change_sets
         WHERE received_at < $1 AND previous_records IS NOT NULL
         LIMIT $2 FOR UPDATE SKIP LOCKED
       )`,
      [cutoffTime, PRUNE_BATCH_SIZE],
    ));
  } while (rowCount);
}

export async function pruneChangeSets(
  connection: Queryable,
  tripId: string,
  changeSetIds: string[],
): Promise<void> {
  await connection.query(`${PRUNE_SQL} WHERE trip_id = $1 AND id = ANY($2::uuid[])`, [
    tripId,
    changeSetIds,
  ]);
}
