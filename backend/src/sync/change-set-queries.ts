import {
  listReferencedChangeSetIds,
  MAX_CONFLICT_CHARACTERS_PER_RESPONSE,
  MAX_TRIP_BYTES,
  type ChangeSetOutcome,
  type ParsedSyncRequest,
  type ProcessedChangeSet,
} from '@daybyday/core';
import type { LockedTrip } from '../trips/trip-store.ts';

// A small request can name 500 large sets, so this reads only what the response can use: conflicts
// until $5 characters precede them, and the previous records of the sets in $4, which are undone,
// until $6 bytes precede them. NULL blocks the undo, as it does for a pruned set.
const SELECT_SQL = `
  SELECT id, status, error_code AS "errorCode",
    CASE WHEN sum(length(conflicts::text)) OVER earlier_sets > $5 THEN '[]' ELSE conflicts END AS conflicts,
    CASE WHEN sum(octet_length(undone.records::text)) OVER earlier_sets > $6 THEN NULL
      ELSE undone.records END AS "previousRecords"
  FROM change_sets, LATERAL (
    SELECT CASE WHEN id = ANY($4::uuid[]) THEN previous_records ELSE '[]' END AS records
  ) undone
  WHERE trip_id = $1 AND author_id = $2 AND id = ANY($3::uuid[])
  WINDOW earlier_sets AS (
    ORDER BY array_position($3::uuid[], id) ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
  )`;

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
  request: ParsedSyncRequest,
): Promise<ChangeSetOutcome[]> {
  const ids = listReferencedChangeSetIds(request);
  const undoneIds = request.ops.flatMap(({ changeSet }) => changeSet?.undoneChangeSetId ?? []);
  const { rows } = await trip.transaction.client.query<ChangeSetOutcome>({
    name: 'select-outcomes',
    text: SELECT_SQL,
    values: [
      trip.id,
      authorId,
      ids,
      undoneIds,
      MAX_CONFLICT_CHARACTERS_PER_RESPONSE,
      MAX_TRIP_BYTES,
    ],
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
