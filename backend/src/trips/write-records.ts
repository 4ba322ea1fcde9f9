import { ENTITIES, type Entity, type TripRecord, type TripState } from '@daybyday/core';
import type { Queryable } from './read-records.ts';
import { RECORD_TABLES } from './record-tables.ts';
import type { VersionedTripState } from './trip-state-cache.ts';

type ChangedRecords = Map<Entity, TripRecord[]>;

/** Compares by identity and index: a `TripState` is immutable, and its maps keep their order. */
function findChangedRecords(previousState: TripState, nextState: TripState): ChangedRecords {
  const changedRecords: ChangedRecords = new Map();
  for (const entity of ENTITIES.filter((name) => nextState[name] !== previousState[name])) {
    const previousRecords = Array.from<TripRecord>(previousState[entity].values());
    const records = Array.from<TripRecord>(nextState[entity].values()).filter(
      (record, index) => record !== previousRecords[index],
    );
    if (records.length > 0) {
      changedRecords.set(entity, records);
    }
  }
  return changedRecords;
}

/**
 * An `INSERT … SELECT … FROM head, …` that is stored with the records or not at all. `head` has one
 * row if the write goes ahead. `$1` is the trip's id, and `values` start at `$5`.
 */
export interface AttachedInsert {
  name: string;
  sql: string;
  values: unknown[];
}

export interface RecordWrite {
  tripId: string;
  base: VersionedTripState;
  nextState: TripState;
  attachedInsert?: AttachedInsert;
}

// Parameters: $1 is tripId, $2 is the base version, $3 is its createdAt, $4 is the records by entity.
const HEAD_SQL = `
  SELECT FROM (SELECT FROM trips WHERE id = $1 AND version = $2 AND created_at = $3 FOR NO KEY UPDATE) trip
  UNION ALL SELECT WHERE $2 = 0`;

// A statement may write a row only once, so this yields to an upsert of the trip.
const VERSION_UPDATE_SQL = `
  UPDATE trips SET version = $2 + 1 FROM head WHERE id = $1 AND $4::jsonb <> '{}' AND NOT $4 ? 'trip'`;

function buildUpsertSql(entity: Entity): string {
  const { tableName, columns } = RECORD_TABLES[entity];
  const columnNames = ['version', ...columns.map((column) => `"${column.columnName}"`)];
  const fieldDefinitions = columns.map((column) => `"${column.fieldName}" ${column.sqlType}`);
  return `
    INSERT INTO ${tableName} (${columnNames.join(', ')})
    SELECT $2 + 1, record.*
    FROM head, jsonb_to_recordset($4 -> '${entity}') AS record(${fieldDefinitions.join(', ')})
    ON CONFLICT (${entity === 'trip' ? 'id' : 'trip_id, id'})
    DO UPDATE SET ${columnNames.map((name) => `${name} = excluded.${name}`).join(', ')}`;
}

const UPSERT_SQL_BY_ENTITY = new Map(ENTITIES.map((entity) => [entity, buildUpsertSql(entity)]));

/**
 * In one statement: locks the trip's row, and stores the records that differ from `base` under the
 * next version. Returns undefined, having written nothing, if the stored trip is no longer `base`.
 */
export async function writeRecords(
  connection: Queryable,
  { tripId, base, nextState, attachedInsert }: RecordWrite,
): Promise<VersionedTripState | undefined> {
  const changedRecords = findChangedRecords(base.state, nextState);
  const entities = [...changedRecords.keys()];
  const steps = [
    `head AS (${HEAD_SQL})`,
    `version_update AS (${VERSION_UPDATE_SQL})`,
    ...entities.map((entity) => `${entity}_upsert AS (${UPSERT_SQL_BY_ENTITY.get(entity)})`),
    ...(attachedInsert ? [`attached_insert AS (${attachedInsert.sql})`] : []),
  ];
  const { rowCount } = await connection.query({
    name: [
      'write-records',
      ...entities.map((entity) => ENTITIES.indexOf(entity)),
      attachedInsert?.name,
    ].join('-'),
    text: `WITH ${steps.join(', ')} SELECT FROM head`,
    values: [
      tripId,
      base.version,
      base.state.trip.get(tripId)?.createdAt,
      JSON.stringify(Object.fromEntries(changedRecords)),
      ...(attachedInsert?.values ?? []),
    ],
  });
  const version = changedRecords.size > 0 ? base.version + 1 : base.version;
  return rowCount === 0 ? undefined : { version, state: nextState };
}
