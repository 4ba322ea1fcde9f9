import type pg from 'pg';
import { ImportError } from '../parsing/import-error.ts';
import { insertPlaces } from '../storage/insert-places.ts';
import { IMPORT_SOURCE, type PlaceRecord } from '../storage/place-record.ts';
import { upsertClimate } from '../storage/write-climate.ts';
import { changePlaces } from '../storage/write-places.ts';
import { createImport } from './import-records.ts';
import type { ImportJob } from './importer.ts';
import { openPlaceFile } from './open-place-file.ts';
import { removeMissingPlaces } from './remove-missing-places.ts';

const RECORDS_PER_REPORT = 1_000;

export async function importGazetteer(client: pg.Client, job: ImportJob): Promise<string> {
  const { format, records, cities } = openPlaceFile(job.path, job.options, job.reportShare);
  let recordCount = 0;
  async function* countRecords(): AsyncGenerator<PlaceRecord> {
    for await (const record of records) {
      if (++recordCount % RECORDS_PER_REPORT === 0) {
        job.reportStatus(`${recordCount} records`);
      }
      yield record;
    }
    if (recordCount === 0) {
      throw new ImportError('it has no places to import');
    }
    job.reportStatus(`${recordCount} records, merging duplicates`);
  }
  const importId = await createImport(client, format, job);
  const { removedCount, keptCount } = await changePlaces(client, async () => {
    await insertPlaces(client, IMPORT_SOURCE, countRecords(), importId);
    await upsertClimate(client, cities, importId);
    return removeMissingPlaces(client, importId, job.options.replace ?? false);
  });
  const { rows } = await client.query<{ count: string }>(
    'SELECT count(*) FROM gazetteer_places WHERE group_id IS NULL',
  );
  return [
    `imported ${recordCount} records`,
    cities.length > 0 && `imported ${cities.length} climate charts`,
    removedCount > 0 && `removed ${removedCount} places that have gone`,
    keptCount > 0 &&
      `kept ${keptCount} places of an earlier import with this name, since the file lacks most of them (--replace removes them)`,
    `the gazetteer has ${rows[0].count} places`,
  ]
    .filter(Boolean)
    .join('; ');
}
