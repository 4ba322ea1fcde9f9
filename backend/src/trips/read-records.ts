import { ENTITIES, getDeclaration, type Entity } from '@daybyday/core';
import type pg from 'pg';
import { RECORD_TABLES, type RecordColumn } from './record-tables.ts';

export type Queryable = Pick<pg.Pool, 'query'>;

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

const RECORD_LISTS_SQL = ENTITIES.map(
  (entity) =>
    `array_to_json(ARRAY(SELECT record FROM (${buildRecordsSql(entity)}) record)) AS "${entity}"`,
).join(', ');

const READ_SQL = `
  SELECT json_build_object('version', version, 'records', records)::text AS json
  FROM trips, (SELECT ${RECORD_LISTS_SQL}) records
  WHERE id = $1 AND ($3::uuid IS NULL OR EXISTS (
    SELECT FROM trip_members WHERE trip_id = $1 AND user_id = $3 AND status = 'active'
  ))`;

export interface RecordQuery {
  tripId: string;
  sinceVersion: number;
  /** The member who reads, or null to read everything for the server's own use. */
  readerId: string | null;
}

/**
 * Returns a `TripPullResponse` as JSON text, or undefined if the trip does not exist or the reader
 * is not a member. One statement gives one snapshot, and PostgreSQL serialises the rows, which
 * keeps a large trip off Node's event loop.
 */
export async function readRecordsAsJson(
  connection: Queryable,
  { tripId, sinceVersion, readerId }: RecordQuery,
): Promise<string | undefined> {
  const { rows } = await connection.query<{ json: string }>({
    name: 'read-records',
    text: READ_SQL,
    values: [tripId, sinceVersion, readerId],
  });
  return rows.at(0)?.json;
}
