import type pg from 'pg';
import { IMPORT_SOURCE, type PlaceRecord } from '../storage/place-record.ts';
import { writePlaces } from '../storage/write-places.ts';
import { ImportError } from '../parsing/import-error.ts';
import { readNdjsonPlaces } from './read-ndjson-places.ts';
import { readOsmPlaces } from './read-osm-places.ts';

const RECORDS_PER_REPORT = 1_000;

export function readPlaceFile(
  filePath: string,
  reportProgress: (message: string) => void,
): AsyncIterable<PlaceRecord> {
  return /\.pbf$/i.test(filePath)
    ? readOsmPlaces(filePath, reportProgress)
    : readNdjsonPlaces(filePath);
}

/** Imports an `.osm.pbf` or NDJSON file, and returns a summary. Call it inside `runBulkWrite`. */
export async function importGazetteer(
  client: pg.Client,
  filePath: string,
  reportProgress: (message: string) => void,
): Promise<string> {
  const records = readPlaceFile(filePath, reportProgress);
  let recordCount = 0;
  async function* countRecords(): AsyncGenerator<PlaceRecord> {
    for await (const record of records) {
      if (++recordCount % RECORDS_PER_REPORT === 0) {
        reportProgress(`${recordCount} records read`);
      }
      yield record;
    }
    if (recordCount === 0) {
      throw new ImportError('the file has no places');
    }
    reportProgress(`${recordCount} records read, merging duplicates`);
  }
  await writePlaces(client, IMPORT_SOURCE, countRecords());
  const { rows } = await client.query<{ count: string }>(
    'SELECT count(*) FROM gazetteer_places WHERE group_id IS NULL',
  );
  return `imported ${recordCount} records; the gazetteer has ${rows[0].count} places`;
}
