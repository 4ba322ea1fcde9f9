import type { ChangeSetOutcome, ProcessedChangeSet } from '@daybyday/core';
import type { LockedTrip } from '../trips/trip-store.ts';

const SELECT_SQL = `
  SELECT id, status, error_code AS "errorCode", conflicts, previous_records AS "previousRecords"
  FROM change_sets
  WHERE trip_id = $1 AND author_id = $2 AND id = ANY($3::uuid[])`;

const INSERT_SQL = `
  INSERT INTO change_sets (
    trip_id, author_id, id, source, ops, applied_at, undone_change_set_id,
    status, error_code, conflicts, previous_records
  )
  SELECT $1, $2, change_set.* FROM json_to_recordset($3) AS change_set(
    id uuid, source change_set_source, ops json, "appliedAt" timestamptz, "undoneChangeSetId" uuid,
    status change_set_status, "errorCode" text, conflicts json, "previousRecords" json
  )`;

export async function selectOutcomes(
  trip: LockedTrip,
  authorId: string,
  changeSetIds: string[],
): Promise<ChangeSetOutcome[]> {
  const { rows } = await trip.transaction.client.query<ChangeSetOutcome>({
    name: 'select-outcomes',
    text: SELECT_SQL,
    values: [trip.id, authorId, changeSetIds],
  });
  return rows;
}

export async function insertChangeSets(
  trip: LockedTrip,
  authorId: string,
  processedSets: ProcessedChangeSet[],
): Promise<void> {
  const rows = processedSets.map(({ changeSet, ...outcome }) => ({ ...changeSet, ...outcome }));
  await trip.transaction.client.query({
    name: 'insert-change-sets',
    text: INSERT_SQL,
    values: [trip.id, authorId, JSON.stringify(rows)],
  });
}
