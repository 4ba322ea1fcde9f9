import { randomUUID } from 'node:crypto';
import { inject } from 'vitest';
import { CLIMATE_SOURCE } from '../../src/climate/climate-source.ts';
import { runWithClient } from '../../src/database/run-with-client.ts';
import { createCatalogueSource } from '../../src/destinations/loading/catalogue-source.ts';
import { loadBundledSources } from '../../src/places/bundled/load-bundled-sources.ts';
import { AIRPORTS_SOURCE } from '../../src/places/bundled/place-sources.ts';
import { insertPlaces } from '../../src/places/storage/insert-places.ts';
import type { PlaceRecord } from '../../src/places/storage/place-record.ts';
import { runBulkWrite } from '../../src/places/storage/run-bulk-write.ts';
import { changePlaces } from '../../src/places/storage/write-places.ts';

export type TestPlace = Pick<PlaceRecord, 'name' | 'lat' | 'lng'> & Partial<PlaceRecord>;

/** Inserts places, by default sights, into the shared test database and returns their ids. */
export async function insertTestPlaces(
  places: TestPlace[],
  source = 'test',
  databaseUrl = inject('databaseUrl'),
) {
  const records = places.map((place) => ({
    id: `test:${randomUUID()}`,
    category: 'sight' as const,
    hasVisitorEvidence: true,
    ...place,
  }));
  await runWithClient(databaseUrl, (client) =>
    runBulkWrite(client, () => changePlaces(client, () => insertPlaces(client, source, records))),
  );
  return records.map((record) => record.id);
}

/** Loads the bundled data, apart from the cities, into the shared test database. */
export function loadTestGazetteer() {
  return loadBundledSources(inject('databaseUrl'), [
    AIRPORTS_SOURCE,
    createCatalogueSource(),
    CLIMATE_SOURCE,
  ]);
}
