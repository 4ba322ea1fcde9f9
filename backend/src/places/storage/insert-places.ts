import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type pg from 'pg';
import { buildPlaceRow } from './build-place-row.ts';
import type { PlaceRecord, PlaceRecords } from './place-record.ts';

const BATCH_SIZE = 1_000;

interface Batch {
  ids: string[];
  columnNames: string[];
  rowsJson: string;
  words: string;
}

function buildBatch(recordsById: Map<string, PlaceRecord>, source: string): Batch {
  const rows = Array.from(recordsById.values(), (record) => buildPlaceRow(record, source));
  return {
    ids: [...recordsById.keys()],
    columnNames: Object.keys(rows[0].columns),
    rowsJson: JSON.stringify(rows.map((row) => row.columns)),
    words: [...new Set(rows.flatMap((row) => row.words))].join(' '),
  };
}

async function* buildBatches(records: PlaceRecords, source: string): AsyncGenerator<Batch> {
  // One statement cannot write a row twice, so the last record with an id wins.
  const recordsById = new Map<string, PlaceRecord>();
  for await (const record of records) {
    recordsById.set(record.id, record);
    if (recordsById.size === BATCH_SIZE) {
      yield buildBatch(recordsById, source);
      recordsById.clear();
      // Lets the batch reach PostgreSQL even if `records` never waits for input.
      await setImmediate();
    }
  }
  if (recordsById.size > 0) {
    yield buildBatch(recordsById, source);
  }
}

/** Leaves an unchanged row as it is, in its group. */
function buildConflictClause({ columnNames }: Batch): string {
  const ownNames = columnNames.filter((name) => name !== 'group_id');
  const listColumns = (prefix: string): string => ownNames.map((name) => prefix + name).join(', ');
  return `ON CONFLICT (id) DO UPDATE
    SET (${listColumns('')}) = (${listColumns('excluded.')}), write_order = DEFAULT,
      group_id = excluded.group_id
    WHERE (${listColumns('stored.')}) IS DISTINCT FROM (${listColumns('excluded.')})`;
}

async function insertBatch(client: pg.Client, batch: Batch, importId?: number): Promise<void> {
  const columns = batch.columnNames.join(', ');
  await client.query(
    `WITH words AS (INSERT INTO batch_words VALUES ($2)),
       import_places AS (INSERT INTO gazetteer_import_places SELECT $3, unnest($4::text[]))
     INSERT INTO gazetteer_places AS stored (${columns})
     SELECT ${columns} FROM json_populate_recordset(NULL::gazetteer_places, $1)
     ${buildConflictClause(batch)}`,
    [batch.rowsJson, batch.words, importId, importId ? batch.ids : []],
  );
}

/** Inserts `records`, or updates the rows that have their ids. Call it inside `changePlaces`. */
export async function insertPlaces(
  client: pg.Client,
  source: string,
  records: PlaceRecords,
  importId?: number,
): Promise<void> {
  await client.query('CREATE TEMPORARY TABLE batch_words (words text COLLATE "C")');
  // The stream builds the next batch while PostgreSQL writes this one.
  for await (const batch of Readable.from(buildBatches(records, source), { highWaterMark: 1 })) {
    await insertBatch(client, batch, importId);
  }
  await client.query(`
    INSERT INTO gazetteer_words
    SELECT unnest(string_to_array(words, ' ')) FROM batch_words
    EXCEPT SELECT word FROM gazetteer_words ORDER BY 1;
    DROP TABLE batch_words`);
}
