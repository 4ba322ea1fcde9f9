import { Readable } from 'node:stream';
import type pg from 'pg';
import { buildPlaceRow } from './build-place-row.ts';
import type { PlaceRecord } from './place-record.ts';

const BATCH_SIZE = 2_000;

type PlaceRecords = Iterable<PlaceRecord> | AsyncIterable<PlaceRecord>;

interface Batch {
  columnNames: string[];
  rowsJson: string;
  words: string;
}

function buildBatch(records: Iterable<PlaceRecord>, source: string): Batch {
  const rows = Array.from(records, (record) => buildPlaceRow(record, source));
  return {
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
      yield buildBatch(recordsById.values(), source);
      recordsById.clear();
    }
  }
  if (recordsById.size > 0) {
    yield buildBatch(recordsById.values(), source);
  }
}

async function upsertBatch(client: pg.ClientBase, batch: Batch): Promise<void> {
  const listColumns = (prefix: string): string =>
    batch.columnNames.map((name) => prefix + name).join(', ');
  await client.query(
    `WITH new_words AS (
       INSERT INTO gazetteer_words SELECT unnest(string_to_array($2, ' ')) ON CONFLICT DO NOTHING)
     INSERT INTO gazetteer_places AS stored (${listColumns('')})
     SELECT ${listColumns('')} FROM json_populate_recordset(NULL::gazetteer_places, $1)
     ON CONFLICT (id) DO UPDATE
     SET (${listColumns('')}) = (${listColumns('excluded.')}), write_order = DEFAULT, group_id = NULL
     WHERE (${listColumns('stored.')}) IS DISTINCT FROM (${listColumns('excluded.')})`,
    [batch.rowsJson, batch.words],
  );
}

/** Inserts `records`, or updates the rows that have their ids. */
export async function writePlaces(
  client: pg.ClientBase,
  source: string,
  records: PlaceRecords,
): Promise<void> {
  // The stream builds the next batch while PostgreSQL writes this one.
  for await (const batch of Readable.from(buildBatches(records, source), { highWaterMark: 2 })) {
    await upsertBatch(client, batch);
  }
}
