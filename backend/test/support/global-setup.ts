import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../../src/database/migrate-database.ts';
import { runWithClient } from '../../src/database/run-with-client.ts';
import { insertPlaces } from '../../src/places/storage/insert-places.ts';
import { runBulkWrite } from '../../src/places/storage/run-bulk-write.ts';
import { createTestDatabase } from './test-database.ts';

const FIRST_PLACE = { id: 'test:first', name: 'Vostok', category: 'sight', lat: -78.5, lng: 106.8 };

/** Creates the migrated database that the route tests share. Random ids keep them independent. */
export default async function setUpDatabase(project: TestProject) {
  const database = await createTestDatabase();
  await migrateDatabase(database.url);
  // The first write to an empty gazetteer locks its table, which would fail other tests' queries.
  await runWithClient(database.url, (client) =>
    runBulkWrite(client, () => insertPlaces(client, 'test', [FIRST_PLACE])),
  );
  project.provide('databaseUrl', database.url);
  return database.dropDatabase;
}
