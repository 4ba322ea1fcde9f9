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

// Parameters: $1 is the trip's next version, $2 is the records as a JSON array.
function buildUpsertSql(entity: Entity): string {
  const { tableName, columns } = RECORD_TABLES[entity];
  const columnNames = ['version', ...columns.map((column) => `"${column.columnName}"`)];
  const fieldDefinitions = columns.map((column) => `"${column.fieldName}" ${column.sqlType}`);
  return `
    INSERT INTO ${tableName} (${columnNames.join(', ')})
    SELECT $1, record.* FROM jsonb_to_recordset($2) AS record(${fieldDefinitions.join(', ')})
    ON CONFLICT (${entity === 'trip' ? 'id' : 'trip_id, id'})
    DO UPDATE SET ${columnNames.map((name) => `${name} = excluded.${name}`).join(', ')}`;
}

const UPSERT_SQL_BY_ENTITY = Object.fromEntries(
  ENTITIES.map((entity) => [entity, buildUpsertSql(entity)]),
);

/** Stores the records that differ from `base` under the next version. The trip must be locked. */
export async function writeRecords(
  connection: Queryable,
  tripId: string,
  base: VersionedTripState,
  nextState: TripState,
): Promise<VersionedTripState> {
  const changedRecords = findChangedRecords(base.state, nextState);
  if (changedRecords.size === 0) {
    return base;
  }
  const version = base.version + 1;
  const queries = [
    ...Array.from(changedRecords, ([entity, records]) => ({
      name: `upsert-${entity}`,
      text: UPSERT_SQL_BY_ENTITY[entity],
      values: [version, JSON.stringify(records)],
    })),
    {
      name: 'update-trip-version',
      text: 'UPDATE trips SET version = $1 WHERE id = $2',
      values: [version, tripId],
    },
  ];
  await Promise.all(queries.map((query) => connection.query(query)));
  return { version, state: nextState };
}
