import { ENTITIES, type Entity, type TripRecord, type TripState } from '@daybyday/core';
import type { Queryable } from './read-records.ts';
import { RECORD_TABLES } from './record-tables.ts';

export type ChangedRecords = Map<Entity, TripRecord[]>;

/** Compares by identity, which is enough because a `TripState` is immutable. */
export function findChangedRecords(previousState: TripState, nextState: TripState): ChangedRecords {
  const changedRecords: ChangedRecords = new Map();
  for (const entity of ENTITIES.filter((name) => nextState[name] !== previousState[name])) {
    const records = Array.from<TripRecord>(nextState[entity].values()).filter(
      (record) => record !== previousState[entity].get(record.id),
    );
    if (records.length > 0) {
      changedRecords.set(entity, records);
    }
  }
  return changedRecords;
}

// Parameters: $1 is the new version, $2 is the records by entity, $3 is tripId.
function buildUpsertSql(entity: Entity): string {
  const { tableName, columns } = RECORD_TABLES[entity];
  const columnNames = ['version', ...columns.map((column) => `"${column.columnName}"`)];
  const fieldDefinitions = columns.map((column) => `"${column.fieldName}" ${column.sqlType}`);
  return `
    INSERT INTO ${tableName} (${columnNames.join(', ')})
    SELECT $1::integer, * FROM jsonb_to_recordset($2::jsonb -> '${entity}') AS record(${fieldDefinitions.join(', ')})
    ON CONFLICT (${entity === 'trip' ? 'id' : 'trip_id, id'})
    DO UPDATE SET ${columnNames.map((name) => `${name} = excluded.${name}`).join(', ')}`;
}

const UPSERT_SQL_BY_ENTITY = new Map(ENTITIES.map((entity) => [entity, buildUpsertSql(entity)]));

/** Stores `changedRecords` stamped with `version`, and sets the trip's version, in one statement. */
export async function writeRecords(
  connection: Queryable,
  tripId: string,
  version: number,
  changedRecords: ChangedRecords,
): Promise<void> {
  const entities = [...changedRecords.keys()];
  const upserts = entities.map(
    (entity) => `"${entity}Upsert" AS (${UPSERT_SQL_BY_ENTITY.get(entity)})`,
  );
  await connection.query({
    name: `write-records-${entities.map((entity) => ENTITIES.indexOf(entity)).join('-')}`,
    // A statement may write a row only once, so the UPDATE yields to an upsert of the trip.
    text: `WITH ${upserts.join(', ')} UPDATE trips SET version = $1 WHERE id = $3 AND NOT $2::jsonb ? 'trip'`,
    values: [version, JSON.stringify(Object.fromEntries(changedRecords)), tripId],
  });
}
