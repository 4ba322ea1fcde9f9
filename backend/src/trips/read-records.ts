import { ENTITIES, getDeclaration, getErasedValues, type Entity } from '@daybyday/core';
import pg from 'pg';
import { ApiException } from '../common/api-exception.ts';
import { DATABASE_EPOCH_SQL } from '../database/database-epoch.ts';
import { RECORD_TABLES, type RecordColumn } from './record-tables.ts';

export type Queryable = Pick<pg.Pool, 'query'>;

/** Version 1 had no `MAX_TRIP_BYTES`, and a value that outgrows a V8 string ends the process. */
const MAX_READ_BYTES = 100_000_000;

function buildFieldSql({ fieldName, columnName, sqlType }: RecordColumn): string {
  switch (sqlType) {
    case 'timestamp with time zone':
      return `to_char("${columnName}" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "${fieldName}"`;
    case 'time':
      return `left("${columnName}"::text, 5) AS "${fieldName}"`;
    default:
      return `"${columnName}" AS "${fieldName}"`;
  }
}

// Parameters: $1 is tripId, $2 is sinceVersion, $3 is readerId.
function buildRecordsSql(entity: Entity): string {
  const { tableName, columns } = RECORD_TABLES[entity];
  const fields = columns.map(buildFieldSql).join(', ');
  if (entity === 'trip') {
    return `SELECT ${fields}, id AS "tripId", version FROM trips WHERE id = $1 AND version > $2`;
  }
  const recordsSql = `SELECT ${fields} FROM ${tableName} WHERE trip_id = $1 AND version > $2`;
  // These conditions are `canReadRecord` in SQL.
  if (getDeclaration(entity).isPrivate) {
    return `${recordsSql} AND ($3::uuid IS NULL OR author_id = $3)`;
  }
  return getDeclaration(entity).isShared
    ? `${recordsSql} AND ($3::uuid IS NULL OR was_shared OR author_id = $3)`
    : recordsSql;
}

/** The condition is `isContentWithheld` in SQL. */
function buildRecordListSql(entity: Entity): string {
  const erasedValues = pg.escapeLiteral(JSON.stringify(getErasedValues(entity)));
  return `array_to_json(ARRAY(
    SELECT CASE WHEN record."hiddenAt"::timestamptz < reader.withheld_before
      THEN (to_jsonb(record) || ${erasedValues})::json ELSE to_json(record) END
    FROM (${buildRecordsSql(entity)}) record
  )) AS "${entity}"`;
}

// $4 is includesRestorableContent, $5 is maxByteCount. `reader` has no row for a non-member.
const READ_SQL = `
  WITH reader AS (
    SELECT CASE WHEN $4 THEN joined_at ELSE 'infinity' END AS withheld_before
    FROM trip_members WHERE trip_id = $1 AND user_id = $3 AND status = 'active'
    UNION ALL
    SELECT NULL WHERE $3::uuid IS NULL
  ), pull AS MATERIALIZED (
    SELECT json_build_object(
      'databaseEpoch', ${DATABASE_EPOCH_SQL}, 'version', version, 'records', records
    )::text AS json
    FROM trips, reader, LATERAL (SELECT ${ENTITIES.map(buildRecordListSql).join(', ')}) records
    WHERE id = $1
  )
  SELECT CASE WHEN octet_length(json) <= $5 THEN json END AS json FROM pull`;

export interface RecordQuery {
  tripId: string;
  sinceVersion: number;
  /** The member who reads, or null to read everything for the server's own use. */
  readerId: string | null;
  /** Whether a member also reads the content that was deleted since they joined, as a phone must. */
  includesRestorableContent?: boolean;
  /** A larger result stays in PostgreSQL, and the read throws `ReadLimitException`. */
  maxByteCount?: number;
}

export class ReadLimitException extends ApiException {
  constructor(tripId: string, maxByteCount: number) {
    super('too_large', `Trip ${tripId} has more than ${maxByteCount} bytes`);
  }
}

/**
 * Returns a `TripPullResponse` as JSON text, or undefined if the trip does not exist or the reader
 * is not a member. One statement gives one snapshot, and PostgreSQL serialises the rows, which
 * keeps a large trip off Node's event loop.
 */
export async function readRecordsAsJson(
  connection: Queryable,
  {
    tripId,
    sinceVersion,
    readerId,
    includesRestorableContent = false,
    maxByteCount = MAX_READ_BYTES,
  }: RecordQuery,
): Promise<string | undefined> {
  const { rows } = await connection.query<{ json: string | null }>({
    name: 'read-records',
    text: READ_SQL,
    values: [tripId, sinceVersion, readerId, includesRestorableContent, maxByteCount],
  });
  const json = rows.at(0)?.json;
  if (json === null) {
    throw new ReadLimitException(tripId, maxByteCount);
  }
  return json;
}
