import type pg from 'pg';
import { assignHolidayCountries } from './assign-holiday-countries.ts';
import { groupDuplicates } from './group-duplicates.ts';
import { insertPlaces } from './insert-places.ts';
import { IMPORT_SOURCE, type PlaceRecords } from './place-record.ts';

/** Building an index after a load is several times faster than updating it, but locks the table. */
async function runWithoutIndexes<Result>(
  client: pg.Client,
  work: () => Promise<Result>,
): Promise<Result> {
  const { rows: indexes } = await client.query<{ name: string; definition: string }>(`
    SELECT indexrelid::regclass AS name, pg_get_indexdef(indexrelid) AS definition
    FROM pg_index WHERE indrelid = 'gazetteer_places'::regclass AND NOT indisprimary`);
  await client.query(`DROP INDEX ${indexes.map((index) => index.name).join(', ')}`);
  const result = await work();
  await client.query(indexes.map((index) => index.definition).join('; '));
  return result;
}

async function hasImportedPlaces(client: pg.Client): Promise<boolean> {
  const { rows } = await client.query('SELECT FROM gazetteer_places WHERE source = $1 LIMIT 1', [
    IMPORT_SOURCE,
  ]);
  return rows.length > 0;
}

/**
 * Runs `work`, which inserts and deletes places, and then updates the groups, indexes and statistics.
 * Call it inside `runBulkWrite`.
 */
export async function changePlaces<Result>(
  client: pg.Client,
  work: () => Promise<Result>,
): Promise<Result> {
  const { rows } = await client.query<{ max: string | null }>(
    'SELECT max(write_order) FROM gazetteer_places',
  );
  const lastWriteOrder = Number(rows[0].max);
  const result = await (lastWriteOrder === 0 ? runWithoutIndexes(client, work) : work());
  await client.query('ANALYZE gazetteer_places, gazetteer_words');
  if (await hasImportedPlaces(client)) {
    await groupDuplicates(client, lastWriteOrder);
  }
  await assignHolidayCountries(client, lastWriteOrder);
  // Every search would otherwise scan the entries that GIN has not yet moved into its tree.
  await client.query(`
    SELECT gin_clean_pending_list('gazetteer_places_search_vector_index'),
      gin_clean_pending_list('gazetteer_places_name_keys_index')`);
  return result;
}

/** Replaces all rows of a bundled source. Call it inside `changePlaces`. */
export async function replacePlaces(
  client: pg.Client,
  source: string,
  records: PlaceRecords,
): Promise<void> {
  await client.query('DELETE FROM gazetteer_places WHERE source = $1', [source]);
  await insertPlaces(client, source, records);
}
