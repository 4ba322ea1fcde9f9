import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type pg from 'pg';
import { assignHolidayCountries } from './assign-holiday-countries.ts';
import { buildPlaceRow } from './build-place-row.ts';
import { groupDuplicates } from './group-duplicates.ts';
import { IMPORT_SOURCE, type PlaceRecord } from './place-record.ts';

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
      // Lets the batch reach PostgreSQL even if `records` never waits for input.
      await setImmediate();
    }
  }
  if (recordsById.size > 0) {
    yield buildBatch(recordsById.values(), source);
  }
}

async function upsertBatch(client: pg.Client, batch: Batch): Promise<void> {
  const listColumns = (prefix: string): string =>
    batch.columnNames
      .filter((name) => name !== 'group_id')
      .map((name) => prefix + name)
      .join(', ');
  await client.query(
    `WITH new_words AS (
       INSERT INTO gazetteer_words SELECT unnest(string_to_array($2, ' ')) ON CONFLICT DO NOTHING)
     INSERT INTO gazetteer_places AS stored (group_id, ${listColumns('')})
     SELECT group_id, ${listColumns('')} FROM json_populate_recordset(NULL::gazetteer_places, $1)
     ON CONFLICT (id) DO UPDATE
     SET (${listColumns('')}) = (${listColumns('excluded.')}), write_order = DEFAULT,
       group_id = excluded.group_id
     WHERE (${listColumns('stored.')}) IS DISTINCT FROM (${listColumns('excluded.')})`,
    [batch.rowsJson, batch.words],
  );
}

async function upsertRecords(
  client: pg.Client,
  source: string,
  records: PlaceRecords,
): Promise<void> {
  // The stream builds the next batch while PostgreSQL writes this one.
  for await (const batch of Readable.from(buildBatches(records, source), { highWaterMark: 1 })) {
    await upsertBatch(client, batch);
  }
}

/** Building an index after a load is several times faster than updating it, but locks the table. */
async function runWithoutIndexes(client: pg.Client, work: () => Promise<void>): Promise<void> {
  const { rows: indexes } = await client.query<{ name: string; definition: string }>(`
    SELECT indexrelid::regclass AS name, pg_get_indexdef(indexrelid) AS definition
    FROM pg_index WHERE indrelid = 'gazetteer_places'::regclass AND NOT indisprimary`);
  await client.query(`DROP INDEX ${indexes.map((index) => index.name).join(', ')}`);
  await work();
  await client.query(indexes.map((index) => index.definition).join('; '));
}

/** Inserts `records`, or updates the rows that have their ids. Call it inside `runBulkWrite`. */
export async function writePlaces(
  client: pg.Client,
  source: string,
  records: PlaceRecords,
): Promise<void> {
  const { rows } = await client.query<{ lastWriteOrder: string; hasImports: boolean | null }>(
    `SELECT coalesce(max(write_order), 0) AS "lastWriteOrder", bool_or(source = $1) AS "hasImports"
     FROM gazetteer_places`,
    [IMPORT_SOURCE],
  );
  const lastWriteOrder = Number(rows[0].lastWriteOrder);
  if (lastWriteOrder === 0) {
    await runWithoutIndexes(client, () => upsertRecords(client, source, records));
  } else {
    await upsertRecords(client, source, records);
  }
  await client.query('ANALYZE gazetteer_places, gazetteer_words');
  if (source === IMPORT_SOURCE || rows[0].hasImports) {
    await groupDuplicates(client, lastWriteOrder);
  }
  await assignHolidayCountries(client, lastWriteOrder);
  // Every search would otherwise scan the entries that GIN has not yet moved into its tree.
  await client.query(`
    SELECT gin_clean_pending_list('gazetteer_places_search_vector_index'),
      gin_clean_pending_list('gazetteer_places_name_keys_index')`);
}

/** Replaces all rows of a bundled source. Call it inside `runBulkWrite`. */
export async function replacePlaces(
  client: pg.Client,
  source: string,
  records: PlaceRecords,
): Promise<void> {
  await client.query('DELETE FROM gazetteer_places WHERE source = $1', [source]);
  await writePlaces(client, source, records);
}
