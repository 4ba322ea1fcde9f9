import { ENTITIES, listRecordChanges, type Entity, type TripState } from '@daybyday/core';
import type { VersionedTripState } from './apply-pull-json.ts';
import type { Queryable } from './read-records.ts';
import { RECORD_TABLES } from './record-tables.ts';

// Parameters: $1 is the trip's next version, $2 is records of that trip as a JSON array.
const UPDATE_VERSION_SQL = `
  UPDATE trips SET version = $1 WHERE id = ($2::jsonb -> 0 ->> 'tripId')::uuid AND version <> $1`;

/** The statement also sets the trip's version, which saves a query on every edit. */
function buildUpsertSql(entity: Entity): string {
  const { tableName, columns } = RECORD_TABLES[entity];
  const columnNames = ['version', ...columns.map((column) => `"${column.columnName}"`)];
  const fieldDefinitions = columns.map((column) => `"${column.fieldName}" ${column.sqlType}`);
  const upsertSql = `
    INSERT INTO ${tableName} (${columnNames.join(', ')})
    SELECT $1, record.* FROM jsonb_to_recordset($2) AS record(${fieldDefinitions.join(', ')})
    ON CONFLICT (${entity === 'trip' ? 'id' : 'trip_id, id'})
    DO UPDATE SET ${columnNames.map((name) => `${name} = excluded.${name}`).join(', ')}`;
  return entity === 'trip' ? upsertSql : `WITH trip AS (${UPDATE_VERSION_SQL}) ${upsertSql}`;
}

const UPSERT_SQL_BY_ENTITY = Object.fromEntries(
  ENTITIES.map((entity) => [entity, buildUpsertSql(entity)]),
);

/** Stores the records that differ from `base` under the next version. The trip must be locked. */
export async function writeRecords(
  connection: Queryable,
  base: VersionedTripState,
  nextState: TripState,
): Promise<VersionedTripState> {
  const version = base.version + 1;
  const queries = ENTITIES.flatMap((entity) => {
    const records = listRecordChanges(base.state, nextState, entity).map(({ record }) => record);
    if (records.length === 0) {
      return [];
    }
    const values = [version, JSON.stringify(records)];
    return { name: `upsert-${entity}`, text: UPSERT_SQL_BY_ENTITY[entity], values };
  });
  await Promise.all(queries.map((query) => connection.query(query)));
  return queries.length === 0 ? base : { version, state: nextState };
}
